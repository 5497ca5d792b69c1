import { useEffect, useState, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const EDGE_ON_DEGREES = 90;
const TURN_AWAY = { duration: 130, easing: Easing.in(Easing.quad) };
const TURN_IN = { duration: 170, easing: Easing.out(Easing.quad) };

interface FlipProps {
  /** Only turns one way: remount to show `front` again. */
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
  axis: 'x' | 'y';
  delayMs?: number;
  style?: ViewStyle;
}

/** Turns edge-on, swaps `front` for `back`, and turns on. With reduced motion it only swaps. */
export function Flip({ isFlipped, front, back, axis, delayMs = 0, style }: FlipProps): ReactNode {
  const [isBackShown, setIsBackShown] = useState(false);
  const degrees = useSharedValue(0);
  useEffect(() => {
    if (isBackShown) {
      degrees.set(-EDGE_ON_DEGREES);
      degrees.set(withTiming(0, TURN_IN));
    } else if (isFlipped) {
      const turn = withTiming(EDGE_ON_DEGREES, TURN_AWAY, () => scheduleOnRN(setIsBackShown, true));
      degrees.set(withDelay(delayMs, turn));
    }
  }, [degrees, delayMs, isBackShown, isFlipped]);
  const turnStyle = useAnimatedStyle(() => {
    const angle = `${degrees.get()}deg`;
    return {
      transform: [{ perspective: 1200 }, axis === 'x' ? { rotateX: angle } : { rotateY: angle }],
    };
  });
  return <Animated.View style={[style, turnStyle]}>{isBackShown ? back : front}</Animated.View>;
}
