// The controls of the viewer's turn once it has drawn.
import { isJoker } from '../../cards/card';
import { createLayOffMove } from '../../mechanics/layOffs';
import { MIN_MELD_SIZE, listMeldCards } from '../../mechanics/melds';
import type { Message } from '../../round/message';
import type { Move } from '../../round/move';
import { describeDiscardButton } from '../../table/describeMeldTurn';
import type { ButtonDescription, Picker, Selection } from '../../table/tableDescription';
import { findLargestMeldMove } from './legalMoves';
import { JOKER_LOW, createMeldMove, resolveMelds, validateMeldMove } from './melding';
import { sumMeldValues } from './opening';
import { getRequiredCard, getTableMelds, mustOpen, type RummyView } from './state';

const JOKER_PICKER_ID = 'jokerEnd';
const JOKER_HIGH = 'jokerHigh';

interface MeldOffers {
  /** Lays the selection as new melds. With no selection, the opening if the hand holds one. */
  meldMove: Move;
  /** Indexed by meld; empty while no card is selected. */
  layOffMoves: Move[];
  /** The legal ones among all of these, with `meldMove` first. */
  legalMoves: Move[];
}

export function listMeldOffers(view: RummyView, selection: Selection): MeldOffers {
  const { cards, choices } = selection;
  const jokerChoice = choices[JOKER_PICKER_ID] === JOKER_LOW ? { choice: JOKER_LOW } : {};
  const hasSelection = cards.length > 0;
  const suggestsOpening = !hasSelection && mustOpen(view, view.seatIndex);
  const openingMove = suggestsOpening ? findLargestMeldMove(view) : null;
  const meldMove = openingMove ?? { ...createMeldMove(cards), ...jokerChoice };
  const layOffMoves = (hasSelection ? getTableMelds(view) : []).map((_meld, meldIndex) => ({
    ...createLayOffMove(cards, meldIndex),
    ...jokerChoice,
  }));
  const legalMoves = [meldMove, ...layOffMoves].filter((move) => !validateMeldMove(view, move));
  return { meldMove, layOffMoves, legalMoves };
}

function dependsOnJokerEnd(view: RummyView, move: Move): boolean {
  const [highOrder, lowOrder] = [JOKER_HIGH, JOKER_LOW].map((choice) =>
    listMeldCards(resolveMelds(view, { ...move, choice })).join(),
  );
  return highOrder !== lowOrder;
}

/** Offers both ends of a run where the selected joker fits either. */
export function listJokerPickers(
  view: RummyView,
  selection: Selection,
  offers: MeldOffers,
): Picker[] {
  if (!selection.cards.some(isJoker)) return [];
  if (!offers.legalMoves.some((move) => dependsOnJokerEnd(view, move))) return [];
  const choices = [
    { value: JOKER_LOW, label: { code: 'jokerLow' } },
    { value: JOKER_HIGH, label: { code: 'jokerHigh' } },
  ];
  const selectedValue = selection.choices[JOKER_PICKER_ID] ?? JOKER_HIGH;
  return [{ id: JOKER_PICKER_ID, choices, selectedValue }];
}

function describeMeldButton(view: RummyView, offers: MeldOffers): ButtonDescription {
  const { meldMove, legalMoves } = offers;
  const [onlyMove] = legalMoves.length === 1 ? legalMoves : [];
  if (onlyMove?.meldIndex !== undefined) {
    return { label: { code: 'layOff' }, move: onlyMove, isPrimary: true };
  }
  const isPrimary = legalMoves.includes(meldMove);
  if (!mustOpen(view, view.seatIndex))
    return { label: { code: 'meld' }, move: meldMove, isPrimary };
  const value = sumMeldValues(view.rules, resolveMelds(view, meldMove));
  return { label: { code: value > 0 ? 'openWith' : 'open', value }, move: meldMove, isPrimary };
}

export function listButtons(
  view: RummyView,
  selection: Selection,
  offers: MeldOffers,
): ButtonDescription[] {
  const meldButton = describeMeldButton(view, offers);
  return [meldButton, describeDiscardButton(selection, !meldButton.isPrimary)];
}

export function describeInstruction(
  view: RummyView,
  selection: Selection,
  offers: MeldOffers,
): Message {
  const { meldMove, legalMoves } = offers;
  if (legalMoves.some((move) => move !== meldMove)) return { code: 'tapMeld' };
  if (legalMoves.length > 0) {
    return { code: selection.cards.length > 0 ? 'selectionMelds' : 'canOpen' };
  }
  const requiredCard = getRequiredCard(view);
  if (requiredCard !== null) return { code: 'meldTakenCard' };
  if (!mustOpen(view, view.seatIndex)) return { code: 'meldOrDiscard' };
  return { code: selection.cards.length < MIN_MELD_SIZE ? 'cannotOpenYet' : 'selectWholeOpening' };
}
