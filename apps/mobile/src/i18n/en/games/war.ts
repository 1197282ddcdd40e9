import type { GameText } from '../../gameText';

export const war: GameText = {
  name: 'War',
  tagline: 'Flip a card, and the higher one takes both. Turn up the same rank and it’s war.',
  rules: [
    {
      title: 'Goal',
      body: 'Hold the most cards when the last battle ends, or win them all before that. Equal piles are a draw.',
    },
    {
      title: 'Battles',
      body: 'Each player gets half the deck, face down. You both turn up your top card, and the higher rank takes both. Aces are high, and suits never matter.',
    },
    {
      title: 'War',
      body: 'Equal ranks start a war: you each add one card face down and one face up, and the higher new card takes everything. Another tie continues the war.',
    },
    {
      title: 'Running out',
      body: 'When your pile is empty, the cards you have won are shuffled into a new one. If you run short during a war, your last card is turned up and fights to the end of it. If you both run out on a tie, you each take your cards back.',
    },
  ],
  customRules: {
    play: {
      battles: 'Everyone turns up the top card of their pile, and the highest card takes them all.',
      'trump=fixed': 'A trump or a joker beats every other card.',
      war: 'A tie for the highest starts a war: everyone adds cards face down and one face up, and the highest new card takes everything.',
      end: 'The cards you win are shuffled into a new pile when you need them. The round ends after {{matchLength}} battles, or when one player holds every card.',
    },
    scoring: {
      cards: 'You score 1 for each card that you hold at the end.',
    },
  },
  appHandles: [
    'Dealing, and shuffling the cards you win',
    'Wars, and counting both piles',
    'Flipping for you, if you like',
  ],
  leftToYou: ['The suspense', 'Gloating after a double war'],
  tips: [
    'War is pure luck, so a first-time player has the same chance as anyone.',
    'An ace can only be lost in a war. Count them: whoever holds more is the favourite.',
    'Three cards face down makes each war worth ten cards, so comebacks are far more likely.',
    'Turn on Auto to sit back and watch.',
  ],
  matchLengths: { 10: '10 battles', 25: '25 battles', 50: '50 battles', 100: '100 battles' },
  options: {
    threeFaceDown: {
      label: 'Three face down',
      description: 'Each player stakes three hidden cards in a war, not one.',
    },
    shortDeck: { label: '32 cards', description: 'Play with 7 to ace only, for more wars.' },
  },
  presets: {},
  messages: {
    battle: 'Battle {{value}} of {{total}}',
    flipCard: 'Tap your pile to flip',
    flipForWar: 'Tap your pile to fight the war',
    war: 'War!',
    yourPile: 'Your pile',
    won: 'Won',
    winsCards: '{{player}} wins {{count}} cards',
    winsCards_self: 'You win {{count}} cards',
    cardsItem: 'Cards held',
    battlesFought_one: 'After {{count}} battle',
    battlesFought_other: 'After {{count}} battles',
  },
};
