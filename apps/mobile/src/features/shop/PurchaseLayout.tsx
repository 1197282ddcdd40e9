import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton, FittedText, spacing, SplitScreen, useWindowLayout } from '../../ui';
import { RestoreButton } from './RestoreButton';

/** At the default text size. In a shorter window, a fixed checkout would hide the offer. */
const MIN_FIXED_CHECKOUT_HEIGHT = 560;

interface PurchaseLayoutProps {
  /** Restoring any of these calls `onUnlocked`. */
  itemIds: string[];
  onUnlocked?: () => void;
  cover: ReactNode;
  offer: ReactNode;
  checkout: ReactNode;
}

export function PurchaseLayout(props: PurchaseLayoutProps): ReactNode {
  const { itemIds, onUnlocked, cover, offer, checkout } = props;
  const { t } = useTranslation();
  const { height, fontScale } = useWindowLayout();
  const isCheckoutFixed = height >= MIN_FIXED_CHECKOUT_HEIGHT * fontScale;

  function handleRestored(restoredIds: string[]): void {
    if (itemIds.some((itemId) => restoredIds.includes(itemId))) onUnlocked?.();
  }

  return (
    <SplitScreen
      header={
        <View style={styles.header}>
          <BackButton />
          <FittedText variant="title" role="heading" style={styles.title}>
            {t('shop.title')}
          </FittedText>
          <RestoreButton onRestored={handleRestored} />
        </View>
      }
      first={cover}
      second={
        <>
          {offer}
          {!isCheckoutFixed && <View style={styles.checkout}>{checkout}</View>}
        </>
      }
      footer={isCheckoutFixed ? checkout : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  checkout: { marginTop: 'auto', gap: spacing.sm },
});
