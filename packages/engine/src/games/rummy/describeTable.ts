import type { Card } from '../../cards/card';
import { createRanking } from '../../mechanics/cardRanking';
import type { Message } from '../../round/message';
import type { Move } from '../../round/move';
import { isSpectator, listSeats } from '../../round/seats';
import { getHand } from '../../round/zones';
import { describeSelectableHand, markCards, sortBySuit } from '../../table/describeHand';
import {
  describeActivePiles,
  describeIdlePiles,
  listDrawButtons,
  listDrawnCards,
} from '../../table/describeMeldTurn';
import type {
  HandDescription,
  Selection,
  SpreadArea,
  TableDescription,
} from '../../table/tableDescription';
import {
  describeInstruction,
  listButtons,
  listJokerPickers,
  listMeldOffers,
} from './describeControls';
import {
  MAX_REFILL_COUNT,
  getMeldZone,
  getTableMelds,
  isRoundOver,
  mustOpen,
  type RummyView,
} from './state';

function describeStatus(view: RummyView): Message[] {
  const { openingMinimum } = view.rules.options;
  if (view.state.refillCount === MAX_REFILL_COUNT) return [{ code: 'lastStock' }];
  if (isSpectator(view) || !mustOpen(view, view.seatIndex)) return [];
  return [{ code: openingMinimum > 0 ? 'openingMinimum' : 'openingRun', value: openingMinimum }];
}

function describeHand(
  view: RummyView,
  maxSelectionCount: number,
  markedCards: readonly Card[] = [],
): HandDescription {
  const cards = sortBySuit(getHand(view), createRanking(view.rules, null));
  const hand = markCards(describeSelectableHand(cards, maxSelectionCount), markedCards);
  return { ...hand, isReorderable: true };
}

function describeMelds(view: RummyView, layOffMoves: readonly Move[] = []): SpreadArea[] {
  return getTableMelds(view).map((_meld, meldIndex) => ({
    kind: 'meld',
    zoneId: getMeldZone(meldIndex),
    move: layOffMoves[meldIndex],
  }));
}

function describeMelding(view: RummyView, selection: Selection): Partial<TableDescription> {
  const offers = listMeldOffers(view, selection);
  const openingCards = selection.cards.length === 0 ? offers.meldMove.cards : [];
  return {
    instruction: describeInstruction(view, selection, offers),
    areas: [...describeActivePiles(view, selection), ...describeMelds(view, offers.layOffMoves)],
    hand: describeHand(
      view,
      getHand(view).length,
      openingCards.length > 0 ? openingCards : listDrawnCards(view),
    ),
    pickers: listJokerPickers(view, selection, offers),
    buttons: listButtons(view, selection, offers),
  };
}

export function describeTable(view: RummyView, selection: Selection): TableDescription {
  const { state } = view;
  const description: TableDescription = {
    status: describeStatus(view),
    caption: state.lastAction ?? undefined,
    hasWideCenter: true,
    seats: listSeats(view).map(() => ({})),
    areas: [...describeIdlePiles(), ...describeMelds(view)],
    hand: describeHand(view, 0),
  };
  if (state.currentSeatIndex !== view.seatIndex || isRoundOver(view)) return description;
  if (state.hasDrawn) return { ...description, ...describeMelding(view, selection) };
  return {
    ...description,
    instruction: { code: 'drawOrTake' },
    areas: [...describeActivePiles(view, selection), ...describeMelds(view)],
    buttons: listDrawButtons(view),
  };
}
