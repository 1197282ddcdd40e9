import type { GameText } from '../../gameText';

export const thirtyOne: GameText = {
  name: 'Trentuno',
  tagline:
    'Uno scambio dopo l’altro punta al 31 in un solo seme, e bussa prima che ti raggiungano.',
  rules: [
    {
      title: 'Scopo',
      body: 'Non restare con le carte peggiori. A ogni mano chi ha meno punti perde una vita, e vince l’ultimo rimasto. Il gioco è noto anche come Schwimmen.',
    },
    {
      title: 'Quanto valgono le carte',
      body: 'Somma le tue carte di uno stesso seme. L’asso vale 11, le figure 10, le carte dal 7 al 10 il loro numero. Un tris vale 30½.',
    },
    {
      title: 'La distribuzione',
      body: 'Delle 32 carte se ne danno tre a testa, e altre tre formano la riserva. Il mazziere tiene le sue o prende la riserva al buio. Le altre tre vanno scoperte in tavola.',
    },
    {
      title: 'Il tuo turno',
      body: 'Scambia una carta con una in tavola, scambiale tutte e tre oppure passa. Non se ne possono mai scambiare due. Se passano tutti di fila, si girano tre carte nuove; se il mazzo è finito, finisce anche la mano.',
    },
    {
      title: 'La fine della mano',
      body: 'Se bussi invece di giocare, gli altri hanno ancora un turno. Chi fa 31 chiude subito la mano. Lo stesso vale per tre assi, che costano una vita a tutti gli altri.',
    },
    {
      title: 'Le vite',
      body: 'Se più giocatori hanno il punteggio più basso, perdono una vita a testa, purché qualcuno resti in gioco. Persa l’ultima vita resti «a galla»: giochi ancora, ma se perdi di nuovo sei fuori.',
    },
  ],
  customRules: {
    play: {
      deal: 'Altre tre carte formano la riserva. Il mazziere tiene le sue o prende la riserva al buio, e le altre tre vanno scoperte in tavola.',
      turn: 'Scambia una carta con una in tavola, scambiale tutte e tre oppure passa. Se passano tutti di fila, si girano tre carte nuove.',
      end: 'Se bussi invece di giocare, gli altri hanno ancora un turno. Chi fa {{topValue}} chiude subito la mano.',
    },
    scoring: {
      value: 'Conta la somma delle tue carte di uno stesso seme. Il jolly vale per qualsiasi seme.',
      'threeOfAKind=true': 'Un tris vale mezzo punto meno di {{topValue}}.',
      'threeAces=true': 'Tre assi chiudono la mano e costano una vita a tutti gli altri.',
      lives: 'Chi ha meno punti perde una vita, e vince l’ultimo rimasto.',
      'swimming=true': 'Persa l’ultima vita giochi ancora, ma se perdi di nuovo sei fuori.',
    },
  },
  appHandles: [
    'Il valore delle tue carte, a ogni scambio',
    'Annunciare il 31 appena lo fai',
    'Le vite, chi è a galla e la distribuzione',
  ],
  leftToYou: ['Ricordare quale seme raccoglie ognuno', 'Scegliere il momento per bussare'],
  tips: [
    'Non servono le carte migliori: basta non avere le peggiori. Bussare presto con 21 coglie gli altri di sorpresa.',
    'Guarda cosa prende chi viene dopo, e non lasciargli quel seme in tavola.',
    'Tre carte basse dello stesso seme ne battono due alte: 7, 8 e 9 fanno 24.',
    'Se sei di mazzo e hai tre semi diversi, prendi la riserva.',
  ],
  matchLengths: { 1: '1 vita', 2: '2 vite', 3: '3 vite', 5: '5 vite' },
  options: {
    swimming: {
      label: 'A galla',
      description: 'Persa l’ultima vita, resti in gioco finché non perdi ancora.',
    },
    threeOfAKind: { label: 'Tris', description: 'Tre carte dello stesso valore valgono 30½.' },
    threeAces: {
      label: 'Tre assi',
      description: 'Chiudono subito la mano, e tutti gli altri perdono una vita.',
    },
  },
  presets: {},
  messages: {
    threeAces: 'tre assi',
    thirtyAndAHalf: '30½',
    threeOfAKind: 'tris',
    ownHand: 'Hai {{term}}',
    shownHand: '{{player}} aveva {{term}}',
    shownHand_self: 'Avevi {{term}}',
    handCall: '{{term}}!',
    announced: '{{player}} ha {{term}}!',
    announced_self: 'Hai {{term}}!',
    spareHand: 'Riserva',
    keepThisHand: 'Tieni queste carte?',
    orTakeSpareHand: 'O prendi la riserva, al buio',
    keepHand: 'Le tengo',
    takeSpareHand: 'Prendo la riserva',
    keptHand: '{{player}} tiene le sue carte',
    keptHand_self: 'Hai tenuto le tue carte',
    tookSpareHand: '{{player}} prende la riserva',
    tookSpareHand_self: 'Hai preso la riserva',
    chooseOwnCard: 'Scegli una carta da cambiare',
    chooseTableCard: 'Ora tocca la carta che vuoi',
    lastTurn: 'Ultimo turno: cambia o passa',
    swapAll: 'Tutte e tre',
    swappedAll: '{{player}} le cambia tutte e tre',
    swappedAll_self: 'Le hai cambiate tutte e tre',
    passed: '{{player}} passa',
    passed_self: 'Hai passato',
    tableRenewed: 'Passano tutti: tre carte nuove',
    stockExhausted: 'Passano tutti, e il mazzo è finito',
    showdown: 'Carte in tavola!',
    selectOwnCardFirst: 'Prima scegli la carta da cedere',
    swapOneOrAll: 'Cambia una carta o tutte e tre',
    alreadyKnocked: '{{player}} ha già bussato',
    alreadyKnocked_self: 'Hai già bussato',
  },
};
