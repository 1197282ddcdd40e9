import type { BotContext } from '../../bots/bot';
import { getPointMargin, listCandidates, searchMove } from '../../bots/searchMove';
import { chooseTrickCard } from '../../bots/trickTactics';
import { getRank, type Card, type Suit } from '../../cards/card';
import { excludeItems, findMaxBy, findMinBy, getItem, sumBy } from '../../collections/arrays';
import type { CardRanking } from '../../mechanics/cardRanking';
import { getContract } from '../../mechanics/contract';
import { getPartner, isSameSide } from '../../mechanics/sideCards';
import { createVoidConstraint } from '../../mechanics/trickInference';
import {
  createSuitBid,
  getUpcard,
  isSecondRound,
  listBiddableSuits,
} from '../../mechanics/upcardBidding';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';

import { getHand } from '../../round/zones';
import { createAloneBid, isDealerStuck, listLegalMoves, listPlayableCards } from './legalMoves';
import { createEuchreRanking, getRanking, isLeftBower, isRightBower } from './ranking';
import { applyMove, getPrompt } from './round';
import { getTrickSize, type EuchreView } from './state';

// The tricks that a card can be expected to win.
const RIGHT_BOWER_TRICKS = 1;
const LEFT_BOWER_TRICKS = 0.85;
const TRUMP_ACE_TRICKS = 0.7;
const LOW_TRUMP_TRICKS = 0.55;
const PLAIN_ACE_TRICKS = 0.5;
/** How much of the upcard's worth counts for or against a bidder who is not the dealer. */
const UPCARD_WEIGHT = 0.5;
/** A partner is good for about one trick more. */
const MIN_CALL_TRICKS = 2;
const MIN_ALONE_TRICKS = 3.3;
/** Keeps Hard from calls that only luck in a few playouts would justify. */
const MIN_SEARCH_TRICKS = 1.3;

function estimateCardTricks(card: Card, trump: Suit, ranking: CardRanking): number {
  const isAce = getRank(card) === 'A';
  if (ranking.getSuit(card) !== trump) return isAce ? PLAIN_ACE_TRICKS : 0;
  if (isRightBower(card, trump)) return RIGHT_BOWER_TRICKS;
  if (isLeftBower(card, trump)) return LEFT_BOWER_TRICKS;
  return isAce ? TRUMP_ACE_TRICKS : LOW_TRUMP_TRICKS;
}

/** Keeps trumps and aces, and empties a suit where it can, so as to trump it later. */
function chooseDiscard(hand: readonly Card[], ranking: CardRanking): Card {
  const plainCards = hand.filter((card) => ranking.getSuit(card) !== ranking.trump);
  const losers = plainCards.filter((card) => getRank(card) !== 'A');
  const singletons = losers.filter((card) =>
    hand.every((other) => other === card || ranking.getSuit(other) !== ranking.getSuit(card)),
  );
  const candidates = [singletons, losers, plainCards].find((cards) => cards.length > 0) ?? hand;
  return findMinBy(candidates, ranking.getStrength);
}

function estimateTricks(view: EuchreView, trump: Suit): number {
  const ranking = createEuchreRanking(view.rules, trump);
  const hand = getHand(view);
  const sumTricks = (cards: readonly Card[]): number =>
    sumBy(cards, (card) => estimateCardTricks(card, trump, ranking));
  if (isSecondRound(view)) return sumTricks(hand);
  const upcard = getUpcard(view);
  if (view.seatIndex === view.dealerIndex) {
    return sumTricks([...excludeItems(hand, [chooseDiscard(hand, ranking)]), upcard]);
  }
  const isPartnerDealing = getPartner(view, view.seatIndex) === view.dealerIndex;
  return (
    sumTricks(hand) + (isPartnerDealing ? UPCARD_WEIGHT : -UPCARD_WEIGHT) * sumTricks([upcard])
  );
}

function chooseBid(view: EuchreView): Move {
  const suit = findMaxBy(listBiddableSuits(view), (candidate) => estimateTricks(view, candidate));
  const trickEstimate = estimateTricks(view, suit);
  if (trickEstimate >= MIN_ALONE_TRICKS) return createAloneBid(suit);
  return trickEstimate >= MIN_CALL_TRICKS || isDealerStuck(view) ? createSuitBid(suit) : PASS_MOVE;
}

function chooseCard(view: EuchreView): Card {
  const ranking = getRanking(view);
  if (view.state.isDiscarding) return chooseDiscard(getHand(view), ranking);
  const cards = listPlayableCards(view);
  if (cards.length === 1) return getItem(cards, 0);

  return chooseTrickCard(view, cards, {
    ranking,
    isAlly: (seatIndex) => isSameSide(view, seatIndex, view.seatIndex),
    getValue: () => 0,
    drawsTrumps: isSameSide(view, getContract(view).makerIndex, view.seatIndex),
    trickSize: getTrickSize(view),
  });
}

/** Calls with about two tricks in hand, counting on its partner for the third. */
export function chooseEasyMove(view: EuchreView): Move {
  return view.state.contract ? createPlayMove(chooseCard(view)) : chooseBid(view);
}

function listSearchMoves(view: EuchreView): Move[] {
  return listLegalMoves(view).filter(({ suit, choice }) => {
    const minTricks = choice === undefined ? MIN_SEARCH_TRICKS : MIN_CALL_TRICKS;
    return suit === undefined || estimateTricks(view, suit) >= minTricks;
  });
}

/** Points beyond the target are worthless, so Hard takes no risk for them. */
function listUsefulPoints(view: EuchreView, points: readonly number[]): number[] {
  const targetScore = view.rules.winCondition.targetScore ?? Infinity;
  return points.map((value, index) => Math.min(value, targetScore - getItem(view.scores, index)));
}

export function chooseHardMove(view: EuchreView, context: BotContext): Generator<Move, Move> {
  return searchMove(view, context, {
    candidates: listCandidates(chooseEasyMove(view), listSearchMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: view.state.contract ? createVoidConstraint(view, getRanking(view)) : undefined,
    evaluate: (_round, result) =>
      result ? getPointMargin(view, listUsefulPoints(view, result.points)) : 0,
  });
}
