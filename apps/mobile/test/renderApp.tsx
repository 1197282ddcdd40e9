import path from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '../src/AppProviders';
import type { Services } from '../src/services';
import { createTestServices } from './testServices';

const ROUTE_DIRECTORY = path.join(__dirname, '../src/app');

interface RenderAppOptions extends Partial<Services> {
  initialUrl?: string;
}

export interface RenderedApp {
  services: Services;
  getPathname: () => string;
  /** Force-quits the app and opens it again at `initialUrl`, with the same device storage. */
  relaunch: (initialUrl?: string) => Promise<RenderedApp>;
}

/** Renders the app's real routes, and resolves once its providers have started. */
export async function renderApp({
  initialUrl = '/',
  ...serviceOverrides
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const services = createTestServices(serviceOverrides);
  const wrapper = ({ children }: { children: ReactNode }): ReactNode => (
    <AppProviders services={services}>{children}</AppProviders>
  );
  const rendered = renderRouter(ROUTE_DIRECTORY, { initialUrl, wrapper });
  // renderRouter installs fake timers, under which no network request completes.
  jest.useRealTimers();
  await waitFor(() => {
    expect(screen.toJSON()).not.toBeNull();
  });

  return {
    services,
    getPathname: () => rendered.getPathname(),
    relaunch: (relaunchUrl) => {
      rendered.unmount();
      return renderApp({ ...services, initialUrl: relaunchUrl });
    },
  };
}
