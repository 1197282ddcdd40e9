import type { GameText } from '../../gameText';

export const ohHell: GameText = {
  name: 'Stiche-Raten',
  tagline:
    'Sag genau voraus, wie viele Stiche du machst. Einer zu viel ist so schlimm wie einer zu wenig.',
  rules: [
    {
      title: 'Ziel',
      body: 'Mach Runde für Runde genau so viele Stiche, wie du ansagst. Wer nach der letzten Runde die meisten Punkte hat, gewinnt. Das Spiel heißt auch Oh Hell oder Fahrstuhl.',
    },
    {
      title: 'Das Geben',
      body: 'In der ersten Runde gibt es die meisten Karten, dann jedes Mal eine weniger, bis hinunter zu einer einzigen. Sechs Spieler beginnen mit höchstens acht Karten, sieben mit sieben. Nach dem Geben wird die nächste Karte aufgedeckt, ihre Farbe ist Trumpf.',
    },
    {
      title: 'Ansagen',
      body: 'Links vom Geber beginnend sagen alle ihre Stiche an, auch null ist erlaubt. Der Geber ist zuletzt dran und darf die Summe der Ansagen nicht aufgehen lassen. So liegt immer jemand daneben.',
    },
    {
      title: 'Stiche',
      body: 'Wer links vom Geber sitzt, spielt eine beliebige Karte aus. Du musst bedienen. Kannst du das nicht, darfst du trumpfen oder abwerfen. Der höchste Trumpf gewinnt, sonst die höchste Karte der ausgespielten Farbe. Das Ass ist am höchsten.',
    },
    {
      title: 'Wertung',
      body: 'Jeder Stich zählt 1 Punkt. Triffst du deine Ansage genau, gibt es 10 dazu.',
    },
  ],
  customRules: {
    play: {
      'handSequence=down':
        'In der ersten Runde gibt es die meisten Karten, dann jedes Mal eine weniger, bis hinunter zu einer.',
      'handSequence=downUp': 'Die Kartenzahl sinkt vom Höchstwert auf eins und steigt dann wieder.',
      'handSequence=up':
        'In der ersten Runde gibt es eine Karte, dann jedes Mal eine mehr, bis zum Höchstwert.',
      'handSequence=upDown':
        'Die Kartenzahl steigt von eins auf den Höchstwert und sinkt dann wieder.',
      end: 'Danach endet die Partie, außer sie hat ein Punkteziel oder eine Rundenzahl: Dann beginnt die Abfolge von vorn.',
      'trump=variable': 'Nach dem Geben wird die nächste Karte aufgedeckt, ihre Farbe ist Trumpf.',
      tricks:
        'Du musst bedienen. Kannst du das nicht, spielst du, was du willst. Der höchste Trumpf gewinnt, sonst die höchste Karte der ausgespielten Farbe. Wer den Stich macht, spielt aus.',
    },
    scoring: {
      bidding:
        'Alle sagen ihre Stiche an, der Geber zuletzt. Machst du genau so viele, erhältst du {{pointsPerTrick}} pro Stich und {{exactBidBonus}} dazu.',
      'dealerBidRestricted=true': 'Der Geber darf die Summe der Ansagen nicht aufgehen lassen.',
      'missedBidScoring=tricks': 'Liegst du daneben, zählen deine Stiche trotzdem.',
      'missedBidScoring=nothing': 'Liegst du daneben, erhältst du nichts.',
      'missedBidScoring=penalty':
        'Liegst du daneben, verlierst du {{pointsPerTrick}} für jeden Stich zu viel oder zu wenig.',
    },
  },
  appHandles: [
    'Kartenzahl, Trumpf und die verbotene Ansage des Gebers',
    'Stiche und Ansagen aller Spieler',
    'Boni und Spielstand',
  ],
  leftToYou: ['Raten, was gar nicht im Spiel ist', 'Anderen einen Stich zu viel zuschieben'],
  tips: [
    'Gefährlich sind die mittleren Karten. Asse und Zweien tun, was du erwartest, Neunen und Zehnen nicht.',
    'Ist zu viel angesagt, hol deine Stiche früh. Ist zu wenig angesagt, werde hohe Karten früh los.',
    'Bei wenigen Handkarten ist der Großteil des Decks nicht im Spiel. Dann gewinnt meist schon ein kleiner Trumpf.',
    'Hast du deine Stiche, spiel die höchste Karte, die gerade noch verliert.',
  ],
  matchLengths: { 3: '3 Karten', 5: '5 Karten', 7: '7 Karten', 10: '10 Karten' },
  options: {
    dealerBidRestricted: {
      label: 'Darf nicht aufgehen',
      description: 'Der Geber darf die Ansagen nicht genau auf die Zahl der Stiche bringen.',
    },
    handSequence: {
      label: 'Kartenzahl',
      description: 'Wie sich die Zahl der Karten von Runde zu Runde ändert.',
      values: { down: 'Abwärts', downUp: 'Ab, auf', up: 'Aufwärts', upDown: 'Auf, ab' },
    },
    exactBidBonus: {
      label: 'Trefferbonus',
      description: 'Das bringt eine genau erfüllte Ansage.',
      values: { 5: '5', 10: '10', 20: '20' },
    },
    pointsPerTrick: {
      label: 'Punkte pro Stich',
      description: 'So viel zählt jeder Stich.',
      values: { 1: '1', 2: '2', 10: '10' },
    },
    missedBidScoring: {
      label: 'Verfehlte Ansage bringt',
      description:
        'Bei Abzug kostet jeder Stich zu viel oder zu wenig so viel, wie ein Stich zählt.',
      values: { tricks: 'Stiche', nothing: 'Nichts', penalty: 'Abzug' },
    },
  },
  presets: {},
  messages: {
    upcard: 'Trumpf',
    forbiddenBidHint: 'Als Geber ist {{value}} für dich tabu',
    bidsCannotTotal: 'Der Geber darf die Summe nicht auf {{total}} bringen',
    overbid: '{{value}} zu viel',
    underbid: '{{value}} zu wenig',
    evenBids: 'Geht auf',
    exactBidItem: 'Ansage getroffen',
    onlyExactBid: 'Nur {{player}} liegt richtig',
    onlyExactBid_self: 'Nur du liegst richtig',
    exactBidCount_zero: 'Alle liegen daneben',
    exactBidCount_other: '{{count}} Spieler liegen richtig',
  },
};
