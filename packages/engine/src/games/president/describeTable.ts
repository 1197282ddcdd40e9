import { filterByRank, getRank, type Card } from '../../cards/card';
import { excludeItems, getItem } from '../../collections/arrays';
import { hasCards } from '../../mechanics/hands';
import { isSingleRank } from '../../mechanics/rankSets';
import type { Message } from '../../round/message';
import { PASS_MOVE } from '../../round/move';
import { isSpectator, listSeats } from '../../round/seats';
import { DISCARD_ZONE, getCards, getHand } from '../../round/zones';
import {
  describeIdleHand,
  describePlayableHand,
  describeSelectableHand,
  markCards,
  sortByRank,
} from '../../table/describeHand';
import { describeSet, describeSetLeadHand } from '../../table/describeSet';
import type {
  ButtonDescription,
  HandDescription,
  SeatDescription,
  Selection,
  TableDescription,
} from '../../table/tableDescription';
import { getExchangeCardCount, getExchangePartner, listTributeCards } from './exchange';
import {
  createGiveMove,
  createSetMove,
  listPlayableSets,
  validateCard,
  validateMove,
} from './legalMoves';
import { isRoundOver } from './round';
import { listFinishingOrder } from './scoring';
import { PILE_ZONE, type PresidentView } from './state';
import { getTitle } from './titles';

type Controls = Pick<TableDescription, 'question' | 'instruction' | 'hand' | 'buttons'>;

function describePlayedSet(cards: readonly Card[]): Omit<Message, 'code'> {
  return describeSet(getRank(getItem(cards, 0)), cards.length);
}

function describeTitle(
  view: PresidentView,
  order: number[],
  seatIndex: number,
): Message | undefined {
  const orderIndex = order.indexOf(seatIndex);
  return orderIndex === -1 ? undefined : { code: getTitle(orderIndex, view.seatCount) };
}

/** The titles change hands when the round ends, so that no two seats show the same one. */
function describeNote(view: PresidentView, seatIndex: number): Message | undefined {
  const finishingOrder = listFinishingOrder(view);
  if (isRoundOver(view)) return describeTitle(view, finishingOrder, seatIndex);
  if (hasCards(view, seatIndex)) return describeTitle(view, view.state.previousOrder, seatIndex);
  return { code: 'finishedAt', value: finishingOrder.indexOf(seatIndex) + 1 };
}

function describeSeat(view: PresidentView, seatIndex: number): SeatDescription {
  return {
    note: describeNote(view, seatIndex),
    bubble: view.state.passedSeatIndexes.includes(seatIndex) ? { code: 'pass' } : undefined,
    isOut: !hasCards(view, seatIndex),
  };
}

function describeCaption(view: PresidentView): Message | undefined {
  const { phase, lastPlay, currentSeatIndex } = view.state;
  if (phase !== 'play') return { code: phase === 'tribute' ? 'tributePhase' : 'returnPhase' };
  if (lastPlay === null) return { code: 'leads', seatIndex: currentSeatIndex };
  return { code: 'playedSet', seatIndex: lastPlay.seatIndex, ...describePlayedSet(lastPlay.cards) };
}

function describeExchange(view: PresidentView, cards: Card[], selection: Selection): Controls {
  const count = getExchangeCardCount(view, view.seatIndex);
  const seatIndex = getExchangePartner(view, view.seatIndex);
  if (view.state.phase === 'return') {
    const move = createGiveMove(selection.cards);
    return {
      instruction: { code: 'chooseReturnCards', count, seatIndex },
      hand: describeSelectableHand(cards, count),
      buttons: [{ label: { code: 'giveBack', count }, move, isPrimary: true }],
    };
  }
  const tributeCards = listTributeCards(view);
  const move = createGiveMove(tributeCards);
  return {
    question: { code: 'tributeDue' },
    instruction: { code: 'giveBestCards', count, seatIndex },
    hand: markCards(describeIdleHand(cards), tributeCards),
    buttons: [{ label: { code: 'give', cards: tributeCards }, move, isPrimary: true }],
  };
}

/** Fills a selection of one rank up to the size of the set to beat, so that one tap is enough. */
function completeSet(view: PresidentView, selectedCards: Card[]): Card[] {
  const { lastPlay } = view.state;
  if (lastPlay === null || !isSingleRank(selectedCards)) return selectedCards;
  const rankCards = filterByRank(getHand(view), getRank(getItem(selectedCards, 0)));
  const cards = [...selectedCards, ...excludeItems(rankCards, selectedCards)];
  return cards.slice(0, lastPlay.cards.length);
}

function describePlayButton(view: PresidentView, selection: Selection): ButtonDescription {
  const cards = completeSet(view, selection.cards);
  const label = isSingleRank(cards)
    ? { code: 'playSet', ...describePlayedSet(cards) }
    : { code: 'playCards' };
  return { label, move: createSetMove(cards), isPrimary: true };
}

function describeAnswerHand(view: PresidentView, cards: Card[], setSize: number): HandDescription {
  if (setSize === 1) return describePlayableHand(cards, (move) => validateMove(view, move));
  return describeSelectableHand(cards, setSize, (card) => validateCard(view, card));
}

function describeTurn(view: PresidentView, cards: Card[], selection: Selection): Controls {
  const { lastPlay, isReversed } = view.state;
  const playButton = describePlayButton(view, selection);
  if (lastPlay === null) {
    const hand = describeSetLeadHand(cards, selection);
    return { instruction: { code: 'leadSet' }, hand, buttons: [playButton] };
  }
  const hand = describeAnswerHand(view, cards, lastPlay.cards.length);
  const set = describePlayedSet(lastPlay.cards);
  const passButton = { label: { code: 'pass' }, move: PASS_MOVE };
  if (listPlayableSets(view).length === 0) {
    const buttons = [{ ...passButton, isPrimary: true }];
    return { instruction: { code: 'cannotBeatSet', ...set }, hand, buttons };
  }
  const instruction = { code: isReversed ? 'undercutSet' : 'beatSet', ...set };
  return { instruction, hand, buttons: [passButton, playButton] };
}

function describeControls(view: PresidentView, selection: Selection): Controls {
  const { state, seatIndex } = view;
  const cards = sortByRank(getHand(view), view.rules);
  if (state.givingSeatIndexes.includes(seatIndex)) return describeExchange(view, cards, selection);
  const isOwnTurn =
    state.phase === 'play' && state.currentSeatIndex === seatIndex && !isRoundOver(view);
  return isOwnTurn ? describeTurn(view, cards, selection) : { hand: describeIdleHand(cards) };
}

function describeStatus(view: PresidentView): Message[] {
  if (view.state.isReversed) return [{ code: 'reversed' }];
  if (isSpectator(view)) return [];
  return [{ code: 'ownScore', count: getItem(view.scores, view.seatIndex) }];
}

export function describeTable(view: PresidentView, selection: Selection): TableDescription {
  const { state, seatIndex } = view;
  const controls = describeControls(view, selection);
  const isFirstTrick = getCards(view, DISCARD_ZONE).length === 0;
  const receivedCards = isFirstTrick ? view.privateStates[seatIndex] : null;
  return {
    ...controls,
    status: describeStatus(view),
    caption: describeCaption(view),
    seats: listSeats(view).map((index) => describeSeat(view, index)),
    areas: [{ kind: 'stack', zoneId: PILE_ZONE, spreadCount: state.lastPlay?.cards.length }],
    hand: receivedCards ? markCards(controls.hand, receivedCards) : controls.hand,
  };
}
