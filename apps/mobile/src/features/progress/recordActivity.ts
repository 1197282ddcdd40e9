// Every activity is applied on the device at once, and queued for the account.
import type { BotLevel, Match } from '@card-table/engine';
import {
  applyEvent,
  createMatchEvent,
  pruneProgress,
  type ActivityEvent,
  type EventResult,
  type MatchRewardResponse,
} from '@card-table/progression';

import { getProgressData, updateProgressData } from '../../state/progress';
import { readPlayerClock } from './playerClock';
import { requestSync } from './syncState';

const MAX_MATCH_RESULT_COUNT = 10;

/** `event` must be dated today. One that earns nothing is not queued. */
function recordEvent(event: ActivityEvent): EventResult {
  const data = getProgressData();
  const { progress, result } = applyEvent(data.progress, event);
  if (result.isApplied) {
    updateProgressData({
      progress: pruneProgress(progress, event.date),
      queuedEvents: [...data.queuedEvents, event],
    });
    requestSync();
  }
  return result;
}

export function openChest(): EventResult {
  return recordEvent({ kind: 'chestOpened', date: readPlayerClock().today });
}

export function claimQuest(questId: string): EventResult {
  return recordEvent({ kind: 'rewardClaimed', date: readPlayerClock().today, questId });
}

function hasMatchResult(matchId: string): boolean {
  return getProgressData().matchResults.some((entry) => entry.matchId === matchId);
}

function saveMatchResult(matchId: string, result: EventResult): void {
  const matchResults = [{ matchId, result }, ...getProgressData().matchResults];
  updateProgressData({ matchResults: matchResults.slice(0, MAX_MATCH_RESULT_COUNT) });
}

interface SoloMatch {
  id: string;
  match: Match;
  seatIndex: number;
  botLevel: BotLevel;
  isAssisted: boolean;
}

/** Counts a finished solo match. A repeated call for the same `id` does nothing. */
export function recordSoloMatch({ id, match, seatIndex, botLevel, isAssisted }: SoloMatch): void {
  if (hasMatchResult(id)) return;
  const { now, timeZone } = readPlayerClock();
  const botLevels = Array.from({ length: match.config.seatCount }, (_, index) =>
    index === seatIndex ? null : botLevel,
  );
  const event = createMatchEvent(match, {
    matchId: id,
    finishedAt: now,
    isOnline: false,
    isAssisted,
    seatIndex,
    botLevels,
    timeZone,
  });
  saveMatchResult(id, recordEvent(event));
}

/** Remembers an online match from its start, so that its reward is fetched even after a crash. */
export function trackOnlineMatch(matchId: string): void {
  const { pendingMatchIds } = getProgressData();
  if (hasMatchResult(matchId) || pendingMatchIds.includes(matchId)) return;
  updateProgressData({ pendingMatchIds: [...pendingMatchIds, matchId] });
}

export function untrackOnlineMatch(matchId: string): void {
  const pendingMatchIds = getProgressData().pendingMatchIds.filter((id) => id !== matchId);
  updateProgressData({ pendingMatchIds });
}

/** Keeps the result that the server granted, or else counts the match on this device. */
export function recordOnlineMatch({ event, result }: MatchRewardResponse): void {
  const date = readPlayerClock().today;
  saveMatchResult(event.matchId, result ?? recordEvent({ ...event, date }));
  untrackOnlineMatch(event.matchId);
}
