import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { GRADES, scheduleReview, type Grade, type ReviewState } from '@/domain/scheduling';
import { useAccount } from '@/providers/accountContext';
import { radii } from '@/theme/tokens';

const GRADE_BUTTONS = [
  { name: 'again', tone: 'danger' },
  { name: 'hard', tone: 'streak' },
  { name: 'good', tone: 'primary' },
  { name: 'easy', tone: 'info' },
] as const;

interface GradeButtonsProps {
  reviewState: ReviewState;
  onGrade: (grade: Grade) => void;
}

/** The four grades, each with the interval that it would schedule. */
export function GradeButtons({ reviewState, onGrade }: GradeButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  return (
    <View className="flex-row gap-2">
      {GRADE_BUTTONS.map(({ name, tone }) => {
        const grade = t(`practice.flashcards.grades.${name}`);
        const count = scheduleReview(reviewState, GRADES[name], store.getNow()).intervalDays;
        return (
          <PressableCard
            key={name}
            label={t('practice.flashcards.gradeLabel', { grade, count })}
            onPress={() => onGrade(GRADES[name])}
            appearance="fill"
            tone={tone}
            radius={radii.input}
            containerClassName="min-h-16 flex-1"
            className="justify-center px-0.5 py-1"
          >
            <Text variant="label" color="on-fill" isCentered numberOfLines={1} adjustsFontSizeToFit>
              {grade}
            </Text>
            <Text variant="caption" color="on-fill" isCentered maxFontSizeMultiplier={1.4}>
              {t('common.days', { count })}
            </Text>
          </PressableCard>
        );
      })}
    </View>
  );
}
