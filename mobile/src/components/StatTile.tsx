import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Tone } from '@/theme/tokens';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const COUNT_DURATION_MS = 600;

/** Counts from the previous value, at first 0, to `value` in whole steps. */
function useAnimatedCount(value: number): number {
  const [count, setCount] = useState(0);
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(value, { duration: COUNT_DURATION_MS })),
    [progress, value],
  );
  useAnimatedReaction(
    () => Math.round(progress.get()),
    (rounded) => scheduleOnRN(setCount, rounded),
  );
  return count;
}

interface StatTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  /** An integer. */
  value: number;
  formatValue: (value: number) => string;
}

/** One figure of a row of equal tiles. A screen reader hears "label: value". */
export function StatTile({ icon, tone, label, value, formatValue }: StatTileProps): ReactNode {
  const count = useAnimatedCount(value);
  return (
    <View accessible role="group" aria-label={`${label}: ${formatValue(value)}`} className="flex-1">
      <Card className="grow items-center gap-0.5 px-1 py-3">
        <Icon name={icon} color={`${tone}-edge`} />
        <Text variant="heading" isCentered numberOfLines={1} adjustsFontSizeToFit>
          {formatValue(count)}
        </Text>
        <Text variant="small" color="muted" isCentered>
          {label}
        </Text>
      </Card>
    </View>
  );
}
