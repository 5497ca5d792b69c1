import type { NewItem, PhraseSnapshot } from '@/api/generated';
import { cleanPhraseText, type PhraseDraft } from '@/domain/phrases';
import { i18n } from '@/i18n';
import { validateLength } from '@/i18n/validation';

import type { ComposeType } from '../itemTypes';

const MAX_TEXT_LENGTH = 500;

export const COMPOSE_RULES = {
  encouragement: { minPhraseCount: 0, maxPhraseCount: 1, canRecord: false },
  note: { minPhraseCount: 0, maxPhraseCount: 1, canRecord: true },
  word: { minPhraseCount: 1, maxPhraseCount: 1, canRecord: true },
  challenge: { minPhraseCount: 3, maxPhraseCount: 10, canRecord: false },
} satisfies Record<ComposeType, object>;

/** Holds the fields of every type, so that changing the type loses nothing. */
export interface Draft {
  type: ComposeType;
  text: string;
  language: string;
  phrases: PhraseSnapshot[];
  dueDate: string;
}

export type DraftErrors = Partial<Record<'text' | 'phrases', string>>;

/** A copy of the phrase's text. Tags are the sender's own business. */
export function toSnapshot(phrase: PhraseDraft): PhraseSnapshot {
  const { tags, ...snapshot } = cleanPhraseText(phrase);
  return snapshot;
}

/** The phrases that the draft's type has room for. */
export function getDraftPhrases({ type, phrases }: Draft): PhraseSnapshot[] {
  return phrases.slice(0, COMPOSE_RULES[type].maxPhraseCount);
}

export function validateItemText(text: string): string | undefined {
  return validateLength(text, MAX_TEXT_LENGTH);
}

export function validateDraft(draft: Draft, hasClip: boolean): DraftErrors {
  const { minPhraseCount } = COMPOSE_RULES[draft.type];
  const phraseCount = getDraftPhrases(draft).length;
  if (phraseCount < minPhraseCount) {
    return { phrases: i18n.t('partner.compose.tooFewPhrases', { count: minPhraseCount }) };
  }
  const isEmpty = draft.text.trim() === '' && phraseCount === 0 && !hasClip;
  const text = isEmpty ? i18n.t('partner.compose.empty') : validateItemText(draft.text);
  return text ? { text } : {};
}

export function toItemFields(draft: Draft): Omit<NewItem, 'id'> {
  const phrases = getDraftPhrases(draft);
  return {
    type: draft.type,
    text: draft.text.trim(),
    phrases,
    language: phrases.length > 0 ? draft.language : null,
    dueDate: draft.type === 'challenge' ? draft.dueDate : null,
  };
}
