import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@card-table/progression';
import type { MatchSummary, StatisticsResponse } from '@card-table/protocol';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Screen, ScreenHeader, spacing, Text } from '../../ui';
import { usePlayerClock } from '../progress/playerClock';
import { openShop } from '../shop/shopNavigation';
import { StatisticsReport } from './StatisticsReport';

/** The wins and matches of each week of the example. */
const EXAMPLE_WEEKS = [
  [1, 4],
  [2, 6],
  [2, 5],
  [4, 9],
  [3, 7],
  [5, 10],
  [4, 6],
  [6, 11],
  [5, 8],
  [8, 12],
  [7, 10],
  [9, 12],
] as const;

function createExample(today: LocalDate): StatisticsResponse {
  const weeks = EXAMPLE_WEEKS.map(([winCount, matchCount], index) => {
    const dayCount = (index + 1 - EXAMPLE_WEEKS.length) * DAYS_PER_WEEK;
    return { startDate: addDays(getWeekStart(today), dayCount), winCount, matchCount };
  });
  const overall: MatchSummary = {
    matchCount: 100,
    winCount: 56,
    drawCount: 0,
    currentStreak: 4,
    bestStreak: 7,
    weeks,
  };
  const games = [
    { ...overall, gameId: 'belote', matchCount: 48, winCount: 31 },
    { ...overall, gameId: 'hearts', matchCount: 32, winCount: 14, bestStreak: 3 },
    { ...overall, gameId: 'rummy', matchCount: 20, winCount: 11, bestStreak: 4 },
  ];
  return { overall, games };
}

/** Shows a labelled example, since the server gives a player's figures only with the pass. */
export function LockedStatistics(): ReactNode {
  const { t } = useTranslation();
  const { today } = usePlayerClock();
  return (
    <Screen
      header={<ScreenHeader title={t('statistics.title')} />}
      footer={
        <Button icon={Crown} label={t('statistics.locked.action')} onPress={() => openShop()} />
      }
    >
      <View style={styles.introduction}>
        <Text variant="display" role="heading" align="center">
          {t('statistics.locked.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('statistics.locked.message')}
        </Text>
        <Badge label={t('statistics.locked.example')} />
      </View>
      <View aria-hidden style={styles.example}>
        <StatisticsReport {...createExample(today)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm },
  example: { opacity: 0.6, pointerEvents: 'none' },
});
