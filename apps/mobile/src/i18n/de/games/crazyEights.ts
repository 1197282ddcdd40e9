import type { GameText } from '../../gameText';

export const crazyEights: GameText = {
  name: 'Crazy Eights',
  tagline: 'Farbe auf Farbe, Wert auf Wert, und die Wunschkarte erst dann, wenn es richtig wehtut.',
  rules: [
    {
      title: 'Ziel',
      body: 'Werde vor den anderen alle Karten los. Was du noch auf der Hand hast, zählt gegen dich. Erreicht jemand das Punkteziel, gewinnt, wer die wenigsten Punkte hat. Das verwandte Mau-Mau wählst du in den Hausregeln.',
    },
    {
      title: 'Das Geben',
      body: 'Alle bekommen fünf Karten, zu zweit sieben. Ab sechs Spielern gibt es zwei Decks. Eine offene Karte eröffnet den Stapel. Ist sie eine Sonderkarte, kommt die nächste darauf.',
    },
    {
      title: 'Dein Zug',
      body: 'Leg eine Karte, die in Farbe oder Wert zur obersten auf dem Stapel passt. Kannst oder willst du nicht, ziehst du eine Karte, und dein Zug ist vorbei.',
    },
    {
      title: 'Achten sind Wunschkarten',
      body: 'Eine Acht passt auf jede Karte, und du wünschst dir eine Farbe. Der Nächste muss diese Farbe oder wieder eine Acht legen.',
    },
    {
      title: 'Wenn der Talon leer ist',
      body: 'Der Stapel wird bis auf die oberste Karte zu einem neuen Talon gemischt. Gibt es nichts mehr zu ziehen, darfst du passen. Passen alle, ist die Runde blockiert, und alle Hände zählen.',
    },
    {
      title: 'Wertung',
      body: 'Eine Acht kostet 50 Punkte, Bube, Dame und König je 10, ein Ass 1 und jede andere Karte ihren Zahlenwert.',
    },
    {
      title: 'Sonderkarten',
      body: 'Mit den Hausregeln muss der Nächste nach einer Zwei zwei Karten ziehen und aussetzen, außer er legt selbst eine Zwei und gibt die Summe weiter. Bei einer Dame setzt der Nächste aus, ein Ass wechselt die Richtung, und nach einer Zehn bist du noch einmal dran. Zu zweit wirkt ein Richtungswechsel wie Aussetzen. Deine allerletzte Karte hat keine Wirkung.',
    },
    {
      title: 'Mau-Mau',
      body: 'Alle bekommen fünf von 32 Karten. Buben sind Wunschkarten, Sieben heißt zwei ziehen und Acht aussetzen. Auf Wunsch wechselt die Neun die Richtung, und nach einem Ass legst du noch einmal. Ein Bube kostet 20, ein Ass 11, ein König 4 und eine Dame 3. Ab fünf Spielern gibt es zwei Decks.',
    },
    {
      title: 'Huit américain',
      body: 'Alle bekommen acht Karten. Achten sind Wunschkarten, Zwei heißt zwei ziehen und Sieben aussetzen. Der Bube wechselt die Richtung, und nach einer Zehn legst du noch einmal. Eine Acht kostet 32 und ein Ass 20. Ab fünf Spielern gibt es zwei Decks.',
    },
  ],
  customRules: {
    play: {
      turn: 'Leg eine Karte, die in Farbe oder Wert zur obersten auf dem Stapel passt. Eine Wunschkarte passt immer, und du wünschst dir eine Farbe.',
      'cardSet=american': 'Achten sind Wunschkarten.',
      'cardSet=german': 'Buben sind Wunschkarten.',
      'cardSet=french': 'Achten sind Wunschkarten.',
      'drawRule=drawOne':
        'Kannst oder willst du nicht legen, ziehst du eine Karte, und dein Zug ist vorbei.',
      'drawRule=playDrawn':
        'Kannst oder willst du nicht legen, ziehst du eine Karte. Passt sie, darfst du sie legen.',
      'drawRule=untilPlayable':
        'Kannst oder willst du nicht legen, ziehst du, bis eine Karte passt, und legst dann.',
      stock:
        'Ist der Talon leer, wird der Stapel zu einem neuen gemischt. Gibt es nichts zu ziehen und passen alle, ist die Runde blockiert.',
    },
    scoring: {
      cards: 'Legt jemand seine letzte Karte, zählt alles auf deiner Hand gegen dich.',
    },
  },
  appHandles: [
    'Zeigen, welche Karten passen',
    'Deine letzte Karte ansagen',
    'Strafkarten, Neumischen und Wertung',
  ],
  leftToYou: [
    'Den Moment für die Wunschkarte wählen',
    'Dir merken, bei welcher Farbe jemand ziehen musste',
  ],
  tips: [
    'Heb eine Acht für den Notfall auf, aber werde sie los, bevor jemand fertig wird. Sie kostet 50.',
    'Leg den gleichen Wert, um zu deiner längsten Farbe zu wechseln.',
    'Muss jemand ziehen, merk dir die Farbe und komm immer wieder darauf zurück.',
    'Hast du die Wahl, leg deine teuerste Karte zuerst.',
  ],
  matchLengths: { 1: '1 Runde', 100: 'Bis 100', 200: 'Bis 200' },
  options: {
    cardSet: {
      label: 'Karten',
      description: 'Bestimmt das Deck, die Handkarten und die Sonderkarten.',
      values: { american: 'USA', german: 'Deutsch', french: 'Franz.' },
    },
    drawRule: {
      label: 'Ziehen',
      description: 'Nur eine ziehen, eine ziehen und gleich legen oder ziehen, bis eine passt.',
      values: { drawOne: 'Eine', playDrawn: 'Gleich legen', untilPlayable: 'Bis es passt' },
    },
    drawTwo: {
      label: 'Zwei ziehen',
      description:
        'Nach einer Zwei (deutsch: Sieben) zieht der Nächste zwei Karten oder legt selbst eine.',
    },
    skip: {
      label: 'Aussetzen',
      description: 'Nach einer Dame (deutsch: Acht, französisch: Sieben) setzt der Nächste aus.',
    },
    reverse: {
      label: 'Richtungswechsel',
      description: 'Ein Ass (deutsch: Neun, französisch: Bube) kehrt die Spielrichtung um.',
    },
    playAgain: {
      label: 'Noch mal legen',
      description: 'Nach einer Zehn (deutsch: Ass) bist du noch einmal dran.',
    },
  },
  presets: { mauMau: 'Mau-Mau', huitAmericain: 'Huit américain' },
  messages: {
    activeSuit: '{{suitIcon}} gefragt',
    pendingDraw: '{{value}} ziehen',
    wildRank: 'Wunsch: {{ranks}}',
    playsClockwise: 'Mit der Uhr',
    playsCounterClockwise: 'Gegen die Uhr',
    matchSuitOrRank: 'Leg {{suit}} oder {{article.indefiniteAccusative}}{{rank}}{{article.ending}}',
    matchNamedSuit: 'Leg {{suit}} oder eine Wunschkarte',
    stackOrDraw:
      'Leg auch {{article.indefiniteAccusative}}{{rank}}{{article.ending}} oder zieh {{value}}',
    noMatchDraw: 'Nichts passt, also zieh',
    noMatchPass: 'Nichts geht, also passe',
    playDrawnCard: 'Die gezogene Karte passt',
    drawnCardUnplayable: 'Die gezogene Karte passt nicht',
    whichSuit: 'Welche Farbe?',
    nextPlayerFollows: 'Der Nächste muss sie legen',
    drawPenalty: '{{value}} Karten ziehen',
    drawToMatch: 'Ziehen, bis es passt',
    keepCard: 'Behalten',
    onlyDrawnCard: 'Jetzt darfst du nur die gezogene Karte legen',
    mustNameSuit: 'Wünsch dir eine Farbe',
    nothingToDraw: 'Es gibt nichts mehr zu ziehen',
    mustPlayOrDraw: 'Leg eine Karte oder zieh',
    mustPlayAfterDraw: 'Du hast eine passende Karte, also leg sie',
    namedSuit: '{{player}} wünscht sich {{suitIcon}} {{suit}}',
    namedSuit_self: 'Du wünschst dir {{suitIcon}} {{suit}}',
    drewCards_one: '{{player}} zieht eine Karte',
    drewCards_other: '{{player}} zieht {{count}} Karten',
    drewCards_self_one: 'Du ziehst eine Karte',
    drewCards_self_other: 'Du ziehst {{count}} Karten',
    passedTurn: '{{player}} passt',
    passedTurn_self: 'Du passt',
    missesTurn: '{{player}} setzt aus',
    missesTurn_self: 'Du setzt aus',
    reversedPlay: '{{player}} wechselt die Richtung',
    reversedPlay_self: 'Du wechselst die Richtung',
    playsAgain: '{{player}} ist noch mal dran',
    playsAgain_self: 'Du bist noch mal dran',
    americanLastCard: 'Letzte Karte!',
    germanLastCard: 'Mau!',
    frenchLastCard: 'Carte!',
    blocked: 'Alle passen: Die Runde ist blockiert',
  },
};
