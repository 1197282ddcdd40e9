import type { GameText } from '../../gameText';

export const tressette: GameText = {
  name: 'Tressette',
  tagline:
    'Pas d’atout, peu de hasard : les 3 règnent, les as paient, et trois mots suffisent entre partenaires.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Atteignez le score fixé avant les autres, à la fin d’une manche. À quatre, on forme deux équipes, les partenaires face à face ; à deux, on joue en tête-à-tête. Si les deux camps y arrivent, le plus gros score l’emporte, et à égalité on continue.',
    },
    {
      title: 'Les cartes',
      body: 'De la plus forte à la plus faible : 3, 2, as, roi, cavalier, valet, 7, 6, 5, 4. Il n’y a pas d’atout.',
    },
    {
      title: 'Les plis',
      body: 'Chacun reçoit dix cartes. Le joueur à droite du donneur entame, et l’on joue dans le sens inverse des aiguilles d’une montre. Fournissez si vous le pouvez. Le pli va à la plus forte carte de la couleur demandée, et le gagnant entame le suivant.',
    },
    {
      title: 'Les points',
      body: 'Un as vaut 1 point. Chaque 3, 2, roi, cavalier et valet vaut un tiers, et les tiers en trop sont perdus. Le dernier pli ajoute 1, soit 11 points par manche. Faire les 11, c’est un cappotto.',
    },
    {
      title: 'Les signaux',
      body: 'En entamant, vous pouvez dire un mot sur cette couleur, et tout le monde l’entend. Busso : joue ta meilleure carte et reviens dans la couleur. Striscio : j’en ai d’autres. Volo : c’est ma dernière.',
    },
    {
      title: 'À deux',
      body: 'Les vingt autres cartes forment la pioche. Après chaque pli, chacun en tire une, le gagnant d’abord, et la montre à l’autre.',
    },
  ],
  customRules: {
    play: {
      tricks:
        'Fournissez si vous le pouvez ; sinon, jouez ce que vous voulez. Le pli va au plus fort atout ou, à défaut, à la plus forte carte de la couleur demandée. Le gagnant entame le pli suivant.',
      stock:
        'Les cartes non distribuées forment la pioche. Après chaque pli, chacun en tire une, le gagnant d’abord, et la montre.',
      teams:
        'À quatre ou plus, on forme deux équipes, assises en alternance. En entamant, vous pouvez dire un mot sur cette couleur. Busso : joue ta meilleure carte et reviens dans la couleur. Striscio : j’en ai d’autres. Volo : c’est ma dernière.',
    },
    scoring: {
      cards:
        'Vous marquez les points de vos plis, et les tiers en trop sont perdus. Le dernier pli ajoute 1 point.',
    },
  },
  appHandles: [
    'L’obligation de fournir et le compte en tiers',
    'Le repérage et le décompte de vos annonces',
    'La sincérité de chaque signal',
  ],
  leftToYou: ['Lire les signaux de votre partenaire', 'Retenir les 3 et les 2 déjà tombés'],
  tips: [
    'Gardez un as tant que le 3 et le 2 de sa couleur ne sont pas tombés, ou glissez-le sur un pli acquis à votre partenaire.',
    'Avec le 2 et quelques autres cartes d’une couleur, entamez petit et dites busso pour faire sortir le 3.',
    'Quand plus personne n’a de votre longue, même un 4 fait le pli, et les autres doivent y jeter des points.',
    'Le dernier pli vaut autant qu’un as. Gardez-lui une carte maîtresse.',
  ],
  matchLengths: { 11: 'En 11 pts', 21: 'En 21 pts', 31: 'En 31 pts' },
  options: {
    declarations: {
      label: 'Annonces',
      description:
        'À montrer avec votre première carte : l’as, le 2 et le 3 d’une couleur valent 3 ; un brelan d’as, de 2 ou de 3 vaut 3, et un carré 4.',
    },
  },
  presets: {},
  messages: {
    noSignal: 'Rien',
    busso: 'Busso',
    striscio: 'Striscio',
    volo: 'Volo',
    leadOrSignal: 'Entamez, avec ou sans signal',
    bussoInstruction: 'Demandez sa meilleure carte',
    striscioInstruction: 'Dites que vous en avez d’autres',
    voloInstruction: 'Dites que c’est votre dernière',
    bussoCaption: '{{player}} appelle à {{suit}}',
    bussoCaption_self: 'Vous appelez à {{suit}}',
    striscioCaption: '{{suit}} : {{player}} en a d’autres',
    striscioCaption_self: '{{suit}} : vous en avez d’autres',
    voloCaption: '{{suit}} : {{player}} n’en a plus',
    voloCaption_self: '{{suit}} : vous n’en avez plus',
    voloNeedsLastCard: 'Pas de volo : il vous reste des cartes à {{suit}}',
    signalNeedsMoreCards: '{{term}} promet d’autres cartes à {{suit}}, et c’est votre dernière',
    jokerCannotSignal: 'Un joker n’a pas de couleur à signaler',
    takenPoints: 'Points : {{value}}{{term}}',
    takenFraction: 'Points : {{term}}',
    noThirds: '',
    oneThird: '⅓',
    twoThirds: '⅔',
    drawnCards: 'Cartes piochées',
    napoletanaCall: 'Napolitaine',
    setCall: 'Buongioco',
    declared: '{{player}} annonce {{value}} points',
    declared_self: 'Vous annoncez {{value}} points',
    napoletana: 'Napolitaine à {{suit}}',
    threeOfRank: 'Trois {{ranks}}',
    fourOfRank: 'Quatre {{ranks}}',
    acesItem: 'As',
    thirdsItem: 'Autres cartes, en tiers',
    lastTrickItem: 'Dernier pli',
    cappotto: 'Cappotto ! Les {{value}} points',
    winsPlay: '{{player}} gagne aux plis, {{value}}–{{total}}',
    winsPlay_self: 'Vous gagnez aux plis, {{value}}–{{total}}',
    teamWinsPlay: '{{player}} et son équipe gagnent aux plis, {{value}}–{{total}}',
    teamWinsPlay_self: 'Votre équipe gagne aux plis, {{value}}–{{total}}',
  },
};
