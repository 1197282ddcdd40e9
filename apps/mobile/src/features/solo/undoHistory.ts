import {
  EMPTY_SELECTION,
  createSeatView,
  getGame,
  restoreMatch,
  truncateWitness,
  type Match,
} from '@card-table/engine';

import type { SavedMatch } from '../../state/soloMatch';
import { SOLO_SEAT_INDEX } from './createSoloMatch';

/** The last trick plays itself, so undo passes over it. */
export function isPlayerDecision({ phase, config, round }: Match): boolean {
  if (phase !== 'playing') return false;
  const view = createSeatView(round, SOLO_SEAT_INDEX);
  return getGame(config.gameId).describeTable(view, EMPTY_SELECTION).forcedMove === undefined;
}

/** Returns `saved.undoSeqs` after a move that led to `next`. A scored or thrown-in deal is final. */
export function getUndoSeqs(saved: SavedMatch, next: Match, isDecision: boolean): number[] {
  const { round, seq } = saved.match;
  const isSameDeal = next.round.shuffleSource.dealIndex === round.shuffleSource.dealIndex;
  if (next.phase !== 'playing' || !isSameDeal) return [];
  return isDecision ? [...saved.undoSeqs, seq] : saved.undoSeqs;
}

/** Returns `saved` as it was before the player's last decision, or null if there is none. */
export function undoLastDecision(
  saved: SavedMatch,
  checkpoints: readonly Match[],
): SavedMatch | null {
  const seq = saved.undoSeqs.at(-1);
  if (seq === undefined) return null;
  const moves = saved.moves.slice(0, seq);
  return {
    ...saved,
    match: restoreMatch({ config: saved.match.config, moves }, seq, checkpoints),
    moves,
    witness: truncateWitness(saved.witness, seq),
    undoSeqs: saved.undoSeqs.slice(0, -1),
    isAssisted: true,
  };
}
