import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SlideInProps extends PropsWithChildren {
  /** Where the content starts, in points below its resting position. Negative is above. */
  distance: number;
  style?: ViewStyle;
}

/** Slides its content in on mount. Reanimated skips the motion when the system reduces it. */
export function SlideIn({ distance, style, children }: SlideInProps): ReactNode {
  const offset = useSharedValue(distance);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}
