import { PHRASE_LIMITS, truncateText } from '@/domain/phrases';

const QUOTATION = /["“„«「]([^"“”«»「」\n]+)["”“»」]/g;

function listQuotations(text: string): string[] {
  return [...text.matchAll(QUOTATION)].map(([, quotation = '']) => quotation.trim());
}

/** Phrase Edit's initial text for a plain-text reply: a first guess that the user corrects. */
export function getPhrasePrefill(
  question: string,
  replyText: string,
): Record<'target' | 'meaning' | 'tip', string> {
  const { requiredFieldLength, optionalFieldLength } = PHRASE_LIMITS;
  const isInQuestion = (text: string): boolean =>
    question.toLowerCase().includes(text.toLowerCase());
  const target = listQuotations(replyText).find((quotation) => !isInQuestion(quotation));
  return {
    target: truncateText(target ?? '', requiredFieldLength),
    meaning: truncateText(listQuotations(question)[0] ?? question, requiredFieldLength),
    tip: truncateText(replyText, optionalFieldLength),
  };
}
