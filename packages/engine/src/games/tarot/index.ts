// French Tarot, following the rule book of the Fédération Française de Tarot (2012), and
// adding the misère as a house rule.
// Deviations: a petit sec cancels the deal by itself. An Excuse led to the last trick completes a
// slam whether or not the slam was announced. The table picks the trumps of a poignée.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type TarotOptions } from './rules';
import type { TarotState } from './state';

export const tarot: Game<TarotState, TarotOptions, null, null> = {
  id: 'tarot',
  rulesVersion: 1,
  catalog: {
    tier: 'free',
    tags: ['tricks'],
    durationMinutes: 30,
    deckStyle: 'tarot',
    mat: 'green',
    coverCards: ['KS', 'NH', 'T1', 'EX', 'T21'],
    coverHue: 265,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: { matchLength: [2, 5, 10, 20], misere: [false, true] },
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
  playoutBudget: 160,
};
