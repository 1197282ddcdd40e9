import {
  STATISTICS_MODES,
  type StatisticsMode,
  type StatisticsResponse,
} from '@card-table/protocol';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CACHED_QUERY_OPTIONS, useApi } from '../../api';
import { useAccount } from '../../state';
import {
  Button,
  Columns,
  EmptyState,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Skeleton,
  SkeletonGroup,
} from '../../ui';
import { openSignIn } from '../account/openSignIn';
import { SignInPrompt } from '../account/SignInPrompt';
import { LoadError, StaleBanner } from '../friends/ListStates';
import { useEntitlements } from '../shop/useEntitlements';
import { LockedStatistics } from './LockedStatistics';
import { StatisticsReport } from './StatisticsReport';

function ReportSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Columns
        left={
          <>
            <Skeleton height={154} />
            <Skeleton height={240} />
          </>
        }
        right={<Skeleton height={200} />}
      />
    </SkeletonGroup>
  );
}

function ModeStatistics({ mode }: { mode: StatisticsMode }): ReactNode {
  const { t } = useTranslation();
  const { request } = useApi();
  const { data, error, refetch } = useQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: ['statistics', mode],
    queryFn: () => request<StatisticsResponse>('GET', `/me/statistics?mode=${mode}`),
  });
  const retry = (): void => void refetch();

  if (!data) return error ? <LoadError error={error} onRetry={retry} /> : <ReportSkeleton />;
  return (
    <>
      {error && <StaleBanner onRetry={retry} />}
      {data.games.length > 0 ? (
        <StatisticsReport {...data} />
      ) : (
        <EmptyState
          illustration="table"
          title={t('statistics.empty.title')}
          message={t('statistics.empty.message')}
          action={{
            label: t('statistics.empty.action'),
            onPress: () => router.navigate('/catalog'),
          }}
        />
      )}
    </>
  );
}

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasPass } = useEntitlements();
  const isGuest = useAccount() === null;
  const [mode, setMode] = useState<StatisticsMode>('all');
  if (!hasPass) return <LockedStatistics />;

  return (
    <Screen header={<ScreenHeader title={t('statistics.title')} />}>
      <SegmentedControl
        kind="tabs"
        accessibilityLabel={t('statistics.modeLabel')}
        options={STATISTICS_MODES.map((value) => ({
          value,
          label: t(`statistics.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      {isGuest && mode === 'solo' ? (
        <SignInPrompt
          title={t('statistics.guestSolo.title')}
          message={t('statistics.guestSolo.message')}
        />
      ) : (
        <ModeStatistics mode={mode} />
      )}
      {isGuest && mode === 'all' && (
        <Button
          variant="ghost"
          size="small"
          label={t('statistics.guestNote')}
          onPress={openSignIn}
        />
      )}
    </Screen>
  );
}
