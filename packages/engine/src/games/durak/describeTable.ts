import { isPlayedToGoOut } from '../../mechanics/roundGoal';
import type { Message } from '../../round/message';
import { listSeats } from '../../round/seats';
import { STOCK_ZONE, getCards } from '../../round/zones';
import { TRUMP_STOCK_AREA } from '../../table/describeStock';
import { describeTrump } from '../../table/describeTrick';
import type {
  SeatDescription,
  Selection,
  TableArea,
  TableDescription,
} from '../../table/tableDescription';
import { describeControls } from './describeControls';
import { createBeatMove } from './legalMoves';
import { PAIR_ZONES, getPhase, getRanking, isRoundOver, type DurakView } from './state';

function describeSeat(view: DurakView, seatIndex: number): SeatDescription {
  const { attackerIndex, defenderIndex, isTaking, passedSeatIndexes, finishedSeatIndexes } =
    view.state;
  if (finishedSeatIndexes.includes(seatIndex)) return { note: { code: 'safe' }, isOut: true };
  if (isRoundOver(view)) return isPlayedToGoOut(view.rules) ? {} : { note: { code: 'durak' } };
  if (seatIndex === defenderIndex) return { note: { code: isTaking ? 'taking' : 'defender' } };
  if (passedSeatIndexes.includes(seatIndex)) return { note: { code: 'done' } };
  return seatIndex === attackerIndex ? { note: { code: 'attacker' } } : {};
}

function describeCaption(view: DurakView): Message | undefined {
  const { openingCard, attackerIndex, defenderIndex, isTaking, previousBout } = view.state;
  if (isRoundOver(view)) return undefined;
  if (openingCard) return { code: 'hasLowestTrump', seatIndex: attackerIndex, card: openingCard };
  if (isTaking) return { code: 'takesCards', seatIndex: defenderIndex };
  if (getPhase(view) !== 'lead' || previousBout === null) {
    return { code: 'attacks', seatIndex: attackerIndex, otherSeatIndex: defenderIndex };
  }
  const { defenderIndex: seatIndex, takenCardCount: count } = previousBout;
  return count > 0 ? { code: 'tookCards', seatIndex, count } : { code: 'beatOff', seatIndex };
}

/** With a card selected, the defender may tap the attacking card that it should beat. */
function describePairs(view: DurakView, selection: Selection): TableArea[] {
  const { attackCards, unbeatenCards, defenderIndex } = view.state;
  const isDefending = getPhase(view) === 'defend' && defenderIndex === view.seatIndex;
  const [card] = selection.cards;
  return PAIR_ZONES.map((zoneId, index) => {
    const attackCard = attackCards[index];
    const isTarget = isDefending && card && attackCard && unbeatenCards.includes(attackCard);
    return { kind: 'meld', zoneId, move: isTarget ? createBeatMove(card, attackCard) : undefined };
  });
}

function describeStock(view: DurakView): TableArea[] {
  return getCards(view, STOCK_ZONE).length > 0 ? [TRUMP_STOCK_AREA] : [];
}

export function describeTable(view: DurakView, selection: Selection): TableDescription {
  return {
    ...describeControls(view, selection),
    status: [describeTrump(getRanking(view))],
    hasWideCenter: true,
    caption: describeCaption(view),
    seats: listSeats(view).map((seatIndex) => describeSeat(view, seatIndex)),
    areas: [...describeStock(view), ...describePairs(view, selection)],
  };
}
