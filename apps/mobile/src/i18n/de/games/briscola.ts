import type { GameText } from '../../gameText';

export const briscola: GameText = {
  name: 'Briscola',
  tagline: 'Drei Karten auf der Hand, kein Farbzwang und 120 Augen, um die es geht.',
  rules: [
    {
      title: 'Ziel',
      body: 'Hol die meisten Augen. Im Spiel sind 120: Bei zwei Spielern oder Teams reichen also 61, und 60:60 ist unentschieden. Zu dritt gewinnt, wer die meisten hat. In einer längeren Partie bringt jede gewonnene Runde 1 Punkt, eine unentschiedene zählt nicht.',
    },
    {
      title: 'Die Karten',
      body: 'Von oben nach unten: Ass (11 Augen), 3 (10), König (4), Reiter (3), Bube (2), dann 7, 6, 5, 4 und 2, die nichts zählen. Zu dritt fehlt eine 2, zu sechst fehlen alle vier.',
    },
    {
      title: 'Das Geben',
      body: 'Alle bekommen drei Karten. Die nächste kommt offen unter den Talon, ihre Farbe ist Trumpf: die Briscola. Rechts vom Geber geht es los, dann gegen den Uhrzeigersinn weiter.',
    },
    {
      title: 'Stiche',
      body: 'Spiel, was du willst: Du musst nie bedienen. Der höchste Trumpf macht den Stich, sonst die höchste Karte der ausgespielten Farbe.',
    },
    {
      title: 'Nachziehen',
      body: 'Nach jedem Stich ziehen alle eine Karte. Wer ihn gemacht hat, zieht zuerst und spielt wieder aus. Der offene Trumpf wird als Letztes gezogen. Danach spielt ihr eure Hand zu Ende.',
    },
    {
      title: 'Teams',
      body: 'Vier oder sechs Spieler bilden zwei Teams, sitzen abwechselnd und zählen ihre Augen zusammen. Ist der Talon leer, zeigen sich Partner ihre Karten.',
    },
  ],
  customRules: {
    play: {
      'trump=variable': 'Eine Karte kommt offen unter den Talon, ihre Farbe ist Trumpf.',
      upcard:
        'Nach jedem Stich ziehen alle eine Karte, der Gewinner zuerst. Die offene Karte unter dem Talon wird als Letztes gezogen.',
      tricks:
        'Spiel, was du willst: Du musst nie bedienen. Der höchste Trumpf gewinnt, sonst die höchste Karte der ausgespielten Farbe. Wer den Stich macht, spielt aus.',
      teams:
        'Ab vier Spielern gibt es zwei Teams, die abwechselnd sitzen. Ist der Talon leer, zeigen sich Partner ihre Karten.',
    },
    scoring: {
      cards: 'Die Partei mit den meisten Augen in ihren Stichen gewinnt die Runde.',
      'matchLength=3': 'Eine gewonnene Runde bringt 1 Punkt, eine unentschiedene nichts.',
      'matchLength=5': 'Eine gewonnene Runde bringt 1 Punkt, eine unentschiedene nichts.',
    },
  },
  appHandles: [
    'Geben, Trumpf und Nachziehen der Reihe nach',
    'Die Augen laufend mitzählen',
    'Die letzten drei Karten deines Partners zeigen',
  ],
  leftToYou: [
    'Dir merken, welche Asse und Dreien weg sind',
    'Entscheiden, wann sich ein Trumpf lohnt',
  ],
  tips: [
    'Spiel Luschen aus. Ein Ass oder eine 3 wird dir meist weggetrumpft.',
    'Sitzt du hinten, gewinne mit dem Ass oder der 3 der ausgespielten Farbe: Die nimmt dir niemand mehr.',
    'Spar deine Trümpfe für Stiche mit Augen. Gibst du einen leeren Stich ab, sitzt du beim nächsten hinten.',
    'Liegt ein hoher Trumpf offen, gib den letzten Stich ab, bevor der Talon leer ist. Zu zweit gehört der Trumpf dann dir.',
  ],
  matchLengths: { 1: '1 Runde', 3: 'Best of 3', 5: 'Best of 5' },
  options: {
    trumpSwap: {
      label: 'Trumpf tauschen',
      description:
        'Hat deine Partei einen Stich, darfst du die Trumpf-7 gegen einen höheren offenen Trumpf tauschen, oder die 2 gegen eine 7 oder weniger.',
    },
  },
  presets: { brisca: 'Brisca' },
  messages: {
    trump: '{{suitIcon}} Trumpf: {{suit}}',
    points: '{{value}} Augen',
    pointsAndWins: '{{value}} Augen · {{total}} P.',
    partnerHand: 'Ich habe',
    swapUpcard: 'Tausche {{card}} gegen',
    swapCall: 'Tausch',
    swapped: '{{player}} nimmt {{article.definiteAccusative}}{{card}}{{article.ending}}',
    swapped_self: 'Du nimmst {{article.definiteAccusative}}{{card}}{{article.ending}}',
    swapNeedsTrick: 'Zum Tauschen brauchst du erst einen Stich',
    rankItem: '{{ranks}}',
    cardPointsItem: 'Augen',
    drawnRound: 'Unentschieden mit je {{value}} Augen',
    winsRound: '{{player}} gewinnt mit {{value}} Augen',
    winsRound_self: 'Du gewinnst mit {{value}} Augen',
    teamWinsRound: 'Das Team von {{player}} gewinnt mit {{value}} Augen',
    teamWinsRound_self: 'Dein Team gewinnt mit {{value}} Augen',
  },
};
