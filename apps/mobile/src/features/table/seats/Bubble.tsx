import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emoji, colors, radii, shadows, spacing } from '../../../ui';
import type { Remark } from '../state/tableState';
import { MessageText, SmallCards, useMessageContext } from '../text/MessageText';
import { MAT_FONT_SCALE } from '../text/textScale';
import { NARROW_SEAT_TEXT } from './SeatNote';

const EMOJI_SIZE = 30;

interface BubbleProps {
  remark: Remark;
  isLarge?: boolean;
  isNarrow?: boolean;
}

/** What a seat says: a bid, a call or an emoji. */
export function Bubble({ remark, isLarge, isNarrow }: BubbleProps): ReactNode {
  const { t, game } = useMessageContext();
  if ('emojiId' in remark) {
    return (
      <View
        accessible
        aria-label={t(`table.emojis.${remark.emojiId}`)}
        style={[styles.bubble, styles.emoji]}
      >
        <Emoji emojiId={remark.emojiId} size={EMOJI_SIZE} />
      </View>
    );
  }
  const { message } = remark;
  return (
    <View style={[styles.bubble, isNarrow && styles.narrow]}>
      <MessageText
        message={message}
        variant={isLarge ? 'heading' : 'captionStrong'}
        color="background"
        align="center"
        maxFontSizeMultiplier={MAT_FONT_SCALE}
        isOnLight
        {...(isNarrow && NARROW_SEAT_TEXT)}
      />
      {message.cards && <SmallCards cards={message.cards} deckStyle={game.catalog.deckStyle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.card,
  },
  narrow: { paddingHorizontal: 5, paddingVertical: 2 },
  emoji: { paddingHorizontal: 5, paddingVertical: 5, borderRadius: radii.tile },
});
