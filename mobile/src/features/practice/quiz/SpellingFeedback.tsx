import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { getSpellingDiff, isExactAnswer, type DiffSegment } from '@/domain/answers';

import type { GamePhrase } from '../session/sessionAnswers';

const SEGMENT_STYLES = {
  equal: { color: 'ink', className: '' },
  missing: { color: 'primary-text', className: 'underline' },
  extra: { color: 'danger-text', className: 'line-through' },
} as const;

interface DiffLineProps {
  segments: DiffSegment[];
  language: string;
}

function DiffLine({ segments, language }: DiffLineProps): ReactNode {
  return (
    <Text variant="cardTitle" language={language}>
      {segments.map(({ text, type }, index) => (
        <Text key={index} variant="cardTitle" language={language} {...SEGMENT_STYLES[type]}>
          {text}
        </Text>
      ))}
    </Text>
  );
}

interface SpellingFeedbackProps {
  answer: string;
  isCorrect: boolean;
  phrase: GamePhrase;
  language: string;
}

/** The exact spelling after a typed answer and, after a wrong one, where the two differ. */
export function SpellingFeedback({
  answer,
  isCorrect,
  phrase,
  language,
}: SpellingFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const hasDiff = !isCorrect && answer.trim() !== '';
  const segments = hasDiff ? getSpellingDiff(answer, phrase) : [];
  return (
    <>
      {isCorrect && !isExactAnswer(answer, phrase.target) && (
        <Text variant="caption" color="primary-text">
          {t('practice.typing.exactSpelling')}
        </Text>
      )}
      {hasDiff && <DiffLine segments={segments} language={language} />}
      <Text variant="cardTitle" language={language}>
        {phrase.target}
      </Text>
    </>
  );
}
