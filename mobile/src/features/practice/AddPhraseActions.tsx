import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

/** The two ways to grow the log. */
export function AddPhraseActions(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('practice.restriction.askCoach')}
        icon="comments"
        onPress={() => router.dismissTo('/coach')}
      />
      <Button
        label={t('practice.restriction.addPhrase')}
        appearance="surface"
        onPress={() => router.push('/phrases/new')}
      />
    </>
  );
}
