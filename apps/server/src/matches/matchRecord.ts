import type { MatchRecordResponse } from '@card-table/protocol';
import type { Database } from '../database/schema';
import { loadPastSeats } from '../history/historyRepository';
import { ApiError } from '../http/ApiError';
import { getStoredMatch, listMatchSeats, toMatchConfig } from './matchRepository';
import { findMatchSeat } from './matchSeatRepository';
import { listMoves } from './moveRepository';

/** The only path by which a seed leaves the server: to a participant, after the match has ended. */
export async function getMatchRecord(
  database: Database,
  matchId: string,
  userId: string,
): Promise<MatchRecordResponse> {
  if (!(await findMatchSeat(database, matchId, userId))) throw new ApiError('matchNotFound');
  const match = await getStoredMatch(database, matchId);
  if (match.status === 'playing') throw new ApiError('matchInProgress');

  const seats = await listMatchSeats(database, matchId);
  const config = toMatchConfig(match, match.nonces ?? seats.map((seat) => seat.nonce));
  const storedMoves = await listMoves(database, matchId, 0);
  const moves = storedMoves.map(({ seatIndex, move }) => ({ seatIndex, move }));
  return {
    id: matchId,
    status: match.status,
    seedHash: match.seed_hash,
    record: { config, moves },
    seats: (await loadPastSeats(database, [matchId])).get(matchId) ?? [],
  };
}
