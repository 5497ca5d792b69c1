import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import type { DateTimeFieldProps } from '@/services/dateTimePicker';
import { fontFamilies, radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimeField({
  mode,
  label,
  value,
  minimumDate,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const inputFormat = INPUT_FORMATS[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, inputFormat)}
      min={minimumDate && format(minimumDate, inputFormat)}
      onChange={({ target }) => target.value && onChange(parse(target.value, inputFormat, value))}
      style={{
        minHeight: 44,
        paddingInline: 12,
        borderRadius: radii.tile,
        backgroundColor: colors.inset,
        color: colors.ink,
        colorScheme: isDark ? 'dark' : 'light',
        font: `15px ${fontFamilies[800]}`,
      }}
    />
  );
}
