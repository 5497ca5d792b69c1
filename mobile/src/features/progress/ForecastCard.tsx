import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';

import { BarChart } from './BarChart';
import { useReviewForecast } from './queries';

interface ForecastCardProps {
  journeyId: string;
  today: string;
}

export function ForecastCard({ journeyId, today }: ForecastCardProps): ReactNode {
  const { t } = useTranslation();
  const forecast = useReviewForecast(journeyId);
  const totalCount = forecast.data?.reduce((sum, day) => sum + day.dueCount, 0) ?? 0;
  return (
    <Card>
      <View>
        <Text role="heading" variant="cardTitle">
          {t('progress.forecast')}
        </Text>
        <Text variant="small" color="muted">
          {forecast.data && t('progress.forecastTotal', { count: totalCount })}
        </Text>
      </View>
      <QueryContent query={forecast} skeletonHeights={[112]}>
        {(days) => (
          <BarChart
            days={days.map(({ date, dueCount }) => ({ date, value: dueCount }))}
            today={today}
            tone="premium"
            height={90}
            emptyMessage={t('progress.noForecast')}
            describeValue={(count) => t('home.due', { count })}
          />
        )}
      </QueryContent>
    </Card>
  );
}
