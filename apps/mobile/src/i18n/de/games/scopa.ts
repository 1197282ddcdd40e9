import type { GameText } from '../../gameText';

export const scopa: GameText = {
  name: 'Scopa',
  tagline: 'Kombinieren, rechnen, den Tisch leer fegen und dabei immer das Settebello im Blick.',
  rules: [
    {
      title: 'Ziel',
      body: 'Hol Karten vom Tisch und erreiche am Ende einer Runde vor den anderen das Punkteziel. Zu zweit oder zu dritt spielt jeder für sich, zu viert gibt es zwei Teams. Bei Gleichstand im Ziel folgt eine weitere Runde.',
    },
    {
      title: 'Das Geben',
      body: 'Alle bekommen drei Karten, vier kommen offen auf den Tisch. Sind drei davon Könige, wird neu gegeben. Gespielt wird gegen den Uhrzeigersinn. Sind alle Hände leer, gibt es wieder drei Karten.',
    },
    {
      title: 'Karten nehmen',
      body: 'Spiel eine Karte. Sie nimmt eine Tischkarte mit gleichem Wert oder mehrere, die zusammen ihren Wert ergeben: Ass 1, Bube 8, Reiter 9, König 10. Eine passende Einzelkarte geht einer Summe vor. Kann eine Karte etwas nehmen, muss sie es, sonst bleibt sie liegen.',
    },
    {
      title: 'Scopa',
      body: 'Nimmst du alle Karten vom Tisch, ist das eine Scopa und bringt 1 Punkt. Mit der allerletzten Karte einer Runde geht das nicht. Was am Ende liegen bleibt, bekommt, wer zuletzt etwas genommen hat.',
    },
    {
      title: 'Wertung',
      body: 'Je 1 Punkt gibt es für die meisten Karten, die meisten Münzen (im französischen Blatt Karo), die Münz-7, genannt Settebello, und die beste Primiera. Bei Gleichstand bekommt den Punkt niemand.',
    },
    {
      title: 'Primiera',
      body: 'Zähle deine beste Karte jeder Farbe zusammen: Die 7 zählt 21, die 6 zählt 18, das Ass 16, die 5 zählt 15, die 4 zählt 14, die 3 zählt 13, die 2 zählt 12 und ein Bild 10. Du brauchst alle vier Farben.',
    },
    {
      title: 'Scopone und Escoba',
      body: 'Scopone spielen zwei Teams, und alle Karten werden auf einmal verteilt. Bei Escoba muss deine Karte mit den genommenen zusammen 15 ergeben. Liegen zu Beginn 15 oder zweimal 15 auf dem Tisch, fegt ihn der Geber leer.',
    },
  ],
  customRules: {
    play: {
      deal: 'Sind alle Hände leer, gibt es neue Karten, solange der Talon reicht. Ab vier Spielern gibt es zwei Teams.',
      'fifteen=false':
        'Spiel eine Karte. Sie nimmt eine Tischkarte mit gleichem Wert oder sonst mehrere, die zusammen ihren Wert ergeben.',
      'fifteen=true': 'Spiel eine Karte. Sie nimmt Tischkarten, die mit ihr zusammen 15 ergeben.',
      capture:
        'Kann eine Karte etwas nehmen, muss sie es, sonst bleibt sie liegen. Was am Ende übrig ist, bekommt, wer zuletzt etwas genommen hat.',
    },
    scoring: {
      scopa: 'Alle Karten vom Tisch zu nehmen bringt 1 Punkt, außer mit der allerletzten Karte.',
      round:
        'Je 1 Punkt gibt es für die meisten Karten, die meisten Münzen (Karo), die Münz-7 und die beste Primiera. Bei Gleichstand bekommt den Punkt niemand.',
      primiera:
        'Für die Primiera zählst du deine beste Karte jeder Farbe zusammen: Die 7 zählt 21, die 6 zählt 18, das Ass 16, die 5 zählt 15, die 4 zählt 14, die 3 zählt 13, die 2 zählt 12 und ein Bild 10.',
    },
  },
  appHandles: [
    'Zeigen, was eine Karte nehmen kann',
    'Geben und jede Scopa zählen',
    'Karten, Münzen, Settebello und Primiera',
  ],
  leftToYou: ['Dir merken, welche Siebenen noch fehlen', 'Keine leichte Scopa liegen lassen'],
  tips: [
    'Lass Karten liegen, die zusammen mindestens 11 ergeben, dann fegt niemand den Tisch leer.',
    'Siebenen entscheiden die Primiera, danach die Sechsen. Nimm sie, wann immer du kannst, und leg sie möglichst nicht ab.',
    'Hast du ein Paar, leg eine Karte davon ab. Sie wird seltener genommen, und vielleicht holst du sie mit der anderen zurück.',
    'Heb dir in der letzten Hand eine passende Karte bis zum Schluss auf: Wer zuletzt nimmt, bekommt den Rest.',
  ],
  matchLengths: { 5: 'Bis 5', 11: 'Bis 11', 16: 'Bis 16', 21: 'Bis 21' },
  options: {
    deal: {
      label: 'Handkarten',
      description:
        'Neun oder zehn ist Scopone, für vier Spieler. Bei zehn ist der Tisch zu Beginn leer.',
      values: { three: 'Drei', nine: 'Neun', ten: 'Zehn' },
    },
    napola: {
      label: 'Napola',
      description:
        'Ass, 2 und 3 der Münzen (Karo) bringen 3 Punkte, dazu 1 für jede Karte, die die Folge fortsetzt.',
    },
    aceTakesAll: {
      label: 'Ass nimmt alles',
      description: 'Ein Ass räumt den Tisch ab, ohne Scopa, außer dort liegt schon ein Ass.',
    },
    fifteen: {
      label: 'Summe 15',
      description: 'Deine Karte muss mit den genommenen 15 ergeben, wie bei Escoba.',
    },
  },
  presets: { scopone: 'Scopone', scientifico: 'Scopone scientifico', escoba: 'Escoba' },
  messages: {
    cardsToDeal_one: 'Noch {{count}} Karte',
    cardsToDeal_other: 'Noch {{count}} Karten',
    lastHand: 'Letzte Hand',
    scopone: 'Scopone',
    scopaCount_one: '{{count}} Scopa',
    scopaCount_other: '{{count}} Scope',
    escobaCount_one: '{{count}} Escoba',
    escobaCount_other: '{{count}} Escobas',
    matchOrAddUp: 'Nimm eine Karte oder Summe',
    makeFifteen: 'Bilde 15 mit Tischkarten',
    layDownCard: 'Leg eine Karte ab',
    capturesNothing: 'Nichts ergibt {{total}}',
    confirmCapture_one: 'Nimm die markierte Karte',
    confirmCapture_other: 'Nimm die markierten Karten',
    chooseCapture: 'Wähle, was du nimmst',
    take: 'Nehmen',
    layDown: 'Ablegen',
    scopaCall: 'Scopa!',
    escobaCall: '¡Escoba!',
    laidDown: '{{player}} legt {{article.definiteAccusative}}{{card}}{{article.ending}}',
    laidDown_self: 'Du legst {{article.definiteAccusative}}{{card}}{{article.ending}}',
    captured_one: '{{player}} nimmt {{article.definiteAccusative}}{{card}}{{article.ending}}',
    captured_other: '{{player}} nimmt {{count}} Karten',
    captured_self_one: 'Du nimmst {{article.definiteAccusative}}{{card}}{{article.ending}}',
    captured_self_other: 'Du nimmst {{count}} Karten',
    swept: '{{player}} fegt den Tisch leer',
    swept_self: 'Du fegst den Tisch leer',
    dealerSwept_one: '{{player}} deckt 15 auf: +1',
    dealerSwept_other: '{{player}} deckt {{count}} × 15 auf: +{{count}}',
    dealerSwept_self_one: 'Du deckst 15 auf: +1',
    dealerSwept_self_other: 'Du deckst {{count}} × 15 auf: +{{count}}',
    tookRemainingCards: '{{player}} bekommt den Rest',
    tookRemainingCards_self: 'Du bekommst den Rest',
    newHands: 'Neue Karten für alle',
    kingsRedeal: 'Zu viele Könige: neue Karten',
    mustCapture: 'Wähle, was du mit {{article.definiteDative}}{{card}}{{article.ending}} nimmst',
    mustTakeSingleCard: 'Nimm die passende Einzelkarte, keine Summe',
    wrongCaptureTotal: 'Die Karten müssen zusammen {{total}} ergeben',
    cardNotOnTable: 'Die Karte liegt nicht auf dem Tisch',
    aceMustTakeAll: 'Ein Ass nimmt alle Karten vom Tisch',
    cards: 'Karten',
    primiera: 'Primiera',
    majorityItem: '{{term}}: {{value}} zu {{total}}',
    tiedItem: '{{term}}: je {{value}}',
    settebelloItem: 'Settebello',
    scopeItem: 'Scope',
    escobasItem: 'Escobas',
    napolaItem: 'Napola',
    evenRound: 'Eine ausgeglichene Runde',
    winsRound: '{{player}} gewinnt die Runde',
    winsRound_self: 'Du gewinnst die Runde',
    teamWinsRound: 'Das Team von {{player}} gewinnt die Runde',
    teamWinsRound_self: 'Dein Team gewinnt die Runde',
  },
};
