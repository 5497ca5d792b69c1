import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { usePhraseCounts } from '@/features/phrases/queries';
import { useJourneyStats } from '@/features/progress/queries';
import { useFormat } from '@/i18n/useFormat';
import { useAccountState } from '@/providers/accountContext';
import { showToast } from '@/stores/toastStore';

import { useIsJourneyReadOnly } from './useIsJourneyReadOnly';
import { useJourneyLimit } from './useJourneyLimit';
import { useSelectJourney } from './useSelectJourney';
import { useUpdateJourney } from './useUpdateJourney';

function RestoreButton({ journeyId }: { journeyId: string }): ReactNode {
  const { t } = useTranslation();
  const { isReached, canUpgrade, limit } = useJourneyLimit();
  const { mutate: updateJourney } = useUpdateJourney(journeyId);

  function restoreJourney(): void {
    if (!isReached) {
      updateJourney({ status: 'active' });
      return;
    }
    showToast('info', t('journeys.limitReached', { count: limit }));
    if (canUpgrade) {
      router.push('/paywall');
    }
  }

  return (
    <Button
      label={t('journeys.restore')}
      icon="rotate-left"
      appearance="surface"
      isCompact
      onPress={restoreJourney}
    />
  );
}

function JourneyFigures({ journeyId }: { journeyId: string }): ReactNode {
  const { t } = useTranslation();
  const stats = useJourneyStats(journeyId).data;
  const counts = usePhraseCounts(journeyId).data;
  if (!stats || !counts) {
    return null;
  }
  return (
    <>
      <Badge icon="book-bookmark" label={t('journeys.phraseCount', { count: counts.total })} />
      <Badge icon="bolt" label={t('progress.xpAmount', { xp: stats.xp })} />
      {stats.streak > 0 && (
        <Badge icon="fire" tone="streak" label={t('common.days', { count: stats.streak })} />
      )}
    </>
  );
}

export function JourneyCard({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageLabel } = useFormat();
  const isActive = useAccountState().activeJourney?.id === journey.id;
  const isArchived = journey.status === 'archived';
  const isReadOnly = useIsJourneyReadOnly(journey.id);
  const selectJourney = useSelectJourney();
  return (
    <Card appearance={isActive ? 'outline' : 'surface'}>
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={isArchived ? 'box-archive' : 'language'}
          appearance={isReadOnly ? 'inset' : 'tint'}
        />
        <View className="flex-1">
          <Text role="heading" variant="cardTitle">
            {journey.name}
          </Text>
          <Text variant="small" color="muted">
            {formatLanguageLabel(journey.targetLang)}
          </Text>
        </View>
        <IconButton
          icon="pen"
          appearance="surface"
          label={t('journeys.editNamed', { name: journey.name })}
          onPress={() => router.push(`/journeys/${journey.id}`)}
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {isActive && <Badge icon="check" tone="primary" label={t('journeys.active')} />}
        {isReadOnly && !isArchived && (
          <Badge icon="lock" tone="premium" label={t('journeys.readOnly.badge')} />
        )}
        <JourneyFigures journeyId={journey.id} />
      </View>
      {isArchived && <RestoreButton journeyId={journey.id} />}
      {!isArchived && !isActive && (
        <Button
          label={t('journeys.setActive')}
          appearance="surface"
          isCompact
          onPress={() => selectJourney(journey.id)}
        />
      )}
    </Card>
  );
}
