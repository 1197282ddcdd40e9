import { DRAW_STOCK_MOVE } from '../../mechanics/meldTurn';
import type { Message } from '../../round/message';
import { PASS_MOVE } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getHand } from '../../round/zones';
import { describeIdleHand, describePlayableHand, markCards } from '../../table/describeHand';
import {
  describeActivePiles,
  describeDiscardButton,
  describeIdlePiles,
  describeTakeButton,
  listDrawButtons,
  listDrawnCards,
} from '../../table/describeMeldTurn';
import type { ButtonDescription, Selection, TableDescription } from '../../table/tableDescription';
import { findBestDiscard, getDeadwoodAfter } from './deadwood';
import { describeGroupedHand } from './describeHand';
import { describeLayOff, listShownAreas } from './describeShowdown';
import { BIG_GIN_MOVE, createKnockMove, validateMove } from './legalMoves';
import { getKnockLimit, isDoubled, type GinView } from './state';

/** Shows the deadwood as it would be after discarding the selected card. */
function describeStatus(view: GinView, selection: Selection): Message[] {
  if (getHand(view).length === 0) return [];
  return [{ code: 'deadwood', value: getDeadwoodAfter(view, selection.cards) }];
}

function describeOklahomaRule(view: GinView): Message | undefined {
  if (!view.rules.options.oklahoma) return undefined;
  const value = getKnockLimit(view);
  if (value === 0) return { code: isDoubled(view) ? 'ginOnlyDoubled' : 'ginOnly' };
  return { code: isDoubled(view) ? 'knockLimitDoubled' : 'knockLimit', value };
}

function describeKnockButton(view: GinView, selection: Selection): ButtonDescription {
  if (validateMove(view, BIG_GIN_MOVE) === null && selection.cards.length === 0) {
    return { label: { code: 'bigGinCall' }, move: BIG_GIN_MOVE, isPrimary: true };
  }
  const move = createKnockMove(selection.cards[0] ?? findBestDiscard(view));
  if (validateMove(view, move)) return { label: { code: 'knock' }, move };
  const value = getDeadwoodAfter(view, move.cards);
  return { label: { code: value === 0 ? 'ginCall' : 'knockWith', value }, move, isPrimary: true };
}

function describeDiscard(view: GinView, selection: Selection): Partial<TableDescription> {
  const knockButton = describeKnockButton(view, selection);
  const hand = describeGroupedHand(view, (cards) =>
    describePlayableHand(cards, (move) => validateMove(view, move)),
  );
  return {
    instruction: { code: knockButton.isPrimary ? 'knockOrDiscard' : 'chooseDiscard' },
    hand: markCards(hand, listDrawnCards(view)),
    buttons: [knockButton, describeDiscardButton(selection, !knockButton.isPrimary)],
  };
}

function describeDraw(view: GinView): Partial<TableDescription> {
  switch (view.state.phase) {
    case 'upcardOffer':
      return {
        question: { code: 'upcardQuestion' },
        instruction: { code: 'upcardHint' },
        buttons: [
          { label: { code: 'pass' }, move: PASS_MOVE },
          { ...describeTakeButton(view), isPrimary: true },
        ],
      };
    case 'stockOnly':
      return {
        instruction: { code: 'drawFromStock' },
        buttons: [{ label: { code: 'drawCard' }, move: DRAW_STOCK_MOVE, isPrimary: true }],
      };
    default:
      return { instruction: { code: 'drawOrTake' }, buttons: listDrawButtons(view) };
  }
}

export function describeTable(view: GinView, selection: Selection): TableDescription {
  const { state } = view;
  const isOwnTurn = state.currentSeatIndex === view.seatIndex && state.phase !== 'finished';
  const shownAreas = listShownAreas(view);
  const [stock, discards] = isOwnTurn ? describeActivePiles(view, selection) : describeIdlePiles();
  const piles = [{ ...stock, label: describeOklahomaRule(view) }, discards];
  const description: TableDescription = {
    status: describeStatus(view, selection),
    caption: state.lastAction ?? undefined,
    hasWideCenter: true,
    showsDealer: true,
    seats: listSeats(view).map(() => ({})),
    // The shown hands take the place of the piles.
    areas: shownAreas.length > 0 ? shownAreas : piles,
    hand: describeGroupedHand(view, describeIdleHand),
  };
  if (!isOwnTurn) return description;
  if (state.phase === 'layOff') return { ...description, ...describeLayOff(view, selection) };
  return {
    ...description,
    ...(state.hasDrawn ? describeDiscard(view, selection) : describeDraw(view)),
  };
}
