import { PASS_ITEM_ID } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useWindowLayout } from '../../ui';
import { Checkout } from './Checkout';
import { PassCards, PassSurface, PassTitle } from './PassArt';
import { PassBenefits } from './PassBenefits';
import { PassStatus } from './PassStatus';
import { useEntitlements } from './useEntitlements';
import type { StorePrices } from './usePrices';
import { usePurchase } from './usePurchase';

const CARD_WIDTH_PER_CONTENT_WIDTH = 0.185;
const WIDE_CARD_WIDTH = { phone: 62, tablet: 92 };

/** The pass at the top of the Store: what it unlocks, and its price or its status. */
export function PassHero({ prices }: { prices: StorePrices }): ReactNode {
  const { isWide, isTablet, contentWidth } = useWindowLayout();
  const { pass } = useEntitlements().entitlements;
  const purchase = usePurchase();
  const details = (
    <>
      <PassBenefits />
      {pass ? (
        <PassStatus pass={pass} />
      ) : (
        <Checkout itemId={PASS_ITEM_ID} prices={prices} purchase={purchase} />
      )}
    </>
  );

  if (isWide) {
    return (
      <PassSurface style={[styles.wide, isTablet && styles.tablet]}>
        <View style={styles.art}>
          <PassCards isFull cardWidth={isTablet ? WIDE_CARD_WIDTH.tablet : WIDE_CARD_WIDTH.phone} />
          <PassTitle isCentered />
        </View>
        <View style={styles.details}>{details}</View>
      </PassSurface>
    );
  }

  return (
    <PassSurface>
      <View style={styles.heading}>
        <PassTitle />
        <PassCards isFull={false} cardWidth={contentWidth * CARD_WIDTH_PER_CONTENT_WIDTH} />
      </View>
      {details}
    </PassSurface>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingRight: spacing.md,
  },
  wide: { flexDirection: 'row', gap: spacing.xl },
  tablet: { padding: spacing.xl },
  art: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  details: { flex: 1, gap: spacing.md },
});
