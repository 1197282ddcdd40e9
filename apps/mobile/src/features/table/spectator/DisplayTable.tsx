import { describeSpectatorTable } from '@card-table/engine';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services';
import { Text, useWindowLayout } from '../../../ui';
import { OwnMat } from '../../collection/OwnMat';
import { getPromptTitle } from '../controls/PromptText';
import { getRectStyle } from '../layout/geometry';
import { layoutTable } from '../layout/layoutTable';
import { RoundSummary } from '../scores/RoundSummary';
import type { WatchedSession } from '../tableSession';
import { MessageContextProvider } from '../text/MessageText';
import { useViewport } from '../useViewport';
import { SpectatorLayers } from './SpectatorLayers';
import { useSpectatorScene } from './useSpectatorScene';

/** How long the last round's score stays up, since nobody taps a display. */
const FINAL_SUMMARY_DURATION_MS = 6000;

interface DisplayTableProps {
  /** Its views come from `createSpectatorView`. Use a new `key` for another session. */
  session: WatchedSession;
  /** The header's first button. */
  left: ReactNode;
  /** Called when the match is over and its last round has been shown. */
  onFinish: () => void;
}

/** The public table, large, with every seat around it. */
export function DisplayTable({ session, left, onFinish }: DisplayTableProps): ReactNode {
  const viewport = useViewport();
  const { isShort } = useWindowLayout();
  const { paceScale } = useServices().timing;
  const scene = useSpectatorScene(session, describeSpectatorTable);
  const { state, view, description, zones, messageContext } = scene;
  const layout = layoutTable({
    viewport,
    description,
    zones,
    seatIndex: view.round.seatIndex,
    selectedCards: [],
    handPositionCount: 0,
    controlsHeight: 0,
  });
  const { regions } = layout;

  const isOver = state.isSettled && view.phase === 'finished';
  useEffect(() => {
    if (!isOver) return undefined;
    const timeout = setTimeout(onFinish, FINAL_SUMMARY_DURATION_MS * paceScale);
    return () => clearTimeout(timeout);
  }, [isOver, onFinish, paceScale]);

  return (
    <MessageContextProvider value={messageContext}>
      <OwnMat testID="display-table" game={session.game} style={styles.table}>
        <SpectatorLayers {...scene} layout={layout} left={left} />
        <View style={[getRectStyle(regions.own), styles.prompt]}>
          <Text variant={isShort ? 'title' : 'display'} numberOfLines={1} adjustsFontSizeToFit>
            {getPromptTitle(messageContext, scene)}
          </Text>
        </View>
        {state.isSettled && view.lastResult && (
          <RoundSummary
            {...{ view, regions }}
            result={view.lastResult}
            bottomInset={viewport.height - regions.own.y}
          />
        )}
      </OwnMat>
    </MessageContextProvider>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  prompt: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
