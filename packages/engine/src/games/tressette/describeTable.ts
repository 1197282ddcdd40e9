import { getItem, sumBy } from '../../collections/arrays';
import { listWonCardsBySide } from '../../mechanics/sideCards';
import type { Message } from '../../round/message';
import { getSeatSide, isSpectator, listSeats } from '../../round/seats';
import { STOCK_ZONE, getCards } from '../../round/zones';
import { sumCardValues } from '../../rules/rules';
import { describePlayableHand } from '../../table/describeHand';
import { STOCK_AREA } from '../../table/describeStock';
import { describeTrickPlay, describeTrump } from '../../table/describeTrick';
import { describeTrickGoal } from '../../table/describeTrickGoal';
import type { SeatDescription, Selection, TableDescription } from '../../table/tableDescription';
import { canSignal, createSignalMove, validateMove } from './legalMoves';
import { THIRDS_PER_POINT } from './rules';
import { SIGNALS, findCurrentSignal, getRanking, type TressetteView } from './state';

const SIGNAL_PICKER_ID = 'signal';
const NO_SIGNAL = 'noSignal';
/** Message codes, indexed by the number of thirds. */
const FRACTION_CODES = ['noThirds', 'oneThird', 'twoThirds'];

/** Describes the points that the viewer's side has made in this round, such as "4⅔". */
function describeRoundPoints(view: TressetteView): Message {
  const sideIndex = getSeatSide(view, view.seatIndex);
  const thirdCount = sumCardValues(view.rules, getItem(listWonCardsBySide(view), sideIndex));
  const declaredPoints = sumBy(view.state.declarations, ({ seatIndex, cards }) =>
    getSeatSide(view, seatIndex) === sideIndex ? cards.length : 0,
  );
  const value = declaredPoints + Math.floor(thirdCount / THIRDS_PER_POINT);
  const term = getItem(FRACTION_CODES, thirdCount % THIRDS_PER_POINT);
  const isFractionOnly = value === 0 && thirdCount > 0;
  return { code: isFractionOnly ? 'takenFraction' : 'takenPoints', value, term };
}

function describeSeats(view: TressetteView): SeatDescription[] {
  const currentSignal = findCurrentSignal(view.state);
  return listSeats(view).map((seatIndex) =>
    currentSignal?.seatIndex === seatIndex ? { bubble: { code: currentSignal.signal } } : {},
  );
}

/** Explains the signal of the current trick to the other seats. */
function describeSignalCaption(view: TressetteView): Message | undefined {
  const currentSignal = findCurrentSignal(view.state);
  if (!currentSignal || currentSignal.seatIndex === view.seatIndex) return undefined;
  const { signal, seatIndex, suit } = currentSignal;
  return { code: `${signal}Caption`, seatIndex, suit };
}

/** Adds the picker of signals to a leader's controls. The chosen signal goes with the card led. */
function addSignalPicker(
  view: TressetteView,
  selection: Selection,
  description: TableDescription,
): TableDescription {
  const signal = SIGNALS.find((candidate) => candidate === selection.choices[SIGNAL_PICKER_ID]);
  const choices = [NO_SIGNAL, ...SIGNALS].map((value) => ({ value, label: { code: value } }));
  return {
    ...description,
    instruction: { code: signal ? `${signal}Instruction` : 'leadOrSignal' },
    pickers: [{ id: SIGNAL_PICKER_ID, choices, selectedValue: signal ?? NO_SIGNAL }],
    hand: describePlayableHand(
      description.hand.cards.map(({ card }) => card),
      (move) => validateMove(view, move),
      (card) => createSignalMove(card, signal),
    ),
  };
}

export function describeTable(view: TressetteView, selection: Selection): TableDescription {
  const ranking = getRanking(view);
  const trickPlay = describeTrickPlay(view, ranking, validateMove);
  const hasStock = getCards(view, STOCK_ZONE).length > 0;
  const pointStatus = isSpectator(view) ? [] : [describeRoundPoints(view)];
  const description = describeTrickGoal(view, ranking, {
    ...trickPlay,
    status: ranking.trump === null ? pointStatus : [describeTrump(ranking), ...pointStatus],
    caption: describeSignalCaption(view),
    seats: describeSeats(view),
    areas: hasStock ? [...trickPlay.areas, STOCK_AREA] : trickPlay.areas,
  });
  const offersSignals = view.state.currentSeatIndex === view.seatIndex && canSignal(view);
  return offersSignals ? addSignalPicker(view, selection, description) : description;
}
