import { createContext, use } from 'react';

import type { UiLocale } from '@/i18n/uiLocales';

import { lightColors, type Colors } from './tokens';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  isRtl: boolean;
  /** The interface language. Text that names no language of its own is set for this one. */
  locale: UiLocale;
}

export const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  isRtl: false,
  locale: 'en',
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
