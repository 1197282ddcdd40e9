import { router } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, Panel } from '../../ui';
import { HistoryRow } from '../history/HistoryRow';
import { GLOBAL_SEASON_BOARD, useOwnRank } from '../leaderboards/useLeaderboard';
import { StatisticsRow } from '../statistics/StatisticsRow';
import { AchievementsRow } from './AchievementsRow';

export function ProgressLinks(): ReactNode {
  const { t } = useTranslation();
  const rank = useOwnRank(GLOBAL_SEASON_BOARD).data?.entry?.rank;

  return (
    <Panel style={styles.panel}>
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
      <AchievementsRow />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1 } });
