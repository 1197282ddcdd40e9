import { BADGE_IDS, COSMETICS, type BadgeId, type Reward } from '@card-table/progression';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { badges } from '../../../generated';
import { spacing } from '../../ui';
import { BadgeSheet } from './BadgeSheet';
import { CosmeticUnlock } from './CosmeticUnlock';
import { UNLOCK_PICTURE_SIZE, UnlockTile } from './UnlockTile';

function BadgeUnlock({ badgeId }: { badgeId: BadgeId }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <UnlockTile
        picture={<Image source={badges[badgeId]} style={styles.picture} />}
        caption={t('progress.unlocks.badge')}
        name={t(`progress.badges.${badgeId}.name`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <BadgeSheet badgeId={badgeId} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function hasUnlocks(reward: Reward): boolean {
  return reward.badgeIds.length + reward.cosmeticIds.length > 0;
}

/** The badges and cosmetics of `reward`, without any that only a newer app knows. */
export function Unlocks({ reward }: { reward: Reward }): ReactNode {
  const { t } = useTranslation();
  if (!hasUnlocks(reward)) return null;
  return (
    <View style={styles.grid}>
      {BADGE_IDS.filter((badgeId) => reward.badgeIds.includes(badgeId)).map((badgeId) => (
        <BadgeUnlock key={badgeId} badgeId={badgeId} />
      ))}
      {COSMETICS.filter(({ id }) => reward.cosmeticIds.includes(id)).map((cosmetic) => (
        <CosmeticUnlock
          key={cosmetic.id}
          cosmetic={cosmetic}
          caption={t(`progress.unlocks.${cosmetic.type}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  picture: { width: UNLOCK_PICTURE_SIZE, height: UNLOCK_PICTURE_SIZE },
});
