import type { Message } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../ui';
import { pillStyle } from '../board/Caption';
import { hasColumnCaptionRoom } from '../layout/layoutCaption';
import type { Regions } from '../layout/regions';
import { getHintedControl } from '../state/tableHint';
import { MessageText } from '../text/MessageText';
import { MAT_FONT_SCALE, getControlsFontScale } from '../text/textScale';
import { OwnAvatar, OwnBubble, OwnNote, isViewerActive, type OwnSeatProps } from './OwnSeat';
import { PromptDetail, PromptTitle } from './PromptText';

/** A hint replaces the game's instruction with the tap that is left to make. */
function getInstruction({ state, description }: OwnSeatProps): Message | undefined {
  const control = getHintedControl(state);
  if (control === null) return description.instruction;
  return control.kind === 'handCard'
    ? { code: 'hintCard', card: control.card }
    : { code: 'hintControl' };
}

interface SeatPromptProps extends OwnSeatProps {
  regions: Regions;
  /** Gives the instruction a line of its own, since little fits between the avatar and the tools. */
  isCompact: boolean;
  /** The tools at the end of the row. */
  children: ReactNode;
}

/** The viewer's avatar beside the prompt. */
export function SeatPrompt({ regions, isCompact, children, ...seat }: SeatPromptProps): ReactNode {
  const { caption, question } = seat.description;
  const showsCaption = regions.isSplit && !hasColumnCaptionRoom(regions, regions.controls.y);
  const maxFontSizeMultiplier = getControlsFontScale(isCompact);
  const detail = (
    <PromptDetail
      message={getInstruction(seat) ?? (showsCaption ? caption : undefined)}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    />
  );
  return (
    <View style={styles.seat}>
      <View style={[styles.seatRow, isCompact && styles.compactRow]}>
        <OwnAvatar {...seat} isSmall={isCompact} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <PromptTitle
              {...seat}
              variant={isCompact ? 'bodyStrong' : 'heading'}
              maxFontSizeMultiplier={maxFontSizeMultiplier}
            />
            {!question && <OwnNote {...seat} isNamed={!isViewerActive(seat)} />}
          </View>
          {!isCompact && detail}
        </View>
        {!isCompact && <OwnBubble {...seat} />}
        {children}
      </View>
      {isCompact && (
        <View style={styles.detailLine}>
          {detail}
          {!question && <OwnBubble {...seat} />}
        </View>
      )}
    </View>
  );
}

/** What just happened above what to do, since an inline table has no room for a caption. */
export function InlinePrompt(props: OwnSeatProps): ReactNode {
  const { caption } = props.description;
  if (!caption && props.activeSeatIndexes.length === 0) return null;
  const size = { maxFontSizeMultiplier: MAT_FONT_SCALE };
  return (
    <View style={styles.inlinePrompt}>
      {caption && <MessageText message={caption} variant="caption" align="center" {...size} />}
      <View style={styles.inlineLine}>
        <PromptTitle {...props} variant="captionStrong" {...size} />
        <PromptDetail message={getInstruction(props)} {...size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seat: { paddingLeft: spacing.xs },
  seatRow: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compactRow: { minHeight: sizes.touchTarget },
  texts: { flex: 1, paddingLeft: spacing.xs, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  inlinePrompt: { ...pillStyle, flexDirection: 'column' },
  inlineLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
