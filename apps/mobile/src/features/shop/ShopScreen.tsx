import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl, TabHeader } from '../../ui';
import { Collection } from '../collection/Collection';
import { RestoreButton } from './RestoreButton';
import { StoreSection } from './StoreSection';

const SEGMENTS = ['store', 'collection'] as const;

/** `/shop?segment=collection` opens the collection. */
export function ShopScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = params.segment === 'collection' ? 'collection' : 'store';

  return (
    <Screen
      hasTabBar
      header={
        <TabHeader title={t('shop.title')}>
          <RestoreButton />
        </TabHeader>
      }
    >
      <SegmentedControl
        kind="tabs"
        accessibilityLabel={t('shop.segments.label')}
        options={SEGMENTS.map((value) => ({ value, label: t(`shop.segments.${value}`) }))}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
      />
      {segment === 'store' ? <StoreSection /> : <Collection />}
    </Screen>
  );
}
