import type { Card } from '../../cards/card';
import { createLayOffMove, planLayOffs } from '../../mechanics/layOffs';
import type { Move } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getCards, getHand, getPlayedZone } from '../../round/zones';
import { describeIdleHand, markCards } from '../../table/describeHand';
import type {
  HandDescription,
  Selection,
  SpreadArea,
  TableDescription,
} from '../../table/tableDescription';
import { findBestDefence, getNetDeadwood } from './deadwood';
import { describeGroupedHand } from './describeHand';
import { SHOW_HAND_MOVE, listLayOffMoves } from './legalMoves';
import { getShownDeadwood } from './scoring';
import { getMeldZone, getShownMelds, listLayOffTargets, type GinView } from './state';

/** Lists the melds and the deadwood that each seat has shown. */
export function listShownAreas(
  view: GinView,
  getLayOffMove: (meldIndex: number) => Move | undefined = () => undefined,
): SpreadArea[] {
  return listSeats(view).flatMap((seatIndex) => {
    const meldAreas = getShownMelds(view, seatIndex).map((_meld, meldIndex): SpreadArea => {
      const zoneId = getMeldZone(seatIndex, meldIndex);
      return { kind: 'meld', zoneId, move: getLayOffMove(meldIndex) };
    });
    const zoneId = getPlayedZone(seatIndex);
    if (getCards(view, zoneId).length === 0) return meldAreas;
    const label = { code: 'deadwood', value: getShownDeadwood(view, seatIndex) };
    return [...meldAreas, { kind: 'meld', zoneId, label }];
  });
}

function describeLayOffCards(view: GinView, cards: readonly Card[]): HandDescription {
  const handCards = cards.map((card) => {
    const [move = null] = listLayOffMoves(view, card);
    return { card, move, rejection: move ? null : { code: 'fitsNoMeld' } };
  });
  const canLayOff = handCards.some(({ move }) => move !== null);
  return canLayOff ? { cards: handCards, maxSelectionCount: 1 } : describeIdleHand(cards);
}

/** Describes the defender's turn, in which it may add to the knocker's melds. */
export function describeLayOff(view: GinView, selection: Selection): Partial<TableDescription> {
  const defence = findBestDefence(view, getHand(view));
  const layOffs = planLayOffs(view.rules.rankOrder, listLayOffTargets(view), defence.deadwood);
  const count = layOffs.length;
  const hand = describeGroupedHand(view, (cards) => describeLayOffCards(view, cards), defence);
  return {
    status: [{ code: 'deadwood', value: getNetDeadwood(view, defence.deadwood) }],
    instruction: { code: count > 0 ? 'layOffCards' : 'nothingToLayOff' },
    areas: listShownAreas(view, (meldIndex) =>
      selection.cards.length > 0 ? createLayOffMove(selection.cards, meldIndex) : undefined,
    ),
    hand: markCards(
      hand,
      layOffs.map(({ card }) => card),
    ),
    buttons: [
      {
        label: count > 0 ? { code: 'layOffAndShow', count } : { code: 'showHand' },
        move: SHOW_HAND_MOVE,
        isPrimary: true,
      },
    ],
  };
}
