import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';

export function ImportProgress({ ratio }: { ratio: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[52px] justify-center gap-2">
      <Text variant="label" isCentered>
        {t('transfer.import.importing')}
      </Text>
      <ProgressBar ratio={ratio} label={t('transfer.import.importing')} />
    </View>
  );
}

interface ImportResultProps {
  createdCount: number;
  onRestart: () => void;
}

export function ImportResult({ createdCount, onRestart }: ImportResultProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('transfer.import.title')} />}
      footer={
        <>
          <Button label={t('transfer.import.openLog')} onPress={() => router.dismissTo('/log')} />
          <Button
            appearance="surface"
            label={t('transfer.import.importMore')}
            onPress={onRestart}
          />
        </>
      }
    >
      <EmptyState
        pose="celebrating"
        title={t('transfer.import.done', { count: createdCount })}
        message={t('transfer.import.doneDetail')}
      />
    </Screen>
  );
}
