import type { GameText } from '../../gameText';

export const ohHell: GameText = {
  name: 'Oh Hell',
  tagline: 'Say exactly how many tricks you will take. One too many is as bad as one too few.',
  rules: [
    {
      title: 'Goal',
      body: 'Take exactly the number of tricks that you bid, round after round. The highest score after the last round wins.',
    },
    {
      title: 'The deal',
      body: 'The first round has the largest hand, and each round has one card fewer, down to a single card. Six players start with at most eight cards, and seven with seven. After the deal, the next card is turned up and its suit is trumps.',
    },
    {
      title: 'Bidding',
      body: 'Starting on the dealer’s left, everyone bids a number of tricks, and zero is allowed. The dealer bids last and may not make the bids add up to the number of tricks, so someone always misses.',
    },
    {
      title: 'Tricks',
      body: 'The player on the dealer’s left leads any card. Follow suit if you can; otherwise trump or throw anything. The highest trump wins, or else the highest card of the suit led. Aces are high.',
    },
    {
      title: 'Scoring',
      body: 'Each trick is worth 1 point. Take exactly what you bid and you get 10 more.',
    },
  ],
  customRules: {
    play: {
      'handSequence=down':
        'The first round has the largest hand, and each round has one card fewer, down to one.',
      'handSequence=downUp': 'The hands shrink from the largest to one card, then grow again.',
      'handSequence=up':
        'The first round has one card, and each round one more, up to the largest hand.',
      'handSequence=upDown': 'The hands grow from one card to the largest, then shrink again.',
      end: 'The match ends with the last hand, unless it has a target or a number of rounds: then the hands repeat.',
      'trump=variable': 'After the deal, the next card is turned up and its suit is trump.',
      tricks:
        'Follow suit if you can; otherwise play anything. The highest trump takes the trick, or else the highest card of the suit led, and its player leads next.',
    },
    scoring: {
      bidding:
        'Everyone bids a number of tricks, the dealer last. Take exactly that many and you score {{pointsPerTrick}} for each, and {{exactBidBonus}} more.',
      'dealerBidRestricted=true':
        'The dealer may not make the bids add up to the number of tricks.',
      'missedBidScoring=tricks': 'If you miss, you still score your tricks.',
      'missedBidScoring=nothing': 'If you miss, you score nothing.',
      'missedBidScoring=penalty':
        'If you miss, you lose {{pointsPerTrick}} for each trick over or under.',
    },
  },
  appHandles: [
    'Hand sizes, trumps and the dealer’s barred bid',
    'Everyone’s tricks against their bid',
    'Bonuses and the score sheet',
  ],
  leftToYou: ['Guessing what was never dealt', 'Handing a rival one trick too many'],
  tips: [
    'Middle cards are the danger. Aces and twos do what you expect; nines and tens do not.',
    'If the table has overbid, take your tricks early. If it has underbid, shed high cards early.',
    'In small hands most of the deck is not in play, so even a low trump usually wins.',
    'Once you have your tricks, play the highest card that still loses.',
  ],
  matchLengths: { 3: '3 cards', 5: '5 cards', 7: '7 cards', 10: '10 cards' },
  options: {
    dealerBidRestricted: {
      label: 'Hook the dealer',
      description: 'The dealer may not make the bids add up to the number of tricks.',
    },
    handSequence: {
      label: 'Hand sizes',
      description: 'How the number of cards changes from round to round.',
      values: { down: 'Down', downUp: 'Down, up', up: 'Up', upDown: 'Up, down' },
    },
    exactBidBonus: {
      label: 'Exact bid bonus',
      description: 'What you get for taking exactly your bid.',
      values: { 5: '5', 10: '10', 20: '20' },
    },
    pointsPerTrick: {
      label: 'Points per trick',
      description: 'What each trick is worth.',
      values: { 1: '1', 2: '2', 10: '10' },
    },
    missedBidScoring: {
      label: 'A missed bid scores',
      description: 'With a penalty, each trick over or under costs what a trick is worth.',
      values: { tricks: 'Its tricks', nothing: 'Nothing', penalty: 'A penalty' },
    },
  },
  presets: {},
  messages: {
    upcard: 'Trump',
    forbiddenBidHint: 'As dealer, you can’t bid {{value}}',
    bidsCannotTotal: 'The dealer can’t make the bids add up to {{total}}',
    overbid: 'Overbid by {{value}}',
    underbid: 'Underbid by {{value}}',
    evenBids: 'Even bids',
    exactBidItem: 'Exact bid',
    onlyExactBid: 'Only {{player}} made the bid',
    exactBidCount_zero: 'Nobody made their bid',
    exactBidCount_other: '{{count}} players made their bid',
  },
};
