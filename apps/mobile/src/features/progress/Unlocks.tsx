import { BADGE_IDS, COSMETICS, type Cosmetic, type Reward } from '@card-table/progression';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { badges } from '../../../generated';
import { colors, spacing, surfaceStyle, Text } from '../../ui';
import { CosmeticPreview } from '../collection/CosmeticPreview';
import { getCosmeticName } from '../collection/cosmeticText';

const PICTURE_SIZE = 48;

interface UnlockTileProps {
  picture: ReactNode;
  kind: string;
  name: string;
}

function UnlockTile({ picture, kind, name }: UnlockTileProps): ReactNode {
  return (
    <View accessible style={styles.tile}>
      {picture}
      <View style={styles.labels}>
        <Text variant="caption" color="accent">
          {kind}
        </Text>
        <Text variant="bodyStrong">{name}</Text>
      </View>
    </View>
  );
}

export function CosmeticUnlock({
  cosmetic,
  kind,
}: {
  cosmetic: Cosmetic;
  kind: string;
}): ReactNode {
  const { t } = useTranslation();
  const picture = <CosmeticPreview cosmeticId={cosmetic.id} size={PICTURE_SIZE} />;
  return <UnlockTile picture={picture} kind={kind} name={getCosmeticName(t, cosmetic)} />;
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
        <UnlockTile
          key={badgeId}
          picture={<Image source={badges[badgeId]} style={styles.picture} />}
          kind={t('progress.unlocks.badge')}
          name={t(`progress.badges.${badgeId}.name`)}
        />
      ))}
      {COSMETICS.filter(({ id }) => reward.cosmeticIds.includes(id)).map((cosmetic) => (
        <CosmeticUnlock
          key={cosmetic.id}
          cosmetic={cosmetic}
          kind={t(`progress.unlocks.${cosmetic.type}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    ...surfaceStyle,
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderColor: colors.accentBorder,
    backgroundColor: '#272B1B',
  },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  labels: { flex: 1 },
});
