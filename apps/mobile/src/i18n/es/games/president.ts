import type { GameText } from '../../gameText';

export const president: GameText = {
  name: 'Presidente',
  tagline:
    'Vacía tu mano antes que nadie y manda en la mesa. El último entrega sus mejores cartas.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Quédate sin cartas antes que los demás. En cada ronda te anotas un punto por cada jugador que acaba después que tú, y gana quien suma más.',
    },
    {
      title: 'El reparto',
      body: 'Se reparten todas las cartas, de dos barajas a partir de ocho jugadores. El tres es la más baja; de ahí se sube hasta el as, y el dos es la más alta. Los palos dan igual.',
    },
    {
      title: 'El juego',
      body: 'Sal con una carta o con varias del mismo valor. Por turnos, cada uno juega el mismo número de cartas de un valor más alto, o pasa. Puedes pasar aunque tengas jugada, y volver a entrar si te llega otra vez el turno.',
    },
    {
      title: 'Ganar la baza',
      body: 'Cuando todos los demás pasan, o se juega un dos, se retira el montón y sale quien jugó en último lugar. Si ya no tiene cartas, sale el siguiente que las tenga.',
    },
    {
      title: 'Los cargos',
      body: 'El primero en acabar es el Presidente, y el último, el Mendigo. Con cuatro o más, el segundo es el Vicepresidente, y el penúltimo, el Vicemendigo. Los demás son Ciudadanos.',
    },
    {
      title: 'El intercambio',
      body: 'Tras el siguiente reparto, el Mendigo da sus dos mejores cartas al Presidente, que le devuelve las dos que quiera. El Vicemendigo y el Vicepresidente hacen lo mismo con una carta. Después sale el Presidente.',
    },
  ],
  customRules: {
    play: {
      play: 'Sal con una carta o con varias del mismo valor. Por turnos, cada uno juega otras tantas de un valor más alto, o pasa.',
      'equalRankSkips=true': 'También puedes jugar el mismo valor, y así saltas al siguiente.',
      'revolution=true': 'Jugar cuatro iguales o más invierte el orden de las cartas.',
      clear:
        'Cuando todos los demás pasan, o se juega el valor más alto, se retira el montón y sale quien jugó en último lugar.',
      'noFinishingOnTwo=true': 'Si acabas con el valor más alto, quedas en último lugar.',
      exchange:
        'El primero en acabar es el Presidente, y el último, el Mendigo. Tras el siguiente reparto, el Mendigo da al Presidente sus dos mejores cartas y recibe dos cualesquiera. Con cuatro o más, el segundo y el penúltimo intercambian una.',
    },
    scoring: {
      out: 'Te anotas un punto por cada jugador que acaba después que tú.',
    },
  },
  appHandles: [
    'Repartir, dar los turnos y retirar el montón',
    'Mostrarte qué cartas puedes jugar',
    'Los cargos, el intercambio y los puntos',
  ],
  leftToYou: ['Contar los doses y los ases que quedan', 'Elegir cuándo pasar y cuándo lanzarte'],
  tips: [
    'Sal con tus cartas más bajas mientras puedas. Un 3 suelto solo se puede jugar de salida.',
    'Guarda un dos para el final. Te dará la salida justo cuando la necesites para tu última carta baja.',
    'No rompas una pareja baja para responder a una carta suelta: conviertes un problema en dos.',
    'Cuando a un rival le quede una sola carta, sal con parejas. No podrá seguirte.',
  ],
  matchLengths: { 2: '2 rondas', 5: '5 rondas', 10: '10 rondas' },
  options: {
    revolution: {
      label: 'Revolución',
      description:
        'Jugar cuatro iguales invierte el orden de las cartas, hasta otra revolución o el final de la ronda.',
    },
    equalRankSkips: {
      label: 'Igualar salta',
      description: 'Puedes igualar el valor del montón, y el siguiente pierde el turno.',
    },
    fourOfAKindClears: {
      label: 'Cuatro iguales limpian',
      description: 'Quien juega la cuarta carta seguida del mismo valor gana la baza al momento.',
    },
    noFinishingOnTwo: {
      label: 'Prohibido acabar con un dos',
      description: 'Si acabas con un dos, o con un tres en una revolución, quedas en último lugar.',
    },
  },
  presets: {},
  messages: {
    president: 'Presidente',
    vicePresident: 'Vicepres.',
    citizen: 'Ciudadano',
    viceScum: 'Vicemend.',
    scum: 'Mendigo',
    ownScore_one: 'Tú {{count}} pt',
    ownScore_other: 'Tú {{count}} pts',
    finishedAt: 'Puesto {{value}}',
    reversed: 'Revolución',
    tributePhase: 'Intercambio de cartas',
    returnPhase: 'El Presidente devuelve cartas',
    tributeDue: 'Toca pagar',
    giveBestCards_one: '{{player}} recibe tu mejor carta',
    giveBestCards_other: '{{player}} recibe tus {{count}} mejores cartas',
    give: 'Entregar',
    chooseReturnCards_one: 'Elige una carta para {{player}}',
    chooseReturnCards_other: 'Elige {{count}} cartas para {{player}}',
    giveBack_one: 'Devolver una carta',
    giveBack_other: 'Devolver {{count}} cartas',
    leads: 'Sale {{player}}',
    leads_self: 'Sales tú',
    leadSet: 'Sal con una o varias iguales',
    playedSet_one: '{{player}} juega {{article.indefinite}}{{rank}}',
    playedSet_other: '{{player}} juega {{term}} {{ranks}}',
    playedSet_self_one: 'Juegas {{article.indefinite}}{{rank}}',
    playedSet_self_other: 'Juegas {{term}} {{ranks}}',
    beatSet_one: 'Supera {{article.definite}}{{rank}} o pasa',
    beatSet_other: 'Supera {{term}} {{ranks}} o pasa',
    undercutSet_one: 'Baja de {{article.indefinite}}{{rank}} o pasa',
    undercutSet_other: 'Baja de {{term}} {{ranks}} o pasa',
    cannotBeatSet_one: 'No puedes con {{article.definite}}{{rank}}',
    cannotBeatSet_other: 'No puedes con {{term}} {{ranks}}',
    playCards: 'Jugar',
    playSet_one: 'Jugar {{article.definite}}{{rank}}',
    playSet_other: 'Jugar {{term}} {{ranks}}',
    skipped: 'Sin turno',
    goesOut: '¡Terminé!',
    revolutionCall: '¡Revolución!',
    demoted: '{{player}} acaba con {{article.indefinite}}{{rank}}: ¡Mendigo!',
    demoted_self: 'Acabas con {{article.indefinite}}{{rank}}: ¡Mendigo!',
    mustLead: 'Sales tú: no puedes pasar',
    chooseCardsFirst: 'Primero elige qué cartas jugar',
    mustPlayHigher: 'Necesitas algo más alto que {{ranks}}',
    mustPlayLower: 'En una revolución necesitas algo más bajo que {{ranks}}',
    setTooSmall_one: 'Necesitas {{article.indefinite}}{{rank}}',
    setTooSmall_other: 'Necesitarías {{term}} {{ranks}}',
    mustGiveBestCards_one: 'Debes entregar tu mejor carta',
    mustGiveBestCards_other: 'Debes entregar tus {{count}} mejores cartas',
    titleItem: '{{value}}. {{term}}',
    isPresident: '{{player}} gana la presidencia',
    isPresident_self: '¡Ganas la presidencia!',
  },
};
