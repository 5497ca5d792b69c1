import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatTile } from '@/components/StatTile';
import type { Journey } from '@/domain/journeys';
import { JourneySwitcher } from '@/features/journeys/JourneySwitcher';
import { RequireJourney } from '@/features/journeys/RequireJourney';
import { usePhraseCounts } from '@/features/phrases/queries';
import { useFormat } from '@/i18n/useFormat';
import type { JourneyStats } from '@/storage/progress';

import { AccuracyCard } from './AccuracyCard';
import { ForecastCard } from './ForecastCard';
import { PracticeCalendar } from './PracticeCalendar';
import { useJourneyStats } from './queries';
import { XpCard } from './XpCard';

function Totals({ journeyId, stats }: { journeyId: string; stats: JourneyStats }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const learnedCount = usePhraseCounts(journeyId).data?.learned ?? 0;
  const tiles = [
    { icon: 'fire', tone: 'streak', label: t('progress.streak'), value: stats.streak },
    { icon: 'book-bookmark', tone: 'primary', label: t('progress.learned'), value: learnedCount },
    { icon: 'bolt', tone: 'premium', label: t('progress.xp'), value: stats.xp },
  ] as const;
  return (
    <View className="flex-row gap-3">
      {tiles.map((tile) => (
        <StatTile key={tile.icon} formatValue={formatNumber} {...tile} />
      ))}
    </View>
  );
}

function JourneyProgress({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <Screen
      header={
        <ScreenHeader title={t('progress.title')}>
          <View className="max-w-[40%]">
            <Chip label={journey.name} hasMenu onPress={() => setIsSwitcherOpen(true)} />
          </View>
        </ScreenHeader>
      }
    >
      <QueryContent query={useJourneyStats(journey.id)} skeletonHeights={[100, 250, 180]}>
        {(stats) => (
          <>
            <Totals journeyId={journey.id} stats={stats} />
            <XpCard journeyId={journey.id} today={stats.today.date} />
            <AccuracyCard journeyId={journey.id} />
            <ForecastCard journeyId={journey.id} today={stats.today.date} />
            <PracticeCalendar journeyId={journey.id} today={stats.today.date} />
          </>
        )}
      </QueryContent>
      <JourneySwitcher isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </Screen>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireJourney title={t('progress.title')}>
      {(journey) => <JourneyProgress journey={journey} />}
    </RequireJourney>
  );
}
