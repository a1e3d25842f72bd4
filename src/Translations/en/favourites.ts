export default {
  title: 'Favourites',
  add: 'Add to favourites',
  remove: 'Remove from favourites',
  from: 'Distances from {{place}}',
  emptyTitle: 'No favourites yet',
  emptyLine: 'Tap the heart on a venue to keep it here, on all your devices.',
  findVenues: 'Find venues',
};
