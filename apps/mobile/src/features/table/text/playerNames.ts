import { createRange, getItem, isSpectator, listSideSeats } from '@card-table/engine';
import type { AvatarId } from '@card-table/protocol';
import type { TFunction } from 'i18next';

import type { TablePlayer } from '../tableSession';

function getBotGivenName(t: TFunction, seatIndex: number): string {
  // With `returnObjects`, i18next would translate every name of the list.
  return t(`table.botNames.${seatIndex}`, { defaultValue: '' });
}

export function getBotName(t: TFunction, seatIndex: number): string {
  return t('table.botName', { name: getBotGivenName(t, seatIndex) });
}

export function getPlayerName(
  t: TFunction,
  players: readonly TablePlayer[],
  seatIndex: number,
): string {
  return players[seatIndex]?.profile?.displayName ?? getBotName(t, seatIndex);
}

/** For a narrow space, beside an avatar that already shows whether the player is a bot. */
export function getShortPlayerName(
  t: TFunction,
  players: readonly TablePlayer[],
  seatIndex: number,
): string {
  return players[seatIndex]?.profile?.displayName ?? getBotGivenName(t, seatIndex);
}

export function getPlayerAvatarId(player: TablePlayer): AvatarId | 'robot' {
  return player.profile?.avatarId ?? 'robot';
}

export interface Side {
  sideIndex: number;
  name: string;
  /** For a narrow column, under an avatar that already shows whether it is a bot. */
  shortName: string;
  avatarIds: (AvatarId | 'robot')[];
}

/** Lists the sides from the viewer's, each named as the viewer would name it. */
export function listSides(
  t: TFunction,
  players: readonly TablePlayer[],
  { seatIndex, sideCount }: { seatIndex: number; sideCount: number },
): Side[] {
  const hasTeams = sideCount < players.length;
  const ownSideIndex = isSpectator({ seatIndex }) ? null : seatIndex % sideCount;
  const getName = (sideIndex: number): string => {
    if (sideIndex === ownSideIndex) return t(hasTeams ? 'table.us' : 'table.you');
    if (!hasTeams) return getPlayerName(t, players, sideIndex);
    const isOnlyOtherTeam = ownSideIndex !== null && sideCount === 2;
    return isOnlyOtherTeam ? t('table.them') : t('table.team', { count: sideIndex + 1 });
  };
  return createRange(sideCount).map((step) => {
    const sideIndex = ((ownSideIndex ?? 0) + step) % sideCount;
    const seatIndexes = listSideSeats(sideIndex, sideCount, players.length);
    const avatarIds = seatIndexes.map((index) => getPlayerAvatarId(getItem(players, index)));
    const name = getName(sideIndex);
    const isLoneBot = !hasTeams && getItem(players, sideIndex).profile === null;
    return {
      sideIndex,
      avatarIds,
      name,
      shortName: isLoneBot ? getBotGivenName(t, sideIndex) : name,
    };
  });
}
