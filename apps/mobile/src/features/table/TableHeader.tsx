import type { Message, RoundData } from '@card-table/engine';
import { dequal } from 'dequal/lite';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Menu from 'lucide-react-native/icons/menu';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, colors, sizes, spacing } from '../../ui';
import { EmojiButton } from './controls/EmojiBar';
import { LAYERS } from './layers';
import type { Rect } from './layout/geometry';
import { INLINE_HEADER_WIDTH } from './layout/layoutSeats';
import type { SheetId } from './sheets/TableSheet';
import { formatNumber } from './text/formatMessage';
import { MessageText, useMessageContext } from './text/MessageText';
import { listSides } from './text/playerNames';

const FACT_TEXT = { variant: 'caption', maxFontSizeMultiplier: 1.15 } as const;
const SINGLE_SEAT_CLEARANCE = 64;

type MatchFactProps = Pick<RoundData, 'scores' | 'roundIndex'> & { roundCount: number | null };

/** The scores of two teams, or else the round. */
function MatchFact({ scores, roundIndex, roundCount }: MatchFactProps): ReactNode {
  const { t, players, seatIndex } = useMessageContext();
  if (scores.length === 2 && players.length > 2) {
    return listSides(t, players, { seatIndex, sideCount: 2 }).map(({ sideIndex, name }) => (
      <Text key={sideIndex} {...FACT_TEXT}>
        {name}{' '}
        <Text {...FACT_TEXT} variant="captionStrong">
          {formatNumber(scores[sideIndex] ?? 0)}
        </Text>
      </Text>
    ));
  }
  if (roundCount === 1) return null;
  const count = roundIndex + 1;
  return (
    <Text {...FACT_TEXT} variant="captionStrong">
      {roundCount === null
        ? t('table.round', { count })
        : t('table.roundOf', { count, roundCount })}
    </Text>
  );
}

interface TableHeaderProps extends MatchFactProps {
  rect: Rect;
  /** On a phone on its side, the seats that share the header's line. Otherwise null. */
  inlineSeatCount: number | null;
  status: Message[];
  /** Set where the header holds the emoji button. */
  onToggleEmojis: (() => void) | null;
  onOpenSheet: (sheetId: SheetId) => void;
}

function TableHeaderView(props: TableHeaderProps): ReactNode {
  const { rect, inlineSeatCount, onToggleEmojis, onOpenSheet } = props;
  const { t } = useMessageContext();
  const isInline = inlineSeatCount !== null;
  const inlineWidth =
    isInline && inlineSeatCount > 1 ? INLINE_HEADER_WIDTH : rect.width / 2 - SINGLE_SEAT_CLEARANCE;
  const inlinePill = { maxWidth: inlineWidth - sizes.touchTarget - spacing.md };

  return (
    <View style={[styles.header, { left: rect.x, top: rect.y, width: rect.width }]}>
      <IconButton
        icon={Menu}
        variant="onMat"
        accessibilityLabel={t('table.menu.title')}
        onPress={() => onOpenSheet('menu')}
      />
      <View style={[styles.middle, isInline && styles.inlineMiddle]}>
        <View style={[styles.pill, isInline && inlinePill]}>
          <MatchFact {...props} />
          {props.status.map((message, index) => (
            <MessageText key={index} message={message} {...FACT_TEXT} />
          ))}
        </View>
      </View>
      {onToggleEmojis && <EmojiButton onPress={onToggleEmojis} />}
      <IconButton
        icon={ListOrdered}
        variant="onMat"
        accessibilityLabel={t('table.scores.title')}
        onPress={() => onOpenSheet('scores')}
      />
    </View>
  );
}

export const TableHeader = memo(TableHeaderView, dequal);

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: LAYERS.header,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  inlineMiddle: { alignItems: 'flex-start' },
  pill: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.tintDark,
  },
});
