import {
  describeLoss,
  getNextActiveSeat,
  isShowdownOver,
  listLosingCards,
} from '../../mechanics/lives';
import type { Message } from '../../round/message';
import { listSeats } from '../../round/seats';
import { STOCK_ZONE, getCards, getHand, getPlayedZone } from '../../round/zones';
import { describeIdleHand } from '../../table/describeHand';
import { describeElimination, describeLivesSeat } from '../../table/describeLives';
import type { SeatDescription, TableArea, TableDescription } from '../../table/tableDescription';
import { KEEP_MOVE, SWAP_MOVE } from './legalMoves';
import { findGivenCard, getCurrentSeat, type CuckooView } from './state';

type Controls = Pick<TableDescription, 'instruction' | 'buttons'>;

function describeSeat(view: CuckooView, seatIndex: number): SeatDescription {
  const { outcomes, activeSeatIndexes } = view.state;
  const seat = describeLivesSeat(view, seatIndex);
  const outcome = outcomes[activeSeatIndexes.indexOf(seatIndex)];
  return outcome && !isShowdownOver(view) ? { ...seat, bubble: { code: outcome } } : seat;
}

function describeInstruction(view: CuckooView): Message {
  const card = findGivenCard(view);
  if (card !== null) return { code: 'gaveCard', card };
  if (view.seatIndex === view.dealerIndex) return { code: 'swapWithStock' };
  return { code: 'swapWithNeighbor', seatIndex: getNextActiveSeat(view, view.seatIndex) };
}

function describeControls(view: CuckooView): Controls {
  if (getCurrentSeat(view) !== view.seatIndex) return { instruction: describeElimination(view) };
  const isDealer = view.seatIndex === view.dealerIndex;
  return {
    instruction: describeInstruction(view),
    buttons: [
      { label: { code: isDealer ? 'cut' : 'swap' }, move: SWAP_MOVE },
      { label: { code: 'keep' }, move: KEEP_MOVE, isPrimary: true },
    ],
  };
}

/** The stock has the centre until a card is shown. */
function listAreas(view: CuckooView): TableArea[] {
  const stock: TableArea = { kind: 'stack', zoneId: STOCK_ZONE };
  const hasShownCard = listSeats(view).some(
    (index) => getCards(view, getPlayedZone(index)).length > 0,
  );
  return hasShownCard
    ? [{ kind: 'trick', highlightedCards: listLosingCards(view) }, stock]
    : [stock];
}

export function describeTable(view: CuckooView): TableDescription {
  return {
    status: [{ code: 'deals', seatIndex: view.dealerIndex }],
    caption: isShowdownOver(view) ? describeLoss(view) : (view.state.caption ?? undefined),
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    areas: listAreas(view),
    hand: describeIdleHand(getHand(view)),
    ...describeControls(view),
  };
}
