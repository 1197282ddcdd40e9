import { yieldMove, type BotContext } from '../../bots/bot';
import { getRank, type Card, type Rank } from '../../cards/card';
import { countWhere, createRange, excludeItems, findMaxBy } from '../../collections/arrays';
import { pickRandomItem, sampleBoolean, shuffleItems, type Random } from '../../random/random';
import { PASS_MOVE, type Move } from '../../round/move';
import { getCards, getHand, getSeatHand } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import { CHALLENGE_MOVE, createClaimMove, listTrueCards } from './legalMoves';
import { estimateLieProbability } from './lieProbability';
import {
  MAX_CLAIM_SIZE,
  PILE_ZONE,
  getOpenClaim,
  getRankAfter,
  isTrueCard,
  listClaimableRanks,
  type CheatView,
  type Claim,
} from './state';

const EASY_PADDING_RATE = 0.1;
/** How often a table of Easy bots challenges a claim without proof, for each card claimed. */
const EASY_GUESS_RATE = 0.08;
const HARD_PADDING_RATE = 0.7;
/** Hard pads a claim only up to this size, which few hands can disprove. */
const HARD_MAX_PADDED_SIZE = 2;
/** The most cards that Hard expects to pick up through a challenge without proof. */
const HARD_MAX_EXPECTED_PICK_UP = 0.5;
/** Hard risks more against a seat with this few cards, which is about to win. */
const THREAT_HAND_SIZE = 2;
const THREAT_RISK_FACTOR = 3;

function chooseRank(view: CheatView, random: Random): Rank {
  const ranks = shuffleItems(listClaimableRanks(view), random);
  return findMaxBy(ranks, (rank) => listTrueCards(view, rank).length);
}

function isGoingOut(view: CheatView, claim: Claim): boolean {
  return getSeatHand(view, claim.seatIndex).length === 0;
}

/** Says whether the viewer's own hand leaves too few cards of the rank for `claim` to be true. */
function isDisprovedByHand(view: CheatView, claim: Claim): boolean {
  const isClaimed = (card: Card): boolean => isTrueCard(card, claim.rank);
  const trueCardCount = countWhere(getDeck(view.rules, view.seatCount), isClaimed);
  return countWhere(getHand(view), isClaimed) + claim.cardCount > trueCardCount;
}

/** Tells the truth when it can, and challenges on its own hand's evidence or a rare guess. */
export function chooseEasyMove(view: CheatView, { random }: BotContext): Move {
  const claim = getOpenClaim(view);
  if (claim) {
    const guessRate = (EASY_GUESS_RATE * claim.cardCount) / (view.seatCount - 1);
    const isCertain = isGoingOut(view, claim) || isDisprovedByHand(view, claim);
    return isCertain || sampleBoolean(guessRate, random) ? CHALLENGE_MOVE : PASS_MOVE;
  }
  const rank = chooseRank(view, random);
  const cards = listTrueCards(view, rank);
  const otherCards = excludeItems(getHand(view), cards);
  const canPad = otherCards.length > 1 && cards.length < MAX_CLAIM_SIZE;
  if (cards.length === 0 || (canPad && sampleBoolean(EASY_PADDING_RATE, random))) {
    cards.push(pickRandomItem(otherCards, random));
  }
  return createClaimMove(cards, rank);
}

/** Returns the number of the viewer's turns until `card` is due, if the ranks keep ascending. */
function countTurnsUntilDue(view: CheatView, claimedRank: Rank, card: Card): number {
  const turnCounts = createRange(view.rules.rankOrder.length).map((index) => index + 1);
  const isDue = (turnCount: number): boolean =>
    getRankAfter(view, claimedRank, turnCount * view.seatCount) === getRank(card);
  return turnCounts.find(isDue) ?? Infinity;
}

function chooseHardClaim(view: CheatView, random: Random): Move {
  const rank = chooseRank(view, random);
  const cards = listTrueCards(view, rank);
  const otherCards = excludeItems(getHand(view), cards);
  // A claim that empties the hand is always challenged, so padding must leave a card.
  const canPad = otherCards.length > 1 && cards.length < HARD_MAX_PADDED_SIZE;
  if (cards.length === 0 || (canPad && sampleBoolean(HARD_PADDING_RATE, random))) {
    cards.push(findMaxBy(otherCards, (card) => countTurnsUntilDue(view, rank, card)));
  }
  return createClaimMove(cards, rank);
}

function shouldHardChallenge(view: CheatView, claim: Claim): boolean {
  if (isGoingOut(view, claim)) return true;
  const truthProbability = 1 - estimateLieProbability(view, claim);
  const expectedPickUp = truthProbability * getCards(view, PILE_ZONE).length;
  const isThreat = getSeatHand(view, claim.seatIndex).length <= THREAT_HAND_SIZE;
  const maxPickUp = HARD_MAX_EXPECTED_PICK_UP * (isThreat ? THREAT_RISK_FACTOR : 1);
  return truthProbability < 1 / 2 && expectedPickUp <= maxPickUp;
}

/** Counts the cards that it has seen, and bluffs with the cards that it will need last. */
export function chooseHardMove(view: CheatView, { random }: BotContext): Generator<Move, Move> {
  const claim = getOpenClaim(view);
  if (claim === null) return yieldMove(chooseHardClaim(view, random));
  return yieldMove(shouldHardChallenge(view, claim) ? CHALLENGE_MOVE : PASS_MOVE);
}
