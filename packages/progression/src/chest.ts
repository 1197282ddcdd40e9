import { createRandom, pickRandomItem, sampleBoolean } from '@card-table/engine';
import { addDays, getDayNumber, type LocalDate } from './calendar';
import { addCount, raiseCount, type Change, type RejectionReason } from './change';
import { CHEST_COSMETICS } from './cosmetics';
import type { Progress } from './progress';

/** Equally likely. */
const CHEST_XP_VALUES = [30, 40, 40, 50, 50, 60, 80, 100];
const COSMETIC_PROBABILITY = 1 / 6;
/** Exceeds every day number, so that each pair of a chest count and a day has its own seed. */
const SEED_STRIDE = 100_003;

/** Chest dates strictly increase, so turning back the clock or the time zone opens nothing. */
export function canOpenChest({ chest }: Progress, date: LocalDate): boolean {
  return chest === null || chest.lastOpenedDate < date;
}

/** Returns the run of daily openings that is still unbroken on `date`. */
export function getChestStreak({ chest }: Progress, date: LocalDate): number {
  return chest !== null && chest.lastOpenedDate >= addDays(date, -1) ? chest.streak : 0;
}

/** The contents derive from the date and the chest count, so the phone and the server agree. */
export function applyChest(progress: Progress, date: LocalDate): Change | RejectionReason {
  if (!canOpenChest(progress, date)) return 'chestAlreadyOpened';
  const random = createRandom((progress.counters.chests ?? 0) * SEED_STRIDE + getDayNumber(date));
  const xp = pickRandomItem(CHEST_XP_VALUES, random);
  const missingCosmetics = CHEST_COSMETICS.filter(({ id }) => !progress.cosmeticIds.includes(id));
  const hasCosmetic = missingCosmetics.length > 0 && sampleBoolean(COSMETIC_PROBABILITY, random);
  const foundIds = hasCosmetic ? [pickRandomItem(missingCosmetics, random).id] : [];

  const streak = getChestStreak(progress, date) + 1;
  const counters = raiseCount(addCount(progress.counters, 'chests', 1), 'bestChestStreak', streak);
  const cosmeticIds = [...progress.cosmeticIds, ...foundIds];
  const chest = { lastOpenedDate: date, streak };
  return { progress: { ...progress, counters, cosmeticIds, chest }, xp, questAdvances: [] };
}
