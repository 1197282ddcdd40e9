// The goals that quests and challenges rotate through. Every game named here is free.

type SharedMetric = 'matches' | 'wins' | 'tricks' | 'contracts' | 'goOuts';

interface AnyGameGoal {
  metric: SharedMetric | 'hardWins' | 'socialMatches';
  target: number;
  gameId: null;
}

interface OneGameGoal {
  metric: SharedMetric | 'moonShots' | 'cleanRounds' | 'belotes' | 'presidencies' | 'kemsCalls';
  target: number;
  gameId: string;
}

export type Goal = AnyGameGoal | OneGameGoal;

export const DAILY_GOALS: readonly Goal[] = [
  { metric: 'wins', target: 1, gameId: 'briscola' },
  { metric: 'contracts', target: 2, gameId: 'belote' },
  { metric: 'goOuts', target: 2, gameId: 'crazyEights' },
  { metric: 'cleanRounds', target: 2, gameId: 'hearts' },
  { metric: 'wins', target: 1, gameId: 'cheat' },
  { metric: 'presidencies', target: 2, gameId: 'president' },
  { metric: 'contracts', target: 1, gameId: 'tarot' },
  { metric: 'hardWins', target: 1, gameId: null },
  { metric: 'goOuts', target: 2, gameId: 'rummy' },
  { metric: 'tricks', target: 20, gameId: 'briscola' },
  { metric: 'kemsCalls', target: 3, gameId: 'kems' },
  { metric: 'belotes', target: 1, gameId: 'belote' },
  { metric: 'moonShots', target: 1, gameId: 'hearts' },
  { metric: 'wins', target: 1, gameId: 'war' },
  { metric: 'tricks', target: 25, gameId: 'tarot' },
  { metric: 'wins', target: 2, gameId: null },
  { metric: 'wins', target: 1, gameId: 'hearts' },
];

export const WEEKEND_GOALS: readonly Goal[] = [
  { metric: 'contracts', target: 10, gameId: null },
  { metric: 'wins', target: 3, gameId: 'hearts' },
  { metric: 'presidencies', target: 6, gameId: 'president' },
  { metric: 'tricks', target: 120, gameId: null },
  { metric: 'hardWins', target: 3, gameId: null },
  { metric: 'goOuts', target: 10, gameId: null },
  { metric: 'wins', target: 3, gameId: 'briscola' },
  { metric: 'contracts', target: 4, gameId: 'tarot' },
];

/** One list per weekly quest. Their lengths are coprime, so a combination recurs after 105 weeks. */
export const WEEKLY_GOAL_LISTS: readonly (readonly Goal[])[] = [
  [
    { metric: 'wins', target: 3, gameId: 'belote' },
    { metric: 'matches', target: 3, gameId: 'hearts' },
    { metric: 'wins', target: 3, gameId: 'crazyEights' },
    { metric: 'matches', target: 3, gameId: 'tarot' },
    { metric: 'wins', target: 3, gameId: 'briscola' },
    { metric: 'matches', target: 3, gameId: 'president' },
    { metric: 'wins', target: 2, gameId: 'rummy' },
  ],
  [
    { metric: 'tricks', target: 40, gameId: null },
    { metric: 'goOuts', target: 8, gameId: null },
    { metric: 'contracts', target: 6, gameId: null },
    { metric: 'tricks', target: 80, gameId: null },
    { metric: 'wins', target: 5, gameId: null },
  ],
  [
    { metric: 'socialMatches', target: 1, gameId: null },
    { metric: 'hardWins', target: 2, gameId: null },
    { metric: 'matches', target: 8, gameId: null },
  ],
];
