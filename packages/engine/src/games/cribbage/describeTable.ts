import { excludeItems, getItem } from '../../collections/arrays';
import { isSameSide, isTeamRound } from '../../mechanics/sideCards';
import type { Message } from '../../round/message';
import { createPlayMove } from '../../round/move';
import { getSeatSide, listSeats } from '../../round/seats';
import { getHand } from '../../round/zones';
import {
  describeIdleHand,
  describePlayableHand,
  describeSelectableHand,
  sortByRank,
} from '../../table/describeHand';
import type {
  SeatDescription,
  Selection,
  TableArea,
  TableDescription,
} from '../../table/tableDescription';
import { scoreHand } from './combinations';
import { COUNT_MOVE, GO_MOVE, createDiscardMove, validateMove } from './legalMoves';
import { MAX_COUNT, getDiscardCount, getTargetScore } from './rules';
import {
  CRIB_ZONE,
  RUN_ZONE,
  SHOW_ZONE,
  STARTER_ZONE,
  getCount,
  getShownHand,
  listPlayableCards,
  type CribbageView,
} from './state';

type Controls = Partial<Pick<TableDescription, 'instruction' | 'hand' | 'buttons'>>;

function describeBubble(view: CribbageView, seatIndex: number): Message | undefined {
  const { phase, discardingSeatIndexes, goSeatIndexes } = view.state;
  if (phase === 'discard' && !discardingSeatIndexes.includes(seatIndex)) return { code: 'ready' };
  return goSeatIndexes.includes(seatIndex) ? { code: 'go' } : undefined;
}

function describeSeat(view: CribbageView, seatIndex: number): SeatDescription {
  const { frontPegs, gamePoints } = view.state;
  const sideIndex = getSeatSide(view, seatIndex);
  const value = getItem(frontPegs, sideIndex);
  const bubble = describeBubble(view, seatIndex);
  if (getItem(gamePoints, sideIndex) > 0) return { bubble, note: { code: 'scoreAndGame', value } };
  return isTeamRound(view) ? { bubble } : { bubble, note: { code: 'score', count: value } };
}

function describeAreas(view: CribbageView, selection: Selection): TableArea[] {
  const { phase, frontPegs, backPegs, currentSeatIndex } = view.state;
  const { seatIndex, isCrib } = getShownHand(view);
  const [card] = selection.cards;
  const canPlay = phase === 'play' && currentSeatIndex === view.seatIndex && card !== undefined;
  return [
    {
      kind: 'pegboard',
      scores: frontPegs,
      previousScores: backPegs,
      targetScore: getTargetScore(view.rules),
    },
    { kind: 'stack', zoneId: CRIB_ZONE, label: { code: 'crib' }, isFaceDown: true },
    { kind: 'stack', zoneId: STARTER_ZONE, label: { code: 'starter' } },
    { kind: 'meld', zoneId: RUN_ZONE, move: canPlay ? createPlayMove(card) : undefined },
    { kind: 'meld', zoneId: SHOW_ZONE, label: { code: isCrib ? 'cribOf' : 'handOf', seatIndex } },
  ];
}

function describeDiscard(view: CribbageView, selection: Selection): Controls {
  const { rules, seatIndex, dealerIndex } = view;
  const count = getDiscardCount(rules, view.seatCount);
  const keptCards = excludeItems(getHand(view), selection.cards);
  const isOwnCrib = isSameSide(view, seatIndex, dealerIndex);
  return {
    instruction:
      selection.cards.length === count
        ? { code: 'keepsPoints', count: scoreHand(rules, keptCards, null) }
        : { code: 'chooseCribCards', count },
    hand: describeSelectableHand(sortByRank(getHand(view), rules), count),
    buttons: [
      {
        label: { code: isOwnCrib ? 'toOwnCrib' : 'toOtherCrib' },
        move: createDiscardMove(selection.cards),
        isPrimary: true,
      },
    ],
  };
}

function describePlay(view: CribbageView): Controls {
  const cards = sortByRank(getHand(view), view.rules);
  const hand = describePlayableHand(cards, (move) => validateMove(view, move));
  if (listPlayableCards(view, view.seatIndex).length === 0) {
    const buttons = [{ label: { code: 'sayGo' }, move: GO_MOVE, isPrimary: true }];
    return { instruction: { code: 'noCardFits', total: MAX_COUNT }, hand, buttons };
  }
  const value = getCount(view);
  return { instruction: value === 0 ? { code: 'leadCard' } : { code: 'playOnto', value }, hand };
}

function describeControls(view: CribbageView, selection: Selection): Controls {
  const { phase, discardingSeatIndexes, currentSeatIndex } = view.state;
  if (discardingSeatIndexes.includes(view.seatIndex)) return describeDiscard(view, selection);
  if (currentSeatIndex !== view.seatIndex) return {};
  if (phase === 'play') return describePlay(view);
  if (phase !== 'show') return {};
  const label = { code: getShownHand(view).isCrib ? 'countCrib' : 'countHand' };
  return {
    instruction: { code: 'starterCounts' },
    buttons: [{ label, move: COUNT_MOVE, isPrimary: true }],
  };
}

export function describeTable(view: CribbageView, selection: Selection): TableDescription {
  const { phase, caption } = view.state;
  const cribMessage = { code: 'cribOf', seatIndex: view.dealerIndex };
  return {
    status: [phase === 'play' ? { code: 'count', value: getCount(view) } : cribMessage],
    caption: caption ?? undefined,
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    hasWideCenter: true,
    areas: describeAreas(view, selection),
    hand: describeIdleHand(sortByRank(getHand(view), view.rules)),
    ...describeControls(view, selection),
  };
}
