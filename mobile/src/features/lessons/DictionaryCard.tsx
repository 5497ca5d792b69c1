import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/LinkCard';

export function DictionaryCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkCard
      icon="images"
      tone="primary"
      title={t('lessons.dictionary.title')}
      description={t('lessons.dictionary.description')}
      onPress={() => router.push('/dictionary')}
    />
  );
}
