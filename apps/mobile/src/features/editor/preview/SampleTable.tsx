import { getFixedTrump, HIDDEN_CARD, type Game, type Rules } from '@card-table/engine';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInUp } from 'react-native-reanimated';

import {
  Avatar,
  CardFan,
  colors,
  FittedText,
  PlayingCard,
  radii,
  spacing,
  SuitSymbol,
  Text,
  useReducedMotion,
} from '../../../ui';
import type { SampleDeal } from './createSampleDeal';

const DEAL_STAGGER_MS = 12;
const DEAL_DURATION_MS = 180;
const MAX_FACE_UP_COUNT = 4;
const ICON_SIZE = 14;
// Fractions of the width of a card in the hand.
const MIN_STEP_RATIO = 0.36;
const MAX_STEP_RATIO = 0.62;
const VISIBLE_HEIGHT_RATIO = 0.92;
const TABLE_CARD_RATIO = 0.54;
const AVATAR_RATIO = 0.5;

interface SampleTableProps {
  game: Game;
  rules: Rules;
  deal: SampleDeal;
  cardWidth: number;
}

function SampleHand({ game, deal, cardWidth: maxCardWidth }: SampleTableProps): ReactNode {
  const [width, setWidth] = useState(0);
  const fade = useReducedMotion() ? FadeIn : FadeInUp;
  const gapCount = Math.max(1, deal.hand.length - 1);
  const cardWidth = Math.min(maxCardWidth, width / (1 + gapCount * MIN_STEP_RATIO));
  const step = Math.min(cardWidth * MAX_STEP_RATIO, (width - cardWidth) / gapCount);
  const firstLeft = (width - cardWidth - step * (deal.hand.length - 1)) / 2;

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: maxCardWidth * VISIBLE_HEIGHT_RATIO }}
    >
      {width > 0 &&
        deal.hand.map((card, index) => (
          <Animated.View
            key={`${index}:${card}`}
            entering={fade.duration(DEAL_DURATION_MS).delay(index * DEAL_STAGGER_MS)}
            style={[styles.handCard, { left: firstLeft + index * step }]}
          >
            <PlayingCard card={card} width={cardWidth} deckStyle={game.catalog.deckStyle} />
          </Animated.View>
        ))}
    </View>
  );
}

function CountedPicture({ count, children }: { count: number; children: ReactNode }): ReactNode {
  return (
    <View>
      {children}
      <View style={styles.count}>
        <Text variant="captionStrong" allowFontScaling={false} style={styles.countText}>
          {count}
        </Text>
      </View>
    </View>
  );
}

/** A deal in miniature: the opponents, the cards left on the table, and the top of the hand. */
export function SampleTable(props: SampleTableProps): ReactNode {
  const { game, rules, deal, cardWidth } = props;
  const { t } = useTranslation();
  const { deckStyle } = game.catalog;
  const trump = getFixedTrump(rules);
  const DirectionIcon = rules.direction === 'clockwise' ? RotateCw : RotateCcw;
  const tableCardWidth = cardWidth * TABLE_CARD_RATIO;

  return (
    <View style={styles.table}>
      <View style={styles.opponents}>
        {deal.opponentCardCounts.map((count, index) => (
          <CountedPicture key={index} count={count}>
            <Avatar avatarId="robot" size={cardWidth * AVATAR_RATIO} />
          </CountedPicture>
        ))}
      </View>
      <View style={styles.center}>
        <View style={styles.facts}>
          <DirectionIcon size={ICON_SIZE} color={colors.textOnMat} />
          <Text variant="captionStrong" color="textOnMat" allowFontScaling={false}>
            {t('editor.preview.cardCount', { count: deal.deckSize })}
          </Text>
        </View>
        {deal.faceDownCount > 0 && (
          <CountedPicture count={deal.faceDownCount}>
            <PlayingCard card={HIDDEN_CARD} width={tableCardWidth} />
          </CountedPicture>
        )}
        {deal.faceUpCards.length > 0 && (
          <CardFan
            cards={deal.faceUpCards.slice(-MAX_FACE_UP_COUNT)}
            cardWidth={tableCardWidth}
            deckStyle={deckStyle}
            stepDegrees={0}
          />
        )}
        {trump && (
          <View style={[styles.facts, styles.shrinkable]}>
            <SuitSymbol suit={trump} size={ICON_SIZE} deckStyle={deckStyle} isOnDark />
            <FittedText
              variant="captionStrong"
              color="accent"
              allowFontScaling={false}
              style={styles.shrinkable}
            >
              {t('editor.order.trump')}
            </FittedText>
          </View>
        )}
      </View>
      <SampleHand {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, justifyContent: 'space-between', padding: spacing.sm, paddingBottom: 0 },
  opponents: { flexDirection: 'row', justifyContent: 'space-evenly' },
  center: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  facts: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.tintDark,
  },
  shrinkable: { flexShrink: 1 },
  handCard: { position: 'absolute' },
  count: {
    position: 'absolute',
    right: -10,
    bottom: -3,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  countText: { fontSize: 10, lineHeight: 15 },
});
