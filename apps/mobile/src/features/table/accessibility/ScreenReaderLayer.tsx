import { getZoneOwner } from '@card-table/engine';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { useServices } from '../../../services';
import type { TableLayout } from '../layout/layoutTable';
import type { TableController } from '../state/tableController';
import { useMessageContext } from '../text/MessageText';
import { listAreaElements, listTrickElements } from './listAreaElements';
import { listHandElements } from './listHandElements';
import { listSeatElements } from './listSeatElements';
import { SpokenGroup, type SpokenElement } from './SpokenGroup';
import { createSpokenTable } from './spokenTable';
import { startTableAnnouncer } from './tableAnnouncer';

interface ScreenReaderLayerProps {
  layout: TableLayout;
  controller: TableController;
}

/**
 * Replaces the seats and the cards for a screen reader, and announces the match. The drawn cards
 * cannot serve: they overlap, and transforms position them, which Android's reading order ignores.
 */
export function ScreenReaderLayer({ layout, controller }: ScreenReaderLayerProps): ReactNode {
  const context = useMessageContext();
  const { paceScale } = useServices().timing;
  const table = createSpokenTable(context, useSnapshot(controller.state).current);

  const getContext = useEffectEvent(() => context);
  useEffect(
    () => startTableAnnouncer(controller.state, () => getContext(), paceScale),
    [controller, paceScale],
  );

  // The round's summary covers the table.
  if (table.state.isSettled && table.view.lastResult) return null;

  const listZoneElements = (isOwn: boolean): SpokenElement[] =>
    layout.areas
      .filter(({ area }) => (getZoneOwner(area.zoneId) === context.seatIndex) === isOwn)
      .flatMap((area) => listAreaElements(table, area, controller));

  return (
    <>
      <SpokenGroup elements={listSeatElements(table, layout)} />
      <SpokenGroup elements={[...listTrickElements(table, layout), ...listZoneElements(false)]} />
      <SpokenGroup
        elements={[...listZoneElements(true), ...listHandElements(table, layout, controller)]}
      />
    </>
  );
}
