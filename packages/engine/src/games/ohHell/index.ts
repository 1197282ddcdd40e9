// Oh Hell, following https://www.pagat.com/exact/ohhell.html.
// Deviations: by default the hands only shrink, from the largest to one card, and a missed bid
// still scores its tricks. House rules offer the other sequences and scorings.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type OhHellOptions } from './rules';
import type { OhHellState } from './state';

export const ohHell: Game<OhHellState, OhHellOptions, null, null> = {
  id: 'ohHell',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['tricks'],
    durationMinutes: 20,
    deckStyle: 'french',
    mat: 'wine',
    coverCards: ['JS', '7H', '3C', '2D', 'AS'],
    coverHue: 12,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [3, 5, 7, 10],
    dealerBidRestricted: [false, true],
    handSequence: ['down', 'downUp', 'up', 'upDown'],
    exactBidBonus: [5, 10, 20],
    pointsPerTrick: [1, 2, 10],
    missedBidScoring: ['tricks', 'nothing', 'penalty'],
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
  playoutBudget: 300,
};
