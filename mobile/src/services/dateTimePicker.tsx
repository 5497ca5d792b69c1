import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import type { ComponentType, ReactNode } from 'react';
import { Platform, Pressable, Text } from 'react-native';

import { getTextStyle } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  /** What a screen reader says. The control shows only its value. */
  label: string;
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

/** A compact control that shows a date or a time and opens the platform's picker. */
export type DateTimeField = ComponentType<DateTimeFieldProps>;

function IosField({ label, onChange, ...pickerProps }: DateTimeFieldProps): ReactNode {
  const { colors, isDark, locale } = useTheme();
  return (
    <NativePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={colors['primary-text']}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

// Android's picker is a dialog, with no control of its own to open it.
function AndroidField({ label, onChange, ...pickerProps }: DateTimeFieldProps): ReactNode {
  const { colors, locale } = useTheme();
  const is24Hour = useCalendars()[0].uses24hourClock ?? true;
  const format: Intl.DateTimeFormatOptions =
    pickerProps.mode === 'date'
      ? { dateStyle: 'medium' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: is24Hour ? 'h23' : 'h12' };
  const valueText = new Intl.DateTimeFormat(locale, format).format(pickerProps.value);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps,
          is24Hour,
          onValueChange: (_event, value) => onChange(value),
        })
      }
      className="min-h-11 justify-center rounded-tile bg-inset px-3.5 active:opacity-60"
    >
      <Text style={[getTextStyle('button', locale), { color: colors.ink }]}>{valueText}</Text>
    </Pressable>
  );
}

export const DeviceDateTimeField: DateTimeField = Platform.OS === 'ios' ? IosField : AndroidField;
