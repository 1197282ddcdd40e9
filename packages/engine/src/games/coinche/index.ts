// Coinche, following the Fédération Française de Belote: https://www.ffbelote.org/regles-coinche/.
// The all-trump values are those of https://www.pagat.com/jass/coinche.html.
// Deviations: there are no declarations but the belote, which is called automatically. Scores are
// not rounded, so a failed contract yields 162. A capot is a bid of 250. A double multiplies the
// bid and not the tricks, except where only the tricks score.
import { getTeamSideCount } from '../../mechanics/sideCards';
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, SCORING_METHODS, createRules, type CoincheOptions } from './rules';
import type { CoincheState } from './state';

export const coinche: Game<CoincheState, CoincheOptions, null, null> = {
  id: 'coinche',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['tricks', 'teams'],
    durationMinutes: 40,
    deckStyle: 'french',
    mat: 'blue',
    coverCards: ['AD', '10S', 'AS', '9S', 'JS'],
    coverHue: 340,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [300, 1000, 2000, 3000],
    scoringMethod: [...SCORING_METHODS],
    noTrumpAndAllTrump: [false, true],
    mustUndertrump: [false, true],
  },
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
  playoutBudget: 300,
};
