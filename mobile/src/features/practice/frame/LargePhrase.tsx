import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { countCodePoints, type PhraseDraft } from '@/domain/phrases';
import type { TextVariant } from '@/theme/tokens';

function getTargetVariant(target: string): TextVariant {
  const length = countCodePoints(target);
  if (length <= 6) {
    return 'display';
  }
  return length <= 40 ? 'phrase' : 'cardTitle';
}

interface LargePhraseProps {
  phrase: PhraseDraft;
  language: string;
}

/** A phrase's target, centred and sized by its length, with its reading and romanization. */
export function LargePhrase({ phrase, language }: LargePhraseProps): ReactNode {
  const { target, reading, romanization } = phrase;
  return (
    <View className="gap-0.5">
      <Text role="heading" variant={getTargetVariant(target)} language={language} isCentered>
        {target}
      </Text>
      {reading && (
        <Text color="muted" language={language} isCentered>
          {reading}
        </Text>
      )}
      {romanization && (
        <Text variant="cardTitle" color="info-text" language="en" isCentered>
          {romanization}
        </Text>
      )}
    </View>
  );
}
