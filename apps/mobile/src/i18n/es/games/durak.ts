import type { GameText } from '../../gameText';

export const durak: GameText = {
  name: 'Durak',
  tagline: 'Ataca, defiéndete y echa más leña. El último que se queda con cartas es el tonto.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Quédate sin cartas una vez agotado el mazo. El último que conserva alguna es el durak, el tonto, y recibe un punto de castigo. Si los dos últimos acaban a la vez, hay empate. Gana quien tiene menos puntos.',
    },
    {
      title: 'El reparto',
      body: 'La baraja tiene 36 cartas, del seis al as. Se reparten seis a cada uno, y la carta que queda bajo el mazo marca el triunfo. Ataca primero quien tiene el triunfo más bajo. En las rondas siguientes reparte el durak y ataca primero el jugador de su izquierda.',
    },
    {
      title: 'Ataque y defensa',
      body: 'Ataca al jugador de tu izquierda con una carta, o con varias del mismo valor. Debe matar cada una con otra más alta del mismo palo o con un triunfo. A un triunfo solo lo mata otro más alto.',
    },
    {
      title: 'Añadir cartas',
      body: 'El atacante, y después los demás, pueden añadir cartas de cualquier valor que ya esté en la mesa. Un ataque tiene seis cartas como máximo, y nunca más de las que tenía el defensor al empezar.',
    },
    {
      title: 'Fin del ataque',
      body: 'Si matas todas las cartas, se descartan y atacas tú. Si no puedes o no quieres, los demás aún pueden añadir alguna; luego las recoges todas y pierdes tu turno de ataque.',
    },
    {
      title: 'El robo',
      body: 'Tras cada ataque, todos roban hasta volver a tener seis cartas: primero el atacante y al final el defensor. El triunfo descubierto es la última carta que se roba.',
    },
  ],
  customRules: {
    play: {
      'trump=variable': 'La carta que queda bajo el mazo marca el triunfo.',
      attack:
        'Ataca al siguiente jugador con una carta, o con varias del mismo valor. Debe matar cada una con otra más alta del mismo palo o con un triunfo.',
      throwIn:
        'Los demás pueden añadir cartas de cualquier valor que ya esté en la mesa, hasta seis en total y nunca más de las que tenía el defensor.',
      'transfer=true':
        'Antes de matar ninguna carta, el defensor puede añadir otra del mismo valor y desviar el ataque al siguiente.',
      end: 'Si matas todas las cartas, se descartan y atacas tú. Si no, las recoges todas y pierdes el turno. Después, todos roban hasta completar su mano mientras quede mazo.',
    },
    scoring: {
      durak: 'El último que se queda con cartas es el durak y recibe un punto de castigo.',
    },
  },
  appHandles: [
    'Indicar con qué cartas puedes matar o añadir',
    'El límite de seis cartas y quién puede añadir',
    'Robar por orden hasta tener seis',
  ],
  leftToYou: [
    'Recordar qué triunfos han salido',
    'Saber cuándo sale más barato recoger que defenderse',
  ],
  tips: [
    'Ataca con cartas bajas mientras quede mazo, y guarda los triunfos para el final.',
    'Defiéndete con un valor que ya esté en la mesa: así nadie tendrá nada nuevo que añadir.',
    'Al principio, recoger una carta baja puede ser mejor que gastar un triunfo alto.',
    'Junta parejas. Un ataque con dos o tres cartas iguales es difícil de parar.',
  ],
  matchLengths: { 1: 'Una ronda', 3: '3 rondas', 5: '5 rondas' },
  options: {
    transfer: {
      label: 'Desviar el ataque',
      description:
        'Antes de matar ninguna carta, añade otra del mismo valor para pasarle el ataque al siguiente.',
    },
    fullDeck: {
      label: '52 cartas',
      description: 'Añade del dos al cinco, para rondas más largas.',
    },
  },
  presets: {},
  messages: {
    attacker: 'Ataca',
    defender: 'Defiende',
    safe: 'A salvo',
    durak: 'Durak',
    hasLowestTrump: '{{player}} tiene el triunfo más bajo',
    hasLowestTrump_self: 'Tienes el triunfo más bajo',
    attacks: '{{player}} ataca a {{otherPlayer}}',
    attacks_self: 'Atacas a {{otherPlayer}}',
    attacks_otherSelf: '{{player}} te ataca',
    takesCards: '{{player}} va a recoger',
    takesCards_self: 'Vas a recoger',
    tookCards_one: '{{player}} recoge {{count}} carta',
    tookCards_other: '{{player}} recoge {{count}} cartas',
    tookCards_self_one: 'Recoges {{count}} carta',
    tookCards_self_other: 'Recoges {{count}} cartas',
    beatOff: '{{player}} rechaza el ataque',
    beatOff_self: 'Rechazas el ataque',
    attackPlayer: 'Ataca a {{player}}',
    attack: 'Atacar',
    attackWithSet_one: 'Atacar con {{article.definite}}{{rank}}',
    attackWithSet_other: 'Atacar con {{term}} {{ranks}}',
    beatOrTake_one: 'Mata {{article.definite}}{{rank}} o recoge',
    beatOrTake_other: 'Mata las {{count}} cartas o recoge',
    cannotBeat_one: 'No puedes matar {{article.definite}}{{rank}}',
    cannotBeat_other: 'No puedes matar estas cartas',
    take: 'Recoger',
    taking: 'Recoge',
    beat: 'Matar',
    throwCard: 'Añadir',
    takeCall: 'Recojo',
    transferWith: 'Desviar',
    transferCall: '¡Desvío!',
    throwIn: '¿Añades una del mismo valor?',
    nothingToThrow: 'No tienes nada que añadir',
    done: 'Listo',
    mustAttack: 'Te toca atacar: no puedes pasar',
    chooseCardFirst: 'Primero elige una carta',
    rankNotOnTable: 'Solo puedes añadir un valor que esté en la mesa',
    attackTooLarge_one: 'En este ataque solo cabe una carta más',
    attackTooLarge_other: 'En este ataque solo caben {{count}} cartas más',
    needsHigherCard:
      '{{article.definite}}{{card}} se mata con una más alta de su palo o con triunfo',
    needsHigherInSuit: '{{article.definite}}{{card}} se mata con una más alta de su palo',
    needsHigherTrump: '{{article.definite}}{{card}} solo se mata con un triunfo más alto',
    transferTooLate: 'No puedes desviar si ya has matado una carta',
    transferNeedsRank: 'Solo {{article.another}}{{rank}} puede desviar este ataque',
    transferTooLarge: 'El siguiente no tiene cartas suficientes para este ataque',
    durakItem_one: '{{count}} carta en la mano',
    durakItem_other: '{{count}} cartas en la mano',
    drawItem: 'Todos sin cartas',
    isDurak: '{{player}} es el durak',
    isDurak_self: 'Eres el durak',
    noDurak: 'Empate: no hay durak',
  },
};
