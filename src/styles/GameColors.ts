/** Offered for a new game. Neighbours differ, since they are handed out in turn. */
// prettier-ignore
export const GAME_COLORS = [
  '#E4007F', '#F7A400', '#1E88E5', '#43A047', '#9B59B6', '#F4511E',
  '#00ACC1', '#D32F2F', '#5C6BC0', '#9CCC65', '#8D6E63', '#607D8B',
];
