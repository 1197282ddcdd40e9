import type { ButtonDescription, Control } from '@card-table/engine';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable, colors, radii, sizes, spacing, type TextProps } from '../../../ui';
import type { TableController } from '../state/tableController';
import { SUIT_ICON_MARKER, formatMessage, formatSpokenMessage } from '../text/formatMessage';
import { MessageText, SmallCards, useMessageContext } from '../text/MessageText';
import { getControlsFontScale } from '../text/textScale';
import { HintRing } from './HintRing';

/** From this many buttons in a row, the labels are set smaller. */
const SMALL_LABEL_BUTTON_COUNT = 3;

interface MoveButtonsProps {
  buttons: ButtonDescription[];
  controller: TableController;
  hintedControl: Control | null;
  isInline: boolean;
  isSplit: boolean;
  isCompact: boolean;
  isOnPanel: boolean;
}

function getLabelVariant({ buttons, isSplit, isCompact }: MoveButtonsProps): TextProps['variant'] {
  if (isSplit && buttons.length > 1) return 'captionStrong';
  return isCompact || buttons.length >= SMALL_LABEL_BUTTON_COUNT ? 'bodyStrong' : 'heading';
}

/** A label of several words wraps once before it shrinks. A single word only shrinks. */
function getFittingProps(label: string): TextProps {
  const hasSeveralWords = label.replace(SUIT_ICON_MARKER, '').trim().includes(' ');
  return { numberOfLines: hasSeveralWords ? 2 : 1, adjustsFontSizeToFit: true };
}

/** The game's buttons. One whose move is illegal looks disabled, and a tap states the reason. */
export function MoveButtons(props: MoveButtonsProps): ReactNode {
  const { buttons, controller, hintedControl, isInline, isSplit, isCompact, isOnPanel } = props;
  const showsCardsOnly =
    isCompact &&
    buttons.length >= SMALL_LABEL_BUTTON_COUNT &&
    buttons.every(({ label }) => label.cards);
  const context = useMessageContext();

  return (
    <View
      style={[styles.row, !isInline && !isSplit && styles.wrapping, isCompact && styles.compactRow]}
    >
      {buttons.map(({ label, move, isPrimary }, index) => {
        const isLegal = controller.validateMove(move) === null;
        const isGold = isPrimary === true && isLegal;
        const idleColor = isLegal ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={index}
            testID={`move-button-${index}`}
            accessibilityLabel={formatSpokenMessage(context, label)}
            onPress={() => controller.submitMove(move)}
            style={[
              styles.button,
              { backgroundColor: isOnPanel ? colors.raised : colors.tintDark },
              isCompact && styles.compact,
              isInline ? styles.inline : { flexGrow: isPrimary ? 2 : 1 },
              isSplit && styles.shrinking,
              !isLegal && styles.illegal,
            ]}
          >
            {isGold && (
              <LinearGradient
                colors={[colors.accentLight, colors.accentDark]}
                style={StyleSheet.absoluteFill}
              />
            )}
            <View style={[styles.content, isSplit && styles.splitContent]}>
              {!showsCardsOnly && (
                <MessageText
                  {...(isSplit && getFittingProps(formatMessage(context, label)))}
                  message={label}
                  variant={getLabelVariant(props)}
                  color={isGold ? 'onAccent' : idleColor}
                  align="center"
                  maxFontSizeMultiplier={getControlsFontScale(isCompact)}
                  isOnLight={isGold}
                />
              )}
              {label.cards && (
                <SmallCards cards={label.cards} deckStyle={context.game.catalog.deckStyle} />
              )}
            </View>
            {hintedControl?.kind === 'button' && hintedControl.index === index && (
              <HintRing borderRadius={radii.button} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  compactRow: { gap: 6 },
  button: {
    maxWidth: '100%',
    minWidth: sizes.buttonHeight,
    minHeight: sizes.buttonHeight,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  compact: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
  },
  inline: { paddingHorizontal: 14 },
  shrinking: { flexShrink: 1, paddingHorizontal: spacing.xs },
  splitContent: { gap: spacing.xs },
  illegal: { opacity: 0.7 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
