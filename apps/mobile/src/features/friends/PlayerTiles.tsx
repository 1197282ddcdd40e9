import { getSeatSide, type MatchView } from '@card-table/engine';
import type { Friend, Player } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, sizes, spacing, surfaceStyle, Text, Touchable } from '../../ui';
import type { SeatedPlayer } from '../table/tableSession';
import { describeStreak } from './describeStreak';
import { useRelationship, type Relationship } from './relationship';

const MIN_TILE_WIDTH = 164;

function RecordLabels({ friend }: { friend: Friend }): ReactNode {
  const { t } = useTranslation();
  const { winCount, lossCount, streak } = friend.headToHead;
  const streakText = describeStreak(t, streak);
  return (
    <>
      <Text variant="title">{t('friends.record.score', { winCount, lossCount })}</Text>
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

function NameLabels({ player, type }: { player: Player; type: Relationship['type'] }): ReactNode {
  const { t } = useTranslation();
  const canBefriend = type === 'none' || type === 'signedOut';
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={1}>
        {player.displayName}
      </Text>
      <Text variant="caption" color={canBefriend || type === 'incoming' ? 'accent' : 'textMuted'}>
        {t(canBefriend ? 'friends.actions.add' : `friends.relationship.${type}`)}
      </Text>
    </>
  );
}

interface PlayerTileProps {
  player: Player;
  isOpponent: boolean;
  onPress: () => void;
}

function PlayerTile({ player, isOpponent, onPress }: PlayerTileProps): ReactNode {
  const { t } = useTranslation();
  const relationship = useRelationship(player.id);
  const opposingFriend = isOpponent && relationship.type === 'friend' ? relationship.friend : null;
  const status = opposingFriend
    ? t('friends.record.label', { ...opposingFriend.headToHead })
    : t(`friends.relationship.${relationship.type}`);

  return (
    <Touchable
      accessibilityLabel={`${player.displayName}, ${status}`}
      style={styles.tile}
      onPress={onPress}
    >
      <Avatar avatarId={player.avatarId} size={sizes.touchTarget} />
      <View style={styles.labels}>
        {opposingFriend ? (
          <RecordLabels friend={opposingFriend} />
        ) : (
          <NameLabels player={player} type={relationship.type} />
        )}
      </View>
    </Touchable>
  );
}

interface PlayerTilesProps {
  players: SeatedPlayer[];
  view: MatchView;
  onSelect: (player: Player) => void;
}

/** End of game's tile for each other player. An opponent who is a friend shows the head-to-head. */
export function PlayerTiles({ players, view: { round }, onSelect }: PlayerTilesProps): ReactNode {
  if (players.length === 0) return null;
  const ownSide = getSeatSide(round, round.seatIndex);
  return (
    <View style={styles.grid}>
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
    flexBasis: MIN_TILE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  labels: { flex: 1 },
});
