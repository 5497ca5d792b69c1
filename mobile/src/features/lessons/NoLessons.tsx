import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { Journey } from '@/domain/journeys';
import { useFormat } from '@/i18n/useFormat';

import { DictionaryCard } from './DictionaryCard';
import { LinkCard } from '@/components/LinkCard';

interface NoLessonsProps {
  journey: Journey;
  hasDictionary: boolean;
}

/** For a language with neither a phrasebook nor a model: why, and what else there is to learn from. */
export function NoLessons({ journey, hasDictionary }: NoLessonsProps): ReactNode {
  const { t } = useTranslation();
  const language = useFormat().formatLanguageName(journey.targetLang);
  return (
    <>
      <Notice
        title={t('lessons.unavailable.title', { language })}
        message={t('lessons.unavailable.message')}
      />
      {hasDictionary && <DictionaryCard />}
      <LinkCard
        icon="pen"
        tone="partner"
        title={t('lessons.unavailable.addTitle')}
        description={
          journey.partnerName
            ? t('lessons.unavailable.addWithName', { name: journey.partnerName })
            : t('lessons.unavailable.addWithoutName')
        }
        onPress={() => router.push('/phrases/new')}
      />
      {!hasDictionary && (
        <LinkCard
          icon="file-import"
          tone="info"
          title={t('lessons.unavailable.importTitle')}
          description={t('lessons.unavailable.importDescription')}
          onPress={() => router.push('/settings/import')}
        />
      )}
    </>
  );
}
