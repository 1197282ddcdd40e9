import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { Avatar, Text, colors, spacing, useWindowLayout } from '../../../ui';
import type { Side } from '../text/playerNames';
import { ScrollingRows } from './ScrollingRows';

interface ScoreRow {
  label: ReactNode;
  /** Indexed by side. */
  cells: string[];
}

interface ScoreTableProps {
  sides: Side[];
  rows: ScoreRow[];
  /** Stays in view above the total while the rows scroll. */
  subtotal?: ScoreRow;
  total: ScoreRow;
  leadingSideIndexes: readonly number[];
  /** The label column's share of the width, where each side's is 1. */
  labelFlex: number;
  /** Beyond this height the rows scroll, between the names and the totals. */
  maxRowsHeight?: number;
}

// Widths of a side's column at the default text size.
const MIN_REGULAR_COLUMN_WIDTH = 40;
const MIN_FULL_NAME_WIDTH = 52;
const MIN_SCALED_NAME_WIDTH = 60;
const MIN_LABEL_WIDTH = 42;
const MIN_ONE_LINE_NAME_WIDTH = 27;
const AVATAR_SIZE = 26;
const SMALL_AVATAR_SIZE = 22;

/** A row is read as one element, away from the headings, so each number names its side. */
function getCellLabel(sideName: string, cell = ''): string | undefined {
  return cell === '' ? undefined : `${sideName} ${cell}`;
}

/** The names of very narrow columns alternate between two lines, each two columns wide. */
function getNameStyle(cellWidth: number, columnIndex: number): TextStyle | null {
  if (cellWidth >= MIN_ONE_LINE_NAME_WIDTH) return null;
  const width = 2 * cellWidth;
  return { width, maxWidth: width, marginTop: (columnIndex % 2) * spacing.md };
}

export function ScoreTable(props: ScoreTableProps): ReactNode {
  const { sides, rows, subtotal, total, leadingSideIndexes, labelFlex } = props;
  const { contentWidth, fontScale } = useWindowLayout();
  const [width, setWidth] = useState(contentWidth);
  const labelWidth = Math.max(MIN_LABEL_WIDTH, (width * labelFlex) / (sides.length + labelFlex));
  const cellWidth = (width - labelWidth) / sides.length;
  const columnWidth = cellWidth / fontScale;
  const isRegularSize = columnWidth >= MIN_REGULAR_COLUMN_WIDTH;
  const variants = isRegularSize
    ? ({ regular: 'body', strong: 'bodyStrong', total: 'heading' } as const)
    : ({ regular: 'caption', strong: 'captionStrong', total: 'captionStrong' } as const);
  const labelStyle = [styles.label, { width: labelWidth }];

  const renderRow = (row: ScoreRow, key?: number): ReactNode => {
    const isTotal = row === total;
    const rowVariant = row === subtotal ? variants.strong : variants.regular;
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
            allowFontScaling={isRegularSize}
            style={styles.cell}
          >
            {row.cells[sideIndex]}
          </Text>
        ))}
      </View>
    );
  };

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.table}>
      <View style={styles.row}>
        <View style={labelStyle} />
        {sides.map(({ sideIndex, name, shortName, avatarIds }, columnIndex) => (
          <View key={sideIndex} accessible aria-label={name} style={styles.heading}>
            <View style={styles.avatars}>
              {avatarIds.map((avatarId, index) => (
                <View key={index} style={index > 0 && styles.overlapping}>
                  <Avatar
                    avatarId={avatarId}
                    size={isRegularSize ? AVATAR_SIZE : Math.min(SMALL_AVATAR_SIZE, cellWidth)}
                  />
                </View>
              ))}
            </View>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              allowFontScaling={columnWidth >= MIN_SCALED_NAME_WIDTH}
              align="center"
              style={[!isRegularSize && styles.tinyName, getNameStyle(cellWidth, columnIndex)]}
            >
              {columnWidth >= MIN_FULL_NAME_WIDTH ? name : shortName}
            </Text>
          </View>
        ))}
      </View>
      <ScrollingRows maxHeight={props.maxRowsHeight}>{rows.map(renderRow)}</ScrollingRows>
      {subtotal && renderRow(subtotal)}
      {renderRow(total)}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  totalRow: {
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
  },
  label: { alignItems: 'flex-start', gap: 2 },
  cell: { flex: 1, marginHorizontal: 1 },
  heading: { flex: 1, alignItems: 'center', alignSelf: 'flex-start', gap: 2 },
  avatars: { flexDirection: 'row' },
  overlapping: { marginLeft: -spacing.sm },
  tinyName: { fontSize: 11 },
});
