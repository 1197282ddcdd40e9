import { createRange, sumBy } from '../collections/arrays';
import type { Message } from '../round/message';
import type { ScoreItem } from '../round/round';

/** Creates a score line on which a side that scores 0 stays blank. */
export function createScoreItem(label: Message, values: readonly number[]): ScoreItem {
  return { label, values: values.map((value) => (value === 0 ? null : value)) };
}

/** Creates a score line that credits `value` to one side. */
export function createSideItem(
  label: Message,
  sideCount: number,
  sideIndex: number,
  value: number,
): ScoreItem {
  return {
    label,
    values: createRange(sideCount).map((index) => (index === sideIndex ? value : null)),
  };
}

export function omitBlankItems(items: readonly ScoreItem[]): ScoreItem[] {
  return items.filter((item) => item.values.some((value) => value !== null));
}

/** Returns each side's total, so that a round's points always equal its itemized score. */
export function sumScoreItems(items: readonly ScoreItem[], sideCount: number): number[] {
  return createRange(sideCount).map((index) => sumBy(items, (item) => item.values[index] ?? 0));
}
