import type { GameText } from '../../gameText';

export const durak: GameText = {
  name: 'Durak',
  tagline: 'Attack, defend and pile on. The last player holding cards is the fool.',
  rules: [
    {
      title: 'Goal',
      body: 'Get rid of your cards once the stock has run out. The last player holding any is the durak, the fool, and takes a penalty point. If the last two go out together, it is a draw. Fewest points wins.',
    },
    {
      title: 'The deal',
      body: 'The deck has 36 cards, from six up to ace. Everyone gets six, and the card under the stock shows the trump suit. The lowest trump attacks first. In later rounds the durak deals, and the player on their left attacks first.',
    },
    {
      title: 'Attack and defence',
      body: 'Attack the player on your left with one card, or several of the same rank. They must beat each with a higher card of the same suit or with a trump. Only a higher trump beats a trump.',
    },
    {
      title: 'Throwing in',
      body: 'The attacker, and then everyone else, may add cards of any rank already on the table. An attack has at most six cards, and never more than the defender held when it began.',
    },
    {
      title: 'Ending the attack',
      body: 'If you beat every card, they are all discarded and you attack next. If you can’t or won’t, the others may throw in some more, then you pick up the lot and lose your turn to attack.',
    },
    {
      title: 'Drawing',
      body: 'After each attack everyone draws back up to six cards, the attacker first and the defender last. The face-up trump is the last card drawn.',
    },
  ],
  customRules: {
    play: {
      'trump=variable': 'The card under the stock shows the trump suit.',
      attack:
        'Attack the next player with one card, or several of the same rank. They must beat each with a higher card of the same suit, or with a trump.',
      throwIn:
        'Everyone else may add cards of any rank already on the table, up to six in all, and never more than the defender held.',
      'transfer=true':
        'Before beating a card, the defender may add one of the same rank and pass the attack on.',
      end: 'Beat every card, and they are discarded and you attack next. Otherwise you pick them all up and lose your turn. Then everyone draws back up to a full hand while the stock lasts.',
    },
    scoring: {
      durak: 'The last player holding cards is the durak, and scores a penalty point.',
    },
  },
  appHandles: [
    'Which cards can beat or be thrown in',
    'The six-card limit and who may throw in',
    'Drawing back up to six, in order',
  ],
  leftToYou: ['Remembering which trumps are gone', 'Knowing when taking is cheaper than defending'],
  tips: [
    'Attack with low cards while the stock lasts, and save your trumps for the end.',
    'Defend with a rank that is already on the table: it gives nobody anything new to throw in.',
    'Early on, picking up one low card can be better than spending a high trump.',
    'Collect pairs. Two or three cards of a rank make an attack that is hard to beat off.',
  ],
  matchLengths: { 1: 'One round', 3: '3 rounds', 5: '5 rounds' },
  options: {
    transfer: {
      label: 'Transfer',
      description:
        'Before beating anything, add a card of the same rank to pass the attack to the next player.',
    },
    fullDeck: { label: '52 cards', description: 'Add the twos to fives, for a longer round.' },
  },
  presets: {},
  messages: {
    attacker: 'Attacker',
    defender: 'Defender',
    safe: 'Safe',
    durak: 'Durak',
    hasLowestTrump: '{{player}} has the lowest trump',
    hasLowestTrump_self: 'You have the lowest trump',
    attacks: '{{player}} attacks {{otherPlayer}}',
    attacks_self: 'You attack {{otherPlayer}}',
    takesCards: '{{player}} is picking up',
    takesCards_self: 'You are picking up',
    tookCards_one: '{{player}} picked up {{count}} card',
    tookCards_other: '{{player}} picked up {{count}} cards',
    beatOff: '{{player}} beat off the attack',
    attackPlayer: 'Attack {{player}}',
    attack: 'Attack',
    attackWithSet_one: 'Attack with the {{rank}}',
    attackWithSet_other: 'Attack with {{term}} {{ranks}}',
    beatOrTake_one: 'Beat the {{rank}}, or take',
    beatOrTake_other: 'Beat all {{count}} cards, or take',
    cannotBeat_one: 'You can’t beat the {{rank}}',
    cannotBeat_other: 'You can’t beat these cards',
    take: 'Take',
    taking: 'Taking',
    beat: 'Beat it',
    throwCard: 'Throw it in',
    takeCall: 'I take',
    transferWith: 'Transfer',
    transferCall: 'Transfer!',
    throwIn: 'Throw in a matching rank?',
    nothingToThrow: 'You have nothing to throw in',
    done: 'Done',
    mustAttack: 'It is your attack, so you can’t pass',
    chooseCardFirst: 'Choose a card first',
    rankNotOnTable: 'You can only throw in a rank that is on the table',
    attackTooLarge_one: 'The defender can only face one more card',
    attackTooLarge_other: 'The defender can only face {{count}} more cards',
    needsHigherCard: 'The {{card}} needs a higher card of its suit, or a trump',
    needsHigherInSuit: 'The {{card}} needs a higher card of its suit',
    needsHigherTrump: 'Only a higher trump beats the {{card}}',
    transferTooLate: 'You can’t transfer once you have beaten a card',
    transferNeedsRank: 'Only another {{rank}} can transfer this attack',
    transferTooLarge: 'The next player has too few cards to face this attack',
    durakItem_one: 'Left with {{count}} card',
    durakItem_other: 'Left with {{count}} cards',
    drawItem: 'Everyone went out',
    isDurak: '{{player}} is the durak',
    isDurak_self: 'You are the durak',
    noDurak: 'A draw: nobody is the durak',
  },
};
