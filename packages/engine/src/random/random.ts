import { getItem } from '../collections/arrays';

export const UINT32_RANGE = 2 ** 32;

export interface Random {
  /** Returns an integer from 0 to `bound - 1`. */
  nextIndex(bound: number): number;
}

const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;
const FIRST_MULTIPLIER = 0x85ebca6b;
const SECOND_MULTIPLIER = 0xc2b2ae35;

/**
 * Creates a fast generator for bots and simulations: a Weyl sequence through the MurmurHash3
 * finalizer. It is not cryptographic and never shuffles a real deal.
 */
export function createRandom(seed: number): Random {
  let counter = seed | 0;
  return {
    nextIndex(bound: number): number {
      counter = (counter + GOLDEN_RATIO_INCREMENT) | 0;
      let bits = Math.imul(counter ^ (counter >>> 16), FIRST_MULTIPLIER);
      bits = Math.imul(bits ^ (bits >>> 13), SECOND_MULTIPLIER);
      const value = (bits ^ (bits >>> 16)) >>> 0;
      return Math.floor((value / UINT32_RANGE) * bound);
    },
  };
}

export function pickRandomItem<Item>(items: readonly Item[], random: Random): Item {
  return getItem(items, random.nextIndex(items.length));
}

/** Returns true with the given `probability`, from 0 to 1. */
export function sampleBoolean(probability: number, random: Random): boolean {
  return random.nextIndex(UINT32_RANGE) < probability * UINT32_RANGE;
}

export function swapItems(items: unknown[], firstIndex: number, secondIndex: number): void {
  const firstItem = items[firstIndex];
  items[firstIndex] = items[secondIndex];
  items[secondIndex] = firstItem;
}

/** Returns a Fisher-Yates shuffle of `items`, which swaps from the last index down to index 1. */
export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    swapItems(shuffled, index, random.nextIndex(index + 1));
  }
  return shuffled;
}
