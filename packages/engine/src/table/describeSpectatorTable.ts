import type { Game } from '../games/game';
import type { SeatView } from '../round/round';
import { listSeats } from '../round/seats';
import { SPECTATOR_SEAT_INDEX, STOCK_ZONE, getHandZone, getZoneOwner } from '../round/zones';
import { describeIdleHand } from './describeHand';
import { EMPTY_SELECTION, type TableArea, type TableDescription } from './tableDescription';

function describeSpectatorArea(area: TableArea): TableArea[] {
  if (!('zoneId' in area)) return [area];
  if (getZoneOwner(area.zoneId) === SPECTATOR_SEAT_INDEX) return [];
  const isFaceDown = area.isFaceDown === true || area.zoneId === STOCK_ZONE;
  const shownArea = { ...area, isFaceDown, move: undefined };
  return [shownArea.kind === 'stack' ? shownArea : { ...shownArea, cardMoves: [] }];
}

/** Describes the table for a spectator's view: no hand and no controls. */
export function describeSpectatorTable(game: Game, view: SeatView): TableDescription {
  const { status, caption, seats, areas, hasWideCenter, showsDealer } = game.describeTable(
    view,
    EMPTY_SELECTION,
  );
  return {
    status,
    caption,
    seats,
    hasWideCenter,
    showsDealer,
    areas: areas.flatMap(describeSpectatorArea),
    hand: describeIdleHand([]),
  };
}

/** Like `describeSpectatorTable`, with every seat's hand as an area; see `createOpenView`. */
export function describeOpenTable(game: Game, view: SeatView): TableDescription {
  const description = describeSpectatorTable(game, view);
  const hands = listSeats(view).map((seatIndex): TableArea => ({
    kind: 'meld',
    zoneId: getHandZone(seatIndex),
  }));
  return { ...description, areas: [...hands, ...description.areas] };
}
