import type { GameText } from '../../gameText';

export const thirtyOne: GameText = {
  name: 'Thirty-One',
  tagline: 'Swap your way toward 31 in one suit, and knock before the others catch up.',
  rules: [
    {
      title: 'Goal',
      body: 'Don’t hold the worst hand. Each round costs the lowest hand a life, and the last player left wins. The game is also known as Schwimmen.',
    },
    {
      title: 'What a hand is worth',
      body: 'Add up your cards in one suit. An ace is 11, a picture card 10, and 7 to 10 their number. Three cards of one rank are worth 30½.',
    },
    {
      title: 'The deal',
      body: 'Everyone gets three of the 32 cards, and three more make a spare hand. The dealer keeps their own hand or takes the spare one unseen. The other goes face up on the table.',
    },
    {
      title: 'Your turn',
      body: 'Swap one card with the table, swap all three, or pass. You may never swap exactly two. When everyone passes in a row, three new cards are turned up; if the stock has run out, the round ends.',
    },
    {
      title: 'Ending the round',
      body: 'Knock instead of taking your turn, and everyone else has one more. A hand of 31 ends the round at once. So do three aces, which cost every other player a life.',
    },
    {
      title: 'Lives',
      body: 'If the lowest hands are tied, each loses a life, unless that would leave nobody in. After your last life you are “swimming”: you play on, but the next loss puts you out.',
    },
  ],
  customRules: {
    play: {
      deal: 'Three more cards make a spare hand. The dealer keeps their own hand or takes the spare one unseen, and the other goes face up on the table.',
      turn: 'Swap one card with the table, swap all three, or pass. When everyone passes in a row, three new cards are turned up.',
      end: 'Knock instead of taking your turn, and everyone else has one more. A hand of {{topValue}} ends the round at once.',
    },
    scoring: {
      value: 'Your hand is worth the total of its cards in one suit. A joker counts in any suit.',
      'threeOfAKind=true': 'Three cards of one rank are worth half a point less than {{topValue}}.',
      'threeAces=true': 'Three aces end the round and cost every other player a life.',
      lives: 'The lowest hand loses a life, and the last player left wins.',
      'swimming=true': 'After your last life you play on, but the next loss puts you out.',
    },
  },
  appHandles: [
    'What your hand is worth, as you swap',
    'Calling 31 the moment you have it',
    'Lives, swimming and the deal',
  ],
  leftToYou: ['Remembering which suit each player collects', 'Choosing the moment to knock'],
  tips: [
    'You don’t need the best hand, only not the worst. An early knock with 21 catches people out.',
    'Watch what the next player takes, and don’t leave that suit on the table.',
    'Three low cards of a suit beat two high ones: 7, 8 and 9 make 24.',
    'As the dealer, take the spare hand if no two of your cards share a suit.',
  ],
  matchLengths: { 1: '1 life', 2: '2 lives', 3: '3 lives', 5: '5 lives' },
  options: {
    swimming: {
      label: 'Swimming',
      description: 'After your last life, you stay in until you lose once more.',
    },
    threeOfAKind: {
      label: 'Three of a kind',
      description: 'Three cards of one rank are worth 30½.',
    },
    threeAces: {
      label: 'Three aces',
      description: 'They end the round at once, and everyone else loses a life.',
    },
  },
  presets: {},
  messages: {
    threeAces: 'three aces',
    thirtyAndAHalf: '30½',
    threeOfAKind: 'three of a kind',
    ownHand: 'You hold {{term}}',
    shownHand: '{{player}} had {{term}}',
    handCall: '{{term}}!',
    announced: '{{player}} has {{term}}!',
    announced_self: 'You have {{term}}!',
    spareHand: 'Spare hand',
    keepThisHand: 'Keep this hand?',
    orTakeSpareHand: 'Or take the spare one, unseen',
    keepHand: 'Keep',
    takeSpareHand: 'Take the spare',
    keptHand: '{{player}} kept the first hand',
    tookSpareHand: '{{player}} took the spare hand',
    chooseOwnCard: 'Pick a card to swap',
    chooseTableCard: 'Now tap the card you want',
    lastTurn: 'Last turn: swap or pass',
    swapAll: 'Swap all',
    swappedAll: '{{player}} swapped all three',
    passed: '{{player}} passed',
    tableRenewed: 'All passed: three new cards',
    stockExhausted: 'All passed, and the stock is out',
    showdown: 'Cards on the table!',
    selectOwnCardFirst: 'First pick the card you want to give up',
    swapOneOrAll: 'Swap one card or all three',
    alreadyKnocked: '{{player}} already knocked',
  },
};
