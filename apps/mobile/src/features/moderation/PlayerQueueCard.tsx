import { PLAYER_DECISIONS, type PlayerDecision, type ReportedPlayer } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showErrorToast } from '../../api';
import { ConfirmDialog, Panel, spacing, Text } from '../../ui';
import { PlayerRow } from '../friends/PlayerRow';
import { DecisionButtons } from './DecisionButtons';
import { useDecision } from './moderationQueries';
import { ReportList } from './ReportList';

function PlayerDecisions({ player, isOwn }: Pick<ReportedPlayer, 'player' | 'isOwn'>): ReactNode {
  const { t } = useTranslation();
  const name = player.displayName;
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, variables } = useDecision();

  function sendDecision(decision: PlayerDecision): void {
    setIsConfirming(false);
    const successMessage =
      decision === 'hide'
        ? t('moderation.hidePlayer.success', { name })
        : t('moderation.decisions.dismiss.success', { name });
    mutate(
      { subjectPath: `players/${player.id}`, decision, successMessage },
      { onError: showErrorToast },
    );
  }

  if (isOwn) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {t('moderation.ownReports')}
      </Text>
    );
  }

  return (
    <>
      <DecisionButtons
        decisions={PLAYER_DECISIONS}
        name={name}
        size="small"
        pendingDecision={isPending ? variables.decision : null}
        onPress={(decision) =>
          decision === 'hide' ? setIsConfirming(true) : sendDecision(decision)
        }
      />
      {isConfirming && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('moderation.hidePlayer.title', { name })}
          message={t('moderation.hidePlayer.message')}
          confirmLabel={t('moderation.hidePlayer.confirm')}
          onConfirm={() => sendDecision('hide')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PlayerQueueCard({ entry, now }: { entry: ReportedPlayer; now: number }): ReactNode {
  const { t } = useTranslation();
  const { player, isOwn, reportCount } = entry;
  const reports = entry.reports.map(({ reason, reportedName: name, ...report }) => ({
    ...report,
    label: t(`friends.report.reasons.${reason}`),
    detail: name === player.displayName ? undefined : t('moderation.reportedAs', { name }),
  }));

  return (
    <Panel style={styles.card}>
      <PlayerRow player={player} caption={t('moderation.reportCount', { count: reportCount })} />
      <ReportList reports={reports} reportCount={reportCount} now={now} />
      {/* The list recycles this card, and the key keeps a prompt from passing to another player. */}
      <PlayerDecisions key={player.id} player={player} isOwn={isOwn} />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: spacing.md, gap: spacing.md } });
