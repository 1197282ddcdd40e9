import type { TableView, TallyEntry } from '@card-table/protocol';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, colors, Panel, sizes, spacing, Text } from '../../ui';

const AVATAR_SIZES = { regular: 32, large: 56 };
const MAX_COLUMN_COUNT = 4;

type TallySize = keyof typeof AVATAR_SIZES;

interface TallyCellProps {
  entry: TallyEntry;
  isLeader: boolean;
  size: TallySize;
  columnCount: number;
}

function TallyCell({ entry, isLeader, size, columnCount }: TallyCellProps): ReactNode {
  const { t } = useTranslation();
  const { player, winCount } = entry;
  const isLarge = size === 'large';
  return (
    <View
      accessible
      accessibilityLabel={t('gameNight.tally.entry', { name: player.displayName, count: winCount })}
      style={[styles.cell, { width: `${100 / columnCount}%` }]}
    >
      <View style={styles.score}>
        <View>
          <Avatar avatarId={player.avatarId} size={AVATAR_SIZES[size]} />
          {isLeader && (
            <View style={styles.crown}>
              <Crown size={sizes.smallIcon} color={colors.accent} fill={colors.accent} />
            </View>
          )}
        </View>
        <Text
          variant={isLarge ? 'display' : 'title'}
          color={isLeader ? 'accent' : 'textPrimary'}
          isTabular
        >
          {winCount}
        </Text>
      </View>
      <Text variant={isLarge ? 'bodyStrong' : 'caption'} color="textSecondary" numberOfLines={1}>
        {player.displayName}
      </Text>
    </View>
  );
}

interface TallyPanelProps {
  table: TableView;
  size?: TallySize;
}

/** The wins of the table's finished matches. Absent until there is one. */
export function TallyPanel({ table, size = 'regular' }: TallyPanelProps): ReactNode {
  const { t } = useTranslation();
  const { matchCount, entries } = table.tally;
  if (table.isQuickMatch || entries.length === 0) return null;
  const topWinCount = Math.max(...entries.map((entry) => entry.winCount));

  return (
    <Panel
      title={t('gameNight.tally.title')}
      accessory={
        <Text variant="caption" color="textMuted">
          {t('gameNight.tally.matchCount', { count: matchCount })}
        </Text>
      }
    >
      <View style={styles.cells}>
        {entries.map((entry) => (
          <TallyCell
            key={entry.player.id}
            entry={entry}
            size={size}
            isLeader={entry.winCount > 0 && entry.winCount === topWinCount}
            columnCount={Math.min(entries.length, MAX_COLUMN_COUNT)}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingTop: spacing.xs },
  cell: { alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  score: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  crown: { position: 'absolute', top: -9, left: -5, transform: [{ rotate: '-24deg' }] },
});
