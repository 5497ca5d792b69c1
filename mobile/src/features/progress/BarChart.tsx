import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import type { ColorName, Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { DAYS_PER_WEEK } from './calendarMonth';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const VALUE_LABEL_HEIGHT = 22;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.66;
const GROW_DURATION_MS = 500;

export interface DayValue {
  date: string;
  value: number;
}

interface BarProps {
  x: number;
  width: number;
  height: number;
  /** The y coordinate that the bar grows up from. */
  baseline: number;
  color: ColorName;
}

function Bar({ x, width, height, baseline, color }: BarProps): ReactNode {
  const { colors } = useTheme();
  const shownHeight = useSharedValue(0);
  useEffect(
    () => shownHeight.set(withTiming(height, { duration: GROW_DURATION_MS })),
    [height, shownHeight],
  );
  const animatedProps = useAnimatedProps(() => ({
    y: baseline - shownHeight.get(),
    height: shownHeight.get(),
  }));
  const radius = Math.min(width / 3, height / 2);
  return (
    <AnimatedRect
      x={x}
      width={width}
      rx={radius}
      fill={colors[color]}
      animatedProps={animatedProps}
    />
  );
}

/** Names each day of a week, or both ends of a longer period. */
function DateAxis({ dates, today }: { dates: string[]; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isWeek = dates.length <= DAYS_PER_WEEK;
  const shownDates = isWeek ? dates : [...dates.slice(0, 1), ...dates.slice(-1)];
  // Arabic has no abbreviated weekdays, and seven whole ones do not fit.
  const weekday = useTheme().locale === 'ar' ? 'narrow' : 'short';
  const format = isWeek ? ({ weekday } as const) : undefined;
  return (
    <View aria-hidden className="flex-row justify-between">
      {shownDates.map((date) => (
        <View key={date} className={isWeek ? 'flex-1' : ''}>
          <Text
            variant="caption"
            color={date === today ? 'info-text' : 'muted'}
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {date === today && !isWeek ? t('progress.today') : formatDate(date, format)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface BarChartProps {
  days: DayValue[];
  today: string;
  tone: Tone;
  height: number;
  /** Fills the chart while every value is 0. */
  emptyMessage: string;
  /** Words a day's value for a screen reader. */
  describeValue: (value: number) => string;
}

export function BarChart({
  days,
  today,
  tone,
  height,
  emptyMessage,
  describeValue,
}: BarChartProps): ReactNode {
  const { formatDate, formatNumber } = useFormat();
  const { isRtl } = useTheme();
  const [chartWidth, setChartWidth] = useState(0);
  const columnWidth = chartWidth / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const maxValue = Math.max(1, ...days.map(({ value }) => value));
  const bars = days.map((day, index) => {
    const columnIndex = isRtl ? days.length - 1 - index : index;
    const color = day.date === today ? 'info' : tone;
    return {
      ...day,
      x: (columnIndex + 0.5) * columnWidth - barWidth / 2,
      height: Math.max(MIN_BAR_HEIGHT, (day.value / maxValue) * (height - VALUE_LABEL_HEIGHT)),
      color: day.value > 0 ? color : ('line' as const),
    };
  });
  return (
    <View className="gap-1.5">
      <View style={{ height }} onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden className="absolute inset-0">
          <Svg width="100%" height={height}>
            {bars.map(({ date, value, ...bar }) => (
              <Bar key={date} width={barWidth} baseline={height} {...bar} />
            ))}
          </Svg>
        </View>
        {days.every(({ value }) => value === 0) && (
          <View className="absolute inset-0 justify-center px-4">
            <Text variant="small" color="muted" isCentered>
              {emptyMessage}
            </Text>
          </View>
        )}
        <View className="flex-1 flex-row">
          {bars.map((bar) => (
            <View
              key={bar.date}
              accessible
              role="img"
              aria-label={`${formatDate(bar.date)}: ${describeValue(bar.value)}`}
              className="flex-1 justify-end"
              style={{ paddingBottom: bar.height + 2 }}
            >
              {days.length <= DAYS_PER_WEEK && bar.value > 0 && (
                <Text
                  variant="caption"
                  color="muted"
                  isCentered
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                >
                  {formatNumber(bar.value)}
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
      <DateAxis dates={days.map(({ date }) => date)} today={today} />
    </View>
  );
}
