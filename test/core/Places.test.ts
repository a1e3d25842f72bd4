import fc from 'fast-check';
import {createTextIndex} from '../../core/text/TextIndex';
import {createPlaceSearch} from '../../core/venues/Places';
import {aVenue} from '../support/Records';

const TOKYO = {region: '東京都', regionAliases: ['Tokyo']};
const venues = [
  aVenue({...TOKYO, name: 'ゲームパーク', address: '千代田区秋葉原1', lat: 35}),
  aVenue({...TOKYO, name: 'ＮＥＯＮ　ＢＯＸ', aliases: ['Café 7'], lat: 36}),
  aVenue({name: 'Little Tokyo Neon', region: 'California'}),
  aVenue({name: 'Neon', region: '京都府'}),
];
const search = createPlaceSearch(venues);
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
  ['%', []],
  ['', []],
])('%s suggests %j', (query, expected) => {
  expect(labels(search(query))).toEqual(expected);
});

test("a region's point is the middle of its venues, astride the antimeridian too", () => {
  expect(search('東京')[0]).toEqual({
    kind: 'region',
    label: '東京都',
    lat: 35.5,
    lon: 139.77,
  });
  const fiji = [177, -179].map(lon => aVenue({region: 'Fiji', lon}));
  expect(createPlaceSearch(fiji)('fiji')[0].lon).toBe(179);
});

test('the same ten are suggested whatever the order of the venues', () => {
  const many = Array.from({length: 80}, () => aVenue());
  const ten = createPlaceSearch(many)('arcade');
  expect(ten).toHaveLength(10);
  expect(createPlaceSearch(many.reverse())('arcade')).toEqual(ten);
});

test('the index finds what reading every text finds', () => {
  const text = maxLength =>
    fc.string({
      unit: fc.constantFrom(...'ab\n東京𠮷'),
      minLength: 1,
      maxLength,
    });
  fc.assert(
    fc.property(
      fc.array(text(8), {maxLength: 100, size: 'max'}),
      fc.array(text(3), {minLength: 1, maxLength: 2}),
      (texts, needles) => {
        expect(createTextIndex(texts)(needles, 10)).toEqual(
          [...texts.keys()]
            .filter(at => needles.every(needle => texts[at].includes(needle)))
            .slice(0, 10),
        );
      },
    ),
    {seed: 7, numRuns: 300},
  );
});
