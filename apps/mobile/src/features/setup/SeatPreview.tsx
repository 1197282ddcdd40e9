import { createRange, type Game } from '@card-table/engine';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSnapshot } from 'valtio';

import { profile } from '../../state';
import { Avatar, CardFan, colors, Mat, radii, spacing, useWindowLayout } from '../../ui';

const PHONE_SIZES = { height: 172, seatSize: 40, cardWidth: 34, tableWidth: '70%' } as const;
const CROWDED_PHONE_SIZES = { ...PHONE_SIZES, seatSize: 32 } as const;
const MAX_UNCROWDED_SEAT_COUNT = 8;
const TABLET_SIZES = { height: 400, seatSize: 72, cardWidth: 92, tableWidth: '66%' } as const;

/** Places seat 0 at the bottom of the table's ellipse, and the others clockwise from it. */
export function getSeatPosition(seatIndex: number, seatCount: number): ViewStyle {
  const angle = (2 * Math.PI * seatIndex) / seatCount;
  return { left: `${50 - 50 * Math.sin(angle)}%`, top: `${50 + 50 * Math.cos(angle)}%` };
}

interface SeatPreviewProps {
  game: Game;
  seatCount: number;
  /** Fills the other seats with bots instead of leaving them open. */
  hasBots: boolean;
}

/** Pictures who will sit at the table. */
export function SeatPreview({ game, seatCount, hasBots }: SeatPreviewProps): ReactNode {
  const { avatarId } = useSnapshot(profile);
  const { isTablet } = useWindowLayout();
  const phoneSizes = seatCount > MAX_UNCROWDED_SEAT_COUNT ? CROWDED_PHONE_SIZES : PHONE_SIZES;
  const { height, seatSize, cardWidth, tableWidth } = isTablet ? TABLET_SIZES : phoneSizes;
  const seatStyle = {
    width: seatSize,
    height: seatSize,
    marginLeft: -seatSize / 2,
    marginTop: -seatSize / 2,
  };
  const { mat, coverCards, deckStyle } = game.catalog;

  return (
    <Mat aria-hidden matId={mat} style={[styles.mat, { height }]}>
      <View style={[styles.table, { width: tableWidth, height: height - seatSize - spacing.xl }]}>
        <CardFan
          cards={coverCards}
          cardWidth={cardWidth}
          deckStyle={deckStyle}
          stepRatio={0.4}
          stepDegrees={7}
        />
        {createRange(seatCount).map((seatIndex) => {
          const isOpen = seatIndex > 0 && !hasBots;
          const position = getSeatPosition(seatIndex, seatCount);
          return (
            <View key={seatIndex} style={[styles.seat, seatStyle, position, isOpen && styles.open]}>
              {isOpen ? (
                <UserPlus size={seatSize / 2.4} color={colors.textOnMat} />
              ) : (
                <Avatar avatarId={seatIndex === 0 ? avatarId : 'robot'} size={seatSize} />
              )}
            </View>
          );
        })}
      </View>
    </Mat>
  );
}

const styles = StyleSheet.create({
  mat: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  table: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    borderWidth: 2,
    borderColor: colors.tintLight,
  },
  seat: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  open: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textMuted },
});
