import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import type { ModeAccuracy } from '@/storage/progress';

import { useModeAccuracy } from './queries';
import { MODE_STYLES } from '@/features/practice/modes';

function AccuracyRow({ mode, correct, total }: ModeAccuracy): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const modeName = t(`practice.modes.${mode}`);
  const ratio = correct / total;
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="label" className="flex-1">
        {modeName}
      </Text>
      <View className="flex-1">
        <ProgressBar ratio={ratio} label={modeName} tone={MODE_STYLES[mode].tone} />
      </View>
      <View className="min-w-11 items-end">
        <Text variant="label">{formatPercent(ratio)}</Text>
      </View>
    </View>
  );
}

function NoAccuracy(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="small" color="muted">
        {t('progress.noAccuracy')}
      </Text>
      <Button label={t('progress.startPractice')} onPress={() => router.dismissTo('/practice')} />
    </>
  );
}

export function AccuracyCard({ journeyId }: { journeyId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {t('progress.accuracy')}
      </Text>
      <QueryContent query={useModeAccuracy(journeyId)} skeletonHeights={[18, 18, 18]}>
        {(modes) =>
          modes.length === 0 ? (
            <NoAccuracy />
          ) : (
            modes.map((accuracy) => <AccuracyRow key={accuracy.mode} {...accuracy} />)
          )
        }
      </QueryContent>
    </Card>
  );
}
