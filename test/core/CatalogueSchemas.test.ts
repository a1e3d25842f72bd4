import {gameSchema} from '../../core/games/GameSchema';
import {chartSchema, songSchema} from '../../core/songs/SongSchema';
import {validate} from '../../core/validation/Validate';
import {machineSchema, venueSchema} from '../../core/venues/VenueSchema';

const chart = {difficulty: 'MASTER', level: '13+'};
const LEAST = {
  game: [gameSchema, {name: 'jubeat', color: '#43A047'}],
  venue: [venueSchema, {name: 'Orbit', address: '1-1', lat: 35.7, lon: 139.7}],
  machine: [machineSchema, {gameId: 'g', count: 1}],
  song: [songSchema, {gameId: 'g', title: 'Link', charts: [chart]}],
  chart: [chartSchema, chart],
};
const check = (kind, fields) =>
  validate(LEAST[kind][0], {...LEAST[kind][1], ...fields});

const friday = (open, close) => ({5: [{open, close}]});

test.each([
  ['game', 'color', 'f0a', '#ff00aa'],
  ['game', 'portalUrl', ' Https://a.example/x ', 'https://a.example/x'],
  ['game', 'portalUrl', '', null],
  ['game', 'ratingFormula', '', null],
  ['game', 'difficultyNames', [' EASY', '', 'EASY', 'ONI'], ['EASY', 'ONI']],
  ['venue', 'lat', '３５,698', 35.698],
  ['venue', 'lat', 0, 0],
  ['venue', 'region', null, ''],
  ['venue', 'hours', friday('9:30', '25:00'), friday('09:30', '01:00')],
  ['venue', 'hours', null, {}],
  ['venue', 'timeZone', '', null],
  ['venue', 'timeZone', 'America/Port-au-Prince', 'America/Port-au-Prince'],
  ['machine', 'queueMode', 'Coin line', 'coin_line'],
  ['machine', 'condition', undefined, 'unknown'],
  ['song', 'title', '\u3000', '\u3000'],
  ['song', 'title', ' 010\u3000', '010'],
  ['song', 'addedAt', '2026年8月7日', '2026-08-07'],
  ['song', 'bpm', ' ', null],
  ['chart', 'notes', '1,187', 1187],
  ['chart', 'level', '7.20', '7.20'],
])(
  'a %s takes %s %j as %j, and again as the same',
  (kind, field, given, stored) => {
    const checked = check(kind, {[field]: given});
    expect(checked.value[field]).toEqual(stored);
    expect(check(kind, checked.value)).toEqual(checked);
  },
);

test.each([
  ['game', {color: 'red'}, 'color', 'catalogue.colour'],
  ['game', {portalUrl: 'http://a.example'}, 'portalUrl', 'catalogue.https'],
  ['game', {portalUrl: 'https://a.jp@b.jp'}, 'portalUrl', 'catalogue.https'],
  ['game', {ratingFormula: 'guess'}, 'ratingFormula', 'fields.oneOf'],
  ['venue', {lat: ''}, 'lat', 'fields.required'],
  ['venue', {lat: '35.7N?'}, 'lat', 'fields.number'],
  ['venue', {lat: 139.7}, 'lat', 'fields.atMost'],
  ['venue', {lat: '0', lon: '0'}, 'lat', 'catalogue.noPoint'],
  ['venue', {hours: {7: []}}, 'hours', 'catalogue.weekdays'],
  [
    'venue',
    {hours: friday('10:00', 'late')},
    'hours.5[0].close',
    'catalogue.time',
  ],
  ['venue', {timeZone: 'Asia/Akiba'}, 'timeZone', 'catalogue.timeZone'],
  ['machine', {count: 51}, 'count', 'fields.atMost'],
  ['machine', {count: '1.5'}, 'count', 'fields.wholeNumber'],
  ['machine', {queueMode: 'lottery'}, 'queueMode', 'fields.oneOf'],
  ['song', {title: ' '}, 'title', 'fields.required'],
  ['song', {addedAt: '2026-02-30'}, 'addedAt', 'fields.date'],
  ['song', {addedAt: '03/04/2026'}, 'addedAt', 'fields.ambiguousDate'],
  ['song', {bpm: '130', bpmMin: '200'}, 'bpmMin', 'catalogue.bpmRange'],
  ['song', {charts: []}, 'charts', 'fields.tooFew'],
])('a %s refuses %j', (kind, fields, path, key) => {
  expect(check(kind, fields).faults).toEqual({
    [path]: expect.objectContaining({key}),
  });
});
