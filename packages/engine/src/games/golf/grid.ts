// The columns of a grid, and what they score.
import { HIDDEN_CARD, getRank, type Card } from '../../cards/card';
import { createRange, getItem, sumBy } from '../../collections/arrays';
import { getCardValue, type Rules } from '../../rules/rules';

export type Column = readonly [Card, Card];

const ROW_COUNT = 2;

export function countColumns(grid: readonly Card[]): number {
  return grid.length / ROW_COUNT;
}

/** Returns the other card in the column of `slotIndex`. */
export function getColumnPartner(grid: readonly Card[], slotIndex: number): Card {
  return getItem(grid, (slotIndex + countColumns(grid)) % grid.length);
}

export function listColumns(grid: readonly Card[]): Column[] {
  return createRange(countColumns(grid)).map((slotIndex) => [
    getItem(grid, slotIndex),
    getColumnPartner(grid, slotIndex),
  ]);
}

export function isPair([first, second]: Column): boolean {
  return first !== HIDDEN_CARD && second !== HIDDEN_CARD && getRank(first) === getRank(second);
}

/** A card that the viewer does not know counts as `hiddenValue`. */
export function scoreColumn(rules: Rules, column: Column, hiddenValue = 0): number {
  if (isPair(column)) return 0;
  return sumBy(column, (card) => (card === HIDDEN_CARD ? hiddenValue : getCardValue(rules, card)));
}

export function scoreGrid(rules: Rules, grid: readonly Card[], hiddenValue = 0): number {
  return sumBy(listColumns(grid), (column) => scoreColumn(rules, column, hiddenValue));
}

export function replaceSlot(grid: readonly Card[], slotIndex: number, card: Card): Card[] {
  return grid.map((gridCard, index) => (index === slotIndex ? card : gridCard));
}
