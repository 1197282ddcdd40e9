import type { Game, Rules } from '@card-table/engine';
import type { Seat, TableView } from '@card-table/protocol';
import type { TFunction } from 'i18next';

import { getBotName } from '../table/text/playerNames';
import type { TableRequest } from './useTableRequest';

/** Bots either `fill` every empty seat, or make up a valid seat count and `start` the match. */
export type BotOffer = 'fill' | 'start';

/** What every part of the lobby reads, and the one way in which it changes the table. */
export interface Lobby {
  game: Game;
  rules: Rules;
  table: TableView;
  ownSeat: Seat;
  isHost: boolean;
  /** True while offline, and while a request is in flight. */
  isBusy: boolean;
  send: (request: TableRequest) => void;
}

export function getSeatName(t: TFunction, { index, player, botLevel }: Seat): string {
  if (player) return player.displayName;
  if (botLevel === null) return t('lobby.seat.empty');
  return t('lobby.seat.bot', {
    name: getBotName(t, index),
    level: t(`setup.botLevel.${botLevel}`),
  });
}

export function getHostName(table: TableView): string {
  const hostSeat = table.seats.find((seat) => seat.player?.id === table.hostId);
  return hostSeat?.player?.displayName ?? '';
}
