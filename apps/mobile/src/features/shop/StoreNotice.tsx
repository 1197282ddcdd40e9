import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, colors, radii, sizes, spacing, Text } from '../../ui';
import type { StorePrices } from './usePrices';

const WAITING = { color: colors.accent, backgroundColor: colors.accentTint };
const FAILURE = { color: colors.danger, backgroundColor: colors.dangerTint };

const NOTICE_STYLES = {
  pending: { Icon: Hourglass, ...WAITING },
  unconfirmed: { Icon: Hourglass, ...WAITING },
  cancelled: { Icon: Info, color: colors.textSecondary, backgroundColor: colors.border },
  failed: { Icon: CircleAlert, ...FAILURE },
  offline: { Icon: CloudOff, ...FAILURE },
  down: { Icon: Store, ...FAILURE },
};

interface StoreNoticeProps {
  kind: keyof typeof NOTICE_STYLES;
  onRetry?: () => void;
}

export function StoreNotice({ kind, onRetry }: StoreNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { Icon, color, backgroundColor } = NOTICE_STYLES[kind];
  return (
    <View style={[styles.notice, { backgroundColor }, onRetry && styles.withAction]}>
      <Icon size={sizes.icon} color={color} />
      <View accessible role="alert" style={styles.labels}>
        <Text variant="bodyStrong">{t(`shop.notices.${kind}.title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`shop.notices.${kind}.message`)}
        </Text>
      </View>
      {onRetry && (
        <Button label={t('common.retry')} variant="ghost" size="small" onPress={onRetry} />
      )}
    </View>
  );
}

/** Says why nothing can be bought, when that is so. */
export function AvailabilityNotice({ prices }: { prices: StorePrices }): ReactNode {
  const { status, retry } = prices;
  return (
    (status === 'offline' || status === 'down') && <StoreNotice kind={status} onRetry={retry} />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  withAction: { paddingRight: 0 },
  labels: { flex: 1 },
});
