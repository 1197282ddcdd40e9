import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import type { Services } from './services';

export function registerApp(services: Services): void {
  // The root layout hides the splash screen once the fonts are loaded.
  void preventAutoHideAsync();

  function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={require.context('./app')} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
