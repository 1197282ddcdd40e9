import { excludeItems } from '@card-table/engine';
import { BADGE_IDS, type BadgeId } from '@card-table/progression';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { FittedText, Panel, ProgressBar, spacing, Touchable, useWindowLayout } from '../../ui';
import { BadgeSheet } from './BadgeSheet';
import { CountText } from './CountText';
import { useBadgeStatus } from './useBadgeStatus';
import { useProgress } from './useProgress';

const MIN_CELL_WIDTH = 84;
const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 8;

interface BadgeCellProps {
  badgeId: BadgeId;
  columnCount: number;
  onPress: () => void;
}

function BadgeCell({ badgeId, columnCount, onPress }: BadgeCellProps): ReactNode {
  const { t } = useTranslation();
  const { count, target, isEarned, image } = useBadgeStatus(badgeId);
  const name = t(`progress.badges.${badgeId}.name`);

  return (
    <Touchable
      accessibilityLabel={
        isEarned
          ? t('progress.badges.earnedLabel', { name })
          : t('progress.countLabel', { name, current: count, target })
      }
      onPress={onPress}
      style={[styles.cell, { width: `${100 / columnCount}%` }]}
    >
      <View>
        <Image source={image} style={styles.picture} />
        {!isEarned && count > 0 && <ProgressBar fraction={count / target} style={styles.bar} />}
      </View>
      <FittedText
        maxLineCount={3}
        variant="caption"
        color={isEarned ? 'textPrimary' : 'textMuted'}
        align="center"
        style={styles.name}
      >
        {name}
      </FittedText>
    </Touchable>
  );
}

/** Every badge, the earned ones first. */
export function BadgePanel(): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useWindowLayout();
  const progress = useProgress();
  const [selectedId, setSelectedId] = useState<BadgeId | null>(null);
  const earnedIds = BADGE_IDS.filter((badgeId) => progress.badgeIds.includes(badgeId));
  const fittingCount = Math.floor(contentWidth / (MIN_CELL_WIDTH * fontScale));
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.min(fittingCount, MAX_COLUMN_COUNT));

  return (
    <Panel
      title={t('progress.badges.title')}
      accessory={<CountText count={earnedIds.length} target={BADGE_IDS.length} />}
    >
      <View style={styles.grid}>
        {[...earnedIds, ...excludeItems(BADGE_IDS, earnedIds)].map((badgeId) => (
          <BadgeCell
            key={badgeId}
            badgeId={badgeId}
            columnCount={columnCount}
            onPress={() => setSelectedId(badgeId)}
          />
        ))}
      </View>
      {selectedId && <BadgeSheet badgeId={selectedId} onClose={() => setSelectedId(null)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  cell: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: 3 },
  picture: { width: 64, height: 64 },
  bar: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: -5, height: 4 },
  name: { fontSize: 12 },
});
