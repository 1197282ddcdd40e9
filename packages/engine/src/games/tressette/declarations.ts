import {
  SUITS,
  filterByRank,
  filterBySuit,
  getRank,
  getSuit,
  type Card,
  type Rank,
} from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { LONG_HOLD_DURATION_MS, emitCall, emitHold } from '../../round/events';
import type { Message } from '../../round/message';
import { revealCards } from '../../round/transferCards';
import { getHandZone, getSeatHand } from '../../round/zones';
import type { Declaration, TressetteRound } from './state';

const HONOUR_RANKS: readonly Rank[] = ['A', '2', '3'];
const MIN_SET_SIZE = 3;

function listNapoletane(hand: readonly Card[]): Card[][] {
  return SUITS.map((suit) => {
    const suitCards = filterBySuit(hand, suit);
    return HONOUR_RANKS.flatMap((rank) => filterByRank(suitCards, rank).slice(0, 1));
  }).filter((cards) => cards.length === HONOUR_RANKS.length);
}

function listSets(hand: readonly Card[]): Card[][] {
  // Sorted, so that the order in which they were dealt stays hidden.
  return HONOUR_RANKS.map((rank) => filterByRank(hand, rank).sort().slice(0, SUITS.length)).filter(
    (cards) => cards.length >= MIN_SET_SIZE,
  );
}

export function describeDeclaration({ kind, cards }: Declaration): Message {
  const firstCard = getItem(cards, 0);
  if (kind === 'napoletana') return { code: 'napoletana', suit: getSuit(firstCard) };
  return {
    code: cards.length === MIN_SET_SIZE ? 'threeOfRank' : 'fourOfRank',
    rank: getRank(firstCard),
  };
}

/** Shows and records every combination in the hand of `seatIndex`. A card may count in two. */
export function declareCombinations(round: TressetteRound, seatIndex: number): void {
  const hand = getSeatHand(round, seatIndex);
  const declarations = [
    ...listNapoletane(hand).map((cards): Declaration => ({ kind: 'napoletana', seatIndex, cards })),
    ...listSets(hand).map((cards): Declaration => ({ kind: 'set', seatIndex, cards })),
  ];
  for (const declaration of declarations) {
    const { kind, cards } = declaration;
    round.state.declarations.push(declaration);
    revealCards(round, getHandZone(seatIndex), cards);
    emitCall(round, seatIndex, { code: kind === 'set' ? 'setCall' : 'napoletanaCall', cards });
    emitHold(round, {
      durationMs: LONG_HOLD_DURATION_MS,
      caption: { code: 'declared', seatIndex, value: cards.length },
    });
  }
}
