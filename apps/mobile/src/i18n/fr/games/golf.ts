import type { GameText } from '../../gameText';

export const golf: GameText = {
  name: 'Golf',
  tagline:
    'Six cartes, presque toutes cachées. Échangez, faites des paires et visez le plus petit score.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Chaque manche est un trou, et le plus petit total après le dernier trou l’emporte.',
    },
    {
      title: 'La distribution',
      body: 'Chacun reçoit six cartes face cachée, en deux rangées de trois, et en retourne deux au choix. Une carte ouvre la défausse. De cinq à huit joueurs, on prend deux paquets ; à neuf ou dix, trois.',
    },
    {
      title: 'À votre tour',
      body: 'Piochez ou prenez le dessus de la défausse, puis posez cette carte face visible à la place d’une des vôtres. Interdit de regarder une carte cachée avant de la remplacer. Une carte piochée peut aussi être jetée ; une carte prise à la défausse doit être utilisée.',
    },
    {
      title: 'La fin du trou',
      body: 'Le trou s’achève dès qu’un joueur a ses six cartes face visible. Les autres retournent les leurs et les comptent telles quelles.',
    },
    {
      title: 'Les points',
      body: 'Un 2 vaut −2, un roi 0 et un as 1. Les cartes du 3 au 10 comptent pour leur valeur, les valets et les dames pour 10. Deux cartes de même rang dans une colonne valent 0 à elles deux, même des 2.',
    },
    {
      title: 'À quatre cartes',
      body: 'Vos cartes restent face cachée, en carré, et vous voyez d’abord les deux du bas. Un 2 vaut 2. Quand votre jeu vous plaît, frappez au lieu de piocher : les autres ont encore un tour.',
    },
  ],
  customRules: {
    play: {
      'fourCards=false':
        'Vos cartes sont face cachée, sur deux rangées. Retournez-en deux au choix. Le trou s’achève dès qu’un joueur a toutes ses cartes face visible.',
      'fourCards=true':
        'Vos cartes restent face cachée, sur deux rangées, et vous en voyez d’abord deux. Frappez au lieu de piocher, et les autres ont encore un tour.',
      turn: 'Piochez ou prenez le dessus de la défausse, puis posez cette carte à la place d’une des vôtres. Une carte piochée peut aussi être jetée.',
    },
    scoring: {
      cards:
        'Vous marquez la valeur de vos cartes. Deux cartes de même rang dans une colonne valent 0 à elles deux.',
    },
  },
  appHandles: [
    'Le bon nombre de paquets pour la table',
    'Le total de vos cartes visibles',
    'Les paires, les trous et la carte de score',
  ],
  leftToYou: ['Parier ou non sur une carte cachée', 'Choisir quand finir le trou'],
  tips: [
    'Retournez des cartes de deux colonnes différentes : vous aurez deux chances de faire une paire.',
    'Gardez vos 2 dans des colonnes séparées : côte à côte, ils valent −4, mais en paire, 0.',
    'Regardez le jeu du joueur suivant avant de jeter. Ne lui offrez pas une paire.',
    'Vous menez ? Finissez vite le trou, tant que les autres ont encore des cartes à changer.',
  ],
  matchLengths: { 1: '1 trou', 3: '3 trous', 9: '9 trous', 18: '18 trous' },
  options: {
    fourCards: {
      label: 'Quatre cartes',
      description: 'Quatre cartes en carré, cachées aux autres. Frappez pour finir le trou.',
    },
    jokers: { label: 'Jokers', description: 'Deux jokers par paquet valent −2, et un 2 vaut 2.' },
  },
  presets: {},
  messages: {
    drawn: 'Piochée',
    knockedNote: 'A frappé',
    lastTurns: 'Dernier tour',
    showing: 'Visible : {{value}}',
    turnUpCards_one: 'Retournez encore une carte',
    turnUpCards_other: 'Retournez {{count}} de vos cartes',
    chooseSlot: 'Touchez la carte à remplacer',
    discardDrawn: 'La jeter',
    replacedCard: '{{player}} remplace {{article.definite}}{{card}}',
    replacedCard_self: 'Vous remplacez {{article.definite}}{{card}}',
    turnedLastCard: '{{player}} a tout retourné',
    turnedLastCard_self: 'Vous avez tout retourné',
    holeOver: 'Fin du trou : cartes sur table',
    alreadyFaceUp: 'Cette carte est déjà retournée',
    mustUseTakenCard: 'Une carte de la défausse doit remplacer une des vôtres',
    pairsItem: 'Annulé par les paires',
    wonHole: '{{player}} gagne le trou avec {{value}}',
    wonHole_self: 'Vous gagnez le trou avec {{value}}',
    holeTied: 'Trou partagé à {{value}}',
  },
};
