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

/** Returns the highest unbeaten card that one of `cards` beats, or else the first unbeaten card. */
function chooseTarget(view: DurakView, cards: readonly Card[]): Card {
  const ranking = getRanking(view);
  return findMaxBy(view.state.unbeatenCards, (attackCard) =>
    cards.some((card) => beatsCard(card, attackCard, ranking))
      ? ranking.getStrength(attackCard)
      : -1,
  );
}

/** Played directly, a card beats what it can, and transfers the attack only if it beats nothing. */
function createDefaultDefence(view: DurakView, card: Card): Move {
  const beatMove = createBeatMove(card, chooseTarget(view, [card]));
  const isTransfer = validateMove(view, beatMove) !== null && validateTransfer(view, card) === null;
  return isTransfer ? createPlayMove(card) : beatMove;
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
    (cardMove) => validateMove(view, cardMove),
    (card) => createDefaultDefence(view, card),
  );
  const canPlay = hand.cards.some(({ rejection }) => rejection === null);
  const instruction = describeDefenceInstruction(view, canPlay);
  const takeButton = { label: { code: 'take' }, move: TAKE_MOVE, isPrimary: !canPlay };
  if (!canPlay) return { instruction, hand, buttons: [takeButton] };

  const targetCards = [chooseTarget(view, selection.cards)];
  const move: Move = { action: 'play', cards: selection.cards, targetCards };
  const beatButton = { label: { code: 'beat' }, move, isPrimary: true };
  const transferButtons = describeTransferButtons(view, cards, selection);
  return { instruction, hand, buttons: [takeButton, ...transferButtons, beatButton] };
}

function describeThrowIn(view: DurakView, cards: Card[], selection: Selection): Controls {
  const canThrow = listThrowableCards(view).length > 0;
  const doneButton = { label: { code: 'done' }, move: PASS_MOVE, isPrimary: !canThrow };
  const move = createAttackMove(selection.cards);
  const throwButton = { label: { code: 'throwCard' }, move, isPrimary: true };
  return {
    instruction: { code: canThrow ? 'throwIn' : 'nothingToThrow' },
    hand: describePlayableHand(cards, (cardMove) => validateMove(view, cardMove)),
    buttons: canThrow ? [doneButton, throwButton] : [doneButton],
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
    return describeThrowIn(view, cards, selection);
  }
  return { hand: describeIdleHand(cards) };
}
