import type { AvatarId, TableView } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import Tablet from 'lucide-react-native/icons/tablet';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Button, colors, radii, shadows, sizes, spacing, Text } from '../../ui';
import type { TableControls } from '../lobby/lobby';
import type { TableRequest } from '../lobby/useTableRequest';
import { getBotName } from '../table';

const AVATAR_SIZE = 44;
const MAX_CARD_WIDTH = 400;

interface PendingRequest {
  id: string;
  /** Null for a display. */
  avatarId: AvatarId | null;
  title: string;
  detail: string;
  approval: { label: string; request: TableRequest };
  refusal: { label: string; request: TableRequest };
}

function listTakeoverRequests(t: TFunction, table: TableView): PendingRequest[] {
  return table.waitingPlayers.flatMap(({ player: { id, avatarId, displayName }, seatRequest }) => {
    if (seatRequest?.status !== 'pending') return [];
    return {
      id,
      avatarId,
      title: t('gameNight.request.takeover', { name: displayName }),
      detail: t('gameNight.request.takeoverDetail', { bot: getBotName(t, seatRequest.seatIndex) }),
      approval: {
        label: t('gameNight.request.letIn'),
        request: (api) => api.answerTakeover(id, { isApproved: true }),
      },
      refusal: {
        label: t('gameNight.request.notNow'),
        request: (api) => api.answerTakeover(id, { isApproved: false }),
      },
    };
  });
}

function listDisplayRequests(t: TFunction, table: TableView): PendingRequest[] {
  const pendingDisplays = table.displays.filter((display) => !display.isApproved);
  return pendingDisplays.map(({ id, owner }) => ({
    id,
    avatarId: null,
    title: t('gameNight.request.display'),
    detail: t('gameNight.request.displayDetail', { name: owner.displayName }),
    approval: { label: t('gameNight.request.allow'), request: (api) => api.approveDisplay(id) },
    refusal: { label: t('gameNight.request.decline'), request: (api) => api.removeDisplay(id) },
  }));
}

function RequestCard({
  request,
  controls,
}: {
  request: PendingRequest;
  controls: TableControls;
}): ReactNode {
  const { avatarId, title, detail, approval, refusal } = request;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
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
          <Text variant="heading">{title}</Text>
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
  const { table, isHost } = controls;
  const [request] = [...listTakeoverRequests(t, table), ...listDisplayRequests(t, table)];
  if (!isHost || !request) return null;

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
  button: { flex: 1 },
});
