import type { GameText } from '../../gameText';

export const hearts: GameText = {
  name: 'Hearts',
  tagline:
    'Dodge every heart and the queen of spades, or take them all and make everyone else pay.',
  rules: [
    {
      title: 'Goal',
      body: 'Score as little as you can. Each heart you take costs 1 point and the queen of spades costs 13. When someone reaches the target, the lowest score wins. If the lowest score is shared, you play another round.',
    },
    {
      title: 'The deal',
      body: 'The whole deck is dealt, and aces are high. Three players leave out the 2 of diamonds; five leave out the 2 of clubs as well.',
    },
    {
      title: 'Passing',
      body: 'Before play, everyone passes three cards: left in the first round, then right, then across, then not at all. Three and five players skip the pass across.',
    },
    {
      title: 'Tricks',
      body: 'The lowest club opens. Follow suit if you can; otherwise play anything. The highest card of the suit led takes the trick and leads the next. There are no trumps.',
    },
    {
      title: 'Breaking hearts',
      body: 'You may not play a heart or the queen of spades on the first trick, or lead a heart before one has been played, unless you hold nothing else.',
    },
    {
      title: 'Shooting the moon',
      body: 'Take every heart and the queen of spades, and you score 0 while everyone else scores 26.',
    },
  ],
  customRules: {
    play: {
      'noPassing=false':
        'Before play, everyone passes three cards: left in the first round, then right, then across if someone sits opposite, then not at all.',
      tricks:
        'The lowest club opens. Follow suit if you can; otherwise play anything. The highest trump takes the trick, or else the highest card of the suit led, and its player leads next.',
      breaking: 'You may not lead a heart until one has been played, unless you hold nothing else.',
      'queenBreaksHearts=true': 'Playing the queen of spades also frees the hearts.',
    },
    scoring: {
      cards: 'You score the value of the cards in your tricks.',
      'pointsOnFirstTrick=false':
        'You may not throw a penalty card on the first trick unless you have no choice.',
      'moonSubtracts=false':
        'Take every penalty card in play and you shoot the moon: everyone else scores them instead of you.',
      'moonSubtracts=true':
        'Take every penalty card in play and you shoot the moon: they come off your score.',
    },
  },
  appHandles: [
    'Dealing and passing three cards',
    'Following suit and breaking hearts',
    'Turns, tricks and the score sheet',
  ],
  leftToYou: ['Remembering who is out of which suit', 'Spotting a moon shot in time'],
  tips: [
    'Pass the ace and king of spades unless you hold at least three low spades to hide them behind.',
    'Pass away a short suit. Once you are out of it, every lead of that suit lets you drop a bad card.',
    'Without the queen, ace or king of spades, lead low spades until the queen has to come out.',
    'If one player has taken every point so far, take a heart yourself. One point is cheaper than 26.',
  ],
  matchLengths: { 25: 'To 25', 50: 'To 50', 100: 'To 100' },
  options: {
    jackOfDiamonds: {
      label: 'Jack of diamonds',
      description: 'Taking it subtracts 10 points from your score.',
    },
    queenBreaksHearts: {
      label: 'Queen breaks hearts',
      description: 'Hearts may be led once the queen of spades is out.',
    },
    pointsOnFirstTrick: {
      label: 'Points on the first trick',
      description: 'Hearts and the queen may be thrown on the opening trick.',
    },
    moonSubtracts: {
      label: 'Moon subtracts',
      description: 'The shooter takes 26 off their own score, and nobody else adds any.',
    },
    noPassing: { label: 'No passing', description: 'Always play the hand you are dealt.' },
  },
  presets: { omnibus: 'Omnibus' },
  messages: {
    left: 'left',
    right: 'right',
    across: 'across',
    passing: 'Passing {{term}}',
    choosePassCards: 'Choose {{count}} cards for {{player}}',
    passCards: 'Pass {{term}}',
    leadOpeningCard: 'Open with the {{card}}',
    heartsNotBroken: 'You can’t lead a heart until one has been played',
    mustLeadLowestClub: 'The {{card}} opens the round',
    noPointsOnFirstTrick: 'No penalty cards on the first trick',
    heartsItem: 'Hearts',
    queenItem: 'Queen of spades',
    jackItem: 'Jack of diamonds',
    penaltyCardsItem: 'Other penalty cards',
    bonusCardsItem: 'Bonus cards',
    moonItem: 'Shooting the moon',
    shotTheMoon: '{{player}} shot the moon!',
  },
};
