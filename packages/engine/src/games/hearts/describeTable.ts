import { getItem } from '../../collections/arrays';
import type { Message } from '../../round/message';
import { listSeats } from '../../round/seats';
import { getCards, getHand, getWonZone } from '../../round/zones';
import { sumCardValues } from '../../rules/rules';
import {
  describeIdleHand,
  describePlayableHand,
  describeSelectableHand,
  markCards,
  sortBySuit,
} from '../../table/describeHand';
import { describeTrickArea, describeTrickInstruction } from '../../table/describeTrick';
import type { SeatDescription, Selection, TableDescription } from '../../table/tableDescription';
import { createPassMove, findOpeningCard, validateMove } from './legalMoves';
import { PASS_CARD_COUNT, getPassReceiver, getRanking, isPassing, type HeartsView } from './state';

function describePass(view: HeartsView, selection: Selection): TableDescription {
  const { passingSeatIndexes, passDirection } = view.state;
  const cards = sortBySuit(getHand(view), getRanking(view));
  const description: TableDescription = {
    status: [{ code: 'passing', term: passDirection }],
    seats: listSeats(view).map((seatIndex) =>
      passingSeatIndexes.includes(seatIndex) ? {} : { bubble: { code: 'ready' } },
    ),
    areas: [{ kind: 'trick', highlightedCards: [] }],
    hand: describeIdleHand(cards),
  };
  if (!passingSeatIndexes.includes(view.seatIndex)) return description;

  const receiverIndex = getPassReceiver(view, view.seatIndex);
  return {
    ...description,
    instruction: { code: 'choosePassCards', count: PASS_CARD_COUNT, seatIndex: receiverIndex },
    hand: describeSelectableHand(cards, PASS_CARD_COUNT),
    buttons: [
      {
        label: { code: 'passCards', count: PASS_CARD_COUNT, term: passDirection },
        move: createPassMove(selection.cards),
        isPrimary: true,
      },
    ],
  };
}

function describeSeat(view: HeartsView, seatIndex: number): SeatDescription {
  const value = sumCardValues(view.rules, getCards(view, getWonZone(seatIndex)));
  if (value === 0) return {};
  return { note: { code: 'scoreWithRoundPoints', total: getItem(view.scores, seatIndex), value } };
}

function describeInstruction(view: HeartsView): Message {
  const card = findOpeningCard(view);
  return card === null
    ? describeTrickInstruction(view, getRanking(view))
    : { code: 'leadOpeningCard', card };
}

function describePlay(view: HeartsView): TableDescription {
  const { state, seatIndex } = view;
  const ranking = getRanking(view);
  const cards = sortBySuit(getHand(view), ranking);
  const isOwnTurn = state.currentSeatIndex === seatIndex && cards.length > 0;
  const hand = isOwnTurn
    ? describePlayableHand(cards, (move) => validateMove(view, move))
    : describeIdleHand(cards);
  const receivedCards = state.completedTricks.length === 0 ? view.privateStates[seatIndex] : null;
  return {
    status: [{ code: state.areHeartsBroken ? 'broken' : 'unbroken', suit: 'H' }],
    instruction: isOwnTurn ? describeInstruction(view) : undefined,
    seats: listSeats(view).map((index) => describeSeat(view, index)),
    areas: [describeTrickArea(view, ranking)],
    hand: markCards(hand, receivedCards ?? []),
    lastTrick: state.completedTricks.at(-1),
  };
}

export function describeTable(view: HeartsView, selection: Selection): TableDescription {
  return isPassing(view) ? describePass(view, selection) : describePlay(view);
}
