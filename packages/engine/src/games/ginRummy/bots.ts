import { yieldMove } from '../../bots/bot';
import {
  estimateDiscardRisk,
  getExpectedGain,
  listDiscardCandidates,
} from '../../bots/meldTactics';
import { listUnknownCards } from '../../bots/sampleRound';
import type { Card } from '../../cards/card';
import { excludeItems, findMaxBy, findMinBy, getItem, sumBy } from '../../collections/arrays';
import { findBestArrangement, getMinDeadwood } from '../../mechanics/meldArrangement';
import { DRAW_STOCK_MOVE, TAKE_DISCARD_MOVE } from '../../mechanics/meldTurn';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { DISCARD_ZONE, STOCK_ZONE, getCards, getHand, getTopCard } from '../../round/zones';
import { getCardValue } from '../../rules/rules';
import { findBestDiscard, getDeadwoodAfter } from './deadwood';
import { BIG_GIN_MOVE, SHOW_HAND_MOVE, createKnockMove, validateMove } from './legalMoves';
import { getKnockLimit, type GinView } from './state';

/** The draws over which a partial meld may pay off, for each card in the stock. */
const DRAWS_PER_STOCK_CARD = 0.18;
/** The deadwood that Hard accepts to avoid completing one meld for the opponent. */
const RISK_WEIGHT = 8;
/** With this many cards in the stock, the opponent still holds much deadwood. */
const EARLY_STOCK_SIZE = 26;
/** With this many cards in the stock, the deal is about to be void. */
const LATE_STOCK_SIZE = 6;
/** What a plain knock usually scores. */
const TYPICAL_KNOCK_POINTS = 10;
/** The extra cost of each deadwood card to a hand that plays for gin. */
const GIN_CARD_COST = 5;

interface Tactics {
  shouldTake(view: GinView, upcard: Card): boolean;
  /** Decides a legal knock that is not gin. */
  shouldKnock(view: GinView): boolean;
  chooseDiscard(view: GinView, candidates: readonly Card[]): Card;
}

function improvesMelds(view: GinView, card: Card): boolean {
  return getMinDeadwood(view.rules, [...getHand(view), card]) <= getDeadwoodAfter(view, []);
}

/** Says whether swapping `card` in would bring the hand within the knock limit. */
function enablesKnock(view: GinView, card: Card): boolean {
  const hand = getHand(view);
  const canKnockWith = (cards: readonly Card[]): boolean =>
    getMinDeadwood(view.rules, cards) <= getKnockLimit(view);
  if (canKnockWith(hand)) return false;
  return hand.some((discard) => canKnockWith([...excludeItems(hand, [discard]), card]));
}

/** In the middle of the stock, waiting for gin or an undercut pays more than a knock. */
function isKnockTimely(view: GinView): boolean {
  const stockSize = getCards(view, STOCK_ZONE).length;
  const targetScore = view.rules.winCondition.targetScore ?? Infinity;
  const winsMatch = getItem(view.scores, view.seatIndex) + TYPICAL_KNOCK_POINTS >= targetScore;
  return winsMatch || stockSize >= EARLY_STOCK_SIZE || stockSize <= LATE_STOCK_SIZE;
}

function chooseHardDiscard(view: GinView, candidates: readonly Card[]): Card {
  const { rules } = view;
  const unknownCards = listUnknownCards(view);
  const drawCount = DRAWS_PER_STOCK_CARD * getCards(view, STOCK_ZONE).length;
  const isPlayingForGin = getDeadwoodAfter(view, [findBestDiscard(view)]) <= getKnockLimit(view);
  const cardCost = isPlayingForGin ? GIN_CARD_COST : 0;
  const getCost = (cards: readonly Card[]): number =>
    sumBy(
      findBestArrangement(rules, cards).deadwood,
      (card) => cardCost + getCardValue(rules, card),
    );
  return findMinBy(candidates, (card) => {
    const keptCards = excludeItems(getHand(view), [card]);
    const gain = getExpectedGain(rules.rankOrder, keptCards, unknownCards, getCost);
    const risk = estimateDiscardRisk(view, rules.rankOrder, card, unknownCards);
    return getCost(keptCards) - drawCount * gain + RISK_WEIGHT * risk;
  });
}

const EASY_TACTICS: Tactics = {
  shouldTake: improvesMelds,
  shouldKnock: () => true,
  chooseDiscard: (view, cards) => findMaxBy(cards, (card) => getCardValue(view.rules, card)),
};

const HARD_TACTICS: Tactics = {
  shouldTake: (view, card) => improvesMelds(view, card) || enablesKnock(view, card),
  shouldKnock: isKnockTimely,
  chooseDiscard: chooseHardDiscard,
};

function chooseDraw(view: GinView, tactics: Tactics): Move {
  const { phase } = view.state;
  const upcard = getTopCard(view, DISCARD_ZONE);
  if (phase !== 'stockOnly' && upcard && tactics.shouldTake(view, upcard)) return TAKE_DISCARD_MOVE;
  return phase === 'upcardOffer' ? PASS_MOVE : DRAW_STOCK_MOVE;
}

function chooseMove(view: GinView, tactics: Tactics): Move {
  if (view.state.phase === 'layOff') return SHOW_HAND_MOVE;
  if (!view.state.hasDrawn) return chooseDraw(view, tactics);
  if (validateMove(view, BIG_GIN_MOVE) === null) return BIG_GIN_MOVE;

  const knockMove = createKnockMove(findBestDiscard(view));
  const isGin = getDeadwoodAfter(view, knockMove.cards) === 0;
  if (isGin || (!validateMove(view, knockMove) && tactics.shouldKnock(view))) return knockMove;
  const { deadwood } = findBestArrangement(view.rules, getHand(view));
  return createPlayMove(tactics.chooseDiscard(view, listDiscardCandidates(view, deadwood)));
}

/** Takes a card that melds, discards its highest deadwood and knocks as soon as it can. */
export function chooseEasyMove(view: GinView): Move {
  return chooseMove(view, EASY_TACTICS);
}

/** Counts the cards that would help it, avoids feeding the opponent and times its knock. */
export function chooseHardMove(view: GinView): Generator<Move, Move> {
  return yieldMove(chooseMove(view, HARD_TACTICS));
}
