import { findGame } from '@card-table/engine';
import type { Invite } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Button, ButtonRow, colors, Panel, sizes, spacing, Text } from '../../ui';
import { GameThumbnail } from '../catalog/GameCover';
import { formatAge, getInviteGameName } from './inviteText';
import { useDeleteInboxItem } from './useInbox';

const AVATAR_SIZE = sizes.touchTarget - spacing.sm;

interface InviteCardProps {
  invite: Invite;
  now: number;
  isNew: boolean;
  /** Gives the card the screen's one gold button. */
  isPrimary: boolean;
  isJoining: boolean;
  onJoin: () => void;
}

/** An invite to a table that has a seat for the player. */
export function InviteCard(props: InviteCardProps): ReactNode {
  const { invite, now, isNew, isPrimary, isJoining, onJoin } = props;
  const { t } = useTranslation();
  const { deleteItem, isPending } = useDeleteInboxItem(invite.id);
  const game = findGame(invite.gameId);
  const names = { name: invite.sender.displayName, game: getInviteGameName(invite) };

  return (
    <Panel style={[styles.card, isNew && styles.newCard]}>
      <View style={styles.row}>
        <Avatar avatarId={invite.sender.avatarId} size={AVATAR_SIZE} />
        <View style={styles.flexible}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {names.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatAge(invite.sentAt, now)}
          </Text>
        </View>
        {isNew && <Badge label={t('invites.inbox.new')} tone="accent" />}
      </View>
      <View style={styles.row}>
        {game && <GameThumbnail game={game} />}
        <View style={styles.flexible}>
          <Text variant="caption" color="textSecondary">
            {t('invites.inbox.invitesYou')}
          </Text>
          <Text variant="title">{names.game}</Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          label={t('invites.inbox.dismiss')}
          accessibilityLabel={t('invites.inbox.dismissLabel', names)}
          variant="secondary"
          size="small"
          isLoading={isPending}
          onPress={deleteItem}
        />
        <Button
          label={t(invite.status === 'joined' ? 'invites.openTable' : 'invites.inbox.join')}
          accessibilityLabel={t('invites.inbox.joinLabel', names)}
          variant={isPrimary ? 'primary' : 'secondary'}
          size="small"
          isLoading={isJoining}
          onPress={onJoin}
        />
      </ButtonRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  newCard: { borderColor: colors.accentBorder },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
});
