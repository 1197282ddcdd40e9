// Adding cards to melds that lie on the table.
import { getRank, getSuit, isJoker, type Card } from '../cards/card';
import { excludeItems, getItem } from '../collections/arrays';
import type { Move } from '../round/move';
import type { Round } from '../round/round';
import { FACE_UP, transferCards } from '../round/transferCards';
import { getCards, getHandZone, type ZoneId, type Zones } from '../round/zones';
import { MAX_SET_SIZE, listCompleteMelds, type Meld, type RunRanks } from './melds';

/** The cards of a meld on the table, in the order of `Meld.cards`. */
export type TableMeld = readonly Card[];

export interface LayOff {
  meldIndex: number;
  card: Card;
}

/** Lists the melds in the zones of `getMeldZone`, which are filled from index 0 without gaps. */
export function listTableMelds(
  table: { zones: Zones },
  getMeldZone: (meldIndex: number) => ZoneId,
): TableMeld[] {
  const melds: TableMeld[] = [];
  while (getCards(table, getMeldZone(melds.length)).length > 0) {
    melds.push(getCards(table, getMeldZone(melds.length)));
  }
  return melds;
}

/** Says whether each card of `tableMeld` keeps its position in `run`, or is replaced there. */
function keepsPositions(tableMeld: TableMeld, run: Meld, replacedCard?: Card): boolean {
  const anchorIndex = tableMeld.findIndex((card) => !isJoker(card));
  const offset = run.cards.indexOf(getItem(tableMeld, anchorIndex)) - anchorIndex;
  return tableMeld.every((card, index) => {
    const runCard = run.cards[offset + index];
    return card === replacedCard ? runCard !== undefined : runCard === card;
  });
}

/** A cheap necessary condition, which spares most cards the search. */
export function isRelatedCard(tableMeld: TableMeld, card: Card): boolean {
  if (isJoker(card)) return true;
  return tableMeld.every(
    (other) =>
      isJoker(other) || getSuit(other) === getSuit(card) || getRank(other) === getRank(card),
  );
}

/**
 * Lists the melds that adding all of `cards` to `tableMeld` can make. The result lacks the meld's
 * joker if the cards replace it, which in a set takes every missing suit.
 */
export function listExtensions(
  runRanks: RunRanks,
  tableMeld: TableMeld,
  cards: readonly Card[],
): Meld[] {
  if (cards.length === 0 || !cards.every((card) => isRelatedCard(tableMeld, card))) return [];
  const allCards = [...tableMeld, ...cards];
  const extensions = listCompleteMelds(runRanks, allCards).filter(
    (meld) => meld.kind === 'set' || keepsPositions(tableMeld, meld),
  );
  const joker = tableMeld.find(isJoker);
  if (extensions.length > 0 || joker === undefined || cards.some(isJoker)) return extensions;
  return listCompleteMelds(runRanks, excludeItems(allCards, [joker])).filter((meld) =>
    meld.kind === 'set'
      ? meld.cards.length === MAX_SET_SIZE
      : keepsPositions(tableMeld, meld, joker),
  );
}

/** Like `listExtensions`, for a game in which a lay-off never replaces a joker. */
export function listAdditions(runRanks: RunRanks, tableMeld: TableMeld, card: Card): Meld[] {
  return listExtensions(runRanks, tableMeld, [card]).filter(
    (meld) => meld.cards.length > tableMeld.length,
  );
}

function findLayOff(
  runRanks: RunRanks,
  tableMelds: readonly TableMeld[],
  cards: readonly Card[],
): (LayOff & { meld: Meld }) | undefined {
  let setLayOff: (LayOff & { meld: Meld }) | undefined;
  for (const card of cards) {
    for (const [meldIndex, tableMeld] of tableMelds.entries()) {
      for (const meld of listAdditions(runRanks, tableMeld, card)) {
        // A card on a run can make room for the next one; a card on a set never does.
        if (meld.kind === 'run') return { meldIndex, card, meld };
        setLayOff ??= { meldIndex, card, meld };
      }
    }
  }
  return setLayOff;
}

/** Lists lay-offs of as many of `cards` as possible, in an order in which they can be played. */
export function planLayOffs(
  runRanks: RunRanks,
  tableMelds: readonly TableMeld[],
  cards: readonly Card[],
): LayOff[] {
  const layOff = findLayOff(runRanks, tableMelds, cards);
  if (layOff === undefined) return [];
  const { meldIndex, card, meld } = layOff;
  const nextMelds = tableMelds.map((other, index) => (index === meldIndex ? meld.cards : other));
  return [{ meldIndex, card }, ...planLayOffs(runRanks, nextMelds, excludeItems(cards, [card]))];
}

/** Lists the cards that `planLayOffs` leaves in hand. */
export function excludeLayOffs(
  runRanks: RunRanks,
  tableMelds: readonly TableMeld[],
  cards: readonly Card[],
): Card[] {
  const laidOffCards = planLayOffs(runRanks, tableMelds, cards).map(({ card }) => card);
  return excludeItems(cards, laidOffCards);
}

export function createLayOffMove(cards: Card[], meldIndex: number): Move {
  return { action: 'declare', cards, meldIndex };
}

/** Makes `zoneId` hold `meld`, with cards from the seat's hand. A replaced joker goes to it. */
export function transferMeld(round: Round, seatIndex: number, zoneId: ZoneId, meld: Meld): void {
  const handZone = getHandZone(seatIndex);
  transferCards(round, zoneId, handZone, excludeItems(getCards(round, zoneId), meld.cards));
  meld.cards.forEach((card, toIndex) => {
    if (getCards(round, zoneId).includes(card)) return;
    transferCards(round, handZone, zoneId, [card], { ...FACE_UP, toIndex });
  });
}
