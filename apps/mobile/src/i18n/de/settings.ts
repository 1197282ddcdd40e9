export const settings = {
  title: 'Einstellungen',
  feedback: 'Ton und Haptik',
  language: { label: 'Sprache', system: 'Wie das Handy' },
  music: 'Musik',
  sounds: 'Töne',
  vibration: 'Vibration',
  cards: 'Karten',
  fourColorDeck: { label: 'Vierfarbige Karten', description: 'Karo in Blau, Kreuz in Grün' },
  latinSuits: {
    label: 'Italienische Farben',
    description: 'Kelche, Münzen, Schwerter und Stäbe in italienischen Spielen',
  },
  botSpeed: {
    label: 'Tempo der Bots',
    description: 'So lange überlegen die Bots in Solo-Partien.',
    slow: 'Ruhig',
    normal: 'Normal',
    fast: 'Schnell',
  },
  reducedMotion: {
    label: 'Bewegung reduzieren',
    description: 'Karten werden eingeblendet, statt über den Tisch zu fliegen.',
    system: 'System',
    on: 'An',
    off: 'Aus',
  },
};
