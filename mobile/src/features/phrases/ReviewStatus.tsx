import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { MILLISECONDS_PER_DAY } from '@/domain/localDates';
import type { Schedule } from '@/domain/scheduling';
import { useAccount } from '@/providers/accountContext';

/** The number of consecutive right answers at which each segment of the meter fills. */
const STRENGTH_STEPS = [1, 2, 3, 4];

function useDueLabel({ dueAt }: Schedule): { label: string; isDue: boolean } {
  const { t } = useTranslation();
  const { store } = useAccount();
  const remainingMs = Date.parse(dueAt) - store.getNow().getTime();
  if (remainingMs <= 0) {
    return { label: t('phrases.due'), isDue: true };
  }
  const count = Math.ceil(remainingMs / MILLISECONDS_PER_DAY);
  return { label: t('common.days', { count }), isDue: false };
}

export function ReviewStatus({ schedule }: { schedule: Schedule }): ReactNode {
  const { label, isDue } = useDueLabel(schedule);
  return (
    <View className="items-end gap-1.5">
      <Badge label={label} tone={isDue ? 'streak' : undefined} />
      <View className="flex-row gap-0.5">
        {STRENGTH_STEPS.map((reps) => (
          <View
            key={reps}
            className={`h-1.5 w-2.5 rounded-full ${schedule.reps >= reps ? 'bg-primary' : 'bg-line'}`}
          />
        ))}
      </View>
    </View>
  );
}
