// Briscola, following http://www.viniciocoletti.it/cards/briscola/regole.php, with the trump swap
// of https://juegoacartas.com/brisca.
// Deviations: six seats play three against three without the twos. Partners see each other's hands
// after the last draw, and there are no facial signals. A partner's trick also permits the swap.
import { getTeamSideCount } from '../../mechanics/sideCards';
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type BriscolaOptions } from './rules';
import type { BriscolaState } from './state';

export const briscola: Game<BriscolaState, BriscolaOptions, null, null> = {
  id: 'briscola',
  rulesVersion: 1,
  catalog: {
    tier: 'free',
    tags: ['tricks', 'teams', 'quick'],
    durationMinutes: 10,
    deckStyle: 'latin',
    mat: 'green',
    coverCards: ['JS', 'NC', 'KS', '3H', 'AD'],
    coverHue: 16,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: { matchLength: [1, 3, 5], trumpSwap: [false, true] },
  presets: [{ id: 'brisca', options: { trumpSwap: true } }],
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
  playoutBudget: 300,
};
