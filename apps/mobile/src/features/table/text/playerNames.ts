import { getItem, listSideSeats } from '@card-table/engine';
import type { AvatarId } from '@card-table/protocol';
import type { TFunction } from 'i18next';

import type { TablePlayer } from '../tableSession';

export function getBotName(t: TFunction, seatIndex: number): string {
  const name = getItem(t('table.botNames', { returnObjects: true }), seatIndex);
  return t('table.botName', { name });
}

export function getPlayerName(
  t: TFunction,
  players: readonly TablePlayer[],
  seatIndex: number,
): string {
  return players[seatIndex]?.profile?.displayName ?? getBotName(t, seatIndex);
}

export function getPlayerAvatarId(player: TablePlayer): AvatarId | 'robot' {
  return player.profile?.avatarId ?? 'robot';
}

export interface Side {
  sideIndex: number;
  name: string;
  avatarIds: (AvatarId | 'robot')[];
}

/** Lists the sides from the viewer's, each named as the viewer would name it. */
export function listSides(
  t: TFunction,
  players: readonly TablePlayer[],
  { seatIndex, sideCount }: { seatIndex: number; sideCount: number },
): Side[] {
  const hasTeams = sideCount < players.length;
  return players.slice(0, sideCount).map((_player, step) => {
    const sideIndex = (seatIndex + step) % sideCount;
    const seatIndexes = listSideSeats(sideIndex, sideCount, players.length);
    const avatarIds = seatIndexes.map((index) => getPlayerAvatarId(getItem(players, index)));
    if (step === 0) return { sideIndex, avatarIds, name: t(hasTeams ? 'table.us' : 'table.you') };
    if (!hasTeams) return { sideIndex, avatarIds, name: getPlayerName(t, players, sideIndex) };
    const name = sideCount === 2 ? t('table.them') : t('table.team', { count: sideIndex + 1 });
    return { sideIndex, avatarIds, name };
  });
}
