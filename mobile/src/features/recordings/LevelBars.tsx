import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 32;

/** One bar for each of `levels`, which are between 0 and 1. */
export function LevelBars({ levels, tone }: { levels: number[]; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="h-8 flex-1 flex-row items-center justify-between gap-0.5 overflow-hidden"
    >
      {levels.map((level, index) => (
        <View
          key={index}
          className="w-1 shrink rounded-full"
          style={{
            height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
            backgroundColor: colors[`${tone}-edge`],
          }}
        />
      ))}
    </View>
  );
}
