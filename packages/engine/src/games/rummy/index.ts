// Rummy, following https://www.pagat.com/rummy/rummy.html, with the opening rules of Rami 51 and of
// https://www.pagat.com/rummy/scala40.html as house rules.
// Deviations: a turn may lay any number of melds. The discards are shuffled into a new stock, at
// most three times, and the round is then blocked. The card just taken may be discarded if it is the
// last in hand. In Scala 40 any card may be discarded, and the match ends when the first seat
// reaches the target.
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { chooseEasyMove } from './easyBot';
import { chooseHardMove } from './hardBot';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type RummyOptions } from './rules';
import type { RummyState } from './state';

const EUROPEAN_OPTIONS: Partial<RummyOptions> = {
  jokers: true,
  aceHigh: true,
  meldTakenCard: true,
  finalDiscard: true,
  penaltyScoring: true,
};

export const rummy: Game<RummyState, RummyOptions, null, null> = {
  id: 'rummy',
  rulesVersion: 1,
  catalog: {
    tier: 'free',
    tags: ['melds'],
    durationMinutes: 20,
    deckStyle: 'french',
    mat: 'green',
    coverCards: ['7C', '7S', 'JD', 'QD', 'KD'],
    coverHue: 150,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [1, 100, 250, 500],
    jokers: [false, true],
    aceHigh: [false, true],
    openingMinimum: [0, 30, 40, 51],
    pureRun: [false, true],
    meldTakenCard: [false, true],
    finalDiscard: [false, true],
    penaltyScoring: [false, true],
  },
  presets: [
    { id: 'rami51', options: { ...EUROPEAN_OPTIONS, openingMinimum: 51, pureRun: true } },
    { id: 'scala40', options: { ...EUROPEAN_OPTIONS, openingMinimum: 40 } },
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
  playoutBudget: 0,
};
