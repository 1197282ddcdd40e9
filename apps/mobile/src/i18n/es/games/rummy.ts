import type { GameText } from '../../gameText';

export const rummy: GameText = {
  name: 'Rummy',
  tagline: 'Liga grupos y escaleras, bájalos a la mesa y quédate sin cartas antes que nadie.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Deshazte de todas tus cartas formando combinaciones. Quien cierra se anota las cartas que quedan en las otras manos, y gana quien llega primero a la meta.',
    },
    {
      title: 'El reparto',
      body: 'Dos jugadores reciben diez cartas cada uno; tres o cuatro, siete, y cinco o seis, seis. Se descubre una carta para empezar los descartes.',
    },
    {
      title: 'Combinaciones',
      body: 'Un grupo son tres o cuatro cartas del mismo valor, todas de distinto palo. Una escalera son tres o más cartas seguidas del mismo palo. El as es la más baja: A-2-3 es escalera, y Q-K-A, no.',
    },
    {
      title: 'Tu turno',
      body: 'Roba del mazo o toma el último descarte. Baja las combinaciones que quieras y coloca cartas en las de cualquier jugador. Luego descarta una carta que no sea la que acabas de tomar de los descartes, salvo que sea la última.',
    },
    {
      title: 'Cerrar',
      body: 'Cierras al bajar, colocar o descartar tu última carta. Una jota, una reina o un rey que queden en la mano valen 10; un as, 1, y las demás cartas, su número. Si cierras en un solo turno, sin haber bajado nada antes, haces rummy: los puntos se duplican.',
    },
    {
      title: 'Si se acaba el mazo',
      body: 'Se barajan los descartes para formar otro. Si vuelve a acabarse después de barajar tres veces, la ronda se bloquea y la mano más baja se anota la diferencia con cada una de las demás.',
    },
    {
      title: 'Comodines',
      body: 'Con dos barajas, cada combinación admite un comodín en lugar de cualquier carta. Si colocas la carta a la que sustituye, el comodín es tuyo; en un grupo, deben estar los cuatro palos. Un comodín que quede en la mano vale 25.',
    },
    {
      title: 'Abrir',
      body: 'Si hay un mínimo para abrir, debes bajar a la vez tus primeras combinaciones y alcanzarlo con ellas. Hasta entonces no puedes colocar cartas. El comodín cuenta como la carta que sustituye, y el as delante del dos vale 1.',
    },
    {
      title: 'Rami 51 y Scala 40',
      body: 'En ambos se reparten 13 cartas de dos barajas con comodines, y el as puede ser alto o bajo. Solo puedes tomar un descarte para usarlo al momento, y se cierra descartando. Tus cartas cuentan en tu contra, o 100 si no has abierto, y gana quien tiene menos puntos. En Scala se abre con 40; en Rami, con 51 y una escalera sin comodín.',
    },
  ],
  customRules: {
    play: {
      melds:
        'Un grupo son tres o cuatro cartas del mismo valor, todas de distinto palo. Una escalera son tres o más cartas del mismo palo, seguidas según el orden del juego. Cada combinación admite un comodín.',
      'aceHigh=true': 'Si el as es la carta más baja, también puede ir tras la más alta.',
      turn: 'Roba del mazo o toma el último descarte. Baja las combinaciones que quieras, coloca cartas en las de cualquier jugador y descarta una carta.',
      'openingMinimum=30': 'Tus primeras combinaciones deben sumar {{openingMinimum}} entre todas.',
      'openingMinimum=40': 'Tus primeras combinaciones deben sumar {{openingMinimum}} entre todas.',
      'openingMinimum=51': 'Tus primeras combinaciones deben sumar {{openingMinimum}} entre todas.',
      'pureRun=true': 'Tus primeras combinaciones deben incluir una escalera sin comodín.',
      'meldTakenCard=true': 'Solo puedes tomar el descarte para usarlo al momento.',
      'finalDiscard=true': 'Debes cerrar con un descarte.',
      stock:
        'Si se acaba el mazo, se rehace con los descartes hasta tres veces. Después, la ronda se bloquea.',
    },
    scoring: {
      'penaltyScoring=false': 'Quien cierra se anota las cartas que quedan en las otras manos.',
      'penaltyScoring=true':
        'Cuando alguien cierra, las cartas que te quedan cuentan en tu contra, o 100 si tenías que abrir y no has abierto.',
      rummy: 'Cerrar en un solo turno, sin haber bajado nada antes, duplica los puntos.',
    },
  },
  appHandles: [
    'Comprobar las combinaciones y mostrar dónde encaja una carta',
    'Encontrar y sumar tu apertura',
    'Rehacer el mazo y contar las manos',
  ],
  leftToYou: [
    'Mover tus cartas para ordenarlas a tu gusto',
    'Elegir entre un grupo y una escalera',
    'Recordar qué han tomado los demás',
  ],
  tips: [
    'Guarda 6-7 antes que 6-8. Lo primero se completa con dos cartas distintas; lo segundo, solo con una.',
    'Toma un descarte solo si completa una combinación. Les dice a todos qué estás juntando.',
    'Si guardas tus combinaciones, nadie puede colocar cartas en ellas, pero bájalas antes de que alguien cierre.',
    'Hacia el final de la ronda, suelta primero las figuras sin ligar.',
  ],
  matchLengths: { 1: 'Una ronda', 100: 'A 100', 250: 'A 250', 500: 'A 500' },
  options: {
    jokers: {
      label: 'Dos barajas con comodines',
      description: '13 cartas para cada uno y cuatro comodines que sustituyen a cualquier carta.',
    },
    aceHigh: {
      label: 'As alto o bajo',
      description: 'Q-K-A también es escalera, y el as vale 11. K-A-2 nunca lo es.',
    },
    openingMinimum: {
      label: 'Mínimo para abrir',
      description: 'Los puntos que deben sumar tus primeras combinaciones.',
      values: { 0: 'No', 30: '30', 40: '40', 51: '51' },
    },
    pureRun: {
      label: 'Abrir con escalera',
      description: 'Tus primeras combinaciones deben incluir una escalera sin comodín.',
    },
    meldTakenCard: {
      label: 'Usar el descarte al momento',
      description: 'Solo puedes tomar el último descarte para bajarlo o colocarlo enseguida.',
    },
    finalDiscard: {
      label: 'Cerrar con descarte',
      description: 'Tu última carta debe ir a los descartes.',
    },
    penaltyScoring: {
      label: 'Puntos en contra',
      description: 'Tus cartas cuentan en tu contra, y gana quien tiene menos puntos.',
    },
  },
  presets: { rami51: 'Rami 51', scala40: 'Scala 40' },
  messages: {
    openingMinimum: 'Abre con {{value}}+',
    openingRun: 'Abre con escalera',
    lastStock: 'Último mazo',
    meldOrDiscard: 'Elige qué bajar o descartar',
    tapMeld: 'Toca una combinación iluminada',
    selectionMelds: 'Ya puedes bajarlas',
    canOpen: 'Puedes abrir con estas cartas',
    cannotOpenYet: 'Elige qué carta descartar',
    selectWholeOpening: 'Elige todas las cartas para abrir',
    meldTakenCard: 'Usa la carta que has tomado',
    meld: 'Bajar',
    layOff: 'Colocar',
    open: 'Abrir',
    openWith: 'Abrir con {{value}}',
    jokerLow: 'Comodín bajo',
    jokerHigh: 'Comodín alto',
    meldTooShort: 'Elige al menos {{count}} cartas para un grupo o una escalera',
    notMelds: 'Grupo: mismo valor y distinto palo. Escalera: seguidas del mismo palo',
    notMeldsWithJokers: 'Cada grupo o escalera admite un solo comodín',
    openingTooLow: 'Suman {{value}}, y necesitas {{total}} para abrir',
    openingLacksPureRun: 'Para abrir necesitas una escalera sin comodín',
    mustOpenFirst: 'Primero abre con tus combinaciones',
    mustMeldTakenCard: 'Primero baja o coloca {{article.definite}}{{card}}',
    mustKeepDiscard: 'Guarda una carta para descartar',
    takeOnlyToOpen: 'Solo puedes tomar esa carta para abrir con ella',
    takeOnlyToMeld: 'Solo puedes tomar esa carta para bajarla o colocarla',
    opened: '{{player}} abre con {{value}}',
    opened_self: 'Abres con {{value}}',
    melded: '{{player}} baja {{count}} cartas',
    melded_self: 'Bajas {{count}} cartas',
    tookJoker: '{{player}} recupera un comodín',
    tookJoker_self: 'Recuperas un comodín',
    reshuffling: 'Barajando los descartes para otro mazo',
    wentRummy: '¡{{player}} hace rummy!',
    wentRummy_self: '¡Haces rummy!',
    blocked: 'Se acabó el mazo: ronda bloqueada',
    rummyItem: 'Doble por rummy',
    unopenedItem: '{{player}} no ha abierto',
    unopenedItem_self: 'No has abierto',
    lowestHandItem: 'Ventaja de la mano más baja ({{value}})',
  },
};
