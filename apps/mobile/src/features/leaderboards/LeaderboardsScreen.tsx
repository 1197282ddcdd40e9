import { LEADERBOARD_SCOPES, SEASON_BOARD_ID } from '@card-table/protocol';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { useAccount } from '../../state';
import {
  IconButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
  spacing,
  useWindowLayout,
} from '../../ui';
import { SignInPrompt } from '../account/SignInPrompt';
import { BoardPicker } from './BoardPicker';
import { Leaderboard } from './Leaderboard';
import { RulesSheet } from './RulesSheet';
import { GLOBAL_SEASON_BOARD } from './useLeaderboard';

export function LeaderboardsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const isGuest = useAccount() === null;
  const [{ boardId, scope }, setSelection] = useState(GLOBAL_SEASON_BOARD);
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const period =
    boardId === SEASON_BOARD_ID
      ? t('leaderboards.seasonPeriod')
      : t('leaderboards.gamePeriod', { game: getGameText(boardId).name });

  const header = (
    <ScreenHeader
      title={t('leaderboards.title')}
      subtitle={isGuest ? undefined : period}
      right={
        <IconButton
          icon={Info}
          accessibilityLabel={t('leaderboards.rules.title')}
          onPress={() => setAreRulesOpen(true)}
        />
      }
    />
  );
  return (
    <Screen header={header} isScrollable={isGuest}>
      {isGuest ? (
        <SignInPrompt
          title={t('leaderboards.guest.title')}
          message={t('leaderboards.guest.message')}
        />
      ) : (
        <View style={[styles.column, isWide && styles.columns]}>
          <View style={[styles.controls, isWide && styles.sidebar]}>
            <SegmentedControl
              kind="tabs"
              accessibilityLabel={t('leaderboards.scopeLabel')}
              options={LEADERBOARD_SCOPES.map((value) => ({
                value,
                label: t(`leaderboards.scopes.${value}`),
              }))}
              value={scope}
              onChange={(value) => setSelection({ boardId, scope: value })}
            />
            <BoardPicker
              boardId={boardId}
              onChange={(value) => setSelection({ boardId: value, scope })}
            />
          </View>
          <View style={styles.column}>
            <Leaderboard key={`${boardId}/${scope}`} boardId={boardId} scope={scope} />
          </View>
        </View>
      )}
      <RulesSheet isVisible={areRulesOpen} onClose={() => setAreRulesOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.lg },
  controls: { gap: spacing.sm },
  sidebar: { width: '38%' },
});
