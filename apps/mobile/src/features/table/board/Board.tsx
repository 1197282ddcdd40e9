import type { Control, TableDescription, Zones } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenReaderEnabled } from '../../../state/screenReader';
import { ScreenReaderLayer } from '../accessibility/ScreenReaderLayer';
import { LAYERS } from '../layers';
import { getCardRect } from '../layout/geometry';
import { isLargeSeat } from '../layout/layoutSeats';
import type { TableLayout } from '../layout/layoutTable';
import type { TableController } from '../state/tableController';
import { AreaMarkings, EmptySlot } from './AreaMarkings';
import { Caption } from './Caption';
import { LastTrickButton } from './LastTrickButton';
import { Pegboard } from './Pegboard';
import { Rail } from './Rail';

interface BoardProps {
  layout: TableLayout;
  description: TableDescription;
  zones: Zones;
  controller: TableController;
  hintedControl?: Control | null;
  onShowLastTrick?: () => void;
}

/** What is drawn on the mat, under and around the cards. */
export function Board(props: BoardProps): ReactNode {
  const { layout, description, zones, controller, hintedControl = null, onShowLastTrick } = props;
  const { regions, trick, pegboard, lastTrickRect, captionRect } = layout;
  const { caption, lastTrick } = description;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  return (
    <>
      {layout.opponents[0]?.edge !== 'tile' && <Rail {...regions.table} />}
      {trick?.ownPlacement && trick.slots.length > 0 && (
        <EmptySlot rect={getCardRect(trick.ownPlacement)} />
      )}
      {pegboard?.rect && <Pegboard area={pegboard.area} rect={pegboard.rect} />}
      {layout.areas.map((area) => (
        <AreaMarkings
          key={area.area.zoneId}
          layout={area}
          {...{ zones, hintedControl, controller }}
          isHiddenFromScreenReader={isScreenReaderEnabled}
        />
      ))}
      {isScreenReaderEnabled && <ScreenReaderLayer layout={layout} controller={controller} />}
      {lastTrick && lastTrickRect && onShowLastTrick && (
        <LastTrickButton
          {...lastTrickRect}
          winnerIndex={lastTrick.winnerIndex}
          showsLabel={!regions.isSplit}
          onPress={onShowLastTrick}
        />
      )}
      {caption && captionRect && (
        <View
          style={[
            styles.caption,
            { left: captionRect.x, width: captionRect.width, top: captionRect.y },
          ]}
        >
          <Caption message={caption} isLarge={isLargeSeat(regions)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    zIndex: LAYERS.bubbles,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
