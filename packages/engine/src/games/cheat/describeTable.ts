import { filterByRank, getRank, type Card, type Rank } from '../../cards/card';
import { getLastItem } from '../../collections/arrays';
import type { Message } from '../../round/message';
import { PASS_MOVE } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getHand, getSeatHand } from '../../round/zones';
import {
  describeIdleHand,
  describeSelectableHand,
  markCards,
  sortByRank,
} from '../../table/describeHand';
import { describeSet } from '../../table/describeSet';
import type {
  Picker,
  SeatDescription,
  Selection,
  TableDescription,
} from '../../table/tableDescription';
import { CHALLENGE_MOVE, createClaimMove } from './legalMoves';
import {
  MAX_CLAIM_SIZE,
  PILE_ZONE,
  REVEALED_ZONE,
  findWinner,
  getOpenClaim,
  isTrueCard,
  listClaimableRanks,
  type CheatView,
  type Claim,
} from './state';

type Controls = Omit<TableDescription, 'status' | 'caption' | 'seats' | 'areas'>;

const RANK_PICKER_ID = 'claimedRank';

/** Until the player picks a rank, a selected card that may be claimed truthfully gives it. */
function getSelectedRank(ranks: readonly Rank[], selection: Selection): Rank {
  const pickedRank = ranks.find((rank) => rank === selection.choices[RANK_PICKER_ID]);
  const trueRank = selection.cards.map(getRank).find((rank) => ranks.includes(rank));
  return pickedRank ?? trueRank ?? getLastItem(ranks);
}

function describeRankPicker(ranks: readonly Rank[], selectedRank: Rank): Picker {
  const choices = ranks.map((rank) => ({ value: rank, label: { code: 'rankChoice', rank } }));
  return { id: RANK_PICKER_ID, choices, selectedValue: selectedRank };
}

function describeClaimControls(view: CheatView, cards: Card[], selection: Selection): Controls {
  const ranks = listClaimableRanks(view);
  const rank = getSelectedRank(ranks, selection);
  const trueCards = cards.filter((card) => isTrueCard(card, rank));
  const cardCount = selection.cards.length;
  const label =
    cardCount === 0
      ? { code: 'claimRank', rank }
      : { code: 'claimSet', ...describeSet(rank, cardCount) };
  return {
    instruction: { code: trueCards.length > 0 ? 'playOrBluff' : 'mustBluff', rank },
    hand: markCards(describeSelectableHand(cards, MAX_CLAIM_SIZE), trueCards),
    pickers: ranks.length > 1 ? [describeRankPicker(ranks, rank)] : undefined,
    buttons: [{ label, move: createClaimMove(selection.cards, rank), isPrimary: true }],
  };
}

function describeChallengeControls(view: CheatView, cards: Card[], claim: Claim): Controls {
  const { seatIndex, rank } = claim;
  const heldCards = filterByRank(cards, rank);
  const isGoingOut = getSeatHand(view, seatIndex).length === 0;
  return {
    question: { code: 'isClaimTrue', seatIndex },
    instruction: isGoingOut
      ? { code: 'winsUnlessChallenged' }
      : { code: 'heldCount', ...describeSet(rank, heldCards.length) },
    hand: markCards(describeIdleHand(cards), heldCards),
    buttons: [
      { label: { code: 'believe' }, move: PASS_MOVE },
      { label: { code: 'challenge' }, move: CHALLENGE_MOVE, isPrimary: true },
    ],
  };
}

function describeControls(view: CheatView, selection: Selection): Controls {
  const { state, seatIndex } = view;
  const cards = sortByRank(getHand(view), view.rules);
  const claim = getOpenClaim(view);
  if (claim && state.undecidedSeatIndexes.includes(seatIndex)) {
    return describeChallengeControls(view, cards, claim);
  }
  const isOwnTurn = !claim && state.currentSeatIndex === seatIndex && findWinner(view) === null;
  return isOwnTurn
    ? describeClaimControls(view, cards, selection)
    : { hand: describeIdleHand(cards) };
}

function describeSeat(view: CheatView, seatIndex: number): SeatDescription {
  const claim = getOpenClaim(view);
  if (claim?.seatIndex !== seatIndex) return {};
  return { bubble: { code: 'claimBubble', ...describeSet(claim.rank, claim.cardCount) } };
}

function describeCaption(view: CheatView): Message | undefined {
  const { lastClaim, pickUp } = view.state;
  if (pickUp) return { code: 'pickedUp', seatIndex: pickUp.seatIndex, count: pickUp.cardCount };
  if (lastClaim === null) return undefined;
  const { seatIndex, rank, cardCount } = lastClaim;
  return { code: 'claimed', seatIndex, ...describeSet(rank, cardCount) };
}

function describeStatus(view: CheatView): Message {
  const { lastClaim } = view.state;
  const ranks = listClaimableRanks(view);
  if (lastClaim && ranks.length > 1) return { code: 'lastRank', rank: lastClaim.rank };
  return { code: 'nextRank', rank: getLastItem(ranks) };
}

export function describeTable(view: CheatView, selection: Selection): TableDescription {
  const controls = describeControls(view, selection);
  const spreadCount = getOpenClaim(view)?.cardCount;
  return {
    ...controls,
    status: [describeStatus(view)],
    caption: describeCaption(view),
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    areas: [
      { kind: 'stack', zoneId: PILE_ZONE, isFaceDown: true, showsCount: true, spreadCount },
      { kind: 'meld', zoneId: REVEALED_ZONE },
    ],
    hand: { ...controls.hand, canGroupByRank: true },
  };
}
