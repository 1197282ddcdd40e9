import type { PrivateView, PublicMatchView } from '@card-table/engine';

/** Relative to the moment of sending, so that a wrong device clock cannot shift it. */
export interface TurnTimer {
  /** Exceeds `durationMs` while the latest move is still animating. A pause stops it. */
  remainingMs: number;
  durationMs: number;
}

export interface PublicMatchState {
  matchId: string;
  /** The number of committed moves: 0 after the first deal. */
  seq: number;
  view: PublicMatchView;
  timer: TurnTimer | null;
}

export interface SeatMatchState extends PublicMatchState {
  hand: PrivateView;
}
