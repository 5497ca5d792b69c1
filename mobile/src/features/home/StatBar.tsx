import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { useFormat } from '@/i18n/useFormat';
import type { JourneyStats } from '@/storage/progress';
import type { ColorName } from '@/theme/tokens';

import { getGoalProgress } from './goalProgress';
import { GoalSheet } from './GoalSheet';
import { SettingsButton } from './SettingsButton';
import { StreakSheet } from './StreakSheet';

interface StatButtonProps {
  icon: IconName;
  iconColor: ColorName;
  textColor?: ColorName;
  text: string;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
}

function StatButton({
  icon,
  iconColor,
  textColor,
  text,
  label,
  onPress,
}: StatButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 flex-row items-center gap-1.5 px-2 active:opacity-60"
    >
      <Icon name={icon} color={iconColor} />
      <Text variant="cardTitle" color={textColor} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Pressable>
  );
}

function StatButtons({ journey, stats }: { journey: Journey; stats: JourneyStats }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [openSheet, setOpenSheet] = useState<'streak' | 'goal' | null>(null);
  const { minutes, goal, isReached } = getGoalProgress(stats.today, journey.dailyGoalMin);
  const { isPractised } = stats.today;
  const sheetProps = { journey, stats, onClose: () => setOpenSheet(null) };
  return (
    <>
      <StatButton
        icon="fire"
        iconColor={stats.streak > 0 ? 'streak-edge' : 'muted'}
        textColor={isPractised ? 'streak-text' : 'ink'}
        text={formatNumber(stats.streak)}
        label={t('home.streak.days', { count: stats.streak })}
        onPress={() => setOpenSheet('streak')}
      />
      <StatButton
        icon={isReached ? 'circle-check' : 'bullseye'}
        iconColor={isReached ? 'primary-edge' : 'info-edge'}
        text={t('home.goal.short', { minutes, goal })}
        label={t('home.goal.progress', { minutes, count: goal })}
        onPress={() => setOpenSheet('goal')}
      />
      <StatButton
        icon="bolt"
        iconColor="premium-edge"
        text={formatNumber(stats.xp)}
        label={t('home.openProgress', { xp: stats.xp })}
        onPress={() => router.push('/progress')}
      />
      {openSheet === 'streak' && <StreakSheet {...sheetProps} />}
      {openSheet === 'goal' && <GoalSheet {...sheetProps} />}
    </>
  );
}

/** `stats` is undefined while it loads. */
export function StatBar({ journey, stats }: { journey: Journey; stats?: JourneyStats }): ReactNode {
  return (
    <View className="flex-row items-center py-1.5 pe-1.5 ps-2">
      <View className="flex-1 flex-row flex-wrap items-center">
        {stats && <StatButtons journey={journey} stats={stats} />}
      </View>
      <SettingsButton />
    </View>
  );
}
