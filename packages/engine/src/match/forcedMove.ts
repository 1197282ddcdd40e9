import type { Game } from '../games/game';
import type { Move } from '../round/move';
import { canSeatAct } from '../round/round';
import { EMPTY_SELECTION } from '../table/tableDescription';
import type { MatchView } from './matchView';

/**
 * Returns the move that the app makes for the viewer: the card of the last trick, or with
 * `isAutomatic` any move without a decision. Returns null if the viewer decides, or cannot move.
 */
export function findForcedMove(
  game: Game,
  { phase, prompt, round }: MatchView,
  { isAutomatic } = { isAutomatic: false },
): Move | null {
  if (phase !== 'playing' || !canSeatAct(prompt, round.seatIndex)) return null;
  const { automaticMove, forcedMove, buttons = [] } = game.describeTable(round, EMPTY_SELECTION);
  if (isAutomatic && automaticMove) return automaticMove;
  return buttons.length === 0 ? (forcedMove ?? null) : null;
}
