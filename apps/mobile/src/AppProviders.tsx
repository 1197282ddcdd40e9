import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ApiProvider } from './api';
import { i18n } from './i18n';
import { applyLanguage, startLanguageSync } from './i18n/languageSync';
import { ServicesContext, type Services } from './services';
import { persistedStores } from './state/persistedStores';
import { startScreenReaderSync } from './state/screenReader';
import { settingsStore } from './state/settings';
import { showToast } from './ui';

async function initializeApp(services: Services): Promise<void> {
  const reportStorageError = (): void => {
    // No language is set yet when reading the settings fails.
    applyLanguage(services);
    showToast({ message: i18n.t('common.saveFailed'), tone: 'danger' });
  };

  await settingsStore.hydrate(services.storage, reportStorageError);
  applyLanguage(services);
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

  useEffect(
    () => (isInitialized ? startLanguageSync(services) : undefined),
    [isInitialized, services],
  );

  useEffect(() => startScreenReaderSync(services), [services]);

  if (!isInitialized) return null;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ApiProvider>{children}</ApiProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
