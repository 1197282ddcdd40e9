import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel, Text } from '../../ui';
import { GameRules } from '../game/GameRules';
import { HouseRulesSummary } from '../game/HouseRulesSummary';
import type { TableControls } from './lobby';

interface RulesPanelProps {
  controls: TableControls;
}

export function HouseRulesPanel({ controls: { game, table } }: RulesPanelProps): ReactNode {
  const { t } = useTranslation();
  const { houseRules, houseRuleSetName, customGame } = table;
  return (
    <>
      <Panel title={houseRuleSetName ?? t('setup.houseRules')} style={styles.panel}>
        <HouseRulesSummary game={game} options={houseRules} customRules={customGame?.rules} />
      </Panel>
      {customGame && customGame.notes !== '' && (
        <Panel title={t('gameNight.notes')}>
          <Text color="textSecondary">{customGame.notes}</Text>
        </Panel>
      )}
    </>
  );
}

export function GameRulesPanel({ controls: { game, table } }: RulesPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel title={t('lobby.rules')}>
      <GameRules game={game} customGame={table.customGame} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
});
