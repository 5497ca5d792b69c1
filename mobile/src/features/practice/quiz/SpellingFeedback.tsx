import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import {
  getExactSpellingDiff,
  getSpellingDiff,
  isExactAnswer,
  type DiffSegment,
} from '@/domain/answers';

import type { GamePhrase } from '../session/sessionAnswers';

const SEGMENT_STYLES = {
  equal: { color: 'ink', className: '' },
  missing: { color: 'primary-text', className: 'underline' },
  extra: { color: 'danger-text', className: 'line-through' },
} as const;

interface DiffLineProps {
  label: string;
  segments: DiffSegment[];
  language: string;
}

function DiffLine({ label, segments, language }: DiffLineProps): ReactNode {
  return (
    <>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="cardTitle" language={language}>
        {segments.map(({ text, type }, index) => (
          <Text key={index} variant="cardTitle" language={language} {...SEGMENT_STYLES[type]}>
            {text}
          </Text>
        ))}
      </Text>
    </>
  );
}

interface SpellingFeedbackProps {
  answer: string;
  isCorrect: boolean;
  phrase: GamePhrase;
  language: string;
}

/** The phrase's target after a typed answer, marking where the answer differs. */
export function SpellingFeedback({
  answer,
  isCorrect,
  phrase,
  language,
}: SpellingFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const { target } = phrase;
  const plainTarget = (
    <Text variant="cardTitle" language={language}>
      {target}
    </Text>
  );
  if (answer.trim() === '' || isExactAnswer(answer, target)) {
    return plainTarget;
  }
  if (isCorrect) {
    return (
      <DiffLine
        label={t('practice.typing.exactSpelling')}
        segments={getExactSpellingDiff(answer, target).filter(({ type }) => type !== 'extra')}
        language={language}
      />
    );
  }
  const segments = getSpellingDiff(answer, phrase);
  const expectedSegments = segments.filter(({ type }) => type !== 'extra');
  const isComparedWithTarget = expectedSegments.map(({ text }) => text).join('') === target;
  return (
    <>
      <DiffLine
        label={t('practice.typing.answer')}
        segments={segments.filter(({ type }) => type !== 'missing')}
        language={language}
      />
      <DiffLine
        label={t('practice.typing.expected')}
        segments={expectedSegments}
        language={language}
      />
      {!isComparedWithTarget && plainTarget}
    </>
  );
}
