// What follows a change to the round: the next prompt, a redeal, the summary or the end.
import { getItem } from '../collections/arrays';
import type { Game } from '../games/game';
import { LONG_HOLD_DURATION_MS, emitHold } from '../round/events';
import type { RoundResult } from '../round/round';
import { getNextSeat, listSeats } from '../round/seats';
import type { Match, MatchStep } from './match';
import { isMatchOver, listLeadingSides } from './winCondition';

export function finishMatch(match: Match): Match {
  const winningSideIndexes = listLeadingSides(match.config.rules.winCondition, match.scores);
  return { ...match, phase: 'finished', prompt: null, winningSideIndexes };
}

function scoreRound(match: Match, result: RoundResult): Match {
  const scores = match.scores.map((score, sideIndex) => score + getItem(result.points, sideIndex));
  const results = [...match.results, result];
  const scoredMatch = { ...match, scores, results };
  if (isMatchOver(match.config.rules.winCondition, scores, results)) {
    return finishMatch(scoredMatch);
  }
  const seatIndexes = listSeats(match.config);
  return { ...scoredMatch, phase: 'roundSummary', prompt: { kind: 'simultaneous', seatIndexes } };
}

export function dealNextRound(game: Game, match: Match, previousResult: RoundResult): MatchStep {
  const { rules, seatCount, dealerIndex, shuffleSource } = match.round;
  const round = game.dealRound({
    rules,
    seatCount,
    dealerIndex: getNextSeat(match.round, dealerIndex),
    roundIndex: match.results.length,
    scores: match.scores,
    previousResult,
    shuffleKey: shuffleSource.shuffleKey,
    dealIndex: shuffleSource.dealIndex + 1,
  });
  return settleRound(game, { ...match, phase: 'playing', round });
}

/** Takes the events out of `match.round`, which the caller must own, and advances the match. */
export function settleRound(game: Game, match: Match): MatchStep {
  const { round } = match;
  const prompt = game.getPrompt(round);
  if (prompt.kind !== 'finished') {
    return { match: { ...match, prompt }, events: round.events.splice(0) };
  }
  const { result } = prompt;
  if (!result.isRedeal) return { match: scoreRound(match, result), events: round.events.splice(0) };

  emitHold(round, { durationMs: LONG_HOLD_DURATION_MS, caption: result.headline });
  const redeal = dealNextRound(game, match, result);
  return { match: redeal.match, events: [...round.events, ...redeal.events] };
}
