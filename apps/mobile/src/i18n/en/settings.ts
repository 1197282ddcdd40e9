export const settings = {
  title: 'Settings',
  feedback: 'Sound and touch',
  language: { label: 'Language', system: 'Same as the phone' },
  music: 'Music',
  sounds: 'Sounds',
  vibration: 'Vibration',
  cards: 'Cards',
  fourColorDeck: { label: 'Four-colour deck', description: 'Blue diamonds and green clubs' },
  latinSuits: {
    label: 'Italian suits',
    description: 'Cups, coins, swords and batons in Italian games',
  },
  botSpeed: {
    label: 'Bot speed',
    description: 'How long bots take over their turns when you play solo.',
    slow: 'Relaxed',
    normal: 'Normal',
    fast: 'Fast',
  },
  reducedMotion: {
    label: 'Reduced motion',
    description: 'Cards fade into place instead of flying across the table.',
    system: 'System',
    on: 'On',
    off: 'Off',
  },
} as const;
