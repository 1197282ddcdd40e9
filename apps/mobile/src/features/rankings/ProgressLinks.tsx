import { router } from 'expo-router';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Panel, showToast } from '../../ui';
import { HistoryRow } from '../history/HistoryRow';
import { GLOBAL_SEASON_BOARD, useOwnRank } from '../leaderboards/useLeaderboard';
import { StatisticsRow } from '../statistics/StatisticsRow';
import { usePlatformGames } from './usePlatformGames';

export function ProgressLinks(): ReactNode {
  const { t } = useTranslation();
  const platformGames = usePlatformGames();
  const rank = useOwnRank(GLOBAL_SEASON_BOARD).data?.entry?.rank;

  function reportFailure(): void {
    showToast({ message: t('leaderboards.achievementsFailed'), tone: 'danger' });
  }

  return (
    <Panel>
      <ListRow
        icon={Medal}
        label={t('leaderboards.title')}
        description={
          rank === undefined ? t('leaderboards.link') : t('leaderboards.linkRanked', { rank })
        }
        onPress={() => router.navigate('/leaderboards')}
      />
      <StatisticsRow />
      <HistoryRow />
      {platformGames && (
        <ListRow
          icon={Gamepad2}
          label={t('leaderboards.achievements')}
          onPress={() => void platformGames.showAchievements().catch(reportFailure)}
        />
      )}
    </Panel>
  );
}
