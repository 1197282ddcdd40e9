// Cheat, following https://www.pagat.com/beating/cheat.html.
// Deviations: a claim has at most four cards, a challenge must come within five seconds, and six or
// more players use two decks.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type CheatOptions } from './rules';
import type { CheatState } from './state';

export const cheat: Game<CheatState, CheatOptions, null, null> = {
  id: 'cheat',
  rulesVersion: 1,
  catalog: {
    tier: 'free',
    tags: ['bluffing', 'shedding'],
    durationMinutes: 10,
    deckStyle: 'french',
    mat: 'wine',
    coverCards: ['AD', 'AC', 'AS', '7D', 'AH'],
    coverHue: 300,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [1, 2, 3],
    adjacentRank: [false, true],
    sameRank: [false, true],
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
  playoutBudget: 0,
};
