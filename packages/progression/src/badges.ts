import type { CounterId, Counters } from './metrics';

/** In display order. */
export const BADGE_IDS = [
  'firstMatch',
  'firstWin',
  'regular',
  'contender',
  'veteran',
  'champion',
  'botBeater',
  'sociable',
  'explorer',
  'globetrotter',
  'trickTaker',
  'trickMaster',
  'contractor',
  'emptyHanded',
  'cleanHands',
  'moonShot',
  'belote',
  'capot',
  'petitAuBout',
  'president',
  'kems',
  'gin',
  'scopa',
  'nil',
  'march',
  'treasureHunter',
  'onFire',
  'questSeeker',
  'challenger',
  'risingStar',
  'highFlyer',
  'seasonLegend',
] as const;
export type BadgeId = (typeof BADGE_IDS)[number];

export type BadgeGrade = 'bronze' | 'silver' | 'gold';

/** A badge is earned when the lifetime counter `counterId` reaches `target`. */
interface Badge {
  counterId: CounterId;
  target: number;
  grade: BadgeGrade;
}

export const BADGES: Record<BadgeId, Badge> = {
  firstMatch: { counterId: 'matches', target: 1, grade: 'bronze' },
  firstWin: { counterId: 'wins', target: 1, grade: 'bronze' },
  regular: { counterId: 'matches', target: 25, grade: 'silver' },
  contender: { counterId: 'wins', target: 25, grade: 'silver' },
  veteran: { counterId: 'matches', target: 250, grade: 'gold' },
  champion: { counterId: 'wins', target: 100, grade: 'gold' },
  botBeater: { counterId: 'hardWins', target: 10, grade: 'silver' },
  sociable: { counterId: 'socialMatches', target: 10, grade: 'silver' },
  explorer: { counterId: 'distinctGames', target: 5, grade: 'bronze' },
  globetrotter: { counterId: 'distinctGames', target: 10, grade: 'gold' },
  trickTaker: { counterId: 'tricks', target: 100, grade: 'bronze' },
  trickMaster: { counterId: 'tricks', target: 2000, grade: 'gold' },
  contractor: { counterId: 'contracts', target: 25, grade: 'silver' },
  emptyHanded: { counterId: 'goOuts', target: 25, grade: 'silver' },
  cleanHands: { counterId: 'cleanRounds', target: 10, grade: 'bronze' },
  moonShot: { counterId: 'moonShots', target: 1, grade: 'gold' },
  belote: { counterId: 'belotes', target: 10, grade: 'bronze' },
  capot: { counterId: 'capots', target: 1, grade: 'gold' },
  petitAuBout: { counterId: 'petits', target: 1, grade: 'silver' },
  president: { counterId: 'presidencies', target: 10, grade: 'silver' },
  kems: { counterId: 'kemsCalls', target: 10, grade: 'bronze' },
  gin: { counterId: 'gins', target: 1, grade: 'silver' },
  scopa: { counterId: 'sweeps', target: 10, grade: 'bronze' },
  nil: { counterId: 'nils', target: 1, grade: 'silver' },
  march: { counterId: 'marches', target: 5, grade: 'bronze' },
  treasureHunter: { counterId: 'chests', target: 10, grade: 'bronze' },
  onFire: { counterId: 'bestChestStreak', target: 7, grade: 'silver' },
  questSeeker: { counterId: 'quests', target: 10, grade: 'silver' },
  challenger: { counterId: 'challenges', target: 10, grade: 'silver' },
  risingStar: { counterId: 'bestTier', target: 10, grade: 'bronze' },
  highFlyer: { counterId: 'bestTier', target: 20, grade: 'silver' },
  seasonLegend: { counterId: 'bestTier', target: 30, grade: 'gold' },
};

/** Returns the count toward the badge, at most its target. */
export function getBadgeCount(counters: Counters, badgeId: BadgeId): number {
  const { counterId, target } = BADGES[badgeId];
  return Math.min(counters[counterId] ?? 0, target);
}

/** Returns the badge that reaching season tier `tier` awards, if any. */
export function findTierBadgeId(tier: number): BadgeId | undefined {
  return BADGE_IDS.find((id) => BADGES[id].counterId === 'bestTier' && BADGES[id].target === tier);
}

export function listEarnedBadgeIds(counters: Counters): BadgeId[] {
  return BADGE_IDS.filter((badgeId) => getBadgeCount(counters, badgeId) === BADGES[badgeId].target);
}
