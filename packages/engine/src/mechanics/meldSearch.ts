// The depth-first search over the choices of disjoint melds in a hand of at most 31 cards.
import { getFace, isJoker, type Card } from '../cards/card';
import { excludeItems, getItem } from '../collections/arrays';
import { MIN_MELD_SIZE, type Meld } from './melds';

export interface Arrangement {
  melds: Meld[];
  deadwood: readonly Card[];
}

interface ArrangementVisitor {
  /** Returns whether to search the extensions of `arrangement`. */
  visit: (arrangement: Arrangement) => boolean;
  /**
   * Called before each extension of `arrangement`. Returns whether to search the remaining ones,
   * in all of which the natural cards `unmeldableCards` stay deadwood.
   */
  canImprove?: (arrangement: Arrangement, unmeldableCards: readonly Card[]) => boolean;
}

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

function selectCards(cards: readonly Card[], mask: number): Card[] {
  return mask === 0 ? [] : cards.filter((_card, index) => (mask & (1 << index)) !== 0);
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

/** Lists the candidates after `index` that can be melded together with that one. */
function listLaterCandidates(
  candidates: readonly Candidate[],
  index: number,
  hasJoker: boolean,
): Candidate[] {
  const { naturalMask } = getItem(candidates, index);
  return candidates
    .slice(index + 1)
    .filter((other) => (other.naturalMask & naturalMask) === 0 && (hasJoker || !other.needsJoker));
}

/** Returns, for each index, the cards of the candidates from that index on. */
function listMeldableMasks(candidates: readonly Candidate[]): number[] {
  const masks = candidates.map(({ naturalMask }) => naturalMask);
  for (let index = masks.length - 2; index >= 0; index -= 1) {
    masks[index] = getItem(masks, index) | getItem(masks, index + 1);
  }
  return masks;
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
  { visit, canImprove }: ArrangementVisitor,
): void {
  let visitCount = 1;

  function extendArrangement(
    arrangement: Arrangement,
    freeMask: number,
    candidates: readonly Candidate[],
  ): void {
    const meldableMasks = listMeldableMasks(candidates);
    for (let index = 0; index < candidates.length && visitCount < MAX_VISIT_COUNT; index += 1) {
      const candidate = getItem(candidates, index);
      if ((candidate.earlierCopyMask & freeMask) !== 0) continue;
      const unmeldableMask = freeMask & ~getItem(meldableMasks, index);
      if (canImprove && !canImprove(arrangement, selectCards(cards, unmeldableMask))) return;
      const extended = addMeld(arrangement, candidate);
      visitCount += 1;
      if (!visit(extended) || extended.deadwood.length < MIN_MELD_SIZE) continue;
      const laterCandidates = listLaterCandidates(
        candidates,
        index,
        extended.deadwood.some(isJoker),
      );
      extendArrangement(extended, freeMask & ~candidate.naturalMask, laterCandidates);
    }
  }

  const naturalMask = createMask(cards, (card) => !isJoker(card));
  const unmelded = { melds: [], deadwood: cards };
  if (visit(unmelded)) extendArrangement(unmelded, naturalMask, listCandidates(cards, melds));
}
