import { getBid, isBidding, sumBids } from '../../mechanics/trickBidding';
import { countTricks } from '../../mechanics/tricks';
import type { Message } from '../../round/message';
import { getHand } from '../../round/zones';
import { describeIdleHand, sortBySuit } from '../../table/describeHand';
import { describeTrickPlay, describeTrump } from '../../table/describeTrick';
import { describeTrickBidControls } from '../../table/describeTrickBidding';
import { describeTrickGoal } from '../../table/describeTrickGoal';
import type { Selection, TableArea, TableDescription } from '../../table/tableDescription';
import { estimateBid } from './bots';
import { findForbiddenBid, validateMove } from './legalMoves';
import { UPCARD_ZONE, getRanking, type OhHellView } from './state';

const UPCARD_AREA: TableArea = { kind: 'stack', zoneId: UPCARD_ZONE, label: { code: 'upcard' } };

function listUpcardAreas(view: OhHellView): TableArea[] {
  return view.rules.trump === 'variable' ? [UPCARD_AREA] : [];
}

function describeBidInstruction(view: OhHellView): Message {
  const forbiddenBid = findForbiddenBid(view);
  if (forbiddenBid !== null) return { code: 'forbiddenBidHint', value: forbiddenBid };
  return { code: 'bidSoFar', value: sumBids(view), total: view.state.handSize };
}

function describeBidding(view: OhHellView, selection: Selection): TableDescription {
  const { bids, currentSeatIndex, handSize } = view.state;
  const ranking = getRanking(view);
  const description: TableDescription = {
    status: [describeTrump(ranking)],
    showsDealer: true,
    seats: bids.map((value) => (value === null ? {} : { bubble: { code: 'bidValue', value } })),
    areas: listUpcardAreas(view),
    hand: describeIdleHand(sortBySuit(getHand(view), ranking)),
  };
  if (currentSeatIndex !== view.seatIndex) return description;
  return {
    ...description,
    ...describeTrickBidControls(selection, { maxBid: handSize, suggestedBid: estimateBid(view) }),
    instruction: describeBidInstruction(view),
  };
}

/** Says whether the table as a whole will fight for tricks or try to avoid them. */
function describeBidBalance(view: OhHellView): Message {
  const excess = sumBids(view) - view.state.handSize;
  if (excess === 0) return { code: 'evenBids' };
  return { code: excess > 0 ? 'overbid' : 'underbid', value: Math.abs(excess) };
}

export function describeTable(view: OhHellView, selection: Selection): TableDescription {
  if (isBidding(view)) return describeBidding(view, selection);
  const ranking = getRanking(view);
  const trickPlay = describeTrickPlay(view, ranking, validateMove);
  return describeTrickGoal(view, ranking, {
    ...trickPlay,
    status: [describeTrump(ranking), describeBidBalance(view)],
    seats: countTricks(view).map((value, seatIndex) => ({
      note: { code: 'tricksOfBid', value, total: getBid(view, seatIndex) },
    })),
    areas: [...trickPlay.areas, ...listUpcardAreas(view)],
  });
}
