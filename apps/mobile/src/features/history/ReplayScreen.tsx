import { createRange } from '@card-table/engine';
import { Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services';
import {
  BackButton,
  EmptyState,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  radii,
  spacing,
} from '../../ui';
import { LoadError } from '../friends/ListStates';
import { ReplayTable } from '../table';
import { listPastPlayers } from './pastPlayers';
import { ReplayControls } from './ReplayControls';
import { createReplaySession } from './replaySession';
import { useReplay, type Replay } from './useReplay';

// A drag of the slider must not swipe the screen away.
const SCREEN_OPTIONS = { gestureEnabled: false };
const SKELETON_HAND_COUNT = 4;

function ReplayPlayer({ timeline, seats }: Replay): ReactNode {
  const { t } = useTranslation();
  const { paceScale } = useServices().timing;
  const [session] = useState(() =>
    createReplaySession(timeline, listPastPlayers(t, seats), paceScale),
  );
  useFocusEffect(useCallback(() => session.pause, [session]));
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ReplayTable
        session={session}
        dealtHandSize={timeline.dealtHandSize}
        left={<BackButton variant="onMat" />}
        controls={<ReplayControls session={session} timeline={timeline} />}
      />
    </>
  );
}

function ReplaySkeleton(): ReactNode {
  return (
    <SkeletonGroup style={{ gap: spacing.sm }}>
      {createRange(SKELETON_HAND_COUNT).map((index) => (
        <Skeleton key={index} width="100%" height={112} borderRadius={radii.tile} />
      ))}
    </SkeletonGroup>
  );
}

/** Plays back a finished match, solo or online, with every hand face up. */
export function ReplayScreen(): ReactNode {
  const { t } = useTranslation();
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const { data: replay, error, isPending, refetch } = useReplay(matchId);
  if (replay) return <ReplayPlayer {...replay} />;

  return (
    <Screen header={<ScreenHeader title={t('history.replay.title')} />}>
      {isPending && <ReplaySkeleton />}
      {error && <LoadError error={error} onRetry={() => void refetch()} />}
      {replay === null && (
        <EmptyState
          illustration="error"
          title={t('history.replay.unavailable.title')}
          message={t('history.replay.unavailable.message')}
        />
      )}
    </Screen>
  );
}
