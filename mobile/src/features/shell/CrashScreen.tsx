import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/providers/servicesContext';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** Replaces the root layout, with its providers, when rendering throws. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { reportError } = useServices();
  useEffect(() => reportError(error), [error, reportError]);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <KeyboardProvider>
      <ThemeProvider>
        <Screen>
          <EmptyState pose="dizzy" title={t('common.errorTitle')} message={t('common.crash')}>
            <Button label={t('common.retry')} icon="rotate-right" onPress={() => void retry()} />
          </EmptyState>
        </Screen>
      </ThemeProvider>
    </KeyboardProvider>
  );
}
