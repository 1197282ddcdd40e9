import {
  estimateDiscardRisk,
  listDiscardCandidates,
  searchDiscard,
  type DiscardModel,
} from '../../bots/meldTactics';
import { listUnknownCards } from '../../bots/sampleRound';
import type { Card } from '../../cards/card';
import { excludeItems, findMaxBy, getItem, sumBy } from '../../collections/arrays';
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

function improvesMelds(view: GinView, card: Card): boolean {
  return getMinDeadwood(view.rules, [...getHand(view), card]) <= getDeadwoodAfter(view, []);
}

/** A discard lowers the least deadwood by at most its value, which rules most hands out at once. */
function isKnockOutOfReach(view: GinView, cards: readonly Card[]): boolean {
  const maxValue = Math.max(...cards.map((card) => getCardValue(view.rules, card)));
  return getMinDeadwood(view.rules, cards) - maxValue > getKnockLimit(view);
}

/** Says whether swapping `card` in would bring the hand within the knock limit. */
function enablesKnock(view: GinView, card: Card): boolean {
  const hand = getHand(view);
  const canKnockWith = (cards: readonly Card[]): boolean =>
    getMinDeadwood(view.rules, cards) <= getKnockLimit(view);
  if (canKnockWith(hand) || isKnockOutOfReach(view, [...hand, card])) return false;
  return hand.some((discard) => canKnockWith([...excludeItems(hand, [discard]), card]));
}

/** In the middle of the stock, waiting for gin or an undercut pays more than a knock. */
function isKnockTimely(view: GinView): boolean {
  const stockSize = getCards(view, STOCK_ZONE).length;
  const targetScore = view.rules.winCondition.targetScore ?? Infinity;
  const winsMatch = getItem(view.scores, view.seatIndex) + TYPICAL_KNOCK_POINTS >= targetScore;
  return winsMatch || stockSize >= EARLY_STOCK_SIZE || stockSize <= LATE_STOCK_SIZE;
}

function listDiscards(view: GinView): Card[] {
  const { deadwood } = findBestArrangement(view.rules, getHand(view));
  return listDiscardCandidates(view, deadwood);
}

function findKnockMove(view: GinView): Move | null {
  if (isKnockOutOfReach(view, getHand(view))) return null;
  const move = createKnockMove(findBestDiscard(view));
  return validateMove(view, move) === null ? move : null;
}

function createDiscardModel(view: GinView, isPlayingForGin: boolean): DiscardModel {
  const { rules } = view;
  const runRanks = rules.rankOrder;
  const unknownCards = listUnknownCards(view);
  const cardCost = isPlayingForGin ? GIN_CARD_COST : 0;
  return {
    runRanks,
    hand: getHand(view),
    unknownCards,
    drawCount: DRAWS_PER_STOCK_CARD * getCards(view, STOCK_ZONE).length,
    getHandCost: (cards) =>
      sumBy(
        findBestArrangement(rules, cards).deadwood,
        (card) => cardCost + getCardValue(rules, card),
      ),
    getRiskCost: (card) => RISK_WEIGHT * estimateDiscardRisk(view, runRanks, card, unknownCards),
  };
}

function chooseDraw(view: GinView, shouldTake: (upcard: Card) => boolean): Move {
  const { phase } = view.state;
  const upcard = getTopCard(view, DISCARD_ZONE);
  if (phase !== 'stockOnly' && upcard && shouldTake(upcard)) return TAKE_DISCARD_MOVE;
  return phase === 'upcardOffer' ? PASS_MOVE : DRAW_STOCK_MOVE;
}

/** Takes a card that melds, discards its highest deadwood and knocks as soon as it can. */
export function chooseEasyMove(view: GinView): Move {
  if (view.state.phase === 'layOff') return SHOW_HAND_MOVE;
  if (!view.state.hasDrawn) return chooseDraw(view, (card) => improvesMelds(view, card));
  if (validateMove(view, BIG_GIN_MOVE) === null) return BIG_GIN_MOVE;
  return (
    findKnockMove(view) ??
    createPlayMove(findMaxBy(listDiscards(view), (card) => getCardValue(view.rules, card)))
  );
}

/** Counts the cards that would help it, avoids feeding the opponent and times its knock. */
export function* chooseHardMove(view: GinView): Generator<Move, Move> {
  if (view.state.phase === 'layOff') return SHOW_HAND_MOVE;
  if (!view.state.hasDrawn) {
    return chooseDraw(view, (card) => improvesMelds(view, card) || enablesKnock(view, card));
  }
  if (validateMove(view, BIG_GIN_MOVE) === null) return BIG_GIN_MOVE;
  const knockMove = findKnockMove(view);
  const isGin = knockMove !== null && getDeadwoodAfter(view, knockMove.cards) === 0;
  if (knockMove && (isGin || isKnockTimely(view))) return knockMove;
  return yield* searchDiscard(listDiscards(view), createDiscardModel(view, knockMove !== null));
}
