import type { GameText } from '../../gameText';

export const euchre: GameText = {
  name: 'Euchre',
  tagline: 'Cinco cartas, dos jotas que mandan y una pregunta: ¿hará tu equipo tres bazas?',
  rules: [
    {
      title: 'Objetivo',
      body: 'Dos equipos juegan con 24 cartas, del nueve al as. El que elige el triunfo ataca, y debe hacer al menos tres de las cinco bazas. Gana el primer equipo que llega a la meta.',
    },
    {
      title: 'Los bowers',
      body: 'La jota de triunfo, el bower derecho, es la carta más alta. La sigue la otra jota del mismo color, el bower izquierdo, que cuenta como triunfo a todos los efectos. Después van as, rey, reina, diez y nueve. En los demás palos manda el as.',
    },
    {
      title: 'Elegir el triunfo',
      body: 'Se reparten cinco cartas a cada uno y se descubre otra. Desde la izquierda del repartidor, cada jugador puede aceptarla: su palo pasa a ser triunfo y el repartidor la cambia por una de sus cartas. Si todos pasan, se pone boca abajo y cada jugador puede elegir otro palo.',
    },
    {
      title: 'Repartidor obligado',
      body: 'Si la segunda vuelta llega hasta el repartidor, debe elegir un palo. Sin esta regla, también puede pasar, y reparte el siguiente.',
    },
    {
      title: 'Ir a solas',
      body: 'Quien elige el triunfo puede ir a solas. Su pareja no juega esa ronda.',
    },
    {
      title: 'Las bazas',
      body: 'Sale el primer jugador activo a la izquierda del repartidor. Debes asistir al palo si puedes; si no, juega cualquier carta. Gana el triunfo más alto o, si no hay, la carta más alta del palo de salida.',
    },
    {
      title: 'Puntuación',
      body: 'El ataque se anota 1 por tres o cuatro bazas y 2 por las cinco, una marcha. Una marcha a solas vale 4. Si hace menos de tres bazas, es un euchre y la defensa se anota 2.',
    },
  ],
  customRules: {
    play: {
      teams:
        'Tu pareja es quien se sienta enfrente. La jota de triunfo es la más alta de su palo. La sigue la otra jota del mismo color, que cuenta como triunfo a todos los efectos.',
      'trump=variable':
        'Se descubre una carta. Por turnos, cada jugador puede aceptarla: su palo pasa a ser triunfo y el repartidor la cambia por una de sus cartas. Si todos pasan, cada uno puede elegir otro palo.',
      'trump=fixed':
        'Se descubre una carta. Por turnos, cada jugador puede aceptarla y atacar, y el repartidor la cambia por una de sus cartas.',
      'stickTheDealer=true': 'Si todos los demás pasan, el repartidor no puede pasar.',
      'stickTheDealer=false': 'Si todos pasan, reparte el siguiente.',
      alone: 'Quien ataca puede ir a solas, y entonces su pareja no juega esa ronda.',
      tricks:
        'Debes asistir al palo si puedes; si no, juega cualquier carta. Gana la baza el triunfo más alto o, si no hay, la carta más alta del palo de salida. Quien la gana sale en la siguiente.',
    },
    scoring: {
      makers:
        'El ataque se anota 1 por más de la mitad de las bazas, 2 por todas y 4 por todas a solas. Si no lo logra, la defensa se anota 2.',
    },
  },
  appHandles: [
    'Las dos vueltas para elegir y el cambio del repartidor',
    'Ordenar el bower izquierdo con tus triunfos',
    'Las bazas, las marchas y los puntos',
  ],
  leftToYou: [
    'Decidir cuándo elegir triunfo',
    'Atreverte a ir a solas',
    'Recordar qué bowers han salido',
  ],
  tips: [
    'Cuenta con que tu pareja hará una baza. Si ves dos probables en tu mano, elige triunfo.',
    'Aceptar la carta le da un triunfo al repartidor. Arriesga más cuando reparta tu pareja.',
    'Si repartes, descarta tu única carta de un palo para poder fallarlo.',
    'Si nadie acepta la carta, prueba con el otro palo de su color: al equipo del repartidor le faltan esas jotas.',
  ],
  matchLengths: { 3: 'A 3', 5: 'A 5', 10: 'A 10', 15: 'A 15' },
  options: {
    stickTheDealer: {
      label: 'Repartidor obligado',
      description: 'Si los demás pasan dos veces, el repartidor debe elegir un palo.',
    },
  },
  presets: {},
  messages: {
    upcardQuestion: '¿Triunfo en {{suit}}?',
    wouldPickUp: 'La carta sería para {{player}}',
    wouldPickUp_self: 'La carta sería para ti',
    otherSuitQuestion: '¿Eliges otro palo?',
    stuckQuestion: 'Elige el triunfo',
    callInstruction: 'Nadie ha querido {{suit}}',
    dealerMustCall: 'Repartes tú: debes elegir palo',
    orderUp: 'Acepto',
    pickUp: 'La tomo',
    callSuit: 'Elijo {{suitIcon}}',
    goAlone: 'A solas',
    aloneCall: 'A solas {{suitIcon}}',
    aloneStatus: '{{suitIcon}} a solas',
    makesTrump: '{{player}} elige {{suit}}',
    makesTrump_self: 'Eliges {{suit}}',
    goesAlone: '{{player}} va a solas en {{suit}}',
    goesAlone_self: 'Vas a solas en {{suit}}',
    picksUp: '{{player}} toma {{article.definite}}{{card}}',
    picksUp_self: 'Tomas {{article.definite}}{{card}}',
    discardInstruction: 'Descarta una carta',
    sittingOut: 'No juega',
    partnerIsAlone: 'Tu pareja va a solas',
    maker: 'Ataca',
    trickTally: 'Bazas {{value}}–{{total}}',
    leftBowerIsTrump: '{{article.definite}}{{card}} es triunfo',
    majorityItem: 'El ataque hace {{value}} de {{total}} bazas',
    marchItem: 'Marcha: las {{total}} bazas',
    loneMarchItem: 'Marcha a solas: las {{total}} bazas',
    euchreItem: 'Euchre: el ataque hace {{value}} de {{total}}',
    madeIt: '{{player}} elige triunfo y cumple',
    madeIt_self: 'Eliges triunfo y cumples',
    marched: '¡{{player}} elige triunfo y logra la marcha!',
    marched_self: '¡Eliges triunfo y logras la marcha!',
    marchedAlone: '¡{{player}} hace todas las bazas a solas!',
    marchedAlone_self: '¡Haces todas las bazas a solas!',
    euchred: '¡Euchre! {{player}} no cumple',
    euchred_self: '¡Euchre! No cumples',
  },
};
