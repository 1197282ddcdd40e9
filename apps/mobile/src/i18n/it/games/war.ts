import type { GameText } from '../../gameText';

export const war: GameText = {
  name: 'Guerra',
  tagline: 'Gira una carta: la più alta le prende entrambe. Se sono uguali, è guerra.',
  rules: [
    {
      title: 'Scopo',
      body: 'Arriva alla fine dell’ultima battaglia con più carte, o conquistale tutte prima. A parità di carte è patta.',
    },
    {
      title: 'Le battaglie',
      body: 'Ognuno riceve mezzo mazzo, coperto. Girate entrambi la prima carta, e la più alta le prende tutte e due. L’asso batte tutte le altre, e i semi non contano.',
    },
    {
      title: 'La guerra',
      body: 'Con due carte dello stesso valore scoppia la guerra: ognuno ne aggiunge una coperta e una scoperta, e la più alta delle nuove prende tutto. Se sono di nuovo pari, la guerra continua.',
    },
    {
      title: 'Quando finiscono le carte',
      body: 'Finito il mazzetto, se ne forma uno nuovo mescolando le carte vinte. Se resti a corto durante una guerra, la tua ultima carta si scopre e combatte fino alla fine. Se le finite entrambi in parità, ognuno riprende le sue.',
    },
  ],
  customRules: {
    play: {
      battles: 'Tutti girano la prima carta del mazzetto, e la più alta le prende tutte.',
      'trump=fixed': 'Una briscola o un jolly batte ogni altra carta.',
      war: 'Se le più alte sono pari scoppia la guerra: tutti aggiungono carte coperte e una scoperta, e la più alta delle nuove prende tutto.',
      end: 'Quando serve, le carte vinte si mescolano in un nuovo mazzetto. La mano finisce dopo {{matchLength}} battaglie, o quando un giocatore ha tutte le carte.',
    },
    scoring: { cards: 'Segni 1 punto per ogni carta che hai alla fine.' },
  },
  appHandles: [
    'Dare le carte e mescolare quelle vinte',
    'Le guerre e il conto dei due mazzetti',
    'Girare le carte per te, se vuoi',
  ],
  leftToYou: ['La suspense', 'Gongolare dopo una doppia guerra'],
  tips: [
    'È pura fortuna: chi gioca per la prima volta ha le stesse probabilità di tutti.',
    'Un asso si perde solo in guerra. Contali: chi ne ha di più è favorito.',
    'Con tre carte coperte ogni guerra ne vale dieci, e le rimonte sono molto più facili.',
    'Attiva Auto e goditi lo spettacolo.',
  ],
  matchLengths: {
    10: '10 battaglie',
    25: '25 battaglie',
    50: '50 battaglie',
    100: '100 battaglie',
  },
  options: {
    threeFaceDown: {
      label: 'Tre coperte',
      description: 'In guerra ognuno mette in palio tre carte coperte anziché una.',
    },
    shortDeck: {
      label: '32 carte',
      description: 'Si gioca solo dal 7 all’asso, per avere più guerre.',
    },
  },
  presets: {},
  messages: {
    battle: 'Battaglia {{value}} di {{total}}',
    flipCard: 'Tocca il mazzetto per girare',
    flipForWar: 'Tocca il mazzetto e combatti',
    war: 'Guerra!',
    yourPile: 'Il tuo mazzo',
    won: 'Vinte',
    winsCards: '{{player}} vince {{count}} carte',
    winsCards_self: 'Vinci {{count}} carte',
    cardsItem: 'Carte possedute',
    battlesFought_one: 'Dopo {{count}} battaglia',
    battlesFought_other: 'Dopo {{count}} battaglie',
  },
};
