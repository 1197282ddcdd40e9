import type { GameText } from '../../gameText';

export const hearts: GameText = {
  name: 'Corazones',
  tagline: 'Esquiva los corazones y la reina de picas, o llévatelos todos y que paguen los demás.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Suma lo menos posible. Cada corazón que te llevas cuesta 1 punto, y la reina de picas, 13. Cuando alguien llega al límite, gana quien tiene menos puntos. Si hay empate en cabeza, se juega otra ronda.',
    },
    {
      title: 'El reparto',
      body: 'Se reparte toda la baraja, y el as es la carta más alta. Con tres jugadores se quita el 2 de diamantes; con cinco, también el 2 de tréboles.',
    },
    {
      title: 'Pasar cartas',
      body: 'Antes de jugar, todos pasan tres cartas: a la izquierda en la primera ronda, luego a la derecha, luego enfrente, y en la siguiente no se pasan. Con tres o cinco jugadores no se pasa enfrente.',
    },
    {
      title: 'Las bazas',
      body: 'Sale el trébol más bajo. Debes asistir al palo si puedes; si no, juega cualquier carta. Gana la baza la carta más alta del palo de salida, y quien la gana sale en la siguiente. No hay triunfo.',
    },
    {
      title: 'Abrir corazones',
      body: 'No puedes jugar corazones ni la reina de picas en la primera baza, ni salir de corazones hasta que se haya jugado alguno, salvo que no tengas otra cosa.',
    },
    {
      title: 'Alcanzar la luna',
      body: 'Si te llevas todos los corazones y la reina de picas, tú te anotas 0, y cada uno de los demás, 26.',
    },
  ],
  customRules: {
    play: {
      'noPassing=false':
        'Antes de jugar, todos pasan tres cartas: a la izquierda en la primera ronda, luego a la derecha, luego enfrente si hay alguien, y en la siguiente no se pasan.',
      tricks:
        'Sale el trébol más bajo. Debes asistir al palo si puedes; si no, juega cualquier carta. Gana la baza el triunfo más alto o, si no hay, la carta más alta del palo de salida. Quien la gana sale en la siguiente.',
      breaking:
        'No puedes salir de corazones hasta que se haya jugado alguno, salvo que no tengas otra cosa.',
      'queenBreaksHearts=true': 'Jugar la reina de picas también abre los corazones.',
    },
    scoring: {
      cards: 'Te anotas los puntos de las cartas de tus bazas.',
      'pointsOnFirstTrick=false':
        'No puedes jugar una carta de castigo en la primera baza, salvo que no tengas otra.',
      'moonSubtracts=false':
        'Si te llevas todas las cartas de castigo, alcanzas la luna: se las anotan los demás en tu lugar.',
      'moonSubtracts=true':
        'Si te llevas todas las cartas de castigo, alcanzas la luna: se restan de tus puntos.',
    },
  },
  appHandles: [
    'Repartir y pasar las tres cartas',
    'Indicar cuándo asistir y si puedes salir de corazones',
    'Los turnos, las bazas y el marcador',
  ],
  leftToYou: ['Recordar a quién le falta cada palo', 'Ver a tiempo quién apunta a la luna'],
  tips: [
    'Pasa el as y el rey de picas, salvo que tengas al menos tres picas bajas que los protejan.',
    'Pasa un palo corto. Cuando no te quede, cada salida de ese palo te deja soltar una carta mala.',
    'Si no tienes la reina, el as ni el rey de picas, sal con picas bajas hasta que caiga la reina.',
    'Si alguien se ha llevado todos los puntos hasta ahora, llévate tú un corazón. Un punto sale más barato que 26.',
  ],
  matchLengths: { 25: 'A 25', 50: 'A 50', 100: 'A 100' },
  options: {
    jackOfDiamonds: {
      label: 'Jota de diamantes',
      description: 'Quien se la lleva se resta 10 puntos.',
    },
    queenBreaksHearts: {
      label: 'La reina abre corazones',
      description: 'Se puede salir de corazones en cuanto cae la reina de picas.',
    },
    pointsOnFirstTrick: {
      label: 'Puntos en la primera baza',
      description: 'Los corazones y la reina se pueden soltar en la primera baza.',
    },
    moonSubtracts: {
      label: 'La luna resta',
      description: 'Quien la alcanza se resta 26, y los demás no suman nada.',
    },
    noPassing: {
      label: 'Sin pasar cartas',
      description: 'Juegas siempre con la mano que te toca.',
    },
  },
  presets: { omnibus: 'Ómnibus' },
  messages: {
    left: 'a la izquierda',
    right: 'a la derecha',
    across: 'enfrente',
    passing: 'Van {{term}}',
    choosePassCards: 'Elige {{count}} cartas para {{player}}',
    passCards: 'Pasar {{term}}',
    leadOpeningCard: 'Sal con {{article.definite}}{{card}}',
    heartsNotBroken: 'No puedes salir de corazones hasta que se juegue uno',
    mustLeadLowestClub: 'La ronda empieza con {{article.definite}}{{card}}',
    noPointsOnFirstTrick: 'Sin cartas de castigo en la primera baza',
    heartsItem: 'Corazones',
    queenItem: 'Reina de picas',
    jackItem: 'Jota de diamantes',
    penaltyCardsItem: 'Otras cartas de castigo',
    bonusCardsItem: 'Cartas con premio',
    moonItem: 'Alcanzar la luna',
    shotTheMoon: '¡{{player}} alcanza la luna!',
    shotTheMoon_self: '¡Alcanzas la luna!',
  },
};
