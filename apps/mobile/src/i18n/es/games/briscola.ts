import type { GameText } from '../../gameText';

export const briscola: GameText = {
  name: 'Brisca',
  tagline: 'Tres cartas en la mano, sin obligación de asistir, y 120 puntos en juego.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Suma más puntos que nadie con tus bazas. La baraja tiene 120, así que entre dos jugadores o equipos se gana con 61, y 60–60 es empate. Entre tres gana quien más sume. En una partida larga, cada ronda ganada vale 1 y las empatadas no cuentan.',
    },
    {
      title: 'Las cartas',
      body: 'De mayor a menor: as (11 puntos), tres (10), rey (4), caballo (3) y sota (2); después, 7, 6, 5, 4 y 2, que no puntúan. Con tres jugadores se quita un dos; con seis, los cuatro.',
    },
    {
      title: 'El reparto',
      body: 'Se reparten tres cartas a cada uno. La siguiente, la pinta, queda boca arriba bajo el mazo y marca el triunfo. Se juega en sentido antihorario, empezando por la derecha del repartidor.',
    },
    {
      title: 'Las bazas',
      body: 'Juega la carta que quieras: nunca es obligatorio asistir al palo. Gana la baza el triunfo más alto o, si no hay, la carta más alta del palo de salida.',
    },
    {
      title: 'El robo',
      body: 'Tras cada baza, todos roban una carta, empezando por quien la ganó, que sale en la siguiente. La pinta es la última carta que se roba. Después se juegan las que quedan en la mano.',
    },
    {
      title: 'Por equipos',
      body: 'Cuatro o seis jugadores forman dos equipos, se sientan alternados y juntan sus puntos. Cuando se acaba el mazo, los compañeros se enseñan las cartas.',
    },
  ],
  customRules: {
    play: {
      'trump=variable': 'Una carta queda boca arriba bajo el mazo y marca el triunfo.',
      upcard:
        'Tras cada baza, todos roban una carta, empezando por quien la ganó. La carta descubierta bajo el mazo es la última que se roba.',
      tricks:
        'Juega la carta que quieras: nunca es obligatorio asistir al palo. Gana la baza el triunfo más alto o, si no hay, la carta más alta del palo de salida. Quien la gana sale en la siguiente.',
      teams:
        'Con cuatro jugadores o más se forman dos equipos, en asientos alternos. Cuando se acaba el mazo, los compañeros se enseñan las cartas.',
    },
    scoring: {
      cards: 'Gana la ronda el bando que reúne más puntos en sus bazas.',
      'matchLength=3': 'Cada ronda ganada vale 1, y las empatadas, nada.',
      'matchLength=5': 'Cada ronda ganada vale 1, y las empatadas, nada.',
    },
  },
  appHandles: [
    'El reparto, la pinta y el orden de robo',
    'Llevar la cuenta de los puntos',
    'Mostrarte las tres últimas cartas de tu pareja',
  ],
  leftToYou: ['Recordar qué ases y treses han salido', 'Elegir cuándo gastar un triunfo'],
  tips: [
    'Sal con cartas blancas, las que no puntúan. Si sales con un as o un tres, lo normal es que te lo fallen.',
    'Si juegas en último lugar, gana con el as o el tres del palo de salida: ya nadie puede quitártelo.',
    'Guarda los triunfos para las bazas con puntos. Perder una baza vacía te deja jugar en último lugar en la siguiente.',
    'Si la pinta es alta, pierde la última baza antes de que se acabe el mazo: entre dos, será tuya.',
  ],
  matchLengths: { 1: 'Una ronda', 3: 'Mejor de 3', 5: 'Mejor de 5' },
  options: {
    trumpSwap: {
      label: 'Cambiar la pinta',
      description:
        'Si tu bando ya ha hecho una baza, cambia el 7 de triunfo por una pinta más alta, o el 2 por un 7 o menos.',
    },
  },
  presets: { brisca: 'A la española' },
  messages: {
    trump: '{{suitIcon}} Pintan {{suit}}',
    points: '{{value}} pts',
    pointsAndWins: '{{value}} pts · {{total}} vict.',
    partnerHand: 'Tengo',
    swapUpcard: 'Cambiar {{article.definite}}{{card}} por',
    swapCall: 'Cambio',
    swapped: '{{player}} se lleva {{article.definite}}{{card}}',
    swapped_self: 'Te llevas {{article.definite}}{{card}}',
    swapNeedsTrick: 'Haz una baza antes de cambiar la pinta',
    rankItem: '{{ranks}}',
    cardPointsItem: 'Puntos en cartas',
    drawnRound: 'Empate a {{value}} puntos',
    winsRound: '{{player}} gana con {{value}} puntos',
    winsRound_self: 'Ganas con {{value}} puntos',
    teamWinsRound: 'El equipo de {{player}} gana con {{value}} puntos',
    teamWinsRound_self: 'Tu equipo gana con {{value}} puntos',
  },
};
