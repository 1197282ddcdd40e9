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
