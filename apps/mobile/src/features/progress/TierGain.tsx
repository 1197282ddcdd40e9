import { getTierStatus, type Reward } from '@card-table/progression';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, spacing, Text } from '../../ui';
import { describeNextTier } from './progressText';

export function hasReachedTier({ xp, seasonXp }: Reward): boolean {
  return getTierStatus(seasonXp).tier > getTierStatus(seasonXp - xp).tier;
}

/** How far `reward` moved the player along the season, with a bar that fills to there. */
export function TierGain({ reward }: { reward: Reward }): ReactNode {
  const { t } = useTranslation();
  const status = getTierStatus(reward.seasonXp);
  const isNewTier = hasReachedTier(reward);
  const initialFraction = isNewTier ? 0 : getTierStatus(reward.seasonXp - reward.xp).fraction;
  return (
    <View style={styles.stack}>
      <Text
        variant={isNewTier ? 'captionStrong' : 'caption'}
        color={isNewTier ? 'success' : 'textSecondary'}
      >
        {isNewTier ? t('progress.tierReached', { tier: status.tier }) : describeNextTier(t, status)}
      </Text>
      <ProgressBar fraction={status.fraction} initialFraction={initialFraction} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
