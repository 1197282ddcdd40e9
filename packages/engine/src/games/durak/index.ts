// Podkidnoy Durak, following https://www.pagat.com/beating/podkidnoy_durak.html, and
// https://www.pagat.com/beating/perevodnoy_durak.html for the transfer rule.
// Deviations: everyone plays alone. An attack may open with several cards of one rank. Cards are
// thrown in once the defender has beaten every card or given up: by the attacker first, then by
// whichever other player is quickest.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type DurakOptions } from './rules';
import type { DurakCarryOver, DurakState } from './state';

export const durak: Game<DurakState, DurakOptions, DurakCarryOver, null> = {
  id: 'durak',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['shedding'],
    durationMinutes: 15,
    deckStyle: 'french',
    mat: 'blue',
    coverCards: ['9D', 'QD', 'JC', 'AS', '6H'],
    coverHue: 205,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [1, 3, 5],
    transfer: [false, true],
    fullDeck: [false, true],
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
  playoutBudget: 150,
  reactionRangesMs: { easy: { min: 900, max: 1800 }, hard: { min: 750, max: 1500 } },
};
