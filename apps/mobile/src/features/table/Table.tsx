import { PASS_MOVE, canSeatAct, listPendingSeats } from '@card-table/engine';
import Menu from 'lucide-react-native/icons/menu';
import { useCallback, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { IconButton, colors, radii, sizes, spacing } from '../../ui';
import { OwnMat } from '../collection/OwnMat';
import { OfflineBanner } from '../lobby/OfflineBanner';
import { Board } from './board/Board';
import { CardLayer } from './cards/CardLayer';
import { Controls } from './controls/Controls';
import { EmojiBar } from './controls/EmojiBar';
import { TableTools } from './controls/TableTools';
import { LAYERS } from './layers';
import { createSprites } from './layout/createSprites';
import { getBottom, getRight } from './layout/geometry';
import { layoutTable } from './layout/layoutTable';
import { RoundSummary } from './scores/RoundSummary';
import { Opponents } from './seats/Opponents';
import { TableSheet, type SheetId } from './sheets/TableSheet';
import { describeScene, isPromptShown } from './state/describeScene';
import type { TableController } from './state/tableController';
import { getHintedControl } from './state/tableHint';
import { TableHeader } from './TableHeader';
import type { TableSession } from './tableSession';
import { useBackHandler } from './useBackHandler';
import { useViewport } from './useViewport';

interface TableProps {
  session: TableSession;
  controller: TableController;
  onFinish: () => void;
}

/** Renders the controller's state: describes it, lays it out, and draws each layer. */
export function Table({ session, controller, onFinish }: TableProps): ReactNode {
  const { game, online } = session;
  const { t } = useTranslation();
  const viewport = useViewport();
  const { width, height } = viewport;
  const state = useSnapshot(controller.state).current;
  const { isOffline } = useSnapshot(session.state);
  const [measurement, setMeasurement] = useState({ width, controlsHeight: 0 });
  // A height measured before a rotation says nothing about the controls after it.
  const controlsHeight = measurement.width === width ? measurement.controlsHeight : 0;
  const [sheetId, setSheetId] = useState<SheetId | null>(null);
  const [isEmojiBarOpen, setIsEmojiBarOpen] = useState(false);
  const toggleEmojiBar = useCallback(() => setIsEmojiBarOpen((isOpen) => !isOpen), []);
  const showLastTrick = useCallback(() => setSheetId('lastTrick'), []);
  const showMenu = useCallback(() => setSheetId('menu'), []);
  const showScores = useCallback(() => setSheetId('scores'), []);
  useBackHandler(isEmojiBarOpen ? toggleEmojiBar : showMenu);

  const { scene, handPositionCount, pendingMove } = state;
  const view = scene.previousView ?? scene.view;
  const { seatIndex } = view.round;
  const selectedCards = state.selection.cards;
  const { description, zones, pendingCards, isInteractive } = describeScene(game, state);
  const layout = layoutTable({
    viewport,
    description,
    zones,
    seatIndex,
    selectedCards,
    handPositionCount,
    controlsHeight,
  });
  const frame = { ...scene.frame, zones };
  const sprites = createSprites({
    layout,
    frame,
    frameId: scene.id,
    seatIndex,
    selectedCards,
    pendingCards,
  });
  const { regions } = layout;

  const activeSeatIndexes = isPromptShown(state) ? listPendingSeats(view.prompt) : [];
  const awaitsContinue = view.phase === 'finished' || activeSeatIndexes.includes(seatIndex);
  const isRoundOver = state.isSettled && awaitsContinue && !pendingMove && view.lastResult !== null;
  // The summary takes as long to render as the table, so it gets a task of its own.
  const isRoundShown = useDeferredValue(isRoundOver) && isRoundOver;
  // A match that reaches the move cap ends in the middle of a round, which has no summary.
  const isCutShort = state.isSettled && view.phase === 'finished' && !view.lastResult;
  useEffect(() => {
    if (isCutShort) onFinish();
  }, [isCutShort, onFinish]);
  // Beside undo and hint, only a tablet has room for a third button.
  const hasSortRoom = !session.solo || (!regions.isInline && width > sizes.columnWidth);
  const hintAvailability =
    isInteractive && canSeatAct(view.prompt, seatIndex) ? 'available' : 'unavailable';
  const tools = (
    <TableTools
      {...{ session, controller }}
      handSort={hasSortRoom && handPositionCount > 1 ? state.handSort : null}
      hintStatus={state.hint === 'searching' ? 'searching' : hintAvailability}
      onToggleEmojis={toggleEmojiBar}
    />
  );
  const topSeatCount = layout.opponents.filter((seat) => seat.edge === 'top').length;
  const emojiBarPosition =
    regions.isInline || regions.isSplit
      ? { right: width - getRight(regions.header), top: getBottom(regions.header) + spacing.sm }
      : {
          right: width - getRight(regions.controls),
          bottom: height - getBottom(regions.controls) + controlsHeight,
        };
  const bannerPosition = {
    left: regions.controls.x,
    width: regions.controls.width,
    top: getBottom(regions.header) + spacing.sm,
  };

  return (
    <OwnMat testID="table" game={game} style={styles.table}>
      <TableHeader
        rect={regions.header}
        size="regular"
        inlineSeatCount={regions.isInline ? topSeatCount : null}
        scores={layout.pegboard?.area.scores ?? view.scores}
        roundIndex={view.round.roundIndex}
        roundCount={view.round.rules.winCondition.roundCount}
        status={description.status}
        left={
          <IconButton
            icon={Menu}
            variant="onMat"
            accessibilityLabel={t('table.menu.title')}
            onPress={showMenu}
          />
        }
        tools={(regions.isInline || regions.isSplit) && tools}
        onShowScores={showScores}
      />
      <Board
        {...{ layout, description, zones, controller }}
        hintedControl={getHintedControl(state)}
        onShowLastTrick={showLastTrick}
      />
      <Opponents
        {...{ layout, view, description, zones, activeSeatIndexes }}
        timer={scene.timer}
        remarks={state.remarks}
      />
      <Controls
        {...{ regions, state, view, description, activeSeatIndexes, controller }}
        screenHeight={height}
        tools={!regions.isSplit && tools}
        onHeightChange={(measured) => setMeasurement({ width, controlsHeight: measured })}
      />
      <CardLayer key={view.dealIndex} {...{ sprites, layout, controller }} notice={state.notice} />
      {isEmojiBarOpen && (
        <View style={[styles.floating, emojiBarPosition]}>
          <EmojiBar
            onSelect={(emojiId) => {
              online?.sendEmoji(emojiId);
              setIsEmojiBarOpen(false);
            }}
          />
        </View>
      )}
      {isRoundShown && view.lastResult && (
        <RoundSummary
          {...{ view, regions }}
          bottomInset={viewport.insets.bottom}
          result={view.lastResult}
          rejection={state.notice?.rejection}
          onContinue={view.phase === 'finished' ? onFinish : () => controller.submitMove(PASS_MOVE)}
        />
      )}
      {isOffline && (
        <View style={[styles.floating, styles.banner, bannerPosition]}>
          <OfflineBanner />
        </View>
      )}
      {sheetId && (
        <TableSheet
          {...{ sheetId, session, controller, view, description }}
          onChange={setSheetId}
        />
      )}
    </OwnMat>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  floating: { position: 'absolute', zIndex: LAYERS.floating },
  banner: { borderRadius: radii.button, backgroundColor: colors.background },
});
