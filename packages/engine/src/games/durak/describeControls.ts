import { getRank, type Card } from '../../cards/card';
import { findMaxBy, getItem } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import type { Message } from '../../round/message';
import { PASS_MOVE, createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { describeIdleHand, describePlayableHand, sortBySuit } from '../../table/describeHand';
import { describeSet, describeSetLeadHand } from '../../table/describeSet';
import type { ButtonDescription, Selection, TableDescription } from '../../table/tableDescription';
import {
  TAKE_MOVE,
  createAttackMove,
  createBeatMove,
  listThrowableCards,
  validateMove,
  validateTransfer,
} from './legalMoves';
import { getPhase, getRanking, isRoundOver, listThrowingSeats, type DurakView } from './state';

type Controls = Pick<TableDescription, 'instruction' | 'hand' | 'buttons'>;

function describeLead(view: DurakView, cards: Card[], selection: Selection): Controls {
  const instruction = { code: 'attackPlayer', seatIndex: view.state.defenderIndex };
  const rank = selection.cards.map(getRank).at(0);
  const label = rank
    ? { code: 'attackWithSet', ...describeSet(rank, selection.cards.length) }
    : { code: 'attack' };
  const hand = describeSetLeadHand(cards, selection);
  const move = createAttackMove(selection.cards);
  return { instruction, hand, buttons: [{ label, move, isPrimary: true }] };
}

/** Played directly, a card beats the best card that it can, or else transfers the attack. */
function createDefaultDefence(view: DurakView, card: Card): Move {
  const { unbeatenCards } = view.state;
  const ranking = getRanking(view);
  const targets = unbeatenCards.filter((attackCard) => beatsCard(card, attackCard, ranking));
  if (targets.length > 0) return createBeatMove(card, findMaxBy(targets, ranking.getStrength));
  const canTransfer = validateTransfer(view, card) === null;
  return canTransfer ? createPlayMove(card) : createBeatMove(card, getItem(unbeatenCards, 0));
}

function describeTransferButtons(
  view: DurakView,
  cards: Card[],
  selection: Selection,
): ButtonDescription[] {
  const card = [...selection.cards, ...cards].find((item) => validateTransfer(view, item) === null);
  return card
    ? [{ label: { code: 'transferWith', cards: [card] }, move: createPlayMove(card) }]
    : [];
}

function describeDefenceInstruction(view: DurakView, canPlay: boolean): Message {
  const { unbeatenCards } = view.state;
  const fields = { count: unbeatenCards.length, rank: getRank(getItem(unbeatenCards, 0)) };
  return { code: canPlay ? 'beatOrTake' : 'cannotBeat', ...fields };
}

function describeDefence(view: DurakView, cards: Card[], selection: Selection): Controls {
  const hand = describePlayableHand(
    cards,
    (move) => validateMove(view, move),
    (card) => createDefaultDefence(view, card),
  );
  const canPlay = hand.cards.some(({ rejection }) => rejection === null);
  const takeButton = { label: { code: 'take' }, move: TAKE_MOVE, isPrimary: !canPlay };
  return {
    instruction: describeDefenceInstruction(view, canPlay),
    hand,
    buttons: [takeButton, ...describeTransferButtons(view, cards, selection)],
  };
}

function describeThrowIn(view: DurakView, cards: Card[]): Controls {
  const canThrow = listThrowableCards(view).length > 0;
  return {
    instruction: { code: canThrow ? 'throwIn' : 'nothingToThrow' },
    hand: describePlayableHand(cards, (move) => validateMove(view, move)),
    buttons: [{ label: { code: 'done' }, move: PASS_MOVE, isPrimary: true }],
  };
}

export function describeControls(view: DurakView, selection: Selection): Controls {
  const { state, seatIndex } = view;
  const cards = sortBySuit(getHand(view), getRanking(view));
  const phase = isRoundOver(view) ? null : getPhase(view);
  if (phase === 'lead' && state.attackerIndex === seatIndex) {
    return describeLead(view, cards, selection);
  }
  if (phase === 'defend' && state.defenderIndex === seatIndex) {
    return describeDefence(view, cards, selection);
  }
  if (phase === 'throwIn' && listThrowingSeats(view).includes(seatIndex)) {
    return describeThrowIn(view, cards);
  }
  return { hand: describeIdleHand(cards) };
}
