import { RANKS_52_ACE_LOW, createDeckRules } from '../../cards/deck';
import { PIP_VALUES } from '../../mechanics/pipValues';
import { createTargetCondition, getDealSize, getDeck, type Rules } from '../../rules/rules';

export type CribbageOptions = {
  /** The score that ends a game. */
  matchLength: number;
  skunks: boolean;
};

export const DEFAULT_OPTIONS: CribbageOptions = { matchLength: 121, skunks: false };

/** The size of each hand after the discard, and of the crib. */
export const HAND_SIZE = 4;
/** Only a custom deal puts more than `HAND_SIZE` cards in the crib. */
export const MAX_CRIB_SIZE = 8;
export const MAX_COUNT = 31;

export function createRules(options: CribbageOptions): Rules<CribbageOptions> {
  return {
    seatCounts: [2, 3, 4],
    deck: createDeckRules(RANKS_52_ACE_LOW),
    dealSize: 5,
    seatCountOverrides: { 2: { dealSize: 6 } },
    rankOrder: RANKS_52_ACE_LOW,
    cardValues: PIP_VALUES,
    trump: 'none',
    direction: 'clockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}

export function getTargetScore(rules: Rules): number {
  const { targetScore } = rules.winCondition;
  if (targetScore === null)
    throw new Error('winCondition.targetScore is null: cribbage requires one');
  return targetScore;
}

export function getDiscardCount(rules: Rules, seatCount: number): number {
  const dealSize = getDealSize(rules, seatCount);
  const evenShare = Math.floor(getDeck(rules, seatCount).length / seatCount);
  return (dealSize === 'all' ? evenShare : dealSize) - HAND_SIZE;
}

/** Returns how many cards the stock adds to the crib: one with three players. */
export function countCribFillers(rules: Rules, seatCount: number): number {
  return Math.max(0, HAND_SIZE - seatCount * getDiscardCount(rules, seatCount));
}
