import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { getLanguage } from '../../i18n';
import { useServices } from '../../services';
import { showToast } from '../../ui';

interface WebPageOpener {
  openUrl: (url: string) => void;
  /** Passes the app's language, which may differ from the browser's. */
  openServerPage: (path: string) => void;
}

export function useOpenWebPage(): WebPageOpener {
  const { t } = useTranslation();
  const { serverUrl } = useServices();

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast({ message: t('about.openFailed'), tone: 'danger' }));
  }

  return {
    openUrl,
    openServerPage: (path) => openUrl(`${serverUrl}${path}?language=${getLanguage()}`),
  };
}
