import { rateBeloteHand } from '../../bots/beloteBidTactics';
import { findMaxBy, getItem } from '../../collections/arrays';
import { getBeloteRanking, type BeloteTrump } from '../../mechanics/beloteRanking';
import type { Message } from '../../round/message';
import { PASS_MOVE } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getHand } from '../../round/zones';
import { describeBelotePlay } from '../../table/describeBelotePlay';
import { describeIdleHand, sortBySuit } from '../../table/describeHand';
import type {
  ButtonDescription,
  Picker,
  SeatDescription,
  Selection,
  TableDescription,
} from '../../table/tableDescription';
import { findAvailableDouble, getMultiplier, isBidBySide } from './auction';
import {
  createBidMove,
  createDoubleMove,
  describeBid,
  getCapotValue,
  getTrumpTerm,
  listOpenBidValues,
  listTrumps,
} from './bids';
import type { Bid, CoincheView } from './state';

type Controls = Pick<TableDescription, 'question' | 'instruction' | 'pickers' | 'buttons'>;

const VALUE_PICKER_ID = 'bidValue';
const TRUMP_PICKER_ID = 'trump';
const PASS_BUTTON: ButtonDescription = { label: { code: 'pass' }, move: PASS_MOVE };

function describeStatus(view: CoincheView, bid: Bid | undefined): Message[] {
  if (!bid) return [];
  // The trump comes first, so that the value does not run into the scores beside it.
  const bidMessage = describeBid(view, bid, { code: 'pointStatus' }, { code: 'capotStatus' });
  if (view.state.double === null) return [bidMessage];
  return [bidMessage, { code: 'multiplier', value: getMultiplier(view) }];
}

function describeSeat(view: CoincheView, seatIndex: number): SeatDescription {
  const { bids, lastCalls } = view.state;
  const lastCall = lastCalls[seatIndex];
  if (!lastCall) return {};
  const lastBid = bids.filter((bid) => bid.takerIndex === seatIndex).at(-1);
  if (!lastBid) return { bubble: { code: lastCall } };
  // A seat's earlier bid still tells its partner what it holds.
  const bidMessage = describeBid(view, lastBid);
  return lastCall === 'bid'
    ? { bubble: bidMessage }
    : { bubble: { code: lastCall }, note: bidMessage };
}

/** Returns the trump that the viewer's side bid last, or else the viewer's strongest. */
function getDefaultTrump(view: CoincheView): BeloteTrump {
  const sideBids = view.state.bids.filter((bid) => isBidBySide(view, bid, view.seatIndex));
  const rateTrump = (trump: BeloteTrump): number =>
    rateBeloteHand(view.rules, getHand(view), trump);
  return sideBids.at(-1)?.trump ?? findMaxBy(listTrumps(view), rateTrump);
}

function listBidPickers(view: CoincheView, bid: Omit<Bid, 'takerIndex'>): Picker[] {
  const capotValue = getCapotValue(view);
  const valueChoices = listOpenBidValues(view).map((value) => ({
    value,
    label: { code: value === capotValue ? 'capot' : 'number', value },
  }));
  const trumpChoices = listTrumps(view).map((trump) => ({
    value: trump,
    label: { code: 'trumpChoice', ...getTrumpTerm(trump) },
  }));
  return [
    { id: VALUE_PICKER_ID, choices: valueChoices, selectedValue: bid.bidValue },
    { id: TRUMP_PICKER_ID, choices: trumpChoices, selectedValue: bid.trump },
  ];
}

function listDoubleButtons(view: CoincheView): ButtonDescription[] {
  const double = findAvailableDouble(view);
  return double ? [{ label: { code: double }, move: createDoubleMove(double) }] : [];
}

function describeBidControls(view: CoincheView, selection: Selection): Controls {
  const { choices } = selection;
  const values = listOpenBidValues(view);
  const bid = {
    bidValue: values.find((value) => value === choices[VALUE_PICKER_ID]) ?? getItem(values, 0),
    trump:
      listTrumps(view).find((trump) => trump === choices[TRUMP_PICKER_ID]) ?? getDefaultTrump(view),
  };

  const bidButton = {
    label: describeBid(view, bid, { code: 'placeBid' }),
    move: createBidMove(bid.bidValue, bid.trump),
    isPrimary: true,
  };
  const lastBid = view.state.bids.at(-1);
  return {
    question: { code: lastBid ? 'raiseQuestion' : 'openQuestion' },
    instruction: lastBid
      ? describeBid(view, lastBid, { code: 'highestBid', seatIndex: lastBid.takerIndex })
      : { code: 'openInstruction' },
    pickers: listBidPickers(view, bid),
    buttons: [PASS_BUTTON, ...listDoubleButtons(view), bidButton],
  };
}

/** After a capot or a coinche, a seat can only double or pass. */
function describeDoubleControls(view: CoincheView): Controls {
  const isCoinched = view.state.double !== null;
  return {
    question: { code: isCoinched ? 'surcoincheQuestion' : 'coincheQuestion' },
    instruction: { code: isCoinched ? 'surcoincheInstruction' : 'coincheInstruction' },
    buttons: [...listDoubleButtons(view), { ...PASS_BUTTON, isPrimary: true }],
  };
}

function describeAuction(view: CoincheView, selection: Selection): TableDescription {
  const { bids, pendingSeatIndexes } = view.state;
  const description: TableDescription = {
    status: describeStatus(view, bids.at(-1)),
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    showsDealer: true,
    areas: [],
    hand: describeIdleHand(sortBySuit(getHand(view), getBeloteRanking(view.rules, 'noTrump'))),
  };
  if (pendingSeatIndexes[0] !== view.seatIndex) return description;
  const canBid = listOpenBidValues(view).length > 0;
  const controls = canBid ? describeBidControls(view, selection) : describeDoubleControls(view);
  return { ...description, ...controls };
}

export function describeTable(view: CoincheView, selection: Selection): TableDescription {
  const { contract } = view.state;
  if (!contract) return describeAuction(view, selection);
  return { ...describeBelotePlay(view), status: describeStatus(view, contract) };
}
