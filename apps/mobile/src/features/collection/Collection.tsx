import { sortBy } from '@card-table/engine';
import { COSMETICS, isCosmeticOwned, type Cosmetic } from '@card-table/progression';
import { COSMETIC_TYPES, type CosmeticType } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, spacing, Text, useWindowLayout } from '../../ui';
import { PassNote } from '../shop/PassNote';
import { CosmeticSheet } from './CosmeticSheet';
import { getCosmeticStatus } from './cosmeticStatus';
import { CosmeticTile } from './CosmeticTile';
import { Showcase } from './Showcase';
import { useCosmeticAccess, useDesigns } from './useDesigns';

const TILE_GAP = spacing.sm;
/** On a phone and on a tablet. */
const MIN_TILE_WIDTHS = {
  back: { phone: 108, tablet: 160 },
  face: { phone: 140, tablet: 160 },
  mat: { phone: 140, tablet: 200 },
};

function useTileWidth(type: CosmeticType, tileCount: number): number {
  const { contentWidth, isTablet } = useWindowLayout();
  const minWidth = MIN_TILE_WIDTHS[type][isTablet ? 'tablet' : 'phone'];
  const fittingCount = Math.floor((contentWidth + TILE_GAP) / (minWidth + TILE_GAP));
  const columnCount = Math.min(fittingCount, tileCount);
  return Math.floor((contentWidth + TILE_GAP) / columnCount) - TILE_GAP;
}

/** Every back, face design and mat, the owned ones first. Its parent scrolls it. */
export function Collection(): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<CosmeticType>('back');
  const [openCosmetic, setOpenCosmetic] = useState<Cosmetic | null>(null);
  const { isShort } = useWindowLayout();
  const designs = useDesigns();
  const access = useCosmeticAccess();
  const cosmetics = sortBy(
    COSMETICS.filter((cosmetic) => cosmetic.type === type),
    (cosmetic) => (isCosmeticOwned(cosmetic, access.earnedIds) ? 0 : 1),
  );
  const tileWidth = useTileWidth(type, cosmetics.length);

  return (
    <>
      {!isShort && <Showcase />}
      <View>
        <View role="radiogroup" accessibilityLabel={t('collection.typesLabel')} style={styles.row}>
          {COSMETIC_TYPES.map((value) => (
            <Chip
              key={value}
              label={t(`collection.types.${value}`)}
              isSelected={value === type}
              onPress={() => setType(value)}
            />
          ))}
        </View>
        <Text variant="caption" color="textMuted">
          {t(`collection.visibility.${type}`)}
        </Text>
      </View>
      <View style={styles.row}>
        {cosmetics.map((cosmetic) => (
          <CosmeticTile
            key={cosmetic.id}
            cosmetic={cosmetic}
            status={getCosmeticStatus(cosmetic, designs, access)}
            width={tileWidth}
            onPress={() => setOpenCosmetic(cosmetic)}
          />
        ))}
      </View>
      {isShort && <Showcase />}
      {!access.hasPass && <PassNote message={t('collection.passNote')} />}
      {openCosmetic && (
        <CosmeticSheet cosmetic={openCosmetic} onClose={() => setOpenCosmetic(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
