import type { GameText } from '../../gameText';

export const ginRummy: GameText = {
  name: 'Gin Rummy',
  tagline: 'Build your melds in secret, then knock early or hold your nerve for gin.',
  rules: [
    {
      title: 'Goal',
      body: 'Arrange your ten cards into melds: sets of three or four of a rank, and runs of three or more in one suit. Aces are low. The cards left over are your deadwood: 10 for a jack, queen or king, 1 for an ace, and the number for the rest.',
    },
    {
      title: 'The first card',
      body: 'One card is turned up. The player who didn’t deal may take it; if not, the dealer may. If both pass, the first player draws from the stock.',
    },
    {
      title: 'Your turn',
      body: 'Draw from the stock or take the top discard, then discard one card. You may not discard the card you just took from the discards.',
    },
    {
      title: 'Knocking',
      body: 'When your discard leaves 10 or less in deadwood, you may knock and show your hand. Your opponent lays off any cards that extend your melds, and you score the difference in deadwood.',
    },
    {
      title: 'Undercut',
      body: 'If your opponent ends up with no more deadwood than you, they score the difference and a bonus of 25.',
    },
    {
      title: 'Gin',
      body: 'Knock with no deadwood and you score 25 plus all of your opponent’s deadwood. Nothing can be laid off against gin, and it can’t be undercut.',
    },
    {
      title: 'The end',
      body: 'If a turn ends with two cards in the stock and nobody has knocked, the same dealer deals again. The first player to reach the target wins.',
    },
  ],
  customRules: {
    play: {
      melds:
        'Arrange your hand into sets of three or four of a rank in different suits, and runs of three or more in one suit. A meld may hold one joker. The cards left over are your deadwood.',
      turn: 'Draw from the stock or take the top discard, then discard another card. If a turn ends with two cards in the stock, the deal is void.',
      'oklahoma=false':
        'You may knock when your discard leaves {{knockLimit}} or less in deadwood.',
      'oklahoma=true':
        'You may knock when your deadwood is worth no more than the first upcard. After an ace, only gin counts.',
      layOff:
        'Your opponent then lays off any cards that extend your melds, unless you have gin: no deadwood at all.',
    },
    scoring: {
      knock:
        'The lower deadwood scores the difference. If the knocker’s is not lower, they are undercut.',
      'classicBonuses=false': 'Gin and an undercut each add 25.',
      'classicBonuses=true': 'Gin adds 20 and an undercut 10.',
    },
  },
  appHandles: [
    'Grouping your best melds as you play',
    'Counting your deadwood',
    'Finding every lay-off and scoring it',
  ],
  leftToYou: ['Knocking now or playing for gin', 'Remembering what your opponent picked up'],
  tips: [
    'Knock early. In the first few turns your opponent is still holding high cards.',
    'Take a discard only when it makes a meld or lets you knock.',
    'A rank your opponent has thrown away is usually safe to throw back.',
    'Two high cards waiting for a third cost 20. Give them up by the middle of the stock.',
  ],
  matchLengths: { 1: 'One round', 50: 'To 50', 100: 'To 100', 150: 'To 150' },
  options: {
    oklahoma: {
      label: 'Oklahoma',
      description:
        'The first upcard sets the knock limit. An ace means gin only, and a spade doubles the round.',
    },
    bigGin: {
      label: 'Big gin',
      description: 'Meld all eleven cards, with no discard, for a bonus of 31.',
    },
    classicBonuses: {
      label: 'Classic bonuses',
      description: 'Gin earns 20 and an undercut 10, instead of 25 each.',
    },
  },
  presets: { oklahoma: 'Oklahoma' },
  messages: {
    deadwood: 'Deadwood {{value}}',
    knockLimit: 'Knock at {{value}}',
    knockLimitDoubled: 'Knock at {{value}} · ×2',
    ginOnly: 'Gin only',
    ginOnlyDoubled: 'Gin only · ×2',
    upcardQuestion: 'Take the first card?',
    upcardHint: 'If you do, you then discard',
    drawFromStock: 'Draw from the stock',
    chooseDiscard: 'Choose a card to discard',
    knockOrDiscard: 'End the round, or play on',
    layOffCards: 'Add your cards to their melds',
    nothingToLayOff: 'Nothing worth laying off',
    knockWith: 'Knock with {{value}}',
    showHand: 'Show your hand',
    layOffAndShow_one: 'Lay off 1 card and show',
    layOffAndShow_other: 'Lay off {{count}} cards and show',
    takeUpcardOrPass: 'Take the face-up card or pass',
    upcardRefused: 'You both passed on that card, so draw from the stock',
    tooMuchDeadwood: 'That leaves {{value}} in deadwood. You need {{total}} or less',
    ginRequired: 'The first upcard was an ace, so only gin counts',
    notBigGin: 'Big gin needs all your cards in melds',
    fitsNoMeld: 'That card doesn’t fit any of their melds',
    knockCall: 'Knock!',
    ginCall: 'Gin!',
    bigGinCall: 'Big gin!',
    refusedUpcard: '{{player}} passed',
    knocked: '{{player}} knocked with {{value}}',
    knockHeadline: '{{player}} knocked and won',
    ginHeadline: '{{player}} went gin!',
    bigGinHeadline: '{{player}} went big gin!',
    undercutHeadline: '{{player}} undercut the knock!',
    voidDeal: 'Two cards left and no knock: dealing again',
    deadwoodItem: '{{player}}’s deadwood',
    deadwoodItem_self: 'Your deadwood',
    ginItem: 'Gin bonus',
    bigGinItem: 'Big gin bonus',
    undercutItem: 'Undercut bonus',
    doubledItem: 'Doubled for the spade upcard',
  },
};
