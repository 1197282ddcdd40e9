// Kems, following https://www.pagat.com/commerce/kemps.html.
// Deviations: a team's signal is one of six in-app gestures, and cards are swapped one at a time.
// Teams score points instead of penalty letters. A counter-Kems accuses every opponent at once, and
// under the double Kems rule an ordinary call scores double. Swaps and gestures are limited for
// each set of centre cards.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, TEAM_SIZE, createRules, type KemsOptions } from './rules';
import type { KemsPrivateState, KemsState } from './state';

export const kems: Game<KemsState, KemsOptions, null, KemsPrivateState> = {
  id: 'kems',
  rulesVersion: 1,
  catalog: {
    tier: 'free',
    tags: ['teams', 'bluffing', 'quick'],
    durationMinutes: 10,
    deckStyle: 'french',
    mat: 'green',
    coverCards: ['5C', 'KC', 'KD', 'KS', 'KH'],
    coverHue: 36,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [1, 4, 7],
    doubleKems: [false, true],
    realLifeSignals: [false, true],
  },
  presets: [],
  createRules,
  customization,
  validateRules: (rules) => validateDeckSize(rules, customization),
  getSideCount: (seatCount) => seatCount / TEAM_SIZE,
  dealRound,
  getPrompt,
  validateMove,
  listLegalMoves,
  applyMove,
  describeTable,
  chooseEasyMove,
  chooseHardMove,
  playoutBudget: 0,
  reactionRangesMs: { easy: { min: 1800, max: 4000 }, hard: { min: 1200, max: 2800 } },
};
