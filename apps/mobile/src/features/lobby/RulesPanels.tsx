import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel } from '../../ui';
import { GameRules } from '../game/GameRules';
import { HouseRulesSummary } from '../game/HouseRulesSummary';
import type { Lobby } from './lobby';

export function HouseRulesPanel({ lobby }: { lobby: Lobby }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel title={t('setup.houseRules')} style={styles.panel}>
      <HouseRulesSummary game={lobby.game} options={lobby.table.houseRules} />
    </Panel>
  );
}

export function GameRulesPanel({ lobby }: { lobby: Lobby }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel title={t('lobby.rules')}>
      <GameRules game={lobby.game} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
});
