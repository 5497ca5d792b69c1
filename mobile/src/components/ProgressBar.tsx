import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface ProgressBarProps {
  /** Between 0 and 1; values outside are clamped. */
  ratio: number;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  ratio,
  label,
  tone = 'primary',
  height = 10,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  const shownPercent = useSharedValue(0);
  useEffect(() => shownPercent.set(withTiming(percent)), [percent, shownPercent]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${shownPercent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="overflow-hidden rounded-full bg-line"
      style={{ height }}
    >
      <Animated.View
        style={[{ height, borderRadius: height, backgroundColor: colors[tone] }, widthStyle]}
      />
    </View>
  );
}
