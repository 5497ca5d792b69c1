import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ChoiceChips';
import { DAILY_GOALS, type DailyGoal } from '@/domain/journeys';

interface DailyGoalFieldProps {
  value: DailyGoal;
  onChange: (goal: DailyGoal) => void;
}

export function DailyGoalField({ value, onChange }: DailyGoalFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceChips
      label={t('onboarding.journey.goal')}
      choices={DAILY_GOALS.map((count) => ({
        value: count,
        label: t('common.minutes', { count }),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
