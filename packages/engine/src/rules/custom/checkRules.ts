// Checks that the settings make a playable game together, at every seat count.
import { getSuit } from '../../cards/card';
import type { Game } from '../../games/game';
import { getDealSize, getDeck, getFixedTrump, type Rules } from '../rules';
import { CUSTOM_RULES_LIMITS as LIMITS } from './customRules';
import { createError, type CustomRulesError } from './customRulesError';

/** A target must be within this many ordinary rounds. */
const MAX_TARGET_ROUND_COUNT = 50;

function checkDeal(game: Game, rules: Rules, seatCount: number): CustomRulesError[] {
  const deckSize = getDeck(rules, seatCount).length;
  if (deckSize > LIMITS.maxDeckSize) {
    return [createError('deck', 'deckTooLarge', { deckSize, max: LIMITS.maxDeckSize })];
  }
  const { settings, countExtraCards } = game.customization;
  const extraCardCount = countExtraCards?.(rules, seatCount) ?? 0;
  const dealSize = getDealSize(rules, seatCount);
  const minDealSize = settings.dealSize.isAvailable ? settings.dealSize.min : 1;
  const count = dealSize === 'all' ? minDealSize : dealSize;
  const requiredCardCount = seatCount * count + extraCardCount;
  if (requiredCardCount > deckSize) {
    const code = extraCardCount > 0 ? 'deckTooSmallWithTableCards' : 'deckTooSmall';
    const params = { seatCount, count, extraCardCount, requiredCardCount, deckSize };
    return [createError('dealSize', code, params)];
  }
  const handSize = dealSize === 'all' ? Math.ceil(deckSize / seatCount) : dealSize;
  if (handSize <= LIMITS.maxDealSize) return [];
  return [
    createError('dealSize', 'handTooLarge', { seatCount, handSize, max: LIMITS.maxDealSize }),
  ];
}

function checkTrump(rules: Rules, seatCount: number): CustomRulesError[] {
  const trump = getFixedTrump(rules);
  const isInDeck = getDeck(rules, seatCount).some((card) => getSuit(card) === trump);
  return trump === null || isInDeck ? [] : [createError('trump', 'trumpNotInDeck')];
}

function estimateRoundScore(game: Game, rules: Rules, seatCount: number): number {
  switch (rules.winCondition.roundGoal) {
    case 'firstToEmptyHand':
      return 1 / seatCount;
    case 'mostTricks':
      return getDeck(rules, seatCount).length / seatCount / seatCount;
    case undefined:
      return game.customization.estimateRoundScore(rules, seatCount);
  }
}

function checkTarget(game: Game, rules: Rules, seatCount: number): CustomRulesError[] {
  const { targetScore } = rules.winCondition;
  const max = Math.floor(estimateRoundScore(game, rules, seatCount) * MAX_TARGET_ROUND_COUNT);
  if (targetScore === null || targetScore <= max) return [];
  const params = { targetScore, seatCount, max: Math.max(0, max) };
  return [createError('targetScore', 'targetUnreachable', params)];
}

function checkSeatCount(game: Game, rules: Rules, seatCount: number): CustomRulesError[] {
  const dealErrors = checkDeal(game, rules, seatCount);
  if (dealErrors.length > 0) return dealErrors;
  const errors = [
    ...checkTrump(rules, seatCount),
    ...(game.customization.listErrors?.(rules, seatCount) ?? []),
  ];
  return errors.length > 0 ? errors : checkTarget(game, rules, seatCount);
}

/** Returns at most one error for each field: that of the largest seat count. */
export function checkRules(game: Game, rules: Rules): CustomRulesError[] {
  const descendingCounts = [...rules.seatCounts].sort((first, second) => second - first);
  const errors = descendingCounts.flatMap((seatCount) => checkSeatCount(game, rules, seatCount));
  const { targetScore, roundCount } = rules.winCondition;
  if (targetScore === null && roundCount === null && !game.customization.hasOwnEnding) {
    errors.push(createError('winCondition', 'noWinCondition'));
  }
  return errors.filter((error) => error === errors.find(({ field }) => field === error.field));
}
