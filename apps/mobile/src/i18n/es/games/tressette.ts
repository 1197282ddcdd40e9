import type { GameText } from '../../gameText';

export const tressette: GameText = {
  name: 'Tressette',
  tagline:
    'Sin triunfos ni suerte que valga: mandan los treses, puntúan los ases y las parejas se entienden con tres palabras.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Llega a la meta antes que el rival al final de una ronda. Cuatro juegan por parejas, frente a frente; dos, mano a mano. Si llegan los dos bandos, gana el que tenga más puntos, y si empatan, se sigue jugando.',
    },
    {
      title: 'Las cartas',
      body: 'De mayor a menor: 3, 2, as, rey, caballo, sota, 7, 6, 5 y 4. No hay triunfo.',
    },
    {
      title: 'Las bazas',
      body: 'Se reparten diez cartas a cada uno. Sale el jugador a la derecha del repartidor y se juega en sentido antihorario. Debes asistir al palo si puedes. Gana la baza la carta más alta del palo de salida, y quien la gana sale en la siguiente.',
    },
    {
      title: 'Puntuación',
      body: 'El as vale 1 punto. Cada 3, 2, rey, caballo y sota vale un tercio, y los tercios que sobran se pierden. La última baza suma 1, así que cada ronda tiene 11 puntos. Llevarse los 11 es un capote.',
    },
    {
      title: 'Las señas',
      body: 'Al salir, puedes decir una palabra sobre ese palo, y todos la oyen. Busso: juega tu mejor carta y vuelve a salir de este palo. Striscio: tengo más de este palo. Volo: es la última que me queda.',
    },
    {
      title: 'Dos jugadores',
      body: 'Las otras veinte cartas forman el mazo. Tras cada baza, cada uno roba una, primero quien la ganó, y se la muestra al otro.',
    },
  ],
  customRules: {
    play: {
      tricks:
        'Debes asistir al palo si puedes; si no, juega cualquier carta. Gana la baza el triunfo más alto o, si no hay, la carta más alta del palo de salida. Quien la gana sale en la siguiente.',
      stock:
        'Las cartas que sobran del reparto forman el mazo. Tras cada baza, todos roban una, empezando por quien la ganó, y la muestran.',
      teams:
        'Con cuatro jugadores o más se forman dos equipos, en asientos alternos. Al salir, puedes decir una palabra sobre ese palo. Busso: juega tu mejor carta y vuelve a salir de este palo. Striscio: tengo más de este palo. Volo: es la última que me queda.',
    },
    scoring: {
      cards:
        'Te anotas las cartas de tus bazas, y los tercios que sobran se pierden. La última baza suma 1 punto.',
    },
  },
  appHandles: [
    'Indicar cuándo asistir y contar en tercios',
    'Encontrar y anotar tus cantes',
    'Impedir las señas falsas',
  ],
  leftToYou: ['Interpretar las señas de tu pareja', 'Recordar qué treses y doses han salido'],
  tips: [
    'Guarda el as hasta que hayan salido el 3 y el 2 de su palo, o cárgalo en una baza segura de tu pareja.',
    'Si tienes el 2 y algunas cartas más de un palo, sal con una baja y di busso para sacar el 3.',
    'Cuando nadie más tenga tu palo largo, hasta un 4 gana, y los demás tendrán que soltar puntos.',
    'La última baza vale tanto como un as. Guarda una carta firme para ella.',
  ],
  matchLengths: { 11: 'A 11', 21: 'A 21', 31: 'A 31' },
  options: {
    declarations: {
      label: 'Cantes',
      description:
        'Se muestran con tu primera carta: as, 2 y 3 de un palo valen 3; tres ases, doses o treses valen 3, y los cuatro, 4.',
    },
  },
  presets: {},
  messages: {
    noSignal: 'Nada',
    busso: 'Busso',
    striscio: 'Striscio',
    volo: 'Volo',
    leadOrSignal: 'Sal con seña o sin ella',
    bussoInstruction: 'Pide a tu pareja su mejor carta',
    striscioInstruction: 'Di que tienes más de ese palo',
    voloInstruction: 'Di que es tu última de ese palo',
    bussoCaption: '{{player}} pide la mejor de {{suit}}',
    bussoCaption_self: 'Pides la mejor de {{suit}}',
    striscioCaption: '{{player}} tiene más {{suit}}',
    striscioCaption_self: 'Tienes más {{suit}}',
    voloCaption: '{{player}} no tiene más {{suit}}',
    voloCaption_self: 'No tienes más {{suit}}',
    voloNeedsLastCard: 'No puedes decir volo: te quedan {{suit}}',
    signalNeedsMoreCards: '{{term}} promete más {{suit}}, y no te quedan',
    jokerCannotSignal: 'Un comodín no admite seña',
    takenPoints: 'Puntos: {{value}}{{term}}',
    takenFraction: 'Puntos: {{term}}',
    noThirds: '',
    oneThird: '⅓',
    twoThirds: '⅔',
    drawnCards: 'Cartas robadas del mazo',
    napoletanaCall: 'Napolitana',
    setCall: 'Buen juego',
    declared: '{{player}} canta {{value}} puntos',
    declared_self: 'Cantas {{value}} puntos',
    napoletana: 'Napolitana de {{suit}}',
    threeOfRank: 'Tres {{ranks}}',
    fourOfRank: 'Cuatro {{ranks}}',
    acesItem: 'Ases',
    thirdsItem: 'Otras cartas, en tercios',
    lastTrickItem: 'Última baza',
    cappotto: '¡Capote! Los {{value}} puntos',
    winsPlay: '{{player}} gana en las bazas, {{value}}–{{total}}',
    winsPlay_self: 'Ganas en las bazas, {{value}}–{{total}}',
    teamWinsPlay: 'El equipo de {{player}} gana en las bazas, {{value}}–{{total}}',
    teamWinsPlay_self: 'Tu equipo gana en las bazas, {{value}}–{{total}}',
  },
};
