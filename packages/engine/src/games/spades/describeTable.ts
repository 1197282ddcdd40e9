import { getItem } from '../../collections/arrays';
import { getBid, isBidding, sumBids } from '../../mechanics/trickBidding';
import { countTricks } from '../../mechanics/tricks';
import { getPartner } from '../../mechanics/sideCards';
import type { Message } from '../../round/message';
import { getSeatSide, isSpectator, listSeats } from '../../round/seats';
import { getCards, getHand } from '../../round/zones';
import {
  describeIdleHand,
  describeSelectableHand,
  markCards,
  sortBySuit,
} from '../../table/describeHand';
import { describeTrickPlay, describeTrump } from '../../table/describeTrick';
import { describeTrickBidControls } from '../../table/describeTrickBidding';
import { describeTrickGoal } from '../../table/describeTrickGoal';
import type { SeatDescription, Selection, TableDescription } from '../../table/tableDescription';
import { estimateBid } from './bidTactics';
import { LOOK_MOVE, NIL_MOVE, createExchangeMove, getMaxBid, validateMove } from './legalMoves';
import { EXCHANGE_CARD_COUNT } from './rules';
import {
  describeBid,
  getContractProgress,
  getRanking,
  getUnseenZone,
  hasUnseenCards,
  isExchanging,
  isNil,
  type SpadesView,
} from './state';

const BLIND_NIL_DECISION: Partial<TableDescription> = {
  question: { code: 'blindNilQuestion' },
  instruction: { code: 'blindNilHint' },
  buttons: [
    { label: { code: 'blindNil' }, move: NIL_MOVE },
    { label: { code: 'lookAtCards' }, move: LOOK_MOVE, isPrimary: true },
  ],
};

function describeContract(view: SpadesView): Message[] {
  if (isSpectator(view)) return [];
  const teamIndex = getSeatSide(view, view.seatIndex);
  const { bid, trickCount, bagCount } = getContractProgress(view, teamIndex, countTricks(view));
  const bags = { code: 'bagCount', value: getItem(view.state.bags, teamIndex) + bagCount };
  if (isBidding(view) || bid === 0) return [bags];
  return [{ code: trickCount < bid ? 'tricksNeeded' : 'bidMade', value: bid - trickCount }, bags];
}

/** The header holds two facts, so an unusual trump takes the position of the bags. */
function describeStatus(view: SpadesView): Message[] {
  const ranking = getRanking(view);
  const contract = describeContract(view);
  return ranking.trump === 'S' ? contract : [describeTrump(ranking), ...contract.slice(0, 1)];
}

function describeBiddingSeat(view: SpadesView, seatIndex: number): SeatDescription {
  const bid = getItem(view.state.bids, seatIndex);
  if (bid !== null) return { bubble: describeBid(view, seatIndex, bid) };
  const unseenCount = getCards(view, getUnseenZone(seatIndex)).length;
  return unseenCount > 0 ? { cardCount: unseenCount } : {};
}

function describeBidDecision(view: SpadesView, selection: Selection): Partial<TableDescription> {
  if (hasUnseenCards(view, view.seatIndex)) return BLIND_NIL_DECISION;
  const maxBid = getMaxBid(view);
  return {
    ...describeTrickBidControls(selection, {
      maxBid,
      suggestedBid: estimateBid(view),
      zeroLabel: { code: 'nil' },
    }),
    instruction: { code: 'bidSoFar', value: sumBids(view), total: getHand(view).length },
  };
}

function describeBidding(view: SpadesView, selection: Selection): TableDescription {
  const { seatIndex } = view;
  const isBlind = hasUnseenCards(view, seatIndex);
  return {
    status: describeStatus(view),
    seats: listSeats(view).map((index) => describeBiddingSeat(view, index)),
    areas: [{ kind: 'row', zoneId: getUnseenZone(seatIndex) }],
    showsDealer: true,
    caption: isBlind ? { code: 'cardsUnseen' } : undefined,
    hand: describeIdleHand(sortBySuit(getHand(view), getRanking(view))),
    ...(view.state.currentSeatIndex === seatIndex ? describeBidDecision(view, selection) : {}),
  };
}

function describePlayingSeats(view: SpadesView): SeatDescription[] {
  return countTricks(view).map((trickCount, seatIndex) => {
    const bid = getBid(view, seatIndex);
    if (!isNil(view, seatIndex)) {
      return { note: { code: 'tricksOfBid', value: trickCount, total: bid } };
    }
    return { note: trickCount > 0 ? { code: 'nilFailed' } : describeBid(view, seatIndex, bid) };
  });
}

function describeExchange(view: SpadesView, selection: Selection): Partial<TableDescription> {
  const cards = sortBySuit(getHand(view), getRanking(view));
  const seatIndex = getItem(view.state.exchangingSeatIndexes, 0);
  const count = EXCHANGE_CARD_COUNT;
  if (seatIndex !== view.seatIndex) {
    const caption = { code: 'isExchanging', seatIndex, count };
    return { caption, instruction: undefined, hand: describeIdleHand(cards) };
  }
  const move = createExchangeMove(selection.cards);
  return {
    instruction: { code: 'chooseExchangeCards', count, seatIndex: getPartner(view, seatIndex) },
    hand: describeSelectableHand(cards, count),
    buttons: [{ label: { code: 'exchangeCards', count }, move, isPrimary: true }],
  };
}

export function describeTable(view: SpadesView, selection: Selection): TableDescription {
  if (isBidding(view)) return describeBidding(view, selection);
  const description = describeTrickGoal(view, getRanking(view), {
    ...describeTrickPlay(view, getRanking(view), validateMove),
    status: describeStatus(view),
    seats: describePlayingSeats(view),
    ...(isExchanging(view) ? describeExchange(view, selection) : {}),
  });
  const isFirstTrick = view.state.completedTricks.length === 0;
  const receivedCards = isFirstTrick ? view.privateStates[view.seatIndex] : null;
  return { ...description, hand: markCards(description.hand, receivedCards ?? []) };
}
