import { getPointMargin } from '../../packages/engine/src/bots/searchMove';
import { briscola } from '../../packages/engine/src/games/briscola';
import * as briscolaBots from '../../packages/engine/src/games/briscola/bots';
import * as briscolaRating from '../../packages/engine/src/games/briscola/cardRating';
import { CARD_WEIGHTS as BRISCOLA_WEIGHTS } from '../../packages/engine/src/games/briscola/cardWeights';
import {
  sumSidePoints,
  type BriscolaRound,
  type BriscolaView,
} from '../../packages/engine/src/games/briscola/state';
import { hearts } from '../../packages/engine/src/games/hearts';
import * as heartsBots from '../../packages/engine/src/games/hearts/bots';
import * as heartsRating from '../../packages/engine/src/games/hearts/cardRating';
import { CARD_WEIGHTS as HEARTS_WEIGHTS } from '../../packages/engine/src/games/hearts/cardWeights';
import { scoreRound as scoreHeartsRound } from '../../packages/engine/src/games/hearts/scoring';
import {
  isPassing,
  type HeartsRound,
  type HeartsView,
} from '../../packages/engine/src/games/hearts/state';
import { tarot } from '../../packages/engine/src/games/tarot';
import * as tarotBots from '../../packages/engine/src/games/tarot/bots';
import * as tarotRating from '../../packages/engine/src/games/tarot/cardRating';
import { CARD_WEIGHTS as TAROT_WEIGHTS } from '../../packages/engine/src/games/tarot/cardWeights';
import type { TarotView } from '../../packages/engine/src/games/tarot/state';
import { STOCK_ZONE, getCards } from '../../packages/engine/src/round/zones';
import type { RatedGame } from './sampleTurns';

/** The games whose Hard bot rates cards by fitted weights. */
export const RATED_GAMES: RatedGame[] = [
  {
    game: briscola,
    seatCounts: [2],
    weights: BRISCOLA_WEIGHTS,
    chooseEasyMove: briscolaBots.chooseEasyMove,
    describeChoice: (view: BriscolaView) =>
      getCards(view, STOCK_ZONE).length > 0 ? briscolaRating.describeCardChoice(view) : null,
    evaluateRound: (round: BriscolaRound, seatIndex) =>
      getPointMargin({ ...round, seatIndex }, sumSidePoints(round)),
  },
  {
    game: hearts,
    seatCounts: [4],
    weights: HEARTS_WEIGHTS,
    randomDealShare: 0.5,
    hasEasyPlayouts: true,
    chooseEasyMove: heartsBots.chooseEasyMove,
    describeChoice: (view: HeartsView) =>
      isPassing(view) ? null : heartsRating.describeCardChoice(view),
    evaluateRound: (round: HeartsRound, seatIndex) =>
      heartsBots.evaluatePoints({ ...round, seatIndex }, scoreHeartsRound(round).points),
  },
  {
    game: tarot,
    seatCounts: tarot.defaultRules.seatCounts,
    weights: TAROT_WEIGHTS,
    chooseEasyMove: tarotBots.chooseEasyMove,
    describeChoice: (view: TarotView) =>
      view.state.phase === 'playing' ? tarotRating.describeCardChoice(view) : null,
    evaluateRound: tarotBots.evaluateRound,
  },
];
