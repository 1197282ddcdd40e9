import type { GameText } from '../../gameText';

export const euchre: GameText = {
  name: 'Euchre',
  tagline: 'Fünf Karten, zwei mächtige Buben und eine Frage: Macht dein Team drei Stiche?',
  rules: [
    {
      title: 'Ziel',
      body: 'Zwei Teams spielen mit 24 Karten, von der Neun bis zum Ass. Das Team, das den Trumpf ansagt, muss mindestens drei der fünf Stiche machen. Wer zuerst das Punkteziel erreicht, gewinnt.',
    },
    {
      title: 'Die Bauern',
      body: 'Der Trumpf-Bube, der rechte Bauer, ist die höchste Karte. Es folgt der linke Bauer: der andere rote oder der andere schwarze Bube, der in jeder Hinsicht als Trumpf gilt. Dann kommen Ass, König, Dame, Zehn und Neun. In den anderen Farben ist das Ass am höchsten.',
    },
    {
      title: 'Trumpf ansagen',
      body: 'Alle bekommen fünf Karten, eine weitere wird aufgedeckt. Links vom Geber beginnend darf jeder sie annehmen: Ihre Farbe wird Trumpf, und der Geber tauscht eine Karte gegen sie. Passen alle, wird sie umgedreht, und jeder darf eine andere Farbe ansagen.',
    },
    {
      title: 'Der Geber muss',
      body: 'Kommt die zweite Ansagerunde bis zum Geber, muss er eine Farbe nennen. Ohne diese Regel darf auch er passen, und der Nächste gibt.',
    },
    {
      title: 'Allein spielen',
      body: 'Wer den Trumpf ansagt, darf allein spielen. Der Partner setzt diese Runde aus.',
    },
    {
      title: 'Stiche',
      body: 'Der erste aktive Spieler links vom Geber spielt aus. Du musst bedienen. Kannst du das nicht, spielst du, was du willst. Der höchste Trumpf gewinnt, sonst die höchste Karte der ausgespielten Farbe.',
    },
    {
      title: 'Wertung',
      body: 'Die Ansager erhalten 1 Punkt für drei oder vier Stiche und 2 für alle fünf, einen Marsch. Ein Marsch im Alleinspiel bringt 4. Mit weniger als drei Stichen heißt es „Euchre“, und die Gegner erhalten 2.',
    },
  ],
  customRules: {
    play: {
      teams:
        'Du bildest mit deinem Gegenüber ein Team. Der Trumpf-Bube ist die höchste Karte seiner Farbe. Es folgt der andere rote oder der andere schwarze Bube, der in jeder Hinsicht als Trumpf gilt.',
      'trump=variable':
        'Eine Karte wird aufgedeckt. Reihum darf jeder sie annehmen: Ihre Farbe wird Trumpf, und der Geber tauscht eine Karte gegen sie. Passen alle, darf jeder eine andere Farbe ansagen.',
      'trump=fixed':
        'Eine Karte wird aufgedeckt. Reihum darf jeder sie annehmen und so Ansager werden. Der Geber tauscht dann eine Karte gegen sie.',
      'stickTheDealer=true': 'Sagt sonst niemand an, muss es der Geber tun.',
      'stickTheDealer=false': 'Sagt niemand an, gibt der Nächste.',
      alone: 'Der Ansager darf allein spielen. Sein Partner setzt dann diese Runde aus.',
      tricks:
        'Du musst bedienen. Kannst du das nicht, spielst du, was du willst. Der höchste Trumpf gewinnt, sonst die höchste Karte der ausgespielten Farbe. Wer den Stich macht, spielt aus.',
    },
    scoring: {
      makers:
        'Die Ansager erhalten 1 Punkt für mehr als die Hälfte der Stiche, 2 für alle und 4 für alle im Alleinspiel. Sonst erhalten die Gegner 2.',
    },
  },
  appHandles: [
    'Beide Ansagerunden und der Tausch des Gebers',
    'Den linken Bauern zu den Trümpfen sortieren',
    'Stiche, Märsche und Wertung',
  ],
  leftToYou: [
    'Einschätzen, ob dein Blatt reicht',
    'Ein Alleinspiel wagen',
    'Dir merken, welche Bauern gefallen sind',
  ],
  tips: [
    'Rechne mit einem Stich deines Partners. Hast du selbst zwei in Aussicht, sag an.',
    'Wer annimmt, schenkt dem Geber einen Trumpf. Sei mutiger, wenn dein Partner gibt.',
    'Wirf als Geber eine blanke Karte ab, dann kannst du ihre Farbe stechen.',
    'Wird die offene Karte umgedreht, versuch die andere rote oder schwarze Farbe: Dem Team des Gebers fehlen diese Buben.',
  ],
  matchLengths: { 3: 'Bis 3', 5: 'Bis 5', 10: 'Bis 10', 15: 'Bis 15' },
  options: {
    stickTheDealer: {
      label: 'Der Geber muss',
      description: 'Passen alle anderen zweimal, muss der Geber eine Farbe ansagen.',
    },
  },
  presets: {},
  messages: {
    upcardQuestion: '{{suit}} als Trumpf?',
    wouldPickUp: '{{player}} bekäme die Karte',
    wouldPickUp_self: 'Du bekämst die Karte',
    otherSuitQuestion: 'Eine andere Farbe?',
    stuckQuestion: 'Wähle den Trumpf',
    callInstruction: 'Der Geber hat {{suit}} abgelehnt',
    dealerMustCall: 'Als Geber musst du ansagen',
    orderUp: 'Nimm auf',
    pickUp: 'Ich nehme',
    callSuit: 'Trumpf {{suitIcon}}',
    goAlone: 'Allein',
    aloneCall: 'Allein {{suitIcon}}',
    aloneStatus: '{{suitIcon}} allein',
    makesTrump: '{{player}} sagt {{suit}} an',
    makesTrump_self: 'Du sagst {{suit}} an',
    goesAlone: '{{player}} spielt {{suit}} allein',
    goesAlone_self: 'Du spielst {{suit}} allein',
    picksUp: '{{player}} nimmt {{article.definiteAccusative}}{{card}}{{article.ending}}',
    picksUp_self: 'Du nimmst {{article.definiteAccusative}}{{card}}{{article.ending}}',
    discardInstruction: 'Wirf eine Karte ab',
    sittingOut: 'Setzt aus',
    partnerIsAlone: 'Dein Partner spielt allein',
    maker: 'Ansager',
    trickTally: 'Stiche {{value}}:{{total}}',
    leftBowerIsTrump: '{{article.definite}}{{card}} ist Trumpf',
    majorityItem: 'Ansager: {{value}} von {{total}} Stichen',
    marchItem: 'Marsch: alle {{total}} Stiche',
    loneMarchItem: 'Marsch allein: alle {{total}} Stiche',
    euchreItem: 'Euchre: Ansager mit {{value}} von {{total}}',
    madeIt: '{{player}} sagt an und gewinnt',
    madeIt_self: 'Du sagst an und gewinnst',
    marched: '{{player}} sagt an und schafft den Marsch!',
    marched_self: 'Du sagst an und schaffst den Marsch!',
    marchedAlone: '{{player}} macht allein alle Stiche!',
    marchedAlone_self: 'Du machst allein alle Stiche!',
    euchred: 'Euchre! {{player}} verliert',
    euchred_self: 'Euchre! Du verlierst',
  },
};
