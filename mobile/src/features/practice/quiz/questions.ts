import { countCodePoints, pickDistractors } from '@/domain/phrases';

import type { GamePhrase } from '../session/sessionAnswers';

export const MIN_CHOICE_PHRASE_COUNT = 4;
const DISTRACTOR_COUNT = MIN_CHOICE_PHRASE_COUNT - 1;
const MAX_SHORT_TEXT_LENGTH = 32;

export type ChoiceType = 'pickMeaning' | 'pickTarget';
export type QuestionType = ChoiceType | 'typing';
export const CHOICE_TYPES: ChoiceType[] = ['pickMeaning', 'pickTarget'];

export interface ChoiceQuestion {
  type: ChoiceType;
  phrase: GamePhrase;
  /** `phrase` and its distractors, shuffled. */
  choices: GamePhrase[];
}
export type Question = ChoiceQuestion | { type: 'typing'; phrase: GamePhrase };

export function isLongText(text: string): boolean {
  return countCodePoints(text) > MAX_SHORT_TEXT_LENGTH;
}

export function shuffleItems<Item>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Null if every candidate shares its meaning or target with `phrase`. */
export function buildChoiceQuestion(
  type: ChoiceType,
  phrase: GamePhrase,
  candidates: GamePhrase[],
): ChoiceQuestion | null {
  const distractors = pickDistractors(phrase, shuffleItems(candidates), DISTRACTOR_COUNT);
  if (distractors.length === 0) {
    return null;
  }
  return { type, phrase, choices: shuffleItems([phrase, ...distractors]) };
}

/**
 * One question per phrase, cycling through `types`. A long phrase is typed only if no other type
 * is possible; one without a distractor always is.
 */
export function buildQuestions(
  phrases: GamePhrase[],
  types: QuestionType[],
  candidates: GamePhrase[],
): Question[] {
  const choiceTypes = types.filter((type) => type !== 'typing');
  return phrases.map((phrase, index) => {
    const phraseTypes = isLongText(phrase.target) ? choiceTypes : types;
    const type = phraseTypes[index % phraseTypes.length] ?? 'typing';
    const choiceQuestion = type === 'typing' ? null : buildChoiceQuestion(type, phrase, candidates);
    return choiceQuestion ?? { type: 'typing', phrase };
  });
}
