// The wins of the table's finished matches. Both forms are absent until there is one.
import type { TableView, TallyEntry } from '@card-table/protocol';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, colors, Panel, spacing, surfaceStyle, Text } from '../../ui';

const AVATAR_SIZES = { small: 28, regular: 32, large: 56 };
const CROWN_RATIO = 0.45;
const MAX_COLUMN_COUNT = 4;

interface TallyCellProps {
  entries: TallyEntry[];
  entry: TallyEntry;
  size: keyof typeof AVATAR_SIZES;
}

function listEntries({ isQuickMatch, tally }: TableView): TallyEntry[] {
  return isQuickMatch ? [] : tally.entries;
}

function TallyCell({ entries, entry: { player, winCount }, size }: TallyCellProps): ReactNode {
  const { t } = useTranslation();
  const isLeader = winCount > 0 && entries.every((other) => other.winCount <= winCount);
  const hasName = size !== 'small';
  const isLarge = size === 'large';
  const columnCount = Math.min(entries.length, MAX_COLUMN_COUNT);
  const crownSize = AVATAR_SIZES[size] * CROWN_RATIO;
  return (
    <View
      accessible
      accessibilityLabel={t('gameNight.tally.entry', { name: player.displayName, count: winCount })}
      style={[styles.cell, hasName && { width: `${100 / columnCount}%` }]}
    >
      <View style={styles.score}>
        <Avatar avatarId={player.avatarId} size={AVATAR_SIZES[size]} />
        {isLeader && (
          <View style={[styles.crown, { top: -crownSize / 2 }]}>
            <Crown size={crownSize} color={colors.accent} fill={colors.accent} />
          </View>
        )}
        <Text
          variant={isLarge ? 'display' : 'title'}
          color={isLeader ? 'accent' : 'textPrimary'}
          isTabular
        >
          {winCount}
        </Text>
      </View>
      {hasName && (
        <Text variant={isLarge ? 'bodyStrong' : 'caption'} color="textSecondary" numberOfLines={1}>
          {player.displayName}
        </Text>
      )}
    </View>
  );
}

interface TallyPanelProps {
  table: TableView;
  size?: 'regular' | 'large';
}

export function TallyPanel({ table, size = 'regular' }: TallyPanelProps): ReactNode {
  const { t } = useTranslation();
  const entries = listEntries(table);
  if (entries.length === 0) return null;
  return (
    <Panel
      title={t('gameNight.tally.title')}
      accessory={
        <Text variant="caption" color="textMuted">
          {t('gameNight.tally.matchCount', { count: table.tally.matchCount })}
        </Text>
      }
    >
      <View style={styles.cells}>
        {entries.map((entry) => (
          <TallyCell key={entry.player.id} {...{ entries, entry, size }} />
        ))}
      </View>
    </Panel>
  );
}

/** One line without names, for End of game, whose score sheet already names the avatars. */
export function TallyStrip({ table }: { table: TableView }): ReactNode {
  const { t } = useTranslation();
  const entries = listEntries(table);
  if (entries.length === 0) return null;
  return (
    <View style={styles.strip}>
      <Text variant="overline" color="textMuted" role="heading">
        {t('gameNight.tally.shortTitle')}
      </Text>
      <View style={styles.stripCells}>
        {entries.map((entry) => (
          <TallyCell key={entry.player.id} {...{ entries, entry }} size="small" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingTop: spacing.xs },
  cell: { alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  score: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  crown: { position: 'absolute', left: -spacing.xs, transform: [{ rotate: '-24deg' }] },
  strip: {
    ...surfaceStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  stripCells: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
  },
});
