import { useLocales } from 'expo-localization';
import {
  DefaultTheme,
  LocaleProvider,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getLanguage } from '@/domain/languages';
import { applyLocale } from '@/i18n';
import { matchUiLocale } from '@/i18n/uiLocales';
import { usePreferences } from '@/stores/preferencesStore';
import { ThemeScope } from '@/theme/ThemeScope';
import { darkColors, lightColors } from '@/theme/tokens';
import { ThemeContext } from '@/theme/useTheme';

import { useServices } from './servicesContext';

/** Resolves colours, language and direction from the user's preferences and the device. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { applySystemAppearance } = useServices();
  const preferences = usePreferences();
  const systemScheme = useColorScheme();
  const deviceLanguageCodes = useLocales().map(({ languageCode }) => languageCode);

  const locale = preferences.locale ?? matchUiLocale(deviceLanguageCodes);
  const { isRtl } = getLanguage(locale);
  const colorScheme = preferences.theme;
  const isDark = (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';
  const colors = isDark ? darkColors : lightColors;
  const theme = useMemo(() => ({ colors, isDark, isRtl, locale }), [colors, isDark, isRtl, locale]);
  // The navigators paint this colour behind a screen that is loading or in transition.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  useLayoutEffect(() => applyLocale(locale), [locale]);
  useLayoutEffect(
    () => applySystemAppearance({ colorScheme, backgroundColor: colors.page, locale, isRtl }),
    [applySystemAppearance, colorScheme, colors, locale, isRtl],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LocaleProvider direction={isRtl ? 'rtl' : 'ltr'}>
        <NavigationThemeProvider value={navigationTheme}>
          <ThemeScope>{children}</ThemeScope>
        </NavigationThemeProvider>
      </LocaleProvider>
    </ThemeContext>
  );
}
