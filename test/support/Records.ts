let serial = 0;
const nextId = prefix => `${prefix}${++serial}`;

export const aGame = (fields = {}) => ({
  id: nextId('game'),
  revision: 1,
  name: 'CHUNITHM',
  color: '#F7A400',
  portalUrl: null,
  extraPortals: [],
  difficultyNames: ['BASIC', 'ADVANCED', 'EXPERT', 'MASTER'],
  ratingFormula: null,
  ...fields,
});

export const aVenue = ({
  id = nextId('venue'),
  machines = [],
  ...fields
} = {}) => ({
  id,
  revision: 1,
  name: `Arcade ${id}`,
  address: '1-1 Sotokanda',
  region: 'Tokyo',
  lat: 35.7,
  lon: 139.77,
  aliases: [],
  regionAliases: [],
  hours: {},
  hoursNote: null,
  timeZone: 'Asia/Tokyo',
  updatedAt: '2026-01-05T00:00:00.000Z',
  machines: machines.map((machine, index) => ({
    id: `${id}-${index}`,
    venueId: id,
    revision: 1,
    version: '',
    count: 1,
    queueMode: 'unknown',
    note: null,
    price: null,
    condition: 'unknown',
    ...machine,
  })),
  ...fields,
});

export const aSong = ({
  id = nextId('song'),
  charts = [{}],
  ...fields
} = {}) => ({
  id,
  revision: 1,
  gameId: 'game',
  title: `Song ${id}`,
  artist: '',
  genre: '',
  reading: null,
  aliases: [],
  addedAt: null,
  bpm: null,
  bpmMin: null,
  charts: charts.map((chart, index) => ({
    id: `${id}-${index}`,
    songId: id,
    difficulty: 'MASTER',
    level: '13',
    constant: null,
    notes: null,
    addedAt: null,
    ...chart,
  })),
  ...fields,
});
