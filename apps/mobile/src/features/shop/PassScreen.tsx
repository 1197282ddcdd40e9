import { PASS_ITEM_ID } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Panel, useWindowLayout } from '../../ui';
import { Checkout } from './Checkout';
import { IncludedGames } from './IncludedGames';
import { PassEmblem, PassSurface } from './PassArt';
import { PassBenefits } from './PassBenefits';
import { PassStatus } from './PassStatus';
import { PurchaseLayout } from './PurchaseLayout';
import { AvailabilityNotice } from './StoreNotice';
import { useCoverCardWidth } from './useCoverCardWidth';
import { useEntitlements } from './useEntitlements';
import { usePrices } from './usePrices';
import { usePurchase } from './usePurchase';

export function PassScreen({ onUnlocked }: { onUnlocked?: () => void }): ReactNode {
  const prices = usePrices();
  const purchase = usePurchase(onUnlocked);
  const { pass } = useEntitlements().entitlements;
  const cardWidth = useCoverCardWidth();
  const { isShort, isTablet } = useWindowLayout();

  return (
    <PurchaseLayout
      itemIds={[PASS_ITEM_ID]}
      onUnlocked={onUnlocked}
      cover={
        <PassSurface style={styles.cover}>
          <PassEmblem cardWidth={cardWidth} />
        </PassSurface>
      }
      offer={
        isShort ? (
          <PassBenefits />
        ) : (
          <>
            <Panel>
              <PassBenefits />
            </Panel>
            {isTablet && <IncludedGames />}
          </>
        )
      }
      checkout={
        pass ? (
          <PassStatus pass={pass} />
        ) : (
          <>
            <AvailabilityNotice prices={prices} />
            <Checkout itemId={PASS_ITEM_ID} prices={prices} purchase={purchase} />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1 },
});
