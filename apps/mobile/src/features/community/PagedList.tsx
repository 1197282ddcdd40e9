import { createRange } from '@card-table/engine';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { Button, colors, SkeletonGroup, spacing, Text, useWindowLayout } from '../../ui';
import { ShrinkableList } from '../../ui/ShrinkableList';
import { LoadError, StaleBanner } from '../friends/ListStates';
import { useCardColumnCount } from '../myGames/useCardColumnCount';
import { GameCardSkeleton } from './GameCardSkeleton';
import type { PagedQuery } from './usePagedQuery';

const CELL_PADDING = spacing.md / 2;
const SKELETON_ROW_COUNT = 3;

interface PagedListProps<Entry> {
  query: PagedQuery<Entry>;
  getKey: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactElement;
  emptyState: ReactElement;
  /** Precedes a list that has entries. */
  header?: ReactNode;
}

function ListSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  return (
    <SkeletonGroup style={styles.grid}>
      {createRange(SKELETON_ROW_COUNT * columnCount).map((index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <GameCardSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}

function ListFooter({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (!query.isFetchNextPageError || query.isFetching) {
    return (
      <View style={styles.footer}>
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.accent} />
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textMuted" role="alert">
        {t('community.loadMoreFailed')}
      </Text>
      <Button
        label={t('common.retry')}
        variant="ghost"
        size="small"
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}

/** A list of cards with paging, pull to refresh and its loading, failed and stale states. */
export function PagedList<Entry>(props: PagedListProps<Entry>): ReactNode {
  const { query, getKey, renderEntry, emptyState, header } = props;
  const { sideMargin } = useWindowLayout();
  const columnCount = useCardColumnCount();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data: entries, error } = query;
  const refetch = (): void => void query.refetch();

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  // A refetch in flight is replaced, since the end of the list is reported only once.
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderPlaceholder(): ReactElement {
    if (entries) return emptyState;
    if (error && !query.isFetching) return <LoadError error={error} onRetry={refetch} />;
    return <ListSkeleton columnCount={columnCount} />;
  }

  const isStale = query.isRefetchError;
  const hasHeader = header !== undefined && Boolean(entries?.length);

  return (
    <View style={[styles.list, { marginHorizontal: -sideMargin }]}>
      <ShrinkableList
        data={entries}
        numColumns={columnCount}
        keyExtractor={getKey}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: sideMargin - CELL_PADDING,
          paddingBottom: spacing.xl,
        }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.raised}
            onRefresh={refreshList}
          />
        }
        ListHeaderComponent={
          <View style={(isStale || hasHeader) && styles.header}>
            {isStale && <StaleBanner onRetry={refetch} />}
            {hasHeader && header}
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={<ListFooter query={query} />}
        renderItem={({ item }) => <View style={styles.cell}>{renderEntry(item)}</View>}
        onEndReached={loadNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen's padding, so that cards scroll right up to its edge.
  list: { flex: 1, marginTop: -CELL_PADDING, marginBottom: -spacing.lg },
  header: { padding: CELL_PADDING, gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
});
