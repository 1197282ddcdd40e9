export const catalog = {
  title: 'Jeux',
  search: 'Chercher un jeu',
  closeSearch: 'Fermer la recherche',
  filters: {
    label: 'Filtrer les jeux',
    all: 'Tous',
    twoPlayers: 'À deux',
    bigGroups: 'En groupe',
    tricks: 'À plis',
    quick: 'Rapides',
  },
  playerRange: '{{range}} joueurs',
  duration: 'Environ {{minutes, number}} min',
  tileLabel: '{{name}}, {{range}} joueurs, {{tier}}',
  empty: {
    title: 'Aucun jeu trouvé',
    message: 'Essayez un autre nom ou un autre filtre.',
    action: 'Voir tous les jeux',
  },
};
