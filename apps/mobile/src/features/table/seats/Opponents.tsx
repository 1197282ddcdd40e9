import {
  getItem,
  getSeatHand,
  getSeatSide,
  type MatchView,
  type TableDescription,
  type Zones,
} from '@card-table/engine';
import type { TFunction } from 'i18next';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../../ui';
import { LAYERS } from '../layers';
import { getRight, type Rect } from '../layout/geometry';
import { NAME_HEIGHT, getPlateHeight, type SeatLayout } from '../layout/layoutSeats';
import type { TableLayout } from '../layout/layoutTable';
import type { Remark, TableState } from '../state/tableState';
import type { TurnTimer } from '../tableSession';
import { formatNumber } from '../text/formatMessage';
import { useMessageContext } from '../text/MessageText';
import { getPlayerName } from '../text/playerNames';
import { Bubble } from './Bubble';
import { OpponentSeat } from './OpponentSeat';

const BUBBLE_WIDTH = 190;
const BUBBLE_HALF_HEIGHT = 13;
const BUBBLE_GAP = 14;

/** A team's score is in the header, so its seats say which team they are on. */
export function getDefaultNote(t: TFunction, view: MatchView, seatIndex: number): string {
  const { round, scores } = view;
  const sideIndex = getSeatSide(round, seatIndex);
  const count = getItem(scores, sideIndex);
  const points = t('table.points', { count, points: formatNumber(count) });
  const hasScores = round.rules.winCondition.roundCount !== 1;
  if (scores.length === round.seatCount) return hasScores ? points : '';
  const isPartner =
    seatIndex !== round.seatIndex && sideIndex === getSeatSide(round, round.seatIndex);
  if (isPartner) return t('table.partner');
  return scores.length > 2 && hasScores ? points : '';
}

export function getSeatRemark(
  remarks: TableState['remarks'],
  description: TableDescription,
  seatIndex: number,
): Remark | undefined {
  const message = description.seats[seatIndex]?.bubble;
  return remarks[seatIndex] ?? (message && { message });
}

/** Returns where a bubble that is centred on its seat begins. */
function getBubbleTop(seat: SeatLayout): number {
  const { y, avatarSize, edge } = seat;
  const plateTop = y + avatarSize / 2;
  if (edge === 'tile') return plateTop + spacing.xs;
  if (seat.hasBubbleRoom) return plateTop + getPlateHeight(seat) + spacing.xs;
  // Without room, it covers the plate's second line, or else the fan of cards.
  return seat.hasNote ? plateTop + NAME_HEIGHT - spacing.xs : y - avatarSize;
}

/** A bubble stays on the screen, and off the other seats. */
function getBubbleStyle(seat: SeatLayout, table: Rect, remark: Remark): ViewStyle {
  const { x, y, edge, avatarSize } = seat;
  // A bubble with cards is large enough to hide a trick, so it covers its own seat instead.
  const coversSeat =
    !seat.hasBubbleRoom && 'message' in remark && remark.message.cards !== undefined;
  const isBeside = !seat.hasBubbleRoom && seat.hasNote && !coversSeat;
  const top = coversSeat ? y - avatarSize : getBubbleTop(seat);
  if (edge === 'top' || edge === 'tile') {
    const halfWidth = Math.min(BUBBLE_WIDTH / 2, x - table.x, getRight(table) - x);
    return { left: x - halfWidth, width: 2 * halfWidth, top, alignItems: 'center' };
  }
  const inset = isBeside ? seat.width / 2 + avatarSize / 2 + BUBBLE_GAP : spacing.sm;
  const sideTop = isBeside ? y - BUBBLE_HALF_HEIGHT : top;
  return edge === 'left'
    ? { left: table.x + inset, top: sideTop, alignItems: 'flex-start' }
    : { left: getRight(table) - inset - BUBBLE_WIDTH, top: sideTop, alignItems: 'flex-end' };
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
  const { t, players } = useMessageContext();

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
          name={getPlayerName(t, players, seatIndex)}
          seat={seat}
          defaultNote={getDefaultNote(t, view, seatIndex)}
          cardCount={seat.cardCount ?? getSeatHand({ zones }, seatIndex).length}
          isActive={isActive}
          isDealer={description.showsDealer === true && view.round.dealerIndex === seatIndex}
          timer={isActive ? props.timer : null}
        />
        {remark && (
          <View
            style={[styles.bubble, getBubbleStyle(seatLayout, props.layout.regions.table, remark)]}
          >
            <Bubble remark={remark} />
          </View>
        )}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    zIndex: LAYERS.bubbles,
    width: BUBBLE_WIDTH,
    pointerEvents: 'none',
  },
});
