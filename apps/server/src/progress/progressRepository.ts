// Every query here reads or writes by primary key, so none depends on the length of a history.
import { excludeItems } from '@card-table/engine';
import {
  createProgress,
  listReachableQuests,
  type LocalDate,
  type Progress,
  type ProgressTotals,
  type Quest,
} from '@card-table/progression';
import { sql, type RawBuilder } from 'kysely';
import { grantCosmetics } from '../cosmetics/cosmeticRepository';
import type { Database } from '../database/schema';

export interface TimeZoneSetting {
  timeZone: string;
  /** Null until a device has reported a zone. */
  changedAt: Date | null;
}

function selectDate(columnName: string): RawBuilder<LocalDate> {
  return sql`to_char(${sql.ref(columnName)}, 'YYYY-MM-DD')`;
}

function formatTotals(progress: Progress): string {
  const { xp, seasonXp, counters, playedGameIds, badgeIds, cosmeticIds } = progress;
  const totals: ProgressTotals = { xp, seasonXp, counters, playedGameIds, badgeIds, cosmeticIds };
  return JSON.stringify(totals);
}

function listQuests(dates: LocalDate[]): Quest[] {
  const quests = [...new Set(dates)].flatMap(listReachableQuests);
  return [...new Map(quests.map((quest) => [quest.id, quest])).values()];
}

/** Creates the account's row if needed and locks it, which serializes changes to its progress. */
export function lockProgress(transaction: Database, userId: string): Promise<TimeZoneSetting> {
  return transaction
    .insertInto('progress')
    .values({ user_id: userId, totals: formatTotals(createProgress()) })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ user_id: userId }))
    .returning(['time_zone as timeZone', 'time_zone_changed_at as changedAt'])
    .executeTakeFirstOrThrow();
}

export async function saveTimeZone(
  transaction: Database,
  userId: string,
  { timeZone, changedAt }: TimeZoneSetting,
): Promise<void> {
  await transaction
    .updateTable('progress')
    .set({ time_zone: timeZone, time_zone_changed_at: changedAt })
    .where('user_id', '=', userId)
    .execute();
}

async function loadQuests(
  database: Database,
  userId: string,
  dates: LocalDate[],
): Promise<Progress['quests']> {
  const questIds = listQuests(dates).map(({ id }) => id);
  const rows = await database
    .selectFrom('quests')
    .select(['id', 'progress as count', 'is_claimed as isClaimed'])
    .where('user_id', '=', userId)
    .where(sql<boolean>`id = any(${questIds})`)
    .execute();
  return Object.fromEntries(rows.map(({ id, ...state }) => [id, state]));
}

async function loadDays(
  database: Database,
  userId: string,
  dates: LocalDate[],
): Promise<Progress['days']> {
  const rows = await database
    .selectFrom('progress_days')
    .select([
      selectDate('date').as('date'),
      'offline_match_count as offlineMatchCount',
      'custom_match_count as customMatchCount',
    ])
    .where('user_id', '=', userId)
    .where(sql<boolean>`date = any(${dates})`)
    .execute();
  return Object.fromEntries(rows.map(({ date, ...usage }) => [date, usage]));
}

/** Loads the totals and the chest, with the quests and daily counts that `dates` can reach. */
export async function loadProgress(
  database: Database,
  userId: string,
  dates: LocalDate[],
): Promise<Progress> {
  const row = await database
    .selectFrom('progress')
    .leftJoin('chests', 'chests.user_id', 'progress.user_id')
    .select(['totals', 'streak', selectDate('last_opened_date').as('lastOpenedDate')])
    .where('progress.user_id', '=', userId)
    .executeTakeFirst();
  if (!row) return createProgress();
  const { totals, streak, lastOpenedDate } = row;
  return {
    ...totals,
    chest: streak === null ? null : { lastOpenedDate, streak },
    quests: await loadQuests(database, userId, dates),
    days: await loadDays(database, userId, dates),
  };
}

/** Progress is immutable, so an entry has changed exactly when it is another object. */
interface ProgressUpdate {
  userId: string;
  dates: LocalDate[];
  previous: Progress;
  next: Progress;
}

async function saveQuests(transaction: Database, update: ProgressUpdate): Promise<void> {
  const rows = listQuests(update.dates).flatMap(({ id, period, goal }) => {
    const state = update.next.quests[id];
    if (!state || state === update.previous.quests[id]) return [];
    const definition = { id, period, goal: JSON.stringify(goal), target: goal.target };
    return [
      { user_id: update.userId, ...definition, progress: state.count, is_claimed: state.isClaimed },
    ];
  });
  if (rows.length === 0) return;
  await transaction
    .insertInto('quests')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'id']).doUpdateSet((builder) => ({
        goal: sql`excluded.goal`,
        target: builder.ref('excluded.target'),
        progress: builder.ref('excluded.progress'),
        is_claimed: builder.ref('excluded.is_claimed'),
      })),
    )
    .execute();
}

async function saveDays(transaction: Database, update: ProgressUpdate): Promise<void> {
  const rows = Object.entries(update.next.days).flatMap(([date, usage]) => {
    if (!usage || usage === update.previous.days[date]) return [];
    return [
      {
        user_id: update.userId,
        date,
        offline_match_count: usage.offlineMatchCount,
        custom_match_count: usage.customMatchCount,
      },
    ];
  });
  if (rows.length === 0) return;
  await transaction
    .insertInto('progress_days')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'date']).doUpdateSet((builder) => ({
        offline_match_count: builder.ref('excluded.offline_match_count'),
        custom_match_count: builder.ref('excluded.custom_match_count'),
      })),
    )
    .execute();
}

async function saveChest(transaction: Database, update: ProgressUpdate): Promise<void> {
  const { chest } = update.next;
  if (!chest || chest === update.previous.chest) return;
  const values = { last_opened_date: chest.lastOpenedDate, streak: chest.streak };
  await transaction
    .insertInto('chests')
    .values({ user_id: update.userId, ...values })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(values))
    .execute();
}

/** The caller holds the lock of `lockProgress`. */
export async function saveProgress(transaction: Database, update: ProgressUpdate): Promise<void> {
  const { userId, previous, next } = update;
  if (next === previous) return;
  await transaction
    .updateTable('progress')
    .set({ totals: formatTotals(next) })
    .where('user_id', '=', userId)
    .execute();
  await saveQuests(transaction, update);
  await saveDays(transaction, update);
  await saveChest(transaction, update);
  await grantCosmetics(transaction, userId, excludeItems(next.cosmeticIds, previous.cosmeticIds));
}
