import type { BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { getSuit, type Card, type CardSuit } from '../../cards/card';
import { countWhere, findMaxBy } from '../../collections/arrays';
import { isPlayedToGoOut } from '../../mechanics/roundGoal';
import { pickRandomItem } from '../../random/random';
import { createPlayMove, type Move } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getHand, getSeatHand } from '../../round/zones';
import { getCardValue } from '../../rules/rules';
import { getFallbackMove, listCardMoves, listPlayableCards, requiresSuit } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { isWild } from './rules';
import type { CrazyEightsView } from './state';

/** How many penalty points one more card of the same suit in hand outweighs. */
const SUIT_LENGTH_WEIGHT = 5;
/** In points. A smaller gain over the heuristic's move is mostly sampling noise. */
const MIN_ADVANTAGE = 1;
const MAX_PLAYOUT_MOVE_COUNT = 120;

function getSuitLength(view: CrazyEightsView, suit: CardSuit): number {
  return countWhere(getHand(view), (card) => getSuit(card) === suit && !isWild(view.rules, card));
}

function createWildMove(view: CrazyEightsView, card: Card): Move {
  const suit = findMaxBy(view.rules.deck.suits, (candidate) => getSuitLength(view, candidate));
  return { ...createPlayMove(card), suit };
}

/** Plays the plain card that `selectCard` returns, else a wild card for its longest suit. */
function chooseMove(view: CrazyEightsView, selectCard: (cards: Card[]) => Card): Move {
  const playableCards = listPlayableCards(view);
  const plainCards = playableCards.filter((card) => !requiresSuit(view, card));
  if (plainCards.length > 0) return createPlayMove(selectCard(plainCards));
  const [wildCard] = playableCards;
  return wildCard === undefined ? getFallbackMove(view) : createWildMove(view, wildCard);
}

/** Plays any card that matches, and saves its wild cards until nothing else does. */
export function chooseEasyMove(view: CrazyEightsView, context: BotContext): Move {
  return chooseMove(view, (cards) => pickRandomItem(cards, context.random));
}

/** Returns a wild card to shed, if another seat may go out before the viewer can play them all. */
function findUrgentWildCard(view: CrazyEightsView): Card | undefined {
  const hand = getHand(view);
  const wildCount = countWhere(hand, (card) => isWild(view.rules, card));
  if (wildCount === 0 || isPlayedToGoOut(view.rules)) return undefined;
  const isThreat = (seatIndex: number): boolean => {
    const cardCount = getSeatHand(view, seatIndex).length;
    return seatIndex !== view.seatIndex && cardCount <= wildCount && cardCount < hand.length;
  };
  if (!listSeats(view).some(isThreat)) return undefined;
  return listPlayableCards(view).find((card) => requiresSuit(view, card));
}

/** Stays in its long suits, sheds costly cards first and avoids being caught with a wild card. */
function chooseHeuristicMove(view: CrazyEightsView): Move {
  const wildCard = findUrgentWildCard(view);
  if (wildCard !== undefined) return createWildMove(view, wildCard);
  return chooseMove(view, (cards) =>
    findMaxBy(
      cards,
      (card) =>
        SUIT_LENGTH_WEIGHT * getSuitLength(view, getSuit(card)) + getCardValue(view.rules, card),
    ),
  );
}

export function chooseHardMove(view: CrazyEightsView, context: BotContext): Generator<Move, Move> {
  const cardMoves = listPlayableCards(view).flatMap((card) => listCardMoves(view, card));
  return searchMove(view, context, {
    candidates: listCandidates(chooseHeuristicMove(view), cardMoves),
    getPrompt,
    applyMove,
    minAdvantage: isPlayedToGoOut(view.rules) ? 0 : MIN_ADVANTAGE,
    choosePlayoutMove: (playoutView) =>
      playoutView.seatIndex === view.seatIndex
        ? chooseHeuristicMove(playoutView)
        : chooseEasyMove(playoutView, context),
    canHold: (seatIndex, card) => getSuit(card) !== view.state.missingSuits[seatIndex],
    maxPlayoutMoveCount: MAX_PLAYOUT_MOVE_COUNT,
  });
}
