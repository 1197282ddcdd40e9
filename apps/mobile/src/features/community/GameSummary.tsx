import { getGame, resolveCustomRules } from '@card-table/engine';
import type { CustomGame } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { Avatar, colors, radii, spacing, Text } from '../../ui';
import { GameCover } from '../catalog/GameCover';
import { Fact } from '../catalog/GameFacts';
import { formatSeatCounts } from '../catalog/seatCounts';
import { describeDifferences } from '../game/describeDifferences';

export const COVER_SIZE = { width: 96, height: 68 };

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

interface GameSummaryProps {
  game: CustomGame;
  badges: ReactNode;
  /** The width to keep free after the name, for a control that lies over the card. */
  titleInset?: number;
  hasTeaser?: boolean;
}

/** A custom game's cover, name, base, author and player range. */
export function GameSummary(props: GameSummaryProps): ReactNode {
  const { game, badges, titleInset = 0, hasTeaser = true } = props;
  const { t } = useTranslation();
  const { name, author, base, range } = getGameLabels(t, game);
  const teaser = hasTeaser ? getTeaser(t, game) : '';

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <GameCover
          game={getGame(game.rules.baseGameId)}
          height={COVER_SIZE.height}
          style={styles.cover}
        />
        <View style={[styles.titles, { marginRight: titleInset }]}>
          <Text variant="title" style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('myGames.basedOn', { base })}
          </Text>
          <Fact icon={Users} label={t('catalog.playerRange', { range })} />
        </View>
      </View>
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
            style={styles.titles}
          >
            {author}
          </Text>
        </View>
        {badges}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'space-between', gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: COVER_SIZE.width, borderRadius: radii.control },
  titles: { flex: 1, gap: 2 },
  name: { fontSize: 18, lineHeight: 22 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  author: {
    flexGrow: 1,
    flexBasis: 80,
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
