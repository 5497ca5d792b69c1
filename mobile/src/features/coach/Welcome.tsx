import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { Journey } from '@/domain/journeys';
import { useLessonCatalog, type LessonCatalog } from '@/features/lessons/queries';

interface WelcomeProps {
  journey: Journey;
  /** Absent while no question can be sent. */
  onAsk?: (text: string) => void;
}

function getAnswerSource(catalog: LessonCatalog | undefined) {
  if (!catalog || catalog.isModelConfigured) return 'model';
  if (catalog.hasPhrasebook) return 'phrasebook';
  return catalog.hasDictionary ? 'dictionary' : 'none';
}

/** Stands in for an empty conversation, and says what the coach can answer in this language. */
export function Welcome({ journey, onAsk }: WelcomeProps): ReactNode {
  const { t } = useTranslation();
  const source = getAnswerSource(useLessonCatalog(journey.id).data);
  const name = journey.partnerName;
  const starter = t('coach.templates.howToSay', { phrase: t('coach.welcome.starterPhrase') });
  return (
    <EmptyState
      pose="together"
      title={name ? t('coach.welcome.titleNamed', { name }) : t('coach.welcome.title')}
      message={t(
        source === 'none' ? 'coach.noMatch.unsupported_language' : `coach.welcome.${source}`,
      )}
    >
      {onAsk && (source === 'model' || source === 'phrasebook') && (
        <Button label={starter} appearance="tint" onPress={() => onAsk(starter)} />
      )}
    </EmptyState>
  );
}
