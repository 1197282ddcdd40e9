import type { GameText } from '../../gameText';

export const crazyEights: GameText = {
  name: 'Ocho loco',
  tagline: 'Sigue el palo o el valor, y guárdate un ocho para cuando más duela.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Quédate sin cartas antes que nadie. Las que te queden en la mano cuentan en tu contra. Cuando alguien llega al límite, gana quien tiene menos puntos.',
    },
    {
      title: 'El reparto',
      body: 'Se reparten cinco cartas a cada uno, o siete si juegan dos. A partir de seis jugadores se usan dos barajas. Se descubre una carta para empezar el montón; si es especial, se cubre con la siguiente.',
    },
    {
      title: 'Tu turno',
      body: 'Juega una carta del mismo palo o valor que la última del montón. Si no puedes o no quieres, roba una carta y termina tu turno.',
    },
    {
      title: 'El ocho es comodín',
      body: 'Juega un ocho sobre cualquier carta y pide un palo. El siguiente debe jugar ese palo u otro ocho.',
    },
    {
      title: 'Si se acaba el mazo',
      body: 'Se baraja el montón, salvo la carta de arriba, para formar otro mazo. Si no queda nada que robar, puedes pasar; si todos pasan, la ronda se bloquea y cuentan todas las manos.',
    },
    {
      title: 'Puntuación',
      body: 'Un ocho cuesta 50 puntos; una jota, una reina o un rey, 10; un as, 1, y las demás cartas, su número.',
    },
    {
      title: 'Cartas especiales',
      body: 'Con las reglas de la casa, un dos hace que el siguiente robe dos cartas y pierda el turno, salvo que juegue otro dos y pase el castigo acumulado. La reina salta al siguiente, el as cambia el sentido y el diez te deja repetir. Entre dos, cambiar el sentido equivale a saltar. Tu última carta no tiene efecto.',
    },
    {
      title: 'Mau-Mau',
      body: 'Cinco cartas para cada uno, de una baraja de 32. Las jotas son comodines, los sietes hacen robar dos y los ochos saltan; los nueves pueden cambiar el sentido, y los ases, dar otro turno. La jota cuesta 20; el as, 11; el rey, 4, y la reina, 3. A partir de cinco jugadores se usan dos barajas.',
    },
    {
      title: 'Huit américain',
      body: 'Ocho cartas para cada uno. Los ochos son comodines, los doses hacen robar dos, los sietes saltan, las jotas cambian el sentido y los dieces dan otro turno. El ocho cuesta 32, y el as, 20. A partir de cinco jugadores se usan dos barajas.',
    },
  ],
  customRules: {
    play: {
      turn: 'Juega una carta del mismo palo o valor que la última del montón. Un comodín se juega sobre cualquier carta y te deja pedir palo.',
      'cardSet=american': 'Los ochos son comodines.',
      'cardSet=german': 'Las jotas son comodines.',
      'cardSet=french': 'Los ochos son comodines.',
      'drawRule=drawOne': 'Si no puedes o no quieres jugar, roba una carta y termina tu turno.',
      'drawRule=playDrawn':
        'Si no puedes o no quieres jugar, roba una carta. Si sirve, puedes jugarla.',
      'drawRule=untilPlayable':
        'Si no puedes o no quieres jugar, roba hasta que salga una carta que sirva, y entonces juega.',
      stock:
        'Cuando se acaba el mazo, se baraja el montón para formar otro. Si no hay nada que robar y todos pasan, la ronda se bloquea.',
    },
    scoring: {
      cards:
        'Cuando alguien juega su última carta, las que te queden en la mano cuentan en tu contra.',
    },
  },
  appHandles: [
    'Mostrarte qué cartas puedes jugar',
    'Cantar «última carta» por ti',
    'Aplicar los castigos, rehacer el mazo y contar los puntos',
  ],
  leftToYou: ['Elegir el momento de soltar un ocho', 'Fijarte en qué palo hace robar a cada uno'],
  tips: [
    'Guarda un ocho para un apuro, pero suéltalo si alguien está a punto de acabar. Cuesta 50.',
    'Repite el valor para cambiar al palo del que tengas más cartas.',
    'Cuando alguien robe, recuerda el palo e insiste en él.',
    'Si puedes elegir, juega primero tu carta más alta.',
  ],
  matchLengths: { 1: 'Una ronda', 100: 'A 100', 200: 'A 200' },
  options: {
    cardSet: {
      label: 'Versión',
      description: 'Determina la baraja, el reparto y las cartas especiales.',
      values: { american: 'Americana', german: 'Alemana', french: 'Francesa' },
    },
    drawRule: {
      label: 'Robo',
      description: 'Robar una y parar, robar una y jugarla si sirve, o robar hasta que una sirva.',
      values: { drawOne: 'Una', playDrawn: 'Una y jugar', untilPlayable: 'Hasta poder' },
    },
    drawTwo: {
      label: 'Roba dos',
      description:
        'Un dos (en la alemana, un siete) obliga al siguiente a robar dos o a jugar otro igual.',
    },
    skip: {
      label: 'Salto',
      description:
        'Una reina (en la alemana, un ocho; en la francesa, un siete) salta al siguiente.',
    },
    reverse: {
      label: 'Cambio de sentido',
      description:
        'Un as (en la alemana, un nueve; en la francesa, una jota) cambia el sentido del juego.',
    },
    playAgain: {
      label: 'Repetir turno',
      description: 'Un diez (en la alemana, un as) te da otro turno.',
    },
  },
  presets: { mauMau: 'Mau-Mau', huitAmericain: 'Huit américain' },
  messages: {
    activeSuit: 'Va a {{suitIcon}}',
    pendingDraw: 'Roba {{value}}',
    wildRank: 'Comodín: {{ranks}}',
    playsClockwise: 'Sentido horario',
    playsCounterClockwise: 'Sentido antihorario',
    matchSuitOrRank: 'Juega {{ranks}} o {{suit}}',
    matchNamedSuit: 'Juega {{suit}} o un comodín',
    stackOrDraw: 'Juega {{article.another}}{{rank}} o roba {{value}}',
    noMatchDraw: 'Ninguna sirve: roba',
    noMatchPass: 'Ninguna sirve: pasa',
    playDrawnCard: 'Puedes jugar la carta robada',
    drawnCardUnplayable: 'La carta robada no sirve',
    whichSuit: '¿Qué palo pides?',
    nextPlayerFollows: 'El siguiente deberá jugarlo',
    drawPenalty: 'Robar {{value}} cartas',
    drawToMatch: 'Robar hasta poder',
    keepCard: 'Me la quedo',
    onlyDrawnCard: 'Ahora solo puedes jugar la carta robada',
    mustNameSuit: 'Pide un palo para tu comodín',
    nothingToDraw: 'No queda nada que robar',
    mustPlayOrDraw: 'Juega una carta o roba',
    mustPlayAfterDraw: 'Tienes una carta que sirve: juégala',
    namedSuit: '{{player}} pide {{suitIcon}} {{suit}}',
    namedSuit_self: 'Pides {{suitIcon}} {{suit}}',
    drewCards_one: '{{player}} roba una carta',
    drewCards_other: '{{player}} roba {{count}} cartas',
    drewCards_self_one: 'Robas una carta',
    drewCards_self_other: 'Robas {{count}} cartas',
    passedTurn: '{{player}} pasa',
    passedTurn_self: 'Pasas',
    missesTurn: '{{player}} pierde el turno',
    missesTurn_self: 'Pierdes el turno',
    reversedPlay: '{{player}} cambia el sentido',
    reversedPlay_self: 'Cambias el sentido',
    playsAgain: '{{player}} repite turno',
    playsAgain_self: 'Repites turno',
    americanLastCard: '¡Última!',
    germanLastCard: '¡Mau!',
    frenchLastCard: '¡Carta!',
    blocked: 'Todos pasan: ronda bloqueada',
  },
};
