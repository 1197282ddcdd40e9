// The card play of a sensible casual player.
import { chooseDuckingCard, chooseWinningCard } from '../../bots/trickBidTactics';
import { chooseTrickCard, type TrickTactics } from '../../bots/trickTactics';
import type { Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { getPartner } from '../../mechanics/sideCards';
import { sumBids } from '../../mechanics/trickBidding';
import { countTricks, findWinningPlay } from '../../mechanics/tricks';
import { getNextSeat, getSeatSide } from '../../round/seats';
import { getHand } from '../../round/zones';
import { listPlayableCards } from './legalMoves';
import { NIL_BID } from './rules';
import { getContractProgress, getRanking, isNil, type SpadesView } from './state';

/** With at most this many unbid tricks, setting the opponents is worth the risk of bags. */
const MAX_SPARE_TRICK_COUNT = 1;
/** A bot plays low at an opponent's nil while it holds more cards than this per missing trick. */
const CARDS_PER_MISSING_TRICK = 1.5;

/** Returns how many more tricks the team of `seatIndex` needs for its contract. */
function countMissingTricks(
  view: SpadesView,
  seatIndex: number,
  trickCounts: readonly number[],
): number {
  const contract = getContractProgress(view, getSeatSide(view, seatIndex), trickCounts);
  return Math.max(0, contract.bid - contract.trickCount);
}

function needsTricks(view: SpadesView, trickCounts: readonly number[]): boolean {
  const isShort = (seatIndex: number): boolean =>
    countMissingTricks(view, seatIndex, trickCounts) > 0;
  if (isShort(view.seatIndex)) return true;
  const spareTrickCount = getHand(view).length + view.state.completedTricks.length - sumBids(view);
  return spareTrickCount <= MAX_SPARE_TRICK_COUNT && isShort(getNextSeat(view, view.seatIndex));
}

function hasLiveNil(view: SpadesView, seatIndex: number, trickCounts: readonly number[]): boolean {
  return isNil(view, seatIndex) && trickCounts[seatIndex] === 0;
}

/** Says whether the viewer's partner is playing a nil, and could still take this trick. */
export function mustCoverNil(view: SpadesView, trickCounts: readonly number[]): boolean {
  const { trick } = view.state;
  const partnerIndex = getPartner(view, view.seatIndex);
  if (!hasLiveNil(view, partnerIndex, trickCounts)) return false;
  const winnerIndex = findWinningPlay(trick, getRanking(view))?.seatIndex;
  return winnerIndex === partnerIndex || !trick.seatIndexes.includes(partnerIndex);
}

/** Returns the card that saves the viewer's nil, covers its partner's or attacks an opponent's. */
function chooseNilCard(
  view: SpadesView,
  cards: readonly Card[],
  trickCounts: readonly number[],
): Card | null {
  const { trick } = view.state;
  const ranking = getRanking(view);
  if (hasLiveNil(view, view.seatIndex, trickCounts)) return chooseDuckingCard(view, cards, ranking);

  if (mustCoverNil(view, trickCounts)) return chooseWinningCard(view, cards, ranking);

  const winnerIndex = findWinningPlay(trick, ranking)?.seatIndex;
  const exposesNil = (seatIndex: number): boolean => {
    if (!hasLiveNil(view, seatIndex, trickCounts)) return false;
    if (trick.seatIndexes.includes(seatIndex)) return seatIndex === winnerIndex;
    const missingCount = countMissingTricks(view, view.seatIndex, trickCounts);
    return getHand(view).length > CARDS_PER_MISSING_TRICK * missingCount;
  };
  const opponentIndex = getNextSeat(view, view.seatIndex);
  const attacksNil = exposesNil(opponentIndex) || exposesNil(getPartner(view, opponentIndex));
  return attacksNil ? chooseDuckingCard(view, cards, ranking) : null;
}

export function createTactics(view: SpadesView): TrickTactics {
  const partnerIndex = getPartner(view, view.seatIndex);
  return {
    ranking: getRanking(view),
    isAlly: (seatIndex) => seatIndex === partnerIndex,
    getValue: () => 0,
    drawsTrumps: true,
  };
}

/** Covers its partner's nil, and ducks once the contract is safe. */
export function chooseCard(view: SpadesView): Card {
  const cards = listPlayableCards(view);
  if (cards.length === 1) return getItem(cards, 0);
  const trickCounts = countTricks(view);
  const nilCard = view.state.bids.includes(NIL_BID)
    ? chooseNilCard(view, cards, trickCounts)
    : null;
  if (nilCard !== null) return nilCard;
  return needsTricks(view, trickCounts)
    ? chooseTrickCard(view, cards, createTactics(view))
    : chooseDuckingCard(view, cards, getRanking(view));
}
