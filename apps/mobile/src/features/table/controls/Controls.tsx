import type { Message } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, colors, radii, shadows, spacing } from '../../../ui';
import { pillStyle } from '../board/Caption';
import { LAYERS } from '../layers';
import { getBottom } from '../layout/geometry';
import type { Regions } from '../layout/regions';
import type { TableController } from '../state/tableController';
import { getHintedControl } from '../state/tableHint';
import { MessageText, useMessageContext } from '../text/MessageText';
import { MoveButtons } from './MoveButtons';
import { Notice } from './Notice';
import { OwnAvatar, OwnBubble, OwnNote, isViewerActive, type OwnSeatProps } from './OwnSeat';
import { PickerRow } from './PickerRow';
import { PromptDetail, PromptTitle } from './PromptText';

/** Up to this avatar size the screen is small, and the controls save height. */
const MAX_COMPACT_AVATAR_SIZE = 40;
const INLINE_SEAT_WIDTH = 96;

interface ControlsProps extends OwnSeatProps {
  regions: Regions;
  screenHeight: number;
  controller: TableController;
  /** Shown beside the viewer's seat, unless the controls are inline. */
  tools: ReactNode;
  onHeightChange: (height: number) => void;
}

function AutomaticToggle({ state, description, controller }: ControlsProps): ReactNode {
  const { t } = useMessageContext();
  if (!description.automaticMove) return null;
  const { isAutomatic } = state;
  return (
    <Chip
      label={t('table.automatic')}
      isSelected={isAutomatic}
      onPress={() => controller.setAutomatic(!isAutomatic)}
    />
  );
}

/** A hint replaces the game's instruction with the tap that is left to make. */
function getInstruction({ state, description }: ControlsProps): Message | undefined {
  const control = getHintedControl(state);
  if (control === null) return description.instruction;
  return control.kind === 'handCard'
    ? { code: 'hintCard', card: control.card }
    : { code: 'hintControl' };
}

/** Upright: the viewer's avatar beside the prompt. */
function SeatRow(props: ControlsProps): ReactNode {
  const { caption } = props.description;
  // Beside grids, the table has no room for the caption.
  const detail = getInstruction(props) ?? (props.regions.sideCenter ? caption : undefined);
  return (
    <View style={styles.seatRow}>
      <OwnAvatar {...props} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <PromptTitle {...props} variant="heading" />
          {!props.description.question && <OwnNote {...props} isNamed={!isViewerActive(props)} />}
        </View>
        <PromptDetail message={detail} />
      </View>
      <OwnBubble {...props} />
      <AutomaticToggle {...props} />
      {props.tools}
    </View>
  );
}

/** On its side: what just happened above what to do, since the table has no room for a caption. */
function InlinePrompt(props: ControlsProps): ReactNode {
  const { caption } = props.description;
  if (!caption && props.activeSeatIndexes.length === 0) return null;
  return (
    <View style={styles.inlinePrompt}>
      {caption && <MessageText message={caption} variant="caption" align="center" />}
      <View style={styles.inlineLine}>
        <PromptTitle {...props} variant="captionStrong" />
        <PromptDetail message={getInstruction(props)} />
      </View>
    </View>
  );
}

/** The viewer's seat and decision: whose turn it is, what to do, and the buttons to do it with. */
export function Controls(props: ControlsProps): ReactNode {
  const { regions, state, description, controller, screenHeight } = props;
  const { controls, isInline, isDocked } = regions;
  const { question, pickers = [], buttons = [] } = description;
  const isCompact = regions.avatarSize <= MAX_COMPACT_AVATAR_SIZE;
  const isOnPanel = !isInline && (question !== undefined || pickers.length > 0);
  const isOneLine = isInline && !isDocked;

  const pickerRows = pickers.map((picker) => (
    <PickerRow key={picker.id} picker={picker} controller={controller} isSingleLine={isCompact} />
  ));
  const buttonRow = buttons.length > 0 && (
    <MoveButtons
      {...{ buttons, controller, isCompact, isOnPanel }}
      isInline={isOneLine}
      hintedControl={getHintedControl(state)}
    />
  );
  const position = {
    left: controls.x,
    width: controls.width,
    bottom: screenHeight - getBottom(controls),
  };
  const seatPosition = {
    left: regions.table.x - spacing.md,
    bottom: screenHeight - getBottom(regions.own) + spacing.md,
  };

  return (
    <>
      <View
        onLayout={(event) => props.onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.controls, position, isOnPanel && styles.panel]}
      >
        {!isInline && <SeatRow {...props} />}
        {isDocked && <InlinePrompt {...props} />}
        {pickerRows}
        {isOneLine ? (
          <View style={styles.inlineRow}>
            <InlinePrompt {...props} />
            {buttonRow}
            <AutomaticToggle {...props} />
          </View>
        ) : (
          buttonRow
        )}
        {state.notice && (
          <Notice
            key={state.notice.id}
            rejection={state.notice.rejection}
            onDismiss={controller.dismissNotice}
          />
        )}
      </View>
      {isInline && (
        <View style={[styles.inlineSeat, seatPosition]}>
          <OwnBubble {...props} />
          <OwnAvatar {...props} />
          <OwnNote {...props} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    zIndex: LAYERS.controls,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  panel: {
    padding: spacing.md,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  seatRow: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  texts: { flex: 1, paddingLeft: spacing.xs, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  inlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  inlinePrompt: { ...pillStyle, flexDirection: 'column' },
  inlineLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  inlineSeat: {
    position: 'absolute',
    zIndex: LAYERS.controls,
    width: INLINE_SEAT_WIDTH,
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
});
