import type { GameText } from '../../gameText';

export const ginRummy: GameText = {
  name: 'Gin Rummy',
  tagline: 'Lega le carte in segreto, poi bussa presto o tieni i nervi saldi fino al gin.',
  rules: [
    {
      title: 'Scopo',
      body: 'Lega le tue dieci carte in combinazioni: tris o poker dello stesso valore, e scale di almeno tre carte dello stesso seme. L’asso è basso. Le carte slegate sono il tuo resto: fante, donna e re valgono 10, l’asso 1, le altre il loro numero.',
    },
    {
      title: 'La prima carta',
      body: 'Si scopre una carta. Può prenderla chi non è di mazzo e, se rifiuta, il mazziere. Se passano entrambi, il primo pesca dal mazzo.',
    },
    {
      title: 'Il tuo turno',
      body: 'Pesca dal mazzo o prendi l’ultimo scarto, poi scarta una carta. Non puoi scartare quella appena presa dagli scarti.',
    },
    {
      title: 'Bussare',
      body: 'Se dopo lo scarto hai un resto di 10 o meno, puoi bussare e mostrare le carte. L’avversario attacca quelle che può alle tue combinazioni, e tu segni la differenza tra i due resti.',
    },
    {
      title: 'Il sorpasso',
      body: 'Se alla fine il resto dell’avversario non supera il tuo, la differenza va a lui, con un bonus di 25.',
    },
    {
      title: 'Gin',
      body: 'Se bussi senza resto, segni 25 punti più tutto il resto dell’avversario. Contro il gin non si attaccano carte e non c’è sorpasso.',
    },
    {
      title: 'La fine',
      body: 'Se un turno finisce con due carte nel mazzo e nessuno ha bussato, lo stesso mazziere ridà le carte. Vince il primo che arriva al traguardo.',
    },
  ],
  customRules: {
    play: {
      melds:
        'Lega le tue carte in tris o poker di semi diversi, e in scale di almeno tre carte dello stesso seme. Ogni combinazione può avere un jolly. Le carte slegate sono il tuo resto.',
      turn: 'Pesca dal mazzo o prendi l’ultimo scarto, poi scarta un’altra carta. Se un turno finisce con due carte nel mazzo, si va a monte.',
      'oklahoma=false': 'Puoi bussare se dopo lo scarto hai un resto di {{knockLimit}} o meno.',
      'oklahoma=true':
        'Puoi bussare se il tuo resto non supera la prima carta scoperta. Se è un asso, vale solo il gin.',
      layOff:
        'Poi l’avversario attacca le carte che può alle tue combinazioni, a meno che tu abbia fatto gin: nessun resto.',
    },
    scoring: {
      knock:
        'Chi ha il resto più basso segna la differenza. Se chi ha bussato non ce l’ha più basso, subisce il sorpasso.',
      'classicBonuses=false': 'Gin e sorpasso danno 25 punti in più.',
      'classicBonuses=true': 'Il gin dà 20 punti in più, il sorpasso 10.',
    },
  },
  appHandles: [
    'Raggruppare man mano le combinazioni migliori',
    'Contare il tuo resto',
    'Trovare e conteggiare le carte da attaccare',
  ],
  leftToYou: ['Bussare subito o puntare al gin', 'Ricordare cos’ha raccolto l’avversario'],
  tips: [
    'Bussa presto. Nei primi turni l’avversario ha ancora carte alte.',
    'Prendi uno scarto solo se completa una combinazione o ti fa bussare.',
    'Un valore già scartato dall’avversario di solito si può scartare senza rischi.',
    'Due carte alte in attesa della terza costano 20. A metà mazzo, lasciale andare.',
  ],
  matchLengths: { 1: 'Una mano', 50: 'A 50', 100: 'A 100', 150: 'A 150' },
  options: {
    oklahoma: {
      label: 'Oklahoma',
      description:
        'La prima carta scoperta fissa il limite per bussare. Con un asso vale solo il gin; se è di picche, la mano vale doppio.',
    },
    bigGin: {
      label: 'Big gin',
      description: 'Lega tutte le undici carte, senza scartare, per un bonus di 31.',
    },
    classicBonuses: {
      label: 'Bonus classici',
      description: 'Il gin vale 20 e il sorpasso 10, anziché 25 ciascuno.',
    },
  },
  presets: { oklahoma: 'Oklahoma' },
  messages: {
    deadwood: 'Resto {{value}}',
    knockLimit: 'Si bussa a {{value}}',
    knockLimitDoubled: 'Si bussa a {{value}} · ×2',
    ginOnly: 'Solo gin',
    ginOnlyDoubled: 'Solo gin · ×2',
    upcardQuestion: 'Prendi la prima carta?',
    upcardHint: 'Se la prendi, poi scarti',
    drawFromStock: 'Pesca dal mazzo',
    chooseDiscard: 'Scegli una carta da scartare',
    knockOrDiscard: 'Chiudi la mano o continua',
    layOffCards: 'Attacca alle sue combinazioni',
    nothingToLayOff: 'Niente di utile da attaccare',
    knockWith: 'Busso con {{value}}',
    showHand: 'Mostra le carte',
    layOffAndShow_one: 'Attacca 1 carta e mostra',
    layOffAndShow_other: 'Attacca {{count}} carte e mostra',
    takeUpcardOrPass: 'Prendi la carta scoperta o passa',
    upcardRefused: 'L’avete rifiutata entrambi: pesca dal mazzo',
    tooMuchDeadwood: 'Avresti un resto di {{value}}. Il massimo è {{total}}',
    ginRequired: 'La prima carta era un asso: vale solo il gin',
    notBigGin: 'Per il big gin devi legare tutte le carte',
    fitsNoMeld: 'Questa carta non si attacca a nessuna combinazione',
    knockCall: 'Busso!',
    ginCall: 'Gin!',
    bigGinCall: 'Big gin!',
    refusedUpcard: '{{player}} passa',
    refusedUpcard_self: 'Hai passato',
    knocked: '{{player}} bussa con {{value}}',
    knocked_self: 'Hai bussato con {{value}}',
    knockHeadline: '{{player}} ha bussato e vinto',
    knockHeadline_self: 'Hai bussato e vinto',
    ginHeadline: '{{player}} ha fatto gin!',
    ginHeadline_self: 'Hai fatto gin!',
    bigGinHeadline: '{{player}} ha fatto big gin!',
    bigGinHeadline_self: 'Hai fatto big gin!',
    undercutHeadline: 'Sorpasso di {{player}}!',
    undercutHeadline_self: 'Sorpasso: vinci tu!',
    voidDeal: 'Restano due carte e nessuno bussa: a monte',
    deadwoodItem: 'Resto di {{player}}',
    deadwoodItem_self: 'Il tuo resto',
    ginItem: 'Bonus gin',
    bigGinItem: 'Bonus big gin',
    undercutItem: 'Bonus sorpasso',
    doubledItem: 'Doppio per la carta di picche',
  },
};
