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
import { getRight } from '../layout/geometry';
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

/**
 * A bubble lies under its seat, and stays on the screen. Where another seat is under it, it lies
 * beside the avatar; where the centre is, it covers the plate's second line.
 */
function getBubbleStyle(seat: SeatLayout, layout: TableLayout): ViewStyle {
  const { x, y, edge, avatarSize } = seat;
  const { table, isInline } = layout.regions;
  const isInColumn = layout.opponents.some(
    (other) => other !== seat && other.x === x && other.edge === edge,
  );
  const reach = avatarSize / 2 + BUBBLE_GAP;
  const besideTop = y - BUBBLE_HALF_HEIGHT;
  if (edge === 'left' && isInColumn)
    return { left: x + reach, top: besideTop, alignItems: 'flex-start' };
  if (edge === 'right' && isInColumn) {
    return { left: x - reach - BUBBLE_WIDTH, top: besideTop, alignItems: 'flex-end' };
  }
  const plateHeight =
    isInline && edge === 'top' ? NAME_HEIGHT - spacing.xs : getPlateHeight(seat) + spacing.xs;
  const top = y + avatarSize / 2 + (edge === 'tile' ? spacing.xs : plateHeight);
  if (edge === 'left') return { left: table.x + spacing.sm, top, alignItems: 'flex-start' };
  if (edge === 'right')
    return { left: getRight(table) - spacing.sm - BUBBLE_WIDTH, top, alignItems: 'flex-end' };
  const halfWidth = Math.min(BUBBLE_WIDTH / 2, x - table.x, getRight(table) - x);
  return { left: x - halfWidth, width: 2 * halfWidth, top, alignItems: 'center' };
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
          <View style={[styles.bubble, getBubbleStyle(seatLayout, props.layout)]}>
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
