import type { GameText } from '../../gameText';

export const cuckoo: GameText = {
  name: 'Coucou',
  tagline: 'Une carte, un choix : la garder, ou la refiler au voisin en espérant mieux.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Ne finissez pas la manche avec la plus petite carte. L’as est la plus faible, le roi la plus forte, et les couleurs ne comptent pas. On appelle aussi ce jeu l’As qui court.',
    },
    {
      title: 'À votre tour',
      body: 'Chacun reçoit une carte. En commençant à gauche du donneur, gardez la vôtre ou échangez-la avec le joueur suivant, qui décide ensuite de ce qu’il en fait.',
    },
    {
      title: 'Les rois',
      body: 'Celui qui a un roi le montre en disant « Coucou ! ». L’échange est refusé, vous restez avec votre carte, et le tour passe au joueur d’après.',
    },
    {
      title: 'Le donneur',
      body: 'Le donneur parle en dernier, et peut échanger sa carte en coupant le paquet. S’il tombe sur un roi, l’échange est refusé aussi.',
    },
    {
      title: 'Les vies',
      body: 'Chacun montre sa carte, et la plus petite perd une vie. En cas d’égalité, tous les ex æquo en perdent une, sauf s’il ne devait plus rester personne. Qui n’a plus de vie est hors jeu, et le dernier en lice gagne.',
    },
  ],
  customRules: {
    play: {
      turn: 'À votre tour, gardez votre carte ou échangez-la avec le joueur suivant. Le donneur parle en dernier, et peut échanger la sienne en coupant le paquet.',
      block: 'Une carte du rang le plus fort bloque l’échange.',
    },
    scoring: {
      lives:
        'Chacun montre sa carte, et la plus petite perd une vie. Le dernier à avoir une vie gagne.',
      'ties=allLose':
        'En cas d’égalité, tous les ex æquo en perdent une, sauf s’il ne devait plus rester personne.',
      'ties=nobodyLoses': 'En cas d’égalité, personne n’en perd.',
      'ties=pairsAreSafe': 'Les joueurs qui ont des cartes de même rang sont sauvés.',
    },
  },
  appHandles: ['Les échanges, et les rois qui les bloquent', 'L’abattage', 'Les vies et la donne'],
  leftToYou: ['Juger si votre carte est trop petite', 'Deviner où est passé l’as'],
  tips: [
    'Si un échange vous apporte mieux que ce que vous avez donné, gardez : vous ne pouvez pas avoir la plus petite.',
    'Plus la table est grande, plus vous pouvez vous permettre de garder une petite carte.',
    'Si tout le monde a gardé avant vous, les cartes sont sans doute hautes. Un 7 est en danger.',
  ],
  matchLengths: { 1: '1 vie', 2: '2 vies', 3: '3 vies', 5: '5 vies' },
  options: {
    ties: {
      label: 'Égalités',
      description:
        'Qui perd quand les plus petites cartes sont égales. Avec « Hors paires », c’est la plus petite carte isolée.',
      values: { allLose: 'Tous', nobodyLoses: 'Personne', pairsAreSafe: 'Hors paires' },
    },
  },
  presets: {},
  messages: {
    deals: '{{player}} distribue',
    deals_self: 'Vous distribuez',
    swapWithNeighbor: 'Gardez ou échangez avec {{player}}',
    swapWithStock: 'Gardez ou coupez le paquet',
    gaveCard: 'Vous avez cédé {{article.definite}}{{card}}',
    keep: 'Garder',
    swap: 'Échanger',
    cut: 'Couper',
    kept: 'Je garde',
    swapped: 'J’échange',
    refused: 'Refusé',
    blocked: 'Coucou !',
    keptCard: '{{player}} garde sa carte',
    keptCard_self: 'Vous gardez votre carte',
    swappedWith: '{{player}} échange avec {{otherPlayer}}',
    swappedWith_self: 'Vous échangez avec {{otherPlayer}}',
    swappedWith_otherSelf: '{{player}} échange avec vous',
    blockedSwap: '{{player}} bloque {{otherPlayer}} avec un roi',
    blockedSwap_self: 'Vous bloquez {{otherPlayer}} avec un roi',
    blockedSwap_otherSelf: '{{player}} vous bloque avec un roi',
    blockedWithTopCard: '{{player}} bloque {{otherPlayer}} : carte maîtresse',
    blockedWithTopCard_self: 'Vous bloquez {{otherPlayer}} : carte maîtresse',
    blockedWithTopCard_otherSelf: '{{player}} vous bloque : carte maîtresse',
    cutTopCard: '{{player}} tire une carte maîtresse : refusé',
    cutTopCard_self: 'Vous tirez une carte maîtresse : refusé',
    cutCard: '{{player}} tire {{article.definite}}{{card}}',
    cutCard_self: 'Vous tirez {{article.definite}}{{card}}',
    cutKing: '{{player}} tire un roi : pas d’échange',
    cutKing_self: 'Vous tirez un roi : pas d’échange',
    shownCard: 'Carte · {{player}}',
    shownCard_self: 'Votre carte',
  },
};
