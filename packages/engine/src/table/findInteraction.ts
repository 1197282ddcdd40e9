// Finds the taps that make a move, so that a hint can show them.
import type { Card } from '../cards/card';
import { getItem, groupBy } from '../collections/arrays';
import type { Game } from '../games/game';
import type { Move } from '../round/move';
import type { SeatView } from '../round/round';
import { getHand, type ZoneId } from '../round/zones';
import type { Selection, TableArea, TableDescription } from './tableDescription';

export type Control =
  | { kind: 'handCard'; card: Card }
  | { kind: 'button'; index: number }
  | { kind: 'area'; zoneId: ZoneId }
  | { kind: 'areaCard'; zoneId: ZoneId; index: number };

/** Make `selection` (cards first, then choices in order), then tap `control`. */
export interface Interaction {
  selection: Selection;
  control: Control;
}

type Offer = { control: Control; move: Move | null | undefined };

function serializeMove(move: Move): string {
  const normalized = {
    ...move,
    cards: [...move.cards].sort(),
    targetCards: [...(move.targetCards ?? [])].sort(),
  };
  return JSON.stringify(normalized, Object.keys(normalized).sort());
}

function listAreaOffers(area: TableArea): Offer[] {
  if (area.kind === 'trick' || area.kind === 'pegboard') return [];
  const { zoneId } = area;
  const cardMoves = area.kind === 'stack' ? [] : (area.cardMoves ?? []);
  return [
    { control: { kind: 'area', zoneId }, move: area.move },
    ...cardMoves.map((move, index): Offer => ({
      control: { kind: 'areaCard', zoneId, index },
      move,
    })),
  ];
}

function listOffers(description: TableDescription, selection: Selection): Offer[] {
  const { hand, buttons = [], areas } = description;
  const isSingleSelection = hand.maxSelectionCount === 1;
  const liftedCards = hand.cards.filter(
    ({ card }) => isSingleSelection && selection.cards.includes(card),
  );
  return [
    ...liftedCards.map(({ card, move }): Offer => ({ control: { kind: 'handCard', card }, move })),
    ...buttons.map(({ move }, index): Offer => ({ control: { kind: 'button', index }, move })),
    ...areas.flatMap(listAreaOffers),
  ];
}

/**
 * Lists each distinct move with `card` that `description` offers while `card` is selected. A meld
 * is listed beside a button that makes the same move, since the button does not name the meld.
 */
export function listCardOffers(
  description: TableDescription,
  card: Card,
): { control: Control; move: Move }[] {
  const offers = listOffers(description, { cards: [card], choices: {} }).flatMap(
    ({ control, move }) => (move?.cards.includes(card) ? [{ control, move }] : []),
  );
  const isPlayedDirectly = offers.some(({ control }) => control.kind === 'handCard');
  const meldZoneIds = description.areas.flatMap((area) =>
    area.kind === 'meld' ? [area.zoneId] : [],
  );
  const offersByMove = groupBy(offers, ({ control, move }) => {
    const isMeld = control.kind === 'area' && meldZoneIds.includes(control.zoneId);
    return isMeld && !isPlayedDirectly ? control.zoneId : serializeMove(move);
  });
  return [...offersByMove.values()].map((equalOffers) => getItem(equalOffers, 0));
}

function canSelectCards(game: Game, view: SeatView, cards: readonly Card[]): boolean {
  return cards.every((card, index) => {
    const { hand } = game.describeTable(view, { cards: cards.slice(0, index), choices: {} });
    const handCard = hand.cards.find((item) => item.card === card);
    return index < hand.maxSelectionCount && handCard?.rejection === null;
  });
}

function searchChoices(
  game: Game,
  view: SeatView,
  selection: Selection,
  moveJson: string,
): Interaction | null {
  const description = game.describeTable(view, selection);
  const offer = listOffers(description, selection).find(
    ({ move }) => move && serializeMove(move) === moveJson,
  );
  if (offer) return { selection, control: offer.control };

  const picker = description.pickers?.find(({ id }) => !(id in selection.choices));
  if (!picker) return null;
  for (const { value } of picker.choices) {
    const choices = { ...selection.choices, [picker.id]: value };
    const interaction = searchChoices(game, view, { ...selection, choices }, moveJson);
    if (interaction) return interaction;
  }
  return null;
}

/** Returns null if no control of the table leads to `move`. */
export function findInteraction(game: Game, view: SeatView, move: Move): Interaction | null {
  const moveJson = serializeMove(move);
  const heldCards = move.cards.filter((card) => getHand(view).includes(card));
  for (const cards of [[], heldCards]) {
    if (!canSelectCards(game, view, cards)) continue;
    const interaction = searchChoices(game, view, { cards, choices: {} }, moveJson);
    if (interaction) return interaction;
  }
  return null;
}
