import type { GameText } from '../../gameText';

export const briscola: GameText = {
  name: 'Briscola',
  tagline: 'Trois cartes en main, aucune obligation de fournir et 120 points à se disputer.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Ramassez le plus de points. Le paquet en contient 120 : à deux joueurs ou deux équipes, on gagne à 61, et 60–60 fait une manche nulle. À trois, le plus gros total l’emporte. Dans une partie plus longue, chaque manche gagnée vaut 1 point, et une manche nulle ne compte pas.',
    },
    {
      title: 'Les cartes',
      body: 'De la plus forte à la plus faible : as (11 points), 3 (10), roi (4), cavalier (3), valet (2), puis 7, 6, 5, 4 et 2, qui ne valent rien. À trois, on retire un 2 ; à six, on retire les quatre.',
    },
    {
      title: 'La distribution',
      body: 'Chacun reçoit trois cartes. La suivante est glissée face visible sous la pioche, et sa couleur est l’atout : la briscola. On joue dans le sens inverse des aiguilles d’une montre, en commençant à droite du donneur.',
    },
    {
      title: 'Les plis',
      body: 'Jouez la carte de votre choix : rien n’oblige à fournir. Le pli va au plus fort atout ou, à défaut, à la plus forte carte de la couleur d’entame.',
    },
    {
      title: 'La pioche',
      body: 'Après chaque pli, chacun pioche une carte, en commençant par le gagnant, qui entame ensuite. L’atout retourné est la dernière carte piochée. On joue alors les cartes qui restent en main.',
    },
    {
      title: 'Les équipes',
      body: 'À quatre ou à six, on forme deux équipes, assises en alternance, et les partenaires cumulent leurs points. Une fois la pioche épuisée, ils se montrent leurs cartes.',
    },
  ],
  customRules: {
    play: {
      'trump=variable':
        'Une carte est glissée face visible sous la pioche, et sa couleur est l’atout.',
      upcard:
        'Après chaque pli, chacun pioche une carte, en commençant par le gagnant. La carte visible sous la pioche part en dernier.',
      tricks:
        'Jouez la carte de votre choix : rien n’oblige à fournir. Le pli va au plus fort atout ou, à défaut, à la plus forte carte de la couleur d’entame. Le gagnant entame le pli suivant.',
      teams:
        'À quatre ou plus, on forme deux équipes, assises en alternance. Une fois la pioche épuisée, les partenaires se montrent leurs cartes.',
    },
    scoring: {
      cards: 'Le camp qui a le plus de points dans ses plis gagne la manche.',
      'matchLength=3': 'Une manche gagnée vaut 1 point, une manche nulle ne vaut rien.',
      'matchLength=5': 'Une manche gagnée vaut 1 point, une manche nulle ne vaut rien.',
    },
  },
  appHandles: [
    'La donne, l’atout et l’ordre de pioche',
    'Le compte des points au fil des plis',
    'L’affichage des trois dernières cartes de votre partenaire',
  ],
  leftToYou: ['Retenir les as et les 3 déjà tombés', 'Choisir le moment de couper'],
  tips: [
    'Entamez d’une carte sans valeur : un as ou un 3 à l’entame se fait presque toujours couper.',
    'Quand vous jouez en dernier, prenez avec l’as ou le 3 de la couleur d’entame : personne ne peut plus vous le souffler.',
    'Gardez vos atouts pour les plis qui rapportent. Perdre un pli vide vous permet de jouer en dernier au suivant.',
    'Si l’atout retourné est gros, perdez le pli qui précède la dernière pioche : à deux, il est pour vous.',
  ],
  matchLengths: { 1: '1 manche', 3: '2 victoires', 5: '3 victoires' },
  options: {
    trumpSwap: {
      label: 'Échange de l’atout',
      description:
        'Dès que votre camp a fait un pli, échangez le 7 d’atout contre une retourne plus forte, ou le 2 contre un 7 ou moins.',
    },
  },
  presets: { brisca: 'Brisca' },
  messages: {
    trump: 'Atout {{suit}} {{suitIcon}}',
    points: '{{value}} pts',
    pointsAndWins: '{{value}} pts · {{total}} vict.',
    partnerHand: 'J’ai',
    swapUpcard: 'Échanger {{article.definite}}{{card}} contre',
    swapCall: 'J’échange',
    swapped: '{{player}} prend {{article.definite}}{{card}}',
    swapped_self: 'Vous prenez {{article.definite}}{{card}}',
    swapNeedsTrick: 'Faites un pli avant d’échanger l’atout',
    rankItem: '{{ranks}}',
    cardPointsItem: 'Points des cartes',
    drawnRound: 'Manche nulle, {{value}} partout',
    winsRound: '{{player}} gagne avec {{value}} points',
    winsRound_self: 'Vous gagnez avec {{value}} points',
    teamWinsRound: '{{player}} et son équipe gagnent avec {{value}} points',
    teamWinsRound_self: 'Votre équipe gagne avec {{value}} points',
  },
};
