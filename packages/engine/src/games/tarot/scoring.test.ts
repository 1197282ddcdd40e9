import { createTarotRound } from '../../../test/createTarotRound';
import { getTestResult, playTestCards } from '../../../test/createTestRound';
import { sumScoreItems } from '../../mechanics/scoreItems';
import { tarot } from '.';
import { listContractItems } from './scoring';

const EXACT_PETITE = {
  contract: 'petite',
  oudlers: ['T1'],
  cardPoints: 51,
  targetPoints: 51,
  petitAuBoutSide: null,
  poignees: [],
  isSlamAnnounced: false,
  slamSide: null,
};

function listItems(outcome, seatCount = 4, partnerIndex = null) {
  const attack = { seatCount, takerIndex: 0, partnerIndex };
  return listContractItems({ ...EXACT_PETITE, ...outcome }, attack);
}

test.each([
  ['25 for a petite made exactly', {}, 25],
  ['each point over the target', { cardPoints: 57 }, 31],
  ['each point short of the target', { cardPoints: 48 }, -28],
  ['a whole point for a half over', { cardPoints: 51.5 }, 26],
  ['a whole point for a half short', { cardPoints: 50.5 }, -26],
  ['twice for a garde', { contract: 'garde', cardPoints: 52 }, 52],
  ['four times for a garde sans', { contract: 'gardeSans', cardPoints: 52 }, 104],
  ['six times for a garde contre', { contract: 'gardeContre', cardPoints: 52 }, 156],
  ['a multiplied petit au bout', { contract: 'garde', petitAuBoutSide: 'attack' }, 70],
  ['less the defence’s petit au bout', { petitAuBoutSide: 'defence' }, 15],
  ['the petit au bout of a lost deal', { cardPoints: 50, petitAuBoutSide: 'attack' }, -16],
  ['an unmultiplied poignée', { contract: 'garde', poignees: ['simplePoignee'] }, 70],
  ['every poignée shown', { poignees: ['simplePoignee', 'doublePoignee'] }, 75],
  ['the poignée to the defence that wins', { cardPoints: 50, poignees: ['triplePoignee'] }, -66],
  ['200 for a slam', { slamSide: 'attack' }, 225],
  ['400 for an announced slam', { slamSide: 'attack', isSlamAnnounced: true }, 425],
  ['less 200 for a failed slam', { isSlamAnnounced: true }, -175],
  ['less 200 for a slam by the defence', { cardPoints: 1, slamSide: 'defence' }, -275],
])('a share counts %s', (_title, outcome, expectedShare) => {
  const [, defenderPoints] = sumScoreItems(listItems(outcome), 4);

  expect(-defenderPoints).toBe(expectedShare);
});

test.each([
  ['three players', 3, null, [50, -25, -25]],
  ['four players', 4, null, [75, -25, -25, -25]],
  ['five players with a partner', 5, 2, [50, -25, 25, -25, -25]],
  ['five players with the called card unplayed', 5, null, [100, -25, -25, -25, -25]],
  ['five players when the taker held the called card', 5, 0, [100, -25, -25, -25, -25]],
])('the shares sum to zero for %s', (_title, seatCount, partnerIndex, expectedPoints) => {
  expect(sumScoreItems(listItems({}, seatCount, partnerIndex), seatCount)).toEqual(expectedPoints);
});

test('itemizes the contract and the margin', () => {
  expect(listItems({ contract: 'garde', cardPoints: 54 })).toEqual([
    {
      label: { code: 'contractItem', term: 'garde', value: 25, count: 2 },
      values: [150, -50, -50, -50],
    },
    {
      label: { code: 'overItem', value: 3, total: 51, count: 2, cards: ['T1'] },
      values: [18, -6, -6, -6],
    },
  ]);
});

test('every other seat pays 10 for a misère', () => {
  const state = { miseres: [{ seatIndex: 2, misere: 'trumpMisere' }] };
  const round = createTarotRound({ hands: ['KH', '2H', '3H', '4H'], state });

  playTestCards(tarot, round, 'KH 4H 3H 2H');

  expect(getTestResult(tarot, round).items.at(-1).values).toEqual([-10, -10, 30, -10]);
});
