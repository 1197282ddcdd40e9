import {
  MAX_RANKED_MATCHES_PER_DAY,
  MAX_RANKED_MATCHES_PER_OPPONENT,
  RANKING_POINTS,
} from '@card-table/protocol';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedText, Panel, Sheet, spacing, Text } from '../../ui';
import { IconLine } from '../game/IconLine';

const OUTCOMES = ['win', 'draw', 'loss'] as const;

export function RulesSheet(props: { isVisible: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const limits = {
    total: MAX_RANKED_MATCHES_PER_DAY,
    perOpponent: MAX_RANKED_MATCHES_PER_OPPONENT,
  };
  return (
    <Sheet title={t('leaderboards.rules.title')} {...props}>
      <View style={styles.outcomes}>
        {OUTCOMES.map((outcome) => (
          <Panel key={outcome} style={styles.outcome}>
            <Text variant="display" color="accent" align="center">
              {t('leaderboards.rules.gain', { points: RANKING_POINTS[outcome] })}
            </Text>
            <FittedText variant="captionStrong" color="textSecondary" align="center">
              {t(`leaderboards.rules.outcomes.${outcome}`)}
            </FittedText>
          </Panel>
        ))}
      </View>
      <Panel>
        <IconLine icon={Users} iconColor="accent" text={t('leaderboards.rules.online')} />
        <IconLine icon={Clock} iconColor="accent" text={t('leaderboards.rules.limits', limits)} />
        <IconLine icon={DoorOpen} iconColor="accent" text={t('leaderboards.rules.leaving')} />
        <IconLine icon={Scale} iconColor="accent" text={t('leaderboards.rules.ties')} />
      </Panel>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outcomes: { flexDirection: 'row', gap: spacing.sm },
  outcome: { flex: 1, gap: 0, paddingHorizontal: spacing.xs },
});
