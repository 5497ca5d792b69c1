import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row, RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { StatTile } from '@/components/StatTile';
import type { Journey } from '@/domain/journeys';
import type { Phrase } from '@/domain/phrases';
import { PhraseActions } from '@/features/partner/PhraseActions';
import { useFormat } from '@/i18n/useFormat';

import { DeletePhraseButton } from './DeletePhraseButton';
import { PhraseContent } from './PhraseContent';
import { ReviewStatus } from './ReviewStatus';
import { RoutePhrase } from './RoutePhrase';

function ReviewStats({ phrase }: { phrase: Phrase }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const stats = [
    { icon: 'check', tone: 'primary', label: t('phrases.stats.reps'), value: phrase.reps },
    { icon: 'rotate-left', tone: 'streak', label: t('phrases.stats.lapses'), value: phrase.lapses },
    { icon: 'clock', tone: 'info', label: t('phrases.stats.interval'), value: phrase.intervalDays },
  ] as const;
  return (
    <>
      <SectionHeader title={t('phrases.stats.title')} />
      <View className="flex-row gap-3">
        {stats.map((stat) => (
          <StatTile key={stat.icon} {...stat} formatValue={formatNumber} />
        ))}
      </View>
      <RowGroup>
        <Row icon="calendar-day" label={t('phrases.stats.next')} detail={formatDate(phrase.dueAt)}>
          <ReviewStatus schedule={phrase} />
        </Row>
      </RowGroup>
    </>
  );
}

function PhraseDetail({ phrase, journey }: { phrase: Phrase; journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const header = (
    <ScreenHeader title={t('phrases.detailTitle')}>
      <IconButton
        icon="pen"
        label={t('phrases.editTitle')}
        appearance="tint"
        onPress={() => router.push(`/phrases/${phrase.id}/edit`)}
      />
      <DeletePhraseButton phraseId={phrase.id} onDeleted={navigateBack} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <Card>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge tone="info" label={t(`phrases.sources.${phrase.source}`)} />
          {phrase.confirmedBy && (
            <Badge
              tone="partner"
              icon="heart-circle-check"
              label={t('phrases.confirmedBy', { name: phrase.confirmedBy })}
            />
          )}
          {phrase.tags.map((tag) => (
            <Badge key={tag} icon="tag" label={tag} />
          ))}
        </View>
        <PhraseContent phrase={phrase} languages={journey} />
      </Card>
      <PhraseActions phrase={phrase} languages={journey} />
      <ReviewStats phrase={phrase} />
    </Screen>
  );
}

export function PhraseDetailScreen(): ReactNode {
  return (
    <RoutePhrase>
      {(phrase, journey) => <PhraseDetail phrase={phrase} journey={journey} />}
    </RoutePhrase>
  );
}
