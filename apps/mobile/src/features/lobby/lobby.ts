import type { Game, Rules } from '@card-table/engine';
import type { Seat, TableView } from '@card-table/protocol';
import type { TFunction } from 'i18next';

import { getGameText } from '../../i18n';
import { describeMatchLength } from '../game/ruleSections';
import { getBotName } from '../table/text/playerNames';
import type { TableRequest } from './useTableRequest';

/** Bots either `fill` every empty seat, or make up a valid seat count and `start` the match. */
export type BotOffer = 'fill' | 'start';

/** A screen that is drawn over the lobby, the match or its result. */
export type CoverId = 'visitors' | 'changeGame';

/** What every screen of an online table reads, and the ways in which it acts on the table. */
export interface TableControls {
  game: Game;
  rules: Rules;
  table: TableView;
  joinUrl: string;
  isHost: boolean;
  isOffline: boolean;
  /** True while offline, and while a request is in flight. */
  isBusy: boolean;
  send: (request: TableRequest) => void;
  showCover: (coverId: CoverId | null) => void;
  leave: () => void;
}

/** The controls of a seated player. */
export interface Lobby extends TableControls {
  ownSeat: Seat;
}

export function getTableGameName({ gameId, customGame }: TableView): string {
  return customGame?.name ?? getGameText(gameId).name;
}

/** Sums up the table's rules and timer in one line. */
export function describeTableRules(t: TFunction, { game, rules, table }: TableControls): string {
  const { turnTimeoutSeconds: seconds, houseRuleSetName, customGame } = table;
  const timer = seconds === null ? t('lobby.noTimer') : t('lobby.timer', { seconds });
  if (customGame) return t('lobby.customSubtitle', { base: getGameText(game.id).name, timer });
  const matchLength = describeMatchLength(t, game, rules);
  if (houseRuleSetName === null) return t('lobby.subtitle', { matchLength, timer });
  return t('lobby.namedSubtitle', { name: houseRuleSetName, matchLength, timer });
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
