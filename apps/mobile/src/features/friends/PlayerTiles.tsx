import { getSeatSide, type MatchView } from '@card-table/engine';
import type { Friend, Player } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, spacing, surfaceStyle, Text, Touchable, useWindowLayout } from '../../ui';
import type { SeatedPlayer } from '../table/tableSession';
import { describeStreak } from './describeStreak';
import { useRelationship, type Relationship } from './relationship';

const MIN_TILE_WIDTH = 136;
const RECORD_AVATAR_SIZE = 30;
const NAME_AVATAR_SIZE = 36;

function RecordContent({ friend }: { friend: Friend }): ReactNode {
  const { t } = useTranslation();
  const { winCount, lossCount, streak } = friend.headToHead;
  const streakText = describeStreak(t, streak);
  return (
    <>
      <View style={styles.row}>
        <Text variant="title" style={styles.labels}>
          {t('friends.record.score', { winCount, lossCount })}
        </Text>
        <Avatar avatarId={friend.avatarId} size={RECORD_AVATAR_SIZE} />
      </View>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {t('friends.record.against', { name: friend.displayName })}
      </Text>
      {streakText !== null && (
        <Text variant="caption" color={streak > 0 ? 'success' : 'textMuted'}>
          {streakText}
        </Text>
      )}
    </>
  );
}

function NameContent({ player, type }: { player: Player; type: Relationship['type'] }): ReactNode {
  const { t } = useTranslation();
  const canBefriend = type === 'none' || type === 'signedOut';
  return (
    <View style={styles.row}>
      <Avatar avatarId={player.avatarId} size={NAME_AVATAR_SIZE} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {player.displayName}
        </Text>
        <Text variant="caption" color={canBefriend || type === 'incoming' ? 'accent' : 'textMuted'}>
          {t(canBefriend ? 'friends.actions.add' : `friends.relationship.${type}`)}
        </Text>
      </View>
    </View>
  );
}

interface PlayerTileProps {
  player: Player;
  isOpponent: boolean;
  onPress: () => void;
}

function PlayerTile({ player, isOpponent, onPress }: PlayerTileProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowLayout();
  const relationship = useRelationship(player.id);
  const opposingFriend = isOpponent && relationship.type === 'friend' ? relationship.friend : null;
  const status = opposingFriend
    ? t('friends.record.label', { ...opposingFriend.headToHead })
    : t(`friends.relationship.${relationship.type}`);

  return (
    <Touchable
      accessibilityLabel={`${player.displayName}, ${status}`}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
      onPress={onPress}
    >
      {opposingFriend ? (
        <RecordContent friend={opposingFriend} />
      ) : (
        <NameContent player={player} type={relationship.type} />
      )}
    </Touchable>
  );
}

interface PlayerTilesProps {
  players: SeatedPlayer[];
  view: MatchView;
  /** Shares the grid with the players' tiles. */
  leadingTile?: ReactNode;
  onSelect: (player: Player) => void;
}

/** End of game's tile for each other player. An opponent who is a friend shows the head-to-head. */
export function PlayerTiles({
  players,
  view: { round },
  leadingTile,
  onSelect,
}: PlayerTilesProps): ReactNode {
  if (players.length === 0 && !leadingTile) return null;
  const ownSide = getSeatSide(round, round.seatIndex);
  return (
    <View style={styles.grid}>
      {leadingTile}
      {players.map((player) => (
        <PlayerTile
          key={player.id}
          player={player}
          isOpponent={getSeatSide(round, player.seatIndex) !== ownSide}
          onPress={() => onSelect(player)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    ...surfaceStyle,
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
});
