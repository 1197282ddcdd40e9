import { canSeatAct, getItem, type MatchView, type TableDescription } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Text, colors, radii, shadows, spacing } from '../../../ui';
import { Caption, pillStyle } from '../board/Caption';
import { LAYERS } from '../layers';
import { getBottom } from '../layout/geometry';
import type { Regions } from '../layout/regions';
import { Bubble } from '../seats/Bubble';
import { getDefaultNote, getSeatRemark } from '../seats/Opponents';
import { SeatNote } from '../seats/SeatNote';
import { TurnAvatar } from '../seats/TurnAvatar';
import type { TableController } from '../state/tableController';
import type { TableState } from '../state/tableState';
import { MessageText, useMessageContext } from '../text/MessageText';
import { getPlayerAvatarId } from '../text/playerNames';
import { EmojiButton } from './EmojiBar';
import { MoveButtons } from './MoveButtons';
import { Notice } from './Notice';
import { PickerRow } from './PickerRow';
import { getPromptTitle } from './promptTitle';

const AVATAR_SIZE = 42;
/** Up to this avatar size the screen is small, and the controls save height. */
const MAX_COMPACT_AVATAR_SIZE = 40;
const INLINE_SEAT_WIDTH = 84;

interface ControlsProps {
  regions: Regions;
  screenHeight: number;
  state: TableState;
  view: MatchView;
  description: TableDescription;
  activeSeatIndexes: number[];
  controller: TableController;
  /** Null in solo play. */
  onToggleEmojis: (() => void) | null;
  onHeightChange: (height: number) => void;
}

/** The viewer's seat and decision: whose turn it is, what to do, and the buttons to do it with. */
export function Controls(props: ControlsProps): ReactNode {
  const { regions, state, view, description, activeSeatIndexes, controller } = props;
  const context = useMessageContext();
  const { t, players, seatIndex } = context;
  const { isInline, controls } = regions;
  const { question, instruction, caption, automaticMove, pickers = [], buttons = [] } = description;
  const isCompact = regions.avatarSize <= MAX_COMPACT_AVATAR_SIZE;
  const isActive = activeSeatIndexes.length > 0 && canSeatAct(view.prompt, seatIndex);
  const isOnPanel = !isInline && (question !== undefined || pickers.length > 0);
  const title = getPromptTitle(context, view, activeSeatIndexes);
  const remark = getSeatRemark(state.remarks, description, seatIndex);

  const avatar = (
    <TurnAvatar
      avatarId={getPlayerAvatarId(getItem(players, seatIndex))}
      size={AVATAR_SIZE}
      isActive={isActive}
      isDealer={description.showsDealer === true && view.round.dealerIndex === seatIndex}
      timer={isActive ? state.scene.timer : null}
    />
  );
  const note = (
    <SeatNote
      seat={getItem(description.seats, seatIndex)}
      defaultText={getDefaultNote(t, view, seatIndex)}
    />
  );
  const titleProps = { variant: isInline ? 'captionStrong' : 'heading', numberOfLines: 2 } as const;
  const heading = question ? (
    <MessageText message={question} {...titleProps} />
  ) : (
    title !== '' && (
      <Text {...titleProps} color={isActive ? 'accent' : 'textPrimary'}>
        {title}
      </Text>
    )
  );
  const detail = instruction && (
    <MessageText message={instruction} variant="caption" color="textOnMat" />
  );
  const automaticToggle = automaticMove && (
    <Chip
      label={t('table.automatic')}
      isSelected={state.isAutomatic}
      onPress={() => controller.setAutomatic(!state.isAutomatic)}
    />
  );
  const pickerRows = pickers.map((picker) => (
    <PickerRow key={picker.id} picker={picker} controller={controller} isSingleLine={isCompact} />
  ));
  const buttonRow = buttons.length > 0 && (
    <MoveButtons {...{ buttons, controller, isInline, isCompact, isOnPanel }} />
  );
  const bubble = remark && <Bubble remark={remark} />;

  const position = {
    left: controls.x,
    width: controls.width,
    bottom: props.screenHeight - getBottom(controls),
  };
  const inlineSeatPosition = {
    left: regions.table.x - spacing.sm,
    bottom: props.screenHeight - getBottom(regions.own) + spacing.md,
  };

  return (
    <>
      <View
        onLayout={(event) => props.onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.controls, position, isOnPanel && styles.panel]}
      >
        {isInline ? (
          <>
            {pickerRows}
            <View style={styles.inlineRow}>
              {caption && <Caption message={caption} />}
              {heading && (
                <View style={styles.inlinePrompt}>
                  {heading}
                  {detail}
                </View>
              )}
              {buttonRow}
              {automaticToggle}
            </View>
          </>
        ) : (
          <>
            <View style={styles.seatRow}>
              {avatar}
              <View aria-live="polite" style={styles.texts}>
                {heading}
                <View style={styles.details}>
                  {detail}
                  {note}
                </View>
              </View>
              {bubble}
              {automaticToggle}
              {props.onToggleEmojis && <EmojiButton onPress={props.onToggleEmojis} />}
            </View>
            {pickerRows}
            {buttonRow}
          </>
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
        <View style={[styles.inlineSeat, inlineSeatPosition]}>
          {bubble}
          {avatar}
          {note}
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
  texts: { flex: 1, paddingLeft: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  inlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  inlinePrompt: { ...pillStyle, flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
  inlineSeat: {
    position: 'absolute',
    zIndex: LAYERS.controls,
    width: INLINE_SEAT_WIDTH,
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
});
