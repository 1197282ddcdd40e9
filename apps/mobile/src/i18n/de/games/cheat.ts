import type { GameText } from '../../gameText';

export const cheat: GameText = {
  name: 'Mogeln',
  tagline: 'Leg deine Karten verdeckt ab, sag sie an und hoffe, dass niemand nachsieht.',
  rules: [
    { title: 'Ziel', body: 'Werde vor den anderen alle Karten los, ob ehrlich oder nicht.' },
    {
      title: 'Das Geben',
      body: 'Alle Karten werden verteilt, ab sechs Spielern aus zwei Decks. Farben spielen keine Rolle.',
    },
    {
      title: 'Ansagen',
      body: 'Bist du dran, legst du eine bis vier Karten verdeckt auf den Stapel und sagst ihren Rang an. Es beginnt mit Assen, dann kommen Zweien und so weiter bis zu den Königen, danach geht es von vorn los. Passen darfst du nicht, und deine Ansage muss nicht stimmen.',
    },
    {
      title: '„Gelogen!“ rufen',
      body: 'Alle anderen haben fünf Sekunden zum Anzweifeln, der erste Ruf zählt. Die angesagten Karten werden aufgedeckt. Ist auch nur eine falsch, nimmt der Lügner den ganzen Stapel. Stimmen alle, nimmt ihn, wer gezweifelt hat. Dann geht es mit dem nächsten Spieler und dem nächsten Rang weiter.',
    },
    {
      title: 'Fertig werden',
      body: 'Auch deine letzten Karten lassen sich anzweifeln. Du gewinnst die Runde, wenn niemand ruft oder deine Ansage stimmt.',
    },
  ],
  customRules: {
    play: {
      claim:
        'Bist du dran, legst du eine bis vier Karten verdeckt auf den Stapel und sagst ihren Rang an. Die Ansagen steigen vom niedrigsten Rang zum höchsten und beginnen dann von vorn. Deine Ansage muss nicht stimmen.',
      'adjacentRank=true': 'Du darfst auch den Rang unter dem letzten ansagen.',
      'sameRank=true': 'Du darfst den letzten Rang auch wiederholen.',
      challenge:
        'Alle anderen haben fünf Sekunden, um „Gelogen!“ zu rufen. Ist auch nur eine Karte falsch, nimmt der Lügner den ganzen Stapel. Stimmen alle, nimmt ihn, wer gezweifelt hat.',
    },
    scoring: {
      out: 'Wer zuerst alle Karten los ist, ohne ertappt zu werden, erhält 1 Punkt.',
    },
  },
  appHandles: [
    'Welcher Rang als Nächstes kommt',
    'Die fünf Sekunden und wer zuerst gerufen hat',
    'Angezweifelte Karten aufdecken, und nur diese',
  ],
  leftToYou: ['Lügen, ohne rot zu werden', 'Dir merken, wer was aufgenommen hat'],
  tips: [
    'Rechne aus, welche Ränge in deinen nächsten Zügen dran sind. Behalte diese und mogle mit dem Rest.',
    'Mogle, solange der Stapel klein ist. Dann kostet es fast nichts, erwischt zu werden.',
    'Zähle eine Ansage zu deinen eigenen Karten dazu. Sind es mehr, als das Deck hat, ist sie gelogen.',
    'Zweifle die letzten Karten der anderen immer an und sorge dafür, dass deine eigenen stimmen.',
  ],
  matchLengths: { 1: '1 Runde', 2: '2 Siege', 3: '3 Siege' },
  options: {
    adjacentRank: {
      label: 'Rauf oder runter',
      description: 'Du darfst auch den Rang direkt unter dem letzten ansagen.',
    },
    sameRank: {
      label: 'Gleicher Rang',
      description: 'Du darfst auch den zuletzt angesagten Rang wiederholen.',
    },
  },
  presets: {},
  messages: {
    nextRank: 'Jetzt: {{ranks}}',
    lastRank: 'Zuletzt: {{ranks}}',
    playOrBluff: 'Leg {{ranks}} oder mogle',
    mustBluff: 'Keine {{ranks}}, also mogle',
    rankChoice: '{{ranks}}',
    claimRank: '{{ranks}} ansagen',
    claimSet_one: '{{article.indefiniteAccusative}}{{rank}}{{article.ending}} ansagen',
    claimSet_other: '{{term}} {{ranks}} ansagen',
    claimBubble_one: '{{article.indefinite}}{{rank}}',
    claimBubble_other: '{{term}} {{ranks}}',
    claimed_one: '{{player}} sagt {{article.indefiniteAccusative}}{{rank}}{{article.ending}} an',
    claimed_other: '{{player}} sagt {{term}} {{ranks}} an',
    claimed_self_one: 'Du sagst {{article.indefiniteAccusative}}{{rank}}{{article.ending}} an',
    claimed_self_other: 'Du sagst {{term}} {{ranks}} an',
    isClaimTrue: 'Glaubst du {{player}}?',
    heldCount_zero: 'Du hast keine {{ranks}}',
    heldCount_one: 'Du hast {{article.indefiniteAccusative}}{{rank}}{{article.ending}}',
    heldCount_other: 'Du hast {{term}} {{ranks}}',
    winsUnlessChallenged: 'Das waren die letzten Karten!',
    believe: 'Glaub ich',
    challenge: 'Gelogen!',
    lied: 'Von wegen {{ranks}}: {{player}} lügt!',
    lied_self: 'Von wegen {{ranks}}: Du lügst!',
    toldTruth: '{{player}} war ehrlich',
    toldTruth_self: 'Du warst ehrlich',
    pickedUp_one: '{{player}} nimmt {{count}} Karte',
    pickedUp_other: '{{player}} nimmt {{count}} Karten',
    pickedUp_self_one: 'Du nimmst {{count}} Karte',
    pickedUp_self_other: 'Du nimmst {{count}} Karten',
    wrongClaimSize: 'Wähle 1 bis {{value}} Karten',
    wrongClaimedRank: 'Falscher Rang: Jetzt sind {{ranks}} dran',
    winItem: 'Zuerst fertig',
    wentOut: '{{player}} ist alle Karten los',
    wentOut_self: 'Du bist alle Karten los',
  },
};
