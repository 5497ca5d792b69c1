import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';

interface CoachHeaderProps {
  journeyId: string;
  remainingQuestions: number | undefined;
}

function QuestionCounter({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const colorClassName = count > 0 ? 'border-info bg-info-tint' : 'border-streak bg-streak-tint';
  return (
    <View
      aria-live="polite"
      className={`max-w-[52%] rounded-card border-2 px-2.5 py-1.5 ${colorClassName}`}
    >
      <Text
        variant="label"
        color={count > 0 ? 'info-text' : 'streak-text'}
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {t('coach.questionsLeft', { count })}
      </Text>
    </View>
  );
}

export function CoachHeader({ journeyId, remainingQuestions }: CoachHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenHeader title={t('coach.title')}>
      {remainingQuestions !== undefined && <QuestionCounter count={remainingQuestions} />}
      <View className="-mx-2">
        <IconButton
          icon="sliders"
          label={t('coach.editProfile')}
          onPress={() => router.push(`/journeys/${journeyId}`)}
        />
      </View>
    </ScreenHeader>
  );
}
