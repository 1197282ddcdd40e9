import { getItem } from '@card-table/engine';
import {
  addDays,
  DAYS_PER_WEEK,
  getDayNumber,
  getWeekNumber,
  getWeekStart,
  type DateRange,
  type LocalDate,
} from './calendar';
import { DAILY_GOALS, WEEKEND_GOALS, WEEKLY_GOAL_LISTS, type Goal } from './goals';

export type QuestPeriod = 'daily' | 'weekend' | 'weekly';

/** A weekly quest, whose XP is claimed, or a challenge, which pays when it is completed. */
export interface Quest extends DateRange {
  id: string;
  period: QuestPeriod;
  goal: Goal;
  xp: number;
}

const XP_BY_PERIOD: Record<QuestPeriod, number> = { daily: 150, weekend: 400, weekly: 200 };
const DAYS_FROM_MONDAY_TO_FRIDAY = 4;

function createQuest(period: QuestPeriod, range: DateRange, index: number, goal: Goal): Quest {
  const id = `${period}:${range.startDate}:${index}`;
  return { id, period, ...range, goal, xp: XP_BY_PERIOD[period] };
}

function selectGoal(goals: readonly Goal[], periodNumber: number): Goal {
  return getItem(goals, periodNumber % goals.length);
}

function getWeek(date: LocalDate): DateRange {
  const startDate = getWeekStart(date);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK) };
}

export function isChallenge(quest: Quest): boolean {
  return quest.period !== 'weekly';
}

export function getDailyChallenge(date: LocalDate): Quest {
  const range = { startDate: date, endDate: addDays(date, 1) };
  return createQuest('daily', range, 0, selectGoal(DAILY_GOALS, getDayNumber(date)));
}

/** Returns the Friday-to-Sunday challenge of the week of `date`, which may not have started. */
export function getWeekendChallenge(date: LocalDate): Quest {
  const week = getWeek(date);
  const range = { ...week, startDate: addDays(week.startDate, DAYS_FROM_MONDAY_TO_FRIDAY) };
  return createQuest('weekend', range, 0, selectGoal(WEEKEND_GOALS, getWeekNumber(date)));
}

export function listWeeklyQuests(date: LocalDate): Quest[] {
  return WEEKLY_GOAL_LISTS.map((goals, index) =>
    createQuest('weekly', getWeek(date), index, selectGoal(goals, getWeekNumber(date))),
  );
}

/** Lists the quests and challenges that a match on `date` can advance. */
export function listActiveQuests(date: LocalDate): Quest[] {
  const quests = [getDailyChallenge(date), getWeekendChallenge(date), ...listWeeklyQuests(date)];
  return quests.filter((quest) => quest.startDate <= date);
}

/** Lists the quests of the week before `date`, whose XP can still be claimed. */
export function listPreviousQuests(date: LocalDate): Quest[] {
  return listWeeklyQuests(addDays(date, -DAYS_PER_WEEK));
}

/** Lists every quest that an event on `date` can read or change. */
export function listReachableQuests(date: LocalDate): Quest[] {
  return [...listActiveQuests(date), ...listPreviousQuests(date)];
}
