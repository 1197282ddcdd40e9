export const settings = {
  title: 'Ajustes',
  feedback: 'Sonido y vibración',
  language: { label: 'Idioma', system: 'El del teléfono' },
  music: 'Música',
  sounds: 'Sonidos',
  vibration: 'Vibración',
  cards: 'Cartas',
  fourColorDeck: {
    label: 'Baraja de cuatro colores',
    description: 'Diamantes azules y tréboles verdes',
  },
  latinSuits: {
    label: 'Palos latinos',
    description: 'Oros, copas, espadas y bastos en Brisca, Scopa y Tressette',
  },
  botSpeed: {
    label: 'Ritmo de los bots',
    description: 'Lo que tardan los bots en cada turno cuando juegas a solas.',
    slow: 'Tranquilo',
    normal: 'Normal',
    fast: 'Rápido',
  },
  reducedMotion: {
    label: 'Reducir movimiento',
    description: 'Las cartas aparecen en su sitio en vez de volar por la mesa.',
    system: 'Sistema',
    on: 'Sí',
    off: 'No',
  },
};
