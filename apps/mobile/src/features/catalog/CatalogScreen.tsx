import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, SegmentedControl, spacing, useWindowLayout } from '../../ui';
import { CommunityList } from '../community/CommunityList';
import { CatalogHeader } from './CatalogHeader';
import { ClassicList } from './ClassicList';

const SEGMENTS = ['classic', 'community'] as const;
const WIDE_SEGMENTS_WIDTH = 300;

/** `/catalog?segment=community` opens the second segment. A search applies to both. */
export function CatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const isCommunity = useLocalSearchParams<{ segment?: string }>().segment === 'community';
  const [query, setQuery] = useState<string | null>(null);
  const GameList = isCommunity ? CommunityList : ClassicList;

  const header = (
    <View style={[styles.header, isWide && styles.wideHeader]}>
      <View style={isWide && styles.wideTitle}>
        <CatalogHeader
          query={query}
          searchLabel={t(isCommunity ? 'community.search' : 'catalog.search')}
          onChangeQuery={setQuery}
        />
      </View>
      <View style={isWide && styles.wideSegments}>
        <SegmentedControl
          kind="tabs"
          accessibilityLabel={t('community.segments.label')}
          options={SEGMENTS.map((value) => ({ value, label: t(`community.segments.${value}`) }))}
          value={isCommunity ? 'community' : 'classic'}
          onChange={(segment) => router.setParams({ segment })}
        />
      </View>
    </View>
  );

  return (
    <Screen hasTabBar hasFieldInHeader isScrollable={false} header={header}>
      <GameList searchText={query ?? ''} onClearSearch={() => setQuery(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  wideHeader: { flexDirection: 'row', alignItems: 'center' },
  wideTitle: { flex: 1 },
  wideSegments: { width: WIDE_SEGMENTS_WIDTH },
});
