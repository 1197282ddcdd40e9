import {
  getGame,
  getSideIndex,
  getSideOutcome,
  resolveRules,
  type BotLevel,
  type Match,
  type MatchConfig,
} from '@card-table/engine';
import { dequal } from 'dequal/lite';
import { getLocalDate } from './calendar';
import { MAX_ROUND_COUNT, type MatchEvent, type Opposition } from './events';
import { tallyRounds } from './tallyRounds';

interface FinishedMatch extends Pick<Match, 'results' | 'scores' | 'winningSideIndexes'> {
  config: Pick<MatchConfig, 'gameId' | 'rules'>;
}

/** Who played a match, and how. */
interface Participation extends Pick<
  MatchEvent,
  'matchId' | 'finishedAt' | 'isOnline' | 'isAssisted'
> {
  seatIndex: number;
  /** Indexed by seat, as dealt; null for a person. */
  botLevels: (BotLevel | null)[];
  timeZone: string;
}

/** Compares the rules themselves, so that no edited game passes as its base game. */
export function hasCustomRules({ gameId, rules }: FinishedMatch['config']): boolean {
  const resolution = resolveRules(getGame(gameId), rules.options);
  return !resolution.isValid || !dequal(resolution.rules, rules);
}

function getOpposition({ botLevels, seatIndex }: Participation): Opposition {
  const otherLevels = botLevels.filter((_, index) => index !== seatIndex);
  if (otherLevels.includes(null)) return 'people';
  return otherLevels.includes('easy') ? 'easyBots' : 'hardBots';
}

export function createMatchEvent(match: FinishedMatch, participation: Participation): MatchEvent {
  const { matchId, finishedAt, isOnline, isAssisted, seatIndex, timeZone } = participation;
  const { gameId } = match.config;
  const isCustom = hasCustomRules(match.config);
  return {
    kind: 'matchFinished',
    date: getLocalDate(finishedAt, timeZone),
    matchId,
    finishedAt,
    gameId,
    outcome: getSideOutcome(match, getSideIndex(seatIndex, match.scores.length)),
    opposition: getOpposition(participation),
    roundCount: Math.min(match.results.length, MAX_ROUND_COUNT),
    tally: isCustom ? {} : tallyRounds(gameId, match.results, seatIndex),
    isOnline,
    isAssisted,
    isCustom,
  };
}
