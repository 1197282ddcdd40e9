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
    'Frankreichs Liebling: Bestimme den Trumpf, vertrau deinem Partner und hol mehr Punkte als die Gegner.',
  rules: [
    {
      title: 'Ziel',
      body: 'Vier Spieler bilden zwei Teams. In jeder Runde bestimmt ein Ansager den Trumpf, und sein Team muss mehr Punkte holen als das andere. Das Team, das zuerst das Punkteziel erreicht, gewinnt. Schaffen es beide, entscheidet die höhere Punktzahl.',
    },
    {
      title: 'Trumpf ansagen',
      body: 'Alle bekommen fünf Karten, eine weitere wird aufgedeckt. Reihum nimmst du ihre Farbe als Trumpf oder passt. Passen alle, darf jeder eine andere Farbe nennen. Der Ansager nimmt die offene Karte auf, und alle Hände werden auf acht aufgefüllt. Passen alle zweimal, gibt der Nächste.',
    },
    ...BELOTE_CARD_RULES,
    {
      title: 'Untertrumpfen',
      body: 'Kannst du weder bedienen noch den Trumpf eines Gegners überstechen, musst du einen kleineren Trumpf zugeben, wenn du einen hast. Per Hausregel darfst du stattdessen abwerfen.',
    },
    {
      title: 'Wertung',
      body: 'Holen die Ansager mehr als die Gegner, behält jede Partei ihre Punkte. Holen sie weniger, bekommen die Gegner alles außer der Belote der Ansager. Ein Gleichstand heißt Litige: Die Gegner schreiben ihre Punkte, die der Ansager gehen an die Sieger der nächsten Runde.',
    },
    {
      title: 'Meldungen',
      body: 'Mit dieser Hausregel zählt eine Folge von drei Karten einer Farbe 20, von vier 50 und von fünf 100, in der Reihenfolge 7 8 9 10 B D K A. Vier Buben zählen 200, vier Neunen 150, vier Asse, Zehnen, Könige oder Damen 100. Jede Karte zählt nur in einer Meldung. Du meldest mit deiner ersten Karte. Nur die Partei mit der besten Meldung zeigt und schreibt ihre Meldungen: Ein Vierling schlägt eine Folge, dann entscheidet die höhere Karte, dann Trumpf. Bei völligem Gleichstand verfallen alle. Nach einem verfehlten Kontrakt oder einem Capot gehen sie an die Sieger.',
    },
    {
      title: 'Zu zweit oder zu dritt',
      body: 'Jeder spielt für sich. Zu zweit gibt es erst sechs Karten und dann drei weitere. Der Rest bleibt verdeckt, sodass weniger als 162 Punkte im Spiel sind. Zu dritt fehlen die Siebenen und Achten, und der Ansager muss jeden Gegner schlagen. Sonst gehen seine Punkte an den besten Gegner.',
    },
  ],
  customRules: {
    play: {
      'trump=variable':
        'Eine Karte wird aufgedeckt. Reihum nimmst du ihre Farbe als Trumpf oder passt. Passen alle, darf jeder eine andere Farbe nennen.',
      'trump=fixed': 'Eine Karte wird aufgedeckt. Reihum nimmst du sie oder passt.',
      deal: 'Der Ansager nimmt diese Karte auf, und jede Hand wächst um drei Karten. Passen alle, gibt der Nächste. Vier Spieler bilden zwei Teams, sonst spielt jeder für sich.',
      ...BELOTE_PLAY_PARAGRAPHS,
    },
    scoring: {
      ...BELOTE_SCORING_PARAGRAPHS,
      contract:
        'Holen die Ansager am meisten, behält jede Partei ihre Punkte. Holen sie weniger, gehen ihre Punkte an die besten Gegner, bei Gleichstand an die Sieger der nächsten Runde.',
      'declarations=true':
        'Eine Folge von drei Karten einer Farbe zählt 20, von vier 50 und von fünf 100. Vier Buben zählen 200, vier Neunen 150, vier Asse, Zehnen, Könige oder Damen 100. Nur die Partei mit der besten Meldung schreibt ihre Meldungen.',
    },
  },
  appHandles: [
    'Beide Ansagerunden und das Nachgeben',
    'Wann du trumpfen musst und wie hoch',
    'Belote ansagen und Meldungen finden',
    'Punkte zählen, auch beim Litige',
  ],
  leftToYou: [
    'Einschätzen, ob dein Blatt reicht',
    'Trümpfe mitzählen',
    'Die Abwürfe deines Partners deuten',
  ],
  tips: [
    'Drei Trümpfe mit dem Buben, oder mit der Neun und einem Ass in einer Nebenfarbe, reichen meist zum Ansagen.',
    'Hat deine Partei angesagt, zieh früh Trumpf, damit niemand deine Asse sticht.',
    'Gehört der Stich sicher deinem Partner, schmier ihm eine Zehn.',
    'Heb einen Trumpf bis zum Schluss auf. Der letzte Stich zählt 10 und entscheidet oft eine knappe Runde.',
  ],
  matchLengths: { 201: 'Bis 201', 501: 'Bis 501', 1001: 'Bis 1001', 1501: 'Bis 1501' },
  options: {
    declarations: { label: 'Meldungen', description: 'Folgen und Vierlinge zählen 20 bis 200.' },
    mustUndertrump: UNDERTRUMP_OPTION,
  },
  presets: {},
  messages: {
    ...BELOTE_MESSAGES,
    takeQuestion: '{{suit}} als Trumpf?',
    takeOtherSuitQuestion: 'Eine andere Farbe?',
    wouldPickUp: 'Du bekämst {{article.definiteAccusative}}{{card}}{{article.ending}}',
    takeSuit: 'Nehme {{suitIcon}}',
    tookSuit: '{{player}} sagt {{suit}} an',
    tookSuit_self: 'Du sagst {{suit}} an',
    litigeStatus: 'Litige {{value}}',
    tierce: 'Terz',
    fifty: 'Fünfzig',
    hundred: 'Hundert',
    fourOfAKind: 'Vierling',
    declarePoints: '{{value}} melden',
    staySilent: 'Schweigen',
    showsDeclaration: '{{player}} meldet {{value}}',
    showsDeclaration_self: 'Du meldest {{value}}',
    declarationsTie: 'Die Meldungen heben sich auf',
    capotDeclarationsItem: 'Meldungen durch Capot verloren',
    litigeItem: 'Litige: für die nächsten Sieger',
    litigeAwardItem: 'Aus dem Litige',
    madeContract: '{{player}} sagt an und gewinnt {{value}} zu {{total}}',
    madeContract_self: 'Du sagst an und gewinnst {{value}} zu {{total}}',
    madeCapot: 'Capot! {{player}} sagt an und holt alle Stiche',
    madeCapot_self: 'Capot! Du sagst an und holst alle Stiche',
    failedContract: '{{player}} sagt an und verliert {{value}} zu {{total}}',
    failedContract_self: 'Du sagst an und verlierst {{value}} zu {{total}}',
    litige: 'Litige! Gleichstand bei {{value}}',
  },
};
