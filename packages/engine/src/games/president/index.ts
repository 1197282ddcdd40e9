// President, following https://www.pagat.com/climbing/president.html.
// Deviations: players keep their seats. The President and the Scum exchange two cards and, from
// four players, the Vice-President and the Vice-Scum one. The top rank ends the trick at once. A
// player scores a point for each player who finishes after them, over a fixed number of rounds.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type PresidentOptions } from './rules';
import type { PresidentPrivateState, PresidentState } from './state';

export const president: Game<PresidentState, PresidentOptions, null, PresidentPrivateState> = {
  id: 'president',
  rulesVersion: 1,
  catalog: {
    tier: 'free',
    tags: ['shedding'],
    durationMinutes: 20,
    deckStyle: 'french',
    mat: 'blue',
    coverCards: ['3C', 'AD', 'KS', '2S', '2H'],
    coverHue: 176,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [2, 5, 10],
    revolution: [false, true],
    equalRankSkips: [false, true],
    fourOfAKindClears: [false, true],
    noFinishingOnTwo: [false, true],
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
