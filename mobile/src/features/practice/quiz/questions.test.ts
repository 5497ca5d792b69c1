import { buildSpeedQuestions } from '../speed/speedRules';
import { buildQuestions, CHOICE_TYPES } from './questions';

function buildPhrases(meanings) {
  return meanings.map((meaning, index) => ({ id: `${index}`, target: `word ${index}`, meaning }));
}

const PHRASES = buildPhrases(['one', 'two', 'three', 'four', 'five', 'six']);

test('a choice question offers the answer and three distractors', () => {
  const [question] = buildQuestions(PHRASES, CHOICE_TYPES, PHRASES);

  expect(new Set(question.choices).size).toBe(4);
  expect(question.choices).toContain(PHRASES[0]);
});

test('a synonym of the answer is never a distractor', () => {
  const phrases = buildPhrases(['Thanks', 'thanks!', 'two', 'three']);

  const [question] = buildQuestions(phrases, CHOICE_TYPES, phrases);

  expect(question.choices.map(({ id }) => id).sort()).toEqual(['0', '2', '3']);
});

test('a phrase without any distractor is typed', () => {
  const phrases = buildPhrases(['Thanks', 'Thanks']);

  const [question] = buildQuestions(phrases, CHOICE_TYPES, phrases);

  expect(question.type).toBe('typing');
});

test('questions cycle through the given types', () => {
  const questions = buildQuestions(PHRASES.slice(0, 3), ['pickMeaning', 'typing'], PHRASES);

  expect(questions.map(({ type }) => type)).toEqual(['pickMeaning', 'typing', 'pickMeaning']);
});

test('a long phrase is picked instead of typed when both are possible', () => {
  const longPhrase = { id: 'long', target: 'word '.repeat(20), meaning: 'many words' };

  const [question] = buildQuestions([longPhrase], ['typing', 'pickTarget'], PHRASES);

  expect(question.type).toBe('pickTarget');
});

test('a Speed Round never asks a phrase twice in a row', () => {
  const ids = buildSpeedQuestions(PHRASES.slice(0, 4)).map(({ phrase }) => phrase.id);

  expect(ids.length).toBeGreaterThan(100);
  expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
});
