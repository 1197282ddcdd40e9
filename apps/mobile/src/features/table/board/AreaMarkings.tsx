import { getCards, type Control, type Move, type Zones } from '@card-table/engine';
import { dequal } from 'dequal/lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_RADIUS_RATIO, Touchable, colors, getCardName, shadows, sizes } from '../../../ui';
import { HintRing } from '../controls/HintRing';
import { LAYERS } from '../layers';
import { getBottom, getCardRect, getCenter, getRectStyle, type Rect } from '../layout/geometry';
import type { AreaLayout } from '../layout/layoutFlow';
import type { TableController } from '../state/tableController';
import { formatSpokenMessage } from '../text/formatMessage';
import { MessageText, useMessageContext } from '../text/MessageText';
import { MAT_FONT_SCALE } from '../text/textScale';
import { COUNT_BADGE_SIZE, CountBadge } from './CountBadge';

const LABEL_WIDTH = 140;
const TARGET_MARGIN = 3;

/** The outline of a position where a card can lie. */
export function EmptySlot({ rect }: { rect: Rect }): ReactNode {
  const borderRadius = rect.width * CARD_RADIUS_RATIO;
  return <View style={[getRectStyle(rect), styles.emptySlot, { borderRadius }]} />;
}

interface TargetProps {
  rect: Rect;
  cardWidth: number;
  move: Move;
  label: string;
  testID: string;
  isHinted: boolean;
  isHiddenFromScreenReader: boolean;
  controller: TableController;
}

/** Glows while its move is legal. Otherwise a tap states the reason. */
function Target(props: TargetProps): ReactNode {
  const { rect, cardWidth, move, label, testID, controller } = props;
  const isLegal = controller.validateMove(move) === null;
  const borderRadius = cardWidth * CARD_RADIUS_RATIO + TARGET_MARGIN;
  return (
    <Touchable
      testID={testID}
      accessibilityLabel={label}
      aria-hidden={props.isHiddenFromScreenReader}
      hitSlop={Math.max(0, (sizes.touchTarget - rect.width) / 2)}
      onPress={() => controller.submitMove(move)}
      style={[getRectStyle(rect), styles.target]}
    >
      {isLegal && <View style={[styles.glow, { borderRadius }]} />}
      {props.isHinted && <HintRing borderRadius={borderRadius} />}
    </Touchable>
  );
}

interface AreaMarkingsProps {
  layout: AreaLayout;
  zones: Zones;
  hintedControl: Control | null;
  isHiddenFromScreenReader: boolean;
  controller: TableController;
}

/** Everything of an area but its cards: its outline, label, count and touch targets. */
export function AreaMarkings(props: AreaMarkingsProps): ReactNode {
  const { layout, zones, hintedControl, controller, isHiddenFromScreenReader } = props;
  const context = useMessageContext();
  const { area, rect, cardWidth, cardCount, slots } = layout;
  const { zoneId, label, move } = area;
  const { t, game } = context;
  const cardMoves = area.kind === 'stack' ? [] : (area.cardMoves ?? []);
  const showsCount = area.kind === 'stack' && area.showsCount && cardCount > 0;
  const nameCard = (card: string): string => getCardName(t, card, game.catalog.deckStyle);
  const nameArea = (): string => {
    const name = label ? formatSpokenMessage(context, label) : t('table.pile');
    const cards = area.kind === 'stack' ? [] : getCards({ zones }, zoneId);
    return [name, ...cards.map(nameCard)].join(', ');
  };
  const countPosition = {
    left: rect.x + cardWidth - COUNT_BADGE_SIZE * 0.75,
    top: getBottom(rect) - COUNT_BADGE_SIZE,
  };

  return (
    <>
      {cardCount === 0 && <EmptySlot rect={rect} />}
      {label && (
        <View
          aria-hidden={isHiddenFromScreenReader}
          style={[
            styles.label,
            { left: getCenter(rect).x - LABEL_WIDTH / 2, top: getBottom(rect) },
          ]}
        >
          <MessageText
            message={label}
            variant="caption"
            color="textOnMat"
            numberOfLines={1}
            maxFontSizeMultiplier={MAT_FONT_SCALE}
          />
        </View>
      )}
      {move && (
        <Target
          {...{ rect, cardWidth, move, controller, isHiddenFromScreenReader }}
          label={nameArea()}
          testID={`area-${zoneId}`}
          isHinted={dequal(hintedControl, { kind: 'area', zoneId })}
        />
      )}
      {slots.map(({ index, card, placement }) => {
        const cardMove = cardMoves[index];
        return (
          cardMove && (
            <Target
              key={index}
              {...{ cardWidth, controller, isHiddenFromScreenReader }}
              rect={getCardRect(placement)}
              move={cardMove}
              label={nameCard(card)}
              testID={`area-${zoneId}-${index}`}
              isHinted={dequal(hintedControl, { kind: 'areaCard', zoneId, index })}
            />
          )
        );
      })}
      {showsCount && <CountBadge count={cardCount} style={[styles.count, countPosition]} />}
    </>
  );
}

const styles = StyleSheet.create({
  emptySlot: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
    pointerEvents: 'none',
  },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    paddingTop: 4,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  target: { zIndex: LAYERS.targets },
  glow: {
    position: 'absolute',
    inset: -TARGET_MARGIN,
    borderWidth: 2,
    borderColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
  count: { position: 'absolute', zIndex: LAYERS.targets },
});
