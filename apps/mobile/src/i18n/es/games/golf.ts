import type { GameText } from '../../gameText';

export const golf: GameText = {
  name: 'Golf',
  tagline:
    'Seis cartas, casi todas tapadas. Cámbialas por otras más bajas, emparéjalas y suma menos que nadie.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Cada ronda es un hoyo, y gana quien tiene menos puntos tras el último.',
    },
    {
      title: 'El reparto',
      body: 'Cada uno recibe seis cartas boca abajo, en dos filas de tres, y descubre las dos que quiera. Una carta abre los descartes. De cinco a ocho jugadores se usan dos barajas; con nueve o diez, tres.',
    },
    {
      title: 'Tu turno',
      body: 'Roba del mazo o toma el último descarte, y pon esa carta boca arriba en lugar de una de tus seis. No puedes mirar una carta tapada antes de cambiarla. Si la carta es del mazo, también puedes descartarla; si es de los descartes, debes usarla.',
    },
    {
      title: 'Fin del hoyo',
      body: 'El hoyo termina en cuanto alguien tiene sus seis cartas boca arriba. Los demás descubren las que les quedan y las cuentan tal como están.',
    },
    {
      title: 'Puntuación',
      body: 'El 2 vale −2; el rey, 0, y el as, 1. Del 3 al 10 valen su número, y las jotas y las reinas, 10. Dos cartas del mismo valor en una columna suman 0, aunque sean doses.',
    },
    {
      title: 'Con cuatro cartas',
      body: 'Tus cartas quedan boca abajo en un cuadrado, y al empezar ves las dos de abajo. El 2 vale 2. Cuando te gusten tus cartas, cierra en vez de robar: a los demás les queda un turno.',
    },
  ],
  customRules: {
    play: {
      'fourCards=false':
        'Tus cartas están boca abajo en dos filas. Descubre las dos que quieras. El hoyo termina en cuanto alguien las tiene todas boca arriba.',
      'fourCards=true':
        'Tus cartas quedan boca abajo en dos filas, y al empezar ves dos de ellas. Si cierras en vez de robar, a los demás les queda un turno.',
      turn: 'Roba del mazo o toma el último descarte, y pon esa carta en lugar de una de las tuyas. Si es del mazo, también puedes descartarla.',
    },
    scoring: {
      cards: 'Te anotas los puntos de tus cartas. Dos del mismo valor en una columna suman 0.',
    },
  },
  appHandles: [
    'Usar las barajas que pide la mesa',
    'Sumar tus cartas descubiertas',
    'Las parejas, los hoyos y el marcador',
  ],
  leftToYou: ['Jugártela o no con una carta tapada', 'Decidir cuándo terminar el hoyo'],
  tips: [
    'Descubre cartas de dos columnas distintas: así tendrás dos valores que emparejar.',
    'Deja los doses en columnas distintas: separados suman −4, y emparejados, 0.',
    'Mira las cartas del siguiente antes de descartar. No le regales una pareja.',
    '¿Vas ganando? Termina pronto el hoyo, mientras a los demás les quedan cartas por arreglar.',
  ],
  matchLengths: { 1: '1 hoyo', 3: '3 hoyos', 9: '9 hoyos', 18: '18 hoyos' },
  options: {
    fourCards: {
      label: 'Cuatro cartas',
      description: 'Un cuadrado de cuatro que los demás no ven. Cierra para terminar el hoyo.',
    },
    jokers: {
      label: 'Comodines',
      description: 'Cada baraja lleva dos comodines que valen −2, y el 2 vale 2.',
    },
  },
  presets: {},
  messages: {
    drawn: 'Robada',
    knockedNote: 'Ha cerrado',
    lastTurns: 'Última vuelta',
    showing: 'A la vista: {{value}}',
    turnUpCards_one: 'Descubre una carta más',
    turnUpCards_other: 'Descubre {{count}} de tus cartas',
    chooseSlot: 'Toca una carta para cambiarla',
    discardDrawn: 'Descartarla',
    replacedCard: '{{player}} suelta {{article.definite}}{{card}}',
    replacedCard_self: 'Sueltas {{article.definite}}{{card}}',
    turnedLastCard: '{{player}} ya las tiene todas a la vista',
    turnedLastCard_self: 'Ya las tienes todas a la vista',
    holeOver: 'Fin del hoyo: cartas boca arriba',
    alreadyFaceUp: 'Esa carta ya está boca arriba',
    mustUseTakenCard: 'Si tomas un descarte, debes cambiarlo por una carta tuya',
    pairsItem: 'Emparejadas',
    wonHole: '{{player}} gana el hoyo con {{value}}',
    wonHole_self: 'Ganas el hoyo con {{value}}',
    holeTied: 'Hoyo empatado a {{value}}',
  },
};
