import type {
  ActivityEvent,
  EventResult,
  Goal,
  LocalDate,
  MatchEvent,
  ProgressTotals,
  QuestPeriod,
} from '@card-table/progression';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

/** pg reads a `date` as midnight in the process's zone, so queries select it as text. */
type DateColumn = ColumnType<never, LocalDate, LocalDate>;

interface ProgressRow {
  user_id: string;
  totals: JSONColumnType<ProgressTotals>;
  time_zone: Generated<string>;
  time_zone_changed_at: Date | null;
}

interface ProgressDayRow {
  user_id: string;
  date: DateColumn;
  offline_match_count: number;
  custom_match_count: number;
}

interface QuestRow {
  user_id: string;
  id: string;
  period: QuestPeriod;
  goal: JSONColumnType<Goal>;
  target: number;
  progress: number;
  is_claimed: boolean;
}

interface ChestRow {
  user_id: string;
  last_opened_date: DateColumn;
  streak: number;
}

/** The nullable columns repeat fields of a match event, for statistics. */
interface ActivityEventRow {
  user_id: string;
  id: string;
  kind: ActivityEvent['kind'];
  event: JSONColumnType<ActivityEvent>;
  result: JSONColumnType<EventResult>;
  game_id: string | null;
  outcome: MatchEvent['outcome'] | null;
  is_online: boolean | null;
  occurred_at: Date;
}

export interface ProgressTables {
  progress: ProgressRow;
  progress_days: ProgressDayRow;
  quests: QuestRow;
  chests: ChestRow;
  activity_events: ActivityEventRow;
}
