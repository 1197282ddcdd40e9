import type { GameText, OptionText, RuleParagraphs } from '../../gameText';

export const BELOTE_CARD_RULES: GameText['rules'] = [
  {
    title: 'Las cartas',
    body: 'En el triunfo, de mayor a menor: jota 20, nueve 14, as 11, diez 10, rey 4, reina 3, y ocho y siete 0. En los demás palos: as 11, diez 10, rey 4, reina 3, jota 2, y nueve, ocho y siete 0. La última baza suma 10, las diez de últimas: 162 en total. Hacer todas las bazas es un capote: entonces la última suma 100, y el total es 252.',
  },
  {
    title: 'Las bazas',
    body: 'Sale el jugador a la derecha del repartidor y se juega en sentido antihorario. Debes asistir al palo si puedes. Si se sale de triunfo, debes superar el más alto si puedes, aunque sea de tu pareja. Si no puedes asistir, debes fallar, es decir, ganar la baza con un triunfo si puedes, salvo que ya la vaya ganando tu pareja.',
  },
  {
    title: 'Belote y rebelote',
    body: 'El rey y la reina de triunfo en una misma mano valen 20. La app los canta por ti cuando los juegas. Cuentan para el contrato, y los rivales nunca pueden quitártelos.',
  },
];

export const BELOTE_PLAY_PARAGRAPHS: RuleParagraphs = {
  trumps: 'En el palo de triunfo, las cartas más altas son la jota y, después, el nueve.',
  tricks:
    'Debes asistir al palo si puedes. Si se sale de triunfo, debes superar el más alto si puedes, aunque sea de tu pareja. Si no puedes asistir, debes ganar la baza con un triunfo si puedes, salvo que ya la vaya ganando tu pareja.',
  'mustUndertrump=true':
    'Si no puedes asistir ni superar el triunfo de un rival, debes jugar uno más bajo.',
};

export const BELOTE_SCORING_PARAGRAPHS: RuleParagraphs = {
  cards:
    'Te anotas las cartas de tus bazas. En el triunfo, la jota vale 18 más, y el nueve, 14 más. La última baza suma 10, o 100 si tu bando las ha hecho todas. El rey y la reina de triunfo en una misma mano son una belote: 20 puntos que los rivales nunca pueden quitarte.',
};

export const UNDERTRUMP_OPTION: OptionText = {
  label: 'Fallar por debajo',
  description: 'Si no puedes superar el triunfo de un rival, debes jugar uno más bajo.',
};

export const BELOTE_MESSAGES: GameText['messages'] = {
  mustUndertrump: 'Debes fallar, aunque no ganes',
  belote: 'Belote',
  rebelote: 'Rebelote',
  takerNote: 'Toma {{signedValue}}',
  loneTakerNote: 'Toma · {{value}}',
  taker: 'Toma',
  cardPointsItem: 'Cartas ganadas',
  lastTrickItem: 'Diez de últimas',
  capotItem: 'Capote: todas las bazas',
  beloteItem: 'Belote y rebelote',
  failedContractItem: 'Contrato incumplido',
};
