import {timestampSchema} from '../../models/fields';
import {
  getCalendarDate,
  replaceCalendarDate,
  replaceTimeOfDay,
  toTimestamp,
} from '../../models/time';

const SYDNEY_TIME = '2026-04-18T17:21:30.500+10:00';

/** A running Jest process cannot change its time zone. */
function createInstant(utcTime, offsetMinutes) {
  return Object.assign(new Date(utcTime), {
    getTimezoneOffset: () => -offsetMinutes,
  });
}

test('23:30 on 14 February in Los Angeles has that calendar date', () => {
  const timestamp = toTimestamp(createInstant('2026-02-15T07:30:00Z', -480));
  expect(getCalendarDate(timestamp)).toBe('2026-02-14');
});

test.each([
  [0, '2026-02-15T07:30:00.000+00:00'],
  [345, '2026-02-15T13:15:00.000+05:45'],
  [-210, '2026-02-15T04:00:00.000-03:30'],
])('records an offset of %i minutes', (offsetMinutes, expectedTimestamp) => {
  const instant = createInstant('2026-02-15T07:30:00Z', offsetMinutes);
  expect(toTimestamp(instant)).toBe(expectedTimestamp);
});

test('replacing the date keeps the time and the offset', () => {
  expect(replaceCalendarDate(SYDNEY_TIME, '2026-04-17')).toBe(
    '2026-04-17T17:21:30.500+10:00',
  );
});

test('replacing the time keeps the date and the offset', () => {
  expect(replaceTimeOfDay(SYDNEY_TIME, '08:05')).toBe(
    '2026-04-18T08:05:00.000+10:00',
  );
});

test.each(['2026-04-18T17:21:00Z', '2026-04-18T17:21:00', '2026-04-18'])(
  'rejects %s, which has no numeric offset',
  text => {
    expect(timestampSchema.safeParse(text).success).toBe(false);
  },
);
