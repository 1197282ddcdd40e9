import type { GameText } from '../../gameText';

export const kems: GameText = {
  name: 'Kems',
  tagline: 'Junta cuatro iguales y hazle la seña a tu pareja antes de que los rivales lo noten.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Se juega por parejas, sentadas frente a frente. Uno junta cuatro cartas del mismo valor y el otro canta «¡Kems!». Gana el primer equipo que llega a la meta. Si hay empate en cabeza, se sigue jugando.',
    },
    {
      title: 'La seña',
      body: 'Antes de cada ronda, tu equipo elige en secreto un gesto que significa «tengo cuatro iguales». Si eliges uno y tu pareja otro, vale el último. Durante el juego, cualquiera puede hacer cualquier gesto, y toda la mesa lo ve.',
    },
    {
      title: 'Los cambios',
      body: 'Tienes cuatro cartas y hay otras cuatro en el centro. No hay turnos: toca una carta de tu mano y luego la que quieras del centro. Si dos jugadores quieren la misma, se la lleva el más rápido.',
    },
    {
      title: 'Cartas nuevas',
      body: 'Cuando todos han pasado, o tras diez segundos sin que ocurra nada, se retiran las cartas del centro y salen otras cuatro. Hasta entonces puedes seguir cambiando, haciendo gestos y cantando. Si se acaba el mazo, nadie puntúa y se reparte de nuevo.',
    },
    {
      title: 'Kems',
      body: 'Canta «¡Kems!» cuando creas que tu pareja tiene cuatro iguales. Si aciertas, tu equipo se anota un punto. Si no, se lo anota cada equipo rival.',
    },
    {
      title: 'Contrakems',
      body: 'Toca Contra cuando creas que un rival tiene cuatro iguales. Si alguno las tiene, tu equipo se anota un punto. Si no, se lo anota cada equipo rival.',
    },
  ],
  customRules: {
    play: {
      goal: 'Se juega por parejas. Uno junta una mano entera del mismo valor y el otro canta «¡Kems!».',
      'realLifeSignals=false':
        'Antes de cada ronda, tu equipo elige una seña secreta que significa «ya las tengo». Cualquiera puede hacer cualquier gesto, y toda la mesa lo ve.',
      swap: 'Hay cuatro cartas en el centro. No hay turnos: cambia una tuya por una de ellas cuando quieras. Cuando todos han pasado, salen otras cuatro.',
      counter: 'Toca Contra cuando creas que un rival tiene toda la mano del mismo valor.',
    },
    scoring: {
      calls:
        'Si cantas y aciertas, tu equipo se anota un punto. Si te equivocas, se lo anota cada equipo rival.',
      'doubleKems=true': 'Un Kems vale el doble si tú también lo tienes.',
    },
  },
  appHandles: [
    'Guardar en secreto la seña de tu equipo',
    'Decidir quién llegó antes a una carta',
    'Comprobar cada cante y contar los puntos',
  ],
  leftToYou: ['Vigilar a la vez a tu pareja y las cartas', 'Distinguir una seña de un señuelo'],
  tips: [
    'Haz al principio algunos gestos sin sentido, para que la seña de verdad no llame la atención.',
    'Cuando se retira una carta, ya nadie puede juntar ese valor. Cambia de plan enseguida.',
    'Fíjate en lo que toma tu pareja y déjale las cartas de ese valor.',
    'Si un rival toma tres iguales y deja de cambiar, vale la pena cantar contra.',
  ],
  matchLengths: { 1: 'Una ronda', 4: 'A 4', 7: 'A 7' },
  options: {
    doubleKems: {
      label: 'Doble Kems',
      description: 'Un Kems vale dos puntos si quien lo canta también tiene cuatro iguales.',
    },
    realLifeSignals: {
      label: 'Solo señas en persona',
      description:
        'Para jugar en la misma sala: sin gestos en la app. Los bots solo ven las cartas.',
    },
  },
  presets: {},
  messages: {
    wink: '😉',
    snooze: '💤',
    stare: '👀',
    thumb: '👍',
    kiss: '💋',
    wave: '👋',
    ownSignal: 'Seña {{term}}',
    choosingSignals: 'Los equipos eligen su seña',
    chooseSignal: 'Elige tu seña secreta',
    onlyPartnerKnows: 'Solo la sabrá {{player}}',
    partnerChose: '{{player}} propone {{term}}',
    useSignal: 'Usar {{term}}',
    chooseSwapCard: 'Cambia una carta o pasa',
    canStillAct: 'Aún puedes cambiar o cantar',
    tapCenterCard: 'Ahora toca la que quieres',
    signalPartner: '¡Cuatro iguales! Avisa a {{player}}',
    signalFullHand: '¡Todas iguales! Avisa a {{player}}',
    makeGesture: 'Hacer {{term}}',
    kems: '¡Kems!',
    counterKems: '¡Contra!',
    counterButton: 'Contra',
    passed: 'Pasa',
    partnerPassed: 'Pareja ✓',
    lastLayout: 'Son las últimas cartas',
    stockExhausted: 'Sin cartas: nuevo reparto',
    cardTaken: 'Tarde: alguien se ha llevado esa carta',
    tooManySwaps: 'No hay más cambios hasta las próximas cuatro cartas',
    tooManyGestures: 'No hay más gestos hasta las próximas cuatro cartas',
    alreadyPassed: 'Ya has pasado. Saldrán cartas cuando pasen todos',
    rightKems: '¡{{player}} canta Kems!',
    rightKems_self: '¡Cantas Kems y aciertas!',
    rightDoubleKems: '¡{{player}} canta un doble Kems!',
    rightDoubleKems_self: '¡Cantas un doble Kems!',
    wrongKems: '{{player}} canta Kems antes de tiempo',
    wrongKems_self: 'Cantas Kems antes de tiempo',
    rightCounter: '¡{{player}} descubre a {{otherPlayer}}!',
    rightCounter_self: '¡Descubres a {{otherPlayer}}!',
    rightCounter_otherSelf: '¡{{player}} te descubre!',
    wrongCounter: '{{player}} canta contra en vano',
    wrongCounter_self: 'Cantas contra en vano',
    kemsItem: 'Kems',
    counterItem: 'Contrakems',
    wrongCallItem: 'Cante equivocado',
  },
};
