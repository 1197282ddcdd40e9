import { describeOpenTable } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../../ui';
import { OwnMat } from '../../collection/OwnMat';
import { LAYERS } from '../layers';
import { getRectStyle } from '../layout/geometry';
import { layoutOpenTable } from '../layout/layoutOpenTable';
import { RoundSummary } from '../scores/RoundSummary';
import type { WatchedSession } from '../tableSession';
import { MessageContextProvider } from '../text/MessageText';
import { useViewport } from '../useViewport';
import { SpectatorLayers } from './SpectatorLayers';
import { useSpectatorScene } from './useSpectatorScene';

interface ReplayTableProps {
  /** Its views come from `createOpenView`. */
  session: WatchedSession;
  dealtHandSize: number;
  /** The header's first button. */
  left: ReactNode;
  controls: ReactNode;
}

/** Shows every seat's cards face up, each on a tile of its own. */
export function ReplayTable({
  session,
  dealtHandSize,
  left,
  controls,
}: ReplayTableProps): ReactNode {
  const viewport = useViewport();
  const scene = useSpectatorScene(session, describeOpenTable);
  const { view, description, zones, activeSeatIndexes } = scene;
  const layout = layoutOpenTable({ viewport, description, zones, dealtHandSize });
  const { regions } = layout;

  return (
    <MessageContextProvider value={scene.messageContext}>
      <OwnMat testID="replay-table" game={session.game} style={styles.table}>
        {layout.tiles.map((tile, seatIndex) => (
          <View
            key={seatIndex}
            style={[
              getRectStyle(tile),
              styles.tile,
              activeSeatIndexes.includes(seatIndex) && styles.activeTile,
            ]}
          />
        ))}
        <SpectatorLayers {...scene} layout={layout} left={left} />
        {scene.state.isSettled && view.lastResult && (
          <RoundSummary
            {...{ view, regions }}
            result={view.lastResult}
            bottomInset={viewport.height - regions.table.y - regions.table.height}
          />
        )}
        <View style={[getRectStyle(regions.controls), styles.controls]}>{controls}</View>
      </OwnMat>
    </MessageContextProvider>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  tile: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: 'rgba(0, 0, 0, 0.18)',
  },
  activeTile: { borderColor: colors.accent },
  controls: { zIndex: LAYERS.floating },
});
