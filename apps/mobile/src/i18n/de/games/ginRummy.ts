import type { GameText } from '../../gameText';

export const ginRummy: GameText = {
  name: 'Gin Rommé',
  tagline: 'Sammle heimlich Sätze und Folgen. Dann klopf früh oder behalte die Nerven bis zum Gin.',
  rules: [
    {
      title: 'Ziel',
      body: 'Ordne deine zehn Karten zu Meldungen: Sätzen aus drei oder vier Karten eines Rangs und Folgen aus mindestens drei Karten einer Farbe. Das Ass ist niedrig. Was übrig bleibt, ist dein Rest: Bube, Dame und König zählen 10, das Ass 1, alle anderen ihren Zahlenwert.',
    },
    {
      title: 'Die erste Karte',
      body: 'Eine Karte wird aufgedeckt. Wer nicht gegeben hat, darf sie nehmen, sonst der Geber. Passen beide, zieht der erste Spieler vom Talon.',
    },
    {
      title: 'Dein Zug',
      body: 'Zieh vom Talon oder nimm die oberste Karte der Ablage und wirf dann eine Karte ab. Was du gerade von der Ablage genommen hast, darfst du nicht abwerfen.',
    },
    {
      title: 'Klopfen',
      body: 'Zählt dein Rest nach dem Abwerfen höchstens 10, darfst du klopfen und aufdecken. Dein Gegner legt an deine Meldungen an, was passt, und du erhältst die Differenz eurer Reste.',
    },
    {
      title: 'Undercut',
      body: 'Hat dein Gegner am Ende nicht mehr Rest als du, erhält er die Differenz und einen Bonus von 25.',
    },
    {
      title: 'Gin',
      body: 'Klopfst du ohne Rest, erhältst du 25 plus den ganzen Rest deines Gegners. Gegen Gin gibt es weder Anlegen noch Undercut.',
    },
    {
      title: 'Das Ende',
      body: 'Liegen nach einem Zug nur noch zwei Karten im Talon und hat niemand geklopft, gibt derselbe Geber neu. Wer zuerst das Punkteziel erreicht, gewinnt.',
    },
  ],
  customRules: {
    play: {
      melds:
        'Ordne deine Hand zu Sätzen aus drei oder vier Karten eines Rangs in verschiedenen Farben und zu Folgen aus mindestens drei Karten einer Farbe. Jede Meldung darf einen Joker enthalten. Was übrig bleibt, ist dein Rest.',
      turn: 'Zieh vom Talon oder nimm die oberste Karte der Ablage und wirf dann eine andere ab. Liegen nach einem Zug nur noch zwei Karten im Talon, zählt die Runde nicht.',
      'oklahoma=false':
        'Du darfst klopfen, wenn dein Rest nach dem Abwerfen höchstens {{knockLimit}} zählt.',
      'oklahoma=true':
        'Du darfst klopfen, wenn dein Rest nicht mehr zählt als die erste offene Karte. Bei einem Ass gilt nur Gin.',
      layOff:
        'Dein Gegner legt dann an deine Meldungen an, was passt, außer du hast Gin: gar keinen Rest.',
    },
    scoring: {
      knock:
        'Wer weniger Rest hat, erhält die Differenz. Hat der Klopfer nicht weniger, ist das ein Undercut.',
      'classicBonuses=false': 'Gin und Undercut bringen je 25 dazu.',
      'classicBonuses=true': 'Gin bringt 20 dazu, ein Undercut 10.',
    },
  },
  appHandles: [
    'Deine besten Meldungen laufend gruppieren',
    'Deinen Rest zählen',
    'Alles Anlegbare finden und werten',
  ],
  leftToYou: ['Jetzt klopfen oder auf Gin spielen', 'Dir merken, was dein Gegner genommen hat'],
  tips: [
    'Klopf früh. In den ersten Zügen hält dein Gegner noch hohe Karten.',
    'Nimm nur von der Ablage, wenn daraus eine Meldung wird oder du klopfen kannst.',
    'Einen Rang, den dein Gegner abgeworfen hat, kannst du meist gefahrlos nachwerfen.',
    'Zwei hohe Karten, die auf eine dritte warten, kosten 20. Trenn dich spätestens bei halbem Talon von ihnen.',
  ],
  matchLengths: { 1: '1 Runde', 50: 'Bis 50', 100: 'Bis 100', 150: 'Bis 150' },
  options: {
    oklahoma: {
      label: 'Oklahoma',
      description:
        'Die erste offene Karte bestimmt die Grenze fürs Klopfen. Bei einem Ass gilt nur Gin, bei Pik zählt die Runde doppelt.',
    },
    bigGin: {
      label: 'Big Gin',
      description: 'Melde alle elf Karten ohne Abwurf, für einen Bonus von 31.',
    },
    classicBonuses: {
      label: 'Klassische Boni',
      description: 'Gin bringt 20 und ein Undercut 10 statt jeweils 25.',
    },
  },
  presets: { oklahoma: 'Oklahoma' },
  messages: {
    deadwood: 'Rest {{value}}',
    knockLimit: 'Klopfen bis {{value}}',
    knockLimitDoubled: 'Klopfen bis {{value}} · ×2',
    ginOnly: 'Nur Gin',
    ginOnlyDoubled: 'Nur Gin · ×2',
    upcardQuestion: 'Erste Karte nehmen?',
    upcardHint: 'Dann wirfst du eine andere ab',
    drawFromStock: 'Zieh vom Talon',
    chooseDiscard: 'Wirf eine Karte ab',
    knockOrDiscard: 'Beenden oder weiterspielen?',
    layOffCards: 'Leg beim Gegner an',
    nothingToLayOff: 'Anlegen lohnt sich nicht',
    knockWith: 'Mit {{value}} klopfen',
    showHand: 'Aufdecken',
    layOffAndShow_one: '1 anlegen und aufdecken',
    layOffAndShow_other: '{{count}} anlegen und aufdecken',
    takeUpcardOrPass: 'Nimm die offene Karte oder passe',
    upcardRefused: 'Ihr habt beide gepasst, also zieh vom Talon',
    tooMuchDeadwood: 'Dein Rest wäre {{value}}, erlaubt sind höchstens {{total}}',
    ginRequired: 'Die erste offene Karte war ein Ass, also gilt nur Gin',
    notBigGin: 'Für Big Gin musst du alle Karten melden',
    fitsNoMeld: 'Die Karte passt an keine Meldung des Gegners',
    knockCall: 'Ich klopfe!',
    ginCall: 'Gin!',
    bigGinCall: 'Big Gin!',
    refusedUpcard: '{{player}} passt',
    refusedUpcard_self: 'Du passt',
    knocked: '{{player}} klopft mit {{value}}',
    knocked_self: 'Du klopfst mit {{value}}',
    knockHeadline: '{{player}} klopft und gewinnt',
    knockHeadline_self: 'Du klopfst und gewinnst',
    ginHeadline: '{{player}} hat Gin!',
    ginHeadline_self: 'Du hast Gin!',
    bigGinHeadline: '{{player}} hat Big Gin!',
    bigGinHeadline_self: 'Du hast Big Gin!',
    undercutHeadline: '{{player}} kontert mit einem Undercut!',
    undercutHeadline_self: 'Du konterst mit einem Undercut!',
    voidDeal: 'Noch zwei Karten, niemand klopft: Es wird neu gegeben',
    deadwoodItem: 'Rest von {{player}}',
    deadwoodItem_self: 'Dein Rest',
    ginItem: 'Gin-Bonus',
    bigGinItem: 'Big-Gin-Bonus',
    undercutItem: 'Undercut-Bonus',
    doubledItem: 'Doppelt, weil Pik offen lag',
  },
};
