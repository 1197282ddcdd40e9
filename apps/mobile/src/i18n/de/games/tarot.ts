import type { GameText } from '../../gameText';

export const tarot: GameText = {
  name: 'Tarot',
  tagline:
    'Nimm es mit dem ganzen Tisch auf: mit 78 Karten und einem Petit, den du beschützen musst.',
  rules: [
    {
      title: 'Ziel',
      body: 'In jeder Runde versucht ein Spieler, der Ansager, gegen alle anderen genug Augen zu holen. Wer nach der letzten Runde die meisten Punkte hat, gewinnt.',
    },
    {
      title: 'Die Karten',
      body: 'In jeder Farbe folgen auf König, Dame, Reiter und Bube die 10 bis zur 1. Dazu kommen 21 Trümpfe und die Excuse. Die Trumpf-21, die Trumpf-1 (der Petit) und die Excuse sind die Oudlers. Oudlers und Könige zählen 4½ Augen, Damen 3½, Reiter 2½, Buben 1½ und alle anderen Karten ½, zusammen 91.',
    },
    {
      title: 'Das Geben',
      body: 'Zu viert gibt es je 18 Karten, zu dritt 24. Sechs bleiben verdeckt liegen: der Chien. Zu fünft gibt es 15, und der Chien hat drei. Gespielt wird gegen den Uhrzeigersinn. Ist der Petit dein einziger Trumpf und fehlt dir die Excuse, wird neu gegeben.',
    },
    {
      title: 'Das Reizen',
      body: 'Jeder ist einmal dran und passt oder überbietet. Bei Petite (× 1) und Garde (× 2) nimmst du den Chien auf. Bei Garde sans (× 4) zählt er unbesehen für dich, bei Garde contre (× 6) für die Gegner. Passen alle, wird neu gegeben.',
    },
    {
      title: 'Das Drücken',
      body: 'Du zeigst den Chien, nimmst ihn auf und drückst ebenso viele Karten, den Écart. Sie zählen am Ende für dich. Könige und Oudlers darfst du nie drücken, Trümpfe nur, wenn es nicht anders geht, und dann offen.',
    },
    {
      title: 'Zu fünft',
      body: 'Bevor der Chien aufgedeckt wird, ruft der Ansager einen König, oder eine Dame, wenn er alle vier Könige hat. Wer die Karte hält, ist sein Partner und verrät das nicht, bis sie fällt. Liegt sie im Chien oder hat der Ansager sie selbst, spielt er allein. Zum ersten Stich darf die gerufene Farbe nur mit der gerufenen Karte ausgespielt werden.',
    },
    {
      title: 'Stiche',
      body: 'Du musst bedienen. Kannst du das nicht, musst du trumpfen. Spielst du Trumpf, musst du nach Möglichkeit den höchsten im Stich übertrumpfen, auch den deines Partners. Der höchste Trumpf gewinnt, sonst die höchste Karte der ausgespielten Farbe.',
    },
    {
      title: 'Die Excuse',
      body: 'Du darfst sie jederzeit spielen, statt zu bedienen. Sie macht keinen Stich, aber du behältst sie im Tausch gegen ein halbes Auge. Wird sie ausgespielt, bestimmt die nächste Karte die Farbe. Im letzten Stich fällt sie an die Gegenseite. Nur bei einem Schlemm gewinnt sie, zuletzt ausgespielt, den Stich.',
    },
    {
      title: 'Wertung',
      body: 'Der Ansager braucht ohne Oudler 56 Augen, mit einem 51, mit zweien 41 und mit allen dreien 36. Die Runde zählt 25 plus die Augen darüber oder darunter, multipliziert mit dem Faktor des Kontrakts. So viel zahlt jeder Gegner an den Ansager oder bekommt es, wenn der Kontrakt scheitert. Gibt es einen Partner, entfallen zwei Anteile auf den Ansager und einer auf ihn. Ein halbes Auge geht an die Sieger.',
    },
    {
      title: 'Prämien',
      body: 'Petit au bout: Wer den letzten Stich samt Petit macht, erhält 10, multipliziert mit dem Faktor des Kontrakts. Poignée: Zeig direkt vor deiner ersten Karte 10, 13 oder 15 Trümpfe (zu dritt 13, 15 oder 18, zu fünft 8, 10 oder 13), dann erhalten die Sieger der Runde 20, 30 oder 40 dazu. Schlemm: Alle Stiche bringen 200, vom Ansager angesagt 400. Wer ihn ansagt, spielt aus und zahlt 200, wenn er misslingt.',
    },
  ],
  customRules: {
    play: {
      cards:
        'Zum Deck gehören auch 21 Trümpfe und die Excuse. Die 21, der Petit (die 1) und die Excuse sind die Oudlers. Was nach dem Geben übrig bleibt, ist der Chien.',
      bidding:
        'Jeder ist einmal dran und passt oder überbietet. Bei Petite (× 1) und Garde (× 2) nimmst du den Chien auf und drückst ebenso viele Karten, aber weder König noch Oudler. Bei Garde sans (× 4) zählt er unbesehen für dich, bei Garde contre (× 6) für die Gegner.',
      partner: 'Zu fünft ruft der Ansager einen König. Wer ihn hält, ist sein heimlicher Partner.',
      tricks:
        'Du musst bedienen. Kannst du das nicht, musst du trumpfen. Mit Trumpf musst du nach Möglichkeit den höchsten im Stich überbieten. Die Excuse darfst du jederzeit spielen: Sie macht keinen Stich, aber du behältst sie, außer im letzten Stich.',
    },
    scoring: {
      values:
        'Ein Oudler zählt 4½ Augen, jeder andere Trumpf ½. Der Ansager braucht ohne Oudler {{noOudler}} Augen, mit einem {{oneOudler}}, mit zweien {{twoOudlers}} und mit allen dreien {{threeOudlers}}.',
      contract:
        'Die Runde zählt 25 plus die Augen darüber oder darunter, multipliziert mit dem Faktor des Kontrakts. So viel zahlt jeder Gegner an den Ansager oder bekommt es, wenn der Kontrakt scheitert.',
      bonuses:
        'Der letzte Stich samt Petit bringt 10, multipliziert mit dem Faktor des Kontrakts. Eine Poignée bringt 20, 30 oder 40 dazu, ein Schlemm 200, angesagt 400.',
    },
  },
  appHandles: [
    'Geben, Chien und regelgerechtes Drücken',
    'Bedienen, Trumpfen und die Excuse',
    'Augen, Prämien und Anteile zählen',
  ],
  leftToYou: [
    'Trümpfe mitzählen',
    'Den Petit heimbringen oder jagen',
    'Herausfinden, wer den gerufenen König hat',
  ],
  tips: [
    'Oudlers senken dein Ziel. Mit zweien brauchst du 15 Augen weniger als ohne.',
    'Drück eine Farbe ganz weg und bring dabei Damen und Reiter ohne König in Sicherheit.',
    'Spiel als Ansager deine längste Farbe aus, damit die Gegner ihre Trümpfe verbrauchen.',
    'Hat der Ansager schon gelegt und den Stich verloren, schmier als Gegner deine Bilder.',
    'Spiel die Excuse vor dem letzten Stich, sonst fällt sie an die Gegenseite.',
  ],
  matchLengths: { 2: '2 Runden', 5: '5 Runden', 10: '10 Runden', 20: '20 Runden' },
  options: {
    misere: {
      label: 'Misère',
      description:
        'Melde eine Hand ohne Trumpf und Excuse oder ohne Bild und Oudler, für 10 Punkte von jedem.',
    },
  },
  presets: {},
  messages: {
    petite: 'Petite',
    garde: 'Garde',
    gardeSans: 'Garde sans',
    gardeContre: 'Garde contre',
    bidding: 'Reizen',
    chien: 'Chien',
    taker: 'Ansager',
    partner: 'Partner',
    bidQuestion: 'Willst du spielen?',
    outbidQuestion: '{{term}} überbieten?',
    petiteHint: 'Chien aufnehmen, × {{count}}',
    gardeHint: 'Chien aufnehmen, × {{count}}',
    gardeSansHint: 'Chien unbesehen für dich, × {{count}}',
    gardeContreHint: 'Chien für die Gegner, × {{count}}',
    mustOutbid: 'Du musst mehr als {{term}} bieten',
    petitSec: '{{player}} hat den Petit blank: neue Karten',
    petitSec_self: 'Du hast den Petit blank: neue Karten',

    callQuestion: '{{article.interrogativeAccusative}}{{rank}}{{article.ending}} rufst du?',
    callHint: 'So findest du deinen Partner',
    callAloneHint: 'Deine Karte: Du spielst allein',
    callCard: '{{article.definiteAccusative}}{{card}}{{article.ending}} rufen',
    rankName: '{{rank}}',
    calledCard: '{{suitIcon}} {{rank}}',
    isCalling: '{{player}} ruft einen Partner',
    isCalling_self: 'Du rufst einen Partner',
    mustCallKing: 'Ruf einen König, außer du hast alle',
    playsAlone: 'Die gerufene Karte: {{player}} spielt allein',
    playsAlone_self: 'Die gerufene Karte: Du spielst allein',
    partnerCall: 'Partner!',
    aloneCall: 'Allein!',

    takesChien: '{{player}} nimmt den Chien auf',
    takesChien_self: 'Du nimmst den Chien auf',
    chienForTaker: 'Der Chien zählt für den Ansager',
    chienForDefence: 'Der Chien zählt für die Gegenpartei',
    isDiscarding: '{{player}} drückt',
    isDiscarding_self: 'Du drückst',
    chooseEcart: 'Wähle {{count}} Karten zum Drücken',
    setAside: 'Drücken · {{value}} von {{total}}',
    cannotDiscardKing: 'Könige darfst du nicht drücken',
    cannotDiscardOudler: 'Oudlers darfst du nicht drücken',
    cannotDiscardTrump: 'Trumpf nur drücken, wenn sonst nichts geht',
    discardsTrumps: '{{player}} musste Trumpf drücken',
    discardsTrumps_self: 'Du musstest Trumpf drücken',
    ecartRevealed: 'Gedrückte Karten',
    chienRevealed: 'Der Chien',

    slamQuestion: 'Kann es losgehen?',
    slamHint: 'Schlemm heißt: alle Stiche',
    noSlam: 'Kein Schlemm',
    announceSlam: 'Schlemm ansagen',
    startPlay: 'Spielen',
    slam: 'Schlemm',
    slamCall: 'Schlemm!',

    declareOrPlay: 'Melde jetzt oder spiel eine Karte',
    showPoignee: 'Poignée mit {{count}}',
    showsPoignee: '{{player}} zeigt eine {{term}}',
    showsPoignee_self: 'Du zeigst eine {{term}}',
    simplePoignee: 'Poignée',
    doublePoignee: 'doppelte Poignée',
    triplePoignee: 'dreifache Poignée',
    poigneeNeedsTrumps: 'Eine Poignée besteht nur aus Trümpfen',
    excuseHidesTrump: 'Zeig die Excuse nur, wenn du keinen Trumpf verbirgst',
    declareMisere: 'Misère',
    trumpMisere: 'ohne Trumpf',
    courtMisere: 'ohne Bilder',
    doubleMisere: 'Doppel-Misère',

    cannotLeadCalledSuit: 'In {{suit}} darf nur {{article.definite}}{{rank}} eröffnen',
    lastChanceForExcuse: 'Letzte Chance für die Excuse',
    keepsExcuse: '{{player}} behält die Excuse',
    keepsExcuse_self: 'Du behältst die Excuse',

    contractMade_zero: '{{player}} gewinnt die {{term}}: {{value}} Augen, kein Oudler',
    contractMade_one: '{{player}} gewinnt die {{term}}: {{value}} Augen, ein Oudler',
    contractMade_other: '{{player}} gewinnt die {{term}}: {{value}} Augen, {{count}} Oudlers',
    contractMade_self_zero: 'Du gewinnst die {{term}}: {{value}} Augen, kein Oudler',
    contractMade_self_one: 'Du gewinnst die {{term}}: {{value}} Augen, ein Oudler',
    contractMade_self_other: 'Du gewinnst die {{term}}: {{value}} Augen, {{count}} Oudlers',
    contractLost_zero: '{{player}} verliert die {{term}}: {{value}} Augen, kein Oudler',
    contractLost_one: '{{player}} verliert die {{term}}: {{value}} Augen, ein Oudler',
    contractLost_other: '{{player}} verliert die {{term}}: {{value}} Augen, {{count}} Oudlers',
    contractLost_self_zero: 'Du verlierst die {{term}}: {{value}} Augen, kein Oudler',
    contractLost_self_one: 'Du verlierst die {{term}}: {{value}} Augen, ein Oudler',
    contractLost_self_other: 'Du verlierst die {{term}}: {{value}} Augen, {{count}} Oudlers',
    contractItem: '{{term}}: {{value}} × {{count}}',
    overItem: 'Über {{total}}: {{value}} × {{count}}',
    shortItem: 'Unter {{total}}: {{value}} × {{count}}',
    petitAuBoutItem: 'Petit au bout: {{value}} × {{count}}',
    announcedSlamItem: 'Angesagter Schlemm',
    slamItem: 'Schlemm',
    failedSlamItem: 'Schlemm verfehlt',
    defenceSlamItem: 'Schlemm der Gegenpartei',
    misereItem: 'Misère, {{term}}',
  },
};
