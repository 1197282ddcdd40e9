import { getGame } from '@card-table/engine';
import type { CommunityGame } from '@card-table/protocol';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, sizes, spacing, surfaceStyle, Touchable } from '../../ui';
import { AccessBadge, useAccessLevel } from '../shop';
import { GameSummary, getGameLabels } from './GameSummary';
import { ReportButton } from './ReportGame';

const NEW_GAME_AGE_MS = 7 * 24 * 3_600_000;

interface CommunityCardProps {
  game: CommunityGame;
  now: number;
  onReport: (game: CommunityGame) => void;
}

export const CommunityCard = memo(function CommunityCard({
  game,
  now,
  onReport,
}: CommunityCardProps): ReactNode {
  const { t } = useTranslation();
  const access = { game: getGame(game.rules.baseGameId), isCommunityGame: !game.isOwn };
  const accessLevel = useAccessLevel(access);
  const isNew = now - Date.parse(game.publishedAt) < NEW_GAME_AGE_MS;

  const badges = (
    <>
      {isNew && <Badge label={t('community.badges.new')} />}
      {game.isOwn ? (
        <Badge label={t('community.badges.own')} tone="success" />
      ) : (
        <AccessBadge {...access} />
      )}
    </>
  );

  return (
    <View style={styles.container}>
      <Touchable
        accessibilityLabel={t('community.cardLabel', { ...getGameLabels(t, game) })}
        accessibilityHint={t(game.isOwn ? 'community.badges.own' : `shop.access.${accessLevel}`)}
        style={styles.card}
        onPress={() => router.navigate(`/custom/${game.id}`)}
      >
        <GameSummary game={game} badges={badges} nameInset={sizes.touchTarget - spacing.lg} />
      </Touchable>
      {!game.isOwn && (
        <View style={styles.report}>
          <ReportButton game={game} variant="plain" onReport={onReport} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { ...surfaceStyle, flexGrow: 1, padding: spacing.md },
  report: { position: 'absolute', top: 0, right: 0 },
});
