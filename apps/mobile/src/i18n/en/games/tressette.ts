import type { GameText } from '../../gameText';

export const tressette: GameText = {
  name: 'Tressette',
  tagline:
    'No trumps and no luck to hide behind: threes rule, aces pay, and partners get three words.',
  rules: [
    {
      title: 'Goal',
      body: 'Be the first to reach the target at the end of a round. Four play as two teams, partners facing; two play head to head. If both sides get there, the higher score wins, and a tie plays on.',
    },
    {
      title: 'The cards',
      body: 'From high to low: 3, 2, ace, king, knight, jack, 7, 6, 5, 4. There are no trumps.',
    },
    {
      title: 'Tricks',
      body: 'Everyone gets ten cards. The player on the dealer’s right leads, and play runs counter-clockwise. Follow suit if you can. The highest card of the suit led takes the trick and leads the next.',
    },
    {
      title: 'Scoring',
      body: 'An ace is worth 1 point. Each 3, 2, king, knight and jack is worth a third, and left-over thirds are dropped. The last trick adds 1, making 11 points a round. Taking all 11 is a cappotto.',
    },
    {
      title: 'Signals',
      body: 'When you lead, you may say one word about that suit, and everyone hears it. Busso: play your best card and lead the suit back. Striscio: I have more of these. Volo: this is my last one.',
    },
    {
      title: 'Two players',
      body: 'The other twenty cards form a stock. After each trick you both draw one, the winner first, and show it to each other.',
    },
  ],
  customRules: {
    play: {
      tricks:
        'Follow suit if you can; otherwise play anything. The highest trump takes the trick, or else the highest card of the suit led, and its player leads next.',
      stock:
        'Any cards left after the deal form a stock. After each trick everyone draws one, the winner first, and shows it.',
      teams:
        'Four or more players form two teams, sitting alternately. When you lead, you may say one word about that suit. Busso: play your best card and lead the suit back. Striscio: I have more of these. Volo: this is my last one.',
    },
    scoring: {
      cards:
        'You score the cards in your tricks, and left-over thirds are dropped. The last trick adds 1 point.',
    },
  },
  appHandles: [
    'Following suit and counting in thirds',
    'Spotting and scoring your declarations',
    'Keeping every signal honest',
  ],
  leftToYou: ['Reading your partner’s signals', 'Remembering which threes and twos are out'],
  tips: [
    'Keep an ace back until the 3 and 2 of its suit are gone, or drop it on a trick your partner is sure to win.',
    'Holding the 2 and a few more of a suit, lead low and call busso to draw out the 3.',
    'Once nobody else has your long suit, even a 4 wins, and the others must throw points on it.',
    'The last trick is worth as much as an ace. Save a winner for it.',
  ],
  matchLengths: { 11: 'To 11', 21: 'To 21', 31: 'To 31' },
  options: {
    declarations: {
      label: 'Declarations',
      description:
        'Shown with your first card: the ace, 2 and 3 of a suit score 3; three aces, 2s or 3s score 3, and four score 4.',
    },
  },
  presets: {},
  messages: {
    noSignal: 'Silent',
    busso: 'Busso',
    striscio: 'Striscio',
    volo: 'Volo',
    leadOrSignal: 'Lead, with a signal if you like',
    bussoInstruction: 'Ask for your partner’s best',
    striscioInstruction: 'Say you have more of the suit',
    voloInstruction: 'Say it’s your last of the suit',
    bussoCaption: '{{player}} wants high {{suit}}',
    striscioCaption: '{{player}} has more {{suit}}',
    voloCaption: '{{player}} has no more {{suit}}',
    voloNeedsLastCard: 'You can’t call volo: you hold more {{suit}}',
    signalNeedsMoreCards: '{{term}} promises more {{suit}}, and this is your last',
    jokerCannotSignal: 'A joker has no suit to signal',
    takenPoints: 'Points: {{value}}{{term}}',
    takenFraction: 'Points: {{term}}',
    noThirds: '',
    oneThird: '⅓',
    twoThirds: '⅔',
    drawnCards: 'Cards drawn from the stock',
    napoletanaCall: 'Napoletana',
    setCall: 'Buongioco',
    declared: '{{player}} declared {{value}} points',
    napoletana: 'Napoletana in {{suit}}',
    threeOfRank: 'Three {{ranks}}',
    fourOfRank: 'Four {{ranks}}',
    acesItem: 'Aces',
    thirdsItem: 'Other cards, in thirds',
    lastTrickItem: 'Last trick',
    cappotto: 'Cappotto! All {{value}} points',
    winsPlay: '{{player}} won the play {{value}}–{{total}}',
    teamWinsPlay: '{{player}}’s team won the play {{value}}–{{total}}',
    teamWinsPlay_self: 'Your team won the play {{value}}–{{total}}',
  },
};
