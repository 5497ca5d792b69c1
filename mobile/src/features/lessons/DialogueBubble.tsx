import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import { Text } from '@/components/Text';
import type { PhraseDraft } from '@/domain/phrases';
import { PlayButton } from '@/features/audio/PlayButton';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { bubbleTails } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const SPEAKER_STYLES = {
  other: {
    pose: 'partnerSpeaking',
    rowClassName: 'flex-row',
    bubbleClassName: 'bg-partner-tint',
    tail: bubbleTails.start,
    color: 'partner-text',
  },
  learner: {
    pose: 'speaking',
    rowClassName: 'flex-row-reverse',
    bubbleClassName: 'bg-primary-tint',
    tail: bubbleTails.end,
    color: 'primary-text',
  },
} as const;

interface DialogueBubbleProps {
  speaker: keyof typeof SPEAKER_STYLES;
  line: PhraseDraft;
  languages: PhraseLanguages;
  /** Hides the line's target, and stands above its meaning instead. */
  prompt?: string;
}

/** One line of a dialogue, beside its speaker's bird. */
export function DialogueBubble({
  speaker,
  line,
  languages,
  prompt,
}: DialogueBubbleProps): ReactNode {
  const { isRtl } = useTheme();
  const { pose, rowClassName, bubbleClassName, tail, color } = SPEAKER_STYLES[speaker];
  const source = { text: line.target, language: languages.targetLang };
  const isOnRight = (speaker === 'learner') !== isRtl;
  return (
    <View className={`items-end gap-1 ${rowClassName}`}>
      <Mascot pose={pose} width={46} isMirrored={isOnRight} />
      <View
        className={`shrink items-start rounded-card px-3.5 py-3 ${bubbleClassName}`}
        style={tail}
      >
        {prompt ? (
          <>
            <Text variant="caption" color={color} className="uppercase">
              {prompt}
            </Text>
            <Text variant="cardTitle" language={languages.baseLang}>
              {line.meaning}
            </Text>
          </>
        ) : (
          <>
            <Text variant="cardTitle" language={languages.targetLang}>
              {line.target}
            </Text>
            {line.romanization && (
              <Text variant="label" color={color} language="en">
                {line.romanization}
              </Text>
            )}
            <View className="flex-row items-center gap-1.5 self-stretch pt-1">
              <Text variant="small" language={languages.baseLang} className="me-auto shrink pe-1">
                {line.meaning}
              </Text>
              <PlayButton {...source} />
              <PlayButton {...source} isSlow />
            </View>
          </>
        )}
      </View>
    </View>
  );
}
