export const catalog = {
  title: 'Juegos',
  search: 'Buscar juegos',
  closeSearch: 'Cerrar búsqueda',
  filters: {
    label: 'Filtrar juegos',
    all: 'Todos',
    twoPlayers: 'Para dos',
    bigGroups: 'Para muchos',
    tricks: 'Bazas',
    quick: 'Rápidos',
  },
  playerRange: '{{range}} jugadores',
  duration: 'Unos {{minutes, number}} min',
  tileLabel: '{{name}}, {{range}} jugadores, {{tier}}',
  empty: {
    title: 'Ningún juego coincide',
    message: 'Prueba con otro nombre u otro filtro.',
    action: 'Ver todos los juegos',
  },
};
