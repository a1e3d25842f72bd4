import fc from 'fast-check';
import {readHours, readTime, writeHours} from '../../core/venues/HoursText';
import {isOpenAt} from '../../core/venues/OpeningHours';

const SEEDED = {seed: 7, numRuns: 2000};
const CLOCK = /^([01]\d|2[0-3]):[0-5]\d$/;

test.each([
  ['10:00～24:00', '10:00-24:00'],
  ['１０：００〜２６：００', '10:00-02:00'],
  ['10am-2am', '10:00-02:00'],
  ['Daily 11 a.m. to midnight', '11:00-24:00'],
  ['12pm–12:30am', '12:00-00:30'],
  ['午前10時半から午後11時まで', '10:30-23:00'],
  ['6:00～深夜0:50', '06:00-00:50'],
  ['AM10:00～翌AM1:00', '10:00-01:00'],
  ['朝10時～夜11時 定休日なし', '10:00-23:00'],
  ['2:00 – 10:00 PM', '14:00-22:00'],
  ['10-9pm', '10:00-21:00'],
  ['10:00-2:00', '10:00-02:00'],
  ['10am-11am', '10:00am-11:00am'],
  ['24/7', '00:00-24:00'],
  ['24時間営業', '00:00-24:00'],
  ['10:00-14:00, 17:00-22:00', '10:00-14:00 & 17:00-22:00'],
  [
    'Mon-Thu 12:00-22:00; Fri-Sat 12:00-00:00; Sun closed',
    'Mon-Thu 12:00-22:00; Fri-Sat 12:00-24:00; Sun closed',
  ],
  [
    'Friday - Monday: 10-22',
    'Mon 10:00-22:00; Tue-Thu closed; Fri-Sun 10:00-22:00',
  ],
  ['10-22 weekdays, 9-24 weekends', 'Mon-Fri 10:00-22:00; Sat-Sun 09:00-24:00'],
  ['10:00-22:00, closed Sundays', 'Mon-Sat 10:00-22:00; Sun closed'],
  ['10時～22時 月曜定休', 'Mon closed; Tue-Sun 10:00-22:00'],
  [
    '10:00～24:00/土9:00～24:00',
    'Mon-Fri 10:00-24:00; Sat 09:00-24:00; Sun 10:00-24:00',
  ],
])('%s is read whole', (text, line) => {
  const {hours, note} = readHours(text);
  expect([writeHours(hours), note]).toEqual([line, null]);
});

test.each([
  [
    '平日10:00～23:50 土日祝6:00～23:50',
    'Mon-Fri 10:00-23:50; Sat-Sun 06:00-23:50',
  ],
  ['<平日>10-22 <土休日>9-22', 'Mon-Fri 10:00-22:00; Sat-Sun 09:00-22:00'],
  ['11:00～23:00 祝日9:00～23:00', '11:00-23:00'],
  [
    '11:00～23:00 土・休前日・夏休み11:00～翌2:00',
    'Mon-Fri 11:00-23:00; Sat 11:00-02:00; Sun 11:00-23:00',
  ],
  [
    'Mon-Sat 10-22; Sun & public holidays closed',
    'Mon-Sat 10:00-22:00; Sun closed',
  ],
])('%s is read for the weekdays and kept as the note', (text, line) => {
  const {hours, note} = readHours(text);
  expect([writeHours(hours), note]).toEqual([line, text]);
});

test.each([
  '一部24時間営業',
  '10:30～',
  '～24:00',
  '10:00?23:50',
  '10:75-22:00',
  '9-5',
  '5-9pm',
  '11:00-8:00',
  '10:00-10:00',
  '10時～11時',
  '6:00-midnight',
  '9:00-12:00 & 1:00-5:00',
  'Mon-Sat 10am-9pm, Sun 11:00-3:00',
  'Sat 09:00-12:00, daily 13:00-22:00',
  '10:00-22:00, Mon-Fri, Sun closed',
  '10:00-22:00 Mon-Fri Sat 9:00-23:00',
  'Open 24 hours on weekends',
  '平日10:00～22:00',
  '10:00～22:00 土日無休',
  '金土10:00～24:00 平日10:00～22:00 日9:00～22:00',
  '8-15日',
  '6:00～翌7:00',
  'Fri 24:00-29:00',
  'closed',
  '10:00-24:00 / 10:00-23:00',
  '10:00-22:00 (Mon-Fri), Sun closed',
  'Mon 10:00-14:00; Mon 17:00-22:00',
  '平日10:00～23:00 日祝9:00～23:00',
  '10:00～22:00 日曜は8:00から',
])('%s is not guessed at', text => {
  expect(readHours(text)).toEqual({hours: {}, note: text, understood: false});
});

test.each(['Fri 10:00～25:00', '金10:00～翌1:00'])(
  '%s runs into Saturday',
  text => {
    const {hours} = readHours(text);
    expect(hours).toEqual({5: [{open: '10:00', close: '01:00'}]});
    expect(isOpenAt(hours, new Date(2026, 7, 8, 0, 30))).toBe(true);
    expect(isOpenAt(hours, new Date(2026, 7, 8, 1, 0))).toBe(false);
  },
);

test('a night belongs to the day it starts on, and a whole day has no gap', () => {
  const {hours} = readHours('Sat 12:00–04:00');
  expect(isOpenAt(hours, new Date(2026, 7, 9, 1))).toBe(true);
  expect(isOpenAt(hours, new Date(2026, 7, 8, 1))).toBe(false);
  const always = readHours('00:00-24:00').hours;
  expect(isOpenAt(always, new Date(2026, 7, 8, 23, 59, 30))).toBe(true);
});

test('a time is read as typed', () => {
  expect(['9:30', '９３０', '9pm', '24:00', '翌1時'].map(readTime)).toEqual([
    '09:30',
    '09:30',
    '21:00',
    '00:00',
    '01:00',
  ]);
  expect(['', '99', '9:60', '13pm', '9-10'].filter(readTime)).toEqual([]);
});

test('any hours are read back as they were written', () => {
  const time = fc
    .oneof(fc.nat(1439), fc.constantFrom(0, 720))
    .map(minutes => new Date(minutes * 60_000).toISOString().slice(11, 16));
  const periods = fc.array(fc.record({open: time, close: time}), {
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(
      fc.dictionary(fc.constantFrom(...'0123456'), periods, {maxKeys: 7}),
      hours => {
        expect(readHours(writeHours(hours))).toMatchObject({hours, note: null});
      },
    ),
    {...SEEDED, numRuns: 300},
  );
});

test('any text gives valid times, or is kept whole as the note', () => {
  const word = fc.oneof(
    {
      weight: 12,
      arbitrary: fc.constantFrom(
        ...'Mon|Sat|土|日|祝|平日|-|～|/|;|,|&| |10:00|25:30|9|2am|翌|closed|24/7|10:00-22:00|(|)'.split(
          '|',
        ),
      ),
    },
    fc.string({unit: 'binary', maxLength: 2}),
  );
  fc.assert(
    fc.property(fc.array(word), words => {
      const text = words.join('');
      const {hours, note} = readHours(text);
      const times = Object.values(hours).flat().flatMap(Object.values);
      return times.length
        ? times.every(time => CLOCK.test(time))
        : note === (text.trim() || null);
    }),
    SEEDED,
  );
  expect(readHours('月～火,土'.repeat(190)).understood).toBe(false);
});
