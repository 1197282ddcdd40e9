import type { ModeratedGame } from '@card-table/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel, spacing, Touchable } from '../../ui';
import { GameSummary, getGameLabels } from '../community/GameSummary';
import { GameReports } from './GameReports';
import { QueueBadges } from './QueueBadges';
import { useGameDecisions } from './useGameDecisions';

/** The game's page lists more. */
const CARD_REPORT_COUNT = 3;

interface EntryProps {
  entry: ModeratedGame;
  now: number;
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
        <GameSummary game={game} badges={<QueueBadges entry={entry} now={now} />} hasChevron />
      </Touchable>
      <GameReports entry={entry} now={now} maxCount={CARD_REPORT_COUNT} />
      {/* The list recycles this card, and the key keeps a prompt from passing to another game. */}
      {entry.status !== 'pending' && <CardDecisions key={game.id} entry={entry} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md, gap: spacing.md },
});
