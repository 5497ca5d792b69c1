import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { DailyGoalField } from '@/features/journeys/DailyGoalField';
import { useUpdateJourney } from '@/features/journeys/useUpdateJourney';
import type { JourneyStats } from '@/storage/progress';

import { getGoalProgress } from './goalProgress';

interface GoalSheetProps {
  journey: Journey;
  stats: JourneyStats;
  onClose: () => void;
}

export function GoalSheet({ journey, stats, onClose }: GoalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: updateJourney } = useUpdateJourney(journey.id);
  const { minutes, goal, ratio, isReached } = getGoalProgress(stats.today, journey.dailyGoalMin);
  const tone = isReached ? 'primary' : 'info';
  const progressText = t('home.goal.progress', { minutes, count: goal });
  return (
    <Sheet isOpen title={t('home.goal.title')} onClose={onClose}>
      <Card className="gap-4 p-4">
        <View className="flex-row items-center gap-3">
          <IconTile icon={isReached ? 'circle-check' : 'bullseye'} tone={tone} size={60} />
          <View className="flex-1">
            <Text variant="cardTitle">{progressText}</Text>
            <Text variant="small" color="muted">
              {isReached
                ? t('home.goal.reached')
                : t('home.goal.remaining', { count: goal - minutes })}
            </Text>
          </View>
        </View>
        <ProgressBar ratio={ratio} label={progressText} tone={tone} height={14} />
      </Card>
      <DailyGoalField
        value={journey.dailyGoalMin}
        onChange={(dailyGoalMin) => updateJourney({ dailyGoalMin })}
      />
    </Sheet>
  );
}
