export const settings = {
  title: 'Impostazioni',
  feedback: 'Audio e vibrazione',
  language: { label: 'Lingua', system: 'Come il telefono' },
  music: 'Musica',
  sounds: 'Suoni',
  vibration: 'Vibrazione',
  cards: 'Carte',
  fourColorDeck: { label: 'Mazzo a quattro colori', description: 'Quadri blu e fiori verdi' },
  latinSuits: {
    label: 'Semi italiani',
    description: 'Coppe, denari, spade e bastoni nei giochi italiani',
  },
  botSpeed: {
    label: 'Velocità dei bot',
    description: 'Quanto ci mettono i bot a giocare nelle partite in singolo.',
    slow: 'Lenta',
    normal: 'Normale',
    fast: 'Rapida',
  },
  reducedMotion: {
    label: 'Riduci movimento',
    description: 'Le carte appaiono in dissolvenza invece di volare sul tavolo.',
    system: 'Sistema',
    on: 'Sì',
    off: 'No',
  },
};
