import {validate} from '../../core/validation/Validate';
import {gameForm} from '../../features/maintain/forms/GameForm';
import {machineForm} from '../../features/maintain/forms/MachineForm';
import {
  blankChart,
  blankSong,
  songForm,
} from '../../features/maintain/forms/SongForm';
import {venueForm} from '../../features/maintain/forms/VenueForm';
import {aGame, aSong, aVenue} from '../support/Records';

const venue = aVenue({
  lat: 35.70022192831575,
  hours: {6: [{open: '12:00', close: '04:00'}]},
  machines: [{gameId: 'game', count: 12, price: '¥100'}],
});

const bodyOf = (form, record) => {
  const {value} = validate(form.schema, form.toValues(record));
  return form.toBody?.(value) ?? value;
};

test('saving an untouched form sends what is stored', () => {
  const game = aGame({ratingFormula: 'chunithm'});
  const song = aSong({
    title: '\u3000',
    aliases: ['Hello, world'],
    charts: [{constant: 1.125, notes: 1187}, {notes: 0}],
  });
  expect(game).toMatchObject(bodyOf(gameForm, game));
  expect(song).toMatchObject(bodyOf(songForm, song));
  expect(venue.machines[0]).toMatchObject(
    bodyOf(machineForm, venue.machines[0]),
  );
  const {lat, lon, hours} = venue;
  expect(bodyOf(venueForm, venue)).toEqual(
    expect.objectContaining({lat, lon, hours}),
  );
});

test('a line of hours that cannot be read stops the save', () => {
  const values = {...venueForm.toValues(venue), unreadHours: 'till late'};
  expect(Object.keys(validate(venueForm.schema, values).faults)).toEqual([
    'unreadHours',
  ]);
});

test('a half-filled chart is an error at its own row, not left out', () => {
  const charts = [
    blankChart('BASIC'),
    {...blankChart('MASTER'), notes: 'many'},
  ];
  const values = {...blankSong(aGame()), title: 'Link', charts};
  expect(Object.keys(validate(songForm.schema, values).faults).sort()).toEqual([
    'charts[1].level',
    'charts[1].notes',
  ]);
});
