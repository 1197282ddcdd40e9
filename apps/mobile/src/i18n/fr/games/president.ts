import type { GameText } from '../../gameText';

export const president: GameText = {
  name: 'Président',
  tagline:
    'Videz votre main en premier pour régner sur la table. Le dernier cède ses meilleures cartes.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Débarrassez-vous de vos cartes avant les autres. À chaque manche, vous marquez un point par joueur qui finit après vous, et le meilleur total l’emporte.',
    },
    {
      title: 'La distribution',
      body: 'On distribue toutes les cartes, avec deux paquets à partir de huit joueurs. Le 3 est la plus faible, puis on monte jusqu’à l’as, et le 2 est la plus forte. Les couleurs ne comptent pas.',
    },
    {
      title: 'Le jeu',
      body: 'Ouvrez avec une carte, ou plusieurs de même rang. À son tour, chacun pose autant de cartes d’un rang supérieur, ou passe. Vous pouvez passer même si vous avez de quoi jouer, et rejouer si le tour vous revient.',
    },
    {
      title: 'Fermer le pli',
      body: 'Quand tous les autres passent, ou qu’un 2 est posé, on ramasse le tas et le dernier à avoir joué rouvre. S’il a fini, la main passe au suivant encore en jeu.',
    },
    {
      title: 'Les titres',
      body: 'Le premier à finir est le Président, et le dernier le Trou. À quatre ou plus, le deuxième est Vice-président et l’avant-dernier Vice-trou. Les autres sont Neutres.',
    },
    {
      title: 'L’échange',
      body: 'Après la donne suivante, le Trou cède ses deux meilleures cartes au Président, qui lui en rend deux de son choix. Le Vice-trou et le Vice-président font de même avec une carte. Le Président ouvre ensuite.',
    },
  ],
  customRules: {
    play: {
      play: 'Ouvrez avec une carte, ou plusieurs de même rang. À son tour, chacun pose autant de cartes d’un rang supérieur, ou passe.',
      'equalRankSkips=true':
        'Vous pouvez aussi poser le même rang, ce qui fait sauter le tour du suivant.',
      'revolution=true': 'Poser quatre cartes ou plus d’un coup inverse l’ordre des cartes.',
      clear:
        'Quand tous les autres passent, ou que le rang le plus fort est posé, on ramasse le tas et le dernier à avoir joué rouvre.',
      'noFinishingOnTwo=true': 'Finir sur le rang le plus fort vous envoie à la dernière place.',
      exchange:
        'Le premier à finir est le Président, et le dernier le Trou. Après la donne suivante, le Trou cède ses deux meilleures cartes au Président, qui lui en rend deux de son choix. À quatre ou plus, le deuxième et l’avant-dernier échangent une carte.',
    },
    scoring: { out: 'Vous marquez un point par joueur qui finit après vous.' },
  },
  appHandles: [
    'La donne, les tours et le ramassage du tas',
    'Les cartes que vous pouvez poser',
    'Les titres, l’échange et le score',
  ],
  leftToYou: ['Compter les 2 et les as encore en jeu', 'Savoir quand passer et quand frapper fort'],
  tips: [
    'Ouvrez avec vos plus petites cartes tant que vous le pouvez : un 3 isolé ne se joue qu’en ouverture.',
    'Gardez un 2 pour la fin. Il vous rend la main juste à temps pour votre dernière petite carte.',
    'Ne cassez pas une petite paire pour suivre sur une carte seule : d’un problème, vous en faites deux.',
    'Quand un adversaire n’a plus qu’une carte, ouvrez avec des paires : il ne peut pas suivre.',
  ],
  matchLengths: { 2: '2 manches', 5: '5 manches', 10: '10 manches' },
  options: {
    revolution: {
      label: 'Révolution',
      description:
        'Poser un carré inverse l’ordre des cartes, jusqu’au prochain carré ou à la fin de la manche.',
    },
    equalRankSkips: {
      label: 'Même rang, tour sauté',
      description: 'Vous pouvez poser le même rang que sur le tas, et le suivant saute son tour.',
    },
    fourOfAKindClears: {
      label: 'Le carré ferme',
      description: 'Qui pose la quatrième carte d’affilée d’un même rang remporte aussitôt le pli.',
    },
    noFinishingOnTwo: {
      label: 'Interdit de finir sur un 2',
      description: 'Finir sur un 2, ou sur un 3 en révolution, vous envoie à la dernière place.',
    },
  },
  presets: {},
  messages: {
    president: 'Président',
    vicePresident: 'Vice-prés.',
    citizen: 'Neutre',
    viceScum: 'Vice-trou',
    scum: 'Trou',
    ownScore_one: 'Vous {{count}} pt',
    ownScore_other: 'Vous {{count}} pts',
    finishedAt: 'Fini n° {{value}}',
    reversed: 'Révolution',
    tributePhase: 'L’échange des cartes',
    returnPhase: 'Le Président rend des cartes',
    tributeDue: 'C’est l’heure de payer',
    giveBestCards_one: 'Votre meilleure carte à {{player}}',
    giveBestCards_other: 'Vos {{count}} meilleures cartes à {{player}}',
    give: 'Donner',
    chooseReturnCards_one: 'Rendez une carte à {{player}}',
    chooseReturnCards_other: 'Rendez {{count}} cartes à {{player}}',
    giveBack_one: 'Rendre la carte',
    giveBack_other: 'Rendre {{count}} cartes',
    leads: '{{player}} a la main',
    leads_self: 'Vous avez la main',
    leadSet: 'Posez une ou plusieurs cartes',
    playedSet_one: '{{player}} pose {{article.indefinite}}{{rank}}',
    playedSet_other: '{{player}} pose {{term}} {{ranks}}',
    playedSet_self_one: 'Vous posez {{article.indefinite}}{{rank}}',
    playedSet_self_other: 'Vous posez {{term}} {{ranks}}',
    beatSet_one: 'Battez {{article.definite}}{{rank}} ou passez',
    beatSet_other: 'Battez {{term}} {{ranks}} ou passez',
    undercutSet_one: 'Jouez sous {{article.definite}}{{rank}} ou passez',
    undercutSet_other: 'Jouez sous {{term}} {{ranks}} ou passez',
    cannotBeatSet_one: 'Impossible de battre {{article.definite}}{{rank}}',
    cannotBeatSet_other: 'Impossible de battre {{term}} {{ranks}}',
    playCards: 'Poser',
    playSet_one: 'Poser {{article.definite}}{{rank}}',
    playSet_other: 'Poser {{term}} {{ranks}}',
    skipped: 'Tour sauté',
    goesOut: 'J’ai fini !',
    revolutionCall: 'Révolution !',
    demoted: '{{player}} finit sur {{article.indefinite}}{{rank}} : Trou !',
    demoted_self: 'Vous finissez sur {{article.indefinite}}{{rank}} : Trou !',
    mustLead: 'Vous avez la main : impossible de passer',
    chooseCardsFirst: 'Choisissez d’abord les cartes à poser',
    mustPlayHigher: 'Cela ne bat pas les {{ranks}}',
    mustPlayLower: 'En révolution, il faut jouer sous les {{ranks}}',
    setTooSmall_one: 'Il vous faut {{article.indefinite}}{{rank}}',
    setTooSmall_other: 'Il vous faudrait {{term}} {{ranks}}',
    mustGiveBestCards_one: 'Vous devez donner votre meilleure carte',
    mustGiveBestCards_other: 'Vous devez donner vos {{count}} meilleures cartes',
    titleItem: '{{value}}. {{term}}',
    isPresident: '{{player}} prend la présidence',
    isPresident_self: 'Vous prenez la présidence !',
  },
};
