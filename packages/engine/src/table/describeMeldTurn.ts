import type { Card } from '../cards/card';
import { DRAW_STOCK_MOVE, TAKE_DISCARD_MOVE, type MeldTurnState } from '../mechanics/meldTurn';
import { createPlayMove, type Move } from '../round/move';
import type { SeatView } from '../round/round';
import { DISCARD_ZONE, getCards, getHand } from '../round/zones';
import { STOCK_AREA } from './describeStock';
import type { ButtonDescription, Selection, StackArea } from './tableDescription';

function getDiscardPileMove(view: SeatView<MeldTurnState>, selection: Selection): Move | undefined {
  if (!view.state.hasDrawn) return TAKE_DISCARD_MOVE;
  const [card, ...otherCards] = selection.cards;
  return card !== undefined && otherCards.length === 0 ? createPlayMove(card) : undefined;
}

export function describeIdlePiles(): [StackArea, StackArea] {
  return [STOCK_AREA, { kind: 'stack', zoneId: DISCARD_ZONE }];
}

/** Describes the stock and the discards as the targets of the viewer's draw or discard. */
export function describeActivePiles(
  view: SeatView<MeldTurnState>,
  selection: Selection,
): [StackArea, StackArea] {
  const [stock, discards] = describeIdlePiles();
  return [
    { ...stock, move: view.state.hasDrawn ? undefined : DRAW_STOCK_MOVE },
    { ...discards, move: getDiscardPileMove(view, selection) },
  ];
}

export function describeTakeButton(view: SeatView): ButtonDescription {
  const cards = getCards(view, DISCARD_ZONE).slice(-1);
  return { label: { code: 'takeDiscard', cards }, move: TAKE_DISCARD_MOVE };
}

export function listDrawButtons(view: SeatView): ButtonDescription[] {
  return [
    { label: { code: 'drawFromPile' }, move: DRAW_STOCK_MOVE, isPrimary: true },
    describeTakeButton(view),
  ];
}

export function describeDiscardButton(selection: Selection, isPrimary: boolean): ButtonDescription {
  const move: Move = { action: 'play', cards: selection.cards };
  return { label: { code: 'discardCard' }, move, isPrimary };
}

/** Lists the card that the viewer has just drawn, until its next move. */
export function listDrawnCards(view: SeatView<MeldTurnState>): Card[] {
  const { hasDrawn, lastAction } = view.state;
  const isAfterDraw = lastAction?.code === 'drewFromStock' || lastAction?.code === 'tookDiscard';
  return hasDrawn && isAfterDraw ? getHand(view).slice(-1) : [];
}
