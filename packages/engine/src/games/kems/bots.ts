import { yieldMove, type BotContext } from '../../bots/bot';
import { filterByRank, getRank, isJoker, type Card, type Rank } from '../../cards/card';
import { findMaxBy, findMinBy, getItem, sumBy } from '../../collections/arrays';
import { getPartner } from '../../mechanics/sideCards';
import { pickRandomItem, sampleBoolean, type Random } from '../../random/random';
import { PASS_MOVE, type Move } from '../../round/move';
import { getCards, getHand } from '../../round/zones';
import { countProvenCards, isRankLive, listKnownCards } from './cardTracking';
import { COUNTER_MOVE, KEMS_MOVE, canSwap, createGestureMove, createSwapMove } from './legalMoves';
import {
  CENTER_ZONE,
  GESTURES,
  getSignal,
  hasFourOfAKind,
  isChoosingSignals,
  listOpponents,
  type KemsView,
} from './state';

interface BotProfile {
  /** The probability of a counter-Kems, by the number of matching cards seen in the hand. */
  counterRates: readonly number[];
  /** The probability of a decoy gesture in place of a pass. */
  decoyRate: number;
  /** Whether the bot leaves alone the ranks that other seats are seen to collect. */
  tracksOtherHands: boolean;
}

const EASY_PROFILE: BotProfile = {
  counterRates: [0, 0, 0, 0.1, 0.2],
  decoyRate: 0.04,
  tracksOtherHands: false,
};
const HARD_PROFILE: BotProfile = {
  counterRates: [0, 0, 0.2, 0.8, 1],
  decoyRate: 0.08,
  tracksOtherHands: true,
};

/** Without in-app signals: the probability of a Kems call, by the partner's matching cards seen. */
const UNSIGNALLED_CALL_RATES = [0, 0, 0.02, 0.5, 1];
/** A card in hand is safe from other seats, so it counts for more than one in the centre. */
const HAND_CARD_WEIGHT = 1.1;
const COLLECTED_CARD_COUNT = 2;

function isCollectedElsewhere(view: KemsView, rank: Rank): boolean {
  const seatIndexes = [getPartner(view, view.seatIndex), ...listOpponents(view, view.seatIndex)];
  return seatIndexes.some(
    (index) => filterByRank(listKnownCards(view, index), rank).length >= COLLECTED_CARD_COUNT,
  );
}

/** Values a rank by the cards of it within reach, which the viewer's own swaps do not change. */
function getCardWorth(view: KemsView, card: Card, profile: BotProfile): number {
  if (isJoker(card)) return Infinity;
  const rank = getRank(card);
  if (!isRankLive(view, rank)) return 0;
  if (profile.tracksOtherHands && isCollectedElsewhere(view, rank)) return 0;
  const handCount = filterByRank(getHand(view), rank).length;
  return HAND_CARD_WEIGHT * handCount + filterByRank(getCards(view, CENTER_ZONE), rank).length;
}

function findSwap(view: KemsView, profile: BotProfile): Move | null {
  const getWorth = (card: Card): number => getCardWorth(view, card, profile);
  const handCard = findMinBy(getHand(view), getWorth);
  const centerCard = findMaxBy(getCards(view, CENTER_ZONE), getWorth);
  const isGain = getWorth(centerCard) > getWorth(handCard);
  return isGain && canSwap(view) ? createSwapMove(handCard, centerCard) : null;
}

function shouldCallKems(view: KemsView, random: Random): boolean {
  const partnerIndex = getPartner(view, view.seatIndex);
  const signal = getSignal(view);
  if (signal) return getItem(view.state.recentGestures, partnerIndex).includes(signal);
  return sampleBoolean(UNSIGNALLED_CALL_RATES[countProvenCards(view, partnerIndex)] ?? 1, random);
}

/** Suspects an opponent who has gathered one rank in plain sight and then made a gesture. */
function shouldCounter(view: KemsView, profile: BotProfile, random: Random): boolean {
  const suspectIndexes = listOpponents(view, view.seatIndex).filter(
    (index) =>
      view.rules.options.realLifeSignals || getItem(view.state.recentGestures, index).length > 0,
  );
  const getRate = (index: number): number =>
    profile.counterRates[countProvenCards(view, index)] ?? 1;
  return sampleBoolean(sumBy(suspectIndexes, getRate), random);
}

/** A bot gestures at most once in a layout, so it repeats an unnoticed signal in the next. */
function findGestureMove(view: KemsView, profile: BotProfile, random: Random): Move | null {
  const signal = getSignal(view);
  if (signal === null || getItem(view.state.gestureCounts, view.seatIndex) > 0) return null;
  if (hasFourOfAKind(view, view.seatIndex)) return createGestureMove(signal);
  if (!sampleBoolean(profile.decoyRate, random)) return null;
  const decoys = GESTURES.filter((gesture) => gesture !== signal);
  return createGestureMove(pickRandomItem(decoys, random));
}

function chooseMove(view: KemsView, profile: BotProfile, random: Random): Move {
  if (isChoosingSignals(view)) {
    return createGestureMove(getSignal(view) ?? pickRandomItem(GESTURES, random));
  }
  if (shouldCallKems(view, random)) return KEMS_MOVE;
  if (shouldCounter(view, profile, random)) return COUNTER_MOVE;
  if (view.state.passedSeatIndexes.includes(view.seatIndex)) return PASS_MOVE;
  return findSwap(view, profile) ?? findGestureMove(view, profile, random) ?? PASS_MOVE;
}

export function chooseEasyMove(view: KemsView, { random }: BotContext): Move {
  return chooseMove(view, EASY_PROFILE, random);
}

export function chooseHardMove(view: KemsView, { random }: BotContext): Generator<Move, Move> {
  return yieldMove(chooseMove(view, HARD_PROFILE, random));
}
