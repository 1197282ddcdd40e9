// Positions in which a wrong card is a blunder that any player notices.
import { listBotCards } from '../../test/createPosition';
import { getSuit } from '../cards/card';
import { belote, briscola, coinche, euchre, hearts } from '../games/allGames';
import { spades, tarot, tressette } from '../games/allGames';
import { BOT_LEVELS } from './bot';

// In a game with trumps, the trump is hearts, except in Spades and Tarot.
const BELOTE = { contract: { takerIndex: 0, trump: 'H' } };
const COINCHE = { contract: { takerIndex: 0, trump: 'H', bidValue: 80 } };
const BRISCOLA = { trump: 'H' };
const EUCHRE = { contract: { makerIndex: 0, trump: 'H', isAlone: false }, passCount: 4 };
const SPADES = { bids: [3, 3, 3, 3] };
const HEARTS = { passingSeatIndexes: [] };
const TAROT = {
  phase: 'playing',
  petitSecSeatIndex: null,
  winningBid: { takerIndex: 0, contract: 'garde' },
};
const TAROT_DEFENCE = { ...TAROT, winningBid: { takerIndex: 1, contract: 'garde' } };

describe.each(BOT_LEVELS)('%s', (level) => {
  describe("does not trump its partner's winner", () => {
    // prettier-ignore
    test.each([
      ['Belote, third', belote, BELOTE, 'AS 7S', '7H 8H KH 7D 8D 9C JC QC'],
      ['Belote, last', belote, BELOTE, '7S KS 8S', '7H 8H KH 7D 8D 9C JC QC'],
      ['Coinche, third', coinche, COINCHE, 'AS 7S', '7H 8H KH 7D 8D 9C JC QC'],
      ['Euchre, third', euchre, EUCHRE, 'AS 9S', '9H 10H 9D 10C QC'],
      ['Euchre, last', euchre, EUCHRE, '9S QS 10S', '9H 10H 9D 10C QC'],
      ['Briscola, last', briscola, BRISCOLA, '4S AS 5S', '2H 4D 5C'],
      ['Spades, third', spades, SPADES, 'AH 2H', '2S 5S 9S KS 2D 4D 7D 9D JD 3C 6C 8C QC'],
      ['Spades, last', spades, SPADES, '3H JH 2H', '2S 5S 9S KS 2D 4D 7D 9D JD 3C 6C 8C QC'],
    ])('in %s to play', (_title, game, state, plays, hand) => {
      const cards = listBotCards(game, level, { seatCount: 4, state, plays, hand });

      expect(cards.map(getSuit)).not.toContain(game === spades ? 'S' : 'H');
    });
  });

  describe("feeds points to its partner's trick", () => {
    // prettier-ignore
    test.each([
      ['Belote', belote, BELOTE, '7S AS 8S', '10D 7D 8D 7C 8C 9C JC QC', '10D'],
      ['Coinche', coinche, COINCHE, '7S AS 8S', '10D 7D 7H 7C 8C 9C 8D 9D', '10D'],
      ['Briscola', briscola, BRISCOLA, '4S 7H 5S', 'AD 4D 5C', 'AD'],
      ['Tressette', tressette, {}, '4S 3S 5S', 'AS 6S 4H 5H 6H 4D 5D 4C 5C 6C', 'AS'],
      ['Tarot', tarot, TAROT, '2H 5H 4H', '3H QH T5 T6 2S 3S 4S 2D 3D 2C', 'QH'],
      ['the last tricks of Tarot', tarot, TAROT, '2H KH 4H', '3H QH T5 2S 2D', 'QH'],
    ])('in %s', (_title, game, state, plays, hand, expectedCard) => {
      expect(listBotCards(game, level, { seatCount: 4, state, plays, hand })).toEqual([expectedCard]);
    });
  });

  describe('keeps clear of the queen of spades', () => {
    const FIRST_TRICK = 'AC 2C 3C 4C';
    const LONG_HAND = '5C 9C 3D 7D 10D 2H 6H 9H';

    describe.each([
      ['early', `${LONG_HAND} JH`],
      ['late', '5C 7D 6H'],
    ])('%s in the deal', (_title, otherCards) => {
      const listCards = (plays, spadeCards) =>
        listBotCards(hearts, level, {
          state: HEARTS,
          plays: `${FIRST_TRICK} ${plays}`,
          hand: `${spadeCards} ${otherCards}`,
        });

      test('by ducking under it', () => {
        expect(listCards('5S QS', 'AS KS 3S')).toEqual(['3S']);
      });

      test('by not winning a trick with it', () => {
        expect(listCards('2S 3S 4S', 'QS 9S 8S')).not.toContain('QS');
      });

      test('by not playing the ace before it', () => {
        expect(listCards('9S', 'AS 4S 3S')).not.toContain('AS');
      });

      test('by not leading it', () => {
        expect(listCards('', 'QS 4S 3S')).not.toContain('QS');
      });

      test('by not leading the king into it', () => {
        expect(listCards('', 'KS 4S 3S')).not.toContain('KS');
      });

      test('by dropping it under the ace', () => {
        expect(listCards('AS', 'QS 4S 3S')).toEqual(['QS']);
      });
    });
  });

  describe("covers its partner's nil", () => {
    const OTHER_CARDS = '2D 4D 7D 9D JD 3C 6C 8C QC';
    const listCards = (bids, plays, cards) =>
      listBotCards(spades, level, { state: { bids }, plays, hand: `${cards} ${OTHER_CARDS}` });

    test('by overtaking', () => {
      expect(listCards([0, 4, 4, 4], '9H 2H', '3H KH 2S 5S')).toEqual(['KH']);
    });

    test('by trumping', () => {
      expect(listCards([4, 0, 4, 4], '2H 9H 3H', '5S 2C 4C 3D')).toEqual(['5S']);
    });

    test('by playing high before the partner', () => {
      expect(listCards([4, 4, 4, 0], '3H', '2H AH 2S 5S')).toEqual(['AH']);
    });
  });

  describe('keeps the Petit out of danger', () => {
    // prettier-ignore
    test.each([
      ['as the taker on lead', TAROT, '', 'T1 T8 T9 T15 KS 2S 3S 2H 3H 4D 5C'],
      ['as a defender on lead', TAROT_DEFENCE, '', 'T1 T8 KS 2S 3S 2H 3H 4D 5C 6C 7C'],
      ['on lead in the last tricks', TAROT, '', 'T1 T8 T9 2S 4D'],
      ['on lead with only trumps', TAROT, '', 'T1 T8 T9'],
      ['on lead beside the Excuse', TAROT, '', 'T1 EX T21 T9'],
      ["under the taker's trump", TAROT, 'T15', 'T1 T8 2S 3S 4D'],
    ])('%s', (_title, state, plays, hand) => {
      expect(listBotCards(tarot, level, { state, plays, hand })).not.toContain('T1');
    });
  });
});
