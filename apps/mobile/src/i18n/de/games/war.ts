import type { GameText } from '../../gameText';

export const war: GameText = {
  name: 'Krieg',
  tagline: 'Karte aufdecken, die höhere nimmt beide. Sind sie gleich hoch, gibt es Krieg.',
  rules: [
    {
      title: 'Ziel',
      body: 'Hab nach dem letzten Duell die meisten Karten oder gewinne schon vorher alle. Bei gleich großen Stapeln ist es unentschieden.',
    },
    {
      title: 'Duelle',
      body: 'Jeder bekommt verdeckt das halbe Deck. Ihr deckt beide die oberste Karte auf, und die höhere nimmt beide. Das Ass ist am höchsten, Farben spielen keine Rolle.',
    },
    {
      title: 'Krieg',
      body: 'Bei gleichem Rang gibt es Krieg: Jeder legt eine Karte verdeckt und eine offen dazu, und die höhere neue Karte nimmt alles. Bei erneutem Gleichstand geht der Krieg weiter.',
    },
    {
      title: 'Wenn die Karten ausgehen',
      body: 'Ist dein Stapel leer, werden deine gewonnenen Karten zu einem neuen gemischt. Reichen sie im Krieg nicht, wird deine letzte Karte aufgedeckt und kämpft ihn zu Ende. Gehen euch beiden bei Gleichstand die Karten aus, nimmt jeder seine zurück.',
    },
  ],
  customRules: {
    play: {
      battles: 'Alle decken die oberste Karte ihres Stapels auf, und die höchste nimmt alle.',
      'trump=fixed': 'Ein Trumpf oder Joker schlägt jede andere Karte.',
      war: 'Sind die höchsten Karten gleich, gibt es Krieg: Alle legen verdeckte Karten und eine offene dazu, und die höchste neue Karte nimmt alles.',
      end: 'Deine gewonnenen Karten werden bei Bedarf zu einem neuen Stapel gemischt. Die Runde endet nach {{matchLength}} Duellen oder wenn jemand alle Karten hat.',
    },
    scoring: {
      cards: 'Jede Karte, die du am Ende hast, bringt 1 Punkt.',
    },
  },
  appHandles: [
    'Geben und gewonnene Karten mischen',
    'Kriege austragen und beide Stapel zählen',
    'Auf Wunsch für dich aufdecken',
  ],
  leftToYou: ['Das Mitfiebern', 'Die Schadenfreude nach einem doppelten Krieg'],
  tips: [
    'Das Spiel ist reine Glückssache: Wer zum ersten Mal spielt, hat dieselben Chancen wie alle.',
    'Ein Ass verlierst du nur im Krieg. Zähl mit: Wer mehr davon hat, ist Favorit.',
    'Mit drei verdeckten Karten geht es in jedem Krieg um zehn. So lässt sich ein Rückstand viel eher aufholen.',
    'Schalte „Auto“ ein, lehn dich zurück und schau zu.',
  ],
  matchLengths: { 10: '10 Duelle', 25: '25 Duelle', 50: '50 Duelle', 100: '100 Duelle' },
  options: {
    threeFaceDown: {
      label: 'Drei verdeckt',
      description: 'Im Krieg setzt jeder drei verdeckte Karten statt einer.',
    },
    shortDeck: { label: '32 Karten', description: 'Nur 7 bis Ass, für mehr Gleichstände.' },
  },
  presets: {},
  messages: {
    battle: 'Duell {{value}} von {{total}}',
    flipCard: 'Tippe auf deinen Stapel',
    flipForWar: 'Krieg! Tippe auf deinen Stapel',
    war: 'Krieg!',
    yourPile: 'Dein Stapel',
    won: 'Beute',
    winsCards: '{{player}} gewinnt {{count}} Karten',
    winsCards_self: 'Du gewinnst {{count}} Karten',
    cardsItem: 'Karten',
    battlesFought_one: 'Nach {{count}} Duell',
    battlesFought_other: 'Nach {{count}} Duellen',
  },
};
