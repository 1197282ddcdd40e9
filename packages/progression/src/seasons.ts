import { getUtcDate, type DateRange, type LocalDate } from './calendar';

export const TIER_COUNT = 30;

const MONTHS_PER_SEASON = 3;
const SECOND_TIER_XP = 200;
/** Each tier costs this much more than the one before it. */
const TIER_XP_INCREMENT = 25;

/** A quarter of the calendar year. */
interface Season extends DateRange {
  /** Such as `2027-1`. */
  id: string;
  year: number;
  /** From 0, for January to March, to 3. */
  quarterIndex: number;
}

export interface TierStatus {
  /** From 1 to `TIER_COUNT`. */
  tier: number;
  /** The XP that the next tier still needs; 0 at the last tier. */
  remainingXp: number;
  /** The part of the way to the next tier, from 0 to 1; 1 at the last tier. */
  fraction: number;
}

export function getSeason(date: LocalDate): Season {
  const day = new Date(date);
  const year = day.getUTCFullYear();
  const quarterIndex = Math.floor(day.getUTCMonth() / MONTHS_PER_SEASON);
  const startMonthIndex = quarterIndex * MONTHS_PER_SEASON;
  return {
    id: `${year}-${quarterIndex + 1}`,
    year,
    quarterIndex,
    startDate: getUtcDate(Date.UTC(year, startMonthIndex)),
    endDate: getUtcDate(Date.UTC(year, startMonthIndex + MONTHS_PER_SEASON)),
  };
}

/** Returns the season XP at which `tier` is reached. Tier 1 needs none. */
export function getTierXp(tier: number): number {
  const stepCount = tier - 1;
  return stepCount * SECOND_TIER_XP + (TIER_XP_INCREMENT * stepCount * (stepCount - 1)) / 2;
}

export function getTierStatus(seasonXp: number): TierStatus {
  let tier = 1;
  while (tier < TIER_COUNT && seasonXp >= getTierXp(tier + 1)) tier += 1;
  if (tier === TIER_COUNT) return { tier, remainingXp: 0, fraction: 1 };
  const [startXp, endXp] = [getTierXp(tier), getTierXp(tier + 1)];
  return {
    tier,
    remainingXp: endXp - seasonXp,
    fraction: (seasonXp - startXp) / (endXp - startXp),
  };
}
