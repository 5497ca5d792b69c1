import fc from 'fast-check';

import cases from '@test/domainCases.json';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';

import { getAnswerGrade, type Grade, INITIAL_REVIEW_STATE, scheduleReview } from './scheduling';

const NOW = new Date('2027-05-10T12:00:00.000Z');

const grades = fc.constantFrom<Grade>(0, 3, 4, 5);
const reachableStates = fc
  .array(grades, { maxLength: 40, size: 'max' })
  .map((history) =>
    history.reduce((state, grade) => scheduleReview(state, grade, NOW), INITIAL_REVIEW_STATE),
  );

test('acceptance 7: interval 6 and ease 2.5 graded good is due in 15 days', () => {
  const schedule = scheduleReview({ ease: 2.5, intervalDays: 6, reps: 2, lapses: 0 }, 4, NOW);
  expect(schedule).toMatchObject({ intervalDays: 15, dueAt: '2027-05-25T12:00:00.000Z' });
});

test.each(cases.schedules)(
  'grade $grade changes $schedule to $expected',
  ({ schedule, grade, expected }) => {
    expect(scheduleReview(schedule, grade as Grade, NOW)).toMatchObject(expected);
  },
);

test('ease stays a whole number of hundredths, at least 1.3', () => {
  const property = fc.property(reachableStates, ({ ease }) => {
    expect(ease).toBeGreaterThanOrEqual(1.3);
    expect(ease).toBe(Number(ease.toFixed(2)));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a passing grade lengthens the interval, up to 36,500 days', () => {
  const property = fc.property(reachableStates, fc.constantFrom<Grade>(3, 4, 5), (state, grade) => {
    const { intervalDays } = scheduleReview(state, grade, NOW);
    const minimum = state.reps === 0 ? 1 : Math.min(state.intervalDays + 1, 36_500);
    expect(intervalDays).toBeGreaterThanOrEqual(minimum);
    expect(intervalDays).toBeLessThanOrEqual(36_500);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('again restarts any phrase at one day and counts a lapse', () => {
  const property = fc.property(reachableStates, (state) => {
    const expected = { intervalDays: 1, reps: 0, lapses: state.lapses + 1 };
    expect(scheduleReview(state, 0, NOW)).toMatchObject(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [false, '2027-06-01T00:00:00.000Z', 0],
  [true, '2027-05-10T12:00:00.000Z', 4],
  [true, '2027-05-10T12:00:00.001Z', null],
])('a quiz answer with isCorrect %s and dueAt %s has grade %s', (isCorrect, dueAt, expected) => {
  expect(getAnswerGrade(isCorrect, { dueAt }, NOW)).toBe(expected);
});
