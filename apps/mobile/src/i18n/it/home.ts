export const home = {
  tabs: { home: 'Home', games: 'Giochi' },
  hero: {
    title: 'Una partita tra amici',
    subtitle_one: '{{count}} gioco, un tavolo',
    subtitle_other: '{{count}} giochi, un tavolo',
    play: 'Gioca',
  },
  join: { title: 'Unisciti', subtitle: 'Codice o QR' },
  solo: { title: 'In singolo', subtitle: 'Anche offline', pickGame: 'Gioca contro i bot' },
  resume: {
    title: 'Riprendi {{game}}',
    lobby: 'Il tuo tavolo aspetta di iniziare',
    playing: 'Il tuo posto ti aspetta',
    finished: 'Guarda i punti o gioca la rivincita',
    solo: 'La tua partita in singolo è salvata',
  },
  shelf: { title: 'Scegli un gioco', seeAll: 'Vedi tutti' },
};
