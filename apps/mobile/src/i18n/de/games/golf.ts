import type { GameText } from '../../gameText';

export const golf: GameText = {
  name: 'Golf',
  tagline:
    'Sechs Karten, die meisten verdeckt. Tausche clever, bilde Paare und bleib so niedrig wie möglich.',
  rules: [
    {
      title: 'Ziel',
      body: 'Jede Runde ist ein Loch. Wer nach dem letzten die wenigsten Punkte hat, gewinnt.',
    },
    {
      title: 'Das Geben',
      body: 'Alle bekommen sechs verdeckte Karten in zwei Dreierreihen und decken zwei davon auf. Eine Karte eröffnet die Ablage. Fünf bis acht Spieler brauchen zwei Decks, neun oder zehn drei.',
    },
    {
      title: 'Dein Zug',
      body: 'Zieh vom Talon oder nimm die oberste Karte der Ablage und leg sie offen an die Stelle einer deiner sechs. Eine verdeckte Karte darfst du vorher nicht ansehen. Eine Karte vom Talon darfst du auch abwerfen, eine von der Ablage musst du verwenden.',
    },
    {
      title: 'Ende des Lochs',
      body: 'Das Loch endet, sobald bei jemandem alle sechs Karten offen liegen. Die anderen decken den Rest auf und zählen ihn, wie er liegt.',
    },
    {
      title: 'Wertung',
      body: 'Eine 2 zählt −2, ein König 0 und ein Ass 1. Die 3 bis 10 zählen ihren Zahlenwert, Buben und Damen 10. Zwei Karten gleichen Rangs in einer Spalte zählen zusammen 0, auch Zweien.',
    },
    {
      title: 'Mit vier Karten',
      body: 'Deine Karten bleiben verdeckt im Quadrat liegen, zu Beginn siehst du die unteren zwei. Eine 2 zählt 2. Bist du zufrieden, klopfst du, statt zu ziehen: Alle anderen haben dann noch einen Zug.',
    },
  ],
  customRules: {
    play: {
      'fourCards=false':
        'Deine Karten liegen verdeckt in zwei Reihen. Deck zwei davon auf. Das Loch endet, sobald bei jemandem alle Karten offen liegen.',
      'fourCards=true':
        'Deine Karten bleiben verdeckt in zwei Reihen liegen, zu Beginn siehst du zwei davon. Klopfst du, statt zu ziehen, haben alle anderen noch einen Zug.',
      turn: 'Zieh vom Talon oder nimm die oberste Karte der Ablage und ersetze damit eine deiner Karten. Eine Karte vom Talon darfst du auch abwerfen.',
    },
    scoring: {
      cards:
        'Du erhältst den Wert deiner Karten. Zwei gleichen Rangs in einer Spalte zählen zusammen 0.',
    },
  },
  appHandles: [
    'Die richtige Zahl von Decks für den Tisch',
    'Deine offenen Karten zusammenzählen',
    'Paare, Löcher und Scorekarte',
  ],
  leftToYou: ['Ob du bei einer verdeckten Karte etwas riskierst', 'Wann du das Loch beendest'],
  tips: [
    'Deck Karten in zwei verschiedenen Spalten auf, dann hast du zwei Chancen auf ein Paar.',
    'Leg Zweien in getrennte Spalten: Nebeneinander zählen sie −4, als Paar 0.',
    'Sieh dir vor dem Abwerfen die Karten des Nächsten an. Schenk ihm kein Paar.',
    'Du liegst vorn? Beende das Loch schnell, solange die anderen noch schlechte Karten haben.',
  ],
  matchLengths: { 1: '1 Loch', 3: '3 Löcher', 9: '9 Löcher', 18: '18 Löcher' },
  options: {
    fourCards: {
      label: 'Vier Karten',
      description:
        'Ein Quadrat aus vier Karten, das die anderen nicht sehen. Klopfen beendet das Loch.',
    },
    jokers: {
      label: 'Joker',
      description: 'Zwei Joker pro Deck zählen je −2, und eine 2 zählt 2.',
    },
  },
  presets: {},
  messages: {
    drawn: 'Gezogen',
    knockedNote: 'Geklopft',
    lastTurns: 'Letzte Züge',
    showing: 'Offen: {{value}}',
    turnUpCards_one: 'Deck noch eine Karte auf',
    turnUpCards_other: 'Deck {{count}} deiner Karten auf',
    chooseSlot: 'Welche Karte ersetzt du?',
    discardDrawn: 'Lieber abwerfen',
    replacedCard: '{{player}} tauscht {{article.definiteAccusative}}{{card}}{{article.ending}} aus',
    replacedCard_self: 'Du tauschst {{article.definiteAccusative}}{{card}}{{article.ending}} aus',
    turnedLastCard: '{{player}} hat alle Karten offen',
    turnedLastCard_self: 'Du hast alle Karten offen',
    holeOver: 'Loch beendet: aufdecken!',
    alreadyFaceUp: 'Die Karte liegt schon offen',
    mustUseTakenCard: 'Eine Karte von der Ablage musst du eintauschen',
    pairsItem: 'Paare',
    wonHole: '{{player}} gewinnt das Loch mit {{value}}',
    wonHole_self: 'Du gewinnst das Loch mit {{value}}',
    holeTied: 'Geteiltes Loch mit {{value}}',
  },
};
