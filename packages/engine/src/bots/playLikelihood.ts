// Reads the other hands from the cards that their seats chose to play.
import type { Card } from '../cards/card';
import { getItem } from '../collections/arrays';
import type { TrickState } from '../mechanics/tricks';
import type { RoundData, SeatView } from '../round/round';
import { getHandZone, getSeatHand } from '../round/zones';
import type { GameOptions } from '../rules/rules';

interface PastPlay<State> {
  seatIndex: number;
  card: Card;
  /** The state that the seat saw when it played. */
  state: State;
  /** `card`, and the cards that the seat has played since. */
  playedCards: Card[];
}

/** People and Hard bots often differ from the heuristic, so a mismatch only weakens a world. */
const MISMATCH_LIKELIHOOD = 0.15;

/** Lists the cards that `seatIndex` has played to tricks, in order. */
export function listPlayedCards(state: TrickState, seatIndex: number): Card[] {
  return [...state.completedTricks, state.trick].flatMap(({ cards, seatIndexes }) =>
    cards.filter((_card, index) => seatIndexes[index] === seatIndex),
  );
}

function listPastPlays<State extends TrickState>(state: State): PastPlay<State>[] {
  return [...state.completedTricks, state.trick].flatMap(({ cards, seatIndexes }, trickIndex) =>
    seatIndexes.map((seatIndex, index) => ({
      seatIndex,
      card: getItem(cards, index),
      state: {
        ...state,
        completedTricks: state.completedTricks.slice(0, trickIndex),
        trick: { seatIndexes: seatIndexes.slice(0, index), cards: cards.slice(0, index) },
      },
      playedCards: listPlayedCards(state, seatIndex).slice(trickIndex),
    })),
  );
}

/**
 * Returns a `SearchStrategy.getLikelihood` that replays each card of the other seats, and checks
 * whether `chooseCard` would have played it from the hand that the world gives that seat.
 */
export function createPlayLikelihood<State extends TrickState, Options extends GameOptions, Secret>(
  view: SeatView<State, Options, Secret>,
  chooseCard: (view: SeatView<State, Options, Secret>) => Card,
): (world: RoundData) => number {
  const replays = listPastPlays(view.state)
    .filter(({ seatIndex }) => seatIndex !== view.seatIndex)
    .map(({ seatIndex, state, card, playedCards }) => ({
      pastView: { ...view, zones: { ...view.zones }, state, seatIndex },
      card,
      playedCards,
    }));
  return (world) =>
    replays.reduce((likelihood, { pastView, card, playedCards }) => {
      const { seatIndex, zones } = pastView;
      // With the played card first, a tie in `chooseCard` counts as a match.
      zones[getHandZone(seatIndex)] = playedCards.concat(getSeatHand(world, seatIndex));
      return chooseCard(pastView) === card ? likelihood : likelihood * MISMATCH_LIKELIHOOD;
    }, 1);
}
