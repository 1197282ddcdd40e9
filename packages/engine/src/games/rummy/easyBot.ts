import { countPartners, listDiscardCandidates } from '../../bots/meldTactics';
import type { Card } from '../../cards/card';
import { findMinBy } from '../../collections/arrays';
import { listArrangements } from '../../mechanics/meldArrangement';
import { DRAW_STOCK_MOVE, TAKE_DISCARD_MOVE } from '../../mechanics/meldTurn';
import { createPlayMove, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getCardValue } from '../../rules/rules';
import { listMeldingMoves, previewTake, validateMove } from './legalMoves';
import { getRunRanks } from './rules';
import { mustOpen, type RummyView } from './state';

/** How many points of value one partner in hand outweighs. */
const PARTNER_WEIGHT = 12;

/** Lists the cards left over when as many as possible are melded. */
function listUnmeldedCards(view: RummyView): readonly Card[] {
  const arrangements = listArrangements(getRunRanks(view.rules), getHand(view));
  return findMinBy(arrangements, ({ deadwood }) => deadwood.length).deadwood;
}

/** Says whether the top discard can be laid at once, or adds to the melds held for an opening. */
export function isDiscardUseful(view: RummyView): boolean {
  if (validateMove(view, TAKE_DISCARD_MOVE)) return false;
  // Under this rule, only a card that can be laid at once may be taken.
  if (view.rules.options.meldTakenCard) return true;
  const takenView = previewTake(view);
  const moves = listMeldingMoves(takenView);
  if (moves.some((move) => move.cards.some((card) => card === takenView.state.takenCard))) {
    return true;
  }
  const unmeldedCount = listUnmeldedCards(view).length;
  return unmeldedCount > 0 && listUnmeldedCards(takenView).length <= unmeldedCount;
}

function chooseDiscard(view: RummyView): Card {
  const runRanks = getRunRanks(view.rules);
  const candidates = listDiscardCandidates(view, listUnmeldedCards(view));
  // High cards help to reach an opening minimum, and are a liability afterwards.
  const valueSign = mustOpen(view, view.seatIndex) ? 1 : -1;
  return findMinBy(
    candidates,
    (card) =>
      PARTNER_WEIGHT * countPartners(runRanks, card, candidates) +
      valueSign * getCardValue(view.rules, card),
  );
}

/** Takes a discard that it can use, lays whatever it can, and discards an unconnected card. */
export function chooseEasyMove(view: RummyView): Move {
  if (!view.state.hasDrawn) return isDiscardUseful(view) ? TAKE_DISCARD_MOVE : DRAW_STOCK_MOVE;
  const [meldingMove] = listMeldingMoves(view);
  return meldingMove ?? createPlayMove(chooseDiscard(view));
}
