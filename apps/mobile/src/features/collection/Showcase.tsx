import { COSMETICS, isCosmeticOwned } from '@card-table/progression';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, Text, useWindowLayout } from '../../ui';
import { MatPanel } from '../lobby/MatPanel';
import { TablePreview } from './TablePreview';
import { useCosmeticAccess, useDesigns } from './useDesigns';

const CARD_WIDTH_RATIO = 0.2;
const MAX_CARD_WIDTH = 112;
const SHORT_CARD_WIDTH = 56;

/** The player's equipped designs, as a table shows them. */
export function Showcase(): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, isShort } = useWindowLayout();
  const designs = useDesigns();
  const { earnedIds } = useCosmeticAccess();
  const ownedCount = COSMETICS.filter((cosmetic) => isCosmeticOwned(cosmetic, earnedIds)).length;
  const cardWidth = Math.min(
    contentWidth * CARD_WIDTH_RATIO,
    isShort ? SHORT_CARD_WIDTH : MAX_CARD_WIDTH,
  );

  return (
    <MatPanel matId={designs.mat ?? undefined} style={[styles.panel, isShort && styles.shortPanel]}>
      <View style={!isShort && styles.header}>
        <Text variant="title" role="heading">
          {t('collection.showcase')}
        </Text>
        <Text variant="captionStrong" isTabular>
          {t('collection.ownedCount', { owned: ownedCount, total: COSMETICS.length })}
        </Text>
      </View>
      <TablePreview designs={designs} cardWidth={cardWidth} />
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, paddingBottom: spacing.xl },
  shortPanel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
