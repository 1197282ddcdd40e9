import type { GameText } from '../../gameText';
import {
  BELOTE_CARD_RULES,
  BELOTE_MESSAGES,
  BELOTE_PLAY_PARAGRAPHS,
  BELOTE_SCORING_PARAGRAPHS,
  UNDERTRUMP_OPTION,
} from './beloteFamily';

export const belote: GameText = {
  name: 'Belote',
  tagline:
    'Il più amato di Francia: scegli la briscola, fidati del compagno e fai più punti degli altri.',
  rules: [
    {
      title: 'Scopo',
      body: 'Si gioca in quattro, a coppie. A ogni mano un giocatore prende: sceglie la briscola, e la sua coppia va in attacco e deve fare più punti dell’altra. Vince la prima coppia che arriva al traguardo; se ci arrivano entrambe, quella con più punti.',
    },
    {
      title: 'Prendere o passare',
      body: 'Si danno cinque carte a testa e se ne scopre una. A turno, prendi con quel seme come briscola oppure passi. Se passano tutti, ognuno può chiamare un altro seme. Chi prende riceve la carta scoperta, poi tutti arrivano a otto carte. Dopo due giri di passo, dà le carte il giocatore successivo.',
    },
    ...BELOTE_CARD_RULES,
    {
      title: 'Il sottotaglio',
      body: 'Se non hai il seme e non puoi superare la briscola di un avversario, devi comunque giocarne una più bassa, se ce l’hai. Con una regola della casa puoi invece scartare.',
    },
    {
      title: 'I punti',
      body: 'Se l’attacco fa più punti della difesa, ogni coppia segna i suoi. Se ne fa meno, va tutto alla difesa, tranne la belote dell’attacco. Il pareggio si chiama litige: la difesa segna, e i punti dell’attacco vanno a chi vince la mano dopo.',
    },
    {
      title: 'Le accuse',
      body: 'Con questa regola della casa, tre carte in scala dello stesso seme valgono 20, quattro 50 e cinque 100, nell’ordine 7 8 9 10 F D R A. Quattro fanti valgono 200, quattro nove 150, e quattro assi, dieci, re o donne 100. Ogni carta conta in una sola accusa. Si accusa giocando la prima carta. Solo la coppia con l’accusa migliore mostra e segna le sue: il poker batte la scala, poi decide la carta più alta, poi la briscola. In perfetta parità si annullano tutte. Con un contratto mancato o un cappotto passano a chi vince.',
    },
    {
      title: 'In due o in tre',
      body: 'Ognuno gioca per sé. In due si ricevono sei carte e poi altre tre; il resto rimane coperto, quindi la mano vale meno di 162 punti. In tre si tolgono i sette e gli otto, e chi prende deve battere ciascun avversario; altrimenti i suoi punti vanno all’avversario migliore.',
    },
  ],
  customRules: {
    play: {
      'trump=variable':
        'Si scopre una carta. A turno, prendi con quel seme come briscola oppure passi. Se passano tutti, ognuno può chiamare un altro seme.',
      'trump=fixed': 'Si scopre una carta. A turno, prendi o passi.',
      deal: 'Chi prende riceve quella carta, e tutti salgono di tre carte. Se nessuno prende, dà le carte il giocatore successivo. In quattro si gioca a coppie; in meno, ognuno per sé.',
      ...BELOTE_PLAY_PARAGRAPHS,
    },
    scoring: {
      ...BELOTE_SCORING_PARAGRAPHS,
      contract:
        'Se l’attacco fa più punti di tutti, ognuno segna i suoi. Se ne fa meno, i suoi vanno ai difensori migliori. In caso di parità, vanno a chi vince la mano dopo.',
      'declarations=true':
        'Tre carte in scala dello stesso seme valgono 20, quattro 50 e cinque 100. Quattro fanti valgono 200, quattro nove 150, e quattro assi, dieci, re o donne 100. Segna le sue accuse solo chi ha la migliore.',
    },
  },
  appHandles: [
    'I due giri di chiamata e la seconda distribuzione',
    'Quando devi tagliare, e quanto alto',
    'Annunciare la belote e trovare le accuse',
    'Contare i punti, litige compreso',
  ],
  leftToYou: ['Capire quando prendere', 'Contare le briscole', 'Leggere gli scarti del compagno'],
  tips: [
    'Tre briscole con il fante, o con il nove e un asso di un altro seme, di solito bastano per prendere.',
    'Se siete in attacco, battete subito le briscole: così nessuno vi taglia gli assi.',
    'Quando la presa è di sicuro del compagno, caricala con un dieci.',
    'Tieni una briscola per la fine. L’ultima presa vale 10 e spesso decide una mano tirata.',
  ],
  matchLengths: { 201: 'A 201', 501: 'A 501', 1001: 'A 1001', 1501: 'A 1501' },
  options: {
    declarations: { label: 'Accuse', description: 'Scale e poker valgono da 20 a 200 punti.' },
    mustUndertrump: UNDERTRUMP_OPTION,
  },
  presets: {},
  messages: {
    ...BELOTE_MESSAGES,
    takeQuestion: 'Prendi a {{suit}}?',
    takeOtherSuitQuestion: 'Prendi con un altro seme?',
    wouldPickUp: 'Riceveresti {{article.definite}}{{card}}',
    takeSuit: 'Prendo {{suitIcon}}',
    tookSuit: '{{player}} prende a {{suit}}',
    tookSuit_self: 'Hai preso a {{suit}}',
    litigeStatus: 'Litige {{value}}',
    tierce: 'Terza',
    fifty: 'Cinquanta',
    hundred: 'Cento',
    fourOfAKind: 'Poker',
    declarePoints: 'Accuso {{value}}',
    staySilent: 'Non accuso',
    showsDeclaration: '{{player}} accusa {{value}}',
    showsDeclaration_self: 'Accusi {{value}}',
    declarationsTie: 'Le accuse si annullano',
    capotDeclarationsItem: 'Accuse perse per il cappotto',
    litigeItem: 'Litige: a chi vince la prossima',
    litigeAwardItem: 'Punti sospesi del litige',
    madeContract: '{{player}} ha preso e vinto {{value}} a {{total}}',
    madeContract_self: 'Hai preso e vinto {{value}} a {{total}}',
    madeCapot: 'Cappotto! Tutte le prese a {{player}}',
    madeCapot_self: 'Cappotto! Hai fatto tutte le prese',
    failedContract: '{{player}} ha preso e perso {{value}} a {{total}}',
    failedContract_self: 'Hai preso e perso {{value}} a {{total}}',
    litige: 'Litige! {{value}} pari',
  },
};
