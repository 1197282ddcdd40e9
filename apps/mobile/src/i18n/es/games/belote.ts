import type { GameText } from '../../gameText';
import {
  BELOTE_CARD_RULES,
  BELOTE_MESSAGES,
  BELOTE_PLAY_PARAGRAPHS,
  BELOTE_SCORING_PARAGRAPHS,
  UNDERTRUMP_OPTION,
} from './beloteFamily';

export const belote: GameText = {
  name: 'Belote',
  tagline:
    'El favorito de Francia: elige el triunfo, confía en tu pareja y suma más que los rivales.',
  rules: [
    {
      title: 'Objetivo',
      body: 'Cuatro jugadores forman dos equipos. En cada ronda, un jugador toma: elige el triunfo, y su equipo debe sumar más puntos que el otro. Gana el primer equipo que llega a la meta; si llegan los dos, el que tenga más puntos.',
    },
    {
      title: 'Tomar',
      body: 'Se reparten cinco cartas a cada uno y se descubre otra. Por turnos, toma su palo como triunfo o pasa. Si todos pasan, cada jugador puede elegir otro palo. El tomador se queda la carta descubierta y todas las manos se completan hasta ocho. Si todos pasan dos veces, reparte el siguiente.',
    },
    ...BELOTE_CARD_RULES,
    {
      title: 'Fallar por debajo',
      body: 'Si no puedes asistir ni superar el triunfo de un rival, debes jugar un triunfo más bajo si lo tienes. Una regla de la casa permite descartarse en su lugar.',
    },
    {
      title: 'Puntuación',
      body: 'Si los tomadores suman más que la defensa, cada equipo se anota sus puntos. Si suman menos, la defensa se lo lleva todo, salvo la belote de los tomadores. El empate es un litigio: la defensa se anota sus puntos, y los de los tomadores son para quien gane la ronda siguiente.',
    },
    {
      title: 'Cantes',
      body: 'Con esta regla de la casa, tres cartas seguidas del mismo palo valen 20; cuatro, 50, y cinco, 100, en el orden 7 8 9 10 J Q K A. Cuatro jotas valen 200; cuatro nueves, 150, y cuatro ases, dieces, reyes o reinas, 100. Cada carta cuenta en un solo cante. Se canta al jugar la primera carta. Solo el equipo con el mejor cante muestra y se anota los suyos: cuatro iguales ganan a una escalera; después decide la carta más alta y, por último, el triunfo. Un empate exacto los anula todos. Con un contrato incumplido o un capote, pasan a los ganadores.',
    },
    {
      title: 'Dos o tres jugadores',
      body: 'Cada uno juega por su cuenta. Entre dos se reparten seis cartas y luego tres más, y el resto queda oculto, así que la ronda tiene menos de 162 puntos. Entre tres se quitan los sietes y los ochos, y el tomador debe superar a cada rival; si no, el mejor de ellos se lleva sus puntos.',
    },
  ],
  customRules: {
    play: {
      'trump=variable':
        'Se descubre una carta. Por turnos, toma su palo como triunfo o pasa. Si todos pasan, cada jugador puede elegir otro palo.',
      'trump=fixed': 'Se descubre una carta. Por turnos, toma o pasa.',
      deal: 'El tomador se queda esa carta y todas las manos crecen en tres cartas. Si nadie toma, reparte el siguiente. Cuatro jugadores forman dos equipos; si son menos, cada uno juega por su cuenta.',
      ...BELOTE_PLAY_PARAGRAPHS,
    },
    scoring: {
      ...BELOTE_SCORING_PARAGRAPHS,
      contract:
        'Si los tomadores son quienes más suman, cada bando se anota sus puntos. Si suman menos, sus puntos pasan a los mejores defensores. Si empatan, son para quien gane la ronda siguiente.',
      'declarations=true':
        'Tres cartas seguidas del mismo palo valen 20; cuatro, 50, y cinco, 100. Cuatro jotas valen 200; cuatro nueves, 150, y cuatro ases, dieces, reyes o reinas, 100. Solo el bando con el mejor cante se anota los suyos.',
    },
  },
  appHandles: [
    'Las dos vueltas para tomar y el segundo reparto',
    'Indicar cuándo debes fallar y con qué triunfo',
    'Cantar la belote y encontrar tus cantes',
    'Contar los puntos, litigio incluido',
  ],
  leftToYou: [
    'Decidir cuándo tomar',
    'Contar los triunfos',
    'Interpretar los descartes de tu pareja',
  ],
  tips: [
    'Tres triunfos con la jota, o con el nueve y un as de otro palo, suelen bastar para tomar.',
    'Si toma tu equipo, arrastra pronto para que nadie pueda fallar tus ases.',
    'Cuando tu pareja tenga la baza asegurada, cárgala con un diez.',
    'Guarda un triunfo para el final. Las diez de últimas suelen decidir una ronda ajustada.',
  ],
  matchLengths: { 201: 'A 201', 501: 'A 501', 1001: 'A 1001', 1501: 'A 1501' },
  options: {
    declarations: {
      label: 'Cantes',
      description: 'Las escaleras y cuatro cartas iguales valen de 20 a 200.',
    },
    mustUndertrump: UNDERTRUMP_OPTION,
  },
  presets: {},
  messages: {
    ...BELOTE_MESSAGES,
    takeQuestion: '¿Tomas en {{suit}}?',
    takeOtherSuitQuestion: '¿Tomas en otro palo?',
    wouldPickUp: 'Te llevarías {{article.definite}}{{card}}',
    takeSuit: 'Tomo {{suitIcon}}',
    tookSuit: '{{player}} toma en {{suit}}',
    tookSuit_self: 'Tomas en {{suit}}',
    litigeStatus: 'Litigio {{value}}',
    tierce: 'Tercera',
    fifty: 'Cincuenta',
    hundred: 'Cien',
    fourOfAKind: 'Póquer',
    declarePoints: 'Cantar {{value}}',
    staySilent: 'No cantar',
    showsDeclaration: '{{player}} canta {{value}}',
    showsDeclaration_self: 'Cantas {{value}}',
    declarationsTie: 'Los cantes se anulan',
    capotDeclarationsItem: 'Cantes perdidos por el capote',
    litigeItem: 'Litigio: para el próximo ganador',
    litigeAwardItem: 'Puntos del litigio',
    madeContract: '{{player}} toma y gana, {{value}} a {{total}}',
    madeContract_self: 'Tomas y ganas, {{value}} a {{total}}',
    madeCapot: '¡Capote! {{player}} toma y hace todas las bazas',
    madeCapot_self: '¡Capote! Tomas y haces todas las bazas',
    failedContract: '{{player}} toma y pierde, {{value}} a {{total}}',
    failedContract_self: 'Tomas y pierdes, {{value}} a {{total}}',
    litige: '¡Litigio! Empate a {{value}}',
  },
};
