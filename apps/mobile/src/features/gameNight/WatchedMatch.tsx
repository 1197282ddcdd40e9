import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../ui';
import type { TableControls } from '../lobby/lobby';
import { OfflineBanner } from '../lobby/OfflineBanner';
import { DisplayTable, type WatchedSession } from '../table';
import { Cover } from './Cover';
import { PauseScreen } from './PauseScreen';

interface WatchedMatchProps {
  controls: TableControls;
  session: WatchedSession;
  /** The header's first button. */
  left: ReactNode;
  onFinish: () => void;
}

/** The public table, for a display or a waiting player. Use a new `key` for another session. */
export function WatchedMatch({ controls, session, left, onFinish }: WatchedMatchProps): ReactNode {
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const isPaused = controls.table.pausedBySeatIndex !== null;
  return (
    <Cover cover={isPaused && <PauseScreen controls={controls} seatIndex={null} left={left} />}>
      <DisplayTable session={session} left={left} onFinish={onFinish} />
      {controls.isOffline && (
        <View style={[styles.banner, { bottom }]}>
          <OfflineBanner />
        </View>
      )}
    </Cover>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '90%',
    maxWidth: sizes.columnWidth,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
});
