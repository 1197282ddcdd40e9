import { isSpectator, type Message, type RoundData } from '@card-table/engine';
import { dequal } from 'dequal/lite';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, colors, sizes, spacing } from '../../ui';
import { LAYERS } from './layers';
import type { Rect } from './layout/geometry';
import { INLINE_HEADER_WIDTH } from './layout/layoutSeats';
import { formatNumber } from './text/formatMessage';
import { MessageText, useMessageContext } from './text/MessageText';
import { listSides } from './text/playerNames';

const FACT_TEXT = { maxFontSizeMultiplier: 1.15 } as const;
const FACT_VARIANTS = {
  regular: { plain: 'caption', strong: 'captionStrong' },
  large: { plain: 'heading', strong: 'heading' },
} as const;
const SINGLE_SEAT_CLEARANCE = 64;

type MatchFactProps = Pick<RoundData, 'scores' | 'roundIndex'> & {
  roundCount: number | null;
  size: keyof typeof FACT_VARIANTS;
};

/** The scores of two teams, or else the round. */
function MatchFactView({ scores, roundIndex, roundCount, size }: MatchFactProps): ReactNode {
  const { plain, strong } = FACT_VARIANTS[size];
  const { t, game, players, seatIndex } = useMessageContext();
  if (scores.length === 2 && players.length > 2) {
    return listSides(t, players, { seatIndex, sideCount: 2 }).map(({ sideIndex, name }) => (
      <Text key={sideIndex} {...FACT_TEXT} variant={plain}>
        {isSpectator({ seatIndex }) ? t('table.numberedSide', { name }) : name}{' '}
        <Text {...FACT_TEXT} variant={strong}>
          {formatNumber(scores[sideIndex] ?? 0)}
        </Text>
      </Text>
    ));
  }
  if (roundCount === 1) return null;
  const count = roundIndex + 1;
  return (
    <Text {...FACT_TEXT} variant={strong}>
      {roundCount === null
        ? t('table.round', { count, context: game.id })
        : t('table.roundOf', { count, roundCount, context: game.id })}
    </Text>
  );
}

const MatchFact = memo(MatchFactView, dequal);

interface TableHeaderProps extends MatchFactProps {
  rect: Rect;
  /** On a phone on its side, the seats that share the header's line. Otherwise null. */
  inlineSeatCount: number | null;
  status: Message[];
  /** The first button: the menu, or the way out. */
  left: ReactNode;
  /** Buttons before the one of the score sheet. */
  tools?: ReactNode;
  onShowScores: () => void;
}

export function TableHeader(props: TableHeaderProps): ReactNode {
  const { rect, inlineSeatCount, scores, roundIndex, roundCount, size } = props;
  const { t } = useMessageContext();
  const isInline = inlineSeatCount !== null;
  const inlineWidth =
    isInline && inlineSeatCount > 1 ? INLINE_HEADER_WIDTH : rect.width / 2 - SINGLE_SEAT_CLEARANCE;
  const inlinePill = { maxWidth: inlineWidth - sizes.touchTarget - spacing.md };

  return (
    <View style={[styles.header, { left: rect.x, top: rect.y, width: rect.width }]}>
      {props.left}
      <View style={[styles.middle, isInline && styles.inlineMiddle]}>
        <View style={[styles.pill, isInline && inlinePill]}>
          <MatchFact {...{ scores, roundIndex, roundCount, size }} />
          {props.status.map((message, index) => (
            <MessageText
              key={index}
              message={message}
              {...FACT_TEXT}
              variant={FACT_VARIANTS[size].plain}
            />
          ))}
        </View>
      </View>
      {props.tools}
      <IconButton
        icon={ListOrdered}
        variant="onMat"
        accessibilityLabel={t('table.scores.title')}
        onPress={props.onShowScores}
      />
    </View>
  );
}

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
