import type { GameText } from '../../gameText';

export const cuckoo: GameText = {
  name: 'Cucù',
  tagline: 'Una carta, una scelta: tenerla, o rifilarla al vicino sperando in qualcosa di meglio.',
  rules: [
    {
      title: 'Scopo',
      body: 'Non finire la mano con la carta più bassa. L’asso è la più bassa, il re la più alta, e i semi non contano. Il gioco è noto anche come Asso che fugge.',
    },
    {
      title: 'Il tuo turno',
      body: 'Si dà una carta a testa. Dalla sinistra del mazziere, ognuno sta con la sua o la scambia con il giocatore successivo, che poi decide che farne.',
    },
    {
      title: 'I re',
      body: 'Chi ha un re lo mostra e dice «Cucù!». Lo scambio salta, la carta resta a te e il turno passa oltre il re.',
    },
    {
      title: 'Il mazziere',
      body: 'Il mazziere gioca per ultimo e può cambiare la sua carta alzando il mazzo. Se alza un re, lo scambio salta anche per lui.',
    },
    {
      title: 'Le vite',
      body: 'Tutti scoprono la carta, e la più bassa perde una vita. In caso di parità la perdono tutti quelli con la più bassa, purché qualcuno resti in gioco. Chi finisce le vite è fuori, e vince l’ultimo rimasto.',
    },
  ],
  customRules: {
    play: {
      turn: 'A turno, stai con la tua carta o la scambi con il giocatore successivo. Il mazziere gioca per ultimo e può cambiare la sua alzando il mazzo.',
      block: 'Una carta del valore più alto blocca lo scambio.',
    },
    scoring: {
      lives:
        'Tutti scoprono la carta, e la più bassa perde una vita. Vince l’ultimo a cui ne resta una.',
      'ties=allLose':
        'Se più giocatori hanno la più bassa, ne perdono una tutti, purché qualcuno resti in gioco.',
      'ties=nobodyLoses': 'Se più giocatori hanno la più bassa, non la perde nessuno.',
      'ties=pairsAreSafe': 'I giocatori con carte dello stesso valore sono salvi.',
    },
  },
  appHandles: [
    'Gli scambi, e i re che li bloccano',
    'Il confronto finale',
    'Le vite e la distribuzione',
  ],
  leftToYou: ['Decidere quando una carta è troppo bassa', 'Capire dov’è finito l’asso'],
  tips: [
    'Se con uno scambio ricevi una carta più alta di quella che hai dato, tienila: non può essere la più bassa.',
    'Più siete al tavolo, più bassa è la carta che puoi permetterti di tenere.',
    'Se prima di te stanno tutti, avranno carte alte. Un 7 è a rischio.',
  ],
  matchLengths: { 1: '1 vita', 2: '2 vite', 3: '3 vite', 5: '5 vite' },
  options: {
    ties: {
      label: 'Parità',
      description:
        'Chi perde se le carte più basse sono uguali. Se le coppie sono salve, perde la più bassa senza coppia.',
      values: { allLose: 'Tutti', nobodyLoses: 'Nessuno', pairsAreSafe: 'Coppie salve' },
    },
  },
  presets: {},
  messages: {
    deals: '{{player}} dà le carte',
    deals_self: 'Sei di mazzo',
    swapWithNeighbor: 'Stai, o cambia con {{player}}',
    swapWithStock: 'Stai, o alza una nuova carta',
    gaveCard: 'Hai ceduto {{article.definite}}{{card}}',
    keep: 'Sto',
    swap: 'Cambio',
    cut: 'Alzo il mazzo',
    kept: 'Sto',
    swapped: 'Cambio',
    refused: 'Mi resta',
    blocked: 'Cucù!',
    keptCard: '{{player}} tiene la sua carta',
    keptCard_self: 'Hai tenuto la tua carta',
    swappedWith: '{{player}} cambia con {{otherPlayer}}',
    swappedWith_self: 'Hai cambiato con {{otherPlayer}}',
    swappedWith_otherSelf: '{{player}} cambia con te',
    blockedSwap: '{{player}} blocca {{otherPlayer}} con un re',
    blockedSwap_self: 'Blocchi {{otherPlayer}} con un re',
    blockedSwap_otherSelf: '{{player}} ti blocca con un re',
    blockedWithTopCard: '{{player}} blocca {{otherPlayer}} con la più alta',
    blockedWithTopCard_self: 'Blocchi {{otherPlayer}} con la carta più alta',
    blockedWithTopCard_otherSelf: '{{player}} ti blocca con la carta più alta',
    cutTopCard: '{{player}} alza la più alta: niente cambio',
    cutTopCard_self: 'Hai alzato la più alta: niente cambio',
    cutCard: '{{player}} alza {{article.definite}}{{card}}',
    cutCard_self: 'Hai alzato {{article.definite}}{{card}}',
    cutKing: '{{player}} alza un re: niente cambio',
    cutKing_self: 'Hai alzato un re: niente cambio',
    shownCard: 'Carta di {{player}}',
    shownCard_self: 'La tua carta',
  },
};
