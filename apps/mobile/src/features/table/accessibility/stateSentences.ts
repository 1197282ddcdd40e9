// Says how the table stands: the viewer's decision, a hint, new emojis and the round's result.
import { getItem, type Interaction, type RoundResult } from '@card-table/engine';

import { isViewerActive } from '../controls/OwnSeat';
import { formatNumber, formatSignedNumber, formatSpokenMessage } from '../text/formatMessage';
import { listSides } from '../text/playerNames';
import { formatCards, formatEntry, getControlName, getSeatName, joinParts } from './spokenNames';
import type { SpokenTable } from './spokenTable';

/** With more sides, a round's result names only the viewer's score. */
const MAX_SPOKEN_SIDE_COUNT = 4;

/** False also for a move that the app makes for the player. */
export function hasDecision(table: SpokenTable): boolean {
  const { automaticMove, forcedMove, buttons = [] } = table.description;
  const isAutomatic = table.state.isAutomatic && automaticMove !== undefined;
  const isForced = forcedMove !== undefined && buttons.length === 0;
  return table.isInteractive && isViewerActive(table) && !isAutomatic && !isForced;
}

export function listDecisionSentences({ context, description }: SpokenTable): string[] {
  return [description.question, description.instruction]
    .filter((message) => message !== undefined)
    .map((message) => formatSpokenMessage(context, message));
}

export function listStatusSentences({ context, description }: SpokenTable): string[] {
  return description.status.map((message) => formatSpokenMessage(context, message));
}

export function getHintSentence(table: SpokenTable, { selection, control }: Interaction): string {
  const { context } = table;
  const parts = [formatCards(context, selection.cards), getControlName(context, table, control)];
  return formatEntry(context, context.t('table.hint.suggested'), joinParts(parts));
}

export function listEmojiSentences(
  { context, state }: SpokenTable,
  previous: SpokenTable,
): string[] {
  return context.players.flatMap((_player, seatIndex) => {
    const remark = state.remarks[seatIndex];
    const previousRemark = previous.state.remarks[seatIndex];
    // A seat's further emojis are silent while one is shown.
    if (!remark || !('emojiId' in remark) || (previousRemark && 'emojiId' in previousRemark)) {
      return [];
    }
    const name = context.t(`table.emojis.${remark.emojiId}`);
    return [formatEntry(context, getSeatName(context, seatIndex), name)];
  });
}

export function listResultSentences({ context, view }: SpokenTable, result: RoundResult): string[] {
  const { t, players, seatIndex } = context;
  const sides = listSides(t, players, { seatIndex, sideCount: view.scores.length });
  const spokenSides = sides.length > MAX_SPOKEN_SIDE_COUNT ? sides.slice(0, 1) : sides;
  const scores = spokenSides.map(({ name, sideIndex }) =>
    t('table.spoken.score', {
      name,
      points: formatSignedNumber(getItem(result.points, sideIndex)),
      total: formatNumber(getItem(view.scores, sideIndex)),
    }),
  );
  return result.headline ? [formatSpokenMessage(context, result.headline), ...scores] : scores;
}
