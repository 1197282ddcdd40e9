import { PASS_ITEM_ID } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services';
import { Button, spacing, Text, type ButtonProps } from '../../ui';
import { LegalLinks } from './LegalLinks';
import { OutcomeNotice } from './StoreNotice';
import type { StorePrices } from './usePrices';
import type { PurchaseAction } from './usePurchase';

interface CheckoutProps {
  itemId: string;
  prices: StorePrices;
  purchase: PurchaseAction;
  variant?: ButtonProps['variant'];
}

/** The buy button, with the outcome of the last attempt and the terms that the stores require. */
export function Checkout({ itemId, prices, purchase, variant }: CheckoutProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices().purchases;
  const { buy, isBuying, outcome } = purchase;
  const price = prices.getPrice(itemId);
  const isPass = itemId === PASS_ITEM_ID;

  if (prices.status === 'loading') {
    return <Button label={t('shop.offer.loading')} isDisabled isLoading onPress={prices.retry} />;
  }

  if (price === undefined) {
    return <Button label={t('shop.offer.unavailable')} isDisabled onPress={prices.retry} />;
  }

  const buyLabel = t(isPass ? 'shop.pass.subscribe' : 'shop.offer.buy', { price });
  return (
    <View style={styles.checkout}>
      {outcome !== undefined && outcome !== 'purchased' && <OutcomeNotice outcome={outcome} />}
      <Button
        label={outcome === 'unconfirmed' ? t('shop.offer.confirm') : buyLabel}
        variant={variant}
        isLoading={isBuying}
        onPress={() => buy(itemId)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {isPass ? t(`shop.pass.terms.${store}`, { price }) : t('shop.offer.gameTerms')}
      </Text>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: spacing.sm, paddingBottom: spacing.xs },
});
