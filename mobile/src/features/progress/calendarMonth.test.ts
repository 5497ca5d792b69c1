import { getMonthStart, listCalendarWeeks } from './calendarMonth';

test('the month before March 31 is February', () => {
  expect(getMonthStart('2027-03-31', -1)).toBe('2027-02-01');
});

test('the month before January is in the previous year', () => {
  expect(getMonthStart('2027-01-15', -1)).toBe('2026-12-01');
});

test.each([
  ['Sunday', 0, '2027-04-25'],
  ['Monday', 1, '2027-04-26'],
  ['Saturday', 6, '2027-05-01'],
])('the calendar of May 2027 can start on a %s', (_, firstWeekday, expectedDate) => {
  expect(listCalendarWeeks('2027-05-01', firstWeekday)[0][0]).toBe(expectedDate);
});

test('a February that starts on the first weekday has four weeks', () => {
  expect(listCalendarWeeks('2027-02-01', 1)).toHaveLength(4);
});
