import { Share } from 'react-native';

import { i18n } from '../../i18n';
import { showToast } from '../../ui';

/** Opens the system's share sheet. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch {
    showToast({ message: i18n.t('lobby.shareFailed'), tone: 'danger' });
  }
}
