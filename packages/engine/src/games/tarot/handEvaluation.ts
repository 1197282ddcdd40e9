// How a bot judges its hand before the play: what to bid, whom to call and what to set aside.
import {
  EXCUSE,
  SUITS,
  filterBySuit,
  getRank,
  getSuit,
  type Card,
  type Suit,
} from '../../cards/card';
import { countWhere, findMaxBy, sortBy, sumBy } from '../../collections/arrays';
import { PASS_MOVE, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getCardValue, getRankStrength } from '../../rules/rules';
import { createBidMove, createCallMove, listCallableCards, listOpenContracts } from './auction';
import { selectDiscard } from './chien';
import { canRiskPetite, estimateMargin } from './handValue';
import { CONTRACTS, type Contract } from './rules';
import { PETIT, type TarotView } from './state';

// A point count. `MIN_STRENGTHS` was calibrated against these weights by self-play.
const HONOUR_WEIGHTS: Partial<Record<string, number>> = { T21: 8, EX: 8, K: 6, Q: 3, N: 2, J: 1 };
const TRUMP_WEIGHT = 2;
const MAJOR_TRUMP_WEIGHT = 2;
const LOWEST_MAJOR_TRUMP: Card = 'T16';
const MAX_PETIT_WEIGHT = 9;
/** The Petit is worth nothing until this many trumps, itself included, protect it. */
const UNPROTECTED_TRUMP_COUNT = 3;
/** Each card of a suit beyond this length weighs as much as a trump. */
const ORDINARY_SUIT_LENGTH = 4;

/** The least hand strength for each of `CONTRACTS`, by seat count. */
const MIN_STRENGTHS: Partial<Record<number, number[]>> = {
  3: [47, 54, 65, 72],
  4: [38, 44, 56, 63],
  5: [30, 35, 46, 53],
};

/** In card points. Easy needs a margin, since it plays a contract less well than Hard. */
const MIN_GARDE_MARGIN = 4;

/** How many cards of suit length one point banked in the écart outweighs. */
const BANKED_POINT_WEIGHT = 2;

function getHandStrength(view: TarotView): number {
  const { rules } = view;
  const hand = getHand(view);
  const trumps = filterBySuit(hand, 'T');
  const majorStrength = getRankStrength(rules, LOWEST_MAJOR_TRUMP);
  const majorCount = countWhere(trumps, (card) => getRankStrength(rules, card) >= majorStrength);
  const protectorCount = trumps.length + (hand.includes(EXCUSE) ? 1 : 0) - UNPROTECTED_TRUMP_COUNT;
  const petitWeight = Math.min(MAX_PETIT_WEIGHT, Math.max(0, protectorCount * TRUMP_WEIGHT));
  const longCardCount = sumBy(SUITS, (suit) =>
    Math.max(0, filterBySuit(hand, suit).length - ORDINARY_SUIT_LENGTH),
  );
  return (
    sumBy(hand, (card) => HONOUR_WEIGHTS[getRank(card)] ?? 0) +
    TRUMP_WEIGHT * (trumps.length + longCardCount) +
    MAJOR_TRUMP_WEIGHT * majorCount +
    (hand.includes(PETIT) ? petitWeight : 0)
  );
}

/** Lists the contracts that the viewer's hand justifies. */
export function listJustifiedContracts(view: TarotView): Contract[] {
  const strength = getHandStrength(view);
  const minStrengths = MIN_STRENGTHS[view.seatCount] ?? [];
  return CONTRACTS.filter((_contract, index) => strength >= (minStrengths[index] ?? Infinity));
}

function chooseContract(view: TarotView): Contract | undefined {
  const contract = listJustifiedContracts(view).at(-1);
  if (contract === 'gardeSans' || contract === 'gardeContre') return contract;
  if (estimateMargin(view) >= MIN_GARDE_MARGIN) return 'garde';
  return contract !== undefined || canRiskPetite(view) ? 'petite' : undefined;
}

export function chooseBid(view: TarotView): Move {
  const contract = chooseContract(view);
  const isOpen = contract !== undefined && listOpenContracts(view).includes(contract);
  return isOpen ? createBidMove(contract) : PASS_MOVE;
}

/** Calls a card that it lacks, in the suit where its own court cards gain most from it. */
export function chooseCall(view: TarotView): Move {
  const hand = getHand(view);
  return createCallMove(
    findMaxBy(listCallableCards(view), ({ rank, suit }) =>
      hand.includes(rank + suit)
        ? -1
        : sumBy(filterBySuit(hand, suit), (card) => getCardValue(view.rules, card)),
    ),
  );
}

/**
 * Banks court cards and empties short suits, but keeps a queen that is beside its king. The
 * cards of `firstSuit`, if given, go before all others.
 */
export function chooseDiscard(view: TarotView, firstSuit?: Suit): Move {
  const { rules } = view;
  const hand = getHand(view);
  const orderedHand = sortBy(hand, (card) => {
    const suit = getSuit(card);
    if (suit === 'T') return getRankStrength(rules, card);
    const value = getCardValue(rules, card);
    if (suit === firstSuit) return -hand.length - value;
    const isBesideKing = hand.includes(`K${suit}`);
    if (isBesideKing && getRank(card) === 'Q') return hand.length;
    return filterBySuit(hand, suit).length + (isBesideKing ? 1 : 0) - BANKED_POINT_WEIGHT * value;
  });
  return selectDiscard(view, orderedHand);
}
