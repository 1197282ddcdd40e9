import type { Card } from '../../cards/card';
import { createRanking } from '../../mechanics/cardRanking';
import type { Message } from '../../round/message';
import { createPlayMove } from '../../round/move';
import { listSeats } from '../../round/seats';
import { DISCARD_ZONE, getHand } from '../../round/zones';
import { describeIdleHand, sortBySuit } from '../../table/describeHand';
import { STOCK_AREA } from '../../table/describeStock';
import type {
  ButtonDescription,
  HandDescription,
  Selection,
  StackArea,
  TableDescription,
} from '../../table/tableDescription';
import {
  DRAW_MOVE,
  describeRequirement,
  getFallbackMove,
  listCardMoves,
  listPlayableCards,
  requiresSuit,
  validateCard,
  validateMove,
} from './legalMoves';
import { getCardSet, isWild } from './rules';
import { getActiveSuit, isRoundOver, type CrazyEightsView } from './state';

/** Sorts by suit, with the wild cards on the right. */
function sortHand(view: CrazyEightsView): Card[] {
  const cards = sortBySuit(getHand(view), createRanking(view.rules, null));
  return [
    ...cards.filter((card) => !isWild(view.rules, card)),
    ...cards.filter((card) => isWild(view.rules, card)),
  ];
}

/** The label matters most on a wild card, whose printed suit is not the one to follow. */
function describeDiscards(view: CrazyEightsView): StackArea {
  const { pendingDrawCount } = view.state;
  const label: Message =
    pendingDrawCount > 0
      ? { code: 'pendingDraw', value: pendingDrawCount }
      : { code: 'activeSuit', suit: getActiveSuit(view) };
  return { kind: 'stack', zoneId: DISCARD_ZONE, label };
}

function describeStatus(view: CrazyEightsView): Message[] {
  const { rules, state, seatCount } = view;
  if (rules.options.reverse && seatCount > 2) {
    const isClockwise = (rules.direction === 'clockwise') !== state.isReversed;
    return [{ code: isClockwise ? 'playsClockwise' : 'playsCounterClockwise' }];
  }
  const { wildRank } = getCardSet(rules);
  if (rules.deck.ranks.includes(wildRank)) return [{ code: 'wildRank', rank: wildRank }];
  return rules.deck.jokerCount > 0 ? [{ code: 'wildRank', rank: 'JK' }] : [];
}

function describeHand(view: CrazyEightsView): HandDescription {
  const drawnCard = view.state.hasDrawn ? getHand(view).at(-1) : undefined;
  const cards = sortHand(view).map((card) => ({
    card,
    move: requiresSuit(view, card) ? null : createPlayMove(card),
    rejection: validateCard(view, card),
    isMarked: card === drawnCard,
  }));
  return { cards, maxSelectionCount: 1 };
}

function describeInstruction(view: CrazyEightsView, canPlay: boolean): Message {
  const { hasDrawn, pendingDrawCount } = view.state;
  if (hasDrawn) return { code: canPlay ? 'playDrawnCard' : 'drawnCardUnplayable' };
  if (canPlay || pendingDrawCount > 0) return describeRequirement(view);
  return { code: getFallbackMove(view) === DRAW_MOVE ? 'noMatchDraw' : 'noMatchPass' };
}

function describeFallbackLabel(view: CrazyEightsView): Message {
  const { hasDrawn, pendingDrawCount } = view.state;
  if (hasDrawn) return { code: 'keepCard' };
  if (getFallbackMove(view) !== DRAW_MOVE) return { code: 'pass' };
  if (pendingDrawCount > 0) return { code: 'drawPenalty', value: pendingDrawCount };
  return { code: view.rules.options.drawRule === 'untilPlayable' ? 'drawToMatch' : 'drawCard' };
}

function listFallbackButtons(view: CrazyEightsView, canPlay: boolean): ButtonDescription[] {
  const move = getFallbackMove(view);
  if (validateMove(view, move)) return [];
  return [{ label: describeFallbackLabel(view), move, isPrimary: !canPlay }];
}

function listSuitButtons(view: CrazyEightsView, card: Card): ButtonDescription[] {
  return listCardMoves(view, card).map((move) => ({
    label: { code: 'suitIcon', suit: move.suit },
    move,
  }));
}

export function describeTable(view: CrazyEightsView, selection: Selection): TableDescription {
  const { state } = view;
  const description: TableDescription = {
    status: describeStatus(view),
    caption: state.lastAction ?? undefined,
    seats: listSeats(view).map(() => ({})),
    areas: [STOCK_AREA, describeDiscards(view)],
    hand: describeIdleHand(sortHand(view)),
  };
  if (state.currentSeatIndex !== view.seatIndex || isRoundOver(view)) return description;

  const hand = describeHand(view);
  const wildCard = selection.cards.find((card) => requiresSuit(view, card));
  if (wildCard !== undefined) {
    return {
      ...description,
      hand,
      question: { code: 'whichSuit' },
      instruction: { code: 'nextPlayerFollows' },
      buttons: listSuitButtons(view, wildCard),
    };
  }
  const canPlay = listPlayableCards(view).length > 0;
  return {
    ...description,
    hand,
    instruction: describeInstruction(view, canPlay),
    areas: [
      { ...STOCK_AREA, move: state.hasDrawn ? undefined : DRAW_MOVE },
      describeDiscards(view),
    ],
    buttons: listFallbackButtons(view, canPlay),
  };
}
