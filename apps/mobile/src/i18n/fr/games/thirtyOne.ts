import type { GameText } from '../../gameText';

export const thirtyOne: GameText = {
  name: 'Trente et un',
  tagline: 'D’échange en échange, visez 31 dans une couleur, et frappez avant qu’on vous rattrape.',
  rules: [
    {
      title: 'But du jeu',
      body: 'N’ayez pas la pire main. À chaque manche, la plus faible perd une vie, et le dernier en lice gagne. On appelle aussi ce jeu le Schwimmen.',
    },
    {
      title: 'La valeur d’une main',
      body: 'Additionnez vos cartes d’une même couleur. L’as vaut 11, une figure 10, et les cartes du 7 au 10 leur valeur. Un brelan vaut 30,5.',
    },
    {
      title: 'La distribution',
      body: 'Chacun reçoit trois des 32 cartes, et trois autres forment une main de réserve. Le donneur garde la sienne ou prend la réserve sans la voir. L’autre main est étalée sur la table.',
    },
    {
      title: 'À votre tour',
      body: 'Échangez une carte avec la table, échangez les trois, ou passez. On n’en échange jamais deux. Quand tout le monde passe d’affilée, on retourne trois nouvelles cartes ; si la pioche est vide, la manche s’arrête.',
    },
    {
      title: 'La fin de la manche',
      body: 'Frappez au lieu de jouer, et les autres ont encore un tour. Une main de 31 arrête aussitôt la manche. Un brelan d’as aussi, et il coûte une vie à tous les autres.',
    },
    {
      title: 'Les vies',
      body: 'Si les plus faibles mains sont à égalité, chacune perd une vie, sauf s’il ne devait plus rester personne. Après votre dernière vie, vous êtes en sursis : vous jouez encore, mais la prochaine défaite vous élimine.',
    },
  ],
  customRules: {
    play: {
      deal: 'Trois autres cartes forment une main de réserve. Le donneur garde la sienne ou prend la réserve sans la voir, et l’autre main est étalée sur la table.',
      turn: 'Échangez une carte avec la table, échangez les trois, ou passez. Quand tout le monde passe d’affilée, on retourne trois nouvelles cartes.',
      end: 'Frappez au lieu de jouer, et les autres ont encore un tour. Une main de {{topValue}} arrête aussitôt la manche.',
    },
    scoring: {
      value:
        'Votre main vaut le total de ses cartes d’une même couleur. Un joker compte dans toutes les couleurs.',
      'threeOfAKind=true': 'Un brelan vaut un demi-point de moins que {{topValue}}.',
      'threeAces=true': 'Un brelan d’as arrête la manche et coûte une vie à tous les autres.',
      lives: 'La main la plus faible perd une vie, et le dernier en lice gagne.',
      'swimming=true':
        'Après votre dernière vie, vous jouez encore, mais la prochaine défaite vous élimine.',
    },
  },
  appHandles: [
    'La valeur de votre main, à chaque échange',
    'L’annonce du 31 dès que vous l’avez',
    'Les vies, le sursis et la donne',
  ],
  leftToYou: ['Retenir la couleur que chacun cherche', 'Choisir le moment de frapper'],
  tips: [
    'Inutile d’avoir la meilleure main : évitez juste la pire. Frapper tôt à 21 prend les autres de court.',
    'Regardez ce que prend le joueur suivant, et ne laissez pas cette couleur sur la table.',
    'Trois petites cartes d’une couleur battent deux grosses : 7, 8 et 9 font 24.',
    'Quand vous distribuez, prenez la réserve si vos trois cartes sont de couleurs différentes.',
  ],
  matchLengths: { 1: '1 vie', 2: '2 vies', 3: '3 vies', 5: '5 vies' },
  options: {
    swimming: {
      label: 'Sursis',
      description: 'Après votre dernière vie, vous restez en jeu jusqu’à la défaite suivante.',
    },
    threeOfAKind: { label: 'Brelan', description: 'Trois cartes de même rang valent 30,5.' },
    threeAces: {
      label: 'Brelan d’as',
      description: 'Il arrête aussitôt la manche, et tous les autres perdent une vie.',
    },
  },
  presets: {},
  messages: {
    threeAces: 'trois as',
    thirtyAndAHalf: '30,5',
    threeOfAKind: 'un brelan',
    ownHand: 'Vous avez {{term}}',
    shownHand: '{{player}} avait {{term}}',
    shownHand_self: 'Vous aviez {{term}}',
    handCall: '{{term}} !',
    announced: '{{player}} a {{term}} !',
    announced_self: 'Vous avez {{term}} !',
    spareHand: 'Réserve',
    keepThisHand: 'Garder cette main ?',
    orTakeSpareHand: 'Ou prendre la réserve sans la voir',
    keepHand: 'Garder',
    takeSpareHand: 'La réserve',
    keptHand: '{{player}} garde sa main',
    keptHand_self: 'Vous gardez votre main',
    tookSpareHand: '{{player}} prend la réserve',
    tookSpareHand_self: 'Vous prenez la réserve',
    chooseOwnCard: 'Touchez la carte à échanger',
    chooseTableCard: 'Touchez la carte voulue',
    lastTurn: 'Dernier tour : échangez ou passez',
    swapAll: 'Les trois',
    swappedAll: '{{player}} échange ses trois cartes',
    swappedAll_self: 'Vous échangez vos trois cartes',
    passed: '{{player}} passe',
    passed_self: 'Vous passez',
    tableRenewed: 'Tous passent : trois nouvelles cartes',
    stockExhausted: 'Tous passent, et la pioche est vide',
    showdown: 'Cartes sur table !',
    selectOwnCardFirst: 'Choisissez d’abord la carte à céder',
    swapOneOrAll: 'Échangez une carte ou les trois',
    alreadyKnocked: '{{player}} a déjà frappé',
    alreadyKnocked_self: 'Vous avez déjà frappé',
  },
};
