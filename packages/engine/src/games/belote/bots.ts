import { chooseBeloteCard, createBeloteConstraint, rateBeloteHand } from '../../bots/beloteTactics';
import type { BotContext } from '../../bots/bot';
import { listCandidates, searchMove } from '../../bots/searchMove';
import type { Suit } from '../../cards/card';
import { findMaxBy } from '../../collections/arrays';
import { listPlayableCards } from '../../mechanics/belotePlay';
import { createSuitBid, getUpcard, listBiddableSuits } from '../../mechanics/upcardBidding';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { getHand, getSeatHand } from '../../round/zones';
import { applyMove, getPrompt } from './round';
import type { BeloteRound, BeloteView } from './state';

/** The rating of three trumps to the jack, or of the jack and the nine. */
const MIN_TAKING_RATING = 49;
/** How far below `MIN_TAKING_RATING` the Hard bot still searches a suit. */
const SEARCH_RATING_MARGIN = 12;
const MIN_ADVANTAGE_POINTS = 2;

function rateSuit(view: BeloteView, suit: Suit): number {
  return rateBeloteHand(view.rules, [...getHand(view), getUpcard(view)], suit);
}

/** Takes with a sound trump holding, and always announces its declarations. */
export function chooseEasyMove(view: BeloteView): Move {
  if (view.state.contract) return createPlayMove(chooseBeloteCard(view));
  const suit = findMaxBy(listBiddableSuits(view), (candidate) => rateSuit(view, candidate));
  return rateSuit(view, suit) >= MIN_TAKING_RATING ? createSuitBid(suit) : PASS_MOVE;
}

function listSearchMoves(view: BeloteView): Move[] {
  if (view.state.contract) return listPlayableCards(view).map(createPlayMove);
  const suits = listBiddableSuits(view).filter(
    (suit) => rateSuit(view, suit) >= MIN_TAKING_RATING - SEARCH_RATING_MARGIN,
  );
  return [PASS_MOVE, ...suits.map(createSuitBid)];
}

/** Says whether the taker's hand, with the cards that it has played, was worth taking on. */
function isTakerPlausible(world: BeloteRound): boolean {
  const { contract, completedTricks, trick } = world.state;
  if (!contract) return true;
  const playedCards = [...completedTricks, trick].flatMap(({ cards, seatIndexes }) =>
    cards.filter((_card, index) => seatIndexes[index] === contract.takerIndex),
  );
  const hand = [...getSeatHand(world, contract.takerIndex), ...playedCards];
  return rateBeloteHand(world.rules, hand, contract.trump) >= MIN_TAKING_RATING;
}

export function chooseHardMove(view: BeloteView, context: BotContext): Generator<Move, Move> {
  return searchMove(view, context, {
    candidates: listCandidates(chooseEasyMove(view), listSearchMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    minAdvantage: MIN_ADVANTAGE_POINTS,
    isPlausible: view.state.contract?.takerIndex === view.seatIndex ? undefined : isTakerPlausible,
    canHold: view.state.contract ? createBeloteConstraint(view) : undefined,
  });
}
