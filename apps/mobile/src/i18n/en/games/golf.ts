import type { GameText } from '../../gameText';

export const golf: GameText = {
  name: 'Golf',
  tagline: 'Six cards, most of them hidden. Swap them down, pair them off and finish lowest.',
  rules: [
    {
      title: 'Goal',
      body: 'Each round is a hole, and the lowest total after the last hole wins.',
    },
    {
      title: 'The deal',
      body: 'Everyone gets six cards face down in two rows of three, and turns any two of them up. One card starts the discards. Five to eight players use two decks; nine or ten use three.',
    },
    {
      title: 'Your turn',
      body: 'Draw from the stock or take the top discard, then put that card face up in place of any of your six. You may not peek at a face-down card before you replace it. A card from the stock may be discarded instead; one from the discards must be used.',
    },
    {
      title: 'End of the hole',
      body: 'The hole ends as soon as one player has all six cards face up. Everyone else turns up what is left and scores it as it lies.',
    },
    {
      title: 'Scoring',
      body: 'A 2 scores −2, a king 0 and an ace 1. Cards from 3 to 10 score their number, and jacks and queens 10. Two cards of the same rank in one column score 0 together, even 2s.',
    },
    {
      title: 'With four cards',
      body: 'Your cards stay face down in a square, and you start by seeing the bottom two. A 2 scores 2. When you like your cards, knock instead of drawing: everyone else has one more turn.',
    },
  ],
  customRules: {
    play: {
      'fourCards=false':
        'Your cards lie face down in two rows. Turn any two of them up. The hole ends as soon as one player has every card face up.',
      'fourCards=true':
        'Your cards stay face down in two rows, and you start by seeing two of them. Knock instead of drawing, and everyone else has one more turn.',
      turn: 'Draw from the stock or take the top discard, then put that card in place of any of yours. A card from the stock may be discarded instead.',
    },
    scoring: {
      cards:
        'You score the value of your cards. Two of the same rank in one column score 0 together.',
    },
  },
  appHandles: [
    'The right number of decks for the table',
    'Adding up the cards you have showing',
    'Pairs, holes and the scorecard',
  ],
  leftToYou: ['Whether to gamble on a face-down card', 'When to end the hole'],
  tips: [
    'Turn up cards in two different columns, so that you have two ranks to pair.',
    'Keep 2s in separate columns: side by side they score −4, but paired they score 0.',
    'Look at the next player’s cards before you discard. Don’t hand them a pair.',
    'Ahead? End the hole quickly, while the others still have cards to fix.',
  ],
  matchLengths: { 1: '1 hole', 3: '3 holes', 9: '9 holes', 18: '18 holes' },
  options: {
    fourCards: {
      label: 'Four cards',
      description: 'A square of four that stays hidden from the others. Knock to end the hole.',
    },
    jokers: {
      label: 'Jokers',
      description: 'Two jokers in each deck score −2, and a 2 scores 2.',
    },
  },
  presets: {},
  messages: {
    drawn: 'Drawn',
    knockedNote: 'Knocked',
    lastTurns: 'Last turns',
    showing: 'You show {{value}}',
    turnUpCards_one: 'Turn up one more card',
    turnUpCards_other: 'Turn up {{count}} of your cards',
    chooseSlot: 'Tap a card to replace it',
    discardDrawn: 'Discard it instead',
    replacedCard: '{{player}} swapped out the {{card}}',
    turnedLastCard: '{{player}} has every card face up',
    turnedLastCard_self: 'You have every card face up',
    holeOver: 'The hole is over: cards up',
    alreadyFaceUp: 'That card is already face up',
    mustUseTakenCard: 'A card from the discards must replace one of yours',
    pairsItem: 'Paired off',
    wonHole: '{{player}} won the hole with {{value}}',
    holeTied: 'The hole is tied at {{value}}',
  },
};
