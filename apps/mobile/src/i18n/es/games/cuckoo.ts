import type { GameText } from '../../gameText';

export const cuckoo: GameText = {
  name: 'Cuco',
  tagline: 'Una carta, una decisión: te la quedas o se la pasas al de al lado, a ver si mejoras.',
  rules: [
    {
      title: 'Objetivo',
      body: 'No acabes la ronda con la carta más baja. El as es la más baja, el rey es la más alta y los palos dan igual. El juego también se conoce como Cucú.',
    },
    {
      title: 'Tu turno',
      body: 'Cada uno recibe una carta. Empezando por la izquierda del repartidor, quédate la tuya o cámbiala con el siguiente, que luego decide qué hacer con ella.',
    },
    {
      title: 'Los reyes',
      body: 'Quien tiene un rey lo muestra y dice «¡Cucú!». No hay cambio: te quedas con tu carta y el turno pasa al jugador que sigue al del rey.',
    },
    {
      title: 'El repartidor',
      body: 'El repartidor juega en último lugar y puede cambiar su carta por otra, cortando el mazo. Si sale un rey, tampoco hay cambio.',
    },
    {
      title: 'Las vidas',
      body: 'Todos muestran su carta y la más baja pierde una vida. Si empatan varias, la pierden todas, salvo que así no quedara nadie en juego. Sin vidas quedas fuera, y gana el último que queda.',
    },
  ],
  customRules: {
    play: {
      turn: 'Por turnos, quédate tu carta o cámbiala con el siguiente. El repartidor juega en último lugar y puede cambiar la suya cortando el mazo.',
      block: 'Una carta del valor más alto impide el cambio.',
    },
    scoring: {
      lives:
        'Todos muestran su carta y la más baja pierde una vida. Gana el último que conserva alguna.',
      'ties=allLose':
        'Si varios empatan con la más baja, todos pierden una, salvo que así no quedara nadie en juego.',
      'ties=nobodyLoses': 'Si varios empatan con la más baja, nadie la pierde.',
      'ties=pairsAreSafe': 'Quienes tienen cartas del mismo valor se salvan.',
    },
  },
  appHandles: [
    'Los cambios y los reyes que los impiden',
    'Descubrir las cartas',
    'Las vidas y el reparto',
  ],
  leftToYou: ['Decidir cuándo una carta es demasiado baja', 'Adivinar adónde ha ido el as'],
  tips: [
    'Si en un cambio recibes una carta más alta que la que diste, quédatela. No puede ser la más baja.',
    'Cuanta más gente haya en la mesa, más baja puede ser la carta con la que te plantas.',
    'Si todos se han plantado antes que tú, es probable que tengan cartas altas. Un 7 corre peligro.',
  ],
  matchLengths: { 1: '1 vida', 2: '2 vidas', 3: '3 vidas', 5: '5 vidas' },
  options: {
    ties: {
      label: 'Empates',
      description:
        'Quién pierde si empatan las cartas más bajas. Con «La suelta», las parejas se salvan y pierde la carta suelta más baja.',
      values: { allLose: 'Todos', nobodyLoses: 'Nadie', pairsAreSafe: 'La suelta' },
    },
  },
  presets: {},
  messages: {
    deals: 'Reparte {{player}}',
    deals_self: 'Repartes tú',
    swapWithNeighbor: 'Plántate o cambia con {{player}}',
    swapWithStock: 'Plántate o corta el mazo',
    gaveCard: 'Has dado {{article.definite}}{{card}}',
    keep: 'Me planto',
    swap: 'Cambio',
    cut: 'Corto el mazo',
    kept: 'Me planto',
    swapped: 'Cambio',
    refused: 'Sin cambio',
    blocked: '¡Cucú!',
    keptCard: '{{player}} se planta',
    keptCard_self: 'Te plantas',
    swappedWith: '{{player}} cambia con {{otherPlayer}}',
    swappedWith_self: 'Cambias con {{otherPlayer}}',
    swappedWith_otherSelf: '{{player}} cambia contigo',
    blockedSwap: '{{player}} frena a {{otherPlayer}} con un rey',
    blockedSwap_self: 'Frenas a {{otherPlayer}} con un rey',
    blockedSwap_otherSelf: '{{player}} te frena con un rey',
    blockedWithTopCard: '{{player}} frena a {{otherPlayer}} con la más alta',
    blockedWithTopCard_self: 'Frenas a {{otherPlayer}} con la más alta',
    blockedWithTopCard_otherSelf: '{{player}} te frena con la más alta',
    cutTopCard: '{{player}} saca la más alta: no cambia',
    cutTopCard_self: 'Sacas la más alta: no cambias',
    cutCard: '{{player}} saca {{article.definite}}{{card}}',
    cutCard_self: 'Sacas {{article.definite}}{{card}}',
    cutKing: '{{player}} saca un rey: no cambia',
    cutKing_self: 'Sacas un rey: no cambias',
    shownCard: 'Carta de {{player}}',
    shownCard_self: 'Tu carta',
  },
};
