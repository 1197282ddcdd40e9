import { resolveCustomRules } from '@card-table/engine';
import type { CustomGame } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { Avatar, colors, radii, spacing, Text } from '../../ui';
import { Fact } from '../catalog/GameFacts';
import { formatSeatCounts } from '../catalog/seatCounts';
import { describeDifferences } from '../game/describeDifferences';
import { CustomGameHeading, type CustomGameHeadingProps } from '../myGames/CustomGameHeading';

const AVATAR_SIZE = 24;
const ANONYMOUS_ICON_SIZE = 14;

interface GameLabels {
  name: string;
  author: string;
  base: string;
  range: string;
}

export function getGameLabels(t: TFunction, { name, author, rules }: CustomGame): GameLabels {
  const resolution = resolveCustomRules(rules);
  return {
    name,
    author: author?.displayName ?? t('community.anonymous'),
    base: getGameText(rules.baseGameId).name,
    range: formatSeatCounts(resolution.isValid ? resolution.rules.seatCounts : []),
  };
}

/** Returns the author's notes on one line, or without any, what the game changes. */
function getTeaser(t: TFunction, { notes, rules }: CustomGame): string {
  if (notes !== '') return notes.replace(/\n+/g, ' ');
  return describeDifferences(t, rules)
    .filter(({ value }) => value !== t('common.off'))
    .map(({ label, value }) => t('community.change', { label, value }))
    .join(' · ');
}

function AuthorAvatar({ author }: Pick<CustomGame, 'author'>): ReactNode {
  if (author) return <Avatar avatarId={author.avatarId} size={AVATAR_SIZE} />;
  return (
    <View style={styles.anonymous}>
      <UserRound size={ANONYMOUS_ICON_SIZE} color={colors.textMuted} />
    </View>
  );
}

interface GameSummaryProps extends Pick<CustomGameHeadingProps, 'nameInset' | 'hasChevron'> {
  game: CustomGame;
  badges: ReactNode;
  hasTeaser?: boolean;
}

/** A custom game's cover, name, base, author and player range. */
export function GameSummary(props: GameSummaryProps): ReactNode {
  const { game, badges, hasTeaser = true, ...headingProps } = props;
  const { t } = useTranslation();
  const { name, author, base, range } = getGameLabels(t, game);
  const teaser = hasTeaser ? getTeaser(t, game) : '';

  return (
    <View style={styles.summary}>
      <CustomGameHeading name={name} baseGameId={game.rules.baseGameId} {...headingProps}>
        <Text variant="caption" color="textMuted">
          {t('myGames.basedOn', { base })}
        </Text>
        <Fact icon={Users} label={t('catalog.playerRange', { range })} />
      </CustomGameHeading>
      {teaser !== '' && (
        <Text color="textSecondary" numberOfLines={2}>
          {teaser}
        </Text>
      )}
      <View style={styles.facts}>
        <View style={styles.author}>
          <AuthorAvatar author={game.author} />
          <Text
            variant="captionStrong"
            color="textSecondary"
            numberOfLines={1}
            style={styles.authorName}
          >
            {author}
          </Text>
        </View>
        <View style={styles.facts}>{badges}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'space-between', gap: 10 },
  authorName: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  author: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  anonymous: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
