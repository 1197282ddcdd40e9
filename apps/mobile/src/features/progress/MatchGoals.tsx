import { isChallenge, type QuestAdvance, type Reward } from '@card-table/progression';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Panel } from '../../ui';
import { QuestCount, QuestRow } from './QuestRow';
import { Unlocks } from './Unlocks';

function AdvanceStatus({ quest, previousCount, count }: QuestAdvance): ReactNode {
  const { t } = useTranslation();
  const { target } = quest.goal;
  if (count < target)
    return <QuestCount count={count} previousCount={previousCount} target={target} />;
  if (!isChallenge(quest)) return <Badge label={t('progress.match.readyToClaim')} tone="accent" />;
  return <Badge label={t('progress.xpGained', { xp: quest.xp })} tone="success" icon={Check} />;
}

/** End of game's new badges and cosmetics, and the quests and challenges that the match advanced. */
export function MatchGoals({ reward }: { reward: Reward }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Unlocks reward={reward} />
      {reward.questAdvances.length > 0 && (
        <Panel title={t('progress.match.quests')} style={styles.panel}>
          {reward.questAdvances.map((advance) => {
            const { id, period, goal } = advance.quest;
            const note = period === 'weekly' ? undefined : t(`progress.challenge.${period}`);
            return (
              <QuestRow key={id} goal={goal} note={note}>
                <AdvanceStatus {...advance} />
              </QuestRow>
            );
          })}
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ panel: { gap: 0, paddingBottom: 6 } });
