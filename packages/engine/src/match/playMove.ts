import { isCard } from '../cards/card';
import { excludeItems, getLastItem } from '../collections/arrays';
import type { Game } from '../games/game';
import { getGame } from '../games/registry';
import { UNAVAILABLE_MOVE } from '../mechanics/restrictions';
import type { MoveRejection } from '../round/message';
import type { Move } from '../round/move';
import { canSeatAct, cloneRound, listPendingSeats, type SeatView } from '../round/round';
import { createSeatView } from '../round/seatView';
import type { Match, MatchStep } from './match';
import { dealNextRound, finishMatch, settleRound } from './settleRound';

/** Bounds every match. At this many moves, the current scores decide. */
export const MAX_MOVE_COUNT = 20_000;

type MoveOutcome =
  ({ isAccepted: true } & MatchStep) | { isAccepted: false; rejection: MoveRejection };

function hasDistinctValidCards(move: Move): boolean {
  const cards = [...move.cards, ...(move.targetCards ?? [])];
  return cards.every(isCard) && new Set(cards).size === cards.length;
}

/** Decides legality from what the seat can see, so the phone runs the same check as the server. */
export function validateMatchMove(
  game: Game,
  match: Pick<Match, 'phase' | 'prompt'>,
  view: SeatView,
  move: Move,
): MoveRejection | null {
  if (match.phase === 'finished') return { code: 'matchFinished' };
  if (!canSeatAct(match.prompt, view.seatIndex)) return { code: 'notYourTurn' };
  if (!hasDistinctValidCards(move)) return UNAVAILABLE_MOVE;
  if (match.phase === 'roundSummary') return move.action === 'pass' ? null : UNAVAILABLE_MOVE;
  return game.validateMove(view, move);
}

function continueFromSummary(game: Game, match: Match, seatIndex: number): MatchStep {
  const seatIndexes = excludeItems(listPendingSeats(match.prompt), [seatIndex]);
  if (seatIndexes.length === 0) return dealNextRound(game, match, getLastItem(match.results));
  return { match: { ...match, prompt: { kind: 'simultaneous', seatIndexes } }, events: [] };
}

function applyRoundMove(game: Game, match: Match, seatIndex: number, move: Move): MatchStep {
  const round = cloneRound(match.round);
  game.applyMove(round, seatIndex, move);
  return settleRound(game, { ...match, round });
}

function isSameDecision(previous: Match, next: Match): boolean {
  const isSameDeal = previous.round.shuffleSource.dealIndex === next.round.shuffleSource.dealIndex;
  if (!isSameDeal || previous.phase !== next.phase) return false;
  if (previous.prompt?.kind === 'race' && next.prompt?.kind === 'race') {
    return previous.prompt.raceId === next.prompt.raceId;
  }
  if (previous.prompt?.kind === 'simultaneous' && next.prompt?.kind === 'simultaneous') {
    // The last answer to a simultaneous prompt is always followed by a new decision.
    return previous.prompt.seatIndexes.length > 1;
  }
  return false;
}

function getRaceRevision(match: Match): number | undefined {
  return match.prompt?.kind === 'race' ? match.prompt.revision : undefined;
}

/** Validates `move`, and returns the match that follows it. `match` is left unchanged. */
export function playMove(
  match: Match,
  seatIndex: number,
  move: Move,
  view: SeatView = createSeatView(match.round, seatIndex),
): MoveOutcome {
  const game = getGame(match.config.gameId);
  const rejection = validateMatchMove(game, match, view, move);
  if (rejection) return { isAccepted: false, rejection };

  const step =
    match.phase === 'roundSummary'
      ? continueFromSummary(game, match, seatIndex)
      : applyRoundMove(game, match, seatIndex, move);
  const { prompt } = step.match;
  const isNewDecision = !isSameDecision(match, step.match);
  const isNewTurn = isNewDecision && !(prompt?.kind === 'turn' && prompt.isContinuation);
  const isRaceRevised = getRaceRevision(match) !== getRaceRevision(step.match);
  const next: Match = {
    ...step.match,
    seq: match.seq + 1,
    promptId: match.promptId + (isNewDecision ? 1 : 0),
    timerId: match.timerId + (isNewTurn || isRaceRevised ? 1 : 0),
  };
  const isCapped = next.seq >= MAX_MOVE_COUNT;
  return { isAccepted: true, match: isCapped ? finishMatch(next) : next, events: step.events };
}

/** Like `playMove`, for a move that is known to be legal: a logged move or a bot's. */
export function playLegalMove(match: Match, seatIndex: number, move: Move): MatchStep {
  const outcome = playMove(match, seatIndex, move);
  if (outcome.isAccepted) return outcome;
  throw new Error(
    `${move.action} move of seatIndex ${seatIndex} at seq ${match.seq} of gameId ` +
      `${match.config.gameId} was rejected with code ${outcome.rejection.code}`,
  );
}
