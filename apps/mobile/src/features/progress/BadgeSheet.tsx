import { BADGES, findBadgeCosmetic, getBadgeCount, type BadgeId } from '@card-table/progression';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { badges, lockedBadges } from '../../../generated';
import { Badge, Sheet, spacing, Text } from '../../ui';
import { ProgressBar } from './ProgressBar';
import { CosmeticUnlock } from './Unlocks';
import { useProgress } from './useProgress';

export function BadgeSheet({
  badgeId,
  onClose,
}: {
  badgeId: BadgeId;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { badgeIds, counters } = useProgress();
  const { target, grade } = BADGES[badgeId];
  const count = getBadgeCount(counters, badgeId);
  const isEarned = badgeIds.includes(badgeId);
  const cosmetic = findBadgeCosmetic(badgeId);

  return (
    <Sheet
      isVisible
      title={t(`progress.badges.${badgeId}.name`)}
      subtitle={t(`progress.badges.grades.${grade}`)}
      onClose={onClose}
    >
      <View style={styles.summary}>
        <Image source={(isEarned ? badges : lockedBadges)[badgeId]} style={styles.picture} />
        <Text color="textSecondary" align="center">
          {t(`progress.badges.${badgeId}.goal`, { target })}
        </Text>
        {isEarned ? (
          <Badge label={t('progress.badges.earned')} tone="success" icon={Check} />
        ) : (
          <View style={styles.count}>
            <ProgressBar fraction={count / target} style={styles.bar} />
            <Text variant="captionStrong" color="textSecondary" isTabular>
              {t('progress.count', { current: count, target })}
            </Text>
          </View>
        )}
      </View>
      {cosmetic && (
        <View style={styles.reward}>
          <CosmeticUnlock cosmetic={cosmetic} kind={t('progress.badges.reward')} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  picture: { width: 120, height: 120 },
  count: { width: '70%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  reward: { flexDirection: 'row' },
});
