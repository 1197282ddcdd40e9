import type { GameText } from '../../gameText';

export const president: GameText = {
  name: 'Präsident',
  tagline:
    'Wer zuerst fertig ist, regiert den Tisch. Wer übrig bleibt, gibt seine besten Karten ab.',
  rules: [
    {
      title: 'Ziel',
      body: 'Werde deine Karten vor den anderen los. In jeder Runde erhältst du einen Punkt für jeden, der nach dir fertig wird. Wer die meisten Punkte hat, gewinnt.',
    },
    {
      title: 'Das Geben',
      body: 'Alle Karten werden verteilt, ab acht Spielern aus zwei Decks. Die Drei ist am niedrigsten, dann geht es hinauf bis zum Ass, und die Zwei ist am höchsten. Farben spielen keine Rolle.',
    },
    {
      title: 'Spielen',
      body: 'Spiel eine Karte oder mehrere gleichen Rangs aus. Reihum legt jeder gleich viele Karten eines höheren Rangs oder passt. Du darfst auch passen, wenn du legen könntest, und wieder einsteigen, wenn du erneut dran bist.',
    },
    {
      title: 'Den Stich machen',
      body: 'Passen alle anderen oder fällt eine Zwei, wird der Stapel abgeräumt, und wer zuletzt gelegt hat, spielt wieder aus. Ist er schon fertig, übernimmt der Nächste, der noch Karten hat.',
    },
    {
      title: 'Titel',
      body: 'Wer zuerst fertig ist, wird Präsident, wer übrig bleibt, Bettler. Ab vier Spielern wird der Zweite Vizepräsident und der Vorletzte Vizebettler. Alle anderen sind Bürger.',
    },
    {
      title: 'Der Tausch',
      body: 'Nach dem nächsten Geben tritt der Bettler seine zwei besten Karten an den Präsidenten ab und bekommt zwei beliebige zurück. Vizebettler und Vizepräsident tun dasselbe mit einer Karte. Dann spielt der Präsident aus.',
    },
  ],
  customRules: {
    play: {
      play: 'Spiel eine Karte oder mehrere gleichen Rangs aus. Reihum legt jeder gleich viele Karten eines höheren Rangs oder passt.',
      'equalRankSkips=true': 'Du darfst auch denselben Rang legen, dann setzt der Nächste aus.',
      'revolution=true': 'Vier oder mehr Gleiche stellen die Rangfolge auf den Kopf.',
      clear:
        'Passen alle anderen oder fällt der höchste Rang, wird der Stapel abgeräumt, und wer zuletzt gelegt hat, spielt wieder aus.',
      'noFinishingOnTwo=true':
        'Wer mit dem höchsten Rang fertig wird, landet auf dem letzten Platz.',
      exchange:
        'Wer zuerst fertig ist, wird Präsident, wer übrig bleibt, Bettler. Nach dem nächsten Geben tritt der Bettler seine zwei besten Karten an den Präsidenten ab und bekommt zwei beliebige zurück. Ab vier Spielern tauschen der Zweite und der Vorletzte eine Karte.',
    },
    scoring: {
      out: 'Du erhältst einen Punkt für jeden, der nach dir fertig wird.',
    },
  },
  appHandles: [
    'Geben, Reihenfolge und Abräumen',
    'Welche deiner Karten du legen kannst',
    'Titel, Tausch und Wertung',
  ],
  leftToYou: ['Zweien und Asse mitzählen', 'Wissen, wann du passt und wann du zuschlägst'],
  tips: [
    'Spiel deine niedrigsten Karten aus, solange du kannst. Eine einzelne 3 wirst du nur beim Ausspielen los.',
    'Heb eine Zwei lange auf. Mit ihr kommst du genau dann ans Spiel, wenn du deine letzte niedrige Karte loswerden willst.',
    'Reiß kein niedriges Paar für eine Einzelkarte auseinander: Aus einem Problem werden sonst zwei.',
    'Hat ein Gegner nur noch eine Karte, spiel Paare aus. Da kann er nicht mithalten.',
  ],
  matchLengths: { 2: '2 Runden', 5: '5 Runden', 10: '10 Runden' },
  options: {
    revolution: {
      label: 'Revolution',
      description:
        'Ein Vierling stellt die Rangfolge auf den Kopf, bis zum nächsten oder bis zum Ende der Runde.',
    },
    equalRankSkips: {
      label: 'Gleicher Rang: Aussetzen',
      description: 'Du darfst denselben Rang legen, dann setzt der Nächste aus.',
    },
    fourOfAKindClears: {
      label: 'Vierling räumt ab',
      description: 'Wer die vierte Karte eines Rangs in Folge legt, macht sofort den Stich.',
    },
    noFinishingOnTwo: {
      label: 'Keine Zwei zum Schluss',
      description:
        'Wer mit einer Zwei fertig wird, in der Revolution mit einer Drei, landet auf dem letzten Platz.',
    },
  },
  presets: {},
  messages: {
    president: 'Präsident',
    vicePresident: 'Vizepräs.',
    citizen: 'Bürger',
    viceScum: 'Vizebettler',
    scum: 'Bettler',
    ownScore_one: 'Du: {{count}} Pkt.',
    ownScore_other: 'Du: {{count}} Pkt.',
    finishedAt: 'Platz {{value}}',
    reversed: 'Revolution',
    tributePhase: 'Der Kartentausch',
    returnPhase: 'Der Präsident gibt zurück',
    tributeDue: 'Zeit für den Tribut',
    giveBestCards_one: '{{player}} erhält deine beste Karte',
    giveBestCards_other: '{{player}} erhält deine {{count}} besten',
    give: 'Abgeben',
    chooseReturnCards_one: 'Wähle eine Karte für {{player}}',
    chooseReturnCards_other: 'Wähle {{count}} Karten für {{player}}',
    giveBack_one: 'Zurückgeben',
    giveBack_other: '{{count}} zurückgeben',
    leads: '{{player}} spielt aus',
    leads_self: 'Du spielst aus',
    leadSet: 'Spiel aus, was du willst',
    playedSet_one: '{{player}} legt {{article.indefiniteAccusative}}{{rank}}{{article.ending}}',
    playedSet_other: '{{player}} legt {{term}} {{ranks}}',
    playedSet_self_one: 'Du legst {{article.indefiniteAccusative}}{{rank}}{{article.ending}}',
    playedSet_self_other: 'Du legst {{term}} {{ranks}}',
    beatSet_one: 'Schlag {{article.definiteAccusative}}{{rank}}{{article.ending}} oder passe',
    beatSet_other: 'Schlag {{term}} {{ranks}} oder passe',
    undercutSet_one:
      'Unterbiete {{article.definiteAccusative}}{{rank}}{{article.ending}} oder passe',
    undercutSet_other: 'Unterbiete {{term}} {{ranks}} oder passe',
    cannotBeatSet_one: '{{article.definiteAccusative}}{{rank}}{{article.ending}} schlägst du nicht',
    cannotBeatSet_other: '{{term}} {{ranks}} schlägst du nicht',
    playCards: 'Legen',
    playSet_one: '{{article.definiteAccusative}}{{rank}}{{article.ending}} legen',
    playSet_other: '{{term}} {{ranks}} legen',
    skipped: 'Setzt aus',
    goesOut: 'Fertig!',
    revolutionCall: 'Revolution!',
    demoted:
      '{{player}} endet mit {{article.indefiniteDative}}{{rank}}{{article.ending}}: Bettler!',
    demoted_self: 'Du endest mit {{article.indefiniteDative}}{{rank}}{{article.ending}}: Bettler!',
    mustLead: 'Du spielst aus und darfst nicht passen',
    chooseCardsFirst: 'Wähle zuerst deine Karten',
    mustPlayHigher: 'Das schlägt keine {{ranks}}',
    mustPlayLower: 'In der Revolution musst du {{ranks}} unterbieten',
    setTooSmall_one: 'Du brauchst {{article.indefiniteAccusative}}{{rank}}{{article.ending}}',
    setTooSmall_other: 'Du bräuchtest {{term}} {{ranks}}',
    mustGiveBestCards_one: 'Du musst deine beste Karte abgeben',
    mustGiveBestCards_other: 'Du musst deine {{count}} besten Karten abgeben',
    titleItem: '{{value}}. {{term}}',
    isPresident: '{{player}} ist Präsident',
    isPresident_self: 'Du bist Präsident!',
  },
};
