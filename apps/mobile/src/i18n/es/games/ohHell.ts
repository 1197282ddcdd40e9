import type { GameText } from '../../gameText';

export const ohHell: GameText = {
  name: 'Pocha',
  tagline: 'Di exactamente cuántas bazas vas a hacer. Pasarse por una es tan malo como no llegar.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Haz justo las bazas que pides, ronda tras ronda. Gana quien tiene más puntos tras la última. Esta es la versión internacional, llamada también Oh Hell o Podrida.',
    },
    {
      title: 'El reparto',
      body: 'La primera ronda es la de más cartas, y en cada una se reparte una menos, hasta llegar a una sola. Seis jugadores empiezan con ocho cartas como máximo, y siete, con siete. Tras repartir se descubre la siguiente carta, que marca el triunfo.',
    },
    {
      title: 'Pedir bazas',
      body: 'Empezando por la izquierda del repartidor, cada uno pide un número de bazas, que puede ser cero. El repartidor pide al final y no puede hacer que el total coincida con las bazas en juego, así que siempre hay alguien que no acierta.',
    },
    {
      title: 'Las bazas',
      body: 'El jugador a la izquierda del repartidor sale con cualquier carta. Debes asistir al palo si puedes; si no, falla con un triunfo o juega otra carta. Gana el triunfo más alto o, si no hay, la carta más alta del palo de salida. El as es la más alta.',
    },
    {
      title: 'Puntuación',
      body: 'Cada baza vale 1 punto. Si haces justo las que pediste, te llevas 10 más.',
    },
  ],
  customRules: {
    play: {
      'handSequence=down':
        'La primera ronda es la de más cartas, y en cada una se reparte una menos, hasta llegar a una.',
      'handSequence=downUp': 'Las manos bajan del máximo a una carta y luego vuelven a subir.',
      'handSequence=up':
        'La primera ronda es de una carta, y en cada una se reparte una más, hasta el máximo.',
      'handSequence=upDown': 'Las manos suben de una carta al máximo y luego vuelven a bajar.',
      end: 'La partida termina con la última mano, salvo que tenga una meta de puntos o un número de rondas: entonces la serie se repite.',
      'trump=variable': 'Tras repartir se descubre la siguiente carta, que marca el triunfo.',
      tricks:
        'Debes asistir al palo si puedes; si no, juega cualquier carta. Gana la baza el triunfo más alto o, si no hay, la carta más alta del palo de salida. Quien la gana sale en la siguiente.',
    },
    scoring: {
      bidding:
        'Cada uno pide un número de bazas, y el repartidor pide al final. Si haces justo esas, te anotas {{pointsPerTrick}} por cada una y {{exactBidBonus}} más.',
      'dealerBidRestricted=true':
        'El repartidor no puede hacer que el total pedido coincida con las bazas en juego.',
      'missedBidScoring=tricks': 'Si no aciertas, te anotas igualmente tus bazas.',
      'missedBidScoring=nothing': 'Si no aciertas, no te anotas nada.',
      'missedBidScoring=penalty':
        'Si no aciertas, pierdes {{pointsPerTrick}} por cada baza de más o de menos.',
    },
  },
  appHandles: [
    'Las cartas por mano, el triunfo y lo que no puede pedir el repartidor',
    'Las bazas hechas y pedidas de cada uno',
    'Los premios y el marcador',
  ],
  leftToYou: ['Adivinar qué se ha quedado en el mazo', 'Regalarle a un rival una baza de más'],
  tips: [
    'El peligro está en las cartas medias. Los ases y los doses hacen lo que esperas; los nueves y los dieces, no.',
    'Si la mesa ha pedido de más, haz tus bazas pronto. Si ha pedido de menos, suelta pronto las cartas altas.',
    'Con pocas cartas, casi toda la baraja queda fuera, así que hasta un triunfo bajo suele ganar.',
    'Cuando ya tengas tus bazas, juega la carta más alta que aún pierda.',
  ],
  matchLengths: { 3: '3 cartas', 5: '5 cartas', 7: '7 cartas', 10: '10 cartas' },
  options: {
    dealerBidRestricted: {
      label: 'Prohibido cuadrar',
      description:
        'El repartidor no puede hacer que el total pedido coincida con las bazas en juego.',
    },
    handSequence: {
      label: 'Cartas por mano',
      description: 'Cómo cambia el número de cartas de una ronda a otra.',
      values: { down: 'Baja', downUp: 'Baja, sube', up: 'Sube', upDown: 'Sube, baja' },
    },
    exactBidBonus: {
      label: 'Premio por acertar',
      description: 'Lo que ganas por hacer justo las bazas que pides.',
      values: { 5: '5', 10: '10', 20: '20' },
    },
    pointsPerTrick: {
      label: 'Puntos por baza',
      description: 'Lo que vale cada baza.',
      values: { 1: '1', 2: '2', 10: '10' },
    },
    missedBidScoring: {
      label: 'Si no aciertas, te anotas',
      description: 'Con castigo, cada baza de más o de menos resta lo que vale una baza.',
      values: { tricks: 'Tus bazas', nothing: 'Nada', penalty: 'Castigo' },
    },
  },
  presets: {},
  messages: {
    upcard: 'Triunfo',
    forbiddenBidHint: 'Repartes: no puedes pedir {{value}}',
    bidsCannotTotal: 'Quien reparte no puede dejar el total pedido en {{total}}',
    overbid: 'Piden {{value}} de más',
    underbid: 'Piden {{value}} de menos',
    evenBids: 'Piden las justas',
    exactBidItem: 'Acierto',
    onlyExactBid: 'Solo acierta {{player}}',
    onlyExactBid_self: 'Solo aciertas tú',
    exactBidCount_zero: 'No acierta nadie',
    exactBidCount_other: 'Aciertan {{count}} jugadores',
  },
};
