// Crazy Eights, following https://www.pagat.com/eights/crazy8s.html.
// Deviations: a starter that is wild or has an effect is covered by the next card, the last card of
// a hand has no effect, and the app calls "last card" for the player. The Mau-Mau and Huit américain
// presets take the most common special cards of each, without jokers.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type CrazyEightsOptions } from './rules';
import type { CrazyEightsState } from './state';

export const crazyEights: Game<CrazyEightsState, CrazyEightsOptions, null, null> = {
  id: 'crazyEights',
  rulesVersion: 1,
  catalog: {
    tier: 'free',
    tags: ['shedding', 'quick'],
    durationMinutes: 15,
    deckStyle: 'french',
    mat: 'blue',
    coverCards: ['2C', '8D', '8C', '8H', '8S'],
    coverHue: 325,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [1, 100, 200],
    cardSet: ['american', 'german', 'french'],
    drawRule: ['drawOne', 'playDrawn', 'untilPlayable'],
    drawTwo: [false, true],
    skip: [false, true],
    reverse: [false, true],
    playAgain: [false, true],
  },
  presets: [
    {
      id: 'mauMau',
      options: { cardSet: 'german', drawRule: 'playDrawn', drawTwo: true, skip: true },
    },
    {
      id: 'huitAmericain',
      options: {
        cardSet: 'french',
        drawRule: 'playDrawn',
        drawTwo: true,
        skip: true,
        reverse: true,
        playAgain: true,
      },
    },
  ],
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
  playoutBudget: 400,
};
