import { excludeItems, sumBy } from '../../collections/arrays';
import { getContractRanking } from '../../mechanics/belotePlay';
import { getBeloteRanking } from '../../mechanics/beloteRanking';
import {
  createSuitBid,
  getUpcard,
  isSecondRound,
  listBiddableSuits,
} from '../../mechanics/upcardBidding';
import { PASS_MOVE } from '../../round/move';
import { getHand } from '../../round/zones';
import { describeBelotePlay } from '../../table/describeBelotePlay';
import { describeIdleHand, markCards, sortBySuit } from '../../table/describeHand';
import { describeTrump } from '../../table/describeTrick';
import { describeTrickGoal } from '../../table/describeTrickGoal';
import {
  UPCARD_AREA,
  describeUpcardBidding,
  getSuggestedSuit,
  isViewerBidding,
} from '../../table/describeUpcardBidding';
import type { Selection, TableDescription } from '../../table/tableDescription';
import { SILENT_CHOICE, createSilentMove, listPendingDeclarations } from './declarations';
import type { BeloteView, Declaration } from './state';

const DECLARATION_PICKER_ID = 'declaration';
const DECLARE_CHOICE = 'declare';

function describeBidding(view: BeloteView): TableDescription {
  const { disputedPoints } = view.state;
  const suit = getSuggestedSuit(view);

  const ranking = getBeloteRanking(view.rules, isSecondRound(view) ? 'noTrump' : suit);
  const description: TableDescription = {
    ...describeUpcardBidding(view),
    status: disputedPoints > 0 ? [{ code: 'litigeStatus', value: disputedPoints }] : [],
    areas: [UPCARD_AREA],
    hand: describeIdleHand(sortBySuit(getHand(view), ranking)),
  };
  if (!isViewerBidding(view)) return description;
  const otherSuitButtons = excludeItems(listBiddableSuits(view), [suit]).map((otherSuit) => ({
    label: { code: 'suitIcon', suit: otherSuit },
    move: createSuitBid(otherSuit),
  }));
  return {
    ...description,
    question: { code: isSecondRound(view) ? 'takeOtherSuitQuestion' : 'takeQuestion', suit },
    instruction: { code: 'wouldPickUp', card: getUpcard(view) },

    buttons: [
      { label: { code: 'pass' }, move: PASS_MOVE },
      ...otherSuitButtons,
      { label: { code: 'takeSuit', suit }, move: createSuitBid(suit), isPrimary: true },
    ],
  };
}

/** The first card announces the declarations unless the player picks silence beforehand. */
function offerDeclarations(
  description: TableDescription,
  declarations: readonly Declaration[],
  selection: Selection,
): TableDescription {
  const isSilent = selection.choices[DECLARATION_PICKER_ID] === SILENT_CHOICE;
  const value = sumBy(declarations, ({ points }) => points);
  const { hand } = description;
  const silentCards = hand.cards.map((item) => ({ ...item, move: createSilentMove(item.card) }));
  const declaredCards = declarations.flatMap(({ cards }) => cards);
  return {
    ...description,
    hand: isSilent ? { ...hand, cards: silentCards } : markCards(hand, declaredCards),
    pickers: [
      {
        id: DECLARATION_PICKER_ID,
        choices: [
          { value: SILENT_CHOICE, label: { code: 'staySilent' } },
          { value: DECLARE_CHOICE, label: { code: 'declarePoints', value } },
        ],
        selectedValue: isSilent ? SILENT_CHOICE : DECLARE_CHOICE,
      },
    ],
  };
}

function describePlay(view: BeloteView, selection: Selection): TableDescription {
  const { state, seatIndex } = view;
  const ranking = getContractRanking(view);
  const status = [describeTrump(ranking)];
  const description = describeTrickGoal(view, ranking, { ...describeBelotePlay(view), status });
  const isOwnTurn = state.currentSeatIndex === seatIndex;
  const declarations = isOwnTurn ? listPendingDeclarations(view, seatIndex) : [];
  return declarations.length > 0
    ? offerDeclarations(description, declarations, selection)
    : description;
}

export function describeTable(view: BeloteView, selection: Selection): TableDescription {
  return view.state.contract ? describePlay(view, selection) : describeBidding(view);
}
