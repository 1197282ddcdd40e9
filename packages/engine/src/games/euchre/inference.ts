// What the bidding tells a seat about the other hands.
import { listPlayedCards } from '../../bots/playLikelihood';
import { HIDDEN_CARD, type Card } from '../../cards/card';
import { createRange, excludeItems, findMinBy } from '../../collections/arrays';
import { isPartner } from '../../mechanics/sideCards';
import { isSecondRound, listBiddableSuits } from '../../mechanics/upcardBidding';
import type { RoundData } from '../../round/round';
import { getNextSeat } from '../../round/seats';
import { STOCK_ZONE, getCards, getHandZone, getSeatHand } from '../../round/zones';
import {
  EASY_LIMITS,
  HARD_LIMITS,
  chooseDiscard,
  estimateTricks,
  type BidLimits,
} from './bidTactics';
import { isDealerStuck } from './legalMoves';
import { getRanking } from './ranking';
import { isSittingOut, type EuchreContract, type EuchreView } from './state';

/** In tricks: how far players' limits for a call scatter around the bots'. */
const LIMIT_SPREAD = 0.15;
/** For a discard that Easy would not have made. */
const ODD_DISCARD_LIKELIHOOD = 0.3;

function estimateCallProbability(trickEstimate: number, limit: number): number {
  return 1 / (1 + Math.exp((limit - trickEstimate) / LIMIT_SPREAD));
}

/** Returns the likelihood that the viewer made `contract`, or passed if that is null. */
function rateBid(view: EuchreView, contract: EuchreContract | null, limits: BidLimits): number {
  const bestEstimate = Math.max(
    ...listBiddableSuits(view).map((suit) => estimateTricks(view, suit)),
  );
  if (!contract) return 1 - estimateCallProbability(bestEstimate, limits.call);
  const estimate = estimateTricks(view, contract.trump);
  const aloneProbability = estimateCallProbability(estimate, limits.alone);
  if (contract.isAlone) return aloneProbability;
  const limit = isDealerStuck(view) ? bestEstimate - 2 * LIMIT_SPREAD : limits.call;
  return estimateCallProbability(estimate, limit) * (1 - aloneProbability);
}

/** Returns the upcard if the dealer has picked it up. Once played, it is the dealer's lowest trump. */
function findTakenUpcard(view: EuchreView): Card | null {
  const { contract, isDiscarding } = view.state;
  if (!contract || isDiscarding || isSecondRound(view)) return null;
  if (isSittingOut(view, view.dealerIndex)) return null;
  const ranking = getRanking(view);
  const knownTrumps = listPlayedCards(view.state, view.dealerIndex)
    .concat(getSeatHand(view, view.dealerIndex))
    .filter((card) => card !== HIDDEN_CARD && ranking.getSuit(card) === contract.trump);
  return knownTrumps.length === 0 ? null : findMinBy(knownTrumps, ranking.getStrength);
}

/** Returns a `SearchStrategy.getLikelihood` for the other seats' passes, call and discard. */
export function createBidLikelihood(view: EuchreView): (world: RoundData) => number {
  const { state, dealerIndex } = view;
  const takenUpcard = findTakenUpcard(view);
  const upcard = takenUpcard ?? getCards(view, STOCK_ZONE).at(-1) ?? HIDDEN_CARD;
  if (upcard === HIDDEN_CARD) return () => 1;

  const bids = createRange(state.passCount + Number(state.contract !== null))
    .map((passCount) => ({ passCount, seatIndex: getNextSeat(view, dealerIndex, passCount + 1) }))
    .filter(({ seatIndex }) => seatIndex !== view.seatIndex)
    .map(({ passCount, seatIndex }) => ({
      pastView: {
        ...view,
        zones: { ...view.zones, [STOCK_ZONE]: [upcard] },
        state: { ...state, passCount },
        seatIndex,
      },
      limits: isPartner(view, seatIndex) ? HARD_LIMITS : EASY_LIMITS,
      contract: passCount === state.passCount ? state.contract : null,
    }));
  const playedCards = createRange(view.seatCount).map((seat) => listPlayedCards(state, seat));

  /** The dealer's discard lies at the bottom of the stock. */
  function listDealtCards(world: RoundData, seatIndex: number): Card[] {
    const cards = getSeatHand(world, seatIndex).concat(playedCards[seatIndex] ?? []);
    if (seatIndex !== dealerIndex || takenUpcard === null) return cards;
    return getCards(world, STOCK_ZONE)
      .slice(0, 1)
      .concat(excludeItems(cards, [takenUpcard]));
  }

  function rateDiscard(world: RoundData): number {
    if (takenUpcard === null || dealerIndex === view.seatIndex) return 1;
    const cards = listDealtCards(world, dealerIndex);
    return chooseDiscard(cards, getRanking(view)) === cards[0] ? 1 : ODD_DISCARD_LIKELIHOOD;
  }

  return (world) =>
    bids.reduce((likelihood, { pastView, contract, limits }) => {
      const zones: RoundData['zones'] = pastView.zones;
      zones[getHandZone(pastView.seatIndex)] = listDealtCards(world, pastView.seatIndex);
      return likelihood * rateBid(pastView, contract, limits);
    }, rateDiscard(world));
}
