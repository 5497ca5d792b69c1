import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { StatTile } from '@/components/StatTile';
import type { PhraseText } from '@/domain/phrases';
import { useFormat } from '@/i18n/useFormat';
import type { PhraseClassification } from '@/storage/phrases';

interface ImportSummaryProps {
  classification: PhraseClassification<PhraseText>;
  errorCount: number;
}

export function ImportSummary({ classification, errorCount }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { fitting, duplicates, overLimit } = classification;
  return (
    <>
      <View className="flex-row gap-2">
        <StatTile
          icon="circle-plus"
          tone="primary"
          label={t('transfer.import.new')}
          value={fitting.length + overLimit.length}
          formatValue={formatNumber}
        />
        <StatTile
          icon="clone"
          tone="info"
          label={t('transfer.import.duplicates')}
          value={duplicates.length}
          formatValue={formatNumber}
        />
        <StatTile
          icon="triangle-exclamation"
          tone="streak"
          label={t('transfer.import.unreadable')}
          value={errorCount}
          formatValue={formatNumber}
        />
      </View>
      {overLimit.length > 0 && (
        <Notice
          tone="premium"
          icon="crown"
          title={t('transfer.import.fitting', { count: fitting.length })}
          message={t('transfer.import.overLimit', { count: overLimit.length })}
        >
          <Button
            isCompact
            tone="premium"
            label={t('transfer.import.seePlans')}
            onPress={() => router.push('/paywall')}
          />
        </Notice>
      )}
    </>
  );
}
