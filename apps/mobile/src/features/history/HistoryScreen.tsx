import type { PastMatch } from '@card-table/protocol';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { soloHistoryStore } from '../../state/soloHistory';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  SegmentedControl,
  colors,
  sizes,
  spacing,
} from '../../ui';
import { ShrinkableList } from '../../ui/ShrinkableList';
import { LoadError, PlayerListSkeleton, StaleBanner } from '../friends/ListStates';
import { PastMatchRow } from './PastMatchRow';
import { useOnlineHistory } from './useOnlineHistory';

const SOURCES = ['online', 'solo'] as const;
type Source = (typeof SOURCES)[number];

interface MatchListProps {
  source: Source;
  matches: readonly PastMatch[];
  isLoadingMore?: boolean;
  onEndReached?: () => void;
}

function MatchList({ source, matches, isLoadingMore, onEndReached }: MatchListProps): ReactNode {
  const { t } = useTranslation();
  if (matches.length === 0) {
    return (
      <EmptyState
        illustration="table"
        title={t(`history.empty.${source}`)}
        message={t('history.empty.message')}
        action={{ label: t('history.empty.action'), onPress: () => router.dismissTo('/catalog') }}
      />
    );
  }
  return (
    <ShrinkableList
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PastMatchRow match={item} />}
      onEndReached={onEndReached}
      ListFooterComponent={isLoadingMore ? <ActivityIndicator color={colors.accent} /> : null}
    />
  );
}

function OnlineMatches(): ReactNode {
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchingNextPage } =
    useOnlineHistory();
  const retry = (): void => void refetch();
  if (!data) return error ? <LoadError error={error} onRetry={retry} /> : <PlayerListSkeleton />;
  return (
    <>
      {error && <StaleBanner onRetry={retry} />}
      <MatchList
        source="online"
        matches={data.pages.flatMap((page) => page.matches)}
        isLoadingMore={isFetchingNextPage}
        onEndReached={() => hasNextPage && !isFetchingNextPage && void fetchNextPage()}
      />
    </>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const soloMatches = soloHistoryStore.state.matches;
  const [source, setSource] = useState<Source>(soloMatches.length > 0 ? 'solo' : 'online');
  return (
    <Screen
      isScrollable={false}
      maxContentWidth={sizes.columnWidth}
      header={<ScreenHeader title={t('history.title')} />}
    >
      <View style={styles.content}>
        <SegmentedControl
          kind="tabs"
          accessibilityLabel={t('history.title')}
          options={SOURCES.map((value) => ({ value, label: t(`history.sources.${value}`) }))}
          value={source}
          onChange={setSource}
        />
        {source === 'online' ? (
          <OnlineMatches />
        ) : (
          <MatchList source="solo" matches={soloMatches} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: spacing.md } });
