import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

export function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton icon="gear" label={t('settings.title')} onPress={() => router.push('/settings')} />
  );
}
