import type { Game } from '@card-table/engine';
import { PASS_ITEM_ID } from '@card-table/protocol';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { Button, ListRow, Panel, spacing, useWindowLayout } from '../../ui';
import { Checkout } from './Checkout';
import { GameOfferCover } from './GameOfferCover';
import { OfferOption } from './OfferOption';
import { PassBenefits } from './PassBenefits';
import { PurchaseLayout } from './PurchaseLayout';
import { AvailabilityNotice } from './StoreNotice';
import { useEntitlements } from './useEntitlements';
import { usePrices } from './usePrices';
import { usePurchase } from './usePurchase';

interface GameOfferScreenProps {
  game: Game;
  onUnlocked?: () => void;
}

/** Offers one premium game, or the pass that includes it. */
export function GameOfferScreen({ game, onUnlocked }: GameOfferScreenProps): ReactNode {
  const { t } = useTranslation();
  const prices = usePrices();
  const purchase = usePurchase(onUnlocked);
  const { hasItem, hasPass } = useEntitlements();
  const [isPassSelected, setIsPassSelected] = useState(false);
  const { isTablet } = useWindowLayout();
  const { name } = getGameText(game.id);
  const isOwned = hasItem(game.id);
  const itemId = isPassSelected && !hasPass ? PASS_ITEM_ID : game.id;

  const options = (
    <View role="radiogroup" aria-label={t('shop.offer.label', { game: name })} style={styles.list}>
      <OfferOption
        title={t('shop.offer.game', { game: name })}
        detail={t('shop.offer.gameDetail')}
        price={prices.getPrice(game.id)}
        isSelected={!isPassSelected}
        onPress={() => setIsPassSelected(false)}
      />
      <OfferOption
        title={t('shop.pass.name')}
        detail={t('shop.offer.passDetail')}
        price={prices.getPrice(PASS_ITEM_ID)}
        isMonthly
        isSelected={isPassSelected}
        onPress={() => setIsPassSelected(true)}
      />
      {isTablet && (
        <Panel title={t('shop.offer.passIncludes')}>
          <PassBenefits />
        </Panel>
      )}
    </View>
  );
  const status = (
    <Panel>
      <ListRow
        icon={isOwned ? CircleCheck : Crown}
        label={t(isOwned ? 'shop.games.owned' : 'shop.games.included')}
        description={t(isOwned ? 'shop.offer.owned' : 'shop.offer.included')}
      />
    </Panel>
  );
  const playButton = (
    <Button
      label={t('shop.offer.play', { game: name })}
      onPress={() => router.dismissTo(`/games/${game.id}`)}
    />
  );

  return (
    <PurchaseLayout
      itemIds={[game.id, PASS_ITEM_ID]}
      onUnlocked={onUnlocked}
      cover={<GameOfferCover game={game} />}
      offer={isOwned || hasPass ? status : options}
      checkout={
        <>
          {(isOwned || hasPass) && playButton}
          {!isOwned && <AvailabilityNotice prices={prices} />}
          {!isOwned && (
            <Checkout
              itemId={itemId}
              prices={prices}
              purchase={purchase}
              variant={hasPass ? 'secondary' : 'primary'}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
