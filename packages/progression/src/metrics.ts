/** What a seat can achieve in one round. */
export const ROUND_METRICS = [
  'tricks',
  'contracts',
  'moonShots',
  'cleanRounds',
  'capots',
  'belotes',
  'petits',
  'presidencies',
  'kemsCalls',
  'goOuts',
  'gins',
  'sweeps',
  'nils',
  'marches',
] as const;
export type RoundMetric = (typeof ROUND_METRICS)[number];

/** What a finished match counts for as a whole, once or not at all. */
export const MATCH_METRICS = ['matches', 'wins', 'hardWins', 'socialMatches'] as const;
type MatchMetric = (typeof MATCH_METRICS)[number];

/** What quests and challenges count. */
export type Metric = RoundMetric | MatchMetric;

/** A seat's totals over the rounds of a match. An absent metric is 0. */
export type Tally = Partial<Record<RoundMetric, number>>;

const MAX_TRICK_COUNT = 300;
const MAX_FEAT_COUNT = 20;

/** Returns the most that one match can add to `metric`. */
export function getTallyLimit(metric: RoundMetric): number {
  return metric === 'tricks' ? MAX_TRICK_COUNT : MAX_FEAT_COUNT;
}

/** The lifetime totals that badges are measured on. */
export type CounterId =
  Metric | 'distinctGames' | 'chests' | 'bestChestStreak' | 'quests' | 'challenges' | 'bestTier';
export type Counters = Partial<Record<CounterId, number>>;
