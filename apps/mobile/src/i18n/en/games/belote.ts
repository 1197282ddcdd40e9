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
  tagline: 'France’s favourite: take the trump, trust your partner, and outscore the other side.',
  rules: [
    {
      title: 'Goal',
      body: 'Four players form two teams. Each round, one player takes: they choose the trump, and their team must score more than the other. The first team to reach the target wins; if both do, the higher score wins.',
    },
    {
      title: 'Taking',
      body: 'Everyone gets five cards, and one is turned up. In turn, take its suit as trump or pass. If everyone passes, each player may name another suit. The taker picks up the turned card, and every hand is filled to eight. After two rounds of passes, the next player deals.',
    },
    ...BELOTE_CARD_RULES,
    {
      title: 'Undertrumping',
      body: 'If you can’t follow suit and can’t beat an opponent’s trump, you must still play a lower trump if you have one. A house rule lets you discard instead.',
    },
    {
      title: 'Scoring',
      body: 'If the takers score more than the defenders, each side keeps its points. If they score less, the defenders get everything but the takers’ belote. A tie is a litige: the defenders score, and the takers’ points go to whoever wins the next round.',
    },
    {
      title: 'Declarations',
      body: 'With this house rule, three cards in a row of one suit score 20, four 50 and five 100, in the order 7 8 9 10 J Q K A. Four jacks score 200, four nines 150, and four aces, tens, kings or queens 100. A card counts in only one. You declare as you play your first card. Only the side with the best declaration shows and scores its own: four of a kind beats a run, then the higher card wins, then trumps. An exact tie cancels them all. A failed contract or a capot hands them to the winners.',
    },
    {
      title: 'Two or three players',
      body: 'Everyone plays alone. Two players get six cards and then three more, and the rest stay hidden, so a round holds fewer than 162 points. Three players leave out the sevens and eights, and the taker must beat each opponent; otherwise the best opponent gets the taker’s points.',
    },
  ],
  customRules: {
    play: {
      'trump=variable':
        'One card is turned up. In turn, take its suit as trump or pass. If everyone passes, each player may name another suit.',
      'trump=fixed': 'One card is turned up. In turn, take or pass.',
      deal: 'The taker picks that card up, and every hand grows by three cards. If nobody takes, the next player deals. Four players form two teams; fewer play alone.',
      ...BELOTE_PLAY_PARAGRAPHS,
    },
    scoring: {
      ...BELOTE_SCORING_PARAGRAPHS,
      contract:
        'If the takers score the most, each side keeps its points. If they score less, the best defenders get theirs too. In a tie, the takers’ points go to whoever wins the next round.',
      'declarations=true':
        'Three cards in a row of one suit score 20, four 50 and five 100. Four jacks score 200, four nines 150, and four aces, tens, kings or queens 100. Only the side with the best declaration scores its own.',
    },
  },
  appHandles: [
    'Both rounds of bidding and the second deal',
    'When you must trump, and how high',
    'Calling belote and finding declarations',
    'Counting the points, litige included',
  ],
  leftToYou: ['Judging when to take', 'Counting the trumps', 'Reading your partner’s discards'],
  tips: [
    'Three trumps with the jack, or with the nine and a side ace, are usually enough to take.',
    'When your side takes, lead trumps early so that nobody can trump your aces.',
    'When your partner is sure to win a trick, add a ten to it.',
    'Keep a trump for the end. The last trick is worth 10 and often decides a close round.',
  ],
  matchLengths: { 201: 'To 201', 501: 'To 501', 1001: 'To 1,001', 1501: 'To 1,501' },
  options: {
    declarations: {
      label: 'Declarations',
      description: 'Runs and four of a kind score from 20 to 200.',
    },
    mustUndertrump: UNDERTRUMP_OPTION,
  },
  presets: {},
  messages: {
    ...BELOTE_MESSAGES,
    takeQuestion: 'Take {{suit}} as trump?',
    takeOtherSuitQuestion: 'Take with another suit?',
    wouldPickUp: 'You would pick up the {{card}}',
    takeSuit: 'Take {{suitIcon}}',
    tookSuit: '{{player}} takes with {{suit}}',
    tookSuit_self: 'You take with {{suit}}',
    litigeStatus: 'Litige {{value}}',
    tierce: 'Tierce',
    fifty: 'Fifty',
    hundred: 'Hundred',
    fourOfAKind: 'Carré',
    declarePoints: 'Declare {{value}}',
    staySilent: 'Stay silent',
    showsDeclaration: '{{player}} declares {{value}}',
    showsDeclaration_self: 'You declare {{value}}',
    declarationsTie: 'The declarations cancel out',
    capotDeclarationsItem: 'Declarations lost to the capot',
    litigeItem: 'Litige: held for the next winner',
    litigeAwardItem: 'Held from the litige',
    madeContract: '{{player}} took and won, {{value}} to {{total}}',
    madeCapot: 'Capot! {{player}} took and won every trick',
    failedContract: '{{player}} took and lost, {{value}} to {{total}}',
    litige: 'Litige! Tied at {{value}}',
  },
};
