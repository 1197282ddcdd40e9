import type { CustomGame, ModeratedGame } from '@card-table/protocol';
import { useLocalSearchParams } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '../../api';
import { getGameText } from '../../i18n';
import {
  Button,
  EmptyState,
  navigateBack,
  Panel,
  Screen,
  ScreenHeader,
  spacing,
  SplitScreen,
  Text,
} from '../../ui';
import { isSupportedGame } from '../community/communityQueries';
import { GameSummary } from '../community/GameSummary';
import { useStartTestMatch } from '../editor/useTestMatch';
import { GameLoadError, GamePageSkeleton, GameUnavailable } from '../game/GamePageStates';
import { IconLine } from '../game/IconLine';
import { RuleDifferences } from '../game/RuleDifferences';
import { GameReports } from './GameReports';
import { useModeratedGame } from './moderationQueries';
import { ModeratorGate } from './ModeratorGate';
import { QueueBadges } from './QueueBadges';
import { useGameDecisions } from './useGameDecisions';

function AuthorText({ notes, tips }: CustomGame): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {notes !== '' && (
        <Panel title={t('moderation.game.notes')}>
          <Text>{notes}</Text>
        </Panel>
      )}
      {tips.length > 0 && (
        <Panel title={t('moderation.game.tips')}>
          {tips.map((tip, index) => (
            <IconLine key={index} icon={Lightbulb} iconColor="accent" text={tip} />
          ))}
        </Panel>
      )}
    </>
  );
}

interface GameReviewProps {
  entry: ModeratedGame;
  now: number;
  onDecided: () => void;
}

function GameReview({ entry, now, onDecided }: GameReviewProps): ReactNode {
  const { t } = useTranslation();
  const startTestMatch = useStartTestMatch();
  const { buttons, prompt } = useGameDecisions(entry, { onDecided });
  const { game, reportCount } = entry;
  const base = getGameText(game.rules.baseGameId).name;
  const subtitle = t('moderation.game.subtitle', { version: game.version });

  return (
    <>
      <SplitScreen
        header={<ScreenHeader title={t('moderation.game.title')} subtitle={subtitle} />}
        first={
          <>
            <Panel>
              <GameSummary
                game={game}
                hasTeaser={false}
                badges={<QueueBadges entry={entry} now={now} />}
              />
              <Button
                label={t('moderation.game.testPlay')}
                icon={Bot}
                variant="secondary"
                size="small"
                style={styles.testPlay}
                onPress={() => startTestMatch(game)}
              />
            </Panel>
            {reportCount > 0 && (
              <Panel title={t('moderation.reportCount', { count: reportCount })}>
                <GameReports entry={entry} now={now} />
              </Panel>
            )}
            <AuthorText {...game} />
          </>
        }
        second={
          <Panel title={t('editor.preview.changesTitle', { base })}>
            <RuleDifferences customRules={game.rules} />
          </Panel>
        }
        footer={buttons}
      />
      {prompt}
    </>
  );
}

function GameGone(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('moderation.game.title')} />}>
      <EmptyState
        illustration="search"
        title={t('moderation.game.goneTitle')}
        message={t('moderation.game.goneMessage')}
        action={{ label: t('moderation.game.back'), onPress: navigateBack }}
      />
    </Screen>
  );
}

function GameLoader(): ReactNode {
  const { gameId, version } = useLocalSearchParams<{ gameId: string; version: string }>();
  // A rejected game is no longer served, and the page keeps it while it slides away.
  const [isLeaving, setIsLeaving] = useState(false);
  const query = useModeratedGame(gameId, Number(version));
  const { data: entry, error } = query;

  function leavePage(): void {
    setIsLeaving(true);
    navigateBack();
  }

  if (getErrorCode(error) === 'customGameNotFound' && !isLeaving) return <GameGone />;
  if (entry && !isSupportedGame(entry.game)) return <GameUnavailable reason="unsupported" />;
  if (entry) return <GameReview entry={entry} now={query.dataUpdatedAt} onDecided={leavePage} />;
  if (!error || query.isFetching) return <GamePageSkeleton />;
  return <GameLoadError error={error} onRetry={() => void query.refetch()} />;
}

export function ModeratedGameScreen(): ReactNode {
  return (
    <ModeratorGate>
      <GameLoader />
    </ModeratorGate>
  );
}

const styles = StyleSheet.create({ testPlay: { marginTop: spacing.xs } });
