import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useSnapshot } from 'valtio';

import { requiredUpdate } from '../../api/requiredUpdate';
import { showToast } from '../../ui';

export interface RequiredUpdate {
  /** Absent when the server names no store page for this platform. */
  storeAction?: { label: string; onPress: () => void };
}

/** Returns null while the server accepts this version of the app. */
export function useRequiredUpdate(): RequiredUpdate | null {
  const { t } = useTranslation();
  const { storeUrls } = useSnapshot(requiredUpdate);
  if (storeUrls === null) return null;

  const { url, label } =
    Platform.OS === 'ios'
      ? { url: storeUrls.appStoreUrl, label: t('update.openAppStore') }
      : { url: storeUrls.playStoreUrl, label: t('update.openPlayStore') };
  if (url === undefined) return {};

  const showFailure = (): void => showToast({ message: t('update.storeFailed'), tone: 'danger' });
  return { storeAction: { label, onPress: () => void Linking.openURL(url).catch(showFailure) } };
}
