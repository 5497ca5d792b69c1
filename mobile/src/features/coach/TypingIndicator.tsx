import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CoachBubble } from './Bubbles';

const DOT_DELAYS_MS = [0, 140, 280];
const BOUNCE_DURATION_MS = 420;
const BOUNCE_HEIGHT = 5;

function Dot({ delayMs }: { delayMs: number }): ReactNode {
  const offset = useSharedValue(0);
  useEffect(() => {
    const bounce = withTiming(-BOUNCE_HEIGHT, { duration: BOUNCE_DURATION_MS });
    offset.set(withDelay(delayMs, withRepeat(bounce, -1, true)));
  }, [delayMs, offset]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Animated.View style={offsetStyle}>
      <View className="h-2.5 w-2.5 rounded-full bg-primary-edge" />
    </Animated.View>
  );
}

export function TypingIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <CoachBubble>
      <View
        accessible
        role="progressbar"
        aria-label={t('coach.thinking')}
        className="flex-row gap-1.5 pb-1 pt-2"
      >
        {DOT_DELAYS_MS.map((delayMs) => (
          <Dot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </CoachBubble>
  );
}
