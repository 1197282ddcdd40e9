import type { GameText } from '../../gameText';

export const spades: GameText = {
  name: 'Atout pique',
  tagline: 'Annoncez vos plis avec votre partenaire, et faites-les, sans trop en rajouter.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Vous faites équipe avec le joueur d’en face. Faites à vous deux les plis annoncés. La première équipe à atteindre le score fixé gagne ; si les deux y arrivent, le plus gros score l’emporte.',
    },
    {
      title: 'Les annonces',
      body: 'Chacun reçoit 13 cartes et fait une seule annonce, en commençant à gauche du donneur. La vôtre et celle de votre partenaire forment le contrat de l’équipe, et peu importe qui fait les plis.',
    },
    {
      title: 'Les plis',
      body: 'Le joueur à gauche du donneur entame. Fournissez si vous le pouvez ; sinon, jouez ce que vous voulez. L’atout est toujours pique, et l’as est la plus forte carte. Vous ne pouvez pas entamer à pique tant qu’aucun n’est tombé, sauf si vous n’avez rien d’autre.',
    },
    {
      title: 'Les points',
      body: 'Un contrat réussi rapporte 10 points par pli annoncé. S’il manque des plis, vous chutez et perdez 10 points par pli annoncé.',
    },
    {
      title: 'Les sacs',
      body: 'Chaque pli au-delà du contrat est un sac, qui vaut 1 point. Les sacs se cumulent de manche en manche, et chaque dizaine coûte 100 points à votre équipe.',
    },
    {
      title: 'Le nul',
      body: 'Annoncer nul, c’est promettre de ne faire aucun pli. Votre équipe gagne 100 si vous y arrivez, et perd 100 sinon. L’annonce de votre partenaire compte à part : vos plis sont des sacs et ne l’aident pas.',
    },
  ],
  customRules: {
    play: {
      teams: 'Vous faites équipe avec le joueur d’en face.',
      tricks:
        'Fournissez si vous le pouvez ; sinon, jouez ce que vous voulez. Le pli va au plus fort atout ou, à défaut, à la plus forte carte de la couleur demandée. Le gagnant entame le pli suivant. Vous ne pouvez pas entamer à l’atout tant qu’aucun n’est tombé, sauf si vous n’avez rien d’autre.',
    },
    scoring: {
      bidding:
        'Chacun annonce une fois un nombre de plis, et les annonces des partenaires forment le contrat. Réussi, il rapporte 10 points par pli annoncé ; chuté, il en coûte autant.',
      bags: 'Chaque pli au-delà du contrat est un sac, qui vaut 1 point. Chaque dizaine de sacs coûte 100 points à votre équipe.',
      nil: 'Annoncer nul, c’est promettre de ne faire aucun pli. Votre équipe gagne 100 si vous y arrivez, et perd 100 sinon.',
    },
  },
  appHandles: [
    'L’obligation de fournir et l’ouverture des piques',
    'Les plis de chacun face à son annonce',
    'Les nuls, les sacs et la feuille de marque',
  ],
  leftToYou: ['Évaluer votre main', 'Faire chuter l’adversaire, ou éviter les sacs'],
  tips: [
    'Comptez un pli par as, par roi gardé et par pique au-delà du troisième.',
    'Quand votre partenaire annonce nul, entamez de vos grosses cartes pour couvrir les siennes.',
    'Additionnez les quatre annonces. À 12 ou plus, jouez la chute ; à 10 ou moins, gare aux sacs.',
    'Contre un nul, entamez petit, et restez sous sa carte quand elle est maîtresse.',
  ],
  matchLengths: { 100: 'En 100', 300: 'En 300', 500: 'En 500' },
  options: {
    blindNil: {
      label: 'Nul aveugle',
      description:
        'Avec 100 points de retard, annoncez nul sans voir vos cartes, pour 200. Vous en échangez ensuite deux avec votre partenaire.',
    },
    nilTricksCountForTeam: {
      label: 'Les plis du nul comptent',
      description: 'Les plis d’un nul raté comptent pour l’annonce du partenaire.',
    },
    teamBidCapped: {
      label: 'Contrat limité à 13',
      description: 'Les partenaires ne peuvent pas annoncer plus de 13 plis à eux deux.',
    },
  },
  presets: {},
  messages: {
    nil: 'nul',
    blindNil: 'nul aveugle',
    nilFailed: 'Nul raté',
    bagCount: 'Sacs {{value}}',
    tricksNeeded: 'Encore {{value}}',
    bidMade: 'Réussi',
    teamBidTooHigh: 'Votre équipe ne peut pas annoncer plus de {{total}}',
    cardsUnseen: 'Vos cartes restent cachées pour l’instant',
    blindNilQuestion: 'Nul sans regarder ?',
    blindNilHint: 'Aucun pli : +200. Sinon : −200',
    lookAtCards: 'Voir mon jeu',
    isExchanging: '{{player}} passe {{count}} cartes',
    isExchanging_self: 'Vous passez {{count}} cartes',
    chooseExchangeCards: 'Passez {{count}} cartes à {{player}}',
    exchangeCards: 'Passer {{count}} cartes',
    spadesNotBroken: 'Pas d’entame à pique tant qu’aucun n’est tombé',
    trumpsNotBroken: 'Pas d’entame à l’atout tant qu’aucun n’est tombé',
    nilMadeItem: '{{player}} réussit son {{term}}',
    nilMadeItem_self: 'Vous réussissez votre {{term}}',
    nilFailedItem: '{{player}} rate son {{term}}',
    nilFailedItem_self: 'Vous ratez votre {{term}}',
    bagsItem: 'Sacs',
    bagPenaltyItem: '{{count}} sacs atteints',
    bothTeamsMade: 'Les deux équipes font leur contrat',
    bothTeamsSet: 'Les deux équipes chutent',
    teamSet: '{{player}} et {{otherPlayer}} chutent',
    teamSet_self: '{{otherPlayer}} et vous chutez',
    teamSet_otherSelf: '{{player}} et vous chutez',
  },
};
