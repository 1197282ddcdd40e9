import type { BotLevel, OptionSelection } from '@card-table/engine';
import type { AvatarId, CardBackId, CardFaceId } from './cosmetics';
import type { CustomGame } from './customGames';
import type { TableDisplay, Tally, WaitingPlayer } from './gameNight';
import type { TurnTimeoutSeconds } from './limits';

export interface Profile {
  displayName: string;
  avatarId: AvatarId;
}

export interface Player extends Profile {
  id: string;
}

export interface CosmeticIds {
  back: CardBackId;
  /** Absent for the default faces. */
  face?: CardFaceId;
}

/**
 * A seat is empty when `player` and `botLevel` are both null. When both are set, a bot plays for
 * the disconnected player until they return.
 */
export interface Seat {
  index: number;
  player: Player | null;
  botLevel: BotLevel | null;
  /** In the lobby, ready to start. After a match, ready for a rematch. */
  isReady: boolean;
  isConnected: boolean;
  /** The player's latest turn timed out. */
  isIdle: boolean;
  /** A bot holds the seat because its player left. */
  isVacated: boolean;
  cosmeticIds: CosmeticIds;
}

export type TableStatus = 'lobby' | 'playing' | 'finished' | 'closed';

/** The shuffle commitment of the table's current or latest match. */
export interface MatchCommitment {
  id: string;
  seedHash: string;
  /** By seat index, null for a seat that sent none. The list is null until collection ends. */
  nonces: (string | null)[] | null;
}

export interface TableView {
  id: string;
  /** Increases with every change, so a client discards a view with a lower `version`. */
  version: number;
  code: string;
  /** For a custom game, its base game. */
  gameId: string;
  /** The version that the host chose. Later edits do not reach the table. */
  customGame: CustomGame | null;
  hostId: string;
  status: TableStatus;
  houseRules: OptionSelection;
  houseRuleSetName: string | null;
  turnTimeoutSeconds: TurnTimeoutSeconds;
  seats: Seat[];
  match: MatchCommitment | null;
  /** Null until `match` has finished. Excludes pauses. */
  matchDurationMs: number | null;
  /** A quick match table has no pause, change of game, waiting players or displays. */
  isQuickMatch: boolean;
  /** The seat that paused the match. Null unless it is paused. */
  pausedBySeatIndex: number | null;
  /** In order of arrival. */
  waitingPlayers: WaitingPlayer[];
  displays: TableDisplay[];
  /** They cannot join again until the host allows it. */
  removedPlayers: Player[];
  tally: Tally;
}

export function isSeatOccupied(seat: Pick<Seat, 'player' | 'botLevel'>): boolean {
  return seat.player !== null || seat.botLevel !== null;
}

/** Returns how many more seats must be occupied to reach one of the game's `validSeatCounts`. */
export function countMissingPlayers(
  validSeatCounts: readonly number[],
  occupiedCount: number,
): number {
  const reachableCounts = validSeatCounts.filter((seatCount) => seatCount >= occupiedCount);
  return Math.min(...reachableCounts) - occupiedCount;
}
