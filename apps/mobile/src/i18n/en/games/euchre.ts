import type { GameText } from '../../gameText';

export const euchre: GameText = {
  name: 'Euchre',
  tagline: 'Five cards, two mighty jacks and one question: can your side take three tricks?',
  rules: [
    {
      title: 'Goal',
      body: 'Two teams play with 24 cards, nine to ace. The team that chooses trump, the makers, must take at least three of the five tricks. The first team to reach the target wins.',
    },
    {
      title: 'The bowers',
      body: 'The jack of trumps, the right bower, is the highest card. Next comes the other jack of the same colour, the left bower, which counts as a trump in every way. Then come ace, king, queen, ten and nine. In the other suits, aces are high.',
    },
    {
      title: 'Making trump',
      body: 'Everyone gets five cards, and one is turned up. From the dealer’s left, each player may order it up: its suit becomes trump, and the dealer swaps a card for it. If everyone passes, it is turned down and each player may call another suit.',
    },
    {
      title: 'Stick the dealer',
      body: 'If the second round comes back to the dealer, the dealer must call a suit. With this rule off, the dealer may pass too, and the next player deals.',
    },
    {
      title: 'Going alone',
      body: 'The player who makes trump may go alone. Their partner sits the round out.',
    },
    {
      title: 'Tricks',
      body: 'The first active player on the dealer’s left leads. Follow suit if you can; otherwise play anything. The highest trump wins, or else the highest card of the suit led.',
    },
    {
      title: 'Scoring',
      body: 'The makers score 1 for three or four tricks and 2 for all five, a march. A lone march scores 4. With fewer than three tricks they are euchred, and the defenders score 2.',
    },
  ],
  customRules: {
    play: {
      teams:
        'You and the player opposite are a team. The jack of trumps ranks above the rest of its suit. Next comes the other jack of the same colour, which counts as a trump in every way.',
      'trump=variable':
        'One card is turned up. In turn, each player may order it up: its suit becomes trump, and the dealer swaps a card for it. If everyone passes, each may call another suit.',
      'trump=fixed':
        'One card is turned up. In turn, each player may order it up and become the maker, and the dealer swaps a card for it.',
      'stickTheDealer=true': 'If nobody else calls, the dealer must.',
      'stickTheDealer=false': 'If nobody calls, the next player deals.',
      alone: 'The maker may go alone, and their partner then sits the round out.',
      tricks:
        'Follow suit if you can; otherwise play anything. The highest trump takes the trick, or else the highest card of the suit led, and its player leads next.',
    },
    scoring: {
      makers:
        'The makers score 1 for more than half of the tricks, 2 for all of them, and 4 for all of them alone. Otherwise the defenders score 2.',
    },
  },
  appHandles: [
    'Both rounds of bidding and the dealer’s swap',
    'Sorting the left bower with your trumps',
    'Tricks, marches and the score',
  ],
  leftToYou: ['Judging when to call', 'Daring to go alone', 'Remembering which bowers are out'],
  tips: [
    'Count on your partner for one trick. With two likely tricks of your own, call it.',
    'Ordering up gives the dealer a trump. Be bolder when your partner deals.',
    'As the dealer, discard your only card of a suit so that you can trump that suit.',
    'If the upcard is turned down, try the other suit of its colour: the dealer’s team is short of those jacks.',
  ],
  matchLengths: { 3: 'To 3', 5: 'To 5', 10: 'To 10', 15: 'To 15' },
  options: {
    stickTheDealer: {
      label: 'Stick the dealer',
      description: 'The dealer must call a suit if everyone else passes twice.',
    },
  },
  presets: {},
  messages: {
    upcardQuestion: 'Make {{suit}} trump?',
    wouldPickUp: '{{player}} would pick it up',
    otherSuitQuestion: 'Call another suit?',
    stuckQuestion: 'Choose the trump',
    callInstruction: 'The dealer turned down {{suit}}',
    dealerMustCall: 'As dealer, you must call a suit',
    orderUp: 'Order up',
    pickUp: 'Pick up',
    callSuit: 'Call {{suitIcon}}',
    goAlone: 'Alone',
    aloneCall: 'Alone {{suitIcon}}',
    aloneStatus: '{{suitIcon}} alone',
    makesTrump: '{{player}} makes {{suit}} trump',
    makesTrump_self: 'You make {{suit}} trump',
    goesAlone: '{{player}} goes alone in {{suit}}',
    goesAlone_self: 'You go alone in {{suit}}',
    picksUp: '{{player}} picks up the {{card}}',
    picksUp_self: 'You pick up the {{card}}',
    discardInstruction: 'Discard a card',
    sittingOut: 'Sitting out',
    partnerIsAlone: 'Your partner plays alone',
    maker: 'Maker',
    trickTally: 'Tricks {{value}}–{{total}}',
    leftBowerIsTrump: 'The {{card}} is a trump',
    majorityItem: 'Makers took {{value}} of {{total}} tricks',
    marchItem: 'March: all {{total}} tricks',
    loneMarchItem: 'Lone march: all {{total}} tricks',
    euchreItem: 'Euchre: makers took {{value}} of {{total}}',
    madeIt: '{{player}} called trump and made it',
    marched: '{{player}} called trump and marched!',
    marchedAlone: '{{player}} took every trick alone!',
    euchred: '{{player}} got euchred!',
  },
};
