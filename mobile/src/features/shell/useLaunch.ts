import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { ICON_FONT } from '@/components/Icon';
import { restoreAccount } from '@/features/account/accountLifecycle';
import { useServices } from '@/providers/servicesContext';
import { loadPreferences } from '@/stores/preferencesStore';

/** Loads what the first screen needs, all from the device. A failure reaches the error boundary. */
export function useLaunch(): { isReady: boolean } {
  const services = useServices();
  const [result, setResult] = useState<{ error?: unknown } | null>(null);
  useEffect(() => {
    Promise.all([
      loadFonts({ Nunito_600SemiBold, Nunito_800ExtraBold, Nunito_900Black, ...ICON_FONT }),
      loadPreferences(services.secureStorage),
      restoreAccount(services),
    ]).then(
      () => setResult({}),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);
  if (result?.error) {
    throw result.error;
  }
  return { isReady: result !== null };
}
