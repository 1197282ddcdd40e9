import { RANKS_LATIN_40, createDeckRules } from '../../cards/deck';
import {
  createRoundCountCondition,
  createTargetCondition,
  type Rules,
  type WinCondition,
} from '../../rules/rules';

export type BriscolaOptions = {
  /** The match is the best of this many rounds. */
  matchLength: number;
  trumpSwap: boolean;
};

export const DEFAULT_OPTIONS: BriscolaOptions = { matchLength: 3, trumpSwap: false };

/** A single round is scored in card points, and a longer match in rounds won. */
export function isSingleRound(options: BriscolaOptions): boolean {
  return options.matchLength === 1;
}

function createWinCondition(options: BriscolaOptions): WinCondition {
  if (isSingleRound(options)) return createRoundCountCondition(1, 'highest');
  return createTargetCondition(Math.ceil(options.matchLength / 2), 'highest');
}

export function createRules(options: BriscolaOptions): Rules<BriscolaOptions> {
  return {
    seatCounts: [2, 3, 4, 6],
    deck: createDeckRules(RANKS_LATIN_40),
    dealSize: 3,
    seatCountOverrides: {
      3: { deck: { removedCards: ['2C'] } },
      6: { deck: { removedCards: ['2S', '2H', '2D', '2C'] } },
    },
    rankOrder: ['2', '4', '5', '6', '7', 'J', 'N', 'K', '3', 'A'],
    cardValues: { A: 11, '3': 10, K: 4, N: 3, J: 2 },
    trump: 'variable',
    direction: 'counterClockwise',
    winCondition: createWinCondition(options),
    options,
  };
}
