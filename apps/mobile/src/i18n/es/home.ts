export const home = {
  tabs: { home: 'Inicio', games: 'Juegos' },
  hero: {
    title: 'Cartas entre amigos',
    subtitle_one: '{{count}} juego, una mesa',
    subtitle_other: '{{count}} juegos, una mesa',
    play: 'Jugar',
  },
  join: { title: 'Unirse', subtitle: 'Código o QR' },
  solo: { title: 'A solas', subtitle: 'Sin internet', pickGame: 'Juega contra bots' },
  resume: {
    title: 'Volver a {{game}}',
    lobby: 'Tu mesa espera para empezar',
    playing: 'Tu asiento te espera',
    finished: 'Mira el marcador o juega la revancha',
    solo: 'Tienes una partida guardada',
  },
  shelf: { title: 'Elige un juego', seeAll: 'Ver todos' },
};
