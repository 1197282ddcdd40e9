// Six-card and four-card Golf, following https://www.pagat.com/draw/golf.html.
// Deviations: in the four-card game a pair in a column cancels, and a card stays visible to each
// player who has seen it. An exhausted stock is refilled from the discards.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { chooseEasyMove } from './easyBot';
import { chooseHardMove } from './hardBot';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type GolfOptions } from './rules';
import type { GolfState } from './state';

export const golf: Game<GolfState, GolfOptions, null, null> = {
  id: 'golf',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['melds'],
    durationMinutes: 25,
    deckStyle: 'french',
    mat: 'green',
    coverCards: ['7S', '7H', 'AC', '2D', 'KS'],
    coverHue: 118,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: { matchLength: [1, 3, 9, 18], fourCards: [false, true], jokers: [false, true] },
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
  playoutBudget: 1,
};
