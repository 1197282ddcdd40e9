// Hearts, following https://www.pagat.com/reverse/hearts.html.
// Deviations: three players remove 2D, five remove 2D and 2C, and both pass left, right, then not
// at all. Point cards are barred from the first trick unless a house rule allows them. A house rule,
// not the shooter, decides whether a moon adds to the other scores or subtracts from their own.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type HeartsOptions } from './rules';
import type { HeartsPrivateState, HeartsState } from './state';

export const hearts: Game<HeartsState, HeartsOptions, null, HeartsPrivateState> = {
  id: 'hearts',
  rulesVersion: 1,
  catalog: {
    tier: 'free',
    tags: ['tricks'],
    durationMinutes: 25,
    deckStyle: 'french',
    mat: 'green',
    coverCards: ['10H', 'KH', '2H', 'AH', 'QS'],
    coverHue: 2,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [25, 50, 100],
    jackOfDiamonds: [false, true],
    queenBreaksHearts: [false, true],
    pointsOnFirstTrick: [false, true],
    moonSubtracts: [false, true],
    noPassing: [false, true],
  },
  presets: [{ id: 'omnibus', options: { jackOfDiamonds: true } }],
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
  playoutBudget: 400,
};
