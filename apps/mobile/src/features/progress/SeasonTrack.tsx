import { createRange } from '@card-table/engine';
import { findTierBadgeId, findTierCosmetic, TIER_COUNT } from '@card-table/progression';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, useWindowLayout } from '../../ui';
import { CosmeticSheet } from '../collection/CosmeticSheet';
import { BadgeSheet } from './BadgeSheet';
import { SeasonStep, type TierReward } from './SeasonStep';

/** At the default text size. */
const MIN_STEP_WIDTH = 82;

/** A tier with both a cosmetic and a badge shows the cosmetic. */
function findTierReward(tier: number): TierReward | null {
  const cosmetic = findTierCosmetic(tier);
  if (cosmetic) return { tier, kind: 'cosmetic', cosmetic };
  const badgeId = findTierBadgeId(tier);
  return badgeId ? { tier, kind: 'badge', badgeId } : null;
}

const TIER_REWARDS = createRange(TIER_COUNT).flatMap((index) => findTierReward(index + 1) ?? []);

/** The tiers that have a reward. It opens on the last one reached, with the next beside it. */
export function SeasonTrack({ tier }: { tier: number }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const [openReward, setOpenReward] = useState<TierReward | null>(null);
  const stepWidth = MIN_STEP_WIDTH * Math.max(1, useWindowLayout().fontScale);
  const reachedCount = TIER_REWARDS.filter((reward) => reward.tier <= tier).length;
  const x = Math.max(0, reachedCount - 1) * stepWidth;
  const scrollToTier = (): void => scrollView.current?.scrollTo({ x, animated: false });
  const closeSheet = (): void => setOpenReward(null);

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
        {TIER_REWARDS.map((reward, index) => (
          <SeasonStep
            key={reward.tier}
            reward={reward}
            width={stepWidth}
            isReached={index < reachedCount}
            isNext={index === reachedCount}
            onPress={() => setOpenReward(reward)}
          />
        ))}
      </ScrollView>
      {openReward?.kind === 'badge' && (
        <BadgeSheet badgeId={openReward.badgeId} onClose={closeSheet} />
      )}
      {openReward?.kind === 'cosmetic' && (
        <CosmeticSheet cosmetic={openReward.cosmetic} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 0, backgroundColor: colors.tintDark },
  steps: { flexGrow: 1 },
});
