import type { GameText } from '../../gameText';

export const tressette: GameText = {
  name: 'Tressette',
  tagline:
    'Kein Trumpf, keine Ausreden: Dreien herrschen, Asse zählen, und Partnern bleiben drei Wörter.',
  rules: [
    {
      title: 'Ziel',
      body: 'Erreiche am Ende einer Runde vor den anderen das Punkteziel. Zu viert spielen zwei Teams, Partner sitzen sich gegenüber. Zu zweit ist es ein Duell. Kommen beide Parteien ins Ziel, entscheidet die höhere Punktzahl, bei Gleichstand geht es weiter.',
    },
    {
      title: 'Die Karten',
      body: 'Von oben nach unten: 3, 2, Ass, König, Reiter, Bube, 7, 6, 5, 4. Trumpf gibt es nicht.',
    },
    {
      title: 'Stiche',
      body: 'Alle bekommen zehn Karten. Wer rechts vom Geber sitzt, spielt aus, dann geht es gegen den Uhrzeigersinn. Du musst bedienen, wenn du kannst. Wer die höchste Karte der ausgespielten Farbe legt, macht den Stich und spielt wieder aus.',
    },
    {
      title: 'Wertung',
      body: 'Ein Ass zählt 1 Punkt. Dreien, Zweien, Könige, Reiter und Buben zählen je ein Drittel, übrige Drittel verfallen. Der letzte Stich bringt 1 dazu, zusammen also 11 Punkte pro Runde. Wer alle 11 holt, hat ein Cappotto.',
    },
    {
      title: 'Signale',
      body: 'Beim Ausspielen darfst du ein Wort zu dieser Farbe sagen, und alle hören es. Busso: Leg deine beste Karte und spiel die Farbe nach. Striscio: Davon habe ich noch mehr. Volo: Das ist meine letzte.',
    },
    {
      title: 'Zu zweit',
      body: 'Die übrigen zwanzig Karten bilden den Talon. Nach jedem Stich zieht ihr beide eine, der Gewinner zuerst, und zeigt sie einander.',
    },
  ],
  customRules: {
    play: {
      tricks:
        'Du musst bedienen. Kannst du das nicht, spielst du, was du willst. Der höchste Trumpf gewinnt, sonst die höchste Karte der ausgespielten Farbe. Wer den Stich macht, spielt aus.',
      stock:
        'Was nach dem Geben übrig bleibt, bildet den Talon. Nach jedem Stich ziehen alle eine Karte, der Gewinner zuerst, und zeigen sie.',
      teams:
        'Ab vier Spielern gibt es zwei Teams, die abwechselnd sitzen. Beim Ausspielen darfst du ein Wort zu dieser Farbe sagen. Busso: Leg deine beste Karte und spiel die Farbe nach. Striscio: Davon habe ich noch mehr. Volo: Das ist meine letzte.',
    },
    scoring: {
      cards:
        'Es zählen die Karten in deinen Stichen, übrige Drittel verfallen. Der letzte Stich bringt 1 Punkt dazu.',
    },
  },
  appHandles: [
    'Bedienpflicht und Zählen in Dritteln',
    'Deine Meldungen finden und werten',
    'Darauf achten, dass jedes Signal stimmt',
  ],
  leftToYou: [
    'Die Signale deines Partners deuten',
    'Dir merken, welche Dreien und Zweien gefallen sind',
  ],
  tips: [
    'Halte ein Ass zurück, bis die 3 und die 2 seiner Farbe weg sind, oder schmier es auf einen sicheren Stich deines Partners.',
    'Hast du die 2 und ein paar weitere Karten einer Farbe, spiel klein aus und sag Busso, um die 3 herauszulocken.',
    'Hat niemand sonst mehr deine lange Farbe, gewinnt sogar eine 4, und die anderen müssen Punkte zugeben.',
    'Der letzte Stich zählt so viel wie ein Ass. Heb dir dafür eine sichere Karte auf.',
  ],
  matchLengths: { 11: 'Bis 11', 21: 'Bis 21', 31: 'Bis 31' },
  options: {
    declarations: {
      label: 'Meldungen',
      description:
        'Mit der ersten Karte gezeigt: Ass, 2 und 3 einer Farbe bringen 3 Punkte, drei Asse, Zweien oder Dreien ebenfalls 3, vier bringen 4.',
    },
  },
  presets: {},
  messages: {
    noSignal: 'Still',
    busso: 'Busso',
    striscio: 'Striscio',
    volo: 'Volo',
    leadOrSignal: 'Spiel aus, gern mit Signal',
    bussoInstruction: 'Dein Partner soll hoch legen',
    striscioInstruction: 'Du hast mehr von der Farbe',
    voloInstruction: 'Es ist deine letzte der Farbe',
    bussoCaption: '{{player}} will {{suit}} hoch sehen',
    bussoCaption_self: 'Du willst {{suit}} hoch sehen',
    striscioCaption: '{{player}} hat noch mehr {{suit}}',
    striscioCaption_self: 'Du hast noch mehr {{suit}}',
    voloCaption: '{{player}} hat {{suit}} nicht mehr',
    voloCaption_self: 'Du hast {{suit}} nicht mehr',
    voloNeedsLastCard: 'Volo geht nicht: Du hast noch mehr {{suit}}',
    signalNeedsMoreCards: '{{term}} verspricht mehr {{suit}}, aber mehr hast du nicht',
    jokerCannotSignal: 'Ein Joker hat keine Farbe für ein Signal',
    takenPoints: 'Punkte: {{value}}{{term}}',
    takenFraction: 'Punkte: {{term}}',
    noThirds: '',
    oneThird: '⅓',
    twoThirds: '⅔',
    drawnCards: 'Vom Talon gezogen',
    napoletanaCall: 'Napoletana',
    setCall: 'Buongioco',
    declared: '{{player}} meldet {{value}} Punkte',
    declared_self: 'Du meldest {{value}} Punkte',
    napoletana: 'Napoletana: {{suit}}',
    threeOfRank: 'Drei {{ranks}}',
    fourOfRank: 'Vier {{ranks}}',
    acesItem: 'Asse',
    thirdsItem: 'Andere Karten, in Dritteln',
    lastTrickItem: 'Letzter Stich',
    cappotto: 'Cappotto! Alle {{value}} Punkte',
    winsPlay: '{{player}} gewinnt nach Stichpunkten {{value}}:{{total}}',
    winsPlay_self: 'Du gewinnst nach Stichpunkten {{value}}:{{total}}',
    teamWinsPlay: 'Das Team von {{player}} gewinnt nach Stichpunkten {{value}}:{{total}}',
    teamWinsPlay_self: 'Dein Team gewinnt nach Stichpunkten {{value}}:{{total}}',
  },
};
