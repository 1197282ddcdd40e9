import type { GameText } from '../../gameText';

export const cuckoo: GameText = {
  name: 'Kuckuck',
  tagline:
    'Eine Karte, eine Wahl: behalten oder dem Nachbarn unterschieben und auf Besseres hoffen.',
  rules: [
    {
      title: 'Ziel',
      body: 'Hab am Ende der Runde nicht die niedrigste Karte. Das Ass ist niedrig, der König hoch, und Farben spielen keine Rolle. Auf Englisch heißt das Spiel auch Chase the Ace.',
    },
    {
      title: 'Dein Zug',
      body: 'Alle bekommen eine Karte. Links vom Geber geht es los: Behalte deine oder tausche sie mit dem Nächsten, der dann selbst entscheidet, was er damit macht.',
    },
    {
      title: 'Könige',
      body: 'Wer einen König hat, zeigt ihn und ruft „Kuckuck!“. Der Tausch fällt aus, du bleibst auf deiner Karte sitzen, und hinter dem König geht es weiter.',
    },
    {
      title: 'Der Geber',
      body: 'Der Geber ist zuletzt dran und darf mit einer Karte vom Talon tauschen. Ist sie ein König, fällt auch dieser Tausch aus.',
    },
    {
      title: 'Leben',
      body: 'Alle decken auf, und die niedrigste Karte kostet ein Leben. Bei Gleichstand trifft es alle Beteiligten, außer es bliebe niemand übrig. Ohne Leben bist du raus. Wer übrig bleibt, gewinnt.',
    },
  ],
  customRules: {
    play: {
      turn: 'Reihum behältst du deine Karte oder tauschst sie mit dem Nächsten. Der Geber ist zuletzt dran und darf mit einer Karte vom Talon tauschen.',
      block: 'Eine Karte des höchsten Rangs blockt den Tausch.',
    },
    scoring: {
      lives:
        'Alle decken auf, und die niedrigste Karte kostet ein Leben. Wer zuletzt noch ein Leben hat, gewinnt.',
      'ties=allLose':
        'Bei Gleichstand verlieren alle Beteiligten eins, außer es bliebe niemand übrig.',
      'ties=nobodyLoses': 'Bei Gleichstand verliert niemand eins.',
      'ties=pairsAreSafe': 'Wer denselben Rang hat wie jemand anderes, ist sicher.',
    },
  },
  appHandles: ['Tauschen und das Blocken mit Königen', 'Das Aufdecken', 'Leben und Geben'],
  leftToYou: ['Entscheiden, was zu niedrig ist', 'Herausfinden, wo das Ass gelandet ist'],
  tips: [
    'Bekommst du beim Tausch eine höhere Karte, als du abgegeben hast, behalte sie. Sie kann nicht die niedrigste sein.',
    'Je größer die Runde, desto niedriger darf die Karte sein, die du behältst.',
    'Haben vor dir alle behalten, sind ihre Karten wohl hoch. Dann ist schon eine 7 in Gefahr.',
  ],
  matchLengths: { 1: '1 Leben', 2: '2 Leben', 3: '3 Leben', 5: '5 Leben' },
  options: {
    ties: {
      label: 'Gleichstand',
      description:
        'Wer verliert, wenn die niedrigsten Karten gleich sind. Sind Paare sicher, trifft es die niedrigste Einzelkarte.',
      values: { allLose: 'Alle', nobodyLoses: 'Niemand', pairsAreSafe: 'Paar sicher' },
    },
  },
  presets: {},
  messages: {
    deals: '{{player}} gibt',
    deals_self: 'Du gibst',
    swapWithNeighbor: 'Mit {{player}} tauschen?',
    swapWithStock: 'Behalten oder neu ziehen?',
    gaveCard: 'Du bist {{article.definiteAccusative}}{{card}}{{article.ending}} los',
    keep: 'Behalten',
    swap: 'Tauschen',
    cut: 'Neu ziehen',
    kept: 'Behalte',
    swapped: 'Tausche',
    refused: 'Geblockt',
    blocked: 'Kuckuck!',
    keptCard: '{{player}} behält die Karte',
    keptCard_self: 'Du behältst deine Karte',
    swappedWith: '{{player}} tauscht mit {{otherPlayer}}',
    swappedWith_self: 'Du tauschst mit {{otherPlayer}}',
    swappedWith_otherSelf: '{{player}} tauscht mit dir',
    blockedSwap: '{{player}} blockt {{otherPlayer}} mit einem König',
    blockedSwap_self: 'Du blockst {{otherPlayer}} mit einem König',
    blockedSwap_otherSelf: '{{player}} blockt dich mit einem König',
    blockedWithTopCard: '{{player}} blockt {{otherPlayer}} mit einer Topkarte',
    blockedWithTopCard_self: 'Du blockst {{otherPlayer}} mit einer Topkarte',
    blockedWithTopCard_otherSelf: '{{player}} blockt dich mit einer Topkarte',
    cutTopCard: '{{player}} zieht eine Topkarte: kein Tausch',
    cutTopCard_self: 'Du ziehst eine Topkarte: kein Tausch',
    cutCard: '{{player}} zieht {{article.definiteAccusative}}{{card}}{{article.ending}}',
    cutCard_self: 'Du ziehst {{article.definiteAccusative}}{{card}}{{article.ending}}',
    cutKing: '{{player}} zieht einen König: kein Tausch',
    cutKing_self: 'Du ziehst einen König: kein Tausch',
    shownCard: 'Karte von {{player}}',
    shownCard_self: 'Deine Karte',
  },
};
