export const catalog = {
  title: 'Spiele',
  search: 'Spiele suchen',
  closeSearch: 'Suche schließen',
  filters: {
    label: 'Spiele filtern',
    all: 'Alle',
    twoPlayers: 'Zu zweit',
    bigGroups: 'Gruppen',
    tricks: 'Stiche',
    quick: 'Kurz',
  },
  playerRange: '{{range}} Spieler',
  duration: 'Ca. {{minutes, number}} Min.',
  tileLabel: '{{name}}, {{range}} Spieler, {{tier}}',
  empty: {
    title: 'Kein Spiel gefunden',
    message: 'Versuch es mit einem anderen Namen oder Filter.',
    action: 'Alle Spiele zeigen',
  },
};
