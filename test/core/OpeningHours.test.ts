import fc from 'fast-check';
import {
  foreignClock,
  isOpenAt,
  openState,
} from '../../core/venues/OpeningHours';

const [SUNDAY, FRIDAY, SATURDAY] = [0, 5, 6];
// 2026-02-01 is a Sunday.
const at = (weekday, time) => new Date(`2026-02-0${1 + weekday}T${time}`);
const period = (open, close) => [{open, close}];

test.each([
  [SATURDAY, '12:00', '04:00', SUNDAY, '01:00', true],
  [SATURDAY, '12:00', '04:00', SATURDAY, '01:00', false],
  [FRIDAY, '10:00', '01:00', FRIDAY, '09:59:59', false],
  [FRIDAY, '10:00', '01:00', FRIDAY, '10:00', true],
  [FRIDAY, '10:00', '01:00', SATURDAY, '00:30', true],
  [FRIDAY, '10:00', '01:00', SATURDAY, '01:00', false],
  [FRIDAY, '06:00', '06:00', SATURDAY, '05:59', true],
  [FRIDAY, '06:00', '06:00', FRIDAY, '05:59', false],
])('day %i %s–%s, on day %i at %s: open is %s', (day, from, to, ...asked) => {
  const [weekday, time, open] = asked;
  expect(isOpenAt({[day]: period(from, to)}, at(weekday, time))).toBe(open);
});

test('no period on any day is unknown', () => {
  expect(isOpenAt({}, at(FRIDAY, '12:00'))).toBeNull();
  expect(isOpenAt({0: [], 5: []}, at(FRIDAY, '12:00'))).toBeNull();
});

test('round the clock every day is open at 23:59:30 and has no next change', () => {
  const hours = {...Array(7).fill(period('00:00', '00:00'))};
  expect(isOpenAt(hours, at(SATURDAY, '23:59:30'))).toBe(true);
  expect(openState(hours, {weekday: SATURDAY, time: '23:59'})).toEqual({
    kind: 'always',
  });
});

test('the next change is the one met by walking the week hour by hour', () => {
  const WEEK = 7 * 24;
  const clockAt = hour => ({
    weekday: Math.floor((hour % WEEK) / 24),
    time: `${String(hour % 24).padStart(2, '0')}:00`,
  });
  const spans = fc.array(
    fc.tuple(fc.nat(WEEK - 1), fc.integer({min: 1, max: 24})),
    {minLength: 1, maxLength: 6},
  );
  fc.assert(
    fc.property(spans, fc.nat(WEEK - 1), (periods, now) => {
      const hours = {};
      const open = Array(WEEK).fill(false);
      for (const [start, length] of periods) {
        const {weekday, time} = clockAt(start);
        hours[weekday] ??= [];
        hours[weekday].push(...period(time, clockAt(start + length).time));
        for (let hour = start; hour < start + length; hour++) {
          open[hour % WEEK] = true;
        }
      }
      const ahead = open.findIndex(
        (_, step) => open[(now + step) % WEEK] !== open[now],
      );
      expect(openState(hours, clockAt(now))).toEqual({
        kind: open[now] ? 'open' : 'closed',
        until: clockAt(now + ahead),
        minutesLeft: ahead * 60,
      });
    }),
    {seed: 7, numRuns: 500},
  );
});

test("a venue's own clock is given only where it differs from the device's", () => {
  const moment = new Date('2026-02-06T15:20:00Z');
  const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  expect(foreignClock('Australia/Eucla', moment)).toEqual({
    weekday: SATURDAY,
    time: '00:05',
  });
  expect(foreignClock(deviceZone, moment)).toBeNull();
  expect(foreignClock('Nowhere/New', moment)).toBeNull();
});
