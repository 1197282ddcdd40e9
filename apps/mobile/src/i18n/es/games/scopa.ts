import type { GameText } from '../../gameText';

export const scopa: GameText = {
  name: 'Scopa',
  tagline:
    'La escoba italiana: empareja, suma y barre la mesa sin perder de vista el siete de oros.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Llévate cartas de la mesa y llega a la meta antes que nadie al final de una ronda. Dos o tres juegan por su cuenta; cuatro, en dos equipos. Si al llegar a la meta hay empate en cabeza, se juega otra ronda.',
    },
    {
      title: 'El reparto',
      body: 'Se reparten tres cartas a cada uno y se ponen cuatro boca arriba en la mesa. Si tres de ellas son reyes, se reparte de nuevo. Se juega en sentido antihorario y, cuando nadie tiene cartas, se dan otras tres a cada uno.',
    },
    {
      title: 'Llevarse cartas',
      body: 'Juega una carta. Con ella te llevas otra de la mesa del mismo valor, o varias que lo sumen: as 1, sota 8, caballo 9 y rey 10. Si hay una carta igual, debes llevarte esa y no una suma. Si tu carta puede llevarse algo, es obligatorio; si no, se queda en la mesa.',
    },
    {
      title: 'Scopa',
      body: 'Si te llevas todas las cartas de la mesa, haces scopa, que vale 1 punto. Con la última carta de la ronda nunca hay scopa. Lo que queda al final es para el último que se llevó cartas.',
    },
    {
      title: 'Puntuación',
      body: 'Se anota 1 punto por tener más cartas, 1 por tener más oros (diamantes, con palos franceses), 1 por el 7 de oros, el «settebello», y 1 por la mejor setenta. Un punto empatado no es para nadie.',
    },
    {
      title: 'La setenta',
      body: 'Es la «primiera» italiana. Suma tu mejor carta de cada palo: el 7 vale 21; el 6, 18; el as, 16; el 5, 15; el 4, 14; el 3, 13; el 2, 12, y las figuras, 10. Necesitas los cuatro palos.',
    },
    {
      title: 'Scopone y Escoba',
      body: 'El Scopone es para dos equipos, con toda la baraja repartida de una vez. En la Escoba, tu carta y las que te llevas deben sumar 15, y el repartidor barre la mesa inicial si suma 15 o dos veces 15.',
    },
  ],
  customRules: {
    play: {
      deal: 'Cuando nadie tiene cartas, se reparten más mientras quede mazo. Con cuatro jugadores o más se forman dos equipos.',
      'fifteen=false':
        'Juega una carta. Con ella te llevas otra de la mesa que valga lo mismo o, si no la hay, varias que lo sumen.',
      'fifteen=true': 'Juega una carta. Te llevas las de la mesa que sumen 15 con ella.',
      capture:
        'Si tu carta puede llevarse algo, es obligatorio; si no, se queda en la mesa. Lo que queda al final es para el último que se llevó cartas.',
    },
    scoring: {
      scopa:
        'Llevarse todas las cartas de la mesa vale 1 punto, salvo con la última carta de la ronda.',
      round:
        'Se anota 1 punto por tener más cartas, 1 por tener más oros (diamantes), 1 por el 7 de oros y 1 por la mejor setenta. Un punto empatado no es para nadie.',
      primiera:
        'Para la setenta, suma tu mejor carta de cada palo: el 7 vale 21; el 6, 18; el as, 16; el 5, 15; el 4, 14; el 3, 13; el 2, 12, y las figuras, 10.',
    },
  },
  appHandles: [
    'Mostrar todo lo que puede llevarse cada carta',
    'Repartir y contar cada scopa',
    'Las cartas, los oros, el siete de oros y la setenta',
  ],
  leftToYou: ['Recordar qué sietes quedan por salir', 'No dejar una scopa servida'],
  tips: [
    'Deja cartas que sumen 11 o más y nadie podrá barrer la mesa.',
    'Los sietes deciden la setenta, y después, los seises. Llévatelos siempre que puedas y evita dejarlos en la mesa.',
    'Si tienes dos cartas iguales, deja una. Es menos probable que se la lleven, y quizá la recuperes con la otra.',
    'En la última mano, reserva una jugada para el final: lo que sobra es para el último que se lleva cartas.',
  ],
  matchLengths: { 5: 'A 5', 11: 'A 11', 16: 'A 16', 21: 'A 21' },
  options: {
    deal: {
      label: 'Cartas en la mano',
      description:
        'Con nueve o diez es Scopone, para cuatro jugadores. Con diez, la mesa empieza vacía.',
      values: { three: 'Tres', nine: 'Nueve', ten: 'Diez' },
    },
    napola: {
      label: 'Napola',
      description:
        'El as, el 2 y el 3 de oros (diamantes) valen 3, más 1 por cada carta que siga la escalera.',
    },
    aceTakesAll: {
      label: 'El as se lo lleva todo',
      description: 'Un as limpia la mesa, sin hacer scopa, salvo que haya otro as en ella.',
    },
    fifteen: {
      label: 'Sumar 15',
      description: 'Tu carta y las que te llevas deben sumar 15, como en la Escoba.',
    },
  },
  presets: { scopone: 'Scopone', scientifico: 'Scopone científico', escoba: 'Escoba' },
  messages: {
    cardsToDeal_one: '{{count}} por repartir',
    cardsToDeal_other: '{{count}} por repartir',
    lastHand: 'Última mano',
    scopone: 'Scopone',
    scopaCount_one: '{{count}} scopa',
    scopaCount_other: '{{count}} scopas',
    escobaCount_one: '{{count}} escoba',
    escobaCount_other: '{{count}} escobas',
    matchOrAddUp: 'Iguala una carta o una suma',
    makeFifteen: 'Suma 15 con la mesa',
    layDownCard: 'Deja una carta',
    capturesNothing: 'Nada suma {{total}}',
    confirmCapture_one: 'Llévate la carta marcada',
    confirmCapture_other: 'Llévate las cartas marcadas',
    chooseCapture: 'Elige qué te llevas',
    take: 'Recoger',
    layDown: 'Dejarla',
    scopaCall: '¡Scopa!',
    escobaCall: '¡Escoba!',
    laidDown: '{{player}} deja {{article.definite}}{{card}}',
    laidDown_self: 'Dejas {{article.definite}}{{card}}',
    captured_one: '{{player}} se lleva {{article.definite}}{{card}}',
    captured_other: '{{player}} se lleva {{count}} cartas',
    captured_self_one: 'Te llevas {{article.definite}}{{card}}',
    captured_self_other: 'Te llevas {{count}} cartas',
    swept: '{{player}} barre la mesa',
    swept_self: 'Barres la mesa',
    dealerSwept_one: '{{player}} reparte 15: +1',
    dealerSwept_other: '{{player}} reparte {{count}} × 15: +{{count}}',
    dealerSwept_self_one: 'Repartes 15: +1',
    dealerSwept_self_other: 'Repartes {{count}} × 15: +{{count}}',
    tookRemainingCards: '{{player}} se lleva el resto',
    tookRemainingCards_self: 'Te llevas el resto',
    newHands: 'Cartas nuevas para todos',
    kingsRedeal: 'Demasiados reyes: nuevo reparto',
    mustCapture: 'Con {{article.definite}}{{card}} debes llevarte algo: elige qué',
    mustTakeSingleCard: 'Llévate la carta igual, no una suma',
    wrongCaptureTotal: 'Las cartas que te llevas deben sumar {{total}}',
    cardNotOnTable: 'Esa carta no está en la mesa',
    aceMustTakeAll: 'El as se lleva todas las cartas de la mesa',
    cards: 'Cartas',
    primiera: 'Setenta',
    majorityItem: '{{term}}: {{value}} a {{total}}',
    tiedItem: '{{term}}: empate a {{value}}',
    settebelloItem: 'Siete de oros',
    scopeItem: 'Scopas',
    escobasItem: 'Escobas',
    napolaItem: 'Napola',
    evenRound: 'Ronda empatada',
    winsRound: '{{player}} gana la ronda',
    winsRound_self: 'Ganas la ronda',
    teamWinsRound: 'El equipo de {{player}} gana la ronda',
    teamWinsRound_self: 'Tu equipo gana la ronda',
  },
};
