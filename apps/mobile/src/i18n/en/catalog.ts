export const catalog = {
  title: 'Games',
  search: 'Search games',
  closeSearch: 'Close search',
  filters: {
    label: 'Filter games',
    all: 'All',
    twoPlayers: '2 players',
    bigGroups: 'Big groups',
    tricks: 'Tricks',
    quick: 'Quick',
  },
  playerRange: '{{range}} players',
  duration: 'About {{minutes, number}} min',
  tileLabel: '{{name}}, {{range}} players, {{tier}}',
  empty: {
    title: 'No games found',
    message: 'Try another name or filter.',
    action: 'Show all games',
  },
} as const;
