import type { Card, DeckStyle, Message } from '@card-table/engine';
import { dequal } from 'dequal/lite';
import { createContext, memo, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardFan, SuitSymbol, Text, spacing, type TextProps } from '../../../ui';
import {
  SUIT_ICON_MARKER,
  formatMessage,
  formatSpokenMessage,
  type MessageContext,
} from './formatMessage';

export const MessageContextProvider = createContext<MessageContext | null>(null);

export function useMessageContext(): MessageContext {
  const context = use(MessageContextProvider);
  if (context === null) throw new Error('useMessageContext was called outside TableScreen');
  return context;
}

const ICON_SIZES: Partial<Record<string, number>> = { heading: 18, bodyStrong: 16, body: 16 };
const SMALL_ICON_SIZE = 14;
const LONE_ICON_SIZE = 24;
/** A Kems gesture. */
const LONE_EMOJI = /^[\u{1F300}-\u{1FAFF}]$/u;
const SMALL_CARD_WIDTH = 28;

interface SmallCardsProps {
  cards: readonly Card[];
  deckStyle: DeckStyle;
}

export function SmallCards({ cards, deckStyle }: SmallCardsProps): ReactNode {
  return (
    <CardFan
      cards={cards}
      cardWidth={SMALL_CARD_WIDTH}
      deckStyle={deckStyle}
      stepRatio={0.46}
      stepDegrees={0}
    />
  );
}

interface MessageTextProps extends Omit<TextProps, 'children'> {
  message: Message;
  /** Draws the suit's symbol in its card colour, for text on a light background. */
  isOnLight?: boolean;
}

function MessageTextView({ message, isOnLight, style, ...textProps }: MessageTextProps): ReactNode {
  const context = useMessageContext();
  const [before = '', after] = formatMessage(context, message).split(SUIT_ICON_MARKER);
  const { suit } = message;
  if (after === undefined || suit === undefined || suit === 'none') {
    return (
      <Text style={[styles.text, style, LONE_EMOJI.test(before) && styles.emoji]} {...textProps}>
        {before}
      </Text>
    );
  }

  const isIconOnly = (before + after).trim() === '' && textProps.variant !== 'caption';
  const renderPart = (part: string): ReactNode =>
    part.trim() !== '' && (
      <Text style={styles.text} {...textProps}>
        {part.trim()}
      </Text>
    );
  return (
    <View accessible aria-label={formatSpokenMessage(context, message)} style={styles.line}>
      {renderPart(before)}
      <SuitSymbol
        suit={suit}
        size={
          isIconOnly ? LONE_ICON_SIZE : (ICON_SIZES[textProps.variant ?? 'body'] ?? SMALL_ICON_SIZE)
        }
        deckStyle={context.game.catalog.deckStyle}
        isOnDark={!isOnLight}
      />
      {renderPart(after)}
    </View>
  );
}

/** An engine message in the player's language, with its suit symbol drawn in the line. */
export const MessageText = memo(MessageTextView, dequal);

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  emoji: { fontSize: 26, lineHeight: 32 },
});
