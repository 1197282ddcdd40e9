import { excludeItems, type Rank } from '@card-table/engine';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import {
  colors,
  Mat,
  PlayingCard,
  radii,
  shadows,
  sizes,
  spacing,
  Text,
  Touchable,
  useFeedback,
  useReducedMotion,
} from '../../../ui';
import { getCardOfRank, getGroupName } from '../../game/cardLabels';
import { Hint } from '../controls/Notes';
import type { Editor } from '../useEditor';

const MOVE_TRANSITION = LinearTransition.duration(220);

/** The deck's ranks from the highest down. A tap lifts one, and a second tap says where it goes. */
export function RankOrderPicker({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { triggerHaptic } = useFeedback();
  const isMotionReduced = useReducedMotion();
  const [liftedRank, setLiftedRank] = useState<Rank | null>(null);
  const { deckStyle, mat } = editor.game.catalog;
  const [suit = 'S'] = editor.settings.suits;
  const descendingRanks = [...editor.settings.rankOrder].reverse();
  const hint = liftedRank === null ? t('editor.order.hint') : t('editor.order.liftedHint');

  function describePosition(rank: Rank, index: number): string {
    return t('editor.order.cardLabel', {
      cards: getGroupName(t, rank, deckStyle),
      position: index + 1,
      total: descendingRanks.length,
    });
  }

  function pressRank(rank: Rank, index: number): void {
    setLiftedRank(liftedRank === null ? rank : null);
    if (liftedRank === null || liftedRank === rank) {
      triggerHaptic('selection');
      return;
    }
    const ranks = excludeItems(descendingRanks, [liftedRank]);
    ranks.splice(index, 0, liftedRank);
    editor.setSetting('rankOrder', ranks.reverse());
    AccessibilityInfo.announceForAccessibility(describePosition(liftedRank, index));
  }

  return (
    <>
      <Hint>{hint}</Hint>
      <Mat matId={mat} style={styles.mat}>
        {descendingRanks.map((rank, index) => (
          <Animated.View key={rank} layout={isMotionReduced ? undefined : MOVE_TRANSITION}>
            <Touchable
              aria-selected={rank === liftedRank}
              accessibilityLabel={describePosition(rank, index)}
              accessibilityHint={hint}
              onPress={() => pressRank(rank, index)}
              style={styles.slot}
            >
              <View style={[styles.card, rank === liftedRank && styles.lifted]}>
                <PlayingCard
                  card={getCardOfRank(rank, suit)}
                  width={sizes.touchTarget}
                  deckStyle={deckStyle}
                />
              </View>
              <Text variant="captionStrong" color="textOnMat" isTabular>
                {index + 1}
              </Text>
            </Touchable>
          </Animated.View>
        ))}
      </Mat>
    </>
  );
}

const styles = StyleSheet.create({
  mat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 3,
    rowGap: spacing.sm,
    marginHorizontal: -spacing.sm,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.control,
  },
  slot: { alignItems: 'center', gap: 2 },
  card: { borderRadius: 5 },
  lifted: {
    transform: [{ translateY: -spacing.sm }],
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
});
