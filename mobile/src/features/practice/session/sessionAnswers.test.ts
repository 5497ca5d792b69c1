import { GRADES } from '@/domain/scheduling';

import { buildQuizAnswer, listMissedPhrases } from './sessionAnswers';

const NOW = new Date('2027-05-10T12:00:00.000Z');
const PHRASE = { id: 'a', target: 'bonjour', meaning: 'hello' };
const DUE_PHRASE = { ...PHRASE, dueAt: '2027-05-09T12:00:00.000Z' };
const LATER_PHRASE = { ...PHRASE, dueAt: '2027-05-11T12:00:00.000Z' };

test('a phrase is rescheduled only once per session, even when its grade was "again"', () => {
  const firstAnswer = buildQuizAnswer(DUE_PHRASE, false, [], NOW);

  const secondAnswer = buildQuizAnswer(DUE_PHRASE, true, [firstAnswer], NOW);

  expect([firstAnswer.grade, secondAnswer.grade]).toEqual([GRADES.again, null]);
});

test('a right answer that left the schedule unchanged does not excuse a later wrong one', () => {
  const firstAnswer = buildQuizAnswer(LATER_PHRASE, true, [], NOW);

  const secondAnswer = buildQuizAnswer(LATER_PHRASE, false, [firstAnswer], NOW);

  expect([firstAnswer.grade, secondAnswer.grade]).toEqual([null, GRADES.again]);
});

test('a phrase outside the log is not rescheduled', () => {
  expect(buildQuizAnswer(PHRASE, false, [], NOW).grade).toBeNull();
});

test('a phrase missed twice is listed once', () => {
  const miss = { phrase: PHRASE, isCorrect: false };

  expect(listMissedPhrases([miss, { ...miss, isCorrect: true }, miss])).toEqual([PHRASE]);
});
