import { useTranslation } from 'react-i18next';

import type { LessonSummary } from '@/api/generated';
import type { Journey } from '@/domain/journeys';

import { OWN_SITUATION_STYLE, SITUATION_STYLES, type SituationStyle } from './situations';

interface LessonHeading extends SituationStyle {
  title: string;
  /** Undefined when `title` is in the interface's language. */
  titleLanguage?: string;
}

export function useLessonHeading(
  { situationId, title }: Pick<LessonSummary, 'situationId' | 'title'>,
  journey: Journey,
): LessonHeading {
  const { t } = useTranslation();
  if (situationId) {
    return { ...SITUATION_STYLES[situationId], title: t(`lessons.situations.${situationId}`) };
  }
  return { ...OWN_SITUATION_STYLE, title, titleLanguage: journey.baseLang };
}
