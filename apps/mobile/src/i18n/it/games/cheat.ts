import type { GameText } from '../../gameText';

export const cheat: GameText = {
  name: 'Dubito',
  tagline: 'Gioca le carte coperte, di’ quali sono e spera che nessuno controlli.',
  rules: [
    { title: 'Scopo', body: 'Liberati di tutte le carte prima degli altri, con o senza bugie.' },
    {
      title: 'La distribuzione',
      body: 'Si distribuiscono tutte le carte; da sei giocatori in su si usano due mazzi. I semi non contano.',
    },
    {
      title: 'La dichiarazione',
      body: 'Al tuo turno metti sul mucchio da una a quattro carte coperte e ne dichiari il valore. Il primo dichiara gli assi, il secondo i 2, e così via fino ai re, poi si ricomincia. Non si può passare, ma si può mentire.',
    },
    {
      title: '«Dubito!»',
      body: 'Gli altri hanno cinque secondi per dubitare, e conta chi lo dice per primo. Le carte dichiarate si scoprono. Se anche una sola è falsa, chi ha mentito raccoglie tutto il mucchio. Se sono tutte vere, lo raccoglie chi ha dubitato. Poi si continua con il giocatore e il valore successivi.',
    },
    {
      title: 'La chiusura',
      body: 'Anche delle tue ultime carte si può dubitare. Vinci la mano se nessuno lo fa, o se si rivelano vere.',
    },
  ],
  customRules: {
    play: {
      claim:
        'Al tuo turno metti sul mucchio da una a quattro carte coperte e ne dichiari il valore. Si parte dal valore più basso, si sale fino al più alto e si ricomincia. Mentire è permesso.',
      'adjacentRank=true': 'Puoi anche dichiarare il valore appena sotto l’ultimo.',
      'sameRank=true': 'Puoi anche ripetere l’ultimo valore.',
      challenge:
        'Gli altri hanno cinque secondi per dire «Dubito!». Se anche una sola carta è falsa, chi ha mentito raccoglie tutto il mucchio. Se sono tutte vere, lo raccoglie chi ha dubitato.',
    },
    scoring: {
      out: 'Il primo che si libera di tutte le carte senza farsi scoprire segna 1 punto.',
    },
  },
  appHandles: [
    'Il valore da dichiarare',
    'I cinque secondi, e chi ha dubitato per primo',
    'Scoprire le carte contestate, e solo quelle',
  ],
  leftToYou: ['Mentire senza battere ciglio', 'Ricordare chi ha raccolto cosa'],
  tips: [
    'Calcola quali valori ti toccheranno nei prossimi turni. Tieni quelli e bluffa con il resto.',
    'Bluffa finché il mucchio è piccolo: farsi scoprire non costa quasi nulla.',
    'Somma le carte dichiarate a quelle che hai. Se sono più di quante ne ha il mazzo, è una bugia.',
    'Dubita sempre delle ultime carte di un giocatore, e fai in modo che le tue siano vere.',
  ],
  matchLengths: { 1: 'Una mano', 2: '2 vittorie', 3: '3 vittorie' },
  options: {
    adjacentRank: {
      label: 'Uno sopra o uno sotto',
      description: 'Puoi anche dichiarare il valore appena sotto l’ultimo.',
    },
    sameRank: {
      label: 'Stesso valore',
      description: 'Puoi anche dichiarare lo stesso valore di chi ti precede.',
    },
  },
  presets: {},
  messages: {
    nextRank: 'Ora: {{article.definitePlural}}{{ranks}}',
    lastRank: 'Prima: {{article.definitePlural}}{{ranks}}',
    playOrBluff: 'Gioca {{article.definitePlural}}{{ranks}} o bluffa',
    mustBluff: 'Niente {{ranks}}: devi bluffare',
    rankChoice: '{{ranks}}',
    claimRank: 'Dichiaro {{article.definitePlural}}{{ranks}}',
    claimSet_one: 'Dichiaro {{article.indefinite}}{{rank}}',
    claimSet_other: 'Dichiaro {{term}} {{ranks}}',
    claimBubble_one: '{{article.indefinite}}{{rank}}',
    claimBubble_other: '{{term}} {{ranks}}',
    claimed_one: '{{player}} dichiara {{article.indefinite}}{{rank}}',
    claimed_other: '{{player}} dichiara {{term}} {{ranks}}',
    claimed_self_one: 'Hai dichiarato {{article.indefinite}}{{rank}}',
    claimed_self_other: 'Hai dichiarato {{term}} {{ranks}}',
    isClaimTrue: 'Credi a {{player}}?',
    heldCount_zero: 'In mano non hai {{ranks}}',
    heldCount_one: 'In mano hai {{article.indefinite}}{{rank}}',
    heldCount_other: 'In mano hai {{term}} {{ranks}}',
    winsUnlessChallenged: 'Erano le sue ultime carte!',
    believe: 'Ci credo',
    challenge: 'Dubito!',
    lied: '{{player}} mentiva: altro che {{ranks}}!',
    lied_self: 'Mentivi: altro che {{ranks}}!',
    toldTruth: '{{player}} diceva la verità',
    toldTruth_self: 'Dicevi la verità',
    pickedUp_one: '{{player}} raccoglie {{count}} carta',
    pickedUp_other: '{{player}} raccoglie {{count}} carte',
    pickedUp_self_one: 'Hai raccolto {{count}} carta',
    pickedUp_self_other: 'Hai raccolto {{count}} carte',
    wrongClaimSize: 'Scegli da 1 a {{value}} carte da giocare',
    wrongClaimedRank: 'Valore fuori turno: ora si giocano {{article.definitePlural}}{{ranks}}',
    winItem: 'Chiusura',
    wentOut: '{{player}} ha finito le carte',
    wentOut_self: 'Hai finito le carte',
  },
};
