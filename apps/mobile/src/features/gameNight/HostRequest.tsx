import Tablet from 'lucide-react-native/icons/tablet';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Button, colors, hideToast, radii, shadows, sizes, spacing, Text } from '../../ui';
import type { TableControls } from '../lobby/lobby';
import { findPendingRequest, type PendingRequest } from './pendingRequests';

const AVATAR_SIZE = 40;
const MAX_CARD_WIDTH = 400;

function RequestCard({
  request,
  controls,
}: {
  request: PendingRequest;
  controls: TableControls;
}): ReactNode {
  const { avatarId, title, detail, approval, refusal } = request;
  useEffect(() => {
    // A toast has the card's position, and is drawn above it.
    hideToast();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  const buttonProps = { size: 'small', isDisabled: controls.isBusy, style: styles.button } as const;

  return (
    <Animated.View entering={FadeIn} style={styles.card}>
      <View style={styles.row}>
        {avatarId === null ? (
          <View style={styles.icon}>
            <Tablet size={sizes.icon} color={colors.accent} />
          </View>
        ) : (
          <Avatar avatarId={avatarId} size={AVATAR_SIZE} />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          {...buttonProps}
          label={refusal.label}
          variant="secondary"
          onPress={() => controls.send(refusal.request)}
        />
        <Button
          {...buttonProps}
          label={approval.label}
          onPress={() => controls.send(approval.request)}
        />
      </View>
    </Animated.View>
  );
}

/** The first request that awaits the host. It leaves the hand free, since the timer keeps running. */
export function HostRequest({ controls }: { controls: TableControls }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const request = findPendingRequest(t, controls);
  if (!request) return null;

  return (
    <View style={[styles.host, { top: Math.max(insets.top, spacing.md) }]}>
      <RequestCard key={request.id} request={request} controls={controls} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: MAX_CARD_WIDTH,
    padding: spacing.md,
    gap: spacing.md,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1, gap: 2 },
  button: { flexGrow: 1, flexShrink: 1 },
});
