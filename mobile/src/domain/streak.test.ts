import cases from '@test/domainCases.json';

import { getStreakLength } from './streak';

test.each(cases.streaks)(
  '$practiceDates on $today is a streak of $expected',
  ({ practiceDates, today, expected }) => {
    expect(getStreakLength(practiceDates, today)).toBe(expected);
  },
);

test('a streak continues through a leap day', () => {
  expect(getStreakLength(['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01')).toBe(3);
});

test('a session from a clock that was days ahead does not break the streak', () => {
  expect(getStreakLength(['2027-05-09', '2027-05-10', '2027-05-20'], '2027-05-10')).toBe(2);
});
