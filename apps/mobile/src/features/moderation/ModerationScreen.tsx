import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader, SegmentedControl } from '../../ui';
import { PagedList } from '../community/PagedList';
import { GameQueueCard } from './GameQueueCard';
import { QUEUE_IDS, useGameQueue, usePlayerQueue, type QueueId } from './moderationQueries';
import { ModeratorGate } from './ModeratorGate';
import { PlayerQueueCard } from './PlayerQueueCard';

function EmptyQueue({
  queueId,
  onRefresh,
}: {
  queueId: QueueId;
  onRefresh: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={queueId === 'player-reports' ? 'friends' : 'table'}
      title={t(`moderation.queues.${queueId}.emptyTitle`)}
      message={t(`moderation.queues.${queueId}.emptyMessage`)}
      action={{ label: t('moderation.refresh'), variant: 'secondary', onPress: onRefresh }}
    />
  );
}

function GameQueue({ queueId }: { queueId: QueueId }): ReactNode {
  const query = useGameQueue(queueId);
  return (
    <PagedList
      query={query}
      getKey={({ game }) => game.id}
      emptyState={<EmptyQueue queueId={queueId} onRefresh={() => void query.refetch()} />}
      renderEntry={(entry) => <GameQueueCard entry={entry} now={query.dataUpdatedAt} />}
    />
  );
}

function PlayerQueue(): ReactNode {
  const query = usePlayerQueue();
  return (
    <PagedList
      query={query}
      getKey={({ player }) => player.id}
      emptyState={<EmptyQueue queueId="player-reports" onRefresh={() => void query.refetch()} />}
      renderEntry={(entry) => <PlayerQueueCard entry={entry} now={query.dataUpdatedAt} />}
    />
  );
}

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const [queueId, setQueueId] = useState<QueueId>('reviews');
  const subtitle = t(`moderation.queues.${queueId}.subtitle`);

  return (
    <ModeratorGate>
      <Screen
        isScrollable={false}
        header={<ScreenHeader title={t('moderation.title')} subtitle={subtitle} />}
      >
        <SegmentedControl
          kind="tabs"
          accessibilityLabel={t('moderation.tabsLabel')}
          options={QUEUE_IDS.map((id) => ({ value: id, label: t(`moderation.queues.${id}.tab`) }))}
          value={queueId}
          onChange={setQueueId}
        />
        {queueId === 'player-reports' ? (
          <PlayerQueue />
        ) : (
          <GameQueue key={queueId} queueId={queueId} />
        )}
      </Screen>
    </ModeratorGate>
  );
}
