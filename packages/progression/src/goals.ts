// The goals that quests and challenges rotate through. Every game named here is free.
import type { Metric } from './metrics';

export type GoalMetric = Exclude<
  Metric,
  'capots' | 'petits' | 'gins' | 'sweeps' | 'nils' | 'marches'
>;

export interface Goal {
  metric: GoalMetric;
  target: number;
  /** Null when every game counts. */
  gameId: string | null;
}

function createGoal(metric: GoalMetric, target: number, gameId: string | null = null): Goal {
  return { metric, target, gameId };
}

export const DAILY_GOALS: readonly Goal[] = [
  createGoal('wins', 1, 'briscola'),
  createGoal('contracts', 2, 'belote'),
  createGoal('goOuts', 2, 'crazyEights'),
  createGoal('cleanRounds', 2, 'hearts'),
  createGoal('wins', 1, 'cheat'),
  createGoal('presidencies', 2, 'president'),
  createGoal('contracts', 1, 'tarot'),
  createGoal('hardWins', 1),
  createGoal('goOuts', 2, 'rummy'),
  createGoal('tricks', 20, 'briscola'),
  createGoal('kemsCalls', 3, 'kems'),
  createGoal('belotes', 1, 'belote'),
  createGoal('moonShots', 1, 'hearts'),
  createGoal('wins', 1, 'war'),
  createGoal('tricks', 25, 'tarot'),
  createGoal('wins', 2),
  createGoal('wins', 1, 'hearts'),
];

export const WEEKEND_GOALS: readonly Goal[] = [
  createGoal('contracts', 10),
  createGoal('wins', 3, 'hearts'),
  createGoal('presidencies', 6, 'president'),
  createGoal('tricks', 120),
  createGoal('hardWins', 3),
  createGoal('goOuts', 10),
  createGoal('wins', 3, 'briscola'),
  createGoal('contracts', 4, 'tarot'),
];

/** One list per weekly quest. Their lengths are coprime, so a combination recurs after 105 weeks. */
export const WEEKLY_GOAL_LISTS: readonly (readonly Goal[])[] = [
  [
    createGoal('wins', 3, 'belote'),
    createGoal('matches', 3, 'hearts'),
    createGoal('wins', 3, 'crazyEights'),
    createGoal('matches', 3, 'tarot'),
    createGoal('wins', 3, 'briscola'),
    createGoal('matches', 3, 'president'),
    createGoal('wins', 2, 'rummy'),
  ],
  [
    createGoal('tricks', 40),
    createGoal('goOuts', 8),
    createGoal('contracts', 6),
    createGoal('tricks', 80),
    createGoal('wins', 5),
  ],
  [createGoal('socialMatches', 1), createGoal('hardWins', 2), createGoal('matches', 8)],
];
