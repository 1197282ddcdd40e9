// Gin Rummy, following https://www.pagat.com/rummy/ginrummy.html.
// Deviations: gin and an undercut each earn 25, and a house rule restores 20 and 10. The deal
// alternates. The knocker shows the melds with the least deadwood. The game and box bonuses, which
// settle stakes once the winner is known, are left out.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type GinOptions } from './rules';
import type { GinState } from './state';

export const ginRummy: Game<GinState, GinOptions, null, null> = {
  id: 'ginRummy',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['melds'],
    durationMinutes: 20,
    deckStyle: 'french',
    mat: 'blue',
    coverCards: ['4S', '5S', 'KC', 'KH', 'KS'],
    coverHue: 190,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [1, 50, 100, 150],
    oklahoma: [false, true],
    bigGin: [false, true],
    classicBonuses: [false, true],
  },
  presets: [{ id: 'oklahoma', options: { oklahoma: true } }],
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
