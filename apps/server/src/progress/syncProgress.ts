import { findGame } from '@card-table/engine';
import {
  addDays,
  applyEvent,
  DAY_MS,
  DAYS_PER_WEEK,
  getEventId,
  getLocalDate,
  isTimeZone,
  listCurrentDates,
  pruneProgress,
  type ActivityEvent,
  type LocalDate,
  type Progress,
  type RejectionReason,
  type SyncRequest,
  type SyncResponse,
} from '@card-table/progression';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { insertEvents, listStoredEventIds, type ProcessedEvent } from './eventRepository';
import {
  loadProgress,
  lockProgress,
  saveProgress,
  saveTimeZone,
  type TimeZoneSetting,
} from './progressRepository';

const TIME_ZONE_CHANGE_INTERVAL_MS = DAYS_PER_WEEK * DAY_MS;
/** Long enough for a guest of two years to carry everything into an account. */
const MAX_EVENT_AGE_DAYS = 730;

/** Takes the user's row before the progress row, in the order of account deletion. */
async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
}

/** A name that this server does not know is ignored, so that the device can still sync. */
function canChangeTimeZone(current: TimeZoneSetting, timeZone: string, now: number): boolean {
  if (!isTimeZone(timeZone)) return false;
  if (current.changedAt === null) return true;
  const isDue = now - current.changedAt.getTime() >= TIME_ZONE_CHANGE_INTERVAL_MS;
  return isDue && timeZone !== current.timeZone;
}

/** Locks the account's progress, and adopts `deviceTimeZone` if the zone may change at `now`. */
async function updateTimeZone(
  transaction: Database,
  userId: string,
  deviceTimeZone: string,
  now: number,
): Promise<{ timeZone: string; previousTimeZone: string }> {
  const setting = await lockProgress(transaction, userId);
  const previousTimeZone = setting.timeZone;
  if (!canChangeTimeZone(setting, deviceTimeZone, now)) {
    return { timeZone: previousTimeZone, previousTimeZone };
  }
  await saveTimeZone(transaction, userId, { timeZone: deviceTimeZone, changedAt: new Date(now) });
  return { timeZone: deviceTimeZone, previousTimeZone };
}

function validateEvent(event: ActivityEvent, latestDate: LocalDate): RejectionReason | null {
  if (event.date > latestDate) return 'futureDate';
  if (event.date < addDays(latestDate, -MAX_EVENT_AGE_DAYS)) return 'expired';
  if (event.kind === 'matchFinished' && !findGame(event.gameId)) return 'unknownGame';
  return null;
}

interface BatchResult extends Pick<SyncResponse, 'progress' | 'rejections'> {
  appliedEvents: ProcessedEvent[];
}

function applyBatch(
  previous: Progress,
  events: ActivityEvent[],
  storedIds: string[],
  latestDate: LocalDate,
): BatchResult {
  const usedIds = new Set(storedIds);
  const batch: BatchResult = { progress: previous, rejections: [], appliedEvents: [] };
  for (const event of events) {
    const eventId = getEventId(event);
    const reason = usedIds.has(eventId) ? 'duplicate' : validateEvent(event, latestDate);
    if (reason) {
      batch.rejections.push({ eventId, reason });
      continue;
    }
    const { progress, result } = applyEvent(batch.progress, event);
    if (!result.isApplied) {
      batch.rejections.push({ eventId, reason: result.reason });
      continue;
    }
    usedIds.add(eventId);
    batch.progress = progress;
    batch.appliedEvents.push({ event, result });
  }
  return batch;
}

/** Applies a device's events to the account, each id once, and returns the current progress. */
export async function syncProgress(
  transaction: Database,
  userId: string,
  { events, timeZone: deviceTimeZone }: SyncRequest,
  now: number,
): Promise<SyncResponse> {
  await lockUser(transaction, userId);
  const { timeZone, previousTimeZone } = await updateTimeZone(
    transaction,
    userId,
    deviceTimeZone,
    now,
  );

  const today = getLocalDate(now, timeZone);
  // Events queued before a move to the west are dated in the previous zone.
  const previousZoneToday = getLocalDate(now, previousTimeZone);
  const latestDate = today > previousZoneToday ? today : previousZoneToday;

  const validEvents = events.filter((event) => validateEvent(event, latestDate) === null);
  const dates = [...listCurrentDates(today), ...validEvents.map((event) => event.date)];
  const storedIds = await listStoredEventIds(transaction, userId, validEvents.map(getEventId));
  const previous = await loadProgress(transaction, userId, dates);

  const { progress, rejections, appliedEvents } = applyBatch(
    previous,
    events,
    storedIds,
    latestDate,
  );
  await insertEvents(transaction, userId, appliedEvents, now);
  await saveProgress(transaction, { userId, dates, previous, next: progress });
  return { progress: pruneProgress(progress, today), timeZone, serverTime: now, rejections };
}
