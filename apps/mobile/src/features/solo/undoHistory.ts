import { restoreMatch, truncateWitness, type Match } from '@card-table/engine';

import type { SavedMatch } from '../../state/soloMatch';

/** Returns `saved.undoSeqs` after a move that led to `next`. A scored or thrown-in deal is final. */
export function getUndoSeqs(saved: SavedMatch, next: Match, isDecision: boolean): number[] {
  const { round, seq } = saved.match;
  const isSameDeal = next.round.shuffleSource.dealIndex === round.shuffleSource.dealIndex;
  if (next.phase !== 'playing' || !isSameDeal) return [];
  return isDecision ? [...saved.undoSeqs, seq] : saved.undoSeqs;
}

/** Returns `saved` as it was after `seq` moves. */
export function rewindMatch(
  saved: SavedMatch,
  seq: number,
  checkpoints: readonly Match[],
): SavedMatch {
  const moves = saved.moves.slice(0, seq);
  return {
    ...saved,
    match: restoreMatch({ config: saved.match.config, moves }, seq, checkpoints),
    moves,
    witness: truncateWitness(saved.witness, seq),
    undoSeqs: saved.undoSeqs.filter((undoSeq) => undoSeq < seq),
    isAssisted: true,
  };
}
