import type { GameText } from '../../gameText';

export const tarot: GameText = {
  name: 'Tarocchi',
  tagline:
    'Il tarot francese: vinci l’asta e sfida tutto il tavolo, con 78 carte e il Bagatto da proteggere.',
  rules: [
    {
      title: 'Scopo',
      body: 'A ogni mano un giocatore, l’attaccante, prova a prendere abbastanza punti contro tutti gli altri. Dopo l’ultima mano vince chi ha il punteggio più alto.',
    },
    {
      title: 'Le carte',
      body: 'In ogni seme l’ordine è re, donna, cavallo, fante, poi dal 10 all’1. Ci sono anche 21 trionfi, che fanno da briscole, e il Matto. Il 21, l’1 di trionfi (il Bagatto, o Petit) e il Matto sono gli oudler. Oudler e re valgono 4½ punti, le donne 3½, i cavalli 2½, i fanti 1½ e ogni altra carta ½: 91 in tutto.',
    },
    {
      title: 'La distribuzione',
      body: 'In quattro si danno 18 carte a testa, in tre 24, e ne restano sei coperte: lo chien. In cinque se ne danno 15, con uno chien di tre. Si gioca in senso antiorario. Se il Bagatto è il tuo unico trionfo e non hai il Matto, si va a monte.',
    },
    {
      title: 'L’asta',
      body: 'Ognuno parla una sola volta, per passare o rilanciare. Con la Petite (× 1) o la Garde (× 2) raccogli lo chien. Con la Garde sans (× 4) conta per te, ma resta coperto. Con la Garde contre (× 6) conta per la difesa. Se passano tutti, si ridanno le carte.',
    },
    {
      title: 'Lo scarto',
      body: 'Dopo aver mostrato e raccolto lo chien, scarti altrettante carte, che alla fine contano per te. Re e oudler non si scartano mai. I trionfi solo se non hai altro, e vanno mostrati.',
    },
    {
      title: 'In cinque',
      body: 'Prima di scoprire lo chien, l’attaccante chiama un re, o una donna se ha tutti e quattro i re. Chi ha quella carta è il suo compagno, e non lo rivela finché non la gioca. Se è nello chien o in mano all’attaccante, questi gioca da solo. Nella prima presa non si può uscire nel seme chiamato, se non con la carta chiamata.',
    },
    {
      title: 'Le prese',
      body: 'Se puoi, rispondi al seme; altrimenti devi tagliare con un trionfo. Ogni volta che giochi un trionfo devi superare, se puoi, il più alto della presa, anche se è del compagno. Prende il trionfo più alto o, se non ce ne sono, la carta più alta del seme di uscita.',
    },
    {
      title: 'Il Matto',
      body: 'Puoi giocarlo quando vuoi, invece di rispondere. Non prende, ma resta tuo in cambio di mezzo punto. Se apre la presa, il seme lo decide la carta successiva. Nell’ultima presa passa agli avversari, tranne in caso di cappotto: allora, giocato in apertura, la vince.',
    },
    {
      title: 'I punti',
      body: 'All’attaccante servono 56 punti senza oudler, 51 con uno, 41 con due e 36 con tutti e tre. La mano vale 25 più i punti in eccesso o in difetto, il tutto moltiplicato per il contratto. Ogni difensore paga questa somma all’attaccante, o la riceve se il contratto fallisce. Se c’è un compagno, a lui va una quota e all’attaccante due. Il mezzo punto va a chi vince.',
    },
    {
      title: 'I premi',
      body: 'Petit au bout: vincere l’ultima presa con dentro il Bagatto vale 10, moltiplicato per il contratto. Poignée: subito prima della tua prima carta, mostra 10, 13 o 15 trionfi (13, 15 o 18 in tre; 8, 10 o 13 in cinque) per aggiungere 20, 30 o 40 punti a favore di chi vincerà. Cappotto: fare tutte le prese vale 200, o 400 se l’attaccante l’ha annunciato. Chi lo annuncia apre il gioco, e paga 200 se fallisce.',
    },
  ],
  customRules: {
    play: {
      cards:
        'Nel mazzo ci sono anche 21 trionfi e il Matto. Il 21, il Bagatto (l’1) e il Matto sono gli oudler. Le carte che avanzano dalla distribuzione formano lo chien.',
      bidding:
        'Ognuno parla una sola volta, per passare o rilanciare. Con la Petite (× 1) o la Garde (× 2) raccogli lo chien e scarti altrettante carte, ma né re né oudler. Con la Garde sans (× 4) conta per te ma resta coperto, e con la Garde contre (× 6) conta per la difesa.',
      partner: 'In cinque l’attaccante chiama un re, e chi ce l’ha è il suo compagno segreto.',
      tricks:
        'Se puoi, rispondi al seme; altrimenti devi tagliare. Con un trionfo devi superare, se puoi, il più alto della presa. Il Matto si gioca quando vuoi: non prende, ma resta tuo, tranne che nell’ultima presa.',
    },
    scoring: {
      values:
        'Un oudler vale 4½ punti, ogni altro trionfo ½. All’attaccante servono {{noOudler}} punti senza oudler, {{oneOudler}} con uno, {{twoOudlers}} con due e {{threeOudlers}} con tutti e tre.',
      contract:
        'La mano vale 25 più i punti in eccesso o in difetto, il tutto moltiplicato per il contratto. Ogni difensore paga questa somma all’attaccante, o la riceve se il contratto fallisce.',
      bonuses:
        'Vincere l’ultima presa con dentro il Bagatto vale 10, moltiplicato per il contratto. Una poignée di trionfi aggiunge 20, 30 o 40 punti, e il cappotto 200, o 400 se annunciato.',
    },
  },
  appHandles: [
    'La distribuzione, lo chien e uno scarto in regola',
    'Rispondere, tagliare e giocare il Matto',
    'Contare punti, premi e quote',
  ],
  leftToYou: [
    'Contare i trionfi ancora in giro',
    'Portare in salvo il Bagatto, o dargli la caccia',
    'Capire chi ha il re chiamato',
  ],
  tips: [
    'Gli oudler abbassano la soglia. Con due ti servono 15 punti in meno che senza.',
    'Usa lo scarto per restare senza un seme, e per mettere al sicuro donne e cavalli senza il loro re.',
    'In attacco, esci nel tuo seme più lungo per far consumare i trionfi alla difesa.',
    'In difesa, se l’attaccante ha già giocato e non prende, carica la presa con le tue figure.',
    'Gioca il Matto prima dell’ultima presa, o passerà agli avversari.',
  ],
  matchLengths: { 2: '2 mani', 5: '5 mani', 10: '10 mani', 20: '20 mani' },
  options: {
    misere: {
      label: 'Miseria',
      description:
        'Se non hai né trionfi né Matto, oppure né figure né oudler, accusalo e ricevi 10 punti da ognuno.',
    },
  },
  presets: {},
  messages: {
    petite: 'Petite',
    garde: 'Garde',
    gardeSans: 'Garde sans',
    gardeContre: 'Garde contre',
    bidding: 'Asta',
    chien: 'Chien',
    taker: 'Attacco',
    partner: 'Compagno',
    bidQuestion: 'Prendi?',
    outbidQuestion: 'Superi la {{term}}?',
    petiteHint: 'Raccogli lo chien, × {{count}}',
    gardeHint: 'Raccogli lo chien, × {{count}}',
    gardeSansHint: 'Lo chien è tuo, coperto, × {{count}}',
    gardeContreHint: 'Lo chien va alla difesa, × {{count}}',
    mustOutbid: 'Devi dichiarare più di una {{term}}',
    petitSec: '{{player}} ha il Bagatto secco: a monte',
    petitSec_self: 'Hai il Bagatto secco: a monte',

    callQuestion: 'Quale {{rank}} chiami?',
    callHint: 'Chi ce l’ha gioca con te in segreto',
    callAloneHint: 'Ce l’hai tu: giochi contro tutti',
    callCard: 'Chiamo {{article.definite}}{{card}}',
    rankName: '{{rank}}',
    calledCard: '{{suitIcon}} {{rank}}',
    isCalling: '{{player}} sta chiamando il compagno',
    isCalling_self: 'Stai chiamando il compagno',
    mustCallKing: 'Chiama un re, se non li hai tutti',
    playsAlone: 'La carta chiamata: {{player}} è contro tutti',
    playsAlone_self: 'La carta chiamata: giochi contro tutti',
    partnerCall: 'Sono io!',
    aloneCall: 'Contro tutti!',

    takesChien: '{{player}} raccoglie lo chien',
    takesChien_self: 'Lo chien è tuo',
    chienForTaker: 'Lo chien conta per l’attaccante',
    chienForDefence: 'Lo chien conta per la difesa',
    isDiscarding: '{{player}} sta scartando',
    isDiscarding_self: 'Stai scartando',
    chooseEcart: 'Scegli {{count}} carte da scartare',
    setAside: 'Scarta · {{value}} su {{total}}',
    cannotDiscardKing: 'I re non si possono scartare',
    cannotDiscardOudler: 'Gli oudler non si possono scartare',
    cannotDiscardTrump: 'I trionfi si scartano solo se non hai altro',
    discardsTrumps: '{{player}} ha dovuto scartare trionfi',
    discardsTrumps_self: 'Hai dovuto scartare trionfi',
    ecartRevealed: 'Lo scarto',
    chienRevealed: 'Lo chien',

    slamQuestion: 'Annunci cappotto?',
    slamHint: 'Prometti di fare tutte le prese',
    noSlam: 'No',
    announceSlam: 'Annuncio cappotto',
    startPlay: 'Gioca',
    slam: 'Cappotto',
    slamCall: 'Cappotto!',

    declareOrPlay: 'Accusa ora, o gioca una carta',
    showPoignee: 'Poignée di {{count}}',
    showsPoignee: '{{player}} mostra una {{term}}',
    showsPoignee_self: 'Mostri una {{term}}',
    simplePoignee: 'poignée',
    doublePoignee: 'doppia poignée',
    triplePoignee: 'tripla poignée',
    poigneeNeedsTrumps: 'Nella poignée si mostrano solo trionfi',
    excuseHidesTrump: 'Mostra il Matto solo se non nascondi trionfi',
    declareMisere: 'Miseria',
    trumpMisere: 'senza trionfi',
    courtMisere: 'senza figure',
    doubleMisere: 'Doppia miseria',

    cannotLeadCalledSuit: 'A {{suit}} si può aprire solo con {{article.definite}}{{rank}}',
    lastChanceForExcuse: 'Ultima occasione per il Matto',
    keepsExcuse: 'Il Matto resta a {{player}}',
    keepsExcuse_self: 'Il Matto resta a te',

    contractMade_zero: '{{player}} vince la {{term}}: {{value}} punti, nessun oudler',
    contractMade_one: '{{player}} vince la {{term}}: {{value}} punti, un oudler',
    contractMade_other: '{{player}} vince la {{term}}: {{value}} punti, {{count}} oudler',
    contractMade_self_zero: 'Vinci la {{term}}: {{value}} punti, nessun oudler',
    contractMade_self_one: 'Vinci la {{term}}: {{value}} punti, un oudler',
    contractMade_self_other: 'Vinci la {{term}}: {{value}} punti, {{count}} oudler',
    contractLost_zero: '{{player}} perde la {{term}}: {{value}} punti, nessun oudler',
    contractLost_one: '{{player}} perde la {{term}}: {{value}} punti, un oudler',
    contractLost_other: '{{player}} perde la {{term}}: {{value}} punti, {{count}} oudler',
    contractLost_self_zero: 'Perdi la {{term}}: {{value}} punti, nessun oudler',
    contractLost_self_one: 'Perdi la {{term}}: {{value}} punti, un oudler',
    contractLost_self_other: 'Perdi la {{term}}: {{value}} punti, {{count}} oudler',
    contractItem: '{{term}}: {{value}} × {{count}}',
    overItem: 'Sopra {{total}}: {{value}} × {{count}}',
    shortItem: 'Sotto {{total}}: {{value}} × {{count}}',
    petitAuBoutItem: 'Petit au bout: {{value}} × {{count}}',
    announcedSlamItem: 'Cappotto annunciato',
    slamItem: 'Cappotto',
    failedSlamItem: 'Cappotto mancato',
    defenceSlamItem: 'Cappotto della difesa',
    misereItem: 'Miseria, {{term}}',
  },
};
