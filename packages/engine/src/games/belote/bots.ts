import { getRatingScale, rateBeloteHand } from '../../bots/beloteBidTactics';
import {
  chooseBeloteCard,
  createBeloteConstraint,
  listBeloteCandidates,
} from '../../bots/beloteTactics';
import type { BotContext } from '../../bots/bot';
import { listPlayedCards } from '../../bots/playLikelihood';
import { listCandidates, searchMove } from '../../bots/searchMove';
import type { Suit } from '../../cards/card';
import { findMaxBy } from '../../collections/arrays';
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
/** The five cards of the first deal, and the upcard. */
const STANDARD_CARD_COUNT = 6;

/** Raises the ratings of a custom game whose hands are too weak to reach the limit. */
function rateSuit(view: BeloteView, suit: Suit): number {
  const cards = [...getHand(view), getUpcard(view)];
  const scale = Math.max(1, getRatingScale(view, cards.length, STANDARD_CARD_COUNT));
  return scale * rateBeloteHand(view.rules, cards, suit);
}

/** Takes with a sound trump holding, and always announces its declarations. */
export function chooseEasyMove(view: BeloteView): Move {
  if (view.state.contract) return createPlayMove(chooseBeloteCard(view));
  const suit = findMaxBy(listBiddableSuits(view), (candidate) => rateSuit(view, candidate));
  return rateSuit(view, suit) >= MIN_TAKING_RATING ? createSuitBid(suit) : PASS_MOVE;
}

function listBidCandidates(view: BeloteView): Move[] {
  const suits = listBiddableSuits(view).filter(
    (suit) => rateSuit(view, suit) >= MIN_TAKING_RATING - SEARCH_RATING_MARGIN,
  );
  return listCandidates(chooseEasyMove(view), [PASS_MOVE, ...suits.map(createSuitBid)]);
}

/** Accepts a world if the taker's hand, with the cards that it has played, was worth taking on. */
function createTakerLikelihood(view: BeloteView): ((world: BeloteRound) => number) | undefined {
  const { contract } = view.state;
  if (!contract || contract.takerIndex === view.seatIndex) return undefined;
  const playedCards = listPlayedCards(view.state, contract.takerIndex);
  return (world) => {
    const hand = playedCards.concat(getSeatHand(world, contract.takerIndex));
    return rateBeloteHand(view.rules, hand, contract.trump) >= MIN_TAKING_RATING ? 1 : 0;
  };
}

export function chooseHardMove(view: BeloteView, context: BotContext): Generator<Move, Move> {
  const isPlaying = view.state.contract !== null;
  return searchMove(view, context, {
    candidates: isPlaying ? listBeloteCandidates(view) : listBidCandidates(view),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    minAdvantage: MIN_ADVANTAGE_POINTS,
    getLikelihood: createTakerLikelihood(view),
    canHold: isPlaying ? createBeloteConstraint(view) : undefined,
  });
}
