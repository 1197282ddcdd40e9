// Checks that the settings make a playable game together, at every seat count.
import { getRank, getSuit, isJoker } from '../../cards/card';
import { sortBy } from '../../collections/arrays';
import { getSideCount, type Game } from '../../games/game';
import { getDeck, getFixedTrump, type Rules } from '../rules';
import { CUSTOM_RULES_LIMITS as LIMITS } from './customRules';
import { createError, type CustomRulesError } from './customRulesError';
import { getHandSize } from './deckMeasures';

/** A target must be within this many ordinary rounds. */
const MAX_TARGET_ROUND_COUNT = 50;

type Check = (game: Game, rules: Rules, seatCount: number) => CustomRulesError[];

/** Counts what is left once single cards are removed. */
function checkDeck(game: Game, rules: Rules, seatCount: number): CustomRulesError[] {
  const deck = getDeck(rules, seatCount);
  if (deck.length > LIMITS.maxDeckSize) {
    const params = { deckSize: deck.length, max: LIMITS.maxDeckSize };
    return [createError('deck', 'deckTooLarge', params)];
  }
  const { ranks, suits } = game.customization.settings;
  const cards = deck.filter((card) => !isJoker(card));
  if (ranks.isAvailable && new Set(cards.map(getRank)).size < ranks.minCount) {
    return [createError('ranks', 'tooFewRanks', { count: ranks.minCount })];
  }
  if (suits.isAvailable && new Set(cards.map(getSuit)).size < suits.minCount) {
    return [createError('suits', 'tooFewSuits', { count: suits.minCount })];
  }
  return [];
}

function checkDeckSize(game: Game, rules: Rules, seatCount: number): CustomRulesError[] {
  return game.validateRules(rules).filter(({ params }) => params.seatCount === seatCount);
}

function checkHandSize(game: Game, rules: Rules, seatCount: number): CustomRulesError[] {
  const handSize = getHandSize(rules, seatCount);
  if (game.customization.dealsToPiles || handSize <= LIMITS.maxDealSize) return [];
  const params = { seatCount, handSize, max: LIMITS.maxDealSize };
  return [createError('dealSize', 'handTooLarge', params)];
}

function checkTrump(_game: Game, rules: Rules, seatCount: number): CustomRulesError[] {
  const trump = getFixedTrump(rules);
  const isInDeck = getDeck(rules, seatCount).some((card) => getSuit(card) === trump);
  return trump === null || isInDeck ? [] : [createError('trump', 'trumpNotInDeck')];
}

function checkGame(game: Game, rules: Rules, seatCount: number): CustomRulesError[] {
  return game.customization.listErrors?.(rules, seatCount) ?? [];
}

function estimateRoundScore(game: Game, rules: Rules, seatCount: number): number {
  const sideCount = getSideCount(game, rules, seatCount);
  switch (rules.winCondition.roundGoal) {
    case 'firstToEmptyHand':
      return 1 / sideCount;
    case 'mostTricks':
      return getHandSize(rules, seatCount) / sideCount;
    case undefined:
      return game.customization.estimateRoundScore?.(rules, seatCount) ?? 1 / sideCount;
  }
}

function checkTarget(game: Game, rules: Rules, seatCount: number): CustomRulesError[] {
  const { targetScore } = rules.winCondition;
  const max = Math.floor(estimateRoundScore(game, rules, seatCount) * MAX_TARGET_ROUND_COUNT);
  if (targetScore === null || targetScore <= max) return [];
  if (max < 1) return [createError('cardValues', 'noCardPoints')];
  return [createError('targetScore', 'targetUnreachable', { targetScore, seatCount, max })];
}

/** Each assumes that the earlier ones passed. */
const CHECKS: readonly Check[] = [
  checkDeck,
  checkDeckSize,
  checkHandSize,
  checkTrump,
  checkGame,
  checkTarget,
];

function checkSeatCount(game: Game, rules: Rules, seatCount: number): CustomRulesError[] {
  for (const check of CHECKS) {
    const errors = check(game, rules, seatCount);
    if (errors.length > 0) return errors;
  }
  return [];
}

/** Returns at most one error for each field: that of the largest seat count. */
export function checkRules(game: Game, rules: Rules): CustomRulesError[] {
  const descendingCounts = sortBy(rules.seatCounts, (seatCount) => -seatCount);
  const errors = descendingCounts.flatMap((seatCount) => checkSeatCount(game, rules, seatCount));
  const { targetScore, roundCount } = rules.winCondition;
  if (targetScore === null && roundCount === null && !game.customization.hasOwnEnding) {
    errors.push(createError('winCondition', 'noWinCondition'));
  }
  return errors.filter((error) => error === errors.find(({ field }) => field === error.field));
}
