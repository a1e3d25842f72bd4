import {mergeEdits} from '../../core/editing/Merge';
import {findNearDuplicate} from '../../core/venues/NearDuplicate';
import {readPoint} from '../../core/venues/TypedPoint';
import {aVenue} from '../support/Records';

describe('joining two edits', () => {
  test('my changes stand, and untouched fields take theirs', () => {
    expect(
      mergeEdits(
        {name: 'A', count: 1, note: '', hours: {1: ['10'], 2: ['10']}},
        {name: 'A', count: 2, note: 'x', hours: {1: ['11'], 2: ['10']}},
        {name: 'B', count: 3, note: '', hours: {1: ['12'], 2: []}},
      ),
    ).toEqual({name: 'B', count: 2, note: 'x', hours: {1: ['11'], 2: []}});
  });

  test('a plain list is one value', () => {
    expect(mergeEdits([35, 139], [36, 139], [35, 140])).toEqual([36, 139]);
  });

  test('rows join by key, and a row that I edited outlives its deletion', () => {
    const row = (key, level = '1', notes = '') => ({key, level, notes});
    expect(
      mergeEdits(
        [row('a'), row('b'), row('c'), row('d')],
        [row('a', '2'), row('c'), row('d', '9'), row('mine')],
        [row('theirs'), row('a', '1', '500'), row('b')],
      ),
    ).toEqual([
      row('theirs'),
      row('a', '2', '500'),
      row('d', '9'),
      row('mine'),
    ]);
  });
});

describe('near duplicates', () => {
  const stored = aVenue({name: 'GiGO Akihabara 3', aliases: ['ギーゴ秋葉原']});
  const north = (name, metres) => ({
    name,
    aliases: [],
    lat: stored.lat + metres / 111_195,
    lon: stored.lon,
  });

  test.each([
    ['Gigo Akihabra 3', 20, true],
    ['ＧｉＧＯ', 20, true],
    ['Akihabara 3 GiGO', 20, true],
    ['ぎーご 秋葉原店', 20, true],
    ['gigo akihabara 3', 550, true],
    ['Taito Station', 0, false],
    ['GiGO Akihabara 1', 300, false],
    ['GiGO Akihabara 3', 1500, false],
    ['A', 20, false],
    ['★', 20, false],
  ])('%s at %d m: %s', (name, metres, warned) => {
    expect(findNearDuplicate([stored], north(name, metres))?.venue).toBe(
      warned ? stored : undefined,
    );
  });

  test('a venue is not its own duplicate', () => {
    expect(findNearDuplicate([stored], stored)).toBeUndefined();
  });
});

describe('a pasted point', () => {
  test.each([
    ['35.5, 139.75', 35.5, 139.75],
    ['35.5,139.75', 35.5, 139.75],
    ['(51.5, −0.125)', 51.5, -0.125],
    ['35.5\t139.75', 35.5, 139.75],
    ['35,5 139,75', 35.5, 139.75],
    ['35,5, 139,75', 35.5, 139.75],
    ['35,5;139,75', 35.5, 139.75],
    ['３５．５，１３９．７５', 35.5, 139.75],
    ['116.25,39.5', 39.5, 116.25],
    ['33.5° S, 70.75° W', -33.5, -70.75],
    ['70.75W 33.5S', -33.5, -70.75],
    ['35°30\'00.0"N 139°45\'00.0"E', 35.5, 139.75],
  ])('%s', (text, lat, lon) => {
    expect(readPoint(text)).toEqual({lat, lon});
  });

  test.each([
    '',
    '35.5',
    '35,698',
    '35.5,',
    '1, 2, 3',
    '120, 130',
    'Tokyo, JP',
  ])('%j is no pair', text => {
    expect(readPoint(text)).toBeNull();
  });
});
