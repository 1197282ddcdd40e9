import type { GameText } from '../../gameText';

export const cheat: GameText = {
  name: 'Mentiroso',
  tagline:
    'Juega tus cartas boca abajo, di cuáles son y cruza los dedos para que nadie las levante.',
  rules: [
    { title: 'Objetivo', body: 'Quédate sin cartas antes que nadie, con la verdad o sin ella.' },
    {
      title: 'El reparto',
      body: 'Se reparten todas las cartas, de dos barajas a partir de seis jugadores. Los palos dan igual.',
    },
    {
      title: 'Anunciar',
      body: 'En tu turno, pon de una a cuatro cartas boca abajo en el montón y anuncia su valor. El primero anuncia ases; el siguiente, doses, y así hasta los reyes, y vuelta a empezar. No puedes pasar, y las cartas no tienen por qué ser las que dices.',
    },
    {
      title: 'Decir «¡Mentira!»',
      body: 'Los demás tienen cinco segundos para acusarte, y cuenta quien lo haga primero. Entonces se levantan las cartas anunciadas. Si hay una sola falsa, quien mintió se lleva todo el montón. Si era verdad, se lo lleva quien acusó. Luego sigue el siguiente jugador, con el siguiente valor.',
    },
    {
      title: 'Las últimas cartas',
      body: 'Tus últimas cartas se pueden levantar como todas las demás. Ganas la ronda si nadie te acusa o si decías la verdad.',
    },
  ],
  customRules: {
    play: {
      claim:
        'En tu turno, pon de una a cuatro cartas boca abajo en el montón y anuncia su valor. Los anuncios van del valor más bajo al más alto, y vuelta a empezar. Las cartas no tienen por qué ser las que dices.',
      'adjacentRank=true': 'También puedes anunciar el valor anterior al último.',
      'sameRank=true': 'También puedes repetir el último valor.',
      challenge:
        'Los demás tienen cinco segundos para decir «¡Mentira!». Si hay una sola carta falsa, quien mintió se lleva todo el montón. Si era verdad, se lo lleva quien acusó.',
    },
    scoring: {
      out: 'Quien primero se queda sin cartas, sin que le descubran una mentira al hacerlo, se anota 1 punto.',
    },
  },
  appHandles: [
    'Indicar qué valor toca',
    'Contar los cinco segundos y ver quién acusa primero',
    'Levantar las cartas en duda, y solo esas',
  ],
  leftToYou: ['Mentir sin pestañear', 'Recordar quién se ha llevado qué'],
  tips: [
    'Calcula qué valores te tocarán en los próximos turnos. Guarda esas cartas y miente con el resto.',
    'Miente mientras el montón sea pequeño: si te descubren, casi no te cuesta nada.',
    'Suma las cartas anunciadas a las que tienes tú. Si salen más de las que hay en la baraja, es mentira.',
    'Levanta siempre las últimas cartas de un rival, y procura que las tuyas sean verdad.',
  ],
  matchLengths: { 1: 'Una ronda', 2: '2 victorias', 3: '3 victorias' },
  options: {
    adjacentRank: {
      label: 'Uno más o uno menos',
      description: 'También puedes anunciar el valor justo por debajo del último.',
    },
    sameRank: {
      label: 'Mismo valor',
      description: 'También puedes anunciar el mismo valor que el jugador anterior.',
    },
  },
  presets: {},
  messages: {
    nextRank: 'Tocan {{ranks}}',
    lastRank: 'Último: {{ranks}}',
    playOrBluff: 'Juega {{ranks}} o miente',
    mustBluff: 'Sin {{ranks}}: toca mentir',
    rankChoice: '{{ranks}}',
    claimRank: 'Anunciar {{ranks}}',
    claimSet_one: 'Anunciar {{article.indefinite}}{{rank}}',
    claimSet_other: 'Anunciar {{term}} {{ranks}}',
    claimBubble_one: '{{article.indefinite}}{{rank}}',
    claimBubble_other: '{{term}} {{ranks}}',
    claimed_one: '{{player}} anuncia {{article.indefinite}}{{rank}}',
    claimed_other: '{{player}} anuncia {{term}} {{ranks}}',
    claimed_self_one: 'Anuncias {{article.indefinite}}{{rank}}',
    claimed_self_other: 'Anuncias {{term}} {{ranks}}',
    isClaimTrue: '¿Crees a {{player}}?',
    heldCount_zero: 'No tienes {{ranks}}',
    heldCount_one: 'Tienes {{article.indefinite}}{{rank}}',
    heldCount_other: 'Tienes {{term}} {{ranks}}',
    winsUnlessChallenged: '¡Eran sus últimas cartas!',
    believe: 'Me lo creo',
    challenge: '¡Mentira!',
    lied: '¡{{player}} mentía! No eran {{ranks}}',
    lied_self: '¡Te han descubierto! No eran {{ranks}}',
    toldTruth: '{{player}} decía la verdad',
    toldTruth_self: 'Decías la verdad',
    pickedUp_one: '{{player}} se lleva {{count}} carta',
    pickedUp_other: '{{player}} se lleva {{count}} cartas',
    pickedUp_self_one: 'Te llevas {{count}} carta',
    pickedUp_self_other: 'Te llevas {{count}} cartas',
    wrongClaimSize: 'Elige de 1 a {{value}} cartas',
    wrongClaimedRank: 'Ese valor no toca: ahora van {{ranks}}',
    winItem: 'Sin cartas antes que nadie',
    wentOut: '{{player}} se queda sin cartas',
    wentOut_self: 'Te quedas sin cartas',
  },
};
