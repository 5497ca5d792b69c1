import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** The height of each block, in the order of the content that is loading. */
  heights?: number[];
}

export function Skeleton({ heights = [88, 88, 88] }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.3);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.8, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {heights.map((height, index) => (
          <View key={index} className="rounded-card bg-line" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
