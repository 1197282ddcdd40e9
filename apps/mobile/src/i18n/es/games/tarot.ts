import type { GameText } from '../../gameText';

export const tarot: GameText = {
  name: 'Tarot',
  tagline:
    'El tarot francés: puja por enfrentarte a toda la mesa, con 78 cartas y un Petit que proteger.',
  rules: [
    {
      title: 'Objetivo',
      body: 'En cada ronda, un jugador, el declarante, intenta reunir suficientes puntos en cartas contra todos los demás. Gana quien tiene más puntos tras la última ronda.',
    },
    {
      title: 'Las cartas',
      body: 'El orden de cada palo es rey, reina, caballo, jota y luego del 10 al 1. Además hay 21 triunfos y la Excusa. El 21, el 1 de triunfo (el Petit) y la Excusa son los oudlers, o extremos. Los oudlers y los reyes valen 4½ puntos; las reinas, 3½; los caballos, 2½; las jotas, 1½, y las demás cartas, ½: 91 en total.',
    },
    {
      title: 'El reparto',
      body: 'Cuatro jugadores reciben 18 cartas cada uno, y tres, 24; quedan seis boca abajo: el perro (el «chien»). Cinco jugadores reciben 15, con un perro de tres. Se juega en sentido antihorario. Si el Petit es tu único triunfo y no tienes la Excusa, el reparto se anula.',
    },
    {
      title: 'La subasta',
      body: 'Cada uno habla una sola vez, para pasar o superar la última puja. Con una Pequeña (× 1) o una Guarda (× 2), tomas el perro. Con una Guarda sin (× 4), cuenta para ti sin verlo. Con una Guarda contra (× 6), cuenta para la defensa. Si todos pasan, se reparte de nuevo.',
    },
    {
      title: 'El descarte',
      body: 'Tras mostrar el perro y tomarlo, aparta el mismo número de cartas. Al final cuentan para ti. Nunca puedes apartar reyes ni oudlers. Los triunfos, solo si no tienes otra cosa, y se muestran.',
    },
    {
      title: 'Cinco jugadores',
      body: 'Antes de descubrir el perro, el declarante llama a un rey, o a una reina si tiene los cuatro reyes. Quien tenga esa carta es su pareja, y lo guarda en secreto hasta jugarla. Si está en el perro o en la mano del declarante, este juega a solas. La primera salida no puede ser del palo llamado, salvo con la carta llamada.',
    },
    {
      title: 'Las bazas',
      body: 'Debes asistir al palo si puedes; si no, debes fallar con un triunfo. Siempre que juegues triunfo, debes superar el más alto de la baza si puedes, aunque sea de tu pareja. Gana el triunfo más alto o, si no hay, la carta más alta del palo de salida.',
    },
    {
      title: 'La Excusa',
      body: 'Puedes jugarla en cualquier momento en vez de asistir. No gana la baza, pero la conservas a cambio de medio punto. Si se sale con ella, la siguiente carta marca el palo. En la última baza pasa al otro bando, salvo en un capote, donde salir con ella al final gana la baza.',
    },
    {
      title: 'Puntuación',
      body: 'El declarante necesita 56 puntos sin oudlers, 51 con uno, 41 con dos y 36 con los tres. La ronda vale 25 más los puntos que sobren o falten, todo multiplicado por el contrato. Cada defensor le paga eso al declarante, o lo cobra si el contrato no se cumple. Si hay pareja, al declarante le tocan dos partes, y a su pareja, una. El medio punto es para el bando que gana.',
    },
    {
      title: 'Premios',
      body: 'Petit au bout: ganar la última baza con el Petit en ella vale 10, multiplicado por el contrato. Puñado: justo antes de tu primera carta, muestra 10, 13 o 15 triunfos (13, 15 o 18 con tres jugadores; 8, 10 o 13 con cinco) para añadir 20, 30 o 40 al bando que gane. Capote (el «chelem»): hacer todas las bazas vale 200, o 400 si el declarante lo anunció. Anunciarlo le da la salida, y le cuesta 200 si no lo logra.',
    },
  ],
  customRules: {
    play: {
      cards:
        'La baraja incluye además 21 triunfos y la Excusa. El 21, el Petit (el 1) y la Excusa son los oudlers. Las cartas que sobran del reparto forman el perro.',
      bidding:
        'Cada uno habla una sola vez, para pasar o superar la última puja. Con una Pequeña (× 1) o una Guarda (× 2), tomas el perro y apartas otras tantas cartas, que no sean reyes ni oudlers. Con una Guarda sin (× 4), cuenta para ti sin verlo, y con una Guarda contra (× 6), para la defensa.',
      partner:
        'Con cinco jugadores, el declarante llama a un rey, y quien lo tiene es su pareja secreta.',
      tricks:
        'Debes asistir al palo si puedes; si no, debes fallar con un triunfo. Al jugar triunfo, debes superar el más alto de la baza si puedes. La Excusa se juega en cualquier momento: no gana, pero la conservas, salvo en la última baza.',
    },
    scoring: {
      values:
        'Un oudler vale 4½ puntos, y los demás triunfos, ½. El declarante necesita {{noOudler}} puntos sin oudlers, {{oneOudler}} con uno, {{twoOudlers}} con dos y {{threeOudlers}} con los tres.',
      contract:
        'La ronda vale 25 más los puntos que sobren o falten, todo multiplicado por el contrato. Cada defensor le paga eso al declarante, o lo cobra si el contrato no se cumple.',
      bonuses:
        'Ganar la última baza con el Petit en ella vale 10, multiplicado por el contrato. Un puñado de triunfos añade 20, 30 o 40, y un capote, 200, o 400 si se anunció.',
    },
  },
  appHandles: [
    'El reparto, el perro y las reglas del descarte',
    'Las reglas de asistir, de fallar y de la Excusa',
    'Contar los puntos, los premios y la parte de cada uno',
  ],
  leftToYou: [
    'Contar los triunfos que quedan',
    'Poner el Petit a salvo, o darle caza',
    'Adivinar quién tiene el rey llamado',
  ],
  tips: [
    'Los oudlers rebajan tu objetivo. Con dos necesitas 15 puntos menos que sin ninguno.',
    'Usa el descarte para quedarte sin un palo y para asegurar las reinas y los caballos que no tengan su rey.',
    'Si tomas, sal de tu palo más largo para que la defensa gaste sus triunfos.',
    'En defensa, si el declarante ya ha jugado y pierde la baza, cárgala con tus figuras.',
    'Juega la Excusa antes de la última baza, o se la llevará el otro bando.',
  ],
  matchLengths: { 2: '2 rondas', 5: '5 rondas', 10: '10 rondas', 20: '20 rondas' },
  options: {
    misere: {
      label: 'Miseria',
      description:
        'Canta una mano sin triunfos ni Excusa, o sin figuras ni oudlers, y cobra 10 puntos de cada jugador.',
    },
  },
  presets: {},
  messages: {
    petite: 'Pequeña',
    garde: 'Guarda',
    gardeSans: 'Guarda sin',
    gardeContre: 'Guarda contra',
    bidding: 'Subasta',
    chien: 'Perro',
    taker: 'Declara',
    partner: 'Pareja',
    bidQuestion: '¿Quieres pujar?',
    outbidQuestion: '¿Superas la {{term}}?',
    petiteHint: 'Tomas el perro, × {{count}}',
    gardeHint: 'Tomas el perro, × {{count}}',
    gardeSansHint: 'El perro es tuyo sin verlo, × {{count}}',
    gardeContreHint: 'Cedes el perro, × {{count}}',
    mustOutbid: 'Debes pujar más que una {{term}}',
    petitSec: 'Petit seco de {{player}}. Nuevo reparto',
    petitSec_self: 'Tienes el Petit seco. Nuevo reparto',

    callQuestion: '¿A qué {{rank}} llamas?',
    callHint: 'Esa carta decide tu pareja secreta',
    callAloneHint: 'Esa carta es tuya: irás a solas',
    callCard: 'Llamar {{article.toDefinite}}{{card}}',
    rankName: '{{rank}}',
    calledCard: '{{suitIcon}} {{rank}}',
    isCalling: '{{player}} busca pareja',
    isCalling_self: 'Llamas a tu pareja',
    mustCallKing: 'Llama a un rey, salvo que los tengas todos',
    playsAlone: 'La carta llamada: {{player}} va a solas',
    playsAlone_self: 'La carta llamada: vas a solas',
    partnerCall: '¡Soy yo!',
    aloneCall: '¡A solas!',

    takesChien: '{{player}} toma el perro',
    takesChien_self: 'Tomas el perro',
    chienForTaker: 'El perro es para el declarante',
    chienForDefence: 'El perro es para la defensa',
    isDiscarding: '{{player}} prepara su descarte',
    isDiscarding_self: 'Preparas tu descarte',
    chooseEcart: 'Elige {{count}} cartas para el descarte',
    setAside: 'Apartar · {{value}} de {{total}}',
    cannotDiscardKing: 'No puedes apartar reyes',
    cannotDiscardOudler: 'No puedes apartar oudlers',
    cannotDiscardTrump: 'Solo se apartan triunfos si no hay otra opción',
    discardsTrumps: '{{player}} ha tenido que apartar triunfos',
    discardsTrumps_self: 'Has tenido que apartar triunfos',
    ecartRevealed: 'El descarte',
    chienRevealed: 'El perro',

    slamQuestion: '¿Empezamos?',
    slamHint: 'Capote es hacer todas las bazas',
    noSlam: 'Sin capote',
    announceSlam: 'Anunciar capote',
    startPlay: 'Jugar',
    slam: 'Capote',
    slamCall: '¡Capote!',

    declareOrPlay: 'Canta ahora o juega una carta',
    showPoignee: 'Puñado de {{count}}',
    showsPoignee: '{{player}} muestra un {{term}}',
    showsPoignee_self: 'Muestras un {{term}}',
    simplePoignee: 'puñado',
    doublePoignee: 'puñado doble',
    triplePoignee: 'puñado triple',
    poigneeNeedsTrumps: 'En un puñado solo van triunfos',
    excuseHidesTrump: 'Muestra la Excusa solo si no ocultas triunfos',
    declareMisere: 'Miseria',
    trumpMisere: 'sin triunfos',
    courtMisere: 'sin figuras',
    doubleMisere: 'Doble miseria',

    cannotLeadCalledSuit: 'De {{suit}} solo se puede salir con {{article.definite}}{{rank}}',
    lastChanceForExcuse: 'Última ocasión de salvar la Excusa',
    keepsExcuse: '{{player}} conserva la Excusa',
    keepsExcuse_self: 'Conservas la Excusa',

    contractMade_zero: '{{player}} cumple la {{term}}: {{value}} puntos, sin oudlers',
    contractMade_one: '{{player}} cumple la {{term}}: {{value}} puntos, un oudler',
    contractMade_other: '{{player}} cumple la {{term}}: {{value}} puntos, {{count}} oudlers',
    contractMade_self_zero: 'Cumples la {{term}}: {{value}} puntos, sin oudlers',
    contractMade_self_one: 'Cumples la {{term}}: {{value}} puntos, un oudler',
    contractMade_self_other: 'Cumples la {{term}}: {{value}} puntos, {{count}} oudlers',
    contractLost_zero: '{{player}} pierde la {{term}}: {{value}} puntos, sin oudlers',
    contractLost_one: '{{player}} pierde la {{term}}: {{value}} puntos, un oudler',
    contractLost_other: '{{player}} pierde la {{term}}: {{value}} puntos, {{count}} oudlers',
    contractLost_self_zero: 'Pierdes la {{term}}: {{value}} puntos, sin oudlers',
    contractLost_self_one: 'Pierdes la {{term}}: {{value}} puntos, un oudler',
    contractLost_self_other: 'Pierdes la {{term}}: {{value}} puntos, {{count}} oudlers',
    contractItem: '{{term}}: {{value}} × {{count}}',
    overItem: 'Por encima de {{total}}: {{value}} × {{count}}',
    shortItem: 'Por debajo de {{total}}: {{value}} × {{count}}',
    petitAuBoutItem: 'Petit au bout: {{value}} × {{count}}',
    announcedSlamItem: 'Capote anunciado',
    slamItem: 'Capote',
    failedSlamItem: 'Capote fallido',
    defenceSlamItem: 'Capote de la defensa',
    misereItem: 'Miseria, {{term}}',
  },
};
