import type { GameText } from '../../gameText';

export const president: GameText = {
  name: 'Presidente',
  tagline: 'Chi finisce le carte per primo comanda. Chi arriva ultimo cede le migliori.',
  rules: [
    {
      title: 'Scopo',
      body: 'Liberati delle carte prima degli altri. A ogni mano segni un punto per ogni giocatore che chiude dopo di te, e vince chi ne ha di più.',
    },
    {
      title: 'La distribuzione',
      body: 'Si distribuiscono tutte le carte; da otto giocatori in su si usano due mazzi. Il tre è la più bassa, si sale fino all’asso, e sopra a tutte c’è il due. I semi non contano.',
    },
    {
      title: 'Il gioco',
      body: 'Apri con una carta, o con più carte dello stesso valore. A turno, ognuno ne gioca altrettante di valore più alto oppure passa. Puoi passare anche se potresti giocare, e rientrare se il turno torna a te.',
    },
    {
      title: 'La presa',
      body: 'Quando tutti gli altri passano, o qualcuno gioca un due, si sgombra il tavolo e riapre chi ha giocato per ultimo. Se ha già chiuso, apre il successivo ancora in gioco.',
    },
    {
      title: 'Le cariche',
      body: 'Il primo a chiudere è il Presidente, l’ultimo lo Sguattero. Da quattro giocatori in su, il secondo è il Vicepresidente e il penultimo il Garzone. Gli altri sono Cittadini.',
    },
    {
      title: 'Lo scambio',
      body: 'Dopo la nuova distribuzione lo Sguattero dà le sue due carte migliori al Presidente, che gliene rende due a scelta. Garzone e Vicepresidente fanno lo stesso con una carta. Poi apre il Presidente.',
    },
  ],
  customRules: {
    play: {
      play: 'Apri con una carta, o con più carte dello stesso valore. A turno, ognuno ne gioca altrettante di valore più alto oppure passa.',
      'equalRankSkips=true': 'Puoi anche giocare lo stesso valore: chi viene dopo salta il turno.',
      'revolution=true': 'Quattro o più carte uguali ribaltano l’ordine dei valori.',
      clear:
        'Quando tutti gli altri passano, o qualcuno gioca il valore più alto, si sgombra il tavolo e riapre chi ha giocato per ultimo.',
      'noFinishingOnTwo=true': 'Se chiudi con il valore più alto, finisci all’ultimo posto.',
      exchange:
        'Il primo a chiudere è il Presidente, l’ultimo lo Sguattero. Dopo la nuova distribuzione lo Sguattero dà al Presidente le sue due carte migliori e ne riceve due qualsiasi. Da quattro giocatori in su, il secondo e il penultimo si scambiano una carta.',
    },
    scoring: { out: 'Segni un punto per ogni giocatore che chiude dopo di te.' },
  },
  appHandles: [
    'Dare le carte, seguire i turni e sgombrare il tavolo',
    'Quali carte puoi giocare insieme',
    'Cariche, scambio e punteggio',
  ],
  leftToYou: ['Contare i 2 e gli assi ancora in giro', 'Scegliere quando passare e quando colpire'],
  tips: [
    'Finché puoi, apri con le carte più basse. Un 3 isolato si può giocare solo in apertura.',
    'Tieni un due per la fine. Ti ridà l’apertura proprio quando serve per l’ultima carta bassa.',
    'Non spezzare una coppia bassa per rispondere a una carta singola: di un problema ne fai due.',
    'Se a un avversario resta una sola carta, apri con le coppie. Non potrà rispondere.',
  ],
  matchLengths: { 2: '2 mani', 5: '5 mani', 10: '10 mani' },
  options: {
    revolution: {
      label: 'Rivoluzione',
      description:
        'Un poker ribalta l’ordine dei valori, fino al poker successivo o alla fine della mano.',
    },
    equalRankSkips: {
      label: 'Salto a pari valore',
      description:
        'Puoi giocare lo stesso valore che è in tavola, e chi viene dopo salta il turno.',
    },
    fourOfAKindClears: {
      label: 'Il poker prende',
      description: 'Chi gioca la quarta carta di fila dello stesso valore prende subito.',
    },
    noFinishingOnTwo: {
      label: 'Vietato chiudere con il due',
      description:
        'Se chiudi con un due, o con un tre durante la rivoluzione, finisci all’ultimo posto.',
    },
  },
  presets: {},
  messages: {
    president: 'Presidente',
    vicePresident: 'Vicepres.',
    citizen: 'Cittadino',
    viceScum: 'Garzone',
    scum: 'Sguattero',
    ownScore_one: 'Tu {{count}} pt',
    ownScore_other: 'Tu {{count}} pt',
    finishedAt: '{{value}}° posto',
    reversed: 'Rivoluzione',
    tributePhase: 'Lo scambio delle carte',
    returnPhase: 'Il Presidente ricambia',
    tributeDue: 'È ora di pagare',
    giveBestCards_one: 'La tua carta migliore va a {{player}}',
    giveBestCards_other: 'Le tue {{count}} migliori vanno a {{player}}',
    give: 'Cedi',
    chooseReturnCards_one: 'Scegli una carta per {{player}}',
    chooseReturnCards_other: 'Scegli {{count}} carte per {{player}}',
    giveBack_one: 'Dai in cambio',
    giveBack_other: 'Dai {{count}} carte in cambio',
    leads: 'Apre {{player}}',
    leads_self: 'Apri tu',
    leadSet: 'Apri con una o più carte uguali',
    playedSet_one: '{{player}} gioca {{article.indefinite}}{{rank}}',
    playedSet_other: '{{player}} gioca {{term}} {{ranks}}',
    playedSet_self_one: 'Hai giocato {{article.indefinite}}{{rank}}',
    playedSet_self_other: 'Hai giocato {{term}} {{ranks}}',
    beatSet_one: 'Supera {{article.definite}}{{rank}} o passa',
    beatSet_other: 'Supera {{term}} {{ranks}} o passa',
    undercutSet_one: 'Vai sotto {{article.definite}}{{rank}} o passa',
    undercutSet_other: 'Vai sotto {{term}} {{ranks}} o passa',
    cannotBeatSet_one: 'Non puoi battere {{article.definite}}{{rank}}',
    cannotBeatSet_other: 'Non puoi battere {{term}} {{ranks}}',
    playCards: 'Gioca',
    playSet_one: 'Gioca {{article.definite}}{{rank}}',
    playSet_other: 'Gioca {{term}} {{ranks}}',
    skipped: 'Salto',
    goesOut: 'Chiudo!',
    revolutionCall: 'Rivoluzione!',
    demoted: '{{player}} chiude con {{article.indefinite}}{{rank}}: Sguattero!',
    demoted_self: 'Hai chiuso con {{article.indefinite}}{{rank}}: Sguattero!',
    mustLead: 'Apri tu: non puoi passare',
    chooseCardsFirst: 'Prima scegli le carte da giocare',
    mustPlayHigher: 'Così non superi {{article.definitePlural}}{{ranks}}',
    mustPlayLower: 'Con la rivoluzione devi andare sotto {{article.definitePlural}}{{ranks}}',
    setTooSmall_one: 'Ti serve {{article.indefinite}}{{rank}}',
    setTooSmall_other: 'Ti servirebbero {{term}} {{ranks}}',
    mustGiveBestCards_one: 'Devi cedere la tua carta migliore',
    mustGiveBestCards_other: 'Devi cedere le tue {{count}} carte migliori',
    titleItem: '{{value}}. {{term}}',
    isPresident: '{{player}} è Presidente',
    isPresident_self: 'Sei Presidente!',
  },
};
