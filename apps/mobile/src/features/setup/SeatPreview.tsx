import { createRange } from '@card-table/engine';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { profile } from '../../state';
import { Avatar, colors, Mat, radii, sizes, spacing, type MatId } from '../../ui';

const SEAT_SIZE = 44;

interface SeatPreviewProps {
  matId: MatId;
  seatCount: number;
  /** Fills the other seats with bots instead of leaving them open. */
  hasBots: boolean;
}

/** Pictures who will sit at the table. */
export function SeatPreview({ matId, seatCount, hasBots }: SeatPreviewProps): ReactNode {
  const { avatarId } = useSnapshot(profile);
  return (
    <Mat aria-hidden matId={matId} style={styles.mat}>
      <View>
        <Avatar avatarId={avatarId} size={SEAT_SIZE} />
      </View>
      {createRange(seatCount - 1).map((index) => (
        <View key={index} style={[styles.seat, !hasBots && styles.openSeat]}>
          {hasBots ? (
            <Avatar avatarId="robot" size={SEAT_SIZE} />
          ) : (
            <UserPlus size={sizes.smallIcon} color={colors.textOnMat} />
          )}
        </View>
      ))}
    </Mat>
  );
}

const styles = StyleSheet.create({
  mat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.control,
  },
  seat: {
    width: SEAT_SIZE,
    height: SEAT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tintDark,
  },
  openSeat: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textMuted },
});
