import type { MatchView } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedText, spacing, surfaceStyle, Text, type ColorName } from '../../ui';
import { formatNumber } from '../table/text/formatMessage';
import { getStanding, type Standing } from './matchOutcome';

interface TileProps {
  value: string;
  label: string;
  color?: ColorName;
}

function Tile({ value, label, color }: TileProps): ReactNode {
  return (
    <View accessible style={styles.tile}>
      <Text variant="title" color={color} align="center">
        {value}
      </Text>
      <FittedText variant="caption" color="textMuted" align="center" maxLineCount={2}>
        {label}
      </FittedText>
    </View>
  );
}

function getMarginKey({ rank, margin }: Standing): 'ahead' | 'behind' | 'level' {
  if (margin === 0) return 'level';
  return rank === 1 ? 'ahead' : 'behind';
}

/** How the viewer's side did: its rank, its margin and the rounds that it won. */
export function StandingTiles({ view, gameId }: { view: MatchView; gameId: string }): ReactNode {
  const { t } = useTranslation();
  const standing = getStanding(view);
  const roundCount = view.roundPoints.length;

  return (
    <View style={styles.row}>
      <Tile
        value={t('result.rank', { count: standing.rank, ordinal: true })}
        label={t('result.rankOf', { count: view.scores.length })}
        color={standing.rank === 1 ? 'accent' : undefined}
      />
      <Tile value={formatNumber(standing.margin)} label={t(`result.${getMarginKey(standing)}`)} />
      {roundCount > 1 && (
        <Tile
          value={t('result.wonRounds', { wonCount: standing.wonRoundCount, count: roundCount })}
          label={t('result.wonRoundsLabel', { context: gameId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { ...surfaceStyle, flex: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
});
