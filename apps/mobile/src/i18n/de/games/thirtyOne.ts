import type { GameText } from '../../gameText';

export const thirtyOne: GameText = {
  name: 'Schwimmen',
  tagline: 'Tausch dich in einer Farbe an die 31 heran und klopf, bevor die anderen aufholen.',
  rules: [
    {
      title: 'Ziel',
      body: 'Hab nicht die schlechteste Hand. In jeder Runde kostet die niedrigste Hand ein Leben, und wer übrig bleibt, gewinnt. Das Spiel heißt auch Einunddreißig, Knack oder Schnauz.',
    },
    {
      title: 'Was eine Hand zählt',
      body: 'Zähle deine Karten einer Farbe zusammen. Das Ass zählt 11, ein Bild 10, die 7 bis 10 ihren Zahlenwert. Drei Karten gleichen Rangs zählen 30½.',
    },
    {
      title: 'Das Geben',
      body: 'Alle bekommen drei der 32 Karten, drei weitere bilden eine zweite Hand für den Geber. Er behält seine erste oder nimmt unbesehen die zweite. Die andere kommt offen in die Mitte.',
    },
    {
      title: 'Dein Zug',
      body: 'Tausche eine Karte mit der Mitte, tausche alle drei oder passe. Genau zwei darfst du nie tauschen. Passen alle nacheinander, werden drei neue Karten aufgedeckt. Ist der Talon leer, endet die Runde.',
    },
    {
      title: 'Ende der Runde',
      body: 'Klopfst du, statt zu tauschen, haben alle anderen noch einen Zug. Mit 31 endet die Runde sofort. Ebenso mit drei Assen, dem Feuer: Es kostet alle anderen ein Leben.',
    },
    {
      title: 'Leben',
      body: 'Sind die niedrigsten Hände gleich, verliert jede ein Leben, außer es bliebe niemand übrig. Nach deinem letzten Leben „schwimmst“ du: Du spielst weiter, gehst aber bei der nächsten Niederlage unter.',
    },
  ],
  customRules: {
    play: {
      deal: 'Drei weitere Karten bilden eine zweite Hand für den Geber. Er behält seine erste oder nimmt unbesehen die zweite, und die andere kommt offen in die Mitte.',
      turn: 'Tausche eine Karte mit der Mitte, tausche alle drei oder passe. Passen alle nacheinander, werden drei neue Karten aufgedeckt.',
      end: 'Klopfst du, statt zu tauschen, haben alle anderen noch einen Zug. Mit {{topValue}} endet die Runde sofort.',
    },
    scoring: {
      value:
        'Deine Hand zählt so viel wie ihre Karten einer Farbe zusammen. Ein Joker zählt zu jeder Farbe.',
      'threeOfAKind=true':
        'Drei Karten gleichen Rangs zählen einen halben Punkt weniger als {{topValue}}.',
      'threeAces=true': 'Drei Asse beenden die Runde und kosten alle anderen ein Leben.',
      lives: 'Die niedrigste Hand verliert ein Leben, und wer übrig bleibt, gewinnt.',
      'swimming=true':
        'Nach deinem letzten Leben spielst du weiter, bist aber bei der nächsten Niederlage raus.',
    },
  },
  appHandles: [
    'Deine Hand bei jedem Tausch zählen',
    '31 ansagen, sobald du sie hast',
    'Leben, Schwimmen und Geben',
  ],
  leftToYou: ['Dir merken, wer welche Farbe sammelt', 'Im richtigen Moment klopfen'],
  tips: [
    'Du brauchst nicht die beste Hand, nur nicht die schlechteste. Wer früh mit 21 klopft, erwischt die anderen kalt.',
    'Achte darauf, was der Nächste nimmt, und lass diese Farbe nicht in der Mitte liegen.',
    'Drei kleine Karten einer Farbe schlagen zwei hohe: 7, 8 und 9 ergeben 24.',
    'Nimm als Geber die zweite Hand, wenn du drei verschiedene Farben hast.',
  ],
  matchLengths: { 1: '1 Leben', 2: '2 Leben', 3: '3 Leben', 5: '5 Leben' },
  options: {
    swimming: {
      label: 'Schwimmen',
      description: 'Nach deinem letzten Leben bleibst du dabei, bis du noch einmal verlierst.',
    },
    threeOfAKind: { label: 'Drei Gleiche', description: 'Drei Karten gleichen Rangs zählen 30½.' },
    threeAces: {
      label: 'Feuer',
      description: 'Drei Asse beenden die Runde sofort, und alle anderen verlieren ein Leben.',
    },
  },
  presets: {},
  messages: {
    threeAces: 'drei Asse',
    thirtyAndAHalf: '30½',
    threeOfAKind: 'drei Gleiche',
    ownHand: 'Du hast {{term}}',
    shownHand: '{{player}} hatte {{term}}',
    shownHand_self: 'Du hattest {{term}}',
    handCall: '{{term}}!',
    announced: '{{player}} hat {{term}}!',
    announced_self: 'Du hast {{term}}!',
    spareHand: 'Zweite Hand',
    keepThisHand: 'Diese Hand behalten?',
    orTakeSpareHand: 'Oder blind die zweite nehmen',
    keepHand: 'Behalten',
    takeSpareHand: 'Zweite nehmen',
    keptHand: '{{player}} behält die erste Hand',
    keptHand_self: 'Du behältst die erste Hand',
    tookSpareHand: '{{player}} nimmt die zweite Hand',
    tookSpareHand_self: 'Du nimmst die zweite Hand',
    chooseOwnCard: 'Welche Karte tauschst du?',
    chooseTableCard: 'Welche Karte willst du dafür?',
    lastTurn: 'Letzter Zug: Tausche oder passe',
    swapAll: 'Alle drei',
    swappedAll: '{{player}} tauscht alle drei',
    swappedAll_self: 'Du tauschst alle drei',
    passed: '{{player}} passt',
    passed_self: 'Du passt',
    tableRenewed: 'Alle passen: drei neue Karten',
    stockExhausted: 'Alle passen, der Talon ist leer',
    showdown: 'Karten auf den Tisch!',
    selectOwnCardFirst: 'Wähle erst die Karte, die du abgeben willst',
    swapOneOrAll: 'Tausche eine Karte oder alle drei',
    alreadyKnocked: '{{player}} hat schon geklopft',
    alreadyKnocked_self: 'Du hast schon geklopft',
  },
};
