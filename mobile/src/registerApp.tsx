import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/providers/servicesContext';
import type { AppServices } from '@/services/appServices';

/** Starts the app on `services`, the only thing that differs between its entry points. */
export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context('../app');

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
