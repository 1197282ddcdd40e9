import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { subscribe } from 'valtio';

import { useServices } from '../services';
import { profile } from '../state';
import { createApiClient, type ApiClient } from './apiClient';
import { subscribeToResume } from './resumeEvents';
import { syncProfile } from './syncProfile';

const ApiContext = createContext<ApiClient | null>(null);

function createQueryClient(): QueryClient {
  // Requests are never paused or queued while offline: they fail, and the screen offers Retry.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function ApiProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [api] = useState(() => createApiClient(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => subscribeToResume(() => void queryClient.refetchQueries({ stale: true })),
    [queryClient],
  );

  useEffect(
    () =>
      subscribe(profile, () => {
        // A failure loses nothing: the profile is sent again before the player takes a seat.
        syncProfile(api).catch(() => undefined);
      }),
    [api],
  );

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (api === null) throw new Error('useApi was called outside ApiProvider');
  return api;
}
