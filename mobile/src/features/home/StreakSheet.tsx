import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { PracticeCalendar } from '@/features/progress/PracticeCalendar';
import type { JourneyStats } from '@/storage/progress';

interface StreakSheetProps {
  journey: Journey;
  stats: JourneyStats;
  onClose: () => void;
}

function getStreakState({ streak, today }: JourneyStats): 'safe' | 'atRisk' | 'none' {
  if (today.isPractised) {
    return 'safe';
  }
  return streak > 0 ? 'atRisk' : 'none';
}

export function StreakSheet({ journey, stats, onClose }: StreakSheetProps): ReactNode {
  const { t } = useTranslation();
  const state = getStreakState(stats);
  return (
    <Sheet isOpen title={t('home.streak.title')} onClose={onClose}>
      <View className="flex-row items-center gap-3 pb-1">
        <IconTile
          icon="fire"
          tone="streak"
          appearance={state === 'safe' ? 'fill' : 'tint'}
          size={60}
        />
        <View className="flex-1">
          <Text variant="heading" color="streak-text">
            {t('home.streak.days', { count: stats.streak })}
          </Text>
          <Text variant="small" color="muted">
            {t(`home.streak.${state}`)}
          </Text>
        </View>
      </View>
      <PracticeCalendar journeyId={journey.id} today={stats.today.date} />
    </Sheet>
  );
}
