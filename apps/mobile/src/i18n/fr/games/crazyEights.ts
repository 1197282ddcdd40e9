import type { GameText } from '../../gameText';

export const crazyEights: GameText = {
  name: 'Huit américain',
  tagline: 'Suivez la couleur ou le rang, et gardez un 8 pour le moment où il fera le plus mal.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Posez toutes vos cartes avant les autres. Celles qui vous restent en main comptent contre vous. Quand quelqu’un atteint le score fixé, le score le plus bas l’emporte.',
    },
    {
      title: 'La distribution',
      body: 'Chacun reçoit cinq cartes, ou sept à deux. À partir de six joueurs, on prend deux paquets. On retourne une carte pour commencer le tas ; si c’est une carte spéciale, on la recouvre de la suivante.',
    },
    {
      title: 'À votre tour',
      body: 'Posez une carte de la même couleur ou du même rang que celle du dessus. Si vous ne pouvez pas, ou ne voulez pas, piochez une carte, et votre tour est fini.',
    },
    {
      title: 'Le 8, passe-partout',
      body: 'Posez un 8 sur n’importe quelle carte et demandez une couleur. Le joueur suivant doit jouer cette couleur ou un autre 8.',
    },
    {
      title: 'Quand la pioche est vide',
      body: 'On mélange le tas, sauf la carte du dessus, pour refaire une pioche. S’il n’y a plus rien à piocher, vous pouvez passer ; si tout le monde passe, la manche est bloquée et toutes les mains comptent.',
    },
    {
      title: 'Les points',
      body: 'Un 8 coûte 50 points, une figure 10, un as 1, et les autres cartes leur valeur.',
    },
    {
      title: 'Les cartes spéciales',
      body: 'Avec les règles maison, un 2 oblige le suivant à piocher deux cartes et à passer son tour, sauf s’il pose lui aussi un 2 et transmet le total. Une dame saute le joueur suivant, un as change le sens du jeu et un 10 fait rejouer. À deux, changer de sens revient à sauter l’adversaire. Votre toute dernière carte est sans effet.',
    },
    {
      title: 'Mau-Mau',
      body: 'Cinq cartes chacun, avec un paquet de 32. Le valet est passe-partout, le 7 fait piocher deux cartes et le 8 saute un joueur ; en option, le 9 change le sens et l’as fait rejouer. Un valet coûte 20, un as 11, un roi 4 et une dame 3. À partir de cinq joueurs, on prend deux paquets.',
    },
    {
      title: 'À la française',
      body: 'Huit cartes chacun. Le 8 est passe-partout, le 2 fait piocher deux cartes, le 7 saute un joueur, le valet change le sens et le 10 fait rejouer. Un 8 coûte 32 et un as 20. À partir de cinq joueurs, on prend deux paquets.',
    },
  ],
  customRules: {
    play: {
      turn: 'Posez une carte de la même couleur ou du même rang que celle du dessus. Un passe-partout se pose sur tout et permet de demander une couleur.',
      'cardSet=american': 'Les 8 sont passe-partout.',
      'cardSet=german': 'Les valets sont passe-partout.',
      'cardSet=french': 'Les 8 sont passe-partout.',
      'drawRule=drawOne':
        'Si vous ne pouvez pas jouer, ou ne voulez pas, piochez une carte, et votre tour est fini.',
      'drawRule=playDrawn':
        'Si vous ne pouvez pas jouer, ou ne voulez pas, piochez une carte. Si elle convient, vous pouvez la poser.',
      'drawRule=untilPlayable':
        'Si vous ne pouvez pas jouer, ou ne voulez pas, piochez jusqu’à trouver une carte qui convient, puis jouez.',
      stock:
        'Quand la pioche est vide, on mélange le tas pour en refaire une. S’il n’y a plus rien à piocher et que tout le monde passe, la manche est bloquée.',
    },
    scoring: {
      cards:
        'Quand quelqu’un pose sa dernière carte, celles qui vous restent en main comptent contre vous.',
    },
  },
  appHandles: [
    'Le repérage des cartes jouables',
    'L’annonce de votre dernière carte',
    'Les pénalités, les mélanges et le score',
  ],
  leftToYou: ['Choisir le moment de sortir un 8', 'Repérer la couleur qui fait piocher un joueur'],
  tips: [
    'Gardez un 8 pour vous dépanner, mais lâchez-le dès que quelqu’un va finir : il coûte 50.',
    'Jouez le même rang pour passer à votre couleur la plus longue.',
    'Quand un joueur pioche, retenez la couleur, et revenez-y sans cesse.',
    'Si vous avez le choix, posez d’abord votre plus grosse carte.',
  ],
  matchLengths: { 1: '1 manche', 100: 'En 100', 200: 'En 200' },
  options: {
    cardSet: {
      label: 'Version',
      description: 'Fixe le paquet, la donne et les cartes spéciales.',
      values: { american: 'Américaine', german: 'Allemande', french: 'Française' },
    },
    drawRule: {
      label: 'Pioche',
      description:
        'Une carte et c’est tout, une carte à poser si elle convient, ou autant qu’il en faut pour jouer.',
      values: { drawOne: 'Une', playDrawn: 'Une, jouable', untilPlayable: 'Sans limite' },
    },
    drawTwo: {
      label: 'Plus deux',
      description:
        'Un 2 (version allemande : un 7) oblige le suivant à piocher deux cartes ou à en poser un autre.',
    },
    skip: {
      label: 'Tour sauté',
      description:
        'Une dame (version allemande : un 8 ; française : un 7) saute le joueur suivant.',
    },
    reverse: {
      label: 'Changement de sens',
      description:
        'Un as (version allemande : un 9 ; française : un valet) inverse le sens du jeu.',
    },
    playAgain: {
      label: 'Rejouer',
      description: 'Un 10 (version allemande : un as) vous fait rejouer.',
    },
  },
  presets: { mauMau: 'Mau-Mau', huitAmericain: 'À la française' },
  messages: {
    activeSuit: '{{suitIcon}} demandé',
    pendingDraw: 'Pioche +{{value}}',
    wildRank: '{{ranks}} passe-partout',
    playsClockwise: 'Sens horaire',
    playsCounterClockwise: 'Sens antihoraire',
    matchSuitOrRank: 'Jouez {{suit}} ou {{article.indefinite}}{{rank}}',
    matchNamedSuit: 'Jouez {{suit}} ou un passe-partout',
    stackOrDraw: 'Jouez {{article.indefinite}}{{rank}} ou piochez {{value}} cartes',
    noMatchDraw: 'Rien à poser : piochez',
    noMatchPass: 'Rien à poser : passez',
    playDrawnCard: 'La carte piochée est jouable',
    drawnCardUnplayable: 'La carte piochée ne va pas',
    whichSuit: 'Quelle couleur ?',
    nextPlayerFollows: 'Le suivant devra la jouer',
    drawPenalty: 'Piocher {{value}} cartes',
    drawToMatch: 'Piocher pour jouer',
    keepCard: 'La garder',
    onlyDrawnCard: 'Vous ne pouvez plus jouer que la carte piochée',
    mustNameSuit: 'Demandez une couleur avec votre passe-partout',
    nothingToDraw: 'Il n’y a plus rien à piocher',
    mustPlayOrDraw: 'Posez une carte ou piochez',
    mustPlayAfterDraw: 'Vous avez une carte jouable : posez-la',
    namedSuit: '{{player}} demande {{suit}} {{suitIcon}}',
    namedSuit_self: 'Vous demandez {{suit}} {{suitIcon}}',
    drewCards_one: '{{player}} pioche une carte',
    drewCards_other: '{{player}} pioche {{count}} cartes',
    drewCards_self_one: 'Vous piochez une carte',
    drewCards_self_other: 'Vous piochez {{count}} cartes',
    passedTurn: '{{player}} passe',
    passedTurn_self: 'Vous passez',
    missesTurn: '{{player}} saute son tour',
    missesTurn_self: 'Vous sautez votre tour',
    reversedPlay: '{{player}} change le sens',
    reversedPlay_self: 'Vous changez le sens',
    playsAgain: '{{player}} rejoue',
    playsAgain_self: 'Vous rejouez',
    americanLastCard: 'Dernière carte !',
    germanLastCard: 'Mau !',
    frenchLastCard: 'Carte !',
    blocked: 'Tout le monde passe : la manche est bloquée',
  },
};
