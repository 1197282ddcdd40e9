import type { LeaderboardScope } from '@card-table/protocol';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Button, colors, EmptyState, spacing, useWindowLayout, type ButtonProps } from '../../ui';
import { ShrinkableList } from '../../ui/ShrinkableList';
import { LoadError, PlayerListSkeleton, StaleBanner } from '../friends/ListStates';
import { EntryRow } from './EntryRow';
import { PinnedRank } from './PinnedRank';
import { Podium, PODIUM_SIZE } from './Podium';
import { useLeaderboard, useOwnRank, type BoardSelection } from './useLeaderboard';

/** In a shorter window, the podium would leave no room for the list. */
const MIN_PODIUM_WINDOW_HEIGHT = 640;

/** Leads to where a board of `scope` gains players. */
function getBoardAction(
  t: TFunction,
  scope: LeaderboardScope,
): Pick<ButtonProps, 'label' | 'onPress'> {
  return {
    label: t(`leaderboards.empty.${scope}.action`),
    onPress: () => router.navigate(scope === 'friends' ? '/friends' : '/quick-match'),
  };
}

function EmptyBoard({ scope }: { scope: LeaderboardScope }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={scope === 'friends' ? 'friends' : 'table'}
      title={t(`leaderboards.empty.${scope}.title`)}
      message={t(`leaderboards.empty.${scope}.message`)}
      action={getBoardAction(t, scope)}
    />
  );
}

export function Leaderboard(selection: BoardSelection): ReactNode {
  const { t } = useTranslation();
  const hasPodium = useWindowLayout().height >= MIN_PODIUM_WINDOW_HEIGHT;
  const pages = useLeaderboard(selection);
  const ownRank = useOwnRank(selection);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data: entries, error } = pages;
  const ownId = ownRank.data?.entry?.player.id;

  function refresh(): void {
    setIsRefreshing(true);
    void Promise.all([pages.refetch(), ownRank.refetch()]).then(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (pages.hasNextPage && !pages.isFetchingNextPage) void pages.fetchNextPage();
  }

  if (!entries?.length) {
    return (
      <ScrollView contentContainerStyle={styles.state}>
        {entries && <EmptyBoard scope={selection.scope} />}
        {!entries &&
          (error ? <LoadError error={error} onRetry={refresh} /> : <PlayerListSkeleton />)}
      </ScrollView>
    );
  }

  const nextPageStatus = pages.isFetchNextPageError ? (
    <Button
      variant="ghost"
      size="small"
      label={t('leaderboards.moreFailed')}
      isLoading={pages.isFetching}
      onPress={loadNextPage}
    />
  ) : (
    pages.hasNextPage && (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    )
  );
  return (
    <>
      {pages.isRefetchError && <StaleBanner onRetry={refresh} />}
      <View style={styles.list}>
        <ShrinkableList
          testID="leaderboard"
          data={hasPodium ? entries.slice(PODIUM_SIZE) : entries}
          extraData={ownId}
          keyExtractor={({ player }) => player.id}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          refreshing={isRefreshing}
          onRefresh={refresh}
          onEndReached={pages.isFetchNextPageError ? undefined : loadNextPage}
          onEndReachedThreshold={1}
          ListHeaderComponent={hasPodium ? <Podium entries={entries} ownId={ownId} /> : null}
          ListFooterComponent={
            <>
              {nextPageStatus}
              {entries.length <= PODIUM_SIZE && (
                <Button variant="ghost" {...getBoardAction(t, selection.scope)} />
              )}
            </>
          }
          renderItem={({ item }) => (
            <EntryRow entry={item} isOwn={item.player.id === ownId} style={styles.row} />
          )}
        />
      </View>
      {ownRank.data && <PinnedRank entry={ownRank.data.entry} />}
    </>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  list: { flex: 1 },
  row: { marginBottom: spacing.xs },
  spinner: { padding: spacing.lg },
});
