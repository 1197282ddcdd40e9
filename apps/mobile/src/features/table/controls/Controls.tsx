import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, colors, radii, shadows, spacing } from '../../../ui';
import { LAYERS } from '../layers';
import { getBottom, getRectStyle } from '../layout/geometry';
import type { Regions } from '../layout/regions';
import { findDetachedPickerRect } from '../layout/splitRegions';
import type { TableController } from '../state/tableController';
import { getHintedControl } from '../state/tableHint';
import { useMessageContext } from '../text/MessageText';
import { MoveButtons } from './MoveButtons';
import { Notice } from './Notice';
import { OwnAvatar, OwnBubble, OwnNote, type OwnSeatProps } from './OwnSeat';
import { PickerRow } from './PickerRow';
import { InlinePrompt, SeatPrompt } from './Prompt';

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

/** The viewer's seat and decision: whose turn it is, what to do, and the buttons to do it with. */
export function Controls(props: ControlsProps): ReactNode {
  const { regions, state, description, controller, screenHeight } = props;
  const { controls, isInline, isDocked, isSplit } = regions;
  const { question, pickers = [], buttons = [] } = description;
  const isCompact = regions.avatarSize <= MAX_COMPACT_AVATAR_SIZE;
  const isOnPanel = !isInline && (question !== undefined || (pickers.length > 0 && !isSplit));
  const detachedPickerRect = findDetachedPickerRect(regions, description);
  const isOneLine = isInline && !isDocked;

  const pickerRows = pickers.map((picker) => (
    <PickerRow key={picker.id} picker={picker} controller={controller} isSingleLine={isCompact} />
  ));
  const buttonRow = buttons.length > 0 && (
    <MoveButtons
      {...{ buttons, controller, isSplit, isCompact, isOnPanel }}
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
        // A rotation discards the measured height, even where the controls keep their size.
        key={screenHeight}
        onLayout={(event) => props.onHeightChange(event.nativeEvent.layout.height)}
        style={[
          styles.controls,
          position,
          isCompact && styles.compact,
          isOnPanel && [styles.panel, isCompact && styles.compactPanel],
        ]}
      >
        {!isInline && (
          <SeatPrompt {...props} isCompact={isCompact}>
            <AutomaticToggle {...props} />
            {props.tools}
          </SeatPrompt>
        )}
        {isDocked && <InlinePrompt {...props} />}
        {detachedPickerRect ? pickerRows.slice(1) : pickerRows}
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
      {detachedPickerRect && (
        <View style={[getRectStyle(detachedPickerRect), styles.controls]}>{pickerRows[0]}</View>
      )}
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
  compact: { gap: 6 },
  compactPanel: { padding: spacing.sm, paddingTop: 6, borderRadius: radii.tile },
  inlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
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
