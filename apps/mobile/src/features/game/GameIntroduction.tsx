import type { Game } from '@card-table/engine';
import type { TFunction } from 'i18next';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { Avatar, spacing, Text } from '../../ui';
import { Fact, GameFacts } from '../catalog/GameFacts';
import { formatSeatCounts } from '../catalog/seatCounts';
import { StatusBadge } from '../myGames/StatusBadge';
import { AccessBadge } from '../shop';
import { getSubjectName, type CustomSubject, type GameSubject } from './gameSubject';

const AVATAR_SIZE = 24;

function getByline(t: TFunction, { customGame, myGame }: CustomSubject): string {
  if (myGame) return t('gamePage.custom.byYou');
  if (!customGame.author) return t('gamePage.custom.byAnonymous');
  return t('gamePage.custom.byAuthor', { author: customGame.author.displayName });
}

function CustomFacts({ game, custom }: { game: Game; custom: CustomSubject }): ReactNode {
  const { t } = useTranslation();
  const { author } = custom.customGame;
  const range = formatSeatCounts(custom.rules.seatCounts);
  return (
    <>
      <View style={styles.facts}>
        <Fact icon={Users} label={t('catalog.playerRange', { range })} />
        <Fact icon={GitBranch} label={t('myGames.basedOn', { base: getGameText(game.id).name })} />
      </View>
      <View style={styles.byline}>
        {author && <Avatar avatarId={author.avatarId} size={AVATAR_SIZE} />}
        <Text color="textSecondary" style={styles.shrinking}>
          {getByline(t, custom)}
        </Text>
        {custom.myGame ? (
          <StatusBadge status={custom.myGame.status} />
        ) : (
          <AccessBadge game={game} isCommunityGame />
        )}
      </View>
    </>
  );
}

export function GameIntroduction(subject: GameSubject): ReactNode {
  const { game, custom } = subject;
  return (
    <View style={styles.introduction}>
      <View style={styles.titleRow}>
        <Text variant="display" role="heading" style={styles.shrinking}>
          {getSubjectName(subject)}
        </Text>
        {!custom && <AccessBadge game={game} />}
      </View>
      {custom ? (
        <CustomFacts game={game} custom={custom} />
      ) : (
        <>
          <GameFacts game={game} />
          <Text color="textSecondary" style={styles.tagline}>
            {getGameText(game.id).tagline}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  shrinking: { flexShrink: 1 },
  tagline: { marginTop: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
