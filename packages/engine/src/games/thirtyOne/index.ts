// Thirty-One (Schwimmen), following https://www.pagat.com/commerce/schwim.html.
// Deviations: a player knocks in place of a swap, not after one. Suits do not break ties: all the
// lowest hands lose. A dealt 31 is shown once the dealer has chosen a hand. Nine can play.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type ThirtyOneOptions } from './rules';
import type { ThirtyOneState } from './state';

export const thirtyOne: Game<ThirtyOneState, ThirtyOneOptions, null, null> = {
  id: 'thirtyOne',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['melds', 'quick'],
    durationMinutes: 15,
    deckStyle: 'french',
    mat: 'blue',
    coverCards: ['7C', '9S', '10D', 'KD', 'AD'],
    coverHue: 198,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [1, 2, 3, 5],
    swimming: [false, true],
    threeOfAKind: [false, true],
    threeAces: [false, true],
  },
  presets: [],
  createRules,
  customization,
  validateRules: (rules) => validateDeckSize(rules, customization),
  dealRound,
  getPrompt,
  validateMove,
  listLegalMoves,
  applyMove,
  describeTable,
  chooseEasyMove,
  chooseHardMove,
  playoutBudget: 200,
};
