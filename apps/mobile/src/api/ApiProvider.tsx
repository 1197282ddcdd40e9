import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useServices } from '../services';
import { startAccountSync } from './accountSync';
import { createApiClient, type ApiClient } from './apiClient';
import { createPersistOptions, createQueryClient, refetchActiveQueries } from './queryClient';
import { subscribeToResume } from './resumeEvents';

const ApiContext = createContext<ApiClient | null>(null);

export function ApiProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [api] = useState(() => createApiClient(services, subscribeToResume));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(services.storage));

  useEffect(() => subscribeToResume(() => void refetchActiveQueries(queryClient)), [queryClient]);

  useEffect(() => startAccountSync(api, queryClient), [api, queryClient]);

  return (
    <ApiContext value={api}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </ApiContext>
  );
}

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (api === null) throw new Error('useApi was called outside ApiProvider');
  return api;
}
