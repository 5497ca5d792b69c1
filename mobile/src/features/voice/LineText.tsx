import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VoiceLine } from '@/api/generated';
import { Text } from '@/components/Text';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import type { TextVariant } from '@/theme/tokens';

interface LineTextProps {
  line: VoiceLine;
  languages: PhraseLanguages;
  variant?: TextVariant;
  isMeaningShown?: boolean;
}

export function LineText({
  line,
  languages,
  variant = 'cardTitle',
  isMeaningShown = true,
}: LineTextProps): ReactNode {
  return (
    <View className="shrink grow gap-0.5">
      <Text variant={variant} language={languages.targetLang}>
        {line.target}
      </Text>
      {line.romanization && (
        <Text variant="label" color="info-text" language="en">
          {line.romanization}
        </Text>
      )}
      {isMeaningShown && (
        <Text variant="small" language={languages.baseLang}>
          {line.meaning}
        </Text>
      )}
    </View>
  );
}
