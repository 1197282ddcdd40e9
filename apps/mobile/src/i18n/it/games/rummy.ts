import type { GameText } from '../../gameText';

export const rummy: GameText = {
  name: 'Ramino',
  tagline: 'Metti insieme tris e scale, calali e chiudi prima di tutti.',
  rules: [
    {
      title: 'Scopo',
      body: 'Liberati di tutte le carte calandole in combinazioni. Chi chiude segna le carte rimaste in mano agli altri, e vince il primo che arriva al traguardo.',
    },
    {
      title: 'La distribuzione',
      body: 'In due si danno dieci carte a testa, in tre o quattro se ne danno sette, in cinque o sei se ne danno sei. Si scopre una carta per iniziare gli scarti.',
    },
    {
      title: 'Le combinazioni',
      body: 'Tris e poker sono tre o quattro carte dello stesso valore, tutte di semi diversi. La scala è fatta di almeno tre carte di fila dello stesso seme. L’asso è basso: A-2-3 è una scala, D-R-A no.',
    },
    {
      title: 'Il tuo turno',
      body: 'Pesca dal mazzo o prendi l’ultimo scarto. Cala le combinazioni che vuoi e attacca carte a quelle di chiunque. Poi scarta una carta, ma non quella appena presa dagli scarti, a meno che sia l’ultima.',
    },
    {
      title: 'La chiusura',
      body: 'Chiudi calando, attaccando o scartando l’ultima carta. Fante, donna e re rimasti in mano valgono 10, l’asso 1, le altre carte il loro numero. Se chiudi in un solo turno, senza aver calato prima, fai ramino: i punti raddoppiano.',
    },
    {
      title: 'Quando finisce il mazzo',
      body: 'Si rimescolano gli scarti. Se finisce di nuovo dopo tre rimescolate, il gioco è bloccato, e chi ha meno punti in mano segna la differenza con ciascuno degli altri.',
    },
    {
      title: 'I jolly',
      body: 'Con due mazzi, ogni combinazione può avere un jolly al posto di una carta qualsiasi. Se attacchi la carta che sostituisce, il jolly è tuo; tra carte uguali devono esserci tutti e quattro i semi. Un jolly rimasto in mano vale 25.',
    },
    {
      title: 'L’apertura',
      body: 'Se c’è un minimo di apertura, le prime combinazioni vanno calate insieme e devono raggiungerlo. Prima di aprire non puoi attaccare. Il jolly vale quanto la carta che sostituisce, e l’asso prima del due vale 1.',
    },
    {
      title: 'Ramino 51 e Scala 40',
      body: 'In entrambi si danno 13 carte da due mazzi con i jolly, e l’asso è alto o basso. Lo scarto si prende solo per usarlo subito, e si chiude scartando. Paghi le carte che ti restano, o 100 se non hai aperto, e vince chi ha meno punti. A Scala si apre con 40; a Ramino con 51 e una scala senza jolly.',
    },
  ],
  customRules: {
    play: {
      melds:
        'Tris e poker sono tre o quattro carte dello stesso valore, tutte di semi diversi. La scala è fatta di almeno tre carte dello stesso seme, di fila nell’ordine dei valori. Ogni combinazione può avere un jolly.',
      'aceHigh=true': 'Se l’asso è la carta più bassa, può anche seguire la più alta.',
      turn: 'Pesca dal mazzo o prendi l’ultimo scarto. Cala le combinazioni che vuoi, attacca carte a quelle di chiunque, poi scarta.',
      'openingMinimum=30': 'Per aprire servono combinazioni da {{openingMinimum}} punti in tutto.',
      'openingMinimum=40': 'Per aprire servono combinazioni da {{openingMinimum}} punti in tutto.',
      'openingMinimum=51': 'Per aprire servono combinazioni da {{openingMinimum}} punti in tutto.',
      'pureRun=true': 'Per aprire serve anche una scala senza jolly.',
      'meldTakenCard=true': 'Puoi prendere lo scarto solo per usarlo subito.',
      'finalDiscard=true': 'Si chiude sempre con uno scarto.',
      stock:
        'Finito il mazzo, gli scarti si rimescolano fino a tre volte. Poi il gioco è bloccato.',
    },
    scoring: {
      'penaltyScoring=false': 'Chi chiude segna le carte rimaste in mano agli altri.',
      'penaltyScoring=true':
        'Quando qualcuno chiude, paghi le carte che ti restano in mano, o 100 se dovevi aprire e non l’hai fatto.',
      rummy: 'Chiudere in un solo turno, senza aver calato prima, raddoppia i punti.',
    },
  },
  appHandles: [
    'Verificare le combinazioni e mostrare dove attaccare',
    'Trovare e sommare la tua apertura',
    'Rimescolare e contare le carte rimaste',
  ],
  leftToYou: [
    'Trascinare le carte nell’ordine che preferisci',
    'Scegliere tra un tris e una scala',
    'Ricordare cos’hanno raccolto gli altri',
  ],
  tips: [
    'Meglio tenere 6-7 che 6-8. Nel primo caso aspetti due carte, nel secondo una sola.',
    'Prendi uno scarto solo se completa una combinazione, perché rivela a tutti cosa cerchi.',
    'Alle combinazioni che tieni in mano nessuno può attaccare, ma calale prima che qualcuno chiuda.',
    'Verso la fine, scarta per prime le figure che non legano.',
  ],
  matchLengths: { 1: 'Una mano', 100: 'A 100', 250: 'A 250', 500: 'A 500' },
  options: {
    jokers: {
      label: 'Due mazzi con i jolly',
      description: '13 carte a testa, e quattro jolly che sostituiscono qualsiasi carta.',
    },
    aceHigh: {
      label: 'Asso alto o basso',
      description: 'Anche D-R-A è una scala, e l’asso vale 11. R-A-2 non lo è mai.',
    },
    openingMinimum: {
      label: 'Minimo di apertura',
      description: 'I punti da raggiungere con le prime combinazioni.',
      values: { 0: 'No', 30: '30', 40: '40', 51: '51' },
    },
    pureRun: {
      label: 'Apertura con scala',
      description: 'Per aprire serve anche una scala senza jolly.',
    },
    meldTakenCard: {
      label: 'Scarto da usare subito',
      description: 'Puoi prendere l’ultimo scarto solo per calarlo o attaccarlo subito.',
    },
    finalDiscard: {
      label: 'Chiusura con scarto',
      description: 'L’ultima carta deve finire negli scarti.',
    },
    penaltyScoring: {
      label: 'Punti di penalità',
      description: 'Paghi le carte che ti restano, e vince chi ha meno punti.',
    },
  },
  presets: { rami51: 'Ramino 51', scala40: 'Scala 40' },
  messages: {
    openingMinimum: 'Si apre a {{value}}',
    openingRun: 'Apri con una scala',
    lastStock: 'Ultimo mazzo',
    meldOrDiscard: 'Scegli cosa calare o scartare',
    tapMeld: 'Attacca dove è evidenziato',
    selectionMelds: 'Puoi calare',
    canOpen: 'Con queste carte puoi aprire',
    cannotOpenYet: 'Scegli una carta da scartare',
    selectWholeOpening: 'Scegli tutte le carte per aprire',
    meldTakenCard: 'Usa la carta che hai preso',
    meld: 'Cala',
    layOff: 'Attacca',
    open: 'Apri',
    openWith: 'Apri con {{value}}',
    jokerLow: 'Jolly basso',
    jokerHigh: 'Jolly alto',
    meldTooShort: 'Scegli almeno {{count}} carte per un tris o una scala',
    notMelds: 'Tris: stesso valore, semi diversi. Scala: stesso seme, di fila',
    notMeldsWithJokers: 'Ogni combinazione può avere un solo jolly',
    openingTooLow: 'Così fai {{value}}, e per aprire serve {{total}}',
    openingLacksPureRun: 'Per aprire serve una scala senza jolly',
    mustOpenFirst: 'Prima devi aprire con le tue combinazioni',
    mustMeldTakenCard: 'Prima cala o attacca {{article.definite}}{{card}}',
    mustKeepDiscard: 'Tieni una carta da scartare',
    takeOnlyToOpen: 'Puoi prenderla solo se la usi per aprire',
    takeOnlyToMeld: 'Puoi prenderla solo per calarla o attaccarla',
    opened: '{{player}} apre con {{value}}',
    opened_self: 'Hai aperto con {{value}}',
    melded: '{{player}} cala {{count}} carte',
    melded_self: 'Hai calato {{count}} carte',
    tookJoker: '{{player}} recupera un jolly',
    tookJoker_self: 'Hai recuperato un jolly',
    reshuffling: 'Si rimescolano gli scarti',
    wentRummy: '{{player}} ha fatto ramino!',
    wentRummy_self: 'Hai fatto ramino!',
    blocked: 'Mazzo finito: gioco bloccato',
    rummyItem: 'Doppio per il ramino',
    unopenedItem: '{{player}} non ha aperto',
    unopenedItem_self: 'Non hai aperto',
    lowestHandItem: 'Vantaggio della mano più bassa ({{value}})',
  },
};
