import {
  getItem,
  getSeatHand,
  isSpectator,
  type MatchView,
  type TableDescription,
  type Zones,
} from '@card-table/engine';
import { dequal } from 'dequal/lite';
import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsScreenReaderEnabled } from '../../../state/screenReader';
import { spacing } from '../../../ui';
import { LAYERS } from '../layers';
import { getRight, type Rect } from '../layout/geometry';
import {
  NAME_HEIGHT,
  getPlateHeight,
  hasFanRoom,
  isLargeSeat,
  isNarrowSeat,
  type SeatLayout,
} from '../layout/layoutSeats';
import type { TableLayout } from '../layout/layoutTable';
import type { Remark, TableState } from '../state/tableState';
import type { TurnTimer } from '../tableSession';
import { useMessageContext } from '../text/MessageText';
import { getPlayerName, getShortPlayerName } from '../text/playerNames';
import { Bubble } from './Bubble';
import { OpponentSeat } from './OpponentSeat';
import { getDefaultNote } from './seatText';

const BUBBLE_WIDTH = 190;

export function getSeatRemark(
  remarks: TableState['remarks'],
  description: TableDescription,
  seatIndex: number,
): Remark | undefined {
  const message = description.seats[seatIndex]?.bubble;
  return remarks[seatIndex] ?? (message && { message });
}

/** Without room under the plate, a bubble covers part of its own seat, and never a card. */
function getBubbleTop(seat: SeatLayout, remark: Remark): number {
  const { y, avatarSize, edge } = seat;
  const plateTop = y + avatarSize / 2;
  if (edge === 'tile') return plateTop + spacing.xs;
  if (seat.hasBubbleRoom) return plateTop + getPlateHeight(seat) + spacing.xs;
  const isOneLine = 'message' in remark && remark.message.cards === undefined;
  if (seat.hasNote && isOneLine) return plateTop + NAME_HEIGHT;
  return y - (hasFanRoom(seat) ? avatarSize : avatarSize / 2);
}

/** A bubble is centred on its seat as far as the edge of the table allows. */
function getBubbleStyle(seat: SeatLayout, table: Rect, remark: Remark): ViewStyle {
  const { bubbleCorner } = seat;
  if (bubbleCorner) {
    return { left: bubbleCorner.x - BUBBLE_WIDTH, top: bubbleCorner.y, alignItems: 'flex-end' };
  }
  const top = getBubbleTop(seat, remark);
  if (seat.edge === 'left') return { left: table.x, top, alignItems: 'flex-start' };
  if (seat.edge === 'right')
    return { left: getRight(table) - BUBBLE_WIDTH, top, alignItems: 'flex-end' };
  const halfWidth = Math.min(BUBBLE_WIDTH / 2, seat.x - table.x, getRight(table) - seat.x);
  return { left: seat.x - halfWidth, width: 2 * halfWidth, top, alignItems: 'center' };
}

/** Indexed by seat. Translating is slow, and only a new score or player changes these texts. */
function useSeatTexts(view: MatchView): { name: string; shortName: string; defaultNote: string }[] {
  const { t, players } = useMessageContext();
  const [scoredView, setScoredView] = useState(view);
  if (!dequal(view.scores, scoredView.scores)) setScoredView(view);
  return useMemo(
    () =>
      players.map((_player, seatIndex) => ({
        name: getPlayerName(t, players, seatIndex),
        shortName: getShortPlayerName(t, players, seatIndex),
        defaultNote: getDefaultNote(t, scoredView, seatIndex),
      })),
    [t, players, scoredView],
  );
}

interface OpponentsProps {
  layout: TableLayout;
  view: MatchView;
  description: TableDescription;
  zones: Zones;
  activeSeatIndexes: number[];
  timer: TurnTimer | null;
  remarks: TableState['remarks'];
}

export function Opponents(props: OpponentsProps): ReactNode {
  const { view, description, zones } = props;
  const { players } = useMessageContext();
  const seatTexts = useSeatTexts(view);
  // A race has one timer, which the viewer's ring shows. Starting nine more takes over a frame.
  const timer = view.prompt?.kind === 'race' && !isSpectator(view.round) ? null : props.timer;
  const isHiddenFromScreenReader = useIsScreenReaderEnabled();

  return props.layout.opponents.map((seatLayout) => {
    const { seatIndex } = seatLayout;
    const seat = getItem(description.seats, seatIndex);
    const remark = getSeatRemark(props.remarks, description, seatIndex);
    const isActive = props.activeSeatIndexes.includes(seatIndex);
    return (
      <Fragment key={seatIndex}>
        <OpponentSeat
          layout={seatLayout}
          player={getItem(players, seatIndex)}
          {...getItem(seatTexts, seatIndex)}
          seat={seat}
          cardCount={seat.cardCount ?? getSeatHand({ zones }, seatIndex).length}
          isActive={isActive}
          isDealer={description.showsDealer === true && view.round.dealerIndex === seatIndex}
          timer={isActive ? timer : null}
          isHiddenFromScreenReader={isHiddenFromScreenReader}
        />
        {remark && (
          <View
            aria-hidden={isHiddenFromScreenReader}
            style={[styles.bubble, getBubbleStyle(seatLayout, props.layout.regions.table, remark)]}
          >
            <View
              style={[
                styles.bubbleSlot,
                !seatLayout.bubbleCorner && { minWidth: seatLayout.width },
              ]}
            >
              <Bubble
                remark={remark}
                isLarge={isLargeSeat(seatLayout)}
                isNarrow={isNarrowSeat(seatLayout)}
              />
            </View>
          </View>
        )}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  bubbleSlot: { alignItems: 'center' },
  bubble: {
    position: 'absolute',
    zIndex: LAYERS.bubbles,
    width: BUBBLE_WIDTH,
    pointerEvents: 'none',
  },
});
