import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/providers/servicesContext';
import { routeContext } from '@/routeContext';
import type { AppServices } from '@/services/appServices';

/** Starts the app on `services`, the only thing that differs between its entry points. */
export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
