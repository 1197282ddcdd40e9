import type { GameText } from '../../gameText';

export const thirtyOne: GameText = {
  name: 'Treinta y uno',
  tagline: 'Cambia cartas para acercarte a 31 en un palo, y cierra antes de que te alcancen.',
  rules: [
    {
      title: 'Objetivo',
      body: 'No te quedes con la peor mano. En cada ronda, la más baja pierde una vida, y gana el último que queda. El juego también se conoce como Schwimmen.',
    },
    {
      title: 'Cuánto vale una mano',
      body: 'Suma tus cartas de un mismo palo. El as vale 11; las figuras, 10, y del 7 al 10, su número. Un trío, tres cartas del mismo valor, vale 30½.',
    },
    {
      title: 'El reparto',
      body: 'Cada uno recibe tres de las 32 cartas, y otras tres forman una mano de reserva. El repartidor se queda la suya o toma la de reserva sin verla. La otra se pone boca arriba en la mesa.',
    },
    {
      title: 'Tu turno',
      body: 'Cambia una carta con la mesa, cambia las tres o pasa. Nunca puedes cambiar solo dos. Si todos pasan seguidos, se descubren tres cartas nuevas; si ya no queda mazo, la ronda termina.',
    },
    {
      title: 'Fin de la ronda',
      body: 'Si cierras en vez de jugar tu turno, a los demás les queda uno más. Una mano de 31 termina la ronda al momento. También tres ases, que les cuestan una vida a todos los demás.',
    },
    {
      title: 'Las vidas',
      body: 'Si empatan las manos más bajas, cada una pierde una vida, salvo que así no quedara nadie en juego. Tras perder la última quedas «a flote»: sigues jugando, pero si vuelves a perder, quedas fuera.',
    },
  ],
  customRules: {
    play: {
      deal: 'Otras tres cartas forman una mano de reserva. El repartidor se queda la suya o toma la de reserva sin verla, y la otra se pone boca arriba en la mesa.',
      turn: 'Cambia una carta con la mesa, cambia las tres o pasa. Si todos pasan seguidos, se descubren tres cartas nuevas.',
      end: 'Si cierras en vez de jugar tu turno, a los demás les queda uno más. Una mano de {{topValue}} termina la ronda al momento.',
    },
    scoring: {
      value:
        'Tu mano vale lo que suman sus cartas de un mismo palo. Un comodín cuenta en cualquier palo.',
      'threeOfAKind=true': 'Un trío vale medio punto menos que {{topValue}}.',
      'threeAces=true': 'Tres ases terminan la ronda y les cuestan una vida a todos los demás.',
      lives: 'La mano más baja pierde una vida, y gana el último que queda.',
      'swimming=true':
        'Tras perder tu última vida sigues jugando, pero si vuelves a perder, quedas fuera.',
    },
  },
  appHandles: [
    'Sumar tu mano con cada cambio',
    'Cantar 31 en cuanto lo tienes',
    'Las vidas, quién sigue a flote y el reparto',
  ],
  leftToYou: ['Recordar qué palo junta cada uno', 'Elegir el momento de cerrar'],
  tips: [
    'No necesitas la mejor mano: basta con que no sea la peor. Cerrar pronto con 21 sorprende a más de uno.',
    'Fíjate en lo que toma el siguiente y no le dejes ese palo en la mesa.',
    'Tres cartas bajas de un palo ganan a dos altas: 7, 8 y 9 suman 24.',
    'Si repartes, toma la mano de reserva cuando tus tres cartas sean de distinto palo.',
  ],
  matchLengths: { 1: '1 vida', 2: '2 vidas', 3: '3 vidas', 5: '5 vidas' },
  options: {
    swimming: {
      label: 'A flote',
      description: 'Tras perder tu última vida, sigues en juego hasta que pierdas otra vez.',
    },
    threeOfAKind: {
      label: 'Trío',
      description: 'Tres cartas del mismo valor suman 30½.',
    },
    threeAces: {
      label: 'Tres ases',
      description: 'Terminan la ronda al momento, y todos los demás pierden una vida.',
    },
  },
  presets: {},
  messages: {
    threeAces: 'tres ases',
    thirtyAndAHalf: '30½',
    threeOfAKind: 'trío',
    ownHand: 'Tienes {{term}}',
    shownHand: '{{player}} tenía {{term}}',
    shownHand_self: 'Tenías {{term}}',
    handCall: '¡Tengo {{term}}!',
    announced: '¡{{player}} tiene {{term}}!',
    announced_self: '¡Tienes {{term}}!',
    spareHand: 'Reserva',
    keepThisHand: '¿Te quedas esta mano?',
    orTakeSpareHand: 'O toma la de reserva sin verla',
    keepHand: 'Me la quedo',
    takeSpareHand: 'La de reserva',
    keptHand: '{{player}} se queda su mano',
    keptHand_self: 'Te quedas tu mano',
    tookSpareHand: '{{player}} toma la de reserva',
    tookSpareHand_self: 'Tomas la de reserva',
    chooseOwnCard: 'Elige qué carta cambiar',
    chooseTableCard: 'Ahora toca la que quieres',
    lastTurn: 'Último turno: cambia o pasa',
    swapAll: 'Las tres',
    swappedAll: '{{player}} cambia las tres',
    swappedAll_self: 'Cambias las tres',
    passed: '{{player}} pasa',
    passed_self: 'Pasas',
    tableRenewed: 'Todos pasan: tres cartas nuevas',
    stockExhausted: 'Todos pasan y no queda mazo',
    showdown: '¡Cartas sobre la mesa!',
    selectOwnCardFirst: 'Primero elige la carta que vas a soltar',
    swapOneOrAll: 'Cambia una carta o las tres',
    alreadyKnocked: '{{player}} ya ha cerrado',
    alreadyKnocked_self: 'Ya has cerrado',
  },
};
