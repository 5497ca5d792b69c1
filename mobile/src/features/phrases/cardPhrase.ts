import type { PhraseCard } from '@/api/generated';
import type { NewPhrase } from '@/storage/phrases';
import type { PhraseLanguages } from './PhraseContent';

/** The phrase that saving a coach, lesson or dictionary card adds to the log. */
export function toNewPhrase(card: PhraseCard): NewPhrase {
  return {
    target: card.target,
    meaning: card.meaning,
    reading: card.reading,
    romanization: card.romanization,
    example: card.example,
    exampleMeaning: card.exampleMeaning,
    tip: card.note,
    source: card.origin === 'dictionary' ? 'dictionary' : 'coach',
  };
}

export function getCardLanguages(card: PhraseCard): PhraseLanguages & { tipLang?: string } {
  return {
    targetLang: card.targetLang,
    baseLang: card.meaningLang,
    tipLang: card.noteLang ?? undefined,
  };
}
