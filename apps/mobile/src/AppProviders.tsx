import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ApiProvider } from './api';
import { i18n, initializeI18n } from './i18n';
import { ServicesContext, type Services } from './services';
import { persistedStores } from './state/persistedStores';
import { showToast } from './ui';

function reportStorageError(): void {
  showToast({ message: i18n.t('common.saveFailed'), tone: 'danger' });
}

async function initializeApp(services: Services): Promise<void> {
  await initializeI18n(services.getPreferredLanguages());
  await Promise.all(
    persistedStores.map((store) => store.hydrate(services.storage, reportStorageError)),
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the language is chosen and the persisted stores are hydrated. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    void initializeApp(services).then(() => {
      setIsInitialized(true);
    });
  }, [services]);

  if (!isInitialized) return null;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ApiProvider>{children}</ApiProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
