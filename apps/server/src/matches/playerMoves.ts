import { getSeatView, playMove } from '@card-table/engine';
import type { MoveRequest } from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import { findPlayerSeat, requirePlayerSeat } from '../tables/table';
import type { MatchCache, ValidatedMove } from './MatchCache';
import type { MatchDependencies } from './matchDependencies';
import { findMoveSeq } from './moveRepository';

/** Each conflict means that another commit succeeded, so a long run of them is a fault. */
const MAX_ATTEMPT_COUNT = 20;

function validatePlayerMove(
  cache: MatchCache,
  userId: string,
  request: MoveRequest,
): ValidatedMove | ApiError {
  const { table, progress } = cache;
  const { move, moveId, promptId, matchId = progress?.matchId } = request;
  const seat = findPlayerSeat(table, userId);
  if (!seat) return new ApiError('notMember');
  if (table.status !== 'playing' || !progress) {
    return new ApiError('matchNotInProgress', { status: table.status });
  }
  if (table.pausedAt) return new ApiError('matchPaused');
  if (matchId !== progress.matchId || promptId !== progress.match.promptId) {
    return new ApiError('stalePrompt', { promptId: progress.match.promptId });
  }
  const view = getSeatView(cache.publisher.getViews(progress.match), seat.index);
  const outcome = playMove(progress.match, seat.index, move, view);
  if (!outcome.isAccepted) return new ApiError('illegalMove', { reason: outcome.rejection });
  const seatIndex = seat.index;
  return { table, previous: progress, step: outcome, seatIndex, move, moveId, source: 'player' };
}

/** A player who sends a move is neither idle nor in need of a substitute. */
async function markPlayerActive(
  { tables }: MatchDependencies,
  cache: MatchCache,
  userId: string,
): Promise<void> {
  const cachedSeat = findPlayerSeat(cache.table, userId);
  if (!cachedSeat || (!cachedSeat.isIdle && cachedSeat.botLevel === null)) return;
  await tables.update(cache.table.id, (table) => {
    const seat = requirePlayerSeat(table, userId);
    seat.isIdle = false;
    seat.botLevel = null;
  });
}

async function findRepeatedMoveSeq(
  { database }: MatchDependencies,
  cache: MatchCache,
  userId: string,
  { moveId, matchId = cache.table.match?.id }: MoveRequest,
): Promise<number | undefined> {
  return matchId === undefined ? undefined : findMoveSeq(database, { matchId, userId, moveId });
}

/** Applies a player's move at most once, and returns its `seq`. */
export async function applyPlayerMove(
  dependencies: MatchDependencies,
  cache: MatchCache,
  userId: string,
  request: MoveRequest,
): Promise<number> {
  await markPlayerActive(dependencies, cache, userId);
  let validation = validatePlayerMove(cache, userId, request);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    if (!(validation instanceof ApiError) && (await cache.commitMove(validation))) {
      return validation.step.match.seq;
    }
    // The cache may be behind, or this may be a retry of a move that is already stored.
    await cache.reload();
    requirePlayerSeat(cache.table, userId);
    const repeatedSeq = await findRepeatedMoveSeq(dependencies, cache, userId, request);
    if (repeatedSeq !== undefined) return repeatedSeq;

    // Another process may have marked the seat idle, or given it to a bot.
    await markPlayerActive(dependencies, cache, userId);
    validation = validatePlayerMove(cache, userId, request);
    if (validation instanceof ApiError) throw validation;
  }
  throw new Error(`Move at tableId ${cache.table.id} conflicted ${MAX_ATTEMPT_COUNT} times`);
}
