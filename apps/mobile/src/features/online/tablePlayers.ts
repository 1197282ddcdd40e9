import type { TablePlayer } from '../table/tableSession';
import type { TableSnapshot } from './tableSnapshot';

export function isViewerHost({ table, seatIndex }: TableSnapshot): boolean {
  return seatIndex !== null && table.seats[seatIndex]?.player?.id === table.hostId;
}

/** `stalledSeatIndexes` are the seats that have kept an untimed table waiting. */
export function listTablePlayers(
  snapshot: TableSnapshot,
  stalledSeatIndexes: readonly number[],
): TablePlayer[] {
  const canReplace = isViewerHost(snapshot) && snapshot.table.pausedBySeatIndex === null;
  return snapshot.table.seats.map((seat) => {
    const { player, index } = seat;
    const isOwnSeat = index === snapshot.seatIndex;
    const isAway = seat.isIdle || !seat.isConnected || stalledSeatIndexes.includes(index);
    return {
      profile: player && { displayName: player.displayName, avatarId: player.avatarId },
      botLevel: seat.botLevel,
      backId: seat.cosmeticIds.back,
      faceId: seat.cosmeticIds.face,
      isConnected: player === null || isOwnSeat || seat.isConnected,
      isReplaceable: canReplace && player !== null && !isOwnSeat && isAway,
    };
  });
}
