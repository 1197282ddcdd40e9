// Cuckoo (Chase the Ace, Ranter-Go-Round), following https://www.pagat.com/cuckoo/cuckoo.html.
// Deviations: a king always blocks a swap, and its holder then has no turn. A round that would
// put every remaining player out costs nobody a life.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type CuckooOptions } from './rules';
import type { CuckooState } from './state';

export const cuckoo: Game<CuckooState, CuckooOptions, null, null> = {
  id: 'cuckoo',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['quick'],
    durationMinutes: 10,
    deckStyle: 'french',
    mat: 'wine',
    coverCards: ['3D', '9C', 'AS', '7H', 'KC'],
    coverHue: 280,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: { matchLength: [1, 2, 3, 5], ties: ['allLose', 'nobodyLoses', 'pairsAreSafe'] },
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
  playoutBudget: 600,
};
