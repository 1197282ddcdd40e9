// Positions in which a house rule changes the right move.
import { createCompletedTricks } from '../../test/createCompletedTricks';
import { listBotCards, listBotMoves } from '../../test/createPosition';
import { belote, briscola, euchre, hearts, ohHell } from '../games/allGames';
import { president, scopa, spades } from '../games/allGames';
import { BOT_LEVELS } from './bot';

describe.each(BOT_LEVELS)('%s', (level) => {
  describe('in Hearts with the jack of diamonds', () => {
    const listCards = (plays, diamonds) =>
      listBotCards(hearts, level, {
        options: { jackOfDiamonds: true },
        state: { passingSeatIndexes: [] },
        plays: `AC 2C 3C 4C ${plays}`,
        hand: `${diamonds} 5C 9C 3S 6S 2H 6H`,
      });

    test('takes a trick that holds the jack', () => {
      expect(listCards('4D JD', '2D AD')).toEqual(['AD']);
    });

    test('wins with the jack when it plays last', () => {
      expect(listCards('4D 5D 6D', '2D JD')).toEqual(['JD']);
    });

    test('keeps the jack from a lost trick', () => {
      expect(listCards('AD', '2D JD')).toEqual(['2D']);
    });
  });

  test('wins tricks in a Hearts game that is played for them', () => {
    const winCondition = {
      ...hearts.defaultRules.winCondition,
      winningScore: 'highest',
      roundGoal: 'mostTricks',
    };
    const context = { rules: { ...hearts.defaultRules, winCondition } };
    const setup = {
      context,
      state: { passingSeatIndexes: [] },
      plays: '2C 3C 9C',
      hand: '4C 10C 2D',
    };

    expect(listBotCards(hearts, level, setup)).toEqual(['10C']);
  });

  test.each([
    ['tricks', 'AS'],
    ['penalty', '2S'],
  ])(
    'over its bid in Oh Hell, where a miss scores %s, plays %s',
    (missedBidScoring, expectedCard) => {
      const state = {
        bids: [0, 0, 0, 0],
        handSize: 6,
        completedTricks: createCompletedTricks([1, 1, 1, 1]),
      };
      const setup = {
        options: { missedBidScoring },
        state,
        zones: { upcard: '9H' },
        plays: '3S 4S 5S',
      };

      expect(listBotCards(ohHell, level, { ...setup, hand: 'AS 2S' })).toEqual([expectedCard]);
    },
  );

  test('takes a pointless trick in a Briscola game that is played for tricks', () => {
    const winCondition = { ...briscola.defaultRules.winCondition, roundGoal: 'mostTricks' };
    const context = { rules: { ...briscola.defaultRules, winCondition } };
    const setup = { context, state: { trump: 'H' }, plays: '4S', hand: '5S 2D 2C' };

    expect(listBotCards(briscola, level, setup)).toEqual(['5S']);
  });

  test('keeps within the cap on a team bid in Spades', () => {
    const hand = 'AS KS QS JS 10S 9S AH KH AD KD AC KC 2C';
    const setup = { options: { teamBidCapped: true }, state: { bids: [null, 1, 9, 1] }, hand };

    const bidValues = listBotMoves(spades, level, setup).map((move) => move.bidValue);

    expect(Math.max(...bidValues)).toBeLessThanOrEqual(4);
  });

  test.each([
    [true, 'bid'],
    [false, 'pass'],
  ])(
    'with stickTheDealer %s, answers a hopeless Euchre hand with a %s',
    (stickTheDealer, expectedAction) => {
      const state = { passCount: 7, currentSeatIndex: 3 };
      const setup = { options: { stickTheDealer }, state, topCard: 'QH', hand: '9S 9H 10H 9D 9C' };

      const actions = listBotMoves(euchre, level, setup).map((move) => move.action);

      expect(new Set(actions)).toEqual(new Set([expectedAction]));
    },
  );

  test('saves its trump in Belote where undertrumping is optional', () => {
    const state = { contract: { takerIndex: 0, trump: 'H' } };
    const setup = { options: { mustUndertrump: false }, state, plays: '7S JH' };

    const cards = listBotCards(belote, level, { ...setup, hand: 'AH 7D 8D 9D 7C 8C 9C JC' });

    expect(cards).not.toContain('AH');
  });

  test('swaps the seven of trumps for the upcard in Briscola', () => {
    const state = { trump: 'H', completedTricks: createCompletedTricks([1, 0]) };
    const setup = { options: { trumpSwap: true }, state, bottomCard: 'AH', hand: '7H 4D 5C' };

    const actions = listBotMoves(briscola, level, setup).map((move) => move.action);

    expect(new Set(actions)).toEqual(new Set(['declare']));
  });

  test('does not keep a two for last in President where finishing on it is barred', () => {
    const setup = { options: { noFinishingOnTwo: true }, state: { phase: 'play' }, hand: '5S 2H' };

    expect(listBotCards(president, level, setup)).toEqual(['2H']);
  });

  test('keeps its three in President after a revolution has made that the top rank', () => {
    const setup = { options: { revolution: true }, state: { phase: 'play', isReversed: true } };

    const cards = listBotCards(president, level, { ...setup, hand: '3S 4D 5C 6H 7S 8D 9C 10H AS' });

    expect(cards).not.toContain('3S');
  });

  test('takes the whole layout with an ace in Scopa where that is allowed', () => {
    const setup = {
      options: { aceTakesAll: true },
      zones: { layout: '7D 7S KD 6D' },
      hand: 'AS 2C 3C',
    };

    expect(listBotCards(scopa, level, setup)).toEqual(['AS']);
  });
});
