import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '@/theme/useTheme';

const PIECE_COUNT = 30;
const TONES = ['primary', 'partner', 'info', 'streak', 'premium'] as const;
const TIMING = { duration: 1800, easing: Easing.out(Easing.quad) };
const FALL_DISTANCE = 150;

interface ConfettiPieceProps {
  index: number;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, progress }: ConfettiPieceProps): ReactNode {
  const { colors } = useTheme();
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const distance = 110 + (index % 4) * 32;
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: interpolate(time, [0, 0.05, 0.8, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance * time },
        { translateY: Math.sin(angle) * distance * time + FALL_DISTANCE * time ** 3 },
        { rotate: `${(index % 2 === 0 ? 540 : -420) * time}deg` },
      ],
    };
  });
  const shapeStyle = {
    position: 'absolute',
    width: 9,
    height: index % 3 === 0 ? 9 : 16,
    borderRadius: 4,
    backgroundColor: colors[TONES[index % TONES.length] ?? 'primary'],
  } as const;
  return <Animated.View style={[shapeStyle, motionStyle]} />;
}

/** One burst over the top of its parent. With reduced motion it is never visible. */
export function Confetti(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center overflow-hidden"
      style={{ pointerEvents: 'none' }}
    >
      <View className="mt-32">
        {Array.from({ length: PIECE_COUNT }, (_, index) => (
          <ConfettiPiece key={index} index={index} progress={progress} />
        ))}
      </View>
    </View>
  );
}
