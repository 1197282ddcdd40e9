import { HIDDEN_CARD, type TableDescription, type Zones } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { CardFan, Text, Touchable, spacing } from '../../../ui';
import { LAYERS } from '../layers';
import { getCardRect, getRectStyle, type Rect } from '../layout/geometry';
import type { TableLayout } from '../layout/layoutTable';
import type { TableController } from '../state/tableController';
import { useMessageContext } from '../text/MessageText';
import { AreaMarkings, EmptySlot } from './AreaMarkings';
import { Caption } from './Caption';
import { Pegboard } from './Pegboard';

const LAST_TRICK_CARDS = [HIDDEN_CARD, HIDDEN_CARD];
const LAST_TRICK_CARD_WIDTH = 30;
/** How far the rail reaches beyond the sides of an upright screen. */
const RAIL_OVERHANG = 0.62;

/** The faint oval of the table's edge. */
function Rail({ rect }: { rect: Rect }): ReactNode {
  const isUpright = rect.width < rect.height * 1.5;
  const ellipse = {
    cx: rect.x + rect.width / 2,
    cy: rect.y + rect.height * (isUpright ? 0.62 : 0.8),
    rx: rect.width * (isUpright ? RAIL_OVERHANG : 0.42),
    ry: rect.height * (isUpright ? 0.47 : 0.62),
    fill: 'none',
  };
  return (
    <View style={styles.rail}>
      <Svg width="100%" height="100%">
        <Ellipse {...ellipse} stroke="#000" strokeOpacity={0.08} strokeWidth={12} />
        <Ellipse
          {...ellipse}
          rx={ellipse.rx - 7}
          ry={ellipse.ry - 7}
          stroke="#FFF"
          strokeOpacity={0.07}
        />
      </Svg>
    </View>
  );
}

interface BoardProps {
  layout: TableLayout;
  description: TableDescription;
  zones: Zones;
  controller: TableController;
  onShowLastTrick: () => void;
}

/** What is drawn on the mat, under and around the cards. */
export function Board(props: BoardProps): ReactNode {
  const { layout, description, zones, controller } = props;
  const { t, players } = useMessageContext();
  const { regions, trick, pegboard, lastTrickRect } = layout;
  const { caption, lastTrick } = description;
  const captionBounds = regions.sideCenter ? regions.table : regions.controls;

  return (
    <>
      {layout.opponents[0]?.edge !== 'tile' && <Rail rect={regions.table} />}
      {trick?.ownPlacement && trick.slots.length > 0 && (
        <EmptySlot rect={getCardRect(trick.ownPlacement)} />
      )}
      {pegboard && <Pegboard {...pegboard} />}
      {layout.areas.map((area) => (
        <AreaMarkings key={area.area.zoneId} layout={area} zones={zones} controller={controller} />
      ))}
      {lastTrick && lastTrickRect && (
        <Touchable
          accessibilityLabel={t('table.lastTrick')}
          onPress={props.onShowLastTrick}
          style={[getRectStyle(lastTrickRect), styles.lastTrick]}
        >
          <CardFan
            cards={LAST_TRICK_CARDS}
            cardWidth={LAST_TRICK_CARD_WIDTH}
            backId={players[lastTrick.winnerIndex]?.backId}
            stepRatio={0.12}
            stepDegrees={10}
          />
          <Text variant="caption" color="textOnMat" numberOfLines={1}>
            {t('table.lastTrick')}
          </Text>
        </Touchable>
      )}
      {caption && !regions.isInline && (
        <View
          style={[
            styles.caption,
            { left: captionBounds.x, width: captionBounds.width, top: layout.captionTop },
          ]}
        >
          <Caption message={caption} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rail: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  lastTrick: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  caption: {
    position: 'absolute',
    zIndex: LAYERS.bubbles,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
