import type { DialogueTurn, Lesson, LessonPhrase } from '@/api/generated';
import { pickDistractors } from '@/domain/phrases';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { shuffleItems } from '@/features/practice/quiz/questions';

const DISTRACTOR_COUNT = 2;

export interface Exchange {
  line: DialogueTurn;
  reply: LessonPhrase;
  /** `reply` and its distractors, shuffled. */
  choices: LessonPhrase[];
}

/** The meanings are in English where the journey's base language has no phrasebook. */
export function getLessonLanguages(lesson: Lesson): PhraseLanguages {
  return { targetLang: lesson.targetLang, baseLang: lesson.meaningLang };
}

export function buildExchanges({ dialogue, phrases }: Lesson): Exchange[] {
  return dialogue.map((line) => {
    const reply = phrases.find(({ id }) => id === line.replyPhraseId);
    if (!reply) {
      throw new Error(`replyPhraseId ${line.replyPhraseId} is not among the lesson's phrases`);
    }
    const distractors = pickDistractors(reply, shuffleItems(phrases), DISTRACTOR_COUNT);
    return { line, reply, choices: shuffleItems([reply, ...distractors]) };
  });
}
