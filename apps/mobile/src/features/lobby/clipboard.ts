import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { i18n } from '../../i18n';
import { showToast } from '../../ui';

/** Resolves to an empty string when the player refuses the system's paste prompt. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => '');
}

export async function copyCode(code: string): Promise<void> {
  const isCopied = await setStringAsync(code);
  if (isCopied) showToast({ message: i18n.t('lobby.codeCopied'), tone: 'success' });
}
