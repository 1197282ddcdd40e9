import type { ModeratedGame } from '@card-table/protocol';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, colors, Panel, sizes, spacing, Touchable } from '../../ui';
import { Fact } from '../catalog/GameFacts';
import { COVER_SIZE, GameSummary, getGameLabels } from '../community/GameSummary';
import { formatAge } from '../invites/inviteText';
import { ReportList } from './ReportList';
import { useGameDecisions } from './useGameDecisions';

/** The game's page lists more. */
const CARD_REPORT_COUNT = 3;

interface EntryProps {
  entry: ModeratedGame;
  now: number;
}

export function StatusBadges({ entry, now }: EntryProps): ReactNode {
  const { t } = useTranslation();
  switch (entry.status) {
    case 'pending':
      return (
        <>
          <Fact icon={Clock} label={formatAge(entry.submittedAt, now)} />
          {entry.isUpdate && <Badge label={t('moderation.statuses.update')} tone="accent" />}
        </>
      );
    case 'published':
      return <Badge label={t('moderation.statuses.published')} tone="success" />;
    case 'hidden':
      return <Badge label={t('moderation.statuses.hidden')} tone="danger" icon={EyeOff} />;
  }
}

export function GameReports({
  entry,
  now,
  maxCount,
}: EntryProps & { maxCount?: number }): ReactNode {
  const { t } = useTranslation();
  const reports = entry.reports
    .slice(0, maxCount)
    .map((report) => ({ ...report, label: t(`community.report.reasons.${report.reason}`) }));
  return <ReportList reports={reports} reportCount={entry.reportCount} now={now} />;
}

function CardDecisions({ entry }: Pick<EntryProps, 'entry'>): ReactNode {
  const { buttons, prompt } = useGameDecisions(entry, { size: 'small' });
  return (
    <>
      {buttons}
      {prompt}
    </>
  );
}

/** A submitted game is decided on its page only, where its whole text and its rules show. */
export function GameQueueCard({ entry, now }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const { game } = entry;
  return (
    <Panel style={styles.card}>
      <Touchable
        accessibilityLabel={t('community.cardLabel', { ...getGameLabels(t, game) })}
        onPress={() => router.navigate(`/moderation/${game.id}?version=${game.version}`)}
      >
        <GameSummary
          game={game}
          badges={<StatusBadges entry={entry} now={now} />}
          titleInset={sizes.icon}
        />
        <View style={styles.chevron}>
          <ChevronRight size={sizes.icon} color={colors.textMuted} />
        </View>
      </Touchable>
      <GameReports entry={entry} now={now} maxCount={CARD_REPORT_COUNT} />
      {/* The list recycles this card, and the key keeps a prompt from passing to another game. */}
      {entry.status !== 'pending' && <CardDecisions key={game.id} entry={entry} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md, gap: spacing.md },
  chevron: { position: 'absolute', right: 0, height: COVER_SIZE.height, justifyContent: 'center' },
});
