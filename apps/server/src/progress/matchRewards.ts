import {
  applyEvent,
  createMatchEvent,
  getMatchEventId,
  type MatchEvent,
  type MatchRewardResponse,
} from '@card-table/progression';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { getStoredMatch, listMatchSeats } from '../matches/matchRepository';
import { findEventResult, insertEvents } from './eventRepository';
import { loadProgress, lockProgress, saveProgress } from './progressRepository';

interface Finisher {
  userId: string;
  seatIndex: number;
  isGuest: boolean;
}

type CreateEvent = (finisher: Finisher, timeZone: string) => MatchEvent;

/** Lists the players who were seated at the end; one who left has no score. */
function listFinishers(database: Database, matchId: string): Promise<Finisher[]> {
  return database
    .selectFrom('match_results as results')
    .innerJoin('match_seats as seats', (join) =>
      join
        .onRef('seats.match_id', '=', 'results.match_id')
        .onRef('seats.user_id', '=', 'results.user_id'),
    )
    .innerJoin('users', 'users.id', 'results.user_id')
    .select(['users.id as userId', 'seats.seat_index as seatIndex', 'users.is_guest as isGuest'])
    .where('results.match_id', '=', matchId)
    .where('results.score', 'is not', null)
    .orderBy('users.id')
    .execute();
}

async function loadEventFactory(database: Database, matchId: string): Promise<CreateEvent> {
  const { game_id, rules, scores, result, ended_at } = await getStoredMatch(database, matchId);
  if (!scores || !result || !ended_at) throw new Error(`matchId ${matchId} has no result`);
  const dealtSeats = await listMatchSeats(database, matchId);

  return ({ userId, seatIndex }, timeZone) => {
    // A player who took over a bot's seat is not credited with the rounds.
    const isTakeover = dealtSeats[seatIndex]?.user_id !== userId;
    const match = {
      config: { gameId: game_id, rules },
      results: isTakeover ? [] : result.rounds,
      scores,
      winningSideIndexes: result.winningSideIndexes,
    };
    return createMatchEvent(match, {
      matchId,
      finishedAt: ended_at.getTime(),
      isOnline: true,
      isAssisted: isTakeover,
      seatIndex,
      botLevels: dealtSeats.map((seat) => seat.bot_level),
      timeZone,
    });
  };
}

/**
 * Runs in the transaction of the final move, after the results are saved. It locks accounts in id
 * order. Guests get nothing here, since their progress is on their device.
 */
export async function grantMatchRewards(transaction: Database, matchId: string): Promise<void> {
  const accounts = (await listFinishers(transaction, matchId)).filter(({ isGuest }) => !isGuest);
  if (accounts.length === 0) return;
  const createEvent = await loadEventFactory(transaction, matchId);

  for (const account of accounts) {
    const { userId } = account;
    const { timeZone } = await lockProgress(transaction, userId);
    // A device may have reported this id while the match was running.
    if (await findEventResult(transaction, userId, getMatchEventId(matchId))) continue;
    const event = createEvent(account, timeZone);
    const dates = [event.date];
    const previous = await loadProgress(transaction, userId, dates);
    const { progress, result } = applyEvent(previous, event, { isVerified: true });
    await insertEvents(transaction, userId, [{ event, result }], event.finishedAt);
    await saveProgress(transaction, { userId, dates, previous, next: progress });
  }
}

async function requireEndedMatch(
  database: Database,
  matchId: string,
  userId: string,
): Promise<void> {
  const { status } = await database
    .selectFrom('match_seats')
    .innerJoin('matches', 'matches.id', 'match_seats.match_id')
    .select('matches.status')
    .where('match_seats.match_id', '=', matchId)
    .where('match_seats.user_id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('matchNotFound'));
  if (status === 'playing') throw new ApiError('matchInProgress');
}

/** The event is dated in UTC. A phone that counts it gives it its own date. */
export async function getMatchReward(
  database: Database,
  matchId: string,
  userId: string,
): Promise<MatchRewardResponse> {
  await requireEndedMatch(database, matchId, userId);
  const finisher = (await listFinishers(database, matchId)).find((row) => row.userId === userId);
  if (!finisher) throw new ApiError('matchNotFound');
  const createEvent = await loadEventFactory(database, matchId);
  const result = await findEventResult(database, userId, getMatchEventId(matchId));
  return { event: createEvent(finisher, 'UTC'), result };
}
