import type { CommunityGame } from '@card-table/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { EmptyState } from '../../ui';
import { CommunityCard } from './CommunityCard';
import { refreshCommunityList, useCommunityGames } from './communityQueries';
import { CreateBanner, openMyGames } from './CreateBanner';
import { PagedList } from './PagedList';
import { ReportGameSheet } from './ReportGame';

const SEARCH_DELAY_MS = 250;

interface CommunityListProps {
  searchText: string;
  onClearSearch: () => void;
}

export function CommunityList({ searchText, onClearSearch }: CommunityListProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [settledText] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const query = useCommunityGames(settledText);
  const [reportedGame, setReportedGame] = useState<CommunityGame | null>(null);
  const isSearching = settledText !== '';

  // A tab stays mounted while the player withdraws or deletes a game on another screen.
  useFocusEffect(useCallback(() => refreshCommunityList(queryClient), [queryClient]));

  const emptyState = isSearching ? (
    <EmptyState
      illustration="search"
      title={t('community.noResults.title')}
      message={t('community.noResults.message')}
      action={{ label: t('community.noResults.action'), onPress: onClearSearch }}
    />
  ) : (
    <EmptyState
      illustration="table"
      title={t('community.empty.title')}
      message={t('community.empty.message')}
      action={{ label: t('community.empty.action'), onPress: openMyGames }}
    />
  );

  return (
    <>
      <PagedList
        key={settledText}
        query={query}
        getKey={(game) => game.id}
        header={isSearching ? undefined : <CreateBanner />}
        emptyState={emptyState}
        renderEntry={(game) => (
          <CommunityCard game={game} now={query.dataUpdatedAt} onReport={setReportedGame} />
        )}
      />
      {reportedGame && (
        <ReportGameSheet game={reportedGame} onClose={() => setReportedGame(null)} />
      )}
    </>
  );
}
