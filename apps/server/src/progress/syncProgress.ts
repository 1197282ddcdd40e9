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

function findInvalidity(event: ActivityEvent, latestDate: LocalDate): RejectionReason | null {
  if (event.date > latestDate) return 'futureDate';
  if (event.date < addDays(latestDate, -MAX_EVENT_AGE_DAYS)) return 'expired';
  if (event.kind === 'matchFinished' && !findGame(event.gameId)) return 'unknownGame';
  return null;
}

/** Applies a device's events to the account, each id once, and returns the current progress. */
export async function syncProgress(
  transaction: Database,
  userId: string,
  request: SyncRequest,
  now: number,
): Promise<SyncResponse> {
  await lockUser(transaction, userId);
  const setting = await lockProgress(transaction, userId);
  const isZoneChanging = canChangeTimeZone(setting, request.timeZone, now);
  const timeZone = isZoneChanging ? request.timeZone : setting.timeZone;
  if (isZoneChanging)
    await saveTimeZone(transaction, userId, { timeZone, changedAt: new Date(now) });

  const today = getLocalDate(now, timeZone);
  // Events queued before a move to the west are dated in the previous zone.
  const previousZoneToday = getLocalDate(now, setting.timeZone);
  const latestDate = today > previousZoneToday ? today : previousZoneToday;

  const validEvents = request.events.filter((event) => !findInvalidity(event, latestDate));
  const dates = [...listCurrentDates(today), ...validEvents.map((event) => event.date)];
  const usedIds = new Set(
    await listStoredEventIds(transaction, userId, validEvents.map(getEventId)),
  );
  const previous = await loadProgress(transaction, userId, dates);

  let progress = previous;
  const appliedEvents: ProcessedEvent[] = [];
  const rejections: SyncResponse['rejections'] = [];
  for (const event of request.events) {
    const eventId = getEventId(event);
    const reason = usedIds.has(eventId) ? 'duplicate' : findInvalidity(event, latestDate);
    if (reason) {
      rejections.push({ eventId, reason });
      continue;
    }
    const step = applyEvent(progress, event);
    if (!step.result.isApplied) {
      rejections.push({ eventId, reason: step.result.reason });
      continue;
    }
    progress = step.progress;
    usedIds.add(eventId);
    appliedEvents.push({ event, result: step.result });
  }

  await insertEvents(transaction, userId, appliedEvents, now);
  await saveProgress(transaction, { userId, dates, previous, next: progress });
  return { progress: pruneProgress(progress, today), timeZone, serverTime: now, rejections };
}
