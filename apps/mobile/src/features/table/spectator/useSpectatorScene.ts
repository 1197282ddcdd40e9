import {
  listPendingSeats,
  type Game,
  type MatchView,
  type SeatView,
  type TableDescription,
  type Zones,
} from '@card-table/engine';
import { useState } from 'react';
import { useSnapshot } from 'valtio';

import { describeScene, isPromptShown } from '../state/describeScene';
import type { TableController } from '../state/tableController';
import type { TableState } from '../state/tableState';
import type { PlayableSession, WatchedSession } from '../tableSession';
import type { MessageContext } from '../text/formatMessage';
import { useTableController } from '../useTableController';

export interface SpectatorScene {
  controller: TableController;
  messageContext: MessageContext;
  state: TableState;
  view: MatchView;
  description: TableDescription;
  zones: Zones;
  activeSeatIndexes: number[];
}

/** Follows `session` as `describeTable` shows it to a viewer who cannot move. */
export function useSpectatorScene(
  session: WatchedSession,
  describeTable: (game: Game, view: SeatView) => TableDescription,
): SpectatorScene {
  const [spectatorSession] = useState<PlayableSession>(() => ({
    game: { ...session.game, describeTable: (view) => describeTable(session.game, view) },
    state: session.state,
    online: session.online,
    getUpdate: session.getUpdate,
    subscribeToUpdates: session.subscribeToUpdates,
    submitMove: () => Promise.resolve({ code: 'notYourTurn' }),
  }));
  const { controller, messageContext } = useTableController(spectatorSession);
  const state = useSnapshot(controller.state).current;
  const view = state.scene.previousView ?? state.scene.view;
  const { description, zones } = describeScene(spectatorSession.game, state);
  const isWaiting = isPromptShown(state) && view.phase === 'playing';
  const activeSeatIndexes = isWaiting ? listPendingSeats(view.prompt) : [];
  return { controller, messageContext, state, view, description, zones, activeSeatIndexes };
}
