import fc from 'fast-check';
import {createTextIndex} from '../../core/text/TextIndex';
import {sortInSlices} from '../../core/time/SlicedSort';
import {createSlicedLoop} from '../../core/time/Slices';
import {createPlaceSearch} from '../../core/venues/Places';
import {aVenue} from '../support/Records';

const TOKYO = {region: '東京都', regionAliases: ['Tokyo']};
const venues = [
  aVenue({...TOKYO, name: 'ゲームパーク', address: '千代田区秋葉原1', lat: 35}),
  aVenue({...TOKYO, name: 'ＮＥＯＮ　ＢＯＸ', aliases: ['Café 7'], lat: 36}),
  aVenue({name: 'Little Tokyo Neon', region: 'California'}),
  aVenue({name: 'Neon', region: '京都府'}),
];
const search = async (query, among = venues) =>
  (await createPlaceSearch(among))(query);
const labels = places => places.map(({label}) => label);

test.each([
  ['秋葉原', ['ゲームパーク']],
  ['ｹﾞｰﾑ', ['ゲームパーク']],
  ['cafe7', ['ＮＥＯＮ　ＢＯＸ']],
  ['neon', ['Neon', 'ＮＥＯＮ　ＢＯＸ', 'Little Tokyo Neon']],
  [
    'Tokyo',
    ['東京都', 'Little Tokyo Neon', 'ＮＥＯＮ　ＢＯＸ', 'ゲームパーク'],
  ],
  ['秋葉原　げーむ', ['ゲームパーク']],
  ['neon, california', ['Little Tokyo Neon']],
  ['秋葉原駅', ['ゲームパーク']],
  ['Little Tokyo Station ', ['Little Tokyo Neon']],
  ['station', []],
  ['%', []],
  ['', []],
])('%s suggests %j', async (query, expected) => {
  expect(labels(await search(query))).toEqual(expected);
});

test("a region's point is the middle of its venues, astride the antimeridian too", async () => {
  expect((await search('東京'))[0]).toEqual({
    kind: 'region',
    label: '東京都',
    lat: 35.5,
    lon: 139.77,
  });
  const fiji = [177, -179].map(lon => aVenue({region: 'Fiji', lon}));
  expect((await search('fiji', fiji))[0].lon).toBe(179);
});

test('the same ten are suggested whatever the order of the venues', async () => {
  const many = Array.from({length: 80}, () => aVenue());
  const ten = await search('arcade', many);
  expect(ten).toHaveLength(10);
  expect(await search('arcade', many.reverse())).toEqual(ten);
});

test('a slow build lets timers run meanwhile', async () => {
  let clock = 0;
  const now = jest.spyOn(Date, 'now').mockImplementation(() => (clock += 4));
  const meanwhile = jest.fn();
  setTimeout(meanwhile);
  await createPlaceSearch(Array.from({length: 80}, () => aVenue()));
  now.mockRestore();
  expect(meanwhile).toHaveBeenCalled();
});

test('sorting in slices gives what one sort gives', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.string(), {maxLength: 200, size: 'max'}),
      async keys => {
        expect(await sortInSlices(keys, String, createSlicedLoop())).toEqual(
          [...keys].sort(),
        );
      },
    ),
    {seed: 7, numRuns: 50},
  ));

test('the index finds what reading every text finds', () => {
  const text = maxLength =>
    fc.string({
      unit: fc.constantFrom(...'ab\n東京𠮷'),
      minLength: 1,
      maxLength,
    });
  return fc.assert(
    fc.asyncProperty(
      fc.array(text(8), {maxLength: 100, size: 'max'}),
      fc.array(text(3), {minLength: 1, maxLength: 2}),
      async (texts, needles) => {
        const index = await createTextIndex(
          [...texts.keys()],
          at => texts[at],
          createSlicedLoop(),
        );
        expect(index(needles, 10)).toEqual(
          [...texts.keys()]
            .filter(at => needles.every(needle => texts[at].includes(needle)))
            .slice(0, 10),
        );
      },
    ),
    {seed: 7, numRuns: 300},
  );
});
