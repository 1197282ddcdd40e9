import { createRange } from '@card-table/engine';
import {
  BADGE_IDS,
  BADGES,
  findTierCosmetic,
  TIER_COUNT,
  type BadgeId,
} from '@card-table/progression';
import Check from 'lucide-react-native/icons/check';
import type { TFunction } from 'i18next';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { badges } from '../../../generated';
import { colors, radii, spacing, Text, Touchable } from '../../ui';
import { CosmeticPreview } from '../collection/CosmeticPreview';
import { getCosmeticName } from '../collection/cosmeticText';
import { openCollection } from '../collection/openCollection';
import { BadgeSheet } from './BadgeSheet';

const STEP_WIDTH = 96;
const PICTURE_SIZE = 68;

interface Milestone {
  tier: number;
  name: string;
  picture: ReactNode;
  /** Absent when the reward is a cosmetic. */
  badgeId?: BadgeId;
}

/** A tier with both a cosmetic and a badge shows the cosmetic. */
function findMilestone(t: TFunction, tier: number): Milestone | null {
  const cosmetic = findTierCosmetic(tier);
  if (cosmetic) {
    const picture = <CosmeticPreview cosmeticId={cosmetic.id} size={PICTURE_SIZE} />;
    return { tier, name: getCosmeticName(t, cosmetic), picture };
  }
  const badgeId = BADGE_IDS.find(
    (id) => BADGES[id].counterId === 'bestTier' && BADGES[id].target === tier,
  );
  if (!badgeId) return null;
  const picture = <Image source={badges[badgeId]} style={styles.badge} />;
  return { tier, name: t(`progress.badges.${badgeId}.name`), picture, badgeId };
}

interface StepProps extends Milestone {
  isReached: boolean;
  isNext: boolean;
  onPress: () => void;
}

function Step({ tier, name, picture, isReached, isNext, onPress }: StepProps): ReactNode {
  const { t } = useTranslation();
  const labelKey = isReached ? 'earnedRewardLabel' : 'rewardLabel';
  return (
    <Touchable
      onPress={onPress}
      accessibilityLabel={t(`progress.season.${labelKey}`, { tier, name })}
      style={styles.step}
    >
      <View style={styles.rail}>
        <View style={[styles.line, isReached && styles.reached]} />
        <View style={[styles.node, isNext && styles.nextNode, isReached && styles.reached]}>
          {isReached && <Check size={12} strokeWidth={3} color={colors.onAccent} />}
          <Text variant="captionStrong" color={isReached ? 'onAccent' : 'textPrimary'}>
            {tier}
          </Text>
        </View>
        <View style={[styles.line, isReached && styles.reached]} />
      </View>
      {picture}
      <Text variant="caption" color="textOnMat" align="center" style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

/** The tiers that have a reward. It opens on the last one reached, with the next beside it. */
export function SeasonTrack({ tier }: { tier: number }): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const [selectedBadgeId, setSelectedBadgeId] = useState<BadgeId | null>(null);
  const milestones = createRange(TIER_COUNT).flatMap((index) => findMilestone(t, index + 1) ?? []);
  const reachedCount = milestones.filter((milestone) => milestone.tier <= tier).length;
  const x = Math.max(0, reachedCount - 1) * STEP_WIDTH;
  const scrollToTier = (): void => scrollView.current?.scrollTo({ x, animated: false });

  return (
    <>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={scrollToTier}
        onContentSizeChange={scrollToTier}
        contentContainerStyle={styles.steps}
        style={styles.track}
      >
        {milestones.map((milestone, index) => (
          <Step
            key={milestone.tier}
            {...milestone}
            isReached={index < reachedCount}
            isNext={index === reachedCount}
            onPress={() =>
              milestone.badgeId ? setSelectedBadgeId(milestone.badgeId) : openCollection()
            }
          />
        ))}
      </ScrollView>
      {selectedBadgeId && (
        <BadgeSheet badgeId={selectedBadgeId} onClose={() => setSelectedBadgeId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 0, backgroundColor: colors.tintDark },
  steps: { flexGrow: 1 },
  step: {
    flexGrow: 1,
    width: STEP_WIDTH,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  rail: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 3, backgroundColor: colors.tintLight },
  node: {
    minWidth: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.tintLight,
  },
  nextNode: { borderColor: colors.accent },
  reached: { borderColor: colors.accent, backgroundColor: colors.accent },
  badge: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  name: { paddingHorizontal: spacing.xs },
});
