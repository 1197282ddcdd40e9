import type { GameText } from '../../gameText';

export const war: GameText = {
  name: 'Guerra',
  tagline: 'Cada uno saca una carta y la más alta se lleva las dos. Si empatan, ¡es la guerra!',
  rules: [
    {
      title: 'Objetivo',
      body: 'Ten más cartas que tu rival al acabar la última batalla, o gánalas todas antes. Con montones iguales hay empate.',
    },
    {
      title: 'Las batallas',
      body: 'Cada jugador recibe media baraja, boca abajo. Los dos descubren su primera carta, y la más alta se lleva ambas. El as es la más alta, y los palos dan igual.',
    },
    {
      title: 'La guerra',
      body: 'Dos cartas del mismo valor desatan una guerra: cada uno pone una carta boca abajo y otra boca arriba, y la más alta de las nuevas se lo lleva todo. Si vuelven a empatar, la guerra sigue.',
    },
    {
      title: 'Si te quedas sin cartas',
      body: 'Cuando se acaba tu montón, se barajan las cartas que has ganado para formar otro. Si no te alcanzan en una guerra, tu última carta se descubre y lucha hasta el final. Si los dos jugadores se quedan sin cartas en un empate, cada uno recupera las suyas.',
    },
  ],
  customRules: {
    play: {
      battles: 'Todos descubren la primera carta de su montón, y la más alta se las lleva todas.',
      'trump=fixed': 'Un triunfo o un comodín gana a cualquier otra carta.',
      war: 'Si empatan las más altas, hay guerra: todos ponen cartas boca abajo y una boca arriba, y la más alta de las nuevas se lo lleva todo.',
      end: 'Las cartas que ganas se barajan para formar otro montón cuando las necesitas. La ronda termina tras {{matchLength}} batallas o cuando alguien tiene todas las cartas.',
    },
    scoring: {
      cards: 'Te anotas 1 punto por cada carta que tengas al final.',
    },
  },
  appHandles: [
    'Repartir y barajar las cartas que ganas',
    'Resolver las guerras y contar los montones',
    'Sacar las cartas por ti, si quieres',
  ],
  leftToYou: ['La emoción', 'Presumir tras una guerra doble'],
  tips: [
    'La Guerra es pura suerte: quien juega por primera vez tiene las mismas opciones que cualquiera.',
    'Un as solo se pierde en una guerra. Cuéntalos: quien tiene más lleva las de ganar.',
    'Con tres cartas boca abajo, cada guerra vale diez cartas y es mucho más fácil remontar.',
    'Activa Auto y siéntate a mirar.',
  ],
  matchLengths: { 10: '10 batallas', 25: '25 batallas', 50: '50 batallas', 100: '100 batallas' },
  options: {
    threeFaceDown: {
      label: 'Tres boca abajo',
      description: 'En una guerra, cada uno arriesga tres cartas tapadas en vez de una.',
    },
    shortDeck: { label: '32 cartas', description: 'Solo del 7 al as, para que haya más guerras.' },
  },
  presets: {},
  messages: {
    battle: 'Batalla {{value}} de {{total}}',
    flipCard: 'Toca tu montón para sacar',
    flipForWar: 'Toca tu montón: ¡a la guerra!',
    war: '¡Guerra!',
    yourPile: 'Tu montón',
    won: 'Ganadas',
    winsCards: '{{player}} gana {{count}} cartas',
    winsCards_self: 'Ganas {{count}} cartas',
    cardsItem: 'Cartas al final',
    battlesFought_one: 'Tras {{count}} batalla',
    battlesFought_other: 'Tras {{count}} batallas',
  },
};
