import type { GameText } from '../../gameText';

export const spades: GameText = {
  name: 'Spades',
  tagline: 'Bid your tricks with your partner, take them, and not too many more.',
  rules: [
    {
      title: 'Goal',
      body: 'You and the player opposite are a team. Take the tricks that you bid between you. The first team to the target wins; if both reach it, the higher score does.',
    },
    {
      title: 'Bidding',
      body: 'Everyone gets 13 cards and bids once, starting on the dealer’s left. Your bid and your partner’s add up to the team’s contract, and it does not matter who takes which tricks.',
    },
    {
      title: 'Tricks',
      body: 'The player on the dealer’s left leads. Follow suit if you can; otherwise play anything. Spades are always trumps and aces are high. You may not lead a spade until one has been played, unless you hold nothing else.',
    },
    {
      title: 'Scoring',
      body: 'Make your contract and score 10 for each trick you bid. Fall short and you are set: you lose 10 for each trick you bid.',
    },
    {
      title: 'Bags',
      body: 'Each trick beyond the contract is a bag, worth 1 point. Bags add up from round to round, and every tenth costs your team 100.',
    },
    {
      title: 'Nil',
      body: 'Bid nil to promise that you will take no trick at all. Your team gains 100 if you succeed and loses 100 if you don’t. Your partner’s bid stands alone: any trick you take is a bag and does not help it.',
    },
  ],
  customRules: {
    play: {
      teams: 'You and the player opposite are a team.',
      tricks:
        'Follow suit if you can; otherwise play anything. The highest trump takes the trick, or else the highest card of the suit led, and its player leads next. You may not lead a trump until one has been played, unless you hold nothing else.',
    },
    scoring: {
      bidding:
        'Everyone bids a number of tricks once, and partners’ bids add up to the contract. Make it and score 10 for each trick you bid; fall short and lose as much.',
      bags: 'Each trick beyond the contract is a bag, worth 1 point. Every tenth bag costs your team 100.',
      nil: 'Bid nil to promise that you will take no trick. Your team gains 100 if you succeed and loses 100 if you don’t.',
    },
  },
  appHandles: [
    'Following suit and breaking spades',
    'Everyone’s tricks against their bid',
    'Nils, bags and the score sheet',
  ],
  leftToYou: ['Judging what your hand is worth', 'Choosing between a set and the bags it risks'],
  tips: [
    'Count a trick for each ace, each guarded king and each spade after your third.',
    'When your partner bids nil, lead your high cards so that theirs can slip underneath.',
    'Add up the four bids. At 12 or more, go for the set; at 10 or fewer, watch your bags.',
    'Against a nil, lead low, and stay under the bidder’s card when it is winning.',
  ],
  matchLengths: { 100: 'To 100', 300: 'To 300', 500: 'To 500' },
  options: {
    blindNil: {
      label: 'Blind nil',
      description:
        'When 100 behind, bid nil before you look, for 200. You then swap two cards with your partner.',
    },
    nilTricksCountForTeam: {
      label: 'Nil tricks help the team',
      description: 'The tricks of a failed nil count toward the partner’s bid.',
    },
    teamBidCapped: {
      label: 'Team bid up to 13',
      description: 'Partners may not bid more than 13 between them.',
    },
  },
  presets: {},
  messages: {
    nil: 'nil',
    blindNil: 'blind nil',
    nilFailed: 'Nil failed',
    bagCount: 'Bags {{value}}',
    tricksNeeded: 'Need {{value}}',
    bidMade: 'Made',
    teamBidTooHigh: 'Your team can’t bid more than {{total}}',
    cardsUnseen: 'Your cards stay face down for now',
    blindNilQuestion: 'Bid nil without looking?',
    blindNilHint: 'Take no trick for 200, or lose 200',
    lookAtCards: 'See my cards',
    isExchanging: '{{player}} is passing {{count}} cards',
    chooseExchangeCards: 'Choose {{count}} cards for {{player}}',
    exchangeCards: 'Pass {{count}} cards',
    spadesNotBroken: 'You can’t lead a spade until one has been played',
    trumpsNotBroken: 'You can’t lead a trump until one has been played',
    nilMadeItem: '{{player}} made a {{term}}',
    nilFailedItem: '{{player}} failed a {{term}}',
    bagsItem: 'Bags',
    bagPenaltyItem: '{{count}} bags reached',
    bothTeamsMade: 'Both teams made their bid',
    bothTeamsSet: 'Both teams are set',
    teamSet: '{{player}} and {{otherPlayer}} are set',
  },
};
