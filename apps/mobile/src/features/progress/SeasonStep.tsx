import type { BadgeId, Cosmetic } from '@card-table/progression';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { badges } from '../../../generated';
import { colors, FittedText, radii, spacing, Text, Touchable } from '../../ui';
import { CosmeticPreview } from '../collection/CosmeticPreview';
import { getCosmeticName } from '../collection/cosmeticText';

const PICTURE_SIZE = 68;

export type TierReward =
  | { tier: number; kind: 'cosmetic'; cosmetic: Cosmetic }
  | { tier: number; kind: 'badge'; badgeId: BadgeId };

interface SeasonStepProps {
  reward: TierReward;
  width: number;
  isReached: boolean;
  isNext: boolean;
  onPress: () => void;
}

export function SeasonStep({
  reward,
  width,
  isReached,
  isNext,
  onPress,
}: SeasonStepProps): ReactNode {
  const { t } = useTranslation();
  const { tier } = reward;
  const name =
    reward.kind === 'cosmetic'
      ? getCosmeticName(t, reward.cosmetic)
      : t(`progress.badges.${reward.badgeId}.name`);
  const labelKey = isReached ? 'earnedRewardLabel' : 'rewardLabel';

  return (
    <Touchable
      onPress={onPress}
      accessibilityLabel={t(`progress.season.${labelKey}`, { tier, name })}
      style={[styles.step, { width }]}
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
      {reward.kind === 'cosmetic' ? (
        <CosmeticPreview cosmeticId={reward.cosmetic.id} size={PICTURE_SIZE} />
      ) : (
        <Image source={badges[reward.badgeId]} style={styles.badge} />
      )}
      <FittedText
        maxLineCount={2}
        variant="caption"
        color="textOnMat"
        align="center"
        style={styles.name}
      >
        {name}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: {
    flexGrow: 1,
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
