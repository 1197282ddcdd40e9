import { getItem } from '@card-table/engine';
import {
  getQuestState,
  isQuestClaimable,
  listPreviousQuests,
  listWeeklyQuests,
  type Quest,
  type Reward,
} from '@card-table/progression';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { decorations } from '../../../generated';
import { Badge, Panel, showToast, spacing, Text, useFeedback } from '../../ui';
import { ClaimButton } from './ClaimButton';
import { getRemainingMs, usePlayerClock } from './playerClock';
import { describeGoal, formatTimeLeft } from './progressText';
import { QuestCount, QuestRow } from './QuestRow';
import { claimQuest } from './recordActivity';
import { RewardDialog } from './RewardDialog';
import { hasReachedTier } from './TierGain';
import { hasUnlocks } from './Unlocks';
import { useProgress } from './useProgress';

function QuestStatus({ quest, onClaim }: { quest: Quest; onClaim: () => void }): ReactNode {
  const { t } = useTranslation();
  const progress = useProgress();
  const { count, isClaimed } = getQuestState(progress, quest);
  if (isClaimed) return <Badge label={t('progress.quests.claimed')} tone="success" icon={Check} />;
  if (isQuestClaimable(progress, quest)) return <ClaimButton quest={quest} onPress={onClaim} />;
  return <QuestCount count={count} target={quest.goal.target} />;
}

/** This week's three quests, and any of last week's that are still to be claimed. */
export function QuestPanel(): ReactNode {
  const { t } = useTranslation();
  const { triggerHaptic } = useFeedback();
  const progress = useProgress();
  const clock = usePlayerClock();
  const [claim, setClaim] = useState<{ quest: Quest; reward: Reward } | null>(null);

  const quests = listWeeklyQuests(clock.today);
  const unclaimedQuests = listPreviousQuests(clock.today).filter((quest) =>
    isQuestClaimable(progress, quest),
  );

  function handleClaim(quest: Quest): void {
    const result = claimQuest(quest.id);
    if (!result.isApplied) return;
    const { reward } = result;
    if (hasUnlocks(reward) || hasReachedTier(reward)) {
      setClaim({ quest, reward });
      return;
    }
    triggerHaptic('win');
    showToast({ message: t('progress.xpGained', { xp: reward.xp }), tone: 'success' });
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <Text variant="bodyStrong" role="heading" style={styles.title}>
          {t('progress.quests.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatTimeLeft(t, getRemainingMs(clock, getItem(quests, 0).endDate))}
        </Text>
      </View>
      {[...quests, ...unclaimedQuests].map((quest) => (
        <QuestRow
          key={quest.id}
          goal={quest.goal}
          note={quests.includes(quest) ? undefined : t('progress.quests.lastWeek')}
        >
          <QuestStatus quest={quest} onClaim={() => handleClaim(quest)} />
        </QuestRow>
      ))}
      {claim && (
        <RewardDialog
          isRevealed
          title={t('progress.quests.complete')}
          subtitle={describeGoal(t, claim.quest.goal)}
          reward={claim.reward}
          renderPicture={(size) => (
            <Image source={decorations.trophy} style={{ width: size, height: size }} />
          )}
          onClose={() => setClaim(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'space-between', gap: 0, paddingBottom: 6 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
