import type { GameText } from '../../gameText';
import {
  BELOTE_CARD_RULES,
  BELOTE_MESSAGES,
  BELOTE_PLAY_PARAGRAPHS,
  BELOTE_SCORING_PARAGRAPHS,
  UNDERTRUMP_OPTION,
} from './beloteFamily';

export const coinche: GameText = {
  name: 'Coinche',
  tagline: 'La Belote con l’asta: prometti i punti, chiama la briscola e sfidali a raddoppiare.',
  rules: [
    {
      title: 'Scopo',
      body: 'Due coppie si contendono all’asta la scelta della briscola, poi provano a fare i punti promessi. Vince la prima coppia che arriva al traguardo; se ci arrivano entrambe, quella con più punti.',
    },
    {
      title: 'L’asta',
      body: 'Si danno otto carte a testa. A turno, passi o dichiari una briscola e un punteggio, da 80 a 160, di dieci in dieci. Ogni dichiarazione deve superare la precedente; la più alta è il cappotto, la promessa di fare tutte le prese. Puoi dichiarare anche dopo aver passato. L’asta si chiude quando in tre passano su una dichiarazione; se nessuno dichiara, dà le carte il giocatore successivo.',
    },
    {
      title: 'Coinche e surcoinche',
      body: 'Al tuo turno puoi contrare la dichiarazione di un avversario: è la coinche, che chiude l’asta e raddoppia la posta. Ciascuno dei due attaccanti può rispondere con la surcoinche, che la quadruplica.',
    },
    ...BELOTE_CARD_RULES,
    {
      title: 'I punti',
      body: 'L’attacco deve arrivare ai punti dichiarati e farne più della difesa. Se ci riesce, somma il contratto ai suoi punti, e la difesa segna i propri. Altrimenti la difesa segna tutti i 162 punti più il contratto. Il cappotto dichiarato vale 250. Dopo una coinche, chi vince segna tutte le prese e il doppio del contratto.',
    },
    {
      title: 'Senza briscola e tutto briscola',
      body: 'Con questa regola della casa ci sono altri due contratti, in cui nessun seme ne taglia un altro. A senza briscola (SB) gli assi valgono 19 e non c’è belote. A tutto briscola (TB) ogni seme segue l’ordine della briscola e può avere la belote, e devi superare nel seme di uscita quando puoi: fante 14, nove 9, asso 6, dieci 5, re 3, donna 1.',
    },
  ],
  customRules: {
    play: {
      auction:
        'Giochi in coppia con chi ti siede di fronte. A turno, passi o dichiari un punteggio da {{minBid}} a {{maxBid}}, oppure cappotto: tutte le prese. L’asta si chiude quando in tre passano su una dichiarazione; se nessuno dichiara, dà le carte il giocatore successivo.',
      'trump=variable': 'Ogni dichiarazione indica la briscola.',
      coinche:
        'Puoi contrare un avversario con la coinche, che chiude l’asta e raddoppia la posta. La surcoinche in risposta la raddoppia ancora.',
      ...BELOTE_PLAY_PARAGRAPHS,
    },
    scoring: {
      ...BELOTE_SCORING_PARAGRAPHS,
      contract:
        'L’attacco deve arrivare ai punti dichiarati e farne più della difesa. Il cappotto dichiarato vale {{capotBid}}.',
      'scoringMethod=bidAndCards':
        'Se ci riesce, somma il contratto ai suoi punti. Altrimenti la difesa segna tutte le prese più il contratto.',
      'scoringMethod=bidOnly': 'Chi vince la mano segna il contratto, e nient’altro.',
      'scoringMethod=cardsOnly':
        'Se ci riesce, ogni coppia segna i suoi punti. Altrimenti la difesa segna tutte le prese.',
      'trump=none': 'Senza briscola, l’asso vale 8 punti in più.',
      'noTrumpAndAllTrump=true':
        'Puoi anche dichiarare senza briscola, dove l’asso vale 8 punti in più, o tutto briscola, dove fanti e nove salgono in ogni seme e le altre carte da punti scendono.',
    },
  },
  appHandles: [
    'L’asta, la coinche e la surcoinche',
    'Quando devi tagliare, e quanto alto',
    'Annunciare belote e rebelote',
    'Contare i punti e verificare il contratto',
  ],
  leftToYou: [
    'Leggere le dichiarazioni del compagno',
    'Contare le briscole',
    'Scegliere quando contrare',
  ],
  tips: [
    'Apri a 80 con tre briscole, fante compreso, e un asso di un altro seme; a 90 se hai anche il nove.',
    'Rilancia sul compagno di 20 con il fante di briscola, e di 10 con il nove o un asso di un altro seme. I bot fanno lo stesso.',
    'Per contrare servono briscole, non solo assi. Un asso tagliato non vale niente.',
    'Se il contratto è del compagno, esci a briscola per aiutarlo a togliere quelle avversarie.',
  ],
  matchLengths: { 300: 'A 300', 1000: 'A 1000', 2000: 'A 2000', 3000: 'A 3000' },
  options: {
    scoringMethod: {
      label: 'Punteggio',
      description:
        'Si segna il contratto, le carte prese o entrambi. Con le sole carte, la coinche le raddoppia.',
      values: { bidAndCards: 'Entrambi', bidOnly: 'Contratto', cardsOnly: 'Carte' },
    },
    noTrumpAndAllTrump: {
      label: 'Senza briscola e tutto briscola',
      description: 'Oltre ai quattro semi si possono dichiarare altri due contratti.',
    },
    mustUndertrump: UNDERTRUMP_OPTION,
  },
  presets: {},
  messages: {
    ...BELOTE_MESSAGES,
    noTrump: 'SB',
    allTrump: 'TB',
    trumpChoice: '{{term}}',
    capot: 'Cappotto',
    coinche: 'Coinche',
    surcoinche: 'Surcoinche',
    pointBid: '{{value}} {{term}}',
    capotBid: 'Cappotto {{term}}',
    pointStatus: '{{term}} {{value}}',
    capotStatus: '{{term}} cappotto',
    multiplier: '×{{value}}',
    placeBid: 'Dico {{value}} {{term}}',
    openQuestion: 'Apri l’asta?',
    openInstruction: 'Scegli i punti e la briscola',
    raiseQuestion: 'Rilanci?',
    highestBid: '{{player}} ha detto {{value}} {{term}}',
    highestBid_self: 'Hai detto {{value}} {{term}}',
    coincheQuestion: 'Coinche sul cappotto?',
    coincheInstruction: 'La posta raddoppia',
    surcoincheQuestion: 'Coinche! Surcoinche?',
    surcoincheInstruction: 'La posta raddoppia ancora',
    playsContract: '{{player}} gioca {{value}} {{term}}',
    playsContract_self: 'Giochi {{value}} {{term}}',
    playsCapot: '{{player}} gioca cappotto {{term}}',
    playsCapot_self: 'Giochi cappotto {{term}}',
    bidTooLow: 'Dichiara almeno {{value}}',
    biddingClosed: 'Non si può più rilanciare',
    cannotCoincheOwnBid: 'Non puoi contrare la tua coppia',
    bidItem: 'Contratto: {{value}} {{term}}',
    capotBidItem: 'Contratto: cappotto {{term}}',
    doubleItem: '{{term}} ×{{value}}',
    failedCoincheItem: 'Coinche fallita',
    madeContract: '{{player}} ha dichiarato {{total}} e fatto {{value}}',
    madeContract_self: 'Hai dichiarato {{total}} e fatto {{value}}',
    failedContract: '{{player}} ha dichiarato {{total}} e fatto solo {{value}}',
    failedContract_self: 'Hai dichiarato {{total}} e fatto solo {{value}}',
    failedMajority: '{{player}} non ha battuto la difesa: {{value}} a {{total}}',
    failedMajority_self: 'Non hai battuto la difesa: {{value}} a {{total}}',
    madeCapot: '{{player}} ha dichiarato e fatto cappotto!',
    madeCapot_self: 'Hai dichiarato e fatto cappotto!',
    failedCapot: '{{player}} ha mancato il cappotto dichiarato',
    failedCapot_self: 'Hai mancato il cappotto dichiarato',
  },
};
