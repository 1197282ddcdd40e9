import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, SegmentedControl, TabHeader, useWindowLayout } from '../../ui';
import { Collection } from '../collection/Collection';
import { RestoreButton } from './RestoreButton';
import { StoreSection } from './StoreSection';

const SEGMENTS = ['store', 'collection'] as const;

/** `/shop?segment=collection` opens the collection. */
export function ShopScreen(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = params.segment === 'collection' ? 'collection' : 'store';

  const tabs = (
    <SegmentedControl
      kind="tabs"
      accessibilityLabel={t('shop.segments.label')}
      options={SEGMENTS.map((value) => ({ value, label: t(`shop.segments.${value}`) }))}
      value={segment}
      onChange={(value) => router.setParams({ segment: value })}
    />
  );
  const header = (
    <TabHeader title={t('shop.title')}>
      {isShort && <View style={styles.headerTabs}>{tabs}</View>}
      <RestoreButton />
    </TabHeader>
  );
  return (
    <Screen hasTabBar header={header}>
      {!isShort && tabs}
      {segment === 'store' ? <StoreSection /> : <Collection />}
    </Screen>
  );
}

const styles = StyleSheet.create({ headerTabs: { width: 240 } });
