import type { BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { getSuit, type Card, type CardSuit } from '../../cards/card';
import { countWhere, findMaxBy } from '../../collections/arrays';
import { pickRandomItem } from '../../random/random';
import { createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getCardValue } from '../../rules/rules';
import { getFallbackMove, listCardMoves, listPlayableCards, requiresSuit } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { isWild } from './rules';
import type { CrazyEightsView } from './state';

/** How many penalty points one more card of the same suit in hand outweighs. */
const SUIT_LENGTH_WEIGHT = 5;
const MAX_PLAYOUT_MOVE_COUNT = 120;

function getSuitLength(view: CrazyEightsView, suit: CardSuit): number {
  return countWhere(getHand(view), (card) => getSuit(card) === suit && !isWild(view.rules, card));
}

/** Plays the plain card that `selectCard` returns, else a wild card for its longest suit. */
function chooseMove(view: CrazyEightsView, selectCard: (cards: Card[]) => Card): Move {
  const playableCards = listPlayableCards(view);
  const plainCards = playableCards.filter((card) => !requiresSuit(view, card));
  if (plainCards.length > 0) return createPlayMove(selectCard(plainCards));
  const [wildCard] = playableCards;
  if (wildCard === undefined) return getFallbackMove(view);
  const suit = findMaxBy(view.rules.deck.suits, (candidate) => getSuitLength(view, candidate));
  return { ...createPlayMove(wildCard), suit };
}

/** Plays any card that matches, and saves its wild cards until nothing else does. */
export function chooseEasyMove(view: CrazyEightsView, context: BotContext): Move {
  return chooseMove(view, (cards) => pickRandomItem(cards, context.random));
}

/** Stays in its long suits and sheds costly cards first. */
function choosePlayoutMove(view: CrazyEightsView): Move {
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
    candidates: listCandidates(choosePlayoutMove(view), cardMoves),
    getPrompt,
    applyMove,
    choosePlayoutMove,
    canHold: (seatIndex, card) => getSuit(card) !== view.state.missingSuits[seatIndex],
    maxPlayoutMoveCount: MAX_PLAYOUT_MOVE_COUNT,
  });
}
