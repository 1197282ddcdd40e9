import type { Card } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardFan, spacing, Text, useWindowLayout } from '../../ui';
import { MatPanel } from '../lobby/MatPanel';

const FAN_CARDS: Card[] = ['KS', 'QD', 'AH'];
const CARD_WIDTH = { phone: 60, tablet: 104 };
/** In a lower window, the cards would push the field under the keyboard. */
const MIN_HEIGHT_FOR_CARDS = 760;

interface SignInPanelProps {
  heading: string;
  instructions: ReactNode;
  children: ReactNode;
}

export function SignInPanel({ heading, instructions, children }: SignInPanelProps): ReactNode {
  const { height, isTablet } = useWindowLayout();
  return (
    <MatPanel style={styles.panel}>
      {height >= MIN_HEIGHT_FOR_CARDS && (
        <CardFan
          cards={FAN_CARDS}
          cardWidth={isTablet ? CARD_WIDTH.tablet : CARD_WIDTH.phone}
          style={styles.cards}
        />
      )}
      <View style={styles.titles}>
        <Text variant="display" role="heading" align="center">
          {heading}
        </Text>
        <Text color="textOnMat" align="center">
          {instructions}
        </Text>
      </View>
      {children}
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  cards: { alignSelf: 'center', marginVertical: spacing.xs },
  titles: { gap: spacing.xs },
});
