import { findMinBy, type Card } from '@card-table/engine';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';

import { useServices } from '../../../services';
import { useIsScreenReaderEnabled } from '../../../state/screenReader';
import { useReducedMotion } from '../../../ui';
import type { Sprite } from '../layout/createSprites';
import { containsPoint, getCardRect } from '../layout/geometry';
import type { TableLayout } from '../layout/layoutTable';
import type { TableController } from '../state/tableController';
import type { Drop } from '../state/tableInput';
import type { TableState } from '../state/tableState';
import { useMessageContext } from '../text/MessageText';
import { CardSprite } from './CardSprite';
import { useCardPlayers } from './cardPlayers';
import { staggerArrivals } from './staggerArrivals';
import type { Release } from './useCardDrag';

const NEUTRAL_BACK_ID = 'green';
/** Points per second upwards, from which a short drag counts as a flick. */
const FLICK_VELOCITY = 700;

/** Finds what lies under a card of the hand that was dragged by `release`. */
function locateDrop(layout: TableLayout, card: Card, release: Release): Drop {
  const slot = layout.hand.find(({ handCard }) => handCard.card === card);
  if (!slot) return { target: null, isOnTable: false, nearestCard: null };
  const point = {
    x: slot.placement.x + release.translationX,
    y: slot.placement.y + release.translationY,
  };
  const area = layout.areas.find(({ rect }) => containsPoint(rect, point));
  const areaSlot = area?.slots.findLast(({ placement }) =>
    containsPoint(getCardRect(placement), point),
  );
  const nearest = findMinBy(layout.hand, ({ placement }) =>
    Math.hypot(placement.x - point.x, placement.y - point.y),
  );
  const isFlick = release.translationY < 0 && release.velocityY < -FLICK_VELOCITY;
  return {
    target: area ? { zoneId: area.area.zoneId, index: areaSlot?.index ?? null } : null,
    isOnTable: isFlick || point.y < layout.regions.own.y,
    nearestCard: nearest.handCard.card,
  };
}

interface CardLayerProps {
  sprites: Sprite[];
  layout: TableLayout;
  notice: TableState['notice'];
  controller: TableController;
}

/** Every card on the table and in the hand, as siblings, so that one can travel between zones. */
export function CardLayer({ sprites, layout, notice, controller }: CardLayerProps): ReactNode {
  const { game, players } = useMessageContext();
  const { paceScale } = useServices().timing;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isReduced = useReducedMotion();
  const motion = useMemo(() => ({ paceScale, isReduced }), [paceScale, isReduced]);

  const cardPlayers = useCardPlayers(sprites);

  // The handler reads the layout through a ref, so that a new layout does not render every card.
  const layoutRef = useRef(layout);
  useEffect(() => {
    layoutRef.current = layout;
  }, [layout]);
  const handleRelease = useCallback(
    (card: Card, release: Release) =>
      controller.dropCard(card, locateDrop(layoutRef.current, card, release)),
    [controller],
  );

  return staggerArrivals(sprites).map((sprite) => (
    <CardSprite
      key={sprite.key}
      sprite={sprite}
      baseWidth={layout.regions.maxCardWidth}
      deckStyle={game.catalog.deckStyle}
      backId={players[sprite.ownerIndex ?? -1]?.backId ?? NEUTRAL_BACK_ID}
      faceId={players[cardPlayers[sprite.card] ?? -1]?.faceId}
      motion={motion}
      isHiddenFromScreenReader={isScreenReaderEnabled}
      shakeId={notice?.card === sprite.key ? notice.id : null}
      onTap={controller.tapCard}
      onRelease={handleRelease}
    />
  ));
}
