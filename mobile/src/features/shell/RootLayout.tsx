import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ToastHost';
import { useSessionRevocation } from '@/features/settings/useSessionRevocation';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { useAccountStore } from '@/stores/accountStore';

import { STACK_OPTIONS } from './stackOptions';
import { useDeviceState } from './useDeviceState';
import { useLaunch } from './useLaunch';

export function RootLayout(): ReactNode {
  const { isReady } = useLaunch();
  const isSignedIn = useAccountStore(({ account }) => account !== null);
  useDeviceState();
  useSessionRevocation();
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);
  if (!isReady) {
    return null;
  }
  return (
    <KeyboardProvider>
      <ThemeProvider>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
        <ToastHost />
      </ThemeProvider>
    </KeyboardProvider>
  );
}
