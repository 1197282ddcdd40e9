import { findGame } from '@card-table/engine';
import type { Notice } from '@card-table/protocol';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, ButtonRow, colors, Panel, radii, sizes, spacing, Text } from '../../ui';
import { GameThumbnail } from '../catalog/GameCover';
import { formatAge } from '../invites/inviteText';
import { useDeleteInboxItem } from '../invites/useInbox';

const KIND_STYLES = {
  gameApproved: { Icon: BadgeCheck, color: colors.success },
  gameRestored: { Icon: RotateCcw, color: colors.success },
  gameRejected: { Icon: CircleX, color: colors.danger },
  gameHidden: { Icon: EyeOff, color: colors.danger },
  nameReset: { Icon: ShieldAlert, color: colors.danger },
};

/** A newer server can send a kind that this app lacks. */
export function isKnownNotice({ kind }: Pick<Notice, 'kind'>): boolean {
  return kind in KIND_STYLES;
}

function getActionPath({ kind, game }: Notice): string {
  if (!game) return '/settings';
  if (kind === 'gameRejected') return `/editor?id=${game.id}`;
  return kind === 'gameHidden' ? '/my-games' : `/custom/${game.id}`;
}

interface NoticeCardProps {
  notice: Notice;
  now: number;
  isNew: boolean;
}

/** A moderator's decision about the player's game or name. */
export function NoticeCard({ notice, now, isNew }: NoticeCardProps): ReactNode {
  const { t } = useTranslation();
  const { id, kind, name, reason } = notice;
  const { deleteItem, isPending } = useDeleteInboxItem(`notices/${id}`);
  const { Icon, color } = KIND_STYLES[kind];
  const baseGame = notice.game && findGame(notice.game.baseGameId);

  return (
    <Panel style={[styles.card, isNew && styles.newCard]}>
      <View style={styles.heading}>
        <Icon size={sizes.icon} color={color} />
        <Text variant="caption" color="textMuted" style={styles.flexible}>
          {formatAge(notice.sentAt, now)}
        </Text>
        {isNew && <Badge label={t('invites.inbox.new')} tone="accent" />}
      </View>
      <View style={styles.row}>
        {baseGame && <GameThumbnail game={baseGame} />}
        <View style={styles.flexible}>
          <Text variant="heading">{t(`community.notices.${kind}.title`, { name })}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`community.notices.${kind}.message`, { name })}
          </Text>
        </View>
      </View>
      {reason !== null && (
        <View accessible style={styles.reason}>
          <Text variant="overline" color="textMuted">
            {t('community.notices.reason')}
          </Text>
          <Text>{reason}</Text>
        </View>
      )}
      <ButtonRow>
        <Button
          label={t('invites.inbox.dismiss')}
          accessibilityLabel={t('community.notices.dismissLabel', { name })}
          variant="secondary"
          size="small"
          isLoading={isPending}
          onPress={deleteItem}
        />
        <Button
          label={t(`community.notices.${kind}.action`)}
          variant="secondary"
          size="small"
          onPress={() => router.navigate(getActionPath(notice))}
        />
      </ButtonRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  newCard: { borderColor: colors.accentBorder },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1, gap: 2 },
  reason: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
