import type { Game } from '../games/game';
import type { SeatView } from '../round/round';
import { listSeats } from '../round/seats';
import {
  SPECTATOR_SEAT_INDEX,
  STOCK_ZONE,
  getHandZone,
  getZoneOwner,
  replaceZoneOwner,
} from '../round/zones';
import { describeIdleHand } from './describeHand';
import {
  EMPTY_SELECTION,
  type SpreadArea,
  type StackArea,
  type TableArea,
  type TableDescription,
} from './tableDescription';

/** Returns what to show in place of an area that the game describes as the viewer's own. */
type ReplaceOwnArea = (area: StackArea | SpreadArea) => TableArea[];

function describeSpectatorArea(area: TableArea, replaceOwnArea: ReplaceOwnArea): TableArea[] {
  if (!('zoneId' in area)) return [area];
  if (getZoneOwner(area.zoneId) === SPECTATOR_SEAT_INDEX) return replaceOwnArea(area);
  const isFaceDown = area.isFaceDown === true || area.zoneId === STOCK_ZONE;
  const shownArea = { ...area, isFaceDown, move: undefined };
  return [shownArea.kind === 'stack' ? shownArea : { ...shownArea, cardMoves: [] }];
}

function describeWithoutControls(
  game: Game,
  view: SeatView,
  replaceOwnArea: ReplaceOwnArea,
): TableDescription {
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
    areas: areas.flatMap((area) => describeSpectatorArea(area, replaceOwnArea)),
    hand: describeIdleHand([]),
  };
}

/** Describes the table for a spectator's view: no hand and no controls. */
export function describeSpectatorTable(game: Game, view: SeatView): TableDescription {
  return describeWithoutControls(game, view, () => []);
}

/** Like `describeSpectatorTable`, with every seat's hand and piles; see `createOpenView`. */
export function describeOpenTable(game: Game, view: SeatView): TableDescription {
  const description = describeWithoutControls(game, view, ({ zoneId }) =>
    listSeats(view).map((seatIndex) => ({
      kind: 'meld',
      zoneId: replaceZoneOwner(zoneId, seatIndex),
    })),
  );
  const hands = listSeats(view).map((seatIndex): TableArea => ({
    kind: 'meld',
    zoneId: getHandZone(seatIndex),
  }));
  return { ...description, areas: [...hands, ...description.areas] };
}
