import type { GameText } from '../../gameText';

export const scopa: GameText = {
  name: 'Scopa',
  tagline: 'Prendi, somma e spazza il tavolo, con un occhio sempre al settebello.',
  rules: [
    {
      title: 'Scopo',
      body: 'Prendi le carte in tavola e, a fine mano, arriva al traguardo prima degli altri. In due o in tre ognuno gioca per sé, in quattro a coppie. Se al traguardo c’è parità, si gioca un’altra mano.',
    },
    {
      title: 'La distribuzione',
      body: 'Si danno tre carte a testa e se ne scoprono quattro in tavola. Se tre sono re, si va a monte. Si gioca in senso antiorario e, finite le carte, se ne danno altre tre a testa.',
    },
    {
      title: 'Le prese',
      body: 'Gioca una carta: prende una carta in tavola dello stesso valore, o più carte che sommate danno quel valore. L’asso vale 1, il fante 8, il cavallo 9, il re 10. Se c’è la carta uguale, non puoi prendere la somma. Una carta che può prendere deve farlo; altrimenti resta in tavola.',
    },
    {
      title: 'La scopa',
      body: 'Se prendi tutte le carte in tavola fai scopa, che vale 1 punto. Con l’ultima carta della mano non si fa mai scopa. Le carte rimaste alla fine vanno a chi ha preso per ultimo.',
    },
    {
      title: 'I punti',
      body: 'I punti di mazzo sono quattro: carte, a chi ne ha di più; denari (quadri, con i semi francesi), a chi ne ha di più; settebello, cioè il 7 di denari; e primiera. In caso di parità il punto non va a nessuno.',
    },
    {
      title: 'La primiera',
      body: 'Somma la tua carta migliore di ogni seme: il 7 vale 21, il 6 vale 18, l’asso 16, il 5 vale 15, il 4 vale 14, il 3 vale 13, il 2 vale 12 e le figure 10. Servono tutti e quattro i semi.',
    },
    {
      title: 'Scopone ed Escoba',
      body: 'Lo Scopone si gioca a coppie, distribuendo subito tutto il mazzo. Nell’Escoba, o Scopa a 15, la tua carta e quelle che prende devono fare 15; se le prime carte in tavola fanno 15, o due volte 15, fa scopa il mazziere.',
    },
  ],
  customRules: {
    play: {
      deal: 'Finite le carte in mano, se ne danno altre finché c’è mazzo. Da quattro giocatori in su si formano due squadre.',
      'fifteen=false':
        'Gioca una carta: prende una carta in tavola dello stesso valore o, se non c’è, più carte che sommate danno quel valore.',
      'fifteen=true': 'Gioca una carta: prende le carte in tavola con cui fa 15.',
      capture:
        'Una carta che può prendere deve farlo; altrimenti resta in tavola. Le carte rimaste alla fine vanno a chi ha preso per ultimo.',
    },
    scoring: {
      scopa:
        'Prendere tutte le carte in tavola è scopa e vale 1 punto, tranne che con l’ultima carta.',
      round:
        'Valgono 1 punto ciascuno le carte, i denari (quadri), il settebello e la primiera. In caso di parità il punto non va a nessuno.',
      primiera:
        'Per la primiera somma la tua carta migliore di ogni seme: il 7 vale 21, il 6 vale 18, l’asso 16, il 5 vale 15, il 4 vale 14, il 3 vale 13, il 2 vale 12 e le figure 10.',
    },
  },
  appHandles: [
    'Mostrare tutte le prese possibili di una carta',
    'Dare le carte e contare le scope',
    'Carte, denari, settebello e primiera',
  ],
  leftToYou: ['Ricordare quali sette devono ancora uscire', 'Non regalare scope'],
  tips: [
    'Lascia in tavola almeno 11, e nessuno potrà fare scopa.',
    'La primiera si decide con i sette, e poi con i sei. Prendili appena puoi ed evita di calarli.',
    'Se hai due carte uguali, calane una. È più difficile che te la prendano, e puoi riprenderla con l’altra.',
    'Con le ultime carte, tieni una presa per la fine: quel che resta in tavola va a chi prende per ultimo.',
  ],
  matchLengths: { 5: 'A 5', 11: 'A 11', 16: 'A 16', 21: 'A 21' },
  options: {
    deal: {
      label: 'Carte in mano',
      description: 'Con nove o dieci è Scopone, in quattro. Con dieci si parte a tavolo vuoto.',
      values: { three: 'Tre', nine: 'Nove', ten: 'Dieci' },
    },
    napola: {
      label: 'Napola',
      description:
        'Asso, 2 e 3 di denari (quadri) valgono 3 punti, più 1 per ogni carta che allunga la scala.',
    },
    aceTakesAll: {
      label: 'Asso pigliatutto',
      description:
        'L’asso prende tutto, senza fare scopa, a meno che in tavola ci sia un altro asso.',
    },
    fifteen: {
      label: 'Scopa a 15',
      description: 'La tua carta e quelle che prende devono fare 15, come nell’Escoba.',
    },
  },
  presets: { scopone: 'Scopone', scientifico: 'Scopone scientifico', escoba: 'Escoba' },
  messages: {
    cardsToDeal_one: '{{count}} carta da dare',
    cardsToDeal_other: '{{count}} carte da dare',
    lastHand: 'Ultime carte',
    scopone: 'Scopone',
    scopaCount_one: '{{count}} scopa',
    scopaCount_other: '{{count}} scope',
    escobaCount_one: '{{count}} scopa',
    escobaCount_other: '{{count}} scope',
    matchOrAddUp: 'Prendi una carta o una somma',
    makeFifteen: 'Fai 15 con le carte in tavola',
    layDownCard: 'Cala una carta',
    capturesNothing: 'In tavola niente fa {{total}}',
    confirmCapture_one: 'Prendi la carta evidenziata',
    confirmCapture_other: 'Prendi le carte evidenziate',
    chooseCapture: 'Scegli cosa prendere',
    take: 'Prendi',
    layDown: 'Cala',
    scopaCall: 'Scopa!',
    escobaCall: '¡Escoba!',
    laidDown: '{{player}} cala {{article.definite}}{{card}}',
    laidDown_self: 'Hai calato {{article.definite}}{{card}}',
    captured_one: '{{player}} prende {{article.definite}}{{card}}',
    captured_other: '{{player}} prende {{count}} carte',
    captured_self_one: 'Hai preso {{article.definite}}{{card}}',
    captured_self_other: 'Hai preso {{count}} carte',
    swept: '{{player}} fa scopa',
    swept_self: 'Hai fatto scopa',
    dealerSwept_one: '{{player}} gira 15 in tavola: +1',
    dealerSwept_other: '{{player}} gira {{count}} × 15: +{{count}}',
    dealerSwept_self_one: 'Hai girato 15 in tavola: +1',
    dealerSwept_self_other: 'Hai girato {{count}} × 15: +{{count}}',
    tookRemainingCards: 'Le carte rimaste vanno a {{player}}',
    tookRemainingCards_self: 'Le carte rimaste sono tue',
    newHands: 'Carte nuove per tutti',
    kingsRedeal: 'Troppi re in tavola: si va a monte',
    mustCapture: '{{article.definite}}{{card}} deve prendere: scegli cosa',
    mustTakeSingleCard: 'Devi prendere la carta uguale, non la somma',
    wrongCaptureTotal: 'Le carte che prendi devono fare {{total}}',
    cardNotOnTable: 'Questa carta non è in tavola',
    aceMustTakeAll: 'L’asso prende tutte le carte in tavola',
    cards: 'Carte',
    primiera: 'Primiera',
    majorityItem: '{{term}}: {{value}} a {{total}}',
    tiedItem: '{{term}}: {{value}} pari',
    settebelloItem: 'Settebello',
    scopeItem: 'Scope',
    escobasItem: 'Scope',
    napolaItem: 'Napola',
    evenRound: 'Mano pari',
    winsRound: '{{player}} vince la mano',
    winsRound_self: 'Hai vinto la mano',
    teamWinsRound: 'La squadra di {{player}} vince la mano',
    teamWinsRound_self: 'La tua squadra vince la mano',
  },
};
