import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardFan, Panel, spacing, Text } from '../../../ui';
import type { Editor } from '../useEditor';

const CARD_WIDTH = 52;

/** Fills a step that has nothing to set for the base game. */
export function UnavailableStep({
  editor,
  message,
}: {
  editor: Editor;
  message: string;
}): ReactNode {
  const { coverCards, deckStyle } = editor.game.catalog;
  return (
    <Panel style={styles.panel}>
      <CardFan
        cards={coverCards}
        cardWidth={CARD_WIDTH}
        deckStyle={deckStyle}
        style={styles.cards}
      />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.xl, paddingVertical: spacing.xxl },
  cards: { opacity: 0.45 },
});
