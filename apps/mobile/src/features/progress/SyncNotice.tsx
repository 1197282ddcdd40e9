import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, colors, Panel, sizes, spacing, Text } from '../../ui';
import { requestSync, useSyncErrorCode } from './syncState';

/** Tells an account that its progress is not reaching the server. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const errorCode = useSyncErrorCode();
  if (errorCode === null) return null;
  return (
    <Panel style={styles.notice}>
      <CloudOff size={sizes.icon} color={colors.textMuted} />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {t(errorCode === 'offline' ? 'progress.sync.offline' : 'progress.sync.failed')}
      </Text>
      <Button label={t('common.retry')} variant="ghost" size="small" onPress={requestSync} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: 0,
  },
  message: { flex: 1 },
});
