import type { GameText } from '../../gameText';

export const durak: GameText = {
  name: 'Durak',
  tagline: 'Attacca, difenditi e rincara la dose. L’ultimo con le carte in mano è lo sciocco.',
  rules: [
    {
      title: 'Scopo',
      body: 'Liberati delle carte una volta finito il mazzo. L’ultimo che ne ha ancora è il durak, lo sciocco, e prende un punto di penalità. Se gli ultimi due chiudono insieme, è patta. Vince chi ha meno punti.',
    },
    {
      title: 'La distribuzione',
      body: 'Il mazzo ha 36 carte, dal sei all’asso. Se ne danno sei a testa, e quella sotto il mazzo indica la briscola. Attacca per primo chi ha la briscola più bassa. Nelle mani successive dà le carte il durak e attacca chi siede alla sua sinistra.',
    },
    {
      title: 'Attacco e difesa',
      body: 'Attacca chi siede alla tua sinistra con una carta, o con più carte dello stesso valore. Il difensore deve coprirle una per una con una carta più alta dello stesso seme o con una briscola. Una briscola si copre solo con una più alta.',
    },
    {
      title: 'Aggiungere carte',
      body: 'L’attaccante, e poi tutti gli altri, possono aggiungere carte di un valore già in tavola. Un attacco ha al massimo sei carte, e mai più di quante ne aveva il difensore all’inizio.',
    },
    {
      title: 'La fine dell’attacco',
      body: 'Se copri tutte le carte, finiscono negli scarti e tocca a te attaccare. Se non puoi o non vuoi, gli altri possono aggiungerne ancora; poi le raccogli tutte e perdi il turno di attacco.',
    },
    {
      title: 'La pesca',
      body: 'Dopo ogni attacco tutti pescano fino a tornare a sei carte: per primo l’attaccante, per ultimo il difensore. La briscola scoperta si pesca per ultima.',
    },
  ],
  customRules: {
    play: {
      'trump=variable': 'La carta sotto il mazzo indica la briscola.',
      attack:
        'Attacca il giocatore successivo con una carta, o con più carte dello stesso valore. Il difensore deve coprirle una per una con una carta più alta dello stesso seme o con una briscola.',
      throwIn:
        'Gli altri possono aggiungere carte di un valore già in tavola, fino a sei in tutto e mai più di quante ne aveva il difensore.',
      'transfer=true':
        'Prima di coprire, il difensore può aggiungere una carta dello stesso valore e girare l’attacco al successivo.',
      end: 'Se copri tutte le carte, finiscono negli scarti e tocca a te attaccare. Altrimenti le raccogli tutte e perdi il turno. Poi, finché c’è mazzo, tutti ripescano le carte che mancano.',
    },
    scoring: { durak: 'L’ultimo con le carte in mano è il durak e prende un punto di penalità.' },
  },
  appHandles: [
    'Con quali carte puoi coprire o rincarare',
    'Il limite di sei carte, e chi può aggiungerne',
    'Ripescare fino a sei, in ordine',
  ],
  leftToYou: [
    'Ricordare quali briscole sono uscite',
    'Capire quando raccogliere costa meno che difendersi',
  ],
  tips: [
    'Finché c’è mazzo attacca con le carte basse, e tieni le briscole per la fine.',
    'Copri con un valore già in tavola: così nessuno ha niente di nuovo da aggiungere.',
    'All’inizio può convenire raccogliere una carta bassa anziché spendere una briscola alta.',
    'Metti insieme le coppie. Due o tre carte uguali fanno un attacco difficile da respingere.',
  ],
  matchLengths: { 1: 'Una mano', 3: '3 mani', 5: '5 mani' },
  options: {
    transfer: {
      label: 'Girare l’attacco',
      description:
        'Prima di coprire, aggiungi una carta dello stesso valore per girare l’attacco al giocatore successivo.',
    },
    fullDeck: {
      label: '52 carte',
      description: 'Aggiunge le carte dal due al cinque, per mani più lunghe.',
    },
  },
  presets: {},
  messages: {
    attacker: 'Attacca',
    defender: 'Difende',
    safe: 'In salvo',
    durak: 'Durak',
    hasLowestTrump: '{{player}} ha la briscola più bassa',
    hasLowestTrump_self: 'Hai la briscola più bassa',
    attacks: '{{player}} attacca {{otherPlayer}}',
    attacks_self: 'Attacchi {{otherPlayer}}',
    attacks_otherSelf: '{{player}} ti attacca',
    takesCards: '{{player}} sta raccogliendo',
    takesCards_self: 'Stai raccogliendo',
    tookCards_one: '{{player}} raccoglie {{count}} carta',
    tookCards_other: '{{player}} raccoglie {{count}} carte',
    tookCards_self_one: 'Hai raccolto {{count}} carta',
    tookCards_self_other: 'Hai raccolto {{count}} carte',
    beatOff: '{{player}} respinge l’attacco',
    beatOff_self: 'Hai respinto l’attacco',
    attackPlayer: 'Attacca {{player}}',
    attack: 'Attacca',
    attackWithSet_one: 'Attacca con {{article.definite}}{{rank}}',
    attackWithSet_other: 'Attacca con {{term}} {{ranks}}',
    beatOrTake_one: 'Copri {{article.definite}}{{rank}} o raccogli',
    beatOrTake_other: 'Copri le {{count}} carte o raccogli',
    cannotBeat_one: 'Non puoi coprire {{article.definite}}{{rank}}',
    cannotBeat_other: 'Non puoi coprire queste carte',
    take: 'Raccogli',
    taking: 'Raccoglie',
    beat: 'Copri',
    throwCard: 'Aggiungi',
    takeCall: 'Raccolgo',
    transferWith: 'Gira',
    transferCall: 'Lo giro!',
    throwIn: 'Aggiungi un valore già in tavola?',
    nothingToThrow: 'Non hai niente da aggiungere',
    done: 'Basta',
    mustAttack: 'Tocca a te attaccare: non puoi passare',
    chooseCardFirst: 'Prima scegli una carta',
    rankNotOnTable: 'Puoi aggiungere solo un valore già in tavola',
    attackTooLarge_one: 'Il difensore può ricevere solo un’altra carta',
    attackTooLarge_other: 'Il difensore può ricevere solo altre {{count}} carte',
    needsHigherCard:
      'Per {{article.definite}}{{card}} serve una carta più alta del seme, o una briscola',
    needsHigherInSuit: 'Per {{article.definite}}{{card}} serve una carta più alta del seme',
    needsHigherTrump: 'Solo una briscola più alta copre {{article.definite}}{{card}}',
    transferTooLate: 'Hai già coperto: non puoi più girare l’attacco',
    transferNeedsRank: 'Per girare l’attacco serve {{article.indefinite}}{{rank}}',
    transferTooLarge: 'Chi viene dopo ha troppo poche carte per questo attacco',
    durakItem_one: '{{count}} carta rimasta',
    durakItem_other: '{{count}} carte rimaste',
    drawItem: 'Hanno chiuso tutti',
    isDurak: 'Il durak è {{player}}',
    isDurak_self: 'Il durak sei tu',
    noDurak: 'Patta: nessuno è il durak',
  },
};
