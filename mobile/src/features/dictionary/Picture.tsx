import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface PictureProps {
  emojis: string[];
  size: number;
  tone: Tone;
}

/** Emoji on a tinted ground. It is decorative: the text under it names the subject. */
export function Picture({ emojis, size, tone }: PictureProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="flex-row items-center justify-center gap-1 rounded-tile"
      style={{ height: size * 2, backgroundColor: colors[`${tone}-tint`] }}
    >
      {emojis.map((emoji) => (
        <NativeText
          key={emoji}
          allowFontScaling={false}
          style={{ fontSize: size, color: colors.ink }}
        >
          {emoji}
        </NativeText>
      ))}
    </View>
  );
}
