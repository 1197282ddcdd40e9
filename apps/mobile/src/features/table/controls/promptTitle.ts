import { canSeatAct, type MatchView } from '@card-table/engine';

import type { MessageContext } from '../text/formatMessage';
import { getPlayerName } from '../text/playerNames';

/** Says whose move it is. Empty while cards are moving and nobody is asked yet. */
export function getPromptTitle(
  { t, players, seatIndex }: MessageContext,
  { prompt, phase }: MatchView,
  activeSeatIndexes: readonly number[],
): string {
  const [firstIndex] = activeSeatIndexes;
  if (firstIndex === undefined) return '';
  if (phase === 'playing' && canSeatAct(prompt, seatIndex)) {
    return t(prompt?.kind === 'turn' ? 'table.yourTurn' : 'table.yourMove');
  }
  const name = getPlayerName(t, players, firstIndex);
  if (prompt?.kind === 'turn') return t('table.playerTurn', { name });
  return t('table.waiting', { name, count: activeSeatIndexes.length });
}
