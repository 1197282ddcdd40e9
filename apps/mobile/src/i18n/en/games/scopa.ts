import type { GameText } from '../../gameText';

export const scopa: GameText = {
  name: 'Scopa',
  tagline: 'Match, add up and sweep the table, with one eye always on the settebello.',
  rules: [
    {
      title: 'Goal',
      body: 'Capture cards from the table and be first to the target at the end of a round. Two or three play alone, four as two teams. If the lead is tied at the target, you play another round.',
    },
    {
      title: 'The deal',
      body: 'Everyone gets three cards and four go face up on the table. If three of those are kings, the cards are dealt again. Play runs counter-clockwise, and when all hands are empty everyone gets three more.',
    },
    {
      title: 'Capturing',
      body: 'Play one card. It takes a table card of the same value, or several that add up to it: ace 1, jack 8, knight 9, king 10. A single match must be taken before a sum. A card that can capture must; any other stays on the table.',
    },
    {
      title: 'Scopa',
      body: 'Take every card on the table and you score a scopa, worth 1 point. The very last card of a round never makes one. Whatever is left at the end goes to the last player who captured.',
    },
    {
      title: 'Scoring',
      body: 'Score 1 point each for the most cards, the most coins (diamonds, with French suits), the 7 of coins, called the settebello, and the best primiera. A tied point goes to nobody.',
    },
    {
      title: 'Primiera',
      body: 'Add up your best card in each suit: a 7 counts 21, a 6 is 18, an ace 16, a 5 is 15, a 4 is 14, a 3 is 13, a 2 is 12 and a court 10. You need all four suits.',
    },
    {
      title: 'Scopone and Escoba',
      body: 'Scopone is for two teams, with the whole deck dealt at once. In Escoba your card and the cards it takes must add up to 15, and the dealer sweeps an opening table that makes 15, or two 15s.',
    },
  ],
  customRules: {
    play: {
      deal: 'When all hands are empty, everyone is dealt more while the stock lasts. Four or more players form two teams.',
      'fifteen=false':
        'Play one card. It takes a table card of the same value, or else several that add up to it.',
      'fifteen=true': 'Play one card. It takes any table cards that make 15 with it.',
      capture:
        'A card that can capture must; any other stays on the table. What is left at the end goes to the last player who captured.',
    },
    scoring: {
      scopa: 'Taking every card on the table scores 1, except with the very last card.',
      round:
        'Score 1 each for the most cards, the most coins (diamonds), the 7 of coins and the best primiera. A tied point goes to nobody.',
      primiera:
        'For the primiera, add up your best card of every suit: a 7 counts 21, a 6 is 18, an ace 16, a 5 is 15, a 4 is 14, a 3 is 13, a 2 is 12 and a court 10.',
    },
  },
  appHandles: [
    'Showing every capture a card can make',
    'Dealing and counting each scopa',
    'Cards, coins, settebello and primiera',
  ],
  leftToYou: ['Remembering which sevens are still out', 'Not leaving an easy sweep'],
  tips: [
    'Leave cards that add up to 11 or more, and nobody can sweep the table.',
    'Sevens decide the primiera, and sixes come next. Take them whenever you can, and avoid laying them down.',
    'Holding a pair, lay one down. It is less likely to be matched, and you may take it back with the other.',
    'In the last hand, save a capture for the end: the leftovers go to whoever captured last.',
  ],
  matchLengths: { 5: 'To 5', 11: 'To 11', 16: 'To 16', 21: 'To 21' },
  options: {
    deal: {
      label: 'Cards in hand',
      description: 'Nine or ten is Scopone, for four players. With ten the table starts empty.',
      values: { three: 'Three', nine: 'Nine', ten: 'Ten' },
    },
    napola: {
      label: 'Napola',
      description:
        'The ace, 2 and 3 of coins (diamonds) score 3, plus 1 for each card that continues the run.',
    },
    aceTakesAll: {
      label: 'Ace takes all',
      description: 'An ace clears the table, without a scopa, unless another ace is lying there.',
    },
    fifteen: {
      label: 'Make 15',
      description: 'Your card and the cards it takes must add up to 15, as in Escoba.',
    },
  },
  presets: { scopone: 'Scopone', scientifico: 'Scopone scientifico', escoba: 'Escoba' },
  messages: {
    cardsToDeal_one: '{{count}} card to deal',
    cardsToDeal_other: '{{count}} cards to deal',
    lastHand: 'Last hand',
    scopone: 'Scopone',
    scopaCount_one: '{{count}} scopa',
    scopaCount_other: '{{count}} scope',
    escobaCount_one: '{{count}} escoba',
    escobaCount_other: '{{count}} escobas',
    matchOrAddUp: 'Match a card or a sum',
    makeFifteen: 'Make 15 with the table',
    layDownCard: 'Lay down a card',
    capturesNothing: 'Nothing adds up to {{total}}',
    confirmCapture_one: 'Take the outlined card',
    confirmCapture_other: 'Take the outlined cards',
    chooseCapture: 'Choose what to take',
    take: 'Take',
    layDown: 'Lay it down',
    scopaCall: 'Scopa!',
    escobaCall: '¡Escoba!',
    laidDown: '{{player}} laid the {{card}}',
    captured_one: '{{player}} took the {{card}}',
    captured_other: '{{player}} took {{count}} cards',
    swept: '{{player}} swept the table',
    dealerSwept_one: '{{player}} dealt 15: +1',
    dealerSwept_other: '{{player}} dealt {{count}} × 15: +{{count}}',
    tookRemainingCards: '{{player}} took what was left',
    newHands: 'New cards for everyone',
    kingsRedeal: 'Too many kings: dealing again',
    mustCapture: 'The {{card}} must capture: choose what it takes',
    mustTakeSingleCard: 'Take the single matching card, not a sum',
    wrongCaptureTotal: 'The cards you take must add up to {{total}}',
    cardNotOnTable: 'That card is not on the table',
    aceMustTakeAll: 'An ace takes every card on the table',
    cards: 'Cards',
    primiera: 'Primiera',
    majorityItem: '{{term}}: {{value}} to {{total}}',
    tiedItem: '{{term}}: tied at {{value}}',
    settebelloItem: 'Settebello',
    scopeItem: 'Scope',
    escobasItem: 'Escobas',
    napolaItem: 'Napola',
    evenRound: 'An even round',
    winsRound: '{{player}} won the round',
    teamWinsRound: '{{player}}’s team won the round',
    teamWinsRound_self: 'Your team won the round',
  },
};
