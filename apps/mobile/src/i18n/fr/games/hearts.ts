import type { GameText } from '../../gameText';

export const hearts: GameText = {
  name: 'Dame de pique',
  tagline: 'Évitez les cœurs et la dame de pique, ou raflez tout et faites payer les autres.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Marquez le moins possible. Chaque cœur ramassé coûte 1 point, et la dame de pique 13. Quand quelqu’un atteint le score fixé, le score le plus bas l’emporte. En cas d’égalité, on joue une manche de plus.',
    },
    {
      title: 'La distribution',
      body: 'On distribue tout le paquet, et l’as est la plus forte carte. À trois, on retire le 2 de carreau ; à cinq, le 2 de trèfle aussi.',
    },
    {
      title: 'L’échange',
      body: 'Avant de jouer, chacun passe trois cartes : à gauche à la première manche, puis à droite, puis en face, puis pas du tout. À trois et à cinq, on ne passe pas en face.',
    },
    {
      title: 'Les plis',
      body: 'On entame du plus petit trèfle. Fournissez si vous le pouvez ; sinon, jouez ce que vous voulez. Le pli va à la plus forte carte de la couleur demandée, et le gagnant entame le suivant. Il n’y a pas d’atout.',
    },
    {
      title: 'Ouvrir les cœurs',
      body: 'Vous ne pouvez jouer ni cœur ni la dame de pique au premier pli, ni entamer à cœur tant qu’aucun n’est tombé, sauf si vous n’avez rien d’autre.',
    },
    {
      title: 'Le grand chelem',
      body: 'Ramassez tous les cœurs et la dame de pique : vous marquez 0, et tous les autres 26.',
    },
  ],
  customRules: {
    play: {
      'noPassing=false':
        'Avant de jouer, chacun passe trois cartes : à gauche à la première manche, puis à droite, puis en face s’il y a quelqu’un, puis pas du tout.',
      tricks:
        'On entame du plus petit trèfle. Fournissez si vous le pouvez ; sinon, jouez ce que vous voulez. Le pli va au plus fort atout ou, à défaut, à la plus forte carte de la couleur demandée. Le gagnant entame le pli suivant.',
      breaking:
        'Vous ne pouvez pas entamer à cœur tant qu’aucun n’est tombé, sauf si vous n’avez rien d’autre.',
      'queenBreaksHearts=true': 'Jouer la dame de pique ouvre aussi les cœurs.',
    },
    scoring: {
      cards: 'Vous marquez la valeur des cartes de vos plis.',
      'pointsOnFirstTrick=false':
        'Vous ne pouvez pas jeter de carte de pénalité au premier pli, sauf si vous n’avez pas le choix.',
      'moonSubtracts=false':
        'Ramassez toutes les cartes de pénalité, et c’est le grand chelem : les autres les marquent à votre place.',
      'moonSubtracts=true':
        'Ramassez toutes les cartes de pénalité, et c’est le grand chelem : elles sont déduites de votre score.',
    },
  },
  appHandles: [
    'La donne et l’échange des trois cartes',
    'L’obligation de fournir et l’ouverture des cœurs',
    'Les tours, les plis et la feuille de marque',
  ],
  leftToYou: ['Retenir qui n’a plus de quelle couleur', 'Voir venir un grand chelem à temps'],
  tips: [
    'Passez l’as et le roi de pique, sauf si vous avez au moins trois petits piques pour les protéger.',
    'Videz une couleur courte à l’échange. Chaque fois qu’elle sera demandée, vous jetterez une mauvaise carte.',
    'Sans la dame, l’as ni le roi de pique, jouez de petits piques jusqu’à faire tomber la dame.',
    'Si un joueur a pris tous les points jusqu’ici, ramassez un cœur : mieux vaut 1 point que 26.',
  ],
  matchLengths: { 25: 'En 25', 50: 'En 50', 100: 'En 100' },
  options: {
    jackOfDiamonds: {
      label: 'Valet de carreau',
      description: 'Le ramasser retire 10 points à votre score.',
    },
    queenBreaksHearts: {
      label: 'La dame ouvre les cœurs',
      description: 'On peut entamer à cœur dès que la dame de pique est tombée.',
    },
    pointsOnFirstTrick: {
      label: 'Points au premier pli',
      description: 'On peut jeter un cœur ou la dame dès le premier pli.',
    },
    moonSubtracts: {
      label: 'Chelem à −26',
      description: 'Le grand chelem retire 26 points à son auteur, sans en donner aux autres.',
    },
    noPassing: { label: 'Sans échange', description: 'On joue toujours la main reçue.' },
  },
  presets: { omnibus: 'Omnibus' },
  messages: {
    left: 'à gauche',
    right: 'à droite',
    across: 'en face',
    passing: 'Échange {{term}}',
    choosePassCards: 'Passez {{count}} cartes à {{player}}',
    passCards: 'Passer {{term}}',
    leadOpeningCard: 'Entamez avec {{article.definite}}{{card}}',
    heartsNotBroken: 'Pas d’entame à cœur tant qu’aucun n’est tombé',
    mustLeadLowestClub: '{{article.definite}}{{card}} ouvre la manche',
    noPointsOnFirstTrick: 'Pas de carte de pénalité au premier pli',
    heartsItem: 'Cœurs',
    queenItem: 'Dame de pique',
    jackItem: 'Valet de carreau',
    penaltyCardsItem: 'Autres pénalités',
    bonusCardsItem: 'Cartes bonus',
    moonItem: 'Grand chelem',
    shotTheMoon: '{{player}} réussit le grand chelem !',
    shotTheMoon_self: 'Vous réussissez le grand chelem !',
  },
};
