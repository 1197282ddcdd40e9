import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui';
import { requestSync, useSyncErrorCode } from './syncState';

/** Tells an account that its progress is not reaching the server. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const errorCode = useSyncErrorCode();
  if (errorCode === null) return null;
  const message = t(errorCode === 'offline' ? 'progress.sync.offline' : 'progress.sync.failed');
  return <Banner icon={CloudOff} tone="neutral" message={message} onRetry={requestSync} />;
}
