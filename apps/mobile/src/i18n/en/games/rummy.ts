import type { GameText } from '../../gameText';

export const rummy: GameText = {
  name: 'Rummy',
  tagline: 'Collect sets and runs, lay them down, and be the first with an empty hand.',
  rules: [
    {
      title: 'Goal',
      body: 'Get rid of all your cards by melding them. Whoever goes out scores the cards left in the other hands, and the first to reach the target wins.',
    },
    {
      title: 'The deal',
      body: 'Two players get ten cards each, three or four get seven, and five or six get six. One card is turned up to start the discards.',
    },
    {
      title: 'Melds',
      body: 'A set is three or four cards of one rank, all in different suits. A run is three or more cards of one suit in a row. The ace is low: A-2-3 is a run, and Q-K-A is not.',
    },
    {
      title: 'Your turn',
      body: 'Draw from the stock or take the top discard. Lay down any melds you like, and lay off cards by adding them to anyone’s melds. Then discard one card, but not the one you just took from the discards, unless it is your last.',
    },
    {
      title: 'Going out',
      body: 'Meld, lay off or discard your last card. A jack, queen or king left in a hand is worth 10, an ace 1, and any other card its number. Go out in a single turn, with nothing laid before, and you have gone rummy: the score is doubled.',
    },
    {
      title: 'When the stock runs out',
      body: 'The discards are shuffled into a new stock. If it runs out again after three reshuffles, the round is blocked, and the lowest hand scores the difference from each of the others.',
    },
    {
      title: 'Jokers',
      body: 'With two decks, a meld may hold one joker in place of any card. Lay off the card it stands for and the joker is yours; in a set, all four suits must be there. A joker left in hand is worth 25.',
    },
    {
      title: 'Opening',
      body: 'With an opening minimum, your first melds must go down together and add up to it. Until then you can’t lay off. A joker counts as the card it replaces, and an ace below a two counts 1.',
    },
    {
      title: 'Rami 51 and Scala 40',
      body: 'Both deal 13 cards from two decks with jokers, and aces are high or low. You take a discard only to use it at once, and go out with a discard. Your own cards count against you, or 100 if you never opened, and the lowest score wins. Scala opens at 40; Rami at 51, with a run that has no joker.',
    },
  ],
  customRules: {
    play: {
      melds:
        'A set is three or four cards of one rank, all in different suits. A run is three or more cards of one suit that follow each other in the rank order. A meld may hold one joker.',
      'aceHigh=true': 'An ace that is the lowest rank may also follow the highest.',
      turn: 'Draw from the stock or take the top discard. Lay down any melds you like, add cards to anyone’s melds, then discard one card.',
      'openingMinimum=30': 'Your first melds must be worth {{openingMinimum}} together.',
      'openingMinimum=40': 'Your first melds must be worth {{openingMinimum}} together.',
      'openingMinimum=51': 'Your first melds must be worth {{openingMinimum}} together.',
      'pureRun=true': 'Your first melds must include a run without a joker.',
      'meldTakenCard=true': 'You may take the discard only to use it at once.',
      'finalDiscard=true': 'You must go out with a discard.',
      stock:
        'An empty stock is refilled from the discards three times. After that the round is blocked.',
    },
    scoring: {
      'penaltyScoring=false': 'Whoever goes out scores the cards left in the other hands.',
      'penaltyScoring=true':
        'When someone goes out, the cards left in your hand count against you, or 100 if you had to open and never did.',
      rummy: 'Going out in a single turn, with nothing laid before, doubles the score.',
    },
  },
  appHandles: [
    'Checking melds and showing where a card fits',
    'Finding and adding up your opening',
    'Reshuffling and counting the hands',
  ],
  leftToYou: [
    'Dragging your cards into the order you like',
    'Choosing between a set and a run',
    'Remembering what the others picked up',
  ],
  tips: [
    'Keep 6-7 rather than 6-8. Two cards complete the first, and only one the second.',
    'Take a discard only when it finishes a meld. It tells everyone what you collect.',
    'Melds in your hand give others nothing to lay off on, but put them down before someone goes out.',
    'Late in a round, let unmatched picture cards go first.',
  ],
  matchLengths: { 1: 'One round', 100: 'To 100', 250: 'To 250', 500: 'To 500' },
  options: {
    jokers: {
      label: 'Two decks with jokers',
      description: '13 cards each, and four jokers that stand for any card.',
    },
    aceHigh: {
      label: 'Ace high or low',
      description: 'Q-K-A is a run too, and an ace is worth 11. K-A-2 is never a run.',
    },
    openingMinimum: {
      label: 'Opening minimum',
      description: 'The points that your first melds must add up to.',
      values: { 0: 'None', 30: '30', 40: '40', 51: '51' },
    },
    pureRun: {
      label: 'Open with a run',
      description: 'Your first melds must include a run without a joker.',
    },
    meldTakenCard: {
      label: 'Use the discard at once',
      description: 'Take the top discard only to meld it or lay it off straight away.',
    },
    finalDiscard: {
      label: 'Discard to go out',
      description: 'Your last card must go on the discards.',
    },
    penaltyScoring: {
      label: 'Penalty scoring',
      description: 'Your own cards count against you, and the lowest score wins.',
    },
  },
  presets: { rami51: 'Rami 51', scala40: 'Scala 40' },
  messages: {
    openingMinimum: 'Open with {{value}}+',
    openingRun: 'Open with a run',
    lastStock: 'Last stock',
    meldOrDiscard: 'Select cards to meld or discard',
    tapMeld: 'Tap a lit meld to add to it',
    selectionMelds: 'Ready to lay down',
    canOpen: 'You can open with these cards',
    cannotOpenYet: 'Select a card to discard',
    selectWholeOpening: 'Select all your opening melds',
    meldTakenCard: 'Use the card you took',
    meld: 'Meld',
    layOff: 'Lay off',
    open: 'Open',
    openWith: 'Open with {{value}}',
    jokerLow: 'Joker low',
    jokerHigh: 'Joker high',
    meldTooShort: 'Select at least {{count}} cards for a set or a run',
    notMelds: 'A set is one rank in different suits; a run is one suit in a row',
    notMeldsWithJokers: 'Each set or run can hold only one joker',
    openingTooLow: 'That makes {{value}}, and you need {{total}} to open',
    openingLacksPureRun: 'Your opening needs a run without a joker',
    mustOpenFirst: 'Open with your own melds first',
    mustMeldTakenCard: 'Meld or lay off the {{card}} first',
    mustKeepDiscard: 'Keep one card to discard',
    takeOnlyToOpen: 'You can take that card only to open with it',
    takeOnlyToMeld: 'You can take that card only to meld it or lay it off',
    opened: '{{player}} opened with {{value}}',
    melded: '{{player}} melded {{count}} cards',
    tookJoker: '{{player}} won back a joker',
    reshuffling: 'Shuffling the discards into a new stock',
    wentRummy: '{{player}} went rummy!',
    blocked: 'The stock ran out: the round is blocked',
    rummyItem: 'Doubled for rummy',
    unopenedItem: '{{player}} never opened',
    lowestHandItem: 'Lead of the lowest hand ({{value}})',
  },
};
