// The depth-first search over the choices of disjoint melds in a hand of at most 31 cards.
import { getFace, isJoker, type Card } from '../cards/card';
import { excludeItems, getItem } from '../collections/arrays';
import type { Meld } from './melds';

export interface Arrangement {
  melds: Meld[];
  deadwood: readonly Card[];
}

/**
 * Returns whether to search the extensions of `arrangement`. `unmeldableCards` are the natural
 * cards that stay deadwood in all of them.
 */
export type ArrangementVisitor = (
  arrangement: Arrangement,
  unmeldableCards: readonly Card[],
) => boolean;

/** Each mask has one bit for each index of the hand. */
interface Candidate {
  meld: Meld;
  naturalMask: number;
  /** The earlier copies of the meld's cards. Using those first avoids equivalent arrangements. */
  earlierCopyMask: number;
  needsJoker: boolean;
}

/** Bounds the time of one search. Pruned searches of the classic games stay far below it. */
const MAX_VISIT_COUNT = 10_000;

function createMask(
  cards: readonly Card[],
  matches: (card: Card, index: number) => boolean,
): number {
  return cards.reduce(
    (mask, card, index) => (matches(card, index) ? mask | (1 << index) : mask),
    0,
  );
}

function listCandidates(cards: readonly Card[], melds: readonly Meld[]): Candidate[] {
  const faces = cards.map(getFace);
  const copyMasks = faces.map((face, index) =>
    createMask(faces, (other, otherIndex) => otherIndex < index && other === face),
  );
  return melds.map((meld) => {
    let naturalMask = 0;
    let copyMask = 0;
    for (const card of meld.cards) {
      if (isJoker(card)) continue;
      const index = cards.indexOf(card);
      naturalMask |= 1 << index;
      copyMask |= getItem(copyMasks, index);
    }
    const needsJoker = meld.cards.some(isJoker);
    return { meld, naturalMask, earlierCopyMask: copyMask & ~naturalMask, needsJoker };
  });
}

function addMeld({ melds, deadwood }: Arrangement, { meld, needsJoker }: Candidate): Arrangement {
  const joker = needsJoker ? deadwood.find(isJoker) : undefined;
  const cards = joker ? meld.cards.map((card) => (isJoker(card) ? joker : card)) : meld.cards;
  return { melds: [...melds, { ...meld, cards }], deadwood: excludeItems(deadwood, cards) };
}

/** Visits the arrangements of `melds`, which lie within `cards`, in the order of `melds`. */
export function searchArrangements(
  cards: readonly Card[],
  melds: readonly Meld[],
  visit: ArrangementVisitor,
): void {
  let visitCount = 0;

  function search(
    arrangement: Arrangement,
    freeMask: number,
    candidates: readonly Candidate[],
  ): void {
    visitCount += 1;
    const meldableMask = candidates.reduce((mask, { naturalMask }) => mask | naturalMask, 0);
    const unmeldableMask = freeMask & ~meldableMask;
    const unmeldableCards = cards.filter((_card, index) => (unmeldableMask & (1 << index)) !== 0);
    if (!visit(arrangement, unmeldableCards)) return;

    candidates.forEach((candidate, index) => {
      if (visitCount >= MAX_VISIT_COUNT || (candidate.earlierCopyMask & freeMask) !== 0) return;
      const extended = addMeld(arrangement, candidate);
      const hasJoker = extended.deadwood.some(isJoker);
      const remainingCandidates = candidates.filter(
        (other, otherIndex) =>
          otherIndex > index &&
          (other.naturalMask & candidate.naturalMask) === 0 &&
          (hasJoker || !other.needsJoker),
      );
      search(extended, freeMask & ~candidate.naturalMask, remainingCandidates);
    });
  }

  const naturalMask = createMask(cards, (card) => !isJoker(card));
  search({ melds: [], deadwood: cards }, naturalMask, listCandidates(cards, melds));
}
