import { getItem } from '../../collections/arrays';
import type { Message } from '../../round/message';
import { listSeats } from '../../round/seats';
import { getCards, getHand, getWonZone } from '../../round/zones';
import { sumCardValues } from '../../rules/rules';
import {
  describeIdleHand,
  describeSelectableHand,
  markCards,
  sortBySuit,
} from '../../table/describeHand';
import { describeTrickPlay, describeTrump } from '../../table/describeTrick';
import { describeTrickGoal } from '../../table/describeTrickGoal';
import type { SeatDescription, Selection, TableDescription } from '../../table/tableDescription';
import { createPassMove, findOpeningCard, validateMove } from './legalMoves';
import { PASS_CARD_COUNT, getPassReceiver, getRanking, isPassing, type HeartsView } from './state';

function listTrumpStatus(view: HeartsView): Message[] {
  const ranking = getRanking(view);
  return ranking.trump === null ? [] : [describeTrump(ranking)];
}

function describePass(view: HeartsView, selection: Selection): TableDescription {
  const { passingSeatIndexes, passDirection } = view.state;
  const cards = sortBySuit(getHand(view), getRanking(view));
  const description: TableDescription = {
    status: [{ code: 'passing', term: passDirection }, ...listTrumpStatus(view)],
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
        label: { code: 'passCards', term: passDirection },
        move: createPassMove(selection.cards),
        isPrimary: true,
      },
    ],
  };
}

function describeSeat(view: HeartsView, seatIndex: number): SeatDescription {
  const value = sumCardValues(view.rules, getCards(view, getWonZone(seatIndex)));
  if (value === 0) return {};
  return { note: { code: 'scoreWithRoundPoints', count: getItem(view.scores, seatIndex), value } };
}

function describePlay(view: HeartsView): TableDescription {
  const { state, seatIndex } = view;
  const trickPlay = describeTrickPlay(view, getRanking(view), validateMove);
  const openingCard = trickPlay.instruction ? findOpeningCard(view) : null;
  const receivedCards = state.completedTricks.length === 0 ? view.privateStates[seatIndex] : null;
  return {
    ...trickPlay,
    status: [
      { code: state.areHeartsBroken ? 'broken' : 'unbroken', suit: 'H' },
      ...listTrumpStatus(view),
    ],
    instruction: openingCard
      ? { code: 'leadOpeningCard', card: openingCard }
      : trickPlay.instruction,
    seats: listSeats(view).map((index) => describeSeat(view, index)),
    hand: markCards(trickPlay.hand, receivedCards ?? []),
  };
}

export function describeTable(view: HeartsView, selection: Selection): TableDescription {
  if (isPassing(view)) return describePass(view, selection);
  return describeTrickGoal(view, getRanking(view), describePlay(view));
}
