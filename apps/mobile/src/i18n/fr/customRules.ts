const errors = {
  unknownBaseGame: 'Le jeu de base n’existe pas dans cette version de l’app.',
  unknownSetting: 'Un réglage de ce jeu demande une version plus récente de l’app.',
  invalidOption: 'L’une de ces règles maison n’existe pas dans le jeu de base.',
  invalidValue: 'Ce jeu ne propose pas ce choix.',
  settingUnavailable: 'Ce réglage ne s’applique pas au jeu de base.',
  outOfRange: 'Choisissez un nombre entre {{min, number}} et {{max, number}}.',
  tooFewRanks: 'Gardez au moins {{count}} rangs.',
  tooFewSuits: 'Gardez au moins {{count}} couleurs.',
  tooFewSuits_one: 'Gardez au moins une couleur.',
  deckTooLarge: 'Ce paquet compte {{deckSize, number}} cartes, pour un maximum de {{max, number}}.',
  deckTooSmall:
    '{{seatCount, number}} joueurs × {{count}} cartes : il en faut {{requiredCardCount, number}}, et ce paquet en a {{deckSize, number}}',
  deckTooSmall_one:
    '{{seatCount, number}} joueurs × 1 carte : il en faut {{requiredCardCount, number}}, et ce paquet en a {{deckSize, number}}',
  deckTooSmallWithTableCards:
    '{{seatCount, number}} joueurs × {{count}} cartes, plus {{extraCardCount, number}} pour la table : il en faut {{requiredCardCount, number}}, et ce paquet en a {{deckSize, number}}',
  deckTooSmallWithTableCards_one:
    '{{seatCount, number}} joueurs × 1 carte, plus {{extraCardCount, number}} pour la table : il en faut {{requiredCardCount, number}}, et ce paquet en a {{deckSize, number}}',
  handTooLarge:
    'À {{seatCount, number}} joueurs, chacun aurait {{handSize, number}} cartes, pour un maximum de {{max, number}}.',
  kittyTooLarge:
    'À {{seatCount, number}} joueurs, le chien aurait {{kittySize, number}} cartes, pour un maximum de {{max, number}}. Distribuez plus de cartes ou changez le nombre de joueurs.',
  cribTooLarge:
    'À {{seatCount, number}} joueurs, le crib aurait {{cribSize, number}} cartes, pour un maximum de {{max, number}}.',
  kingsRequired:
    'À {{seatCount, number}} joueurs, le preneur appelle un roi : chaque couleur doit avoir le sien.',
  noCompleteSet:
    'Aucun rang n’a {{count}} cartes dans ce paquet : personne ne pourrait compléter sa main.',
  openingUnreachable:
    'À {{seatCount, number}} joueurs, une main vaut {{max, number}} au plus, et il faut {{openingMinimum, number}} pour ouvrir.',
  targetRequired: 'Il faut une ligne d’arrivée sur la planche : choisissez un score à atteindre.',
  trumpNotInDeck: 'La couleur d’atout n’est pas dans ce paquet.',
  noCardPoints: 'Ces cartes valent trop peu pour que quelqu’un marque.',
  minAboveMax: 'Le minimum de {{min, number}} joueurs dépasse le maximum de {{max, number}}.',
  noWinCondition: 'Choisissez au moins une façon de gagner.',
  targetUnreachable:
    'À {{seatCount, number}} joueurs, il faudrait trop de manches pour atteindre {{targetScore, number}}. Choisissez {{max, number}} ou moins.',
  stalls:
    'Les bots n’ont pas pu finir une partie à {{seatCount, number}} joueurs. Essayez une partie plus courte ou un paquet plus fourni.',
};

const reasons = {
  noTricks: 'Ce n’est pas un jeu de plis.',
  noCardPoints: 'Les cartes ne valent pas de points dans ce jeu.',
  noRankOrder: 'Aucune carte n’en bat une autre dans ce jeu.',
  noJokerRole: 'Un joker n’aurait aucun rôle dans ce jeu.',
  twoPlayersOnly: 'Ce jeu est un duel à deux.',
  noTurns: 'Tout le monde joue en même temps : il n’y a pas de tours.',
  handsEmptyTogether: 'Tout le monde finit ses cartes en même temps.',
  handsNeverEmpty: 'Les joueurs gardent leurs cartes jusqu’à la fin de la manche.',
  alreadyTheGoal: 'C’est déjà ainsi qu’on gagne une manche.',
  playedForLives: 'Ce jeu se joue avec des vies, pas des points.',
  fixedHandSize: 'Ce jeu repose sur le nombre de cartes en main.',
  suitsDoNotMatter: 'Les couleurs ne comptent pas dans ce jeu.',
  ownTrumps: 'Ce paquet a ses propres atouts.',
  uniqueCards: 'Chaque bout doit être unique, tout comme le roi appelé.',
  excuseIsJoker: 'L’Excuse est déjà le joker de ce jeu.',
  twoTeamsOfTwo: 'Ce jeu se joue à deux contre deux.',
  wonByContract: 'On gagne une manche en réussissant son contrat.',
  wonByGoingOut: 'Ici, on se débarrasse de ses cartes au lieu d’en ramasser.',
  emptyHandLoses: 'Dans ce jeu, on perd quand on n’a plus de cartes.',
  scoringReplaced: 'La façon de gagner choisie ne compte pas les points des cartes.',
  scoringUnused: 'Votre façon de gagner remplace ce décompte.',
  noBidding: 'Il n’y a pas d’enchères quand seul le nombre de plis compte.',
  noTrump: 'Votre jeu se joue sans atout.',
  cardsRemoved: 'Les cartes nécessaires ont été retirées du paquet.',
  ranksOverridden: 'Cela dépend des cartes choisies pour le paquet.',
};

const jokerRoles = {
  trump: 'Les jokers sont les plus forts atouts, même dans une manche sans atout.',
  ranked: 'Les jokers forment un rang à part.',
  wild: 'Les jokers remplacent n’importe quelle carte.',
  plain: 'Les jokers sont des cartes ordinaires, avec leur propre valeur.',
};

const page = {
  titles: {
    winning: 'Pour gagner',
    cards: 'Les cartes',
    deal: 'La distribution',
    play: 'Comment jouer',
    scoring: 'Les points',
  },
  mostTricks: 'Chaque pli remporté vaut 1 point, et rien d’autre ne compte.',
  firstToEmptyHand: 'Le premier à vider sa main gagne la manche et marque 1 point.',
  singleRound: 'Une seule manche décide de la partie. En cas d’égalité, on continue.',
  lives_one: 'Chacun n’a qu’une vie.',
  lives_other: 'Chacun commence avec {{count}} vies.',
  target:
    'La partie s’arrête quand un score atteint {{targetScore, number}} et qu’un camp est seul en tête.',
  rounds_one: 'La partie se joue en une manche.',
  rounds_other: 'La partie se joue en {{count}} manches.',
  maxRounds_one: 'Elle dure une manche au plus.',
  maxRounds_other: 'Elle dure {{count}} manches au plus.',
  highest: 'Le score le plus élevé l’emporte.',
  lowest: 'Le score le plus bas l’emporte.',
  suits_other: 'Couleurs : {{suits}}.',
  suits_one: 'Une seule couleur : {{suits}}.',
  rankOrder: 'Du plus fort au plus faible : {{ranks}}.',
  ranks: 'Rangs : {{ranks}}.',
  removed: 'Cartes retirées : {{cards}}.',
  cardsOfValue: 'Cartes qui valent {{value}} : {{cards}}.',
  list: '{{first}} et {{last}}',
  valuePrecedence:
    'La valeur d’une carte précise prime sur celle de son rang, et celle du rang sur celle de la couleur.',
  otherValues: 'Les autres cartes ne valent rien.',
  fixedTrump: 'L’atout est toujours {{suit}}.',
  noTrump: 'On joue sans atout.',
  identicalCards: 'Entre deux cartes identiques, la première jouée l’emporte.',
  hands_one: '{{seatCounts}} joueurs : une carte chacun, avec {{deck}}.',
  hands_other: '{{seatCounts}} joueurs : {{count}} cartes chacun, avec {{deck}}.',
  wholeDeck: '{{seatCounts}} joueurs : on distribue tout, avec {{deck}}.',
  deck_one: 'un paquet de {{deckSize, number}} cartes',
  deck_other: '{{count}} paquets, soit {{deckSize, number}} cartes',
  deckWithJokers_one: '{{deck}}, dont un joker',
  deckWithJokers_other: '{{deck}}, dont {{count}} jokers',
  deckWithout: '{{deck}} (cartes retirées : {{cards}})',
  clockwise: 'On joue dans le sens des aiguilles d’une montre.',
  counterClockwise: 'On joue dans le sens inverse des aiguilles d’une montre.',
};

const matchLengths = {
  target: 'En {{targetScore, number}}',
  rounds_one: '1 manche',
  rounds_other: '{{count}} manches',
  targetOrRounds_one: 'En {{targetScore, number}} pts ou 1 manche',
  targetOrRounds_other: 'En {{targetScore, number}} pts ou {{count}} manches',
  mostTricks: 'Le plus de plis',
  firstToEmptyHand: 'Premier à finir',
  cards_one: '{{count}} carte',
  cards_other: '{{count}} cartes',
};

export const customRules = {
  errors,
  reasons,
  jokerRoles,
  thirdsHint: 'Les valeurs sont en tiers : 3 font un point.',
  page,
  matchLengths,
};
