import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MascotPrompt } from '@/components/MascotPrompt';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { SignOutButton } from '@/features/settings/SignOutButton';

const STEP_COUNT = 2;

interface StepHeaderProps {
  stepNumber: number;
  question: string;
}

export function StepHeader({ stepNumber, question }: StepHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <ProgressBar
            ratio={stepNumber / (STEP_COUNT + 1)}
            height={14}
            label={t('onboarding.step', { number: stepNumber, total: STEP_COUNT })}
          />
        </View>
        <SignOutButton />
      </View>
      <MascotPrompt>
        <Text role="heading" variant="cardTitle">
          {question}
        </Text>
      </MascotPrompt>
    </View>
  );
}
