import {
  chooseBeloteCard,
  createBeloteConstraint,
  listBeloteCandidates,
} from '../../bots/beloteTactics';
import type { BotContext } from '../../bots/bot';
import type { HoldConstraint } from '../../bots/sampleRound';
import { listCandidates, searchMove } from '../../bots/searchMove';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { findAvailableDouble, isBidBySide } from './auction';
import {
  BID_STEP,
  createBidMove,
  createDoubleMove,
  getCapotValue,
  listOpenBidValues,
  listTrumps,
} from './bids';
import { chooseCall, estimateContract, getBidScale } from './botAuction';
import { applyMove, getPrompt } from './round';
import type { CoincheView } from './state';

/** The estimate, as a share of the capot's value, from which Hard also searches a capot. */
const MIN_CAPOT_SHARE = 0.56;
/** A smaller gain over Easy's move is mostly sampling noise. */
const MIN_ADVANTAGE_POINTS = 4;

export function chooseEasyMove(view: CoincheView): Move {
  return view.state.contract ? createPlayMove(chooseBeloteCard(view)) : chooseCall(view);
}

/** Lists only bids near the convention, so that a human partner can still rely on them. */
function listSearchCalls(view: CoincheView): Move[] {
  const openValues = listOpenBidValues(view);
  const capotValue = getCapotValue(view);
  const step = BID_STEP * getBidScale(view.rules, view.seatCount);
  const bidMoves = listTrumps(view).flatMap((trump) => {
    const estimate = estimateContract(view, trump);
    const isNearEstimate = (value: number): boolean =>
      value === capotValue
        ? estimate >= capotValue * MIN_CAPOT_SHARE
        : value <= estimate + step && value > estimate - 2 * step;
    return openValues.filter(isNearEstimate).map((value) => createBidMove(value, trump));
  });
  const double = findAvailableDouble(view);
  return [PASS_MOVE, ...(double ? [createDoubleMove(double)] : []), ...bidMoves];
}

/** Assumes that the side that bid a suit first holds its jack and nine, unless they are seen. */
function createAuctionConstraint(view: CoincheView): HoldConstraint {
  return (seatIndex, card) => {
    const firstBid = view.state.bids.find(
      ({ trump }) => card === `J${trump}` || card === `9${trump}`,
    );
    if (!firstBid || firstBid.takerIndex === view.seatIndex) return true;
    return isBidBySide(view, firstBid, seatIndex);
  };
}

export function chooseHardMove(view: CoincheView, context: BotContext): Generator<Move, Move> {
  const isPlaying = view.state.contract !== null;
  return searchMove(view, context, {
    candidates: isPlaying
      ? listBeloteCandidates(view)
      : listCandidates(chooseCall(view), listSearchCalls(view)),
    minAdvantage: MIN_ADVANTAGE_POINTS,
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: isPlaying ? createBeloteConstraint(view) : createAuctionConstraint(view),
  });
}
