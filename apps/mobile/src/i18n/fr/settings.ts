export const settings = {
  title: 'Réglages',
  feedback: 'Sons et vibrations',
  language: { label: 'Langue', system: 'Langue du téléphone' },
  music: 'Musique',
  sounds: 'Sons',
  vibration: 'Vibrations',
  cards: 'Cartes',
  fourColorDeck: {
    label: 'Jeu à quatre couleurs',
    description: 'Carreaux bleus et trèfles verts',
  },
  latinSuits: {
    label: 'Cartes italiennes',
    description: 'Coupes, deniers, épées et bâtons dans les jeux italiens',
  },
  botSpeed: {
    label: 'Vitesse des bots',
    description: 'Le temps que prennent les bots pour jouer en solo.',
    slow: 'Tranquille',
    normal: 'Normale',
    fast: 'Rapide',
  },
  reducedMotion: {
    label: 'Réduire les animations',
    description: 'Les cartes apparaissent en fondu au lieu de traverser la table.',
    system: 'Système',
    on: 'Oui',
    off: 'Non',
  },
};
