import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { useLessonCatalog } from '@/features/lessons/queries';
import { SITUATION_STYLES, type SituationId } from '@/features/lessons/situations';

const SUGGESTED_SITUATION_IDS: SituationId[] = [
  'dinner-parents',
  'missing',
  'making-up',
  'date',
  'meeting-parents',
  'compliments',
];

/** Each chip opens a lesson's overview, which lists its phrases. */
export function ScenarioChips({ journeyId }: { journeyId: string }): ReactNode {
  const { t } = useTranslation();
  const lessons = useLessonCatalog(journeyId).data?.lessons ?? [];
  return SUGGESTED_SITUATION_IDS.filter((id) => lessons.some((lesson) => lesson.id === id)).map(
    (id) => (
      <Chip
        key={id}
        label={t(`lessons.situations.${id}`)}
        icon={SITUATION_STYLES[id].icon}
        onPress={() => router.push(`/lessons/${id}`)}
      />
    ),
  );
}
