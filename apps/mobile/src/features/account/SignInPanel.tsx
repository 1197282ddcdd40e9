import type { Card } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardFan, spacing, Text, useIsKeyboardVisible, useWindowLayout } from '../../ui';
import { MatPanel } from '../lobby/MatPanel';

const FAN_CARDS: Card[] = ['KS', 'QD', 'AH'];
const CARD_WIDTH = { phone: 60, tablet: 140 };
const MIN_HEIGHT_FOR_CARDS = 760;
const MIN_HEIGHT_FOR_TITLES_WITH_KEYBOARD = 640;

interface SignInPanelProps {
  heading: string;
  instructions: ReactNode;
  children: ReactNode;
}

/** Gives up its cards, then its titles, to keep the field and its error above the keyboard. */
export function SignInPanel({ heading, instructions, children }: SignInPanelProps): ReactNode {
  const { height, isTablet } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasCards = height >= MIN_HEIGHT_FOR_CARDS && (isTablet || !isKeyboardVisible);
  const hasTitles = !isKeyboardVisible || height >= MIN_HEIGHT_FOR_TITLES_WITH_KEYBOARD;

  return (
    <MatPanel style={styles.panel}>
      {hasCards && (
        <CardFan
          cards={FAN_CARDS}
          cardWidth={isTablet ? CARD_WIDTH.tablet : CARD_WIDTH.phone}
          style={styles.cards}
        />
      )}
      {hasTitles && (
        <View style={styles.titles}>
          <Text variant="display" role="heading" align="center">
            {heading}
          </Text>
          <Text color="textOnMat" align="center">
            {instructions}
          </Text>
        </View>
      )}
      {children}
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  cards: { alignSelf: 'center', marginVertical: spacing.xs },
  titles: { gap: spacing.xs },
});
