export const gamePage = {
  sections: {
    label: 'Informazioni sul gioco',
    overview: 'In breve',
    rules: 'Regole',
    tips: 'Consigli',
  },
  appHandles: 'Ci pensa l’app',
  leftToYou: 'Ci pensi tu',
  createTable: 'Crea tavolo',
  playSolo: 'In singolo',
  customize: 'Personalizza',
  custom: {
    byAuthor: 'Di {{author}}',
    byYou: 'Creato da te',
    byAnonymous: 'Di un ex giocatore',
    notes: 'Dall’autore',
    appHandles: 'Distribuzione, turni e punti, con tutte le modifiche qui sopra',
    noTips:
      'L’autore non ha lasciato consigli. Una partita contro i bot è un buon modo per farti un’idea.',
    loadFailed: 'Impossibile caricare il gioco',
    goneTitle: 'Questo gioco non è più disponibile',
    goneMessage: 'L’autore o un moderatore l’ha ritirato.',
    unsupportedTitle: 'Serve un’app più recente',
    unsupportedMessage: 'Aggiorna Card Table per giocarci.',
    browse: 'Sfoglia i giochi',
  },
};
