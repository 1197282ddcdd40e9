import { RANKS_52, createDeckRules } from '../../cards/deck';
import { createTargetCondition, type Rules } from '../../rules/rules';

export type KemsOptions = {
  /** The score that wins the match. */
  matchLength: number;
  doubleKems: boolean;
  realLifeSignals: boolean;
};

export const DEFAULT_OPTIONS: KemsOptions = {
  matchLength: 4,
  doubleKems: false,
  realLifeSignals: false,
};

export const CENTER_CARD_COUNT = 4;
export const TEAM_SIZE = 2;

export function createRules(options: KemsOptions): Rules<KemsOptions> {
  return {
    seatCounts: [4, 6, 8],
    deck: createDeckRules(RANKS_52),
    dealSize: 4,
    seatCountOverrides: {},
    rankOrder: RANKS_52,
    cardValues: {},
    trump: 'none',
    direction: 'clockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}
