import type { LocalDate } from './calendar';
import type { Tally } from './metrics';

export const MATCH_OUTCOMES = ['win', 'loss', 'draw'] as const;
export const OPPOSITIONS = ['easyBots', 'hardBots', 'people'] as const;
/** `people` is a table with another person; `hardBots` is one where every other seat is Hard. */
export type Opposition = (typeof OPPOSITIONS)[number];

/** A longer match is recorded with this many rounds. */
export const MAX_ROUND_COUNT = 100;

export interface MatchEvent {
  kind: 'matchFinished';
  /** The day in the player's time zone, as in every event. */
  date: LocalDate;
  matchId: string;
  /** Epoch milliseconds. */
  finishedAt: number;
  /** The base game, for a custom game. */
  gameId: string;
  outcome: (typeof MATCH_OUTCOMES)[number];
  opposition: Opposition;
  roundCount: number;
  tally: Tally;
  isOnline: boolean;
  /** The player used a hint or an undo. */
  isAssisted: boolean;
  /** The rules differ from those that the game's own house rules can produce. */
  isCustom: boolean;
}

export interface ChestEvent {
  kind: 'chestOpened';
  date: LocalDate;
}

export interface ClaimEvent {
  kind: 'rewardClaimed';
  date: LocalDate;
  questId: string;
}

export type ActivityEvent = MatchEvent | ChestEvent | ClaimEvent;

export function getMatchEventId(matchId: string): string {
  return `match:${matchId}`;
}

/** An id derives from what happened, so every device gives the same activity the same id. */
export function getEventId(event: ActivityEvent): string {
  switch (event.kind) {
    case 'matchFinished':
      return getMatchEventId(event.matchId);
    case 'chestOpened':
      return `chest:${event.date}`;
    case 'rewardClaimed':
      return `claim:${event.questId}`;
  }
}
