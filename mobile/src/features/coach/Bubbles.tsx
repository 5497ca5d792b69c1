import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import { Text } from '@/components/Text';
import { bubbleTails } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface QuestionBubbleProps {
  text: string;
  language: string;
  hasFailed?: boolean;
}

export function QuestionBubble({ text, language, hasFailed }: QuestionBubbleProps): ReactNode {
  return (
    <View
      className={`max-w-[88%] self-end rounded-card px-4 py-3 ${hasFailed ? 'bg-line' : 'bg-primary'}`}
      style={bubbleTails.end}
    >
      <Text variant="button" color={hasFailed ? 'ink' : 'on-fill'} language={language} selectable>
        {text}
      </Text>
    </View>
  );
}

/** The coach's bird, saying `children`. */
export function CoachBubble({ children }: PropsWithChildren): ReactNode {
  const { isRtl } = useTheme();
  return (
    <View className="flex-row items-end gap-1">
      <Mascot pose="speaking" width={48} isMirrored={isRtl} />
      <View
        className="shrink gap-1 rounded-card border-2 border-line bg-surface px-4 py-3"
        style={bubbleTails.start}
      >
        {children}
      </View>
    </View>
  );
}
