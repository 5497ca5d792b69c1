import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';
import { addDaysToDate } from '@/domain/localDates';

import { BarChart } from './BarChart';
import { usePracticeDays } from './queries';
import { ChipGroup } from '@/components/ChoiceChips';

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
        <ChipGroup
          label={t('progress.xpPerDay')}
          choices={PERIODS.map((value) => ({ value, label: t(`progress.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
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
