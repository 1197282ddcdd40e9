import type { GameText } from '../../gameText';

export const ohHell: GameText = {
  name: 'Ascenseur',
  tagline: 'Annoncez exactement vos plis. Un de trop ne vaut pas mieux qu’un de moins.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Faites exactement le nombre de plis annoncé, manche après manche. Après la dernière, le meilleur score l’emporte.',
    },
    {
      title: 'La distribution',
      body: 'On commence par la plus grande main, puis on distribue une carte de moins à chaque manche, jusqu’à une seule. On part de huit cartes au plus à six joueurs, et de sept à sept joueurs. Après la donne, on retourne la carte suivante : sa couleur est l’atout.',
    },
    {
      title: 'Les annonces',
      body: 'En commençant à gauche du donneur, chacun annonce un nombre de plis, zéro compris. Le donneur parle en dernier, et le total des annonces ne doit pas égaler le nombre de plis : il y a donc toujours un perdant.',
    },
    {
      title: 'Les plis',
      body: 'Le joueur à gauche du donneur entame librement. Fournissez si vous le pouvez ; sinon, coupez ou défaussez-vous. Le pli va au plus fort atout ou, à défaut, à la plus forte carte de la couleur demandée. L’as est la plus forte carte.',
    },
    {
      title: 'Les points',
      body: 'Chaque pli vaut 1 point. Faites exactement votre annonce, et vous en gagnez 10 de plus.',
    },
  ],
  customRules: {
    play: {
      'handSequence=down':
        'On commence par la plus grande main, puis on distribue une carte de moins à chaque manche, jusqu’à une seule.',
      'handSequence=downUp':
        'On descend de la plus grande main jusqu’à une carte, puis on remonte.',
      'handSequence=up':
        'On commence à une carte, puis on en distribue une de plus à chaque manche, jusqu’à la plus grande main.',
      'handSequence=upDown': 'On monte d’une carte jusqu’à la plus grande main, puis on redescend.',
      end: 'La partie s’arrête après la dernière main, sauf si un score ou un nombre de manches est fixé : la série recommence alors.',
      'trump=variable': 'Après la donne, on retourne la carte suivante : sa couleur est l’atout.',
      tricks:
        'Fournissez si vous le pouvez ; sinon, jouez ce que vous voulez. Le pli va au plus fort atout ou, à défaut, à la plus forte carte de la couleur demandée. Le gagnant entame le pli suivant.',
    },
    scoring: {
      bidding:
        'Chacun annonce un nombre de plis, le donneur en dernier. Faites-en exactement autant, et vous marquez {{pointsPerTrick}} par pli, plus une prime de {{exactBidBonus}}.',
      'dealerBidRestricted=true':
        'Le donneur ne peut pas porter le total des annonces au nombre exact de plis.',
      'missedBidScoring=tricks': 'En cas d’échec, vous marquez quand même vos plis.',
      'missedBidScoring=nothing': 'En cas d’échec, vous ne marquez rien.',
      'missedBidScoring=penalty': 'En cas d’échec, vous perdez {{pointsPerTrick}} par pli d’écart.',
    },
  },
  appHandles: [
    'La taille des mains, l’atout et l’annonce interdite au donneur',
    'Les plis de chacun face à son annonce',
    'Les primes et la feuille de marque',
  ],
  leftToYou: ['Deviner ce qui n’a pas été distribué', 'Refiler un pli de trop à un rival'],
  tips: [
    'Méfiez-vous des cartes moyennes. Les as et les 2 sont prévisibles, pas les 9 et les 10.',
    'Si la table a trop annoncé, faites vite vos plis. Si elle a trop peu annoncé, lâchez vite vos grosses cartes.',
    'Avec de petites mains, presque tout le paquet est hors jeu : même un petit atout gagne souvent.',
    'Une fois vos plis faits, jouez la plus forte carte qui perd encore.',
  ],
  matchLengths: { 3: '3 cartes', 5: '5 cartes', 7: '7 cartes', 10: '10 cartes' },
  options: {
    dealerBidRestricted: {
      label: 'Compte juste interdit',
      description: 'Le donneur ne peut pas porter le total des annonces au nombre exact de plis.',
    },
    handSequence: {
      label: 'Taille des mains',
      description: 'Le nombre de cartes descend ou monte au fil des manches.',
      values: { down: 'Descend', downUp: 'Descend, monte', up: 'Monte', upDown: 'Monte, descend' },
    },
    exactBidBonus: {
      label: 'Prime de réussite',
      description: 'Ce que rapporte une annonce exacte.',
      values: { 5: '5', 10: '10', 20: '20' },
    },
    pointsPerTrick: {
      label: 'Points par pli',
      description: 'Ce que vaut chaque pli.',
      values: { 1: '1', 2: '2', 10: '10' },
    },
    missedBidScoring: {
      label: 'Une annonce ratée vaut',
      description: 'Avec le malus, chaque pli d’écart coûte la valeur d’un pli.',
      values: { tricks: 'Ses plis', nothing: 'Rien', penalty: 'Un malus' },
    },
  },
  presets: {},
  messages: {
    upcard: 'Atout',
    forbiddenBidHint: '{{value}} est interdit au donneur',
    bidsCannotTotal: 'Le donneur ne peut pas porter le total à {{total}}',
    overbid: 'Annonces : +{{value}}',
    underbid: 'Annonces : −{{value}}',
    evenBids: 'Compte juste',
    exactBidItem: 'Annonce réussie',
    onlyExactBid: 'Une seule annonce réussie : {{player}}',
    onlyExactBid_self: 'Une seule annonce réussie : la vôtre',
    exactBidCount_zero: 'Personne n’a réussi son annonce',
    exactBidCount_other: '{{count}} joueurs ont réussi leur annonce',
  },
};
