// The controls of the seat whose turn it is.
import { EXCUSE } from '../../cards/card';
import { getItem, getLastItem } from '../../collections/arrays';
import { PASS_MOVE, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { describeSelectableHand, markCards, sortBySuit } from '../../table/describeHand';
import type {
  ButtonDescription,
  Picker,
  Selection,
  TableDescription,
} from '../../table/tableDescription';
import {
  createBidMove,
  createCallMove,
  findContract,
  listCallableRanks,
  listOpenContracts,
} from './auction';
import { createDiscardMove, validateDiscardedCard } from './chien';
import { findPoignee, listDeclarationMoves } from './declarations';
import { SLAM_MOVE } from './legalMoves';
import { MULTIPLIERS } from './scoring';
import { getRanking, type TarotView } from './state';

type Decision = Partial<TableDescription>;

function describeBid(view: TarotView, selection: Selection): Decision {
  const { winningBid } = view.state;
  const contracts = listOpenContracts(view);
  const contract = findContract(selection.choices.contract) ?? getItem(contracts, 0);
  const choices = contracts.map((value) => ({ value, label: { code: value } }));
  return {
    question: winningBid
      ? { code: 'outbidQuestion', seatIndex: winningBid.takerIndex, term: winningBid.contract }
      : { code: 'bidQuestion' },
    instruction: { code: `${contract}Hint`, count: MULTIPLIERS[contract] },
    pickers: choices.length > 1 ? [{ id: 'contract', choices, selectedValue: contract }] : [],
    buttons: [
      { label: { code: 'pass' }, move: PASS_MOVE },
      {
        label: { code: 'bidByName', term: contract },
        move: createBidMove(contract),
        isPrimary: true,
      },
    ],
  };
}

function describeCall(view: TarotView, selection: Selection): Decision {
  const hand = getHand(view);
  const ranks = listCallableRanks(view);
  const rank = ranks.find((item) => item === selection.choices.rank) ?? getLastItem(ranks);
  const { suits } = view.rules.deck;
  const suit =
    suits.find((item) => item === selection.choices.suit) ??
    suits.find((item) => !hand.includes(rank + item)) ??
    getItem(suits, 0);
  const rankPicker: Picker = {
    id: 'rank',
    choices: ranks.map((value) => ({ value, label: { code: 'rankName', rank: value } })),
    selectedValue: rank,
  };
  const suitPicker: Picker = {
    id: 'suit',
    choices: suits.map((value) => ({ value, label: { code: 'suitIcon', suit: value } })),
    selectedValue: suit,
  };
  const label = { code: 'callCard', card: rank + suit };
  return {
    question: { code: 'callQuestion', rank },
    instruction: { code: hand.includes(rank + suit) ? 'callAloneHint' : 'callHint' },
    pickers: ranks.length > 1 ? [rankPicker, suitPicker] : [suitPicker],
    buttons: [{ label, move: createCallMove({ rank, suit }), isPrimary: true }],
  };
}

function describeDiscard(view: TarotView, selection: Selection): Decision {
  const { chienCards } = view.state;
  const count = chienCards.length;
  const cards = sortBySuit(getHand(view), getRanking(view));
  const hand = describeSelectableHand(cards, count, (card) => validateDiscardedCard(view, card));
  const label = { code: 'setAside', value: selection.cards.length, total: count };
  return {
    instruction: { code: 'chooseEcart', count },
    hand: markCards(hand, chienCards),
    buttons: [{ label, move: createDiscardMove(selection.cards), isPrimary: true }],
  };
}

/** A slam takes two taps, so that a stray tap after the écart cannot announce one. */
function describeAnnouncement(selection: Selection): Decision {
  const isSlam = selection.choices.slam === 'slam';
  const choices = [
    { value: 'noSlam', label: { code: 'noSlam' } },
    { value: 'slam', label: { code: 'slam' } },
  ];
  const button = isSlam
    ? { label: { code: 'announceSlam' }, move: SLAM_MOVE }
    : { label: { code: 'startPlay' }, move: PASS_MOVE };
  return {
    question: { code: 'slamQuestion' },
    instruction: { code: 'slamHint' },
    pickers: [{ id: 'slam', choices, selectedValue: isSlam ? 'slam' : 'noSlam' }],
    buttons: [{ ...button, isPrimary: true }],
  };
}

function describeDeclaration(move: Move): ButtonDescription {
  const isPoignee = findPoignee(move.choice) !== null;
  const count = move.cards.length;
  return { label: isPoignee ? { code: 'showPoignee', count } : { code: 'declareMisere' }, move };
}

function describeCardChoice(view: TarotView): Decision {
  const buttons = listDeclarationMoves(view).map(describeDeclaration);
  if (buttons.length > 0) return { buttons, instruction: { code: 'declareOrPlay' } };
  const hand = getHand(view);
  const isLastChance = hand.length === 2 && hand.includes(EXCUSE);
  return isLastChance ? { instruction: { code: 'lastChanceForExcuse' } } : {};
}

export function describeDecision(view: TarotView, selection: Selection): Decision {
  switch (view.state.phase) {
    case 'bidding':
      return describeBid(view, selection);
    case 'calling':
      return describeCall(view, selection);
    case 'discarding':
      return describeDiscard(view, selection);
    case 'announcing':
      return describeAnnouncement(selection);
    case 'playing':
      return describeCardChoice(view);
  }
}
