import {LANGUAGES} from '../../core/messages/Language';
import {formatsFor} from '../../src/Translations/Formats';

const {DateTimeFormat} = Intl;

const travelTo = (timeZone, hoursAhead) => {
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(-60 * hoursAhead);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (language, options) =>
        new DateTimeFormat(language, {timeZone, ...options}),
    );
  return formatsFor('ja');
};

afterEach(() => {
  jest.restoreAllMocks();
  formatsFor.cache.clear();
});

test('times follow the phone into another zone', () => {
  const instant = '2026-03-10T03:00:00Z';
  expect(travelTo('Asia/Taipei', 8).time(instant)).toBe('11:00');
  expect(travelTo('Asia/Tokyo', 9).time(instant)).toBe('12:00');
});

test.each([
  ['Pacific/Honolulu', -10],
  ['Pacific/Kiritimati', 14],
])('a calendar day does not shift in %s', (zone, hoursAhead) => {
  const {day, weekday} = travelTo(zone, hoursAhead);
  expect([day('2026-03-01'), weekday(0), weekday(6)]).toEqual([
    '2026年3月1日',
    '日曜日',
    '土曜日',
  ]);
});

test.each(LANGUAGES)('times in %s read like opening hours', language => {
  const {time} = formatsFor(language);
  expect([0, 18].map(hour => time(new Date(2026, 2, 10, hour, 5)))).toEqual([
    '00:05',
    '18:05',
  ]);
});
