// Hard's bidding, from an estimate of the card points by which it would make a garde.
import { findMaxBy } from '../../collections/arrays';
import { PASS_MOVE, type Move } from '../../round/move';
import { createBidMove, listOpenContracts } from './auction';
import { listJustifiedContracts } from './handEvaluation';
import { canRiskPetite, estimateMargin } from './handValue';
import { estimateBidEquity, estimatePassEquity } from './matchEquity';
import type { Contract } from './rules';
import type { TarotView } from './state';

/** In card points. However far behind Hard is, it does not bid a hopeless hand. */
const MIN_MARGIN = -8;
/** In card points. Without it Hard takes too many risks, and wins fewer simulated matches. */
const CAUTION_MARGIN = 2;

/** Takes a garde where it expects to win, since that doubles the gain. */
function chooseForPoints(view: TarotView): Contract | null {
  if (estimateMargin(view) >= 0) return 'garde';
  return canRiskPetite(view) ? 'petite' : null;
}

/** Only first place wins, so a seat that trails takes risks and one that leads avoids them. */
function chooseForMatch(view: TarotView, dealCount: number): Contract | null {
  const margin = estimateMargin(view) - CAUTION_MARGIN;
  if (margin < MIN_MARGIN) return null;
  const contracts = listOpenContracts(view).filter(
    (contract) => contract === 'petite' || contract === 'garde',
  );
  return findMaxBy([null, ...contracts], (contract) =>
    contract === null
      ? estimatePassEquity(view, margin, dealCount)
      : estimateBidEquity(view, contract, margin, dealCount),
  );
}

function chooseContract(view: TarotView): Contract | null {
  const contract = listJustifiedContracts(view).at(-1);
  const isHighContract = contract === 'gardeSans' || contract === 'gardeContre';
  if (isHighContract && estimateMargin(view) >= 0) return contract;
  const { roundCount, winningScore } = view.rules.winCondition;
  if (roundCount === null || winningScore !== 'highest') return chooseForPoints(view);
  return chooseForMatch(view, roundCount - view.roundIndex);
}

export function chooseHardBid(view: TarotView): Move {
  const contract = chooseContract(view);
  const isOpen = contract !== null && listOpenContracts(view).includes(contract);
  return isOpen ? createBidMove(contract) : PASS_MOVE;
}
