import { createMatch, type LoggedMove, type Match, type MatchRecord } from './match';
import { playLegalMove } from './playMove';

/** Plays `moves` on a snapshot. Throws if one of them is illegal. */
export function replayMoves(snapshot: Match, moves: readonly LoggedMove[]): Match {
  return moves.reduce(
    (match, { seatIndex, move }) => playLegalMove(match, seatIndex, move).match,
    snapshot,
  );
}

export function replayMatch(record: MatchRecord): Match {
  return replayMoves(createMatch(record.config).match, record.moves);
}

/** Returns the match after `seq` moves. `checkpoints` are earlier states of it, oldest first. */
export function restoreMatch(
  record: MatchRecord,
  seq: number,
  checkpoints: readonly Match[],
): Match {
  const snapshot =
    checkpoints.findLast((checkpoint) => checkpoint.seq <= seq) ?? createMatch(record.config).match;
  return replayMoves(snapshot, record.moves.slice(snapshot.seq, seq));
}
