export const catalog = {
  title: 'Giochi',
  search: 'Cerca un gioco',
  closeSearch: 'Chiudi la ricerca',
  filters: {
    label: 'Filtra i giochi',
    all: 'Tutti',
    twoPlayers: 'In due',
    bigGroups: 'In tanti',
    tricks: 'A prese',
    quick: 'Veloci',
  },
  playerRange: '{{range}} giocatori',
  duration: 'Circa {{minutes, number}} min',
  tileLabel: '{{name}}, {{range}} giocatori, {{tier}}',
  empty: {
    title: 'Nessun gioco trovato',
    message: 'Prova con un altro nome o filtro.',
    action: 'Mostra tutti i giochi',
  },
};
