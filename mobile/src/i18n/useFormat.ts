import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';

import { useTheme } from '@/theme/useTheme';

import { getDateFormat, getNumberFormat } from './intlFormats';
import { capitalizeName, getLanguageName } from './languageNames';

// Hermes does not document dateStyle and timeStyle as supported on Android.
const DATE_FORMAT = { year: 'numeric', month: 'short', day: 'numeric' } as const;

export interface Formatters {
  formatNumber: (value: number) => string;
  /** Formats a ratio between 0 and 1. */
  formatPercent: (ratio: number) => string;
  /** Takes an instant, or an ISO string; a date without a time is a local calendar date. */
  formatDate: (date: Date | number | string, options?: Intl.DateTimeFormatOptions) => string;
  /** The language's name as it stands inside a sentence. */
  formatLanguageName: (tag: string) => string;
  /** The language's name as a label of its own. */
  formatLanguageLabel: (tag: string) => string;
}

export function useFormat(): Formatters {
  const { locale } = useTheme();
  return useMemo(
    () => ({
      formatNumber: (value) => getNumberFormat(locale).format(value),
      formatPercent: (ratio) => getNumberFormat(locale, { style: 'percent' }).format(ratio),
      formatDate: (date, options = DATE_FORMAT) =>
        getDateFormat(locale, options).format(typeof date === 'string' ? parseISO(date) : date),
      formatLanguageName: (tag) => getLanguageName(tag, locale),
      formatLanguageLabel: (tag) => capitalizeName(getLanguageName(tag, locale), locale),
    }),
    [locale],
  );
}
