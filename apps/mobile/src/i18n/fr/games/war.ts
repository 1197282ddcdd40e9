import type { GameText } from '../../gameText';

export const war: GameText = {
  name: 'Bataille',
  tagline: 'Chacun retourne une carte, et la plus forte ramasse. À égalité, c’est la bataille.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Ayez le plus de cartes après le dernier duel, ou gagnez-les toutes avant. Si les tas sont égaux, la partie est nulle.',
    },
    {
      title: 'Les duels',
      body: 'Chacun reçoit la moitié du paquet, face cachée. Vous retournez ensemble votre première carte, et la plus forte ramasse les deux. L’as est la plus forte, et les couleurs ne comptent pas.',
    },
    {
      title: 'La bataille',
      body: 'À égalité, il y a bataille : chacun ajoute une carte face cachée, puis une face visible, et la plus forte des deux nouvelles ramasse tout. En cas de nouvelle égalité, la bataille continue.',
    },
    {
      title: 'À court de cartes',
      body: 'Quand votre tas est vide, les cartes gagnées sont mélangées pour en refaire un. S’il vous en manque en pleine bataille, votre dernière carte est retournée et se bat jusqu’au bout. Si vous êtes tous deux à sec sur une égalité, chacun reprend ses cartes.',
    },
  ],
  customRules: {
    play: {
      battles: 'Chacun retourne la première carte de son tas, et la plus forte ramasse tout.',
      'trump=fixed': 'Un atout ou un joker bat toutes les autres cartes.',
      war: 'Si les plus fortes sont à égalité, il y a bataille : chacun ajoute des cartes face cachée, puis une face visible, et la plus forte des nouvelles ramasse tout.',
      end: 'Au besoin, les cartes gagnées sont mélangées pour refaire votre tas. La manche s’arrête après {{matchLength}} duels, ou quand un joueur a toutes les cartes.',
    },
    scoring: { cards: 'Vous marquez 1 point par carte en votre possession à la fin.' },
  },
  appHandles: [
    'La donne, et le mélange des cartes gagnées',
    'Les batailles, et le compte des deux tas',
    'Le jeu automatique, si vous voulez',
  ],
  leftToYou: ['Savourer le suspense', 'Fanfaronner après une double bataille'],
  tips: [
    'La Bataille est un pur jeu de hasard : un débutant a autant de chances que n’importe qui.',
    'Un as ne se perd que dans une bataille. Comptez-les : celui qui en a le plus est favori.',
    'Avec trois cartes cachées, chaque bataille en vaut dix, et les remontées sont bien plus fréquentes.',
    'Activez Auto, et profitez du spectacle.',
  ],
  matchLengths: { 10: '10 duels', 25: '25 duels', 50: '50 duels', 100: '100 duels' },
  options: {
    threeFaceDown: {
      label: 'Trois cartes cachées',
      description: 'Dans une bataille, chacun mise trois cartes cachées au lieu d’une.',
    },
    shortDeck: { label: '32 cartes', description: 'Jouez du 7 à l’as, pour plus de batailles.' },
  },
  presets: {},
  messages: {
    battle: 'Duel {{value}} sur {{total}}',
    flipCard: 'Touchez votre tas pour jouer',
    flipForWar: 'Touchez votre tas : à l’attaque !',
    war: 'Bataille !',
    yourPile: 'Votre tas',
    won: 'Gagnées',
    winsCards: '{{player}} gagne {{count}} cartes',
    winsCards_self: 'Vous gagnez {{count}} cartes',
    cardsItem: 'Cartes détenues',
    battlesFought_one: 'Après {{count}} duel',
    battlesFought_other: 'Après {{count}} duels',
  },
};
