export default {
  Map: 'Map',
  Songs: 'Songs',
  Scores: 'Scores',
  Tools: 'Tools',
  Me: 'Me',
  Maintain: 'Maintain',
};
