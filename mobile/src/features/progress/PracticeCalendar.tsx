import { getCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';

import { getMonthStart, listCalendarWeeks } from './calendarMonth';
import { usePracticeDays } from './queries';

const MAX_DAYS_PER_MONTH = 31;

/** The device counts weekdays from 1 for Sunday. Where it names none, weeks start on Monday. */
function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 2) - 1;
}

interface DayCellProps {
  date: string;
  today: string;
  isPractised: boolean;
}

function DayCell({ date, today, isPractised }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const fullDate = formatDate(date, { year: 'numeric', month: 'long', day: 'numeric' });
  const fillClassName = isPractised ? 'bg-streak' : '';
  const borderClassName = date === today ? 'border-2 border-info-edge' : '';
  return (
    <View
      accessible
      role="img"
      aria-label={isPractised ? t('progress.calendar.practised', { date: fullDate }) : fullDate}
      className={`h-8 w-8 items-center justify-center rounded-full ${fillClassName} ${borderClassName}`}
    >
      <Text
        variant={isPractised ? 'label' : 'small'}
        color={isPractised ? 'on-fill' : 'muted'}
        maxFontSizeMultiplier={1.2}
      >
        {formatNumber(Number(date.slice(-2)))}
      </Text>
    </View>
  );
}

interface PracticeCalendarProps {
  journeyId: string;
  today: string;
}

/** A month with its practised days marked. Weeks start on the device's first weekday. */
export function PracticeCalendar({ journeyId, today }: PracticeCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);
  const weeks = listCalendarWeeks(monthStart, getFirstWeekday());
  const days = usePracticeDays(journeyId, monthStart, MAX_DAYS_PER_MONTH).data ?? [];
  const practisedDates = new Set(days.filter((day) => day.isPractised).map((day) => day.date));
  return (
    <Card className="gap-2 px-2 pb-4 pt-1">
      <View className="flex-row items-center">
        <IconButton
          icon="angle-left"
          label={t('progress.calendar.previous')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text role="heading" aria-live="polite" variant="cardTitle" isCentered className="flex-1">
          {formatDate(monthStart, { month: 'long', year: 'numeric' })}
        </Text>
        <View className="w-11">
          {monthOffset < 0 && (
            <IconButton
              icon="angle-right"
              label={t('progress.calendar.next')}
              onPress={() => setMonthOffset(monthOffset + 1)}
            />
          )}
        </View>
      </View>
      <View aria-hidden className="flex-row">
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" color="muted" isCentered className="flex-1">
            {formatDate(date, { weekday: 'narrow' })}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => (
            <View key={date} className="flex-1 items-center">
              {getMonthStart(date, 0) === monthStart && (
                <DayCell date={date} today={today} isPractised={practisedDates.has(date)} />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
