import { BADGES, findBadgeCosmetic, type BadgeId } from '@card-table/progression';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Badge, ProgressBar, Sheet, spacing, Text, useWindowLayout } from '../../ui';
import { CosmeticUnlock } from './CosmeticUnlock';
import { CountText } from './CountText';
import { useBadgeStatus } from './useBadgeStatus';

interface BadgeSheetProps {
  badgeId: BadgeId;
  onClose: () => void;
}

export function BadgeSheet({ badgeId, onClose }: BadgeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const { count, target, isEarned, image } = useBadgeStatus(badgeId);
  const cosmetic = findBadgeCosmetic(badgeId);

  return (
    <Sheet
      isVisible
      title={t(`progress.badges.${badgeId}.name`)}
      subtitle={t(`progress.badges.grades.${BADGES[badgeId].grade}`)}
      onClose={onClose}
    >
      <View style={[styles.content, isShort && styles.row]}>
        <Image source={image} style={styles.picture} />
        <View style={[styles.details, isShort && styles.flexible]}>
          <Text color="textSecondary" align="center">
            {t(`progress.badges.${badgeId}.goal`, { target })}
          </Text>
          {isEarned ? (
            <Badge label={t('progress.badges.earned')} tone="success" icon={Check} />
          ) : (
            <View style={[styles.row, styles.count]}>
              <ProgressBar fraction={count / target} style={styles.flexible} />
              <CountText
                count={count}
                target={target}
                variant="captionStrong"
                color="textSecondary"
              />
            </View>
          )}
          {cosmetic && (
            <View style={[styles.row, styles.reward]}>
              <CosmeticUnlock cosmetic={cosmetic} caption={t('progress.badges.reward')} />
            </View>
          )}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { rowGap: spacing.md, columnGap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  picture: { width: 120, height: 120, alignSelf: 'center' },
  details: { alignItems: 'center', gap: spacing.md },
  count: { width: '70%', gap: spacing.sm },
  reward: { alignSelf: 'stretch', marginTop: spacing.xs },
});
