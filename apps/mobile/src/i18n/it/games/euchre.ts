import type { GameText } from '../../gameText';

export const euchre: GameText = {
  name: 'Euchre',
  tagline: 'Cinque carte, due fanti che comandano e una domanda: riuscite a fare tre prese?',
  rules: [
    {
      title: 'Scopo',
      body: 'Due coppie giocano con 24 carte, dal nove all’asso. Quella che sceglie la briscola va in attacco e deve fare almeno tre prese su cinque. Vince la prima coppia che arriva al traguardo.',
    },
    {
      title: 'I bower',
      body: 'Il fante di briscola, detto bower destro, è la carta più alta. Segue l’altro fante dello stesso colore, il bower sinistro, che è una briscola a tutti gli effetti. Poi vengono asso, re, donna, dieci e nove. Negli altri semi comanda l’asso.',
    },
    {
      title: 'La scelta della briscola',
      body: 'Si danno cinque carte a testa e se ne scopre una. Dalla sinistra del mazziere, ognuno può accettarla: il suo seme diventa briscola, e il mazziere la prende al posto di una sua carta. Se passano tutti, la si copre e ognuno può chiamare un altro seme.',
    },
    {
      title: 'Mazziere obbligato',
      body: 'Se al secondo giro si torna al mazziere, deve chiamare un seme. Senza questa regola può passare anche lui, e dà le carte il giocatore successivo.',
    },
    {
      title: 'L’assolo',
      body: 'Chi sceglie la briscola può tentare l’assolo. Il compagno resta fuori per quella mano.',
    },
    {
      title: 'Le prese',
      body: 'Apre il primo giocatore in gioco a sinistra del mazziere. Se puoi, rispondi al seme; altrimenti gioca ciò che vuoi. Prende la briscola più alta o, se non ce ne sono, la carta più alta del seme di uscita.',
    },
    {
      title: 'I punti',
      body: 'L’attacco segna 1 punto con tre o quattro prese e 2 con tutte e cinque: è il cappotto, che in assolo vale 4. Con meno di tre prese è euchre, e la difesa segna 2 punti.',
    },
  ],
  customRules: {
    play: {
      teams:
        'Giochi in coppia con chi ti siede di fronte. Il fante di briscola è la carta più alta del suo seme. Segue l’altro fante dello stesso colore, che è una briscola a tutti gli effetti.',
      'trump=variable':
        'Si scopre una carta. A turno, ognuno può accettarla: il suo seme diventa briscola, e il mazziere la prende al posto di una sua carta. Se passano tutti, ognuno può chiamare un altro seme.',
      'trump=fixed':
        'Si scopre una carta. A turno, ognuno può accettarla e andare in attacco; il mazziere la prende al posto di una sua carta.',
      'stickTheDealer=true': 'Se nessun altro chiama, deve farlo il mazziere.',
      'stickTheDealer=false': 'Se nessuno chiama, dà le carte il giocatore successivo.',
      alone: 'Chi chiama può tentare l’assolo: il compagno resta fuori per quella mano.',
      tricks:
        'Se puoi, rispondi al seme; altrimenti gioca ciò che vuoi. Prende la briscola più alta o, se non ce ne sono, la carta più alta del seme di uscita. Chi prende gioca per primo.',
    },
    scoring: {
      makers:
        'L’attacco segna 1 punto con più di metà delle prese, 2 con tutte e 4 con tutte in assolo. Altrimenti la difesa ne segna 2.',
    },
  },
  appHandles: [
    'I due giri di chiamata e il cambio del mazziere',
    'Mettere il bower sinistro tra le tue briscole',
    'Prese, cappotti e punteggio',
  ],
  leftToYou: ['Capire quando chiamare', 'Osare l’assolo', 'Ricordare quali bower sono usciti'],
  tips: [
    'Conta sul compagno per una presa. Se ne hai due probabili, chiama.',
    'Accettare la carta regala una briscola al mazziere. Osa di più quando è di mazzo il compagno.',
    'Se sei di mazzo, scarta l’unica carta di un seme: così potrai tagliarlo.',
    'Se la carta scoperta viene rifiutata, prova l’altro seme dello stesso colore: alla coppia del mazziere mancano quei fanti.',
  ],
  matchLengths: { 3: 'A 3', 5: 'A 5', 10: 'A 10', 15: 'A 15' },
  options: {
    stickTheDealer: {
      label: 'Mazziere obbligato',
      description: 'Se gli altri passano due volte, il mazziere deve chiamare un seme.',
    },
  },
  presets: {},
  messages: {
    upcardQuestion: 'Briscola a {{suit}}?',
    wouldPickUp: 'La carta andrebbe a {{player}}',
    wouldPickUp_self: 'La carta andrebbe a te',
    otherSuitQuestion: 'Chiami un altro seme?',
    stuckQuestion: 'Scegli la briscola',
    callInstruction: 'Il mazziere ha rifiutato {{suit}}',
    dealerMustCall: 'Sei di mazzo: devi chiamare un seme',
    orderUp: 'Accetto',
    pickUp: 'Prendo',
    callSuit: 'Chiamo {{suitIcon}}',
    goAlone: 'Assolo',
    aloneCall: 'Assolo {{suitIcon}}',
    aloneStatus: 'Assolo {{suitIcon}}',
    makesTrump: '{{player}} chiama briscola a {{suit}}',
    makesTrump_self: 'Chiami briscola a {{suit}}',
    goesAlone: '{{player}} tenta l’assolo a {{suit}}',
    goesAlone_self: 'Tenti l’assolo a {{suit}}',
    picksUp: '{{player}} prende {{article.definite}}{{card}}',
    picksUp_self: 'Ricevi {{article.definite}}{{card}}',
    discardInstruction: 'Scarta una carta',
    sittingOut: 'Non gioca',
    partnerIsAlone: 'Il compagno gioca senza di te',
    maker: 'Attacco',
    trickTally: 'Prese {{value}}–{{total}}',
    leftBowerIsTrump: '{{article.definite}}{{card}} è una briscola',
    majorityItem: 'Prese dell’attacco: {{value}} su {{total}}',
    marchItem: 'Cappotto: tutte le {{total}} prese',
    loneMarchItem: 'Cappotto in assolo: {{total}} prese',
    euchreItem: 'Euchre: l’attacco ne fa {{value}} su {{total}}',
    madeIt: '{{player}} ha chiamato e vinto',
    madeIt_self: 'Hai chiamato e vinto',
    marched: '{{player}} ha chiamato e fatto cappotto!',
    marched_self: 'Hai chiamato e fatto cappotto!',
    marchedAlone: '{{player}} ha fatto cappotto in assolo!',
    marchedAlone_self: 'Hai fatto cappotto in assolo!',
    euchred: 'Euchre! {{player}} va sotto',
    euchred_self: 'Euchre! Vai sotto',
  },
};
