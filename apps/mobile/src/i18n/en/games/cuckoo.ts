import type { GameText } from '../../gameText';

export const cuckoo: GameText = {
  name: 'Cuckoo',
  tagline: 'One card, one choice: keep it, or push it on your neighbour and hope for better.',
  rules: [
    {
      title: 'Goal',
      body: 'Don’t end the round with the lowest card. Aces are low, kings are high and suits don’t matter. The game is also known as Chase the Ace.',
    },
    {
      title: 'Your turn',
      body: 'Everyone gets one card. From the dealer’s left, keep yours or swap it with the next player, who then decides what to do with it.',
    },
    {
      title: 'Kings',
      body: 'A player with a king shows it and calls “Cuckoo!”. The swap is off, you are stuck with your card, and the turn moves past the king.',
    },
    {
      title: 'The dealer',
      body: 'The dealer goes last, and may swap with a card cut from the deck. If that card is a king, the swap is off too.',
    },
    {
      title: 'Lives',
      body: 'Everyone shows their card, and the lowest loses a life. If several are lowest, they all do, unless that would leave nobody in. With no lives you are out, and the last player left wins.',
    },
  ],
  customRules: {
    play: {
      turn: 'In turn, keep your card or swap it with the next player. The dealer goes last, and may swap with a card cut from the deck.',
      block: 'A card of the highest rank blocks the swap.',
    },
    scoring: {
      lives:
        'Everyone shows their card, and the lowest loses a life. The last player with a life wins.',
      'ties=allLose':
        'If several are lowest, they all lose one, unless that would leave nobody in.',
      'ties=nobodyLoses': 'If several are lowest, nobody loses one.',
      'ties=pairsAreSafe': 'Players whose cards match in rank are safe.',
    },
  },
  appHandles: ['Swaps, and the kings that block them', 'The showdown', 'Lives and the deal'],
  leftToYou: ['Deciding how low is too low', 'Working out where the ace went'],
  tips: [
    'If a swap hands you a higher card than the one you gave away, keep it. You can’t be lowest.',
    'The bigger the table, the lower the card you can afford to keep.',
    'When everyone before you has kept, they probably hold high cards. A 7 is in danger.',
  ],
  matchLengths: { 1: '1 life', 2: '2 lives', 3: '3 lives', 5: '5 lives' },
  options: {
    ties: {
      label: 'Ties',
      description:
        'Who loses when the lowest cards match. If pairs are safe, the lowest unmatched card does.',
      values: { allLose: 'All lose', nobodyLoses: 'Nobody', pairsAreSafe: 'Pairs safe' },
    },
  },
  presets: {},
  messages: {
    deals: '{{player}} deals',
    deals_self: 'You deal',
    swapWithNeighbor: 'Keep it, or swap with {{player}}',
    swapWithStock: 'Keep it, or cut a new card',
    gaveCard: 'You gave up the {{card}}',
    keep: 'Keep',
    swap: 'Swap',
    cut: 'Cut the deck',
    kept: 'Keep',
    swapped: 'Swap',
    refused: 'Stuck',
    blocked: 'Cuckoo!',
    keptCard: '{{player}} kept their card',
    keptCard_self: 'You kept your card',
    swappedWith: '{{player}} swapped with {{otherPlayer}}',
    blockedSwap: '{{player}} blocked {{otherPlayer}} with a king',
    blockedWithTopCard: '{{player}} blocked {{otherPlayer}} with a top card',
    cutTopCard: '{{player}} cut a top card: no swap',
    cutCard: '{{player}} cut the {{card}}',
    cutKing: '{{player}} cut a king: no swap',
    shownCard: '{{player}}’s card',
    shownCard_self: 'Your card',
  },
};
