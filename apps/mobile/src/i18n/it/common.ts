export const common = {
  appName: 'Card Table',
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  done: 'Fatto',
  save: 'Salva',
  retry: 'Riprova',
  loading: 'Caricamento',
  on: 'Sì',
  off: 'No',
  goHome: 'Vai alla Home',
  saveFailed: 'Impossibile salvare le modifiche su questo dispositivo.',
  retryAfter: {
    seconds_one: 'Troppi tentativi. Riprova tra 1 secondo.',
    seconds_other: 'Troppi tentativi. Riprova tra {{count}} secondi.',
    minutes_one: 'Troppi tentativi. Riprova tra 1 minuto.',
    minutes_other: 'Troppi tentativi. Riprova tra {{count}} minuti.',
  },
  notFound: {
    title: 'Qui non c’è niente',
    message: 'Questo link non porta a nessuna pagina di Card Table.',
  },
  matchCrash: {
    message: 'Il tavolo ha avuto un problema, ma la tua partita è al sicuro.',
    retry: 'Torna alla partita',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'Questa schermata ha avuto un problema. Prova a riaprirla.',
  },
};
