import { getItem, type TableDescription } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayingCard, Text, getCardName, spacing } from '../../../ui';
import { getSeatName, joinParts } from '../accessibility/spokenNames';
import { useMessageContext } from '../text/MessageText';
import { MAT_FONT_SCALE } from '../text/textScale';

const CARD_WIDTH = 60;

/** The cards of a trick in the order played, each with its player. */
export function LastTrick({
  trick,
}: {
  trick: NonNullable<TableDescription['lastTrick']>;
}): ReactNode {
  const context = useMessageContext();
  const { t, game, players } = context;
  const { deckStyle } = game.catalog;
  return (
    <View style={styles.plays}>
      {trick.cards.map((card, index) => {
        const playerIndex = getItem(trick.seatIndexes, index);
        const name = getSeatName(context, playerIndex);
        const isWinner = playerIndex === trick.winnerIndex;
        return (
          <View
            key={card}
            accessible
            aria-label={joinParts([
              name,
              getCardName(t, card, deckStyle),
              isWinner && t('table.trickWinner'),
            ])}
            style={styles.play}
          >
            <PlayingCard
              card={card}
              width={CARD_WIDTH}
              deckStyle={deckStyle}
              faceId={players[playerIndex]?.faceId}
            />
            <Text
              variant="captionStrong"
              color={isWinner ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAT_FONT_SCALE}
            >
              {name}
            </Text>
            {isWinner && (
              <Text variant="caption" color="accent">
                {t('table.trickWinner')}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plays: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  play: { width: CARD_WIDTH + spacing.sm, alignItems: 'center', gap: spacing.xs },
});
