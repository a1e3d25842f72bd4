import {dateFault, dayOrderOf, readDate} from '../../core/text/TypedDate';
import {readDecimal, readWholeNumber} from '../../core/text/TypedNumber';

test.each([
  [' 13.7 ', 13.7, 13.7],
  ['１３，７', 13.7, 13.7],
  ['1,187', 1.187, 1187],
  ['1.187', 1.187, 1187],
  ['0,125', 0.125, 0.125],
  ['1,009,000', 1009000, 1009000],
  ['1\u00a0009\u00a0000', 1009000, 1009000],
  ['1.187,5', 1187.5, 1187.5],
  ['−37.81', -37.81, -37.81],
  ['1.009E+06', 1009000, 1009000],
  ...['', '1,2,3', '1.187.5', '12 34', '0x10', 'Infinity', '5 cabs'].map(
    text => [text, null, null],
  ),
])('%j is the measure %p and the count %p', (text, measure, count) => {
  expect([readDecimal(text), readWholeNumber(text)]).toEqual([measure, count]);
});

test.each([
  '2026-08-07',
  '2026/8/7',
  '2026.08.07',
  '20260807',
  '２０２６年８月７日（金）',
  '2026. 8. 7.',
  '7 Aug 2026',
  '07-Aug-26',
  'Friday, August 7th, 2026',
  '2026-08-07 00:00:00',
  '2026-08-07T23:30:00+09:00',
])('%s is a date', text => {
  expect(readDate(text)).toBe('2026-08-07');
});

test.each([
  '',
  '2026-02-30',
  '2026-13-01',
  '0026-08-07',
  '8/7',
  '7 Foo 2026',
  '46241',
])('%j is no date', text => {
  expect([readDate(text), dateFault(text).key]).toEqual([null, 'fields.date']);
});

test('the order of day and month is proved, never guessed', () => {
  expect(readDate('03/04/2026')).toBeNull();
  expect(dateFault('03/04/2026').key).toBe('fields.ambiguousDate');
  expect(readDate('04/04/2026')).toBe('2026-04-04');
  expect(readDate('03/04/2026', dayOrderOf(['25/12/2025']))).toBe('2026-04-03');
  expect(readDate('03/04/2026', dayOrderOf(['12/25/2025']))).toBe('2026-03-04');
  expect(dayOrderOf(['25/12/2025', '12/25/2025'])).toBeUndefined();
  expect(dayOrderOf(['45/01/2025'])).toBeUndefined();
});
