import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text, colors, spacing } from '../../../ui';
import type { Side } from '../text/playerNames';
import { ScrollingRows } from './ScrollingRows';

export interface ScoreRow {
  label: ReactNode;
  /** Indexed by side. */
  cells: string[];
  isStrong?: boolean;
}

interface ScoreTableProps {
  sides: Side[];
  rows: ScoreRow[];
  total: ScoreRow;
  leadingSideIndexes: readonly number[];
  /** The label column's share of the width, where each side's is 1. */
  labelFlex: number;
  /** Beyond this height the rows scroll, between the names and the totals. */
  maxRowsHeight?: number;
}

/** With more columns than this, labels included, the names and the numbers are set smaller. */
const MAX_REGULAR_COLUMN_COUNT = 6.5;
const AVATAR_SIZE = 26;

/** A row is read as one element, away from the headings, so each number names its side. */
function getCellLabel(sideName: string, cell = ''): string | undefined {
  return cell === '' ? undefined : `${sideName} ${cell}`;
}

export function ScoreTable(props: ScoreTableProps): ReactNode {
  const { sides, rows, total, leadingSideIndexes, labelFlex } = props;
  const isRegularSize = sides.length + labelFlex <= MAX_REGULAR_COLUMN_COUNT;
  const variants = isRegularSize
    ? ({ regular: 'body', strong: 'bodyStrong', total: 'heading' } as const)
    : ({ regular: 'caption', strong: 'captionStrong', total: 'captionStrong' } as const);
  const labelStyle = [styles.label, { flex: labelFlex }];

  const renderRow = (row: ScoreRow, key: number): ReactNode => {
    const isTotal = row === total;
    const rowVariant = row.isStrong ? variants.strong : variants.regular;
    return (
      <View key={key} accessible style={[styles.row, isTotal && styles.totalRow]}>
        <View style={labelStyle}>{row.label}</View>
        {sides.map(({ sideIndex, name }) => (
          <Text
            key={sideIndex}
            aria-label={getCellLabel(name, row.cells[sideIndex])}
            variant={isTotal ? variants.total : rowVariant}
            color={isTotal && leadingSideIndexes.includes(sideIndex) ? 'accent' : 'textPrimary'}
            align="center"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.cell}
          >
            {row.cells[sideIndex]}
          </Text>
        ))}
      </View>
    );
  };

  return (
    <View>
      <View style={styles.row}>
        <View style={labelStyle} />
        {sides.map(({ sideIndex, name, shortName, avatarIds }) => (
          <View key={sideIndex} accessible aria-label={name} style={styles.heading}>
            <View style={styles.avatars}>
              {avatarIds.map((avatarId, index) => (
                <View key={index} style={index > 0 && styles.overlapping}>
                  <Avatar
                    avatarId={avatarId}
                    size={isRegularSize ? AVATAR_SIZE : AVATAR_SIZE - 4}
                  />
                </View>
              ))}
            </View>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={!isRegularSize && styles.tinyName}
            >
              {isRegularSize ? name : shortName}
            </Text>
          </View>
        ))}
      </View>
      <ScrollingRows maxHeight={props.maxRowsHeight}>{rows.map(renderRow)}</ScrollingRows>
      {renderRow(total, rows.length)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  totalRow: {
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
  },
  label: { alignItems: 'flex-start', gap: 2 },
  cell: { flex: 1 },
  heading: { flex: 1, alignItems: 'center', gap: 2, overflow: 'hidden' },
  avatars: { flexDirection: 'row' },
  overlapping: { marginLeft: -spacing.sm },
  tinyName: { fontSize: 10 },
});
