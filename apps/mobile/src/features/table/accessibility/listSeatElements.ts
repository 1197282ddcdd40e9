import { getItem, getSeatHand } from '@card-table/engine';

import { getSeatRect } from '../layout/layoutSeats';
import type { TableLayout } from '../layout/layoutTable';
import { getAbsenceLabel, getDefaultNote } from '../seats/seatText';
import { formatSpokenMessage } from '../text/formatMessage';
import type { SpokenElement } from './SpokenGroup';
import { getSeatName, joinParts } from './spokenNames';
import type { SpokenTable } from './spokenTable';

function getSeatLabel(table: SpokenTable, seatIndex: number): string {
  const { context, view, description, zones } = table;
  const { t, players } = context;
  const { note, bubble, cardCount, lifeCount = 0 } = getItem(description.seats, seatIndex);
  const count = cardCount ?? getSeatHand({ zones }, seatIndex).length;
  const isDealer = description.showsDealer === true && view.round.dealerIndex === seatIndex;
  return joinParts([
    t('table.seat', { name: getSeatName(context, seatIndex), count }),
    lifeCount > 0 && t('table.lives', { count: lifeCount }),
    note && formatSpokenMessage(context, note),
    !note && lifeCount === 0 && getDefaultNote(t, view, seatIndex),
    isDealer && t('table.dealer'),
    bubble && formatSpokenMessage(context, bubble),
    getAbsenceLabel(t, getItem(players, seatIndex)),
  ]);
}

export function listSeatElements(table: SpokenTable, layout: TableLayout): SpokenElement[] {
  return layout.opponents.map((seat) => ({
    id: `seat-${seat.seatIndex}`,
    rect: getSeatRect(seat),
    label: getSeatLabel(table, seat.seatIndex),
  }));
}
