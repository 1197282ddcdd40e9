const errors = {
  unknownBaseGame: 'Questo gioco si basa su un altro che manca in questa versione dell’app.',
  unknownSetting: 'Un’impostazione di questo gioco richiede una versione più recente dell’app.',
  invalidOption: 'Una di queste regole della casa non esiste nel gioco di base.',
  invalidValue: 'Questo gioco non prevede questa scelta.',
  settingUnavailable: 'Questa impostazione non vale per il gioco di base.',
  outOfRange: 'Scegli un numero da {{min, number}} a {{max, number}}.',
  tooFewRanks: 'Tieni almeno {{count}} valori.',
  tooFewSuits: 'Tieni almeno {{count}} semi.',
  tooFewSuits_one: 'Tieni almeno un seme.',
  deckTooLarge: 'Questo mazzo ha {{deckSize, number}} carte; il massimo è {{max, number}}.',
  deckTooSmall:
    '{{seatCount, number}} giocatori × {{count}} carte: ne servono {{requiredCardCount, number}}, il mazzo ne ha {{deckSize, number}}',
  deckTooSmall_one:
    '{{seatCount, number}} giocatori × 1 carta: ne servono {{requiredCardCount, number}}, il mazzo ne ha {{deckSize, number}}',
  deckTooSmallWithTableCards:
    '{{seatCount, number}} giocatori × {{count}} carte, più {{extraCardCount, number}} in tavola: ne servono {{requiredCardCount, number}}, il mazzo ne ha {{deckSize, number}}',
  deckTooSmallWithTableCards_one:
    '{{seatCount, number}} giocatori × 1 carta, più {{extraCardCount, number}} in tavola: ne servono {{requiredCardCount, number}}, il mazzo ne ha {{deckSize, number}}',
  handTooLarge:
    '{{seatCount, number}} giocatori avrebbero {{handSize, number}} carte a testa; il massimo è {{max, number}}.',
  kittyTooLarge:
    '{{seatCount, number}} giocatori lascerebbero {{kittySize, number}} carte nello chien; il massimo è {{max, number}}. Distribuisci più carte o cambia il numero di giocatori.',
  cribTooLarge:
    '{{seatCount, number}} giocatori metterebbero {{cribSize, number}} carte nel crib; il massimo è {{max, number}}.',
  kingsRequired:
    'Con {{seatCount, number}} giocatori l’attaccante chiama un re, quindi ogni seme deve avere il suo.',
  noCompleteSet:
    'In questo mazzo nessun valore ha {{count}} carte: nessuno potrebbe completare la mano.',
  openingUnreachable:
    'Con {{seatCount, number}} giocatori le carte in mano valgono al massimo {{max, number}} punti, e per aprire ne servono {{openingMinimum, number}}.',
  targetRequired: 'Al segnapunti serve un traguardo: scegli il punteggio da raggiungere.',
  trumpNotInDeck: 'Il seme di briscola non è in questo mazzo.',
  noCardPoints: 'Queste carte valgono troppo poco: nessuno farebbe punti.',
  minAboveMax: 'Il minimo di {{min, number}} giocatori supera il massimo di {{max, number}}.',
  noWinCondition: 'Scegli almeno un modo per vincere.',
  targetUnreachable:
    'Con {{seatCount, number}} giocatori servirebbero troppe mani per arrivare a {{targetScore, number}}. Scegli al massimo {{max, number}}.',
  stalls:
    'I bot non sono riusciti a finire una partita con {{seatCount, number}} giocatori. Prova una partita più breve o un mazzo più ricco.',
};

const reasons = {
  noTricks: 'Questo non è un gioco a prese.',
  noCardPoints: 'In questo gioco le carte non danno punti.',
  noRankOrder: 'In questo gioco nessuna carta ne batte un’altra.',
  noJokerRole: 'In questo gioco un jolly non servirebbe a nulla.',
  twoPlayersOnly: 'Questo gioco è una sfida a due.',
  noTurns: 'Si gioca tutti insieme, senza turni.',
  handsEmptyTogether: 'Tutti finiscono le carte insieme.',
  handsNeverEmpty: 'Le carte si tengono fino alla fine della mano.',
  alreadyTheGoal: 'Una mano si vince già così.',
  playedForLives: 'In questo gioco contano le vite, non i punti.',
  fixedHandSize: 'Questo gioco si regge sul numero di carte in mano.',
  suitsDoNotMatter: 'In questo gioco i semi non contano.',
  ownTrumps: 'Questo mazzo ha già le sue briscole: i trionfi.',
  uniqueCards: 'Ogni oudler deve essere unico, e un solo giocatore può avere il re chiamato.',
  excuseIsJoker: 'In questo gioco il Matto fa già da jolly.',
  twoTeamsOfTwo: 'Questo gioco è fatto per due coppie.',
  wonByContract: 'Una mano si vince rispettando il contratto dichiarato.',
  wonByGoingOut: 'In questo gioco bisogna liberarsi delle carte, non raccoglierle.',
  emptyHandLoses: 'In questo gioco chi resta senza carte perde.',
  scoringReplaced: 'Il modo di vincere che hai scelto non conta i punti delle carte.',
  scoringUnused: 'Il tuo modo di vincere sostituisce questo punteggio.',
  noBidding: 'Se vince chi fa più prese, non si dichiara.',
  noTrump: 'Il tuo gioco non ha briscola.',
  cardsRemoved: 'Servono carte che hai tolto dal mazzo.',
  ranksOverridden: 'Dipende dalle carte che hai scelto per il mazzo.',
};

const jokerRoles = {
  trump: 'I jolly sono le briscole più alte, anche in una mano senza briscola.',
  ranked: 'I jolly formano un valore a sé.',
  wild: 'I jolly sostituiscono qualsiasi carta.',
  plain: 'I jolly sono carte normali, con un punteggio tutto loro.',
};

const page = {
  titles: {
    winning: 'Come si vince',
    cards: 'Le carte',
    deal: 'La distribuzione',
    play: 'Come si gioca',
    scoring: 'I punti',
  },
  mostTricks: 'Ogni presa vale 1 punto, e non conta nient’altro.',
  firstToEmptyHand: 'Il primo a liberarsi di tutte le carte vince la mano e segna 1 punto.',
  singleRound: 'Una sola mano decide la partita. In caso di parità si continua.',
  lives_one: 'Ognuno ha una vita.',
  lives_other: 'Ognuno parte con {{count}} vite.',
  target:
    'La partita finisce quando un punteggio arriva a {{targetScore, number}} e in testa non c’è parità.',
  rounds_one: 'La partita dura una mano.',
  rounds_other: 'La partita dura {{count}} mani.',
  maxRounds_one: 'Finisce al più tardi dopo una mano.',
  maxRounds_other: 'Finisce al più tardi dopo {{count}} mani.',
  highest: 'Vince chi ha più punti.',
  lowest: 'Vince chi ha meno punti.',
  suits_other: 'I semi sono {{suits}}.',
  suits_one: 'L’unico seme è {{suits}}.',
  rankOrder: 'Dalla più alta alla più bassa: {{ranks}}.',
  ranks: 'I valori sono {{ranks}}.',
  removed: 'Carte escluse: {{cards}}.',
  cardsOfValue: 'Carte che valgono {{value}}: {{cards}}.',
  list: '{{first}} e {{last}}',
  valuePrecedence:
    'I punti della singola carta prevalgono su quelli del suo valore, e questi su quelli del seme.',
  otherValues: 'Le altre carte non valgono nulla.',
  fixedTrump: 'La briscola è sempre {{suit}}.',
  noTrump: 'Non c’è briscola.',
  identicalCards: 'Tra due carte identiche vince quella giocata per prima.',
  hands_one: '{{seatCounts}} giocatori: una carta a testa, da {{deck}}.',
  hands_other: '{{seatCounts}} giocatori: {{count}} carte a testa, da {{deck}}.',
  wholeDeck: '{{seatCounts}} giocatori: si distribuisce tutto, da {{deck}}.',
  deck_one: 'un mazzo di {{deckSize, number}} carte',
  deck_other: '{{count}} mazzi, {{deckSize, number}} carte in tutto',
  deckWithJokers_one: '{{deck}}, tra cui un jolly',
  deckWithJokers_other: '{{deck}}, tra cui {{count}} jolly',
  deckWithout: '{{deck}} (senza {{cards}})',
  clockwise: 'Si gioca in senso orario.',
  counterClockwise: 'Si gioca in senso antiorario.',
};

const matchLengths = {
  target: 'A {{targetScore, number}}',
  rounds_one: 'Una mano',
  rounds_other: '{{count}} mani',
  targetOrRounds_one: 'A {{targetScore, number}}, o una mano',
  targetOrRounds_other: 'A {{targetScore, number}}, o {{count}} mani',
  mostTricks: 'Più prese',
  firstToEmptyHand: 'Vince chi chiude',
  cards_one: '{{count}} carta',
  cards_other: '{{count}} carte',
};

export const customRules = {
  errors,
  reasons,
  jokerRoles,
  thirdsHint: 'Si conta in terzi: 3 equivale a un punto.',
  page,
  matchLengths,
};
