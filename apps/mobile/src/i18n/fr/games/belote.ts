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
  tagline: 'Belote, rebelote et dix de der : osez prendre, et comptez sur votre partenaire.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Quatre joueurs forment deux équipes. À chaque donne, un joueur prend : il choisit l’atout, et son équipe doit faire plus de points que l’autre. La première équipe à atteindre le score fixé gagne ; si les deux y arrivent, le plus gros score l’emporte.',
    },
    {
      title: 'La prise',
      body: 'Chacun reçoit cinq cartes, et la suivante est posée face visible : c’est la retourne. À votre tour, prenez à cette couleur ou passez. Si tout le monde passe, chacun peut prendre à une autre couleur au second tour. Le preneur ramasse la retourne, et on complète les mains à huit cartes. Si personne ne prend aux deux tours, la donne passe au joueur suivant.',
    },
    ...BELOTE_CARD_RULES,
    {
      title: 'La sous-coupe',
      body: 'Si vous ne pouvez ni fournir ni surcouper un adversaire, vous devez quand même jouer un atout plus faible si vous en avez un. Une règle maison permet de se défausser à la place.',
    },
    {
      title: 'La marque',
      body: 'Si les preneurs font plus de points que la défense, chaque camp marque les siens. S’ils en font moins, ils sont dedans : la défense marque tout, sauf leur belote. À égalité, il y a litige : la défense marque ses points, et ceux des preneurs iront aux gagnants de la donne suivante.',
    },
    {
      title: 'Les annonces',
      body: 'Avec cette règle maison, trois cartes qui se suivent dans une couleur font une tierce (20 points), quatre un cinquante et cinq un cent, dans l’ordre 7 8 9 10 V D R A. Le carré de valets vaut 200, celui de neuf 150, et ceux d’as, de dix, de rois ou de dames 100. Une carte ne sert qu’à une annonce. On annonce en jouant sa première carte. Seul le camp qui a la plus forte annonce montre et marque les siennes : le carré bat la suite, puis on départage à la hauteur, puis à l’atout. Une égalité parfaite les annule toutes. En cas de chute ou de capot, elles vont aux gagnants.',
    },
    {
      title: 'À deux ou à trois',
      body: 'Chacun joue pour soi. À deux, on reçoit six cartes, puis trois autres, et le reste demeure caché : une donne vaut donc moins de 162 points. À trois, on retire les sept et les huit, et le preneur doit battre chaque adversaire ; sinon, ses points vont au meilleur des deux.',
    },
  ],
  customRules: {
    play: {
      'trump=variable':
        'On retourne une carte. À votre tour, prenez à cette couleur ou passez. Si tout le monde passe, chacun peut prendre à une autre couleur.',
      'trump=fixed': 'On retourne une carte. À votre tour, prenez ou passez.',
      deal: 'Le preneur ramasse la retourne, et chaque main grandit de trois cartes. Si personne ne prend, la donne passe au joueur suivant. À quatre, on joue en deux équipes ; sinon, chacun pour soi.',
      ...BELOTE_PLAY_PARAGRAPHS,
    },
    scoring: {
      ...BELOTE_SCORING_PARAGRAPHS,
      contract:
        'Si les preneurs font le plus de points, chaque camp marque les siens. S’ils en font moins, ils sont dedans, et leurs points vont aux meilleurs défenseurs. En cas de litige, ils iront aux gagnants de la donne suivante.',
      'declarations=true':
        'Trois cartes qui se suivent dans une couleur valent 20, quatre 50 et cinq 100. Le carré de valets vaut 200, celui de neuf 150, et ceux d’as, de dix, de rois ou de dames 100. Seul le camp qui a la plus forte annonce marque les siennes.',
    },
  },
  appHandles: [
    'Les deux tours de parole et la fin de la donne',
    'L’obligation de couper et de monter',
    'La belote et le repérage des annonces',
    'Le décompte des points, litige compris',
  ],
  leftToYou: ['Savoir quand prendre', 'Compter les atouts', 'Lire les appels de votre partenaire'],
  tips: [
    'Trois atouts avec le valet, ou avec le neuf et un as à côté, suffisent en général pour prendre.',
    'Quand votre camp a pris, faites vite tomber les atouts pour que personne ne coupe vos as.',
    'Quand votre partenaire est sûr de faire le pli, chargez-le d’un dix.',
    'Gardez un atout pour la fin : le dix de der décide souvent d’une donne serrée.',
  ],
  matchLengths: { 201: 'En 201', 501: 'En 501', 1001: 'En 1 001', 1501: 'En 1 501' },
  options: {
    declarations: {
      label: 'Annonces',
      description: 'Les suites et les carrés rapportent de 20 à 200 points.',
    },
    mustUndertrump: UNDERTRUMP_OPTION,
  },
  presets: {},
  messages: {
    ...BELOTE_MESSAGES,
    takeQuestion: 'Vous prenez à {{suit}} ?',
    takeOtherSuitQuestion: 'Une autre couleur ?',
    wouldPickUp: 'Vous auriez {{article.definite}}{{card}}',
    takeSuit: 'Je prends {{suitIcon}}',
    tookSuit: '{{player}} prend à {{suit}}',
    tookSuit_self: 'Vous prenez à {{suit}}',
    litigeStatus: 'Litige {{value}}',
    tierce: 'Tierce',
    fifty: 'Cinquante',
    hundred: 'Cent',
    fourOfAKind: 'Carré',
    declarePoints: 'Annoncer {{value}}',
    staySilent: 'Ne rien dire',
    showsDeclaration: '{{player}} annonce {{value}}',
    showsDeclaration_self: 'Vous annoncez {{value}}',
    declarationsTie: 'Les annonces s’annulent',
    capotDeclarationsItem: 'Annonces perdues sur capot',
    litigeItem: 'Litige : points remis en jeu',
    litigeAwardItem: 'Points du litige',
    madeContract: '{{player}} fait son contrat, {{value}} à {{total}}',
    madeContract_self: 'Vous faites votre contrat, {{value}} à {{total}}',
    madeCapot: 'Capot ! {{player}} a pris et tout raflé',
    madeCapot_self: 'Capot ! Vous avez pris et tout raflé',
    failedContract: '{{player}} est dedans, {{value}} à {{total}}',
    failedContract_self: 'Vous êtes dedans, {{value}} à {{total}}',
    litige: 'Litige ! {{value}} partout',
  },
};
