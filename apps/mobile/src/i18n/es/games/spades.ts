import type { GameText } from '../../gameText';

export const spades: GameText = {
  name: 'Picas',
  tagline: 'Pide tus bazas con tu pareja, hazlas y procura que no te sobren muchas.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Tu pareja es quien se sienta enfrente. Cada equipo debe hacer las bazas que piden sus dos jugadores. Gana el primero que llega a la meta; si llegan los dos, el que tenga más puntos.',
    },
    {
      title: 'Pedir bazas',
      body: 'Cada uno recibe 13 cartas y pide bazas una sola vez, empezando por la izquierda del repartidor. Las tuyas y las de tu pareja forman el contrato del equipo, y da igual quién haga cada una.',
    },
    {
      title: 'Las bazas',
      body: 'Sale el jugador a la izquierda del repartidor. Debes asistir al palo si puedes; si no, juega cualquier carta. Las picas son siempre triunfo, y el as es la carta más alta. No puedes salir de picas hasta que se haya jugado alguna, salvo que no tengas otra cosa.',
    },
    {
      title: 'Puntuación',
      body: 'Si tu equipo cumple el contrato, se anota 10 por cada baza pedida. Si no llega, pierde 10 por cada baza pedida.',
    },
    {
      title: 'Bazas extra',
      body: 'Cada baza por encima del contrato es una extra y vale 1 punto. Las extras se acumulan de ronda en ronda, y cada diez le cuestan 100 puntos a tu equipo.',
    },
    {
      title: 'Nulo',
      body: 'Pedir nulo es prometer que no harás ninguna baza. Tu equipo gana 100 si lo cumples y pierde 100 si no. Lo que pide tu pareja cuenta aparte: las bazas que hagas tú son extras y no le ayudan.',
    },
  ],
  customRules: {
    play: {
      teams: 'Tu pareja es quien se sienta enfrente.',
      tricks:
        'Debes asistir al palo si puedes; si no, juega cualquier carta. Gana la baza el triunfo más alto o, si no hay, la carta más alta del palo de salida. Quien la gana sale en la siguiente. No puedes salir de triunfo hasta que se haya jugado alguno, salvo que no tengas otra cosa.',
    },
    scoring: {
      bidding:
        'Cada uno pide bazas una sola vez, y las de cada pareja forman su contrato. Si lo cumple, se anota 10 por cada baza pedida; si no llega, pierde otro tanto.',
      bags: 'Cada baza por encima del contrato es una extra y vale 1 punto. Cada diez extras le cuestan 100 puntos a tu equipo.',
      nil: 'Pedir nulo es prometer que no harás ninguna baza. Tu equipo gana 100 si lo cumples y pierde 100 si no.',
    },
  },
  appHandles: [
    'Indicar cuándo asistir y si puedes salir de picas',
    'Las bazas hechas y pedidas de cada uno',
    'Los nulos, las extras y el marcador',
  ],
  leftToYou: ['Calcular lo que vale tu mano', 'Elegir entre tumbar al rival y evitar las extras'],
  tips: [
    'Cuenta una baza por cada as, por cada rey protegido y por cada pica a partir de la cuarta.',
    'Si tu pareja pide nulo, sal con tus cartas altas para que pueda colar las suyas por debajo.',
    'Suma lo que piden los cuatro. Con 12 o más, intenta tumbar al rival; con 10 o menos, cuidado con las extras.',
    'Contra un nulo, sal con cartas bajas y no superes la de quien lo pidió cuando vaya ganando.',
  ],
  matchLengths: { 100: 'A 100', 300: 'A 300', 500: 'A 500' },
  options: {
    blindNil: {
      label: 'Nulo a ciegas',
      description:
        'Si vas 100 puntos por detrás, puedes pedir nulo sin mirar tus cartas, por 200. Luego intercambias dos con tu pareja.',
    },
    nilTricksCountForTeam: {
      label: 'Las bazas del nulo ayudan',
      description: 'Las bazas de un nulo fallido cuentan para lo que pidió su pareja.',
    },
    teamBidCapped: {
      label: 'Hasta 13 por equipo',
      description: 'Un equipo no puede pedir más de 13 bazas en total.',
    },
  },
  presets: {},
  messages: {
    nil: 'nulo',
    blindNil: 'nulo a ciegas',
    nilFailed: 'Nulo fallido',
    bagCount: 'Extras {{value}}',
    tricksNeeded: 'Por hacer {{value}}',
    bidMade: 'Cumplido',
    teamBidTooHigh: 'Tu equipo no puede pedir más de {{total}}',
    cardsUnseen: 'Tus cartas siguen boca abajo',
    blindNilQuestion: '¿Pides nulo sin mirar?',
    blindNilHint: 'Sin bazas, +200; con alguna, −200',
    lookAtCards: 'Ver mis cartas',
    isExchanging: '{{player}} va a pasar {{count}} cartas',
    isExchanging_self: 'Vas a pasar {{count}} cartas',
    chooseExchangeCards: 'Elige {{count}} cartas para {{player}}',
    exchangeCards: 'Pasar {{count}} cartas',
    spadesNotBroken: 'No puedes salir de picas hasta que se juegue una',
    trumpsNotBroken: 'No puedes salir de triunfo hasta que se juegue uno',
    nilMadeItem: '{{player}} cumple su {{term}}',
    nilMadeItem_self: 'Cumples tu {{term}}',
    nilFailedItem: '{{player}} no cumple su {{term}}',
    nilFailedItem_self: 'No cumples tu {{term}}',
    bagsItem: 'Bazas extra',
    bagPenaltyItem: '{{count}} extras acumuladas',
    bothTeamsMade: 'Los dos equipos cumplen',
    bothTeamsSet: 'Ningún equipo cumple',
    teamSet: '{{player}} y {{otherPlayer}} no cumplen',
    teamSet_self: 'No cumples el contrato con {{otherPlayer}}',
    teamSet_otherSelf: 'No cumples el contrato con {{player}}',
  },
};
