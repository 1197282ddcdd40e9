import type { GameText } from '../../gameText';
import {
  BELOTE_CARD_RULES,
  BELOTE_MESSAGES,
  BELOTE_PLAY_PARAGRAPHS,
  BELOTE_SCORING_PARAGRAPHS,
  UNDERTRUMP_OPTION,
} from './beloteFamily';

export const coinche: GameText = {
  name: 'Coinche',
  tagline: 'Belote with an auction: promise the points, name the trump, and dare them to double.',
  rules: [
    {
      title: 'Goal',
      body: 'Two teams bid for the right to choose the trump, then try to win the points they promised. The first team to reach the target wins; if both do, the higher score wins.',
    },
    {
      title: 'The auction',
      body: 'Everyone gets eight cards. In turn, pass or bid a trump and a number of points, from 80 to 160 in tens. Each bid must be higher than the last, and capot, a promise to win every trick, is the highest. You may bid after passing. Three passes after a bid end the auction; if nobody bids, the next player deals.',
    },
    {
      title: 'Coinche and surcoinche',
      body: 'On your turn, you may coinche an opponent’s bid. That ends the bidding and doubles the stake. Either player of the bidding team may answer with a surcoinche, which makes it four times.',
    },
    ...BELOTE_CARD_RULES,
    {
      title: 'Scoring',
      body: 'The takers must reach their bid and score more than the defenders. If they do, they add the bid to their points, and the defenders keep their own. If not, the defenders score all 162 and the bid. A capot bid is worth 250. After a coinche, the winners score all the tricks and twice the bid.',
    },
    {
      title: 'No trump and all trump',
      body: 'With this house rule, you may bid two more contracts in which no suit can trump another. In no trump (NT), aces are worth 19 and there is no belote. In all trump (AT), every suit ranks like trumps, you must beat the suit led if you can, and each suit can hold a belote: jack 14, nine 9, ace 6, ten 5, king 3, queen 1.',
    },
  ],
  customRules: {
    play: {
      auction:
        'You and the player opposite are a team. In turn, pass or bid a number of points from {{minBid}} to {{maxBid}}, or a capot: every trick. Three passes after a bid end the auction; if nobody bids, the next player deals.',
      'trump=variable': 'Each bid names the trump.',
      coinche:
        'You may coinche an opponent’s bid, which ends the bidding and doubles the stake. A surcoinche in reply doubles it again.',
      ...BELOTE_PLAY_PARAGRAPHS,
    },
    scoring: {
      ...BELOTE_SCORING_PARAGRAPHS,
      contract:
        'The takers must reach their bid and score more than the defenders. A capot bid is worth {{capotBid}}.',
      'scoringMethod=bidAndCards':
        'If they do, they add the bid to their points. If not, the defenders score all the tricks and the bid.',
      'scoringMethod=bidOnly': 'The side that wins the round scores the bid, and nothing else.',
      'scoringMethod=cardsOnly':
        'If they do, each side keeps its points. If not, the defenders score all the tricks.',
      'trump=none': 'With no trump, an ace is worth 8 more.',
      'noTrumpAndAllTrump=true':
        'You may also bid no trump, where an ace is worth 8 more, or all trump, where jacks and nines rise in every suit and the other scoring cards fall.',
    },
  },
  appHandles: [
    'The auction, coinche and surcoinche',
    'When you must trump, and how high',
    'Calling belote and rebelote',
    'Counting the points against the contract',
  ],
  leftToYou: ['Reading your partner’s bids', 'Counting the trumps', 'Choosing when to coinche'],
  tips: [
    'Open 80 with three trumps to the jack and a side ace, and 90 when you hold the nine as well.',
    'Raise your partner by 20 for the jack of trumps, and by 10 for the nine or a side ace. The bots do the same.',
    'Coinche with trumps, not only aces. A side ace is worth nothing once it is trumped.',
    'When your partner has the contract, lead a trump to help draw the opponents’.',
  ],
  matchLengths: { 300: 'To 300', 1000: 'To 1,000', 2000: 'To 2,000', 3000: 'To 3,000' },
  options: {
    scoringMethod: {
      label: 'Scoring',
      description:
        'Score the bid, the cards won, or both. With cards only, a coinche doubles them.',
      values: { bidAndCards: 'Both', bidOnly: 'Bid only', cardsOnly: 'Cards only' },
    },
    noTrumpAndAllTrump: {
      label: 'No trump and all trump',
      description: 'Two more contracts can be bid beside the four suits.',
    },
    mustUndertrump: UNDERTRUMP_OPTION,
  },
  presets: {},
  messages: {
    ...BELOTE_MESSAGES,
    noTrump: 'NT',
    allTrump: 'AT',
    trumpChoice: '{{term}}',
    capot: 'Capot',
    coinche: 'Coinche',
    surcoinche: 'Surcoinche',
    pointBid: '{{value}} {{term}}',
    capotBid: 'Capot {{term}}',
    pointStatus: '{{term}} {{value}}',
    capotStatus: '{{term}} capot',
    multiplier: '×{{value}}',
    placeBid: 'Bid {{value}} {{term}}',
    openQuestion: 'Open the bidding?',
    openInstruction: 'Choose the points and the trump',
    raiseQuestion: 'Bid higher?',
    highestBid: '{{player}} bid {{value}} {{term}}',
    coincheQuestion: 'Coinche the capot?',
    coincheInstruction: 'It doubles the stake',
    surcoincheQuestion: 'Coinched! Surcoinche?',
    surcoincheInstruction: 'It doubles the stake again',
    playsContract: '{{player}} plays {{value}} {{term}}',
    playsContract_self: 'You play {{value}} {{term}}',
    playsCapot: '{{player}} plays capot {{term}}',
    playsCapot_self: 'You play capot {{term}}',
    bidTooLow: 'Bid at least {{value}}',
    biddingClosed: 'No higher bid is possible now',
    cannotCoincheOwnBid: 'You can’t coinche your own team',
    bidItem: 'Contract: {{value}} {{term}}',
    capotBidItem: 'Contract: capot {{term}}',
    doubleItem: '{{term}} ×{{value}}',
    failedCoincheItem: 'Failed coinche',
    madeContract: '{{player}} bid {{total}} and made {{value}}',
    failedContract: '{{player}} bid {{total}} but made only {{value}}',
    failedMajority: '{{player}} did not beat the defence: {{value}} to {{total}}',
    madeCapot: '{{player}} bid a capot and made it!',
    failedCapot: '{{player}} bid a capot but lost a trick',
  },
};
