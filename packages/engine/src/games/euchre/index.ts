// Euchre, following the North American game of https://www.pagat.com/euchre/euchre.html.
// Deviations: stick the dealer is on by default. The dealer never discards the upcard, a defender
// cannot go alone, and the seat after the dealer leads even against a lone maker.
import { getTeamSideCount } from '../../mechanics/sideCards';
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type EuchreOptions } from './rules';
import type { EuchreState } from './state';

export const euchre: Game<EuchreState, EuchreOptions, null, null> = {
  id: 'euchre',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['tricks', 'teams'],
    durationMinutes: 20,
    deckStyle: 'french',
    mat: 'green',
    coverCards: ['QD', 'KD', 'AD', 'JH', 'JD'],
    coverHue: 48,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: { matchLength: [3, 5, 10, 15], stickTheDealer: [false, true] },
  presets: [],
  createRules,
  customization,
  validateRules: (rules) => validateDeckSize(rules, customization),
  getSideCount: getTeamSideCount,
  dealRound,
  getPrompt,
  validateMove,
  listLegalMoves,
  applyMove,
  describeTable,
  chooseEasyMove,
  chooseHardMove,
  playoutBudget: 650,
};
