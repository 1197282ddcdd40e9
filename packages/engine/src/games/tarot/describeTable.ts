import type { Message } from '../../round/message';
import { listSeats } from '../../round/seats';
import { getHand } from '../../round/zones';
import { describeIdleHand, sortBySuit } from '../../table/describeHand';
import { describeTrickPlay } from '../../table/describeTrick';
import type {
  SeatDescription,
  Selection,
  SpreadArea,
  TableDescription,
} from '../../table/tableDescription';
import { describeDecision } from './describeDecision';
import { validateMove } from './legalMoves';
import { CHIEN_ZONE, SHOWN_ZONE, getRanking, holdsCalledCard, type TarotView } from './state';

const CHIEN_AREA: SpreadArea = { kind: 'meld', zoneId: CHIEN_ZONE };
const SHOWN_AREA: SpreadArea = { kind: 'meld', zoneId: SHOWN_ZONE };

const WAITING_CAPTIONS = {
  calling: { code: 'isCalling' },
  discarding: { code: 'isDiscarding' },
};

function describeStatus(view: TarotView): Message[] {
  const { phase, winningBid, calledCard, isSlamAnnounced } = view.state;
  if (phase === 'bidding' || winningBid === null) return [{ code: 'bidding' }];
  const contract = { code: winningBid.contract };
  if (isSlamAnnounced) return [contract, { code: 'slam' }];
  return calledCard ? [contract, { code: 'calledCard', ...calledCard }] : [contract];
}

function describeSeat(view: TarotView, seatIndex: number): SeatDescription {
  const { phase, bids, winningBid, calledSeatIndex } = view.state;
  if (phase === 'bidding') {
    const bid = bids[seatIndex];
    return bid ? { bubble: { code: bid } } : {};
  }
  if (seatIndex === winningBid?.takerIndex) return { note: { code: 'taker' } };
  const isSecretPartner = seatIndex === view.seatIndex && holdsCalledCard(view);
  const isPartner = seatIndex === calledSeatIndex || isSecretPartner;
  return isPartner ? { note: { code: 'partner' } } : {};
}

function describeScene(view: TarotView): Omit<TableDescription, 'status' | 'seats'> {
  const { phase, currentSeatIndex } = view.state;
  const ranking = getRanking(view);
  if (phase === 'playing') {
    const trickPlay = describeTrickPlay(view, ranking, validateMove);
    return { ...trickPlay, areas: [...trickPlay.areas, CHIEN_AREA, SHOWN_AREA] };
  }
  const areas = [{ ...CHIEN_AREA, label: { code: 'chien' } }, SHOWN_AREA];
  const scene = { areas, hand: describeIdleHand(sortBySuit(getHand(view), ranking)) };
  if (currentSeatIndex === view.seatIndex || phase === 'bidding' || phase === 'announcing') {
    return scene;
  }
  return { ...scene, caption: { ...WAITING_CAPTIONS[phase], seatIndex: currentSeatIndex } };
}

export function describeTable(view: TarotView, selection: Selection): TableDescription {
  const isDeciding = view.state.currentSeatIndex === view.seatIndex && getHand(view).length > 0;
  return {
    status: describeStatus(view),
    showsDealer: view.state.phase === 'bidding',
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    ...describeScene(view),
    ...(isDeciding ? describeDecision(view, selection) : {}),
  };
}
