// War, following https://www.pagat.com/war/war.html.
// Deviations: won cards are shuffled when the pile runs out, because most games never end with a
// fixed pick-up order, and the match stops at a battle limit, where most cards wins. If both seats
// run out on a tie, they take their cards back and play on, instead of drawing the match.
import { yieldMove } from '../../bots/bot';
import { UNAVAILABLE_MOVE } from '../../mechanics/restrictions';
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type WarOptions } from './rules';
import { FLIP_MOVE, type WarState } from './state';

export const war: Game<WarState, WarOptions, null, null> = {
  id: 'war',
  rulesVersion: 1,
  catalog: {
    tier: 'free',
    tags: ['quick'],
    durationMinutes: 5,
    deckStyle: 'french',
    mat: 'wine',
    coverCards: ['7C', '7D', 'AS', 'KH', 'KS'],
    coverHue: 24,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [10, 25, 50, 100],
    threeFaceDown: [false, true],
    shortDeck: [false, true],
  },
  presets: [],
  createRules,
  customization,
  validateRules: (rules) => validateDeckSize(rules, customization),
  dealRound,
  getPrompt,
  validateMove: (_view, move) => (move.action === FLIP_MOVE.action ? null : UNAVAILABLE_MOVE),
  listLegalMoves: () => [FLIP_MOVE],
  applyMove,
  describeTable,
  // War has no decisions, so both levels play alike.
  chooseEasyMove: () => FLIP_MOVE,
  chooseHardMove: () => yieldMove(FLIP_MOVE),
  playoutBudget: 0,
};
