import type { GameText } from '../../gameText';

export const ginRummy: GameText = {
  name: 'Gin Rummy',
  tagline: 'Liga tus cartas en secreto y cierra pronto, o aguanta hasta hacer gin.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Liga tus diez cartas en combinaciones: grupos de tres o cuatro del mismo valor y escaleras de tres o más del mismo palo. El as es la carta más baja. Las cartas sueltas suman puntos: 10 la jota, la reina y el rey, 1 el as y su número las demás.',
    },
    {
      title: 'La primera carta',
      body: 'Se descubre una carta. Puede tomarla quien no ha repartido y, si no la quiere, el repartidor. Si pasan los dos, el primero roba del mazo.',
    },
    {
      title: 'Tu turno',
      body: 'Roba del mazo o toma el último descarte, y luego descarta una carta. No puedes descartar la que acabas de tomar de los descartes.',
    },
    {
      title: 'Cerrar',
      body: 'Si tras descartar tus cartas sueltas suman 10 o menos, puedes cerrar y mostrar tu mano. Tu rival coloca las cartas que encajen en tus combinaciones, y te anotas la diferencia entre las sueltas de ambos.',
    },
    {
      title: 'Contracierre',
      body: 'Si las cartas sueltas de tu rival no suman más que las tuyas, se anota la diferencia y un premio de 25.',
    },
    {
      title: 'Gin',
      body: 'Si cierras sin cartas sueltas, te anotas 25 más todas las sueltas de tu rival. Contra un gin no se pueden colocar cartas ni hay contracierre.',
    },
    {
      title: 'El final',
      body: 'Si un turno acaba con dos cartas en el mazo y nadie ha cerrado, vuelve a repartir el mismo jugador. Gana quien llega primero a la meta.',
    },
  ],
  customRules: {
    play: {
      melds:
        'Liga tu mano en grupos de tres o cuatro cartas del mismo valor y distinto palo, y en escaleras de tres o más del mismo palo. Cada combinación admite un comodín. Las cartas que sobran son tus sueltas.',
      turn: 'Roba del mazo o toma el último descarte, y luego descarta otra carta. Si un turno acaba con dos cartas en el mazo, el reparto se anula.',
      'oklahoma=false':
        'Puedes cerrar si tras descartar tus cartas sueltas suman {{knockLimit}} o menos.',
      'oklahoma=true':
        'Puedes cerrar si tus cartas sueltas no suman más que la primera carta descubierta. Si fue un as, solo vale el gin.',
      layOff:
        'Después, tu rival coloca las cartas que encajen en tus combinaciones, salvo que tengas gin: ninguna carta suelta.',
    },
    scoring: {
      knock:
        'Quien suma menos en cartas sueltas se anota la diferencia. Si quien cerró no suma menos, hay contracierre.',
      'classicBonuses=false': 'El gin y el contracierre dan 25 puntos más cada uno.',
      'classicBonuses=true': 'El gin da 20 puntos más, y el contracierre, 10.',
    },
  },
  appHandles: [
    'Agrupar tus mejores combinaciones mientras juegas',
    'Sumar tus cartas sueltas',
    'Encontrar y puntuar cada carta que se puede colocar',
  ],
  leftToYou: ['Cerrar ya o esperar al gin', 'Recordar qué ha tomado tu rival'],
  tips: [
    'Cierra pronto. En los primeros turnos, tu rival aún tiene cartas altas.',
    'Toma un descarte solo si completa una combinación o te permite cerrar.',
    'Si tu rival ha descartado un valor, suele ser seguro soltar otro igual.',
    'Dos cartas altas que esperan a la tercera cuestan 20. Suéltalas antes de la mitad del mazo.',
  ],
  matchLengths: { 1: 'Una ronda', 50: 'A 50', 100: 'A 100', 150: 'A 150' },
  options: {
    oklahoma: {
      label: 'Oklahoma',
      description:
        'La primera carta descubierta fija el límite para cerrar. Con un as solo vale el gin, y con una pica la ronda cuenta doble.',
    },
    bigGin: {
      label: 'Gran gin',
      description: 'Liga las once cartas, sin descartar, y llévate un premio de 31.',
    },
    classicBonuses: {
      label: 'Premios clásicos',
      description: 'El gin da 20 y el contracierre 10, en vez de 25 cada uno.',
    },
  },
  presets: { oklahoma: 'Oklahoma' },
  messages: {
    deadwood: 'Sueltas: {{value}}',
    knockLimit: 'Cierre con {{value}}',
    knockLimitDoubled: 'Cierre con {{value}} · ×2',
    ginOnly: 'Solo gin',
    ginOnlyDoubled: 'Solo gin · ×2',
    upcardQuestion: '¿Tomas la primera carta?',
    upcardHint: 'Si la tomas, descartas otra',
    drawFromStock: 'Roba del mazo',
    chooseDiscard: 'Elige qué carta descartar',
    knockOrDiscard: 'Cierra o sigue jugando',
    layOffCards: 'Coloca cartas en sus combinaciones',
    nothingToLayOff: 'Nada que convenga colocar',
    knockWith: 'Cierro con {{value}}',
    showHand: 'Mostrar tu mano',
    layOffAndShow_one: 'Colocar 1 carta y mostrar',
    layOffAndShow_other: 'Colocar {{count}} cartas y mostrar',
    takeUpcardOrPass: 'Toma la carta descubierta o pasa',
    upcardRefused: 'Nadie ha querido esa carta: roba del mazo',
    tooMuchDeadwood: 'Tus sueltas sumarían {{value}}. Necesitas {{total}} o menos',
    ginRequired: 'La primera carta fue un as: solo vale el gin',
    notBigGin: 'Para el gran gin debes ligar todas tus cartas',
    fitsNoMeld: 'Esa carta no encaja en sus combinaciones',
    knockCall: '¡Cierro!',
    ginCall: '¡Gin!',
    bigGinCall: '¡Gran gin!',
    refusedUpcard: '{{player}} pasa',
    refusedUpcard_self: 'Pasas',
    knocked: '{{player}} cierra con {{value}}',
    knocked_self: 'Cierras con {{value}}',
    knockHeadline: '{{player}} cierra y gana',
    knockHeadline_self: 'Cierras y ganas',
    ginHeadline: '¡{{player}} hace gin!',
    ginHeadline_self: '¡Haces gin!',
    bigGinHeadline: '¡{{player}} hace gran gin!',
    bigGinHeadline_self: '¡Haces gran gin!',
    undercutHeadline: '¡Contracierre de {{player}}!',
    undercutHeadline_self: '¡Ganas por contracierre!',
    voidDeal: 'Quedan dos cartas y nadie cierra: nuevo reparto',
    deadwoodItem: 'Sueltas de {{player}}',
    deadwoodItem_self: 'Tus sueltas',
    ginItem: 'Premio por gin',
    bigGinItem: 'Premio por gran gin',
    undercutItem: 'Premio por contracierre',
    doubledItem: 'Doble por la pica descubierta',
  },
};
