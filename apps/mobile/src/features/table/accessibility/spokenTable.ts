import { listPendingSeats, type MatchView } from '@card-table/engine';

import { describeScene, isPromptShown, type SceneDescription } from '../state/describeScene';
import type { TableState } from '../state/tableState';
import type { MessageContext } from '../text/formatMessage';

/** What labels and announcements are made from. */
export interface SpokenTable extends SceneDescription {
  context: MessageContext;
  state: TableState;
  view: MatchView;
  activeSeatIndexes: number[];
}

export function createSpokenTable(context: MessageContext, state: TableState): SpokenTable {
  const view = state.scene.previousView ?? state.scene.view;
  const activeSeatIndexes = isPromptShown(state) ? listPendingSeats(view.prompt) : [];
  return { ...describeScene(context.game, state), context, state, view, activeSeatIndexes };
}
