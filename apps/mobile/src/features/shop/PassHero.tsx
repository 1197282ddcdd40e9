import { PASS_ITEM_ID } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useWindowLayout } from '../../ui';
import { Checkout } from './Checkout';
import { PassEmblem, PassHeading, PassSurface } from './PassArt';
import { PassBenefits } from './PassBenefits';
import { PassStatus } from './PassStatus';
import { useEntitlements } from './useEntitlements';
import type { StorePrices } from './usePrices';
import { usePurchase } from './usePurchase';

const TABLET_CARD_WIDTH = 92;

/** The pass at the top of the Store: what it unlocks, and its price or its status. */
export function PassHero({ prices }: { prices: StorePrices }): ReactNode {
  const { isWide, isTablet, contentWidth } = useWindowLayout();
  const { pass } = useEntitlements().entitlements;
  const purchase = usePurchase();
  const action = pass ? (
    <PassStatus pass={pass} />
  ) : (
    <Checkout itemId={PASS_ITEM_ID} prices={prices} purchase={purchase} />
  );

  if (isTablet) {
    return (
      <PassSurface style={[styles.row, styles.tablet]}>
        <View style={styles.column}>
          <PassEmblem cardWidth={TABLET_CARD_WIDTH} />
        </View>
        <View style={styles.column}>
          <PassBenefits />
          {action}
        </View>
      </PassSurface>
    );
  }

  if (isWide) {
    return (
      <PassSurface style={styles.row}>
        <View style={styles.column}>
          <PassHeading width={contentWidth / 2} />
          {action}
        </View>
        <View style={styles.column}>
          <PassBenefits />
        </View>
      </PassSurface>
    );
  }

  return (
    <PassSurface>
      <PassHeading width={contentWidth} />
      <PassBenefits />
      {action}
    </PassSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxl },
  tablet: { padding: spacing.xl },
  column: { flex: 1, gap: spacing.md },
});
