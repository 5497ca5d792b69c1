import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radii } from '@/theme/tokens';

export interface Choice {
  id: string;
  text: string;
  language: string;
  romanization?: string | null;
}

const RESULT_STYLES = {
  correct: { tone: 'primary', icon: 'circle-check' },
  wrong: { tone: 'danger', icon: 'circle-xmark' },
} as const;

interface ChoiceCardProps {
  choice: Choice;
  result: keyof typeof RESULT_STYLES | null;
  isLocked: boolean;
  onPress: () => void;
}

function ChoiceCard({ choice, result, isLocked, onPress }: ChoiceCardProps): ReactNode {
  const { t } = useTranslation();
  const { text, language, romanization } = choice;
  const resultStyle = result && RESULT_STYLES[result];
  const resultColor = resultStyle && (`${resultStyle.tone}-text` as const);
  return (
    <PressableCard
      label={result ? t(`practice.choice.${result}`, { text }) : text}
      accessibilityLanguage={result ? undefined : language}
      onPress={onPress}
      disabled={isLocked}
      appearance={result ? 'tint' : 'surface'}
      tone={resultStyle?.tone}
      radius={radii.input}
      className="min-h-[60px] flex-row items-center gap-3 px-4 py-2"
    >
      {resultStyle ? (
        <Icon name={resultStyle.icon} size={22} color={`${resultStyle.tone}-text`} />
      ) : (
        <View className="h-[22px] w-[22px] rounded-full border-2 border-edge" />
      )}
      <View className="flex-1 items-start">
        <Text
          variant="cardTitle"
          language={language}
          color={resultColor ?? (isLocked ? 'muted' : 'ink')}
        >
          {text}
        </Text>
        {romanization && (
          <Text variant="small" language="en" color={resultColor ?? 'muted'}>
            {romanization}
          </Text>
        )}
      </View>
    </PressableCard>
  );
}

interface ChoiceListProps {
  choices: Choice[];
  correctId: string;
  /** Once set, the list is locked and marks the right and the wrong choice. */
  chosenId: string | null;
  onChoose: (id: string) => void;
}

export function ChoiceList({ choices, correctId, chosenId, onChoose }: ChoiceListProps): ReactNode {
  function getResult(id: string): ChoiceCardProps['result'] {
    if (chosenId !== null && id === correctId) {
      return 'correct';
    }
    return id === chosenId ? 'wrong' : null;
  }
  return (
    <View className="gap-2.5">
      {choices.map((choice) => (
        <ChoiceCard
          key={choice.id}
          choice={choice}
          result={getResult(choice.id)}
          isLocked={chosenId !== null}
          onPress={() => onChoose(choice.id)}
        />
      ))}
    </View>
  );
}
