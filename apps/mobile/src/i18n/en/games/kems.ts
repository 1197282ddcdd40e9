import type { GameText } from '../../gameText';

export const kems: GameText = {
  name: 'Kems',
  tagline: 'Grab four of a kind, then tip off your partner before the other team notices.',
  rules: [
    {
      title: 'Goal',
      body: 'Play in teams of two, with your partner opposite. One of you collects four cards of the same rank, and the other calls “Kems!”. The first team to reach the target wins. If the lead is shared, you play on.',
    },
    {
      title: 'The signal',
      body: 'Before each round, your team picks one gesture in secret. It means “I have four of a kind”. If you and your partner pick different ones, the later choice stands. Anyone can make any gesture during play, and the whole table sees it.',
    },
    {
      title: 'Swapping',
      body: 'You hold four cards and four more lie in the centre. There are no turns: tap a card in your hand, then the centre card you want. If two players go for the same card, the quicker one gets it.',
    },
    {
      title: 'New cards',
      body: 'When everyone has passed, or nothing has happened for ten seconds, the centre cards are thrown away and four new ones are dealt. Until then you can still swap, gesture and call. If the deck runs out, nobody scores and the cards are dealt again.',
    },
    {
      title: 'Kems',
      body: 'Call “Kems!” when you think your partner has four of a kind. If you are right, your team scores a point. If not, every other team does.',
    },
    {
      title: 'Counter-Kems',
      body: 'Tap Counter when you think an opponent has four of a kind. If any of them does, your team scores a point. If not, every other team does.',
    },
  ],
  customRules: {
    play: {
      goal: 'Play in teams of two. One of you collects a whole hand of one rank, and the other calls “Kems!”.',
      'realLifeSignals=false':
        'Before each round, your team picks a secret gesture that means “I have it”. Anyone can make any gesture, and the whole table sees it.',
      swap: 'Four cards lie in the centre. There are no turns: swap a card of yours with one of them at any time. When everyone has passed, four new ones are dealt.',
      counter: 'Tap Counter when you think an opponent has a hand of one rank.',
    },
    scoring: {
      calls:
        'A right call scores a point for your team. A wrong one scores a point for every other team.',
      'doubleKems=true': 'A Kems scores double if you both have it.',
    },
  },
  appHandles: [
    'Keeping your team’s signal secret',
    'Deciding who reached a card first',
    'Checking every call and keeping score',
  ],
  leftToYou: ['Watching your partner and the cards at once', 'Telling a signal from a decoy'],
  tips: [
    'Make a few meaningless gestures early, so that the real one doesn’t stand out.',
    'Once a card has been thrown away, nobody can collect that rank. Switch at once.',
    'Watch what your partner picks up, and let them have any card of that rank.',
    'An opponent who took three of a kind and then stopped swapping is worth a counter.',
  ],
  matchLengths: { 1: 'One round', 4: 'To 4', 7: 'To 7' },
  options: {
    doubleKems: {
      label: 'Double Kems',
      description: 'A Kems scores two points when the caller has four of a kind too.',
    },
    realLifeSignals: {
      label: 'Real-life signals only',
      description:
        'For players in one room: no gestures in the app. Bots can only watch the cards.',
    },
  },
  presets: {},
  messages: {
    wink: '😉',
    snooze: '💤',
    stare: '👀',
    thumb: '👍',
    kiss: '💋',
    wave: '👋',
    ownSignal: 'Signal {{term}}',
    choosingSignals: 'Teams are picking signals',
    chooseSignal: 'Pick your secret signal',
    onlyPartnerKnows: 'Only {{player}} will know it',
    partnerChose: '{{player}} suggests {{term}}',
    useSignal: 'Use {{term}}',
    chooseSwapCard: 'Pick a card to swap, or pass',
    canStillAct: 'You can still swap or call',
    tapCenterCard: 'Now tap the card you want',
    signalPartner: 'Four of a kind! Signal {{player}}',
    signalFullHand: 'They all match! Signal {{player}}',
    makeGesture: 'Do {{term}}',
    kems: 'Kems!',
    counterKems: 'Counter!',
    counterButton: 'Counter',
    passed: 'Passed',
    partnerPassed: 'Partner ✓',
    lastLayout: 'These are the last cards',
    stockExhausted: 'No cards left: new deal',
    cardTaken: 'Too slow: someone else took that card',
    tooManySwaps: 'No more swaps until the next four cards',
    tooManyGestures: 'No more gestures until the next four cards',
    alreadyPassed: 'You have passed. New cards come when everyone has',
    rightKems: '{{player}} called Kems!',
    rightDoubleKems: '{{player}} called a double Kems!',
    wrongKems: '{{player}} called Kems too soon',
    rightCounter: '{{player}} caught {{otherPlayer}}!',
    wrongCounter: '{{player}} countered for nothing',
    kemsItem: 'Kems',
    counterItem: 'Counter-Kems',
    wrongCallItem: 'Wrong call',
  },
};
