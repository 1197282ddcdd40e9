import type { Game } from '@card-table/engine';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, radii, Skeleton, spacing, Text } from '../../ui';
import { GameTileFrame, TILE_GAP, useTileGrid } from '../catalog/GameTile';
import { useCatalogGames } from '../catalog/useCatalogGames';
import { PassHero } from './PassHero';
import { openShop } from './shopNavigation';
import { AvailabilityNotice } from './StoreNotice';
import { useEntitlements } from './useEntitlements';
import { usePrices } from './usePrices';

const PRICE_SKELETON = { width: 52, height: 23, borderRadius: radii.pill };

export function StoreSection(): ReactNode {
  const { t } = useTranslation();
  const prices = usePrices();
  const { hasItem, hasPass } = useEntitlements();
  const { tileWidth } = useTileGrid();
  const games = useCatalogGames().filter(({ game }) => game.catalog.tier === 'premium');

  /** Returns null while the price loads. */
  function describeOffer({ id }: Game): ComponentProps<typeof Badge> | null {
    if (hasItem(id)) {
      return { label: t('shop.games.owned'), tone: 'success', icon: Check };
    }
    if (hasPass) return { label: t('shop.games.included'), tone: 'accent', icon: Crown };
    if (prices.status === 'loading') return null;
    const price = prices.getPrice(id);
    if (price === undefined) return { label: t('shop.access.locked'), icon: Lock };
    return { label: price, tone: 'accent' };
  }

  return (
    <>
      <AvailabilityNotice prices={prices} />
      <PassHero prices={prices} />
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          {t('shop.games.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('shop.games.subtitle')}
        </Text>
      </View>
      <View style={styles.grid}>
        {games.map(({ game, name }) => {
          const offer = describeOffer(game);
          return (
            <GameTileFrame
              key={game.id}
              game={game}
              name={name}
              width={tileWidth}
              accessibilityLabel={
                offer ? t('shop.games.tileLabel', { name, offer: offer.label }) : name
              }
              badge={offer ? <Badge {...offer} /> : <Skeleton {...PRICE_SKELETON} />}
              onPress={() => openShop(game.id)}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginTop: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
