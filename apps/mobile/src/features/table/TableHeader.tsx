import type { MatchView, Message } from '@card-table/engine';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, colors, sizes, spacing } from '../../ui';
import { LAYERS } from './layers';
import { INLINE_HEADER_WIDTH } from './layout/layoutSeats';
import type { TableLayout } from './layout/layoutTable';
import { formatNumber } from './text/formatMessage';
import { MessageText, useMessageContext } from './text/MessageText';
import { listSides } from './text/playerNames';

const FACT_TEXT = { variant: 'caption', maxFontSizeMultiplier: 1.15 } as const;
const SINGLE_SEAT_CLEARANCE = 64;

/** The scores of two teams, or else the round. */
function MatchFact({ view }: { view: MatchView }): ReactNode {
  const { t, players, seatIndex } = useMessageContext();
  const { scores, round } = view;
  if (scores.length === 2 && round.seatCount > 2) {
    return listSides(t, players, { seatIndex, sideCount: 2 }).map(({ sideIndex, name }) => (
      <Text key={sideIndex} {...FACT_TEXT}>
        {name}{' '}
        <Text {...FACT_TEXT} variant="captionStrong">
          {formatNumber(scores[sideIndex] ?? 0)}
        </Text>
      </Text>
    ));
  }
  const { roundCount } = round.rules.winCondition;
  if (roundCount === 1) return null;
  const count = round.roundIndex + 1;
  return (
    <Text {...FACT_TEXT} variant="captionStrong">
      {roundCount === null
        ? t('table.round', { count })
        : t('table.roundOf', { count, roundCount })}
    </Text>
  );
}

interface TableHeaderProps {
  layout: TableLayout;
  view: MatchView;
  status: Message[];
  /** The emoji button, on a phone on its side. */
  accessory: ReactNode;
  onOpenMenu: () => void;
  onOpenScores: () => void;
}

export function TableHeader(props: TableHeaderProps): ReactNode {
  const { t } = useMessageContext();
  const { header, isInline } = props.layout.regions;
  const topSeatCount = props.layout.opponents.filter((seat) => seat.edge === 'top').length;
  const inlineWidth =
    topSeatCount > 1 ? INLINE_HEADER_WIDTH : header.width / 2 - SINGLE_SEAT_CLEARANCE;
  const inlinePill = { maxWidth: inlineWidth - sizes.touchTarget - spacing.md };

  return (
    <View style={[styles.header, { left: header.x, top: header.y, width: header.width }]}>
      <IconButton
        icon={Menu}
        variant="onMat"
        accessibilityLabel={t('table.menu.title')}
        onPress={props.onOpenMenu}
      />
      <View style={[styles.middle, isInline && styles.inlineMiddle]}>
        <View style={[styles.pill, isInline && inlinePill]}>
          <MatchFact view={props.view} />
          {props.status.map((message, index) => (
            <MessageText key={index} message={message} {...FACT_TEXT} />
          ))}
        </View>
      </View>
      {props.accessory}
      <IconButton
        icon={ListOrdered}
        variant="onMat"
        accessibilityLabel={t('table.scores.title')}
        onPress={props.onOpenScores}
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
