import {
  countWhere,
  type MatchView,
  type Message,
  type RoundResult,
  type ScoreItem,
} from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text, spacing } from '../../../ui';
import { formatNumber, formatSignedNumber } from '../text/formatMessage';
import { MessageText, SmallCards, useMessageContext } from '../text/MessageText';
import { listSides, type Side } from '../text/playerNames';
import { MAT_FONT_SCALE } from '../text/textScale';
import { RowLabel, listLeaders } from './ScoreSheet';
import { ScoreTable } from './ScoreTable';
import { ScrollingRows } from './ScrollingRows';

const MAX_COLUMN_COUNT = 5;
const LABEL_FLEX = 2.1;
const AVATAR_SIZE = 28;
const NUMBER_WIDTH = 44;

/** Sides get a line each where columns would not fit, or would be mostly blank. */
function isListedBySide({ items, points }: RoundResult): boolean {
  const isOneSided = ({ values }: ScoreItem): boolean =>
    countWhere(values, (value) => value !== null) === 1;
  if (points.length > MAX_COLUMN_COUNT) return true;
  const isEverySideListed = points.every((_points, side) =>
    items.some(({ values }) => values[side] !== null),
  );
  return points.length > 2 && isEverySideListed && items.every(isOneSided);
}

interface RoundScoreProps {
  view: MatchView;
  result: RoundResult;
}

function ItemLabel({ label, isStrong }: { label: Message; isStrong?: boolean }): ReactNode {
  const { game } = useMessageContext();
  return (
    <>
      <MessageText
        message={label}
        variant={isStrong ? 'bodyStrong' : 'caption'}
        color={isStrong ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={MAT_FONT_SCALE}
        style={styles.itemText}
      />
      {label.cards && <SmallCards cards={label.cards} deckStyle={game.catalog.deckStyle} />}
    </>
  );
}

function SideLine({ view, result, side }: RoundScoreProps & { side: Side }): ReactNode {
  const { sideIndex, name, avatarIds } = side;
  const items = result.items.filter((item) => item.values[sideIndex] !== null);
  // A lone line about the side's own cards names the side already.
  const ownItem = items.length === 1 && items[0]?.label.seatIndex === sideIndex && items[0];
  return (
    <View accessible style={styles.side}>
      <View style={styles.sideLine}>
        <Avatar avatarId={avatarIds[0] ?? 'robot'} size={AVATAR_SIZE} />
        <View style={styles.itemLabel}>
          {ownItem ? (
            <ItemLabel label={ownItem.label} isStrong />
          ) : (
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
          )}
        </View>
        <Text isTabular align="right" style={styles.number}>
          {formatSignedNumber(result.points[sideIndex] ?? 0)}
        </Text>
        <Text
          variant="heading"
          color={listLeaders(view).includes(sideIndex) ? 'accent' : 'textPrimary'}
          isTabular
          align="right"
          style={styles.number}
        >
          {formatNumber(view.scores[sideIndex] ?? 0)}
        </Text>
      </View>
      {!ownItem &&
        items.map(({ label, values }, index) => (
          <View key={index} style={styles.item}>
            <View style={styles.itemLabel}>
              <ItemLabel label={label} />
            </View>
            {items.length > 1 && (
              <View style={styles.itemValue}>
                <RowLabel>{formatNumber(values[sideIndex] ?? 0)}</RowLabel>
              </View>
            )}
          </View>
        ))}
    </View>
  );
}

/** One round's itemized score, and the totals after it. */
export function RoundScore({ view, result }: RoundScoreProps): ReactNode {
  const { t, game, players, seatIndex } = useMessageContext();
  const sides = listSides(t, players, { seatIndex, sideCount: view.scores.length });

  if (isListedBySide(result)) {
    return (
      <>
        <View style={[styles.sideLine, styles.columnNames]}>
          <RowLabel>{t('table.scores.roundColumn', { context: game.id })}</RowLabel>
          <Text variant="caption" color="textSecondary" align="right" style={styles.number}>
            {t('table.scores.total')}
          </Text>
        </View>
        <ScrollingRows>
          {sides.map((side) => (
            <SideLine key={side.sideIndex} view={view} result={result} side={side} />
          ))}
        </ScrollingRows>
      </>
    );
  }

  const itemRows = result.items.map(({ label, values }) => ({
    label: <ItemLabel label={label} />,
    cells: values.map((value) => (value === null ? '' : formatNumber(value))),
  }));
  const roundRow = {
    label: <Text variant="captionStrong">{t('table.scores.thisRound', { context: game.id })}</Text>,
    cells: result.points.map(formatSignedNumber),
  };
  return (
    <ScoreTable
      sides={sides}
      rows={itemRows}
      subtotal={roundRow}
      total={{
        label: <RowLabel>{t('table.scores.total')}</RowLabel>,
        cells: view.scores.map(formatNumber),
      }}
      leadingSideIndexes={listLeaders(view)}
      labelFlex={LABEL_FLEX}
    />
  );
}

const styles = StyleSheet.create({
  side: { gap: 2, paddingVertical: spacing.xs },
  sideLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columnNames: { justifyContent: 'flex-end' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: AVATAR_SIZE + spacing.sm,
    paddingRight: NUMBER_WIDTH + spacing.sm,
  },
  itemLabel: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  itemText: { flexGrow: 1 },
  itemValue: { minWidth: 24, alignItems: 'flex-end' },
  number: { minWidth: NUMBER_WIDTH },
});
