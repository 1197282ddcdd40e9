// Six-card Cribbage, following https://www.pagat.com/adders/crib6.html.
// Deviations: the app counts every hand, so there is no muggins. With skunks, a match is played to
// two games, and a skunk counts as two.
import { getTeamSideCount } from '../../mechanics/sideCards';
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type CribbageOptions } from './rules';
import type { CribbageCarryOver, CribbageState } from './state';

export const cribbage: Game<CribbageState, CribbageOptions, CribbageCarryOver, null> = {
  id: 'cribbage',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['melds', 'teams'],
    durationMinutes: 20,
    deckStyle: 'french',
    mat: 'green',
    coverCards: ['5C', '5D', '5S', 'JH', '5H'],
    coverHue: 85,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: { matchLength: [61, 121], skunks: [false, true] },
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
  playoutBudget: 140,
};
