import { createRange, getItem } from '../../collections/arrays';
import {
  createScoreItem,
  createSideItem,
  omitBlankItems,
  sumScoreItems,
} from '../../mechanics/scoreItems';
import { getPartner, TEAM_COUNT } from '../../mechanics/sideCards';
import { countTricks } from '../../mechanics/tricks';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import { getSeatSide, listSeats } from '../../round/seats';
import { NIL_BID } from './rules';
import {
  describeBid,
  getContractProgress,
  isNil,
  type Bags,
  type ContractProgress,
  type SpadesData,
} from './state';

const POINTS_PER_BID_TRICK = 10;
const NIL_POINTS = 100;
const BLIND_NIL_POINTS = 200;
export const BAG_LIMIT = 10;
export const BAG_PENALTY = 100;

function isMade(contract: ContractProgress): boolean {
  return contract.trickCount >= contract.bid;
}

function listContractItems(contracts: readonly ContractProgress[]): ScoreItem[] {
  return contracts.flatMap((contract, teamIndex) => {
    if (contract.bid === 0) return [];
    const label = { code: 'bidAndTricks', total: contract.bid, value: contract.trickCount };
    const points = POINTS_PER_BID_TRICK * (isMade(contract) ? contract.bid : -contract.bid);
    return [createSideItem(label, TEAM_COUNT, teamIndex, points)];
  });
}

function describeNil(round: SpadesData, seatIndex: number, isNilMade: boolean): Message {
  const term = describeBid(round, seatIndex, NIL_BID).code;
  return { code: isNilMade ? 'nilMadeItem' : 'nilFailedItem', seatIndex, term };
}

function listNilItems(round: SpadesData, trickCounts: readonly number[]): ScoreItem[] {
  const nilSeatIndexes = listSeats(round).filter((seatIndex) => isNil(round, seatIndex));
  return nilSeatIndexes.map((seatIndex) => {
    const isNilMade = trickCounts[seatIndex] === 0;
    const points = seatIndex === round.state.blindNilSeatIndex ? BLIND_NIL_POINTS : NIL_POINTS;
    const label = describeNil(round, seatIndex, isNilMade);
    const teamIndex = getSeatSide(round, seatIndex);
    return createSideItem(label, TEAM_COUNT, teamIndex, isNilMade ? points : -points);
  });
}

function describeHeadline(round: SpadesData, contracts: readonly ContractProgress[]): Message {
  const setTeamIndexes = createRange(TEAM_COUNT).filter(
    (index) => !isMade(getItem(contracts, index)),
  );
  const [seatIndex] = setTeamIndexes;
  if (seatIndex === undefined) return { code: 'bothTeamsMade' };
  if (setTeamIndexes.length === TEAM_COUNT) return { code: 'bothTeamsSet' };
  return { code: 'teamSet', seatIndex, otherSeatIndex: getPartner(round, seatIndex) };
}

export function scoreRound(round: SpadesData): RoundResult<Bags> {
  const trickCounts = countTricks(round);
  const contracts = createRange(TEAM_COUNT).map((teamIndex) =>
    getContractProgress(round, teamIndex, trickCounts),
  );
  const newBags = contracts.map((contract) => contract.bagCount);
  const totalBags = newBags.map((count, teamIndex) => count + getItem(round.state.bags, teamIndex));
  const penalties = totalBags.map((count) => -BAG_PENALTY * Math.floor(count / BAG_LIMIT));
  const nilItems = listNilItems(round, trickCounts);
  const items = omitBlankItems([
    ...listContractItems(contracts),
    ...nilItems,
    createScoreItem({ code: 'bagsItem' }, newBags),
    createScoreItem({ code: 'bagPenaltyItem', count: BAG_LIMIT }, penalties),
  ]);
  return {
    points: sumScoreItems(items, TEAM_COUNT),
    items,
    headline: nilItems[0]?.label ?? describeHeadline(round, contracts),
    carryOver: totalBags.map((count) => count % BAG_LIMIT),
    trickCounts,
  };
}
