const errors = {
  unknownBaseGame: 'Das Grundspiel fehlt in dieser Version der App.',
  unknownSetting: 'Eine Einstellung dieses Spiels braucht eine neuere Version der App.',
  invalidOption: 'Eine dieser Hausregeln gibt es im Grundspiel nicht.',
  invalidValue: 'Diese Auswahl gibt es in diesem Spiel nicht.',
  settingUnavailable: 'Diese Einstellung passt nicht zum Grundspiel.',
  outOfRange: 'Wähle eine Zahl von {{min, number}} bis {{max, number}}.',
  tooFewRanks: 'Behalte mindestens {{count}} Ränge.',
  tooFewSuits: 'Behalte mindestens {{count}} Farben.',
  tooFewSuits_one: 'Behalte mindestens eine Farbe.',
  deckTooLarge:
    'Dieses Deck hat {{deckSize, number}} Karten, erlaubt sind höchstens {{max, number}}.',
  deckTooSmall:
    '{{seatCount, number}} Spieler × {{count}} Karten: {{requiredCardCount, number}} sind nötig, das Deck hat {{deckSize, number}}',
  deckTooSmall_one:
    '{{seatCount, number}} Spieler × 1 Karte: {{requiredCardCount, number}} sind nötig, das Deck hat {{deckSize, number}}',
  deckTooSmallWithTableCards:
    '{{seatCount, number}} Spieler × {{count}} Karten, dazu {{extraCardCount, number}} für den Tisch: {{requiredCardCount, number}} sind nötig, das Deck hat {{deckSize, number}}',
  deckTooSmallWithTableCards_one:
    '{{seatCount, number}} Spieler × 1 Karte, dazu {{extraCardCount, number}} für den Tisch: {{requiredCardCount, number}} sind nötig, das Deck hat {{deckSize, number}}',
  handTooLarge:
    '{{seatCount, number}} Spieler hätten je {{handSize, number}} Karten, erlaubt sind höchstens {{max, number}}.',
  kittyTooLarge:
    'Bei {{seatCount, number}} Spielern lägen {{kittySize, number}} Karten im Chien, erlaubt sind höchstens {{max, number}}. Gib mehr Karten aus oder ändere die Spielerzahl.',
  cribTooLarge:
    'Bei {{seatCount, number}} Spielern lägen {{cribSize, number}} Karten im Crib, erlaubt sind höchstens {{max, number}}.',
  kingsRequired:
    'Bei {{seatCount, number}} Spielern wird ein König gerufen, also braucht jede Farbe ihren König.',
  noCompleteSet:
    'Kein Rang hat in diesem Deck {{count}} Karten, also bekäme niemand seine Hand voll.',
  openingUnreachable:
    'Bei {{seatCount, number}} Spielern zählt eine Hand höchstens {{max, number}}, zum Rauskommen braucht man aber {{openingMinimum, number}}.',
  targetRequired: 'Das Brett braucht eine Ziellinie: Wähle ein Punkteziel.',
  trumpNotInDeck: 'Die Trumpffarbe fehlt in diesem Deck.',
  noCardPoints: 'Diese Karten zählen zu wenig, um damit zu punkten.',
  minAboveMax:
    'Das Minimum von {{min, number}} Spielern liegt über dem Maximum von {{max, number}}.',
  noWinCondition: 'Wähle mindestens eine Siegbedingung.',
  targetUnreachable:
    'Bei {{seatCount, number}} Spielern bräuchte es bis {{targetScore, number}} zu viele Runden. Wähle höchstens {{max, number}}.',
  stalls:
    'Die Bots konnten eine Partie mit {{seatCount, number}} Spielern nicht beenden. Versuch es mit einer kürzeren Partie oder mehr Karten.',
};

const reasons = {
  noTricks: 'In diesem Spiel gibt es keine Stiche.',
  noCardPoints: 'In diesem Spiel bringen Karten keine Punkte.',
  noRankOrder: 'In diesem Spiel ist keine Karte höher als eine andere.',
  noJokerRole: 'Ein Joker hätte in diesem Spiel keine Aufgabe.',
  twoPlayersOnly: 'Dieses Spiel ist ein Duell für zwei.',
  noTurns: 'Alle spielen gleichzeitig, es geht nicht reihum.',
  handsEmptyTogether: 'Allen gehen die Karten gleichzeitig aus.',
  handsNeverEmpty: 'Alle behalten ihre Karten bis zum Ende der Runde.',
  alreadyTheGoal: 'So gewinnt man eine Runde ohnehin.',
  playedForLives: 'Hier geht es um Leben, nicht um Punkte.',
  fixedHandSize: 'Dieses Spiel braucht eine feste Zahl von Handkarten.',
  suitsDoNotMatter: 'Farben spielen hier keine Rolle.',
  ownTrumps: 'Dieses Deck hat eigene Trumpfkarten.',
  uniqueCards: 'Jeden Oudler und den gerufenen König darf es nur einmal geben.',
  excuseIsJoker: 'Die Excuse ist schon der Joker dieses Spiels.',
  twoTeamsOfTwo: 'Dieses Spiel braucht zwei Zweierteams.',
  wonByContract: 'Eine Runde gewinnt, wer seinen Kontrakt erfüllt.',
  wonByGoingOut: 'Hier will man Karten loswerden, nicht sammeln.',
  emptyHandLoses: 'Wer hier keine Karten mehr hat, verliert.',
  scoringReplaced: 'Bei deiner Siegbedingung zählen keine Kartenpunkte.',
  scoringUnused: 'Deine Siegbedingung ersetzt diese Wertung.',
  noBidding: 'Wenn die meisten Stiche gewinnen, wird nichts angesagt.',
  noTrump: 'Dein Spiel hat keine Trumpffarbe.',
  cardsRemoved: 'Dafür braucht es Karten, die du aus dem Deck genommen hast.',
  ranksOverridden: 'Das ergibt sich aus den Karten in deinem Deck.',
};

const jokerRoles = {
  trump: 'Joker sind die höchsten Trümpfe, auch in einer Runde ohne Trumpffarbe.',
  ranked: 'Joker bilden einen eigenen Rang.',
  wild: 'Joker ersetzen jede Karte.',
  plain: 'Joker sind normale Karten mit eigenem Wert.',
};

const page = {
  titles: {
    winning: 'Wer gewinnt',
    cards: 'Die Karten',
    deal: 'Das Geben',
    play: 'So wird gespielt',
    scoring: 'Wertung',
  },
  mostTricks: 'Jeder Stich bringt 1 Punkt, sonst zählt nichts.',
  firstToEmptyHand: 'Wer zuerst alle Karten los ist, gewinnt die Runde und erhält 1 Punkt.',
  singleRound: 'Eine Runde entscheidet die Partie. Bei Gleichstand geht es weiter.',
  lives_one: 'Alle haben ein Leben.',
  lives_other: 'Alle beginnen mit {{count}} Leben.',
  target:
    'Die Partie endet, sobald jemand {{targetScore, number}} erreicht und eine Seite vorn liegt.',
  rounds_one: 'Die Partie geht über eine Runde.',
  rounds_other: 'Die Partie geht über {{count}} Runden.',
  maxRounds_one: 'Sie endet spätestens nach einer Runde.',
  maxRounds_other: 'Sie endet spätestens nach {{count}} Runden.',
  highest: 'Wer die meisten Punkte hat, gewinnt.',
  lowest: 'Wer die wenigsten Punkte hat, gewinnt.',
  suits_other: 'Die Farben sind {{suits}}.',
  suits_one: 'Es gibt nur eine Farbe: {{suits}}.',
  rankOrder: 'Von oben nach unten: {{ranks}}.',
  ranks: 'Die Ränge sind {{ranks}}.',
  removed: 'Nicht dabei: {{cards}}.',
  cardsOfValue: 'Wert {{value}}: {{cards}}.',
  list: '{{first}} und {{last}}',
  valuePrecedence:
    'Der Wert einer einzelnen Karte geht dem ihres Rangs vor, der Wert des Rangs dem der Farbe.',
  otherValues: 'Alle anderen Karten zählen nichts.',
  fixedTrump: 'Die Trumpffarbe ist immer {{suit}}.',
  noTrump: 'Es gibt keine Trumpffarbe.',
  identicalCards: 'Von zwei gleichen Karten gewinnt die zuerst gespielte.',
  hands_one: '{{seatCounts}} Spieler: je eine Karte aus {{deck}}.',
  hands_other: '{{seatCounts}} Spieler: je {{count}} Karten aus {{deck}}.',
  wholeDeck: '{{seatCounts}} Spieler: Verteilt wird alles aus {{deck}}.',
  deck_one: 'einem Deck mit {{deckSize, number}} Karten',
  deck_other: '{{count}} Decks mit zusammen {{deckSize, number}} Karten',
  deckWithJokers_one: '{{deck}}, darunter ein Joker',
  deckWithJokers_other: '{{deck}}, darunter {{count}} Joker',
  deckWithout: '{{deck}} (nicht dabei: {{cards}})',
  clockwise: 'Gespielt wird im Uhrzeigersinn.',
  counterClockwise: 'Gespielt wird gegen den Uhrzeigersinn.',
};

const matchLengths = {
  target: 'Bis {{targetScore, number}}',
  rounds_one: 'Eine Runde',
  rounds_other: '{{count}} Runden',
  targetOrRounds_one: 'Bis {{targetScore, number}} oder eine Runde',
  targetOrRounds_other: 'Bis {{targetScore, number}} oder {{count}} Runden',
  mostTricks: 'Meiste Stiche',
  firstToEmptyHand: 'Zuerst fertig',
  cards_one: '{{count}} Karte',
  cards_other: '{{count}} Karten',
};

export const customRules = {
  errors,
  reasons,
  jokerRoles,
  thirdsHint: 'Die Werte sind Drittel: 3 ergeben einen Punkt.',
  page,
  matchLengths,
};
