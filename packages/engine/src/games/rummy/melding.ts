// What a `declare` move lays: new melds, or with `meldIndex` an addition to a meld on the table.
import { isJoker, type Card } from '../../cards/card';
import { excludeItems } from '../../collections/arrays';
import { listExtensions, type TableMeld } from '../../mechanics/layOffs';
import { listPartitions } from '../../mechanics/meldArrangement';
import { MIN_MELD_SIZE, listMeldCards, type Meld } from '../../mechanics/melds';
import type { MoveRejection } from '../../round/message';
import type { Move } from '../../round/move';
import { getCards, getHand } from '../../round/zones';
import { validateOpening } from './opening';
import { getRunRanks } from './rules';
import { getMeldZone, getRequiredCard, mustOpen, type RummyView } from './state';

/** The `choice` that puts a joker at the low end of a run. By default it goes at the high end. */
export const JOKER_LOW = 'jokerLow';

export function createMeldMove(cards: Card[]): Move {
  return { action: 'declare', cards };
}

function getTargetMeld(view: RummyView, move: Move): TableMeld {
  return move.meldIndex === undefined ? [] : getCards(view, getMeldZone(move.meldIndex));
}

/** Lists the ways to lay all the cards of `move`, from the fewest melds and the highest jokers. */
function listLayouts(view: RummyView, move: Move): Meld[][] {
  const runRanks = getRunRanks(view.rules);
  if (move.meldIndex !== undefined) {
    const tableMeld = getTargetMeld(view, move);
    if (tableMeld.length === 0) return [];
    return listExtensions(runRanks, tableMeld, move.cards).map((meld) => [meld]);
  }
  // Sorted, so that the order of the selection does not change the result.
  return listPartitions(runRanks, [...move.cards].sort()).map(({ melds }) => melds);
}

function startsWithJoker(melds: readonly Meld[]): boolean {
  return melds.some((meld) => meld.cards.slice(0, 1).some(isJoker));
}

/** Returns the melds that `move` makes, preferring a valid opening, or none if it makes none. */
export function resolveMelds(view: RummyView, move: Move): Meld[] {
  const layouts = listLayouts(view, move);
  const openings = mustOpen(view, view.seatIndex)
    ? layouts.filter((melds) => validateOpening(view.rules, melds) === null)
    : [];
  const candidates = openings.length > 0 ? openings : layouts;
  const lowLayout = move.choice === JOKER_LOW ? candidates.find(startsWithJoker) : undefined;
  return lowLayout ?? candidates[0] ?? [];
}

function describeMisfit(move: Move): MoveRejection {
  if (move.meldIndex !== undefined) return { code: 'doesNotFitMeld', count: move.cards.length };
  if (move.cards.length < MIN_MELD_SIZE) return { code: 'meldTooShort', count: MIN_MELD_SIZE };
  const hasSeveralJokers = move.cards.filter(isJoker).length > 1;
  return { code: hasSeveralJokers ? 'notMeldsWithJokers' : 'notMelds' };
}

/** Checks that laying `cards` uses the card just taken, and leaves a discard, where required. */
export function validateLaidCards(
  view: RummyView,
  cards: readonly Card[],
  remainingCardCount: number,
): MoveRejection | null {
  const requiredCard = getRequiredCard(view);
  if (requiredCard !== null && !cards.includes(requiredCard)) {
    return { code: 'mustMeldTakenCard', card: requiredCard };
  }
  const lacksDiscard = remainingCardCount === 0 && view.rules.options.finalDiscard;
  return lacksDiscard ? { code: 'mustKeepDiscard' } : null;
}

export function validateMeldMove(view: RummyView, move: Move): MoveRejection | null {
  const hand = getHand(view);
  if (!move.cards.every((card) => hand.includes(card))) return { code: 'cardNotHeld' };
  const isOpening = mustOpen(view, view.seatIndex);
  if (isOpening && move.meldIndex !== undefined) return { code: 'mustOpenFirst' };
  const melds = resolveMelds(view, move);
  if (melds.length === 0) return describeMisfit(move);

  // A joker that the move replaces returns to the hand, so it counts as a remaining card.
  const remainingCards = excludeItems(
    [...hand, ...getTargetMeld(view, move)],
    listMeldCards(melds),
  );
  return (
    validateLaidCards(view, move.cards, remainingCards.length) ??
    (isOpening ? validateOpening(view.rules, melds) : null)
  );
}
