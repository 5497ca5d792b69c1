import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';
import { addDaysToDate } from '@/domain/localDates';

import { BarChart } from './BarChart';
import { usePracticeDays } from './queries';

const PERIODS = ['week', 'month'] as const;
const DAY_COUNTS = { week: 7, month: 30 };

export function XpCard({ journeyId, today }: { journeyId: string; today: string }): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('week');
  const firstDate = addDaysToDate(today, 1 - DAY_COUNTS.month);
  const month = usePracticeDays(journeyId, firstDate, DAY_COUNTS.month);
  const days = month.data?.slice(-DAY_COUNTS[period]) ?? [];
  const totalXp = days.reduce((sum, day) => sum + day.xp, 0);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text role="heading" variant="cardTitle">
            {t('progress.xpPerDay')}
          </Text>
          <Text variant="small" color="muted">
            {month.data && t('progress.xpTotal', { xp: totalXp })}
          </Text>
        </View>
        <View role="radiogroup" aria-label={t('progress.xpPerDay')} className="flex-row gap-1.5">
          {PERIODS.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              label={t(`progress.${choice}`)}
              isSelected={choice === period}
              onPress={() => setPeriod(choice)}
            />
          ))}
        </View>
      </View>
      <QueryContent query={month} skeletonHeights={[162]}>
        {() => (
          <BarChart
            key={period}
            days={days.map(({ date, xp }) => ({ date, value: xp }))}
            today={today}
            tone="primary"
            height={140}
            emptyMessage={t('progress.noXp')}
            describeValue={(xp) => t('progress.xpAmount', { xp })}
          />
        )}
      </QueryContent>
    </Card>
  );
}
