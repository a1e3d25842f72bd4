export default {
  colour: 'Enter a colour such as #E4007F.',
  https: 'Enter an address that starts with https://.',
  time: 'Enter a time such as 10:00.',
  hours:
    'Write the hours like Mon-Fri 10:00-23:00; Sun closed, or set each day.',
  timeZone: 'Enter a time zone such as Asia/Tokyo.',
  weekdays: 'Give hours for weekdays 0 (Sunday) to 6 only.',
  noPoint: '0, 0 is in the ocean. Give the venue’s real position.',
  bpmRange: 'Enter less than the highest BPM.',
  noCharts: 'Give at least one chart a level.',
  unknownGame: 'This game no longer exists.',
  gameNameTaken: 'There is already a game named {{name}}.',
  gameInUse:
    'This game is in use and cannot be deleted. Machines: {{machines, number}}. Songs: {{songs, number}}.',
  nothingToRestore:
    'Nothing to restore: this is already undone, or was changed since.',
};
