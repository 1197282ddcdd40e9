import type { GameText } from '../../gameText';

export const crazyEights: GameText = {
  name: 'Crazy Eights',
  tagline: 'Match the suit or the rank, and keep an eight back for the moment it hurts most.',
  rules: [
    {
      title: 'Goal',
      body: 'Be the first to play all your cards. Whatever is left in your hand counts against you. When someone reaches the target, the lowest score wins.',
    },
    {
      title: 'The deal',
      body: 'Everyone gets five cards, or seven with two players. Six or more players use two decks. One card is turned up to start the pile; if it is a special card, the next one covers it.',
    },
    {
      title: 'Your turn',
      body: 'Play a card of the same suit or rank as the top of the pile. If you can’t, or would rather not, draw one card and your turn is over.',
    },
    {
      title: 'Eights are wild',
      body: 'Play an eight on any card and name a suit. The next player must play that suit or another eight.',
    },
    {
      title: 'When the stock runs out',
      body: 'The pile is shuffled into a new stock, leaving its top card. With nothing left to draw you may pass, and if everyone passes the round is blocked and all hands count.',
    },
    {
      title: 'Scoring',
      body: 'An eight costs 50 points, a jack, queen or king 10, an ace 1, and any other card its number.',
    },
    {
      title: 'Special cards',
      body: 'With the house rules on, a two makes the next player draw two and miss their turn, unless they add a two of their own and pass the total on. A queen skips the next player, an ace reverses play and a ten lets you play again. With two players, a reverse is a skip. Your very last card has no effect.',
    },
    {
      title: 'Mau-Mau',
      body: 'Five cards each from a 32-card deck. Jacks are wild, sevens draw two and eights skip; nines can reverse and aces can play again. A jack costs 20, an ace 11, a king 4 and a queen 3. Five or more players use two decks.',
    },
    {
      title: 'Huit américain',
      body: 'Eight cards each. Eights are wild, twos draw two, sevens skip, jacks reverse and tens play again. An eight costs 32 and an ace 20. Five or more players use two decks.',
    },
  ],
  customRules: {
    play: {
      turn: 'Play a card of the same suit or rank as the top of the pile. A wild card goes on anything, and names a suit.',
      'cardSet=american': 'Eights are wild.',
      'cardSet=german': 'Jacks are wild.',
      'cardSet=french': 'Eights are wild.',
      'drawRule=drawOne':
        'If you can’t play, or would rather not, draw one card and your turn is over.',
      'drawRule=playDrawn':
        'If you can’t play, or would rather not, draw one card. You may play it if it fits.',
      'drawRule=untilPlayable':
        'If you can’t play, or would rather not, draw until a card fits, then play.',
      stock:
        'When the stock runs out, the pile is shuffled into a new one. If nothing can be drawn and everyone passes, the round is blocked.',
    },
    scoring: {
      cards:
        'When someone plays their last card, whatever is left in your hand counts against you.',
    },
  },
  appHandles: [
    'Showing which cards you can play',
    'Calling “last card” for you',
    'Penalty draws, reshuffles and the score',
  ],
  leftToYou: ['Choosing the moment for an eight', 'Noticing which suit made someone draw'],
  tips: [
    'Save an eight for when you are stuck, but drop it once someone is about to go out. It costs 50.',
    'Match the rank to switch to the suit you hold most of.',
    'When a player draws, remember the suit. Keep coming back to it.',
    'Given the choice, play your highest card first.',
  ],
  matchLengths: { 1: 'One round', 100: 'To 100', 200: 'To 200' },
  options: {
    cardSet: {
      label: 'Cards',
      description: 'Sets the deck, the deal and which ranks are special.',
      values: { american: 'American', german: 'German', french: 'French' },
    },
    drawRule: {
      label: 'Drawing',
      description: 'Draw one and stop, draw one and play it if it fits, or draw until one fits.',
      values: { drawOne: 'One', playDrawn: 'One, then play', untilPlayable: 'Until it fits' },
    },
    drawTwo: {
      label: 'Draw two',
      description: 'A two (German: a seven) makes the next player draw two, or stack another.',
    },
    skip: {
      label: 'Skip',
      description: 'A queen (German: an eight, French: a seven) skips the next player.',
    },
    reverse: {
      label: 'Reverse',
      description: 'An ace (German: a nine, French: a jack) changes the direction of play.',
    },
    playAgain: {
      label: 'Play again',
      description: 'A ten (German: an ace) gives you another turn.',
    },
  },
  presets: { mauMau: 'Mau-Mau', huitAmericain: 'Huit américain' },
  messages: {
    activeSuit: '{{suitIcon}} to play',
    pendingDraw: 'Draw {{value}}',
    wildRank: '{{ranks}} are wild',
    playsClockwise: 'Clockwise',
    playsCounterClockwise: 'Counter-clockwise',
    matchSuitOrRank: 'Play {{suit}} or {{ranks}}',
    matchNamedSuit: 'Play {{suit}} or a wild card',
    stackOrDraw: 'Play another {{rank}} or draw {{value}}',
    noMatchDraw: 'Nothing fits, so draw',
    noMatchPass: 'Nothing fits, so pass',
    playDrawnCard: 'You can play the card you drew',
    drawnCardUnplayable: 'The card you drew doesn’t fit',
    whichSuit: 'Which suit?',
    nextPlayerFollows: 'The next player must follow it',
    drawPenalty: 'Draw {{value}} cards',
    drawToMatch: 'Draw until one fits',
    keepCard: 'Keep it',
    onlyDrawnCard: 'Only the card you drew can be played now',
    mustNameSuit: 'Name a suit for your wild card',
    nothingToDraw: 'There is nothing left to draw',
    mustPlayOrDraw: 'Play a card or draw',
    mustPlayAfterDraw: 'You have a card that fits, so play it',
    namedSuit: '{{player}} named {{suitIcon}} {{suit}}',
    drewCards_one: '{{player}} drew a card',
    drewCards_other: '{{player}} drew {{count}} cards',
    passedTurn: '{{player}} passed',
    missesTurn: '{{player}} misses a turn',
    missesTurn_self: 'You miss a turn',
    reversedPlay: '{{player}} reversed play',
    playsAgain: '{{player}} plays again',
    playsAgain_self: 'You play again',
    americanLastCard: 'Last card!',
    germanLastCard: 'Mau!',
    frenchLastCard: 'Carte !',
    blocked: 'Everyone passed: the round is blocked',
  },
};
