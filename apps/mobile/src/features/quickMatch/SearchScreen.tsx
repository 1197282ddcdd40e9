import { findGame } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isTransientError } from '../../api';
import { getGameText } from '../../i18n';
import {
  Button,
  getSizeClass,
  navigateBack,
  Panel,
  ScreenHeader,
  SplitScreen,
  Text,
  useWindowLayout,
  useScreenAwake,
} from '../../ui';
import { OfflineBanner } from '../lobby/OfflineBanner';
import { TableNotice } from '../online/TableNotice';
import { UpdateScreen } from '../update/UpdateScreen';
import { useRequiredUpdate } from '../update/useRequiredUpdate';
import { SearchStatus } from './SearchStatus';
import { SearchTable } from './SearchTable';
import { useSearch } from './useSearch';

/** Leaving this screen in any way cancels the search. A null `gameId` accepts any free game. */
export function SearchScreen({ gameId }: { gameId: string | null }): ReactNode {
  // A phone that locks stops polling, and so leaves the queue.
  useScreenAwake();
  const { t } = useTranslation();
  const isCompact = getSizeClass(useWindowLayout()) === 'compact';
  const { group, error } = useSearch(gameId);
  const update = useRequiredUpdate();
  const isOffline = error !== null;

  if (update) return <UpdateScreen {...update} />;
  if (error !== null && !isTransientError(error)) {
    return (
      <TableNotice
        illustration="error"
        title={t('quickMatch.failed')}
        message={getErrorMessage(error)}
      />
    );
  }

  const shownGameId = group?.gameId ?? gameId;
  const game = shownGameId === null ? null : findGame(shownGameId);
  const gameText = game && getGameText(game.id);
  const tip = isCompact ? undefined : gameText?.tips[0];

  function getSubtitle(): string {
    if (!gameText) return t('quickMatch.anyGame.title');
    if (gameId !== null) return gameText.name;
    return t('quickMatch.anyGame.likelyGame', { game: gameText.name });
  }

  return (
    <SplitScreen
      header={<ScreenHeader title={t('quickMatch.title')} subtitle={getSubtitle()} />}
      first={<SearchTable game={game} group={isOffline ? null : group} />}
      second={
        <>
          <SearchStatus group={group} isOffline={isOffline} />
          {tip !== undefined && !isOffline && (
            <Panel title={t('quickMatch.tip')}>
              <Text color="textSecondary">{tip}</Text>
            </Panel>
          )}
        </>
      }
      footer={
        <>
          {isOffline && <OfflineBanner />}
          <Button label={t('quickMatch.cancel')} variant="secondary" onPress={navigateBack} />
        </>
      }
    />
  );
}
