import type { GameText } from '../../gameText';
import {
  BELOTE_CARD_RULES,
  BELOTE_MESSAGES,
  BELOTE_PLAY_PARAGRAPHS,
  BELOTE_SCORING_PARAGRAPHS,
  UNDERTRUMP_OPTION,
} from './beloteFamily';

export const coinche: GameText = {
  name: 'Coinche',
  tagline:
    'La belote con subasta: promete los puntos, elige el triunfo y a ver quién se atreve a doblar.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Dos equipos pujan por elegir el triunfo y luego intentan hacer los puntos prometidos. Gana el primer equipo que llega a la meta; si llegan los dos, el que tenga más puntos.',
    },
    {
      title: 'La subasta',
      body: 'Se reparten ocho cartas a cada uno. Por turnos, pasa o puja con un triunfo y un número de puntos, de 80 a 160 y de diez en diez. Cada puja debe superar la anterior, y la más alta es el capote, la promesa de hacer todas las bazas. Puedes pujar aunque hayas pasado. La subasta termina cuando tres jugadores pasan tras una puja; si nadie puja, reparte el siguiente.',
    },
    {
      title: 'Doblar y redoblar',
      body: 'En tu turno puedes doblar la puja de un rival: es la «coinche», que cierra la subasta y duplica lo que está en juego. Cualquiera de los dos jugadores del otro equipo puede redoblar, la «surcoinche», y lo multiplica por cuatro.',
    },
    ...BELOTE_CARD_RULES,
    {
      title: 'Puntuación',
      body: 'Los tomadores deben llegar a su puja y sumar más que la defensa. Si lo logran, añaden la puja a sus puntos, y la defensa se anota los suyos. Si no, la defensa se anota los 162 y la puja. La puja de capote vale 250. Si se ha doblado, los ganadores se anotan todas las bazas y el doble de la puja.',
    },
    {
      title: 'Sin triunfo y todo triunfo',
      body: 'Con esta regla de la casa hay dos contratos más, en los que ningún palo falla a otro. En sin triunfo (ST), los ases valen 19 y no hay belote. En todo triunfo (TT), todos los palos se ordenan como el triunfo, debes superar en el palo de salida si puedes y puede haber belote en cada palo: jota 14, nueve 9, as 6, diez 5, rey 3 y reina 1.',
    },
  ],
  customRules: {
    play: {
      auction:
        'Tu pareja es quien se sienta enfrente. Por turnos, pasa o puja de {{minBid}} a {{maxBid}} puntos, o un capote: todas las bazas. La subasta termina cuando tres jugadores pasan tras una puja; si nadie puja, reparte el siguiente.',
      'trump=variable': 'Cada puja indica el triunfo.',
      coinche:
        'Puedes doblar la puja de un rival, lo que cierra la subasta y duplica lo que está en juego. Si redoblan, se duplica otra vez.',
      ...BELOTE_PLAY_PARAGRAPHS,
    },
    scoring: {
      ...BELOTE_SCORING_PARAGRAPHS,
      contract:
        'Los tomadores deben llegar a su puja y sumar más que la defensa. La puja de capote vale {{capotBid}}.',
      'scoringMethod=bidAndCards':
        'Si lo logran, añaden la puja a sus puntos. Si no, la defensa se anota todas las bazas y la puja.',
      'scoringMethod=bidOnly': 'El equipo que gana la ronda se anota la puja, y nada más.',
      'scoringMethod=cardsOnly':
        'Si lo logran, cada equipo se anota sus puntos. Si no, la defensa se anota todas las bazas.',
      'trump=none': 'Sin triunfo, el as vale 8 más.',
      'noTrumpAndAllTrump=true':
        'También puedes pujar a sin triunfo, donde el as vale 8 más, o a todo triunfo, donde las jotas y los nueves suben en todos los palos y las demás cartas con puntos bajan.',
    },
  },
  appHandles: [
    'La subasta, con doblos y redoblos',
    'Indicar cuándo debes fallar y con qué triunfo',
    'Cantar belote y rebelote',
    'Contar los puntos y comprobar el contrato',
  ],
  leftToYou: ['Interpretar las pujas de tu pareja', 'Contar los triunfos', 'Elegir cuándo doblar'],
  tips: [
    'Abre con 80 si tienes tres triunfos con la jota y un as de otro palo, y con 90 si además tienes el nueve.',
    'Sube 20 la puja de tu pareja si tienes la jota de triunfo, y 10 por el nueve o por un as de otro palo. Los bots hacen lo mismo.',
    'Dobla con triunfos, no solo con ases. Un as no vale nada si te lo fallan.',
    'Si el contrato es de tu pareja, arrastra para ayudarle a sacar los triunfos rivales.',
  ],
  matchLengths: { 300: 'A 300', 1000: 'A 1000', 2000: 'A 2000', 3000: 'A 3000' },
  options: {
    scoringMethod: {
      label: 'Puntuación',
      description:
        'Se anota la puja, las cartas ganadas o ambas. Si solo cuentan las cartas, doblar las duplica.',
      values: { bidAndCards: 'Ambas', bidOnly: 'Solo puja', cardsOnly: 'Solo cartas' },
    },
    noTrumpAndAllTrump: {
      label: 'Sin triunfo y todo triunfo',
      description: 'Dos contratos más, aparte de los cuatro palos.',
    },
    mustUndertrump: UNDERTRUMP_OPTION,
  },
  presets: {},
  messages: {
    ...BELOTE_MESSAGES,
    noTrump: 'ST',
    allTrump: 'TT',
    trumpChoice: '{{term}}',
    capot: 'Capote',
    coinche: 'Doblo',
    surcoinche: 'Redoblo',
    pointBid: '{{value}} {{term}}',
    capotBid: 'Capote {{term}}',
    pointStatus: '{{term}} {{value}}',
    capotStatus: '{{term}} capote',
    multiplier: '×{{value}}',
    placeBid: 'Pujar {{value}} {{term}}',
    openQuestion: '¿Abres la subasta?',
    openInstruction: 'Elige los puntos y el triunfo',
    raiseQuestion: '¿Subes la puja?',
    highestBid: '{{player}} puja {{value}} {{term}}',
    highestBid_self: 'Tu puja: {{value}} {{term}}',
    coincheQuestion: '¿Doblas el capote?',
    coincheInstruction: 'Duplica la apuesta',
    surcoincheQuestion: '¡Han doblado! ¿Redoblas?',
    surcoincheInstruction: 'Vuelve a duplicar la apuesta',
    playsContract: '{{player}} juega {{value}} {{term}}',
    playsContract_self: 'Juegas {{value}} {{term}}',
    playsCapot: '{{player}} juega capote {{term}}',
    playsCapot_self: 'Juegas capote {{term}}',
    bidTooLow: 'Puja al menos {{value}}',
    biddingClosed: 'Ya no se puede pujar más alto',
    cannotCoincheOwnBid: 'No puedes doblar a tu propio equipo',
    bidItem: 'Contrato: {{value}} {{term}}',
    capotBidItem: 'Contrato: capote {{term}}',
    doubleItem: '{{term}} ×{{value}}',
    failedCoincheItem: 'Doblo fallido',
    madeContract: '{{player}} puja {{total}} y hace {{value}}',
    madeContract_self: 'Pujas {{total}} y haces {{value}}',
    failedContract: '{{player}} puja {{total}} y se queda en {{value}}',
    failedContract_self: 'Pujas {{total}} y te quedas en {{value}}',
    failedMajority: '{{player}} no supera a la defensa: {{value}} a {{total}}',
    failedMajority_self: 'No superas a la defensa: {{value}} a {{total}}',
    madeCapot: '¡{{player}} anuncia capote y lo cumple!',
    madeCapot_self: '¡Anuncias capote y lo cumples!',
    failedCapot: '{{player}} anuncia capote, pero pierde una baza',
    failedCapot_self: 'Anuncias capote, pero pierdes una baza',
  },
};
