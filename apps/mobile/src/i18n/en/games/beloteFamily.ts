// The text that Belote and Coinche share.
import type { GameText, OptionText, RuleParagraphs } from '../../gameText';

export const BELOTE_CARD_RULES: GameText['rules'] = [
  {
    title: 'The cards',
    body: 'In trumps, from the top: jack 20, nine 14, ace 11, ten 10, king 4, queen 3, eight and seven 0. In the other suits: ace 11, ten 10, king 4, queen 3, jack 2, then nine, eight and seven 0. The last trick adds 10, for 162 in all. Winning every trick is a capot: the last trick then adds 100, for 252.',
  },
  {
    title: 'Tricks',
    body: 'The player on the dealer’s right leads, and play runs counter-clockwise. Follow suit if you can. When trumps are led, beat the highest one if you can, even your partner’s. If you can’t follow, you must win the trick with a trump if you can, unless your partner is already winning it.',
  },
  {
    title: 'Belote and rebelote',
    body: 'The king and queen of trumps in one hand are worth 20. The app calls them for you as you play them. They count toward the contract, and the other side can never take them.',
  },
];

export const BELOTE_PLAY_PARAGRAPHS: RuleParagraphs = {
  trumps: 'In the trump suit, the jack and then the nine rank above the other cards.',
  tricks:
    'Follow suit if you can. When trumps are led, beat the highest one if you can, even your partner’s. If you can’t follow, you must win the trick with a trump if you can, unless your partner is already winning it.',
  'mustUndertrump=true':
    'If you can’t follow and can’t beat an opponent’s trump, you must still play a lower one.',
};

export const BELOTE_SCORING_PARAGRAPHS: RuleParagraphs = {
  cards:
    'You score the cards in your tricks. In trumps, a jack is worth 18 more and a nine 14 more. The last trick adds 10, or 100 if your side won every trick. The king and queen of trumps in one hand are a belote, worth 20, which the other side can never take.',
};

export const UNDERTRUMP_OPTION: OptionText = {
  label: 'Must undertrump',
  description: 'If you can’t beat an opponent’s trump, you must still play a lower one.',
};

export const BELOTE_MESSAGES: GameText['messages'] = {
  mustUndertrump: 'You must trump, even lower',
  belote: 'Belote',
  rebelote: 'Rebelote',
  takerNote: 'Taker {{signedValue}}',
  loneTakerNote: 'Taker · {{value}}',
  taker: 'Taker',
  cardPointsItem: 'Cards won',
  lastTrickItem: 'Last trick',
  capotItem: 'Capot: every trick',
  beloteItem: 'Belote-rebelote',
  failedContractItem: 'Failed contract',
};
