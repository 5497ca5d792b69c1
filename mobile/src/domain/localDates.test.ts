import { getEndOfDate, getLocalDate } from './localDates';

test('one instant has different dates in different time zones', () => {
  const instant = new Date('2027-05-10T20:00:00Z');
  expect(getLocalDate(instant, 'Asia/Tokyo')).toBe('2027-05-11');
  expect(getLocalDate(instant, 'America/Los_Angeles')).toBe('2027-05-10');
});

test.each([
  ['2027-03-14', 'America/New_York', '2027-03-15T04:00:00.000Z'],
  ['2027-11-07', 'America/New_York', '2027-11-08T05:00:00.000Z'],
  ['2023-09-02', 'America/Santiago', '2023-09-03T04:00:00.000Z'],
  ['2023-04-27', 'Africa/Cairo', '2023-04-27T22:00:00.000Z'],
])('%s, next to a daylight-saving change in %s, ends at %s', (date, timeZone, expected) => {
  expect(getEndOfDate(date, timeZone).toISOString()).toBe(expected);
});
