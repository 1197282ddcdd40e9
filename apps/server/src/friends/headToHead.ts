import { getItem, getSideIndex, listLeadingSides, type WinCondition } from '@card-table/engine';
import type { Seat } from '@card-table/protocol';
import type { Database } from '../database/schema';
import type { MatchProgress } from '../matches/matchProgress';
import { listMatchSeats } from '../matches/matchRepository';
import { lockFriendshipsAmong, recordWin } from './friendshipRepository';

interface Participant {
  userId: string;
  sideIndex: number;
  score: number;
  hasLeft: boolean;
}

/** Returns who finished ahead. Null for partners, for a tie, and when both left the match. */
export function findPairWinner(
  winCondition: WinCondition,
  first: Participant,
  second: Participant,
): Participant | null {
  if (first.sideIndex === second.sideIndex) return null;
  const finishers = [first, second].filter((participant) => !participant.hasLeft);
  const scores = finishers.map((participant) => participant.score);
  const leaderIndexes = listLeadingSides(winCondition, scores);
  return leaderIndexes.length === 1 ? getItem(finishers, getItem(leaderIndexes, 0)) : null;
}

async function listParticipants(
  database: Database,
  { matchId, match: { scores } }: MatchProgress,
  finalSeats: Seat[],
): Promise<Participant[]> {
  const rows = await listMatchSeats(database, matchId);
  return rows.flatMap(({ seat_index: seatIndex, user_id: userId }) => {
    if (userId === null) return [];
    const sideIndex = getSideIndex(seatIndex, scores.length);
    const hasLeft = finalSeats[seatIndex]?.player?.id !== userId;
    return [{ userId, sideIndex, score: getItem(scores, sideIndex), hasLeft }];
  });
}

/**
 * Runs in the transaction of the final move, which commits once per match. Returns the users whose
 * records changed.
 */
export async function recordHeadToHead(
  transaction: Database,
  progress: MatchProgress,
  finalSeats: Seat[],
): Promise<string[]> {
  const participants = await listParticipants(transaction, progress, finalSeats);
  if (participants.length < 2) return [];
  const userIds = participants.map((participant) => participant.userId);
  const getParticipant = (userId: string): Participant =>
    getItem(participants, userIds.indexOf(userId));
  const { winCondition } = progress.match.config.rules;

  const changedUserIds: string[] = [];
  for (const { id, userA, userB } of await lockFriendshipsAmong(transaction, userIds)) {
    const winner = findPairWinner(winCondition, getParticipant(userA), getParticipant(userB));
    if (winner === null) continue;
    await recordWin(transaction, id, winner.userId);
    changedUserIds.push(userA, userB);
  }
  return changedUserIds;
}
