const errors = {
  unknownBaseGame: 'Este juego se basa en otro que no está en esta versión de la app.',
  unknownSetting: 'Este juego tiene un ajuste que requiere una versión más reciente de la app.',
  invalidOption: 'Una de estas reglas de la casa no existe en el juego base.',
  invalidValue: 'Este juego no ofrece esa opción.',
  settingUnavailable: 'Este ajuste no se aplica al juego base.',
  outOfRange: 'Elige un número entre {{min, number}} y {{max, number}}.',
  tooFewRanks: 'Deja al menos {{count}} valores.',
  tooFewSuits: 'Deja al menos {{count}} palos.',
  tooFewSuits_one: 'Deja al menos un palo.',
  deckTooLarge: 'Esta baraja tiene {{deckSize, number}} cartas; el máximo es {{max, number}}.',
  deckTooSmall:
    '{{seatCount, number}} jugadores × {{count}} cartas son {{requiredCardCount, number}}; esta baraja tiene {{deckSize, number}}',
  deckTooSmall_one:
    '{{seatCount, number}} jugadores × 1 carta son {{requiredCardCount, number}}; esta baraja tiene {{deckSize, number}}',
  deckTooSmallWithTableCards:
    '{{seatCount, number}} jugadores × {{count}} cartas, más {{extraCardCount, number}} para la mesa, son {{requiredCardCount, number}}; esta baraja tiene {{deckSize, number}}',
  deckTooSmallWithTableCards_one:
    '{{seatCount, number}} jugadores × 1 carta, más {{extraCardCount, number}} para la mesa, son {{requiredCardCount, number}}; esta baraja tiene {{deckSize, number}}',
  handTooLarge:
    'Con {{seatCount, number}} jugadores, cada uno tendría {{handSize, number}} cartas; el máximo es {{max, number}}.',
  kittyTooLarge:
    'Con {{seatCount, number}} jugadores quedarían {{kittySize, number}} cartas en el perro; el máximo es {{max, number}}. Reparte más cartas o cambia el número de jugadores.',
  cribTooLarge:
    'Con {{seatCount, number}} jugadores irían {{cribSize, number}} cartas a la cuna; el máximo es {{max, number}}.',
  kingsRequired:
    'Con {{seatCount, number}} jugadores, el declarante llama a un rey, así que cada palo necesita el suyo.',
  noCompleteSet:
    'En esta baraja no hay {{count}} cartas del mismo valor, así que nadie podría completar su mano.',
  openingUnreachable:
    'Con {{seatCount, number}} jugadores, una mano suma {{max, number}} como mucho, y para abrir hacen falta {{openingMinimum, number}}.',
  targetRequired: 'El tablero necesita una meta: elige a cuántos puntos se juega.',
  trumpNotInDeck: 'El palo de triunfo no está en esta baraja.',
  noCardPoints: 'Estas cartas valen tan poco que nadie puntuaría.',
  minAboveMax: 'El mínimo de {{min, number}} jugadores supera el máximo de {{max, number}}.',
  noWinCondition: 'Elige al menos una forma de ganar.',
  targetUnreachable:
    'Con {{seatCount, number}} jugadores, llegar a {{targetScore, number}} llevaría demasiadas rondas. Elige {{max, number}} o menos.',
  stalls:
    'Los bots no pudieron terminar una partida de {{seatCount, number}} jugadores. Prueba con una partida más corta o con más cartas.',
};

const reasons = {
  noTricks: 'Este juego no es de bazas.',
  noCardPoints: 'En este juego, las cartas no valen puntos.',
  noRankOrder: 'En este juego, ninguna carta es más alta que otra.',
  noJokerRole: 'Un comodín no tendría ninguna función en este juego.',
  twoPlayersOnly: 'Este juego es un mano a mano entre dos.',
  noTurns: 'Todos juegan a la vez, así que no hay turnos.',
  handsEmptyTogether: 'Todos se quedan sin cartas a la vez.',
  handsNeverEmpty: 'Todos conservan sus cartas hasta el final de la ronda.',
  alreadyTheGoal: 'Las rondas ya se ganan así.',
  playedForLives: 'Aquí se juega con vidas, no con puntos.',
  fixedHandSize: 'Este juego depende del número de cartas de la mano.',
  suitsDoNotMatter: 'En este juego, los palos dan igual.',
  ownTrumps: 'Esta baraja tiene su propio palo de triunfos.',
  uniqueCards: 'Los oudlers no pueden repetirse, y solo un jugador puede tener el rey llamado.',
  excuseIsJoker: 'La Excusa ya es el comodín de este juego.',
  twoTeamsOfTwo: 'Este juego está pensado para dos parejas.',
  wonByContract: 'La ronda se gana cumpliendo el contrato anunciado.',
  wonByGoingOut: 'Aquí se trata de soltar cartas, no de reunirlas.',
  emptyHandLoses: 'En este juego, quien se queda sin cartas pierde.',
  scoringReplaced: 'La forma de ganar que has elegido no cuenta los puntos de las cartas.',
  scoringUnused: 'Tu forma de ganar sustituye a esta puntuación.',
  noBidding: 'No hay apuestas cuando gana quien hace más bazas.',
  noTrump: 'Tu juego no tiene triunfo.',
  cardsRemoved: 'Hacen falta cartas que has quitado de la baraja.',
  ranksOverridden: 'Depende de las cartas que has elegido para la baraja.',
};

const jokerRoles = {
  trump: 'Los comodines son los triunfos más altos, incluso en una ronda sin palo de triunfo.',
  ranked: 'Los comodines cuentan como un valor aparte.',
  wild: 'Los comodines sustituyen a cualquier carta.',
  plain: 'Los comodines son cartas normales, con sus propios puntos.',
};

const page = {
  titles: {
    winning: 'Quién gana',
    cards: 'Las cartas',
    deal: 'El reparto',
    play: 'Cómo se juega',
    scoring: 'Puntuación',
  },
  mostTricks: 'Cada baza que haces vale 1 punto, y no cuenta nada más.',
  firstToEmptyHand: 'Quien primero se queda sin cartas gana la ronda y se anota 1 punto.',
  singleRound: 'Una sola ronda decide la partida. Si hay empate, se sigue jugando.',
  lives_one: 'Cada jugador tiene una vida.',
  lives_other: 'Cada jugador empieza con {{count}} vidas.',
  target:
    'La partida termina cuando alguien llega a {{targetScore, number}} y no hay empate en cabeza.',
  rounds_one: 'La partida es a una ronda.',
  rounds_other: 'La partida es a {{count}} rondas.',
  maxRounds_one: 'Dura una ronda como máximo.',
  maxRounds_other: 'Dura {{count}} rondas como máximo.',
  highest: 'Gana la puntuación más alta.',
  lowest: 'Gana la puntuación más baja.',
  suits_other: 'Los palos son {{suits}}.',
  suits_one: 'El único palo es el de {{suits}}.',
  rankOrder: 'De mayor a menor: {{ranks}}.',
  ranks: 'Los valores son {{ranks}}.',
  removed: 'Se juega sin: {{cards}}.',
  cardsOfValue: 'Valor {{value}}: {{cards}}.',
  list: '{{first}} y {{last}}',
  valuePrecedence:
    'Los puntos de una carta concreta mandan sobre los de su valor, y estos, sobre los de su palo.',
  otherValues: 'Las demás cartas no puntúan.',
  fixedTrump: 'El triunfo es siempre el palo de {{suit}}.',
  noTrump: 'No hay triunfo.',
  identicalCards: 'Entre dos cartas idénticas, gana la que se jugó primero.',
  hands_one: '{{seatCounts}} jugadores: una carta para cada uno, de {{deck}}.',
  hands_other: '{{seatCounts}} jugadores: {{count}} cartas para cada uno, de {{deck}}.',
  wholeDeck: '{{seatCounts}} jugadores: se reparte todo, con {{deck}}.',
  deck_one: 'una baraja de {{deckSize, number}} cartas',
  deck_other: '{{count}} barajas, {{deckSize, number}} cartas en total',
  deckWithJokers_one: '{{deck}}, incluido un comodín',
  deckWithJokers_other: '{{deck}}, incluidos {{count}} comodines',
  deckWithout: '{{deck}} (sin {{cards}})',
  clockwise: 'Se juega en sentido horario.',
  counterClockwise: 'Se juega en sentido antihorario.',
};

const matchLengths = {
  target: 'A {{targetScore, number}}',
  rounds_one: 'Una ronda',
  rounds_other: '{{count}} rondas',
  targetOrRounds_one: 'A {{targetScore, number}} o una ronda',
  targetOrRounds_other: 'A {{targetScore, number}} pts o {{count}} rondas',
  mostTricks: 'Más bazas',
  firstToEmptyHand: 'Acabar antes',
  cards_one: '{{count}} carta',
  cards_other: '{{count}} cartas',
};

export const customRules = {
  errors,
  reasons,
  jokerRoles,
  thirdsHint: 'Se cuenta en tercios: 3 es un punto.',
  page,
  matchLengths,
};
