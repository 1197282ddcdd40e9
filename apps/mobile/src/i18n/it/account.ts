export const account = {
  title: 'Account',
  writeRefused: 'Impossibile salvare online l’ultima modifica.',
  sessionEnded: 'La sessione è terminata: ora giochi come ospite.',
  signIn: {
    title: 'Accedi',
    heading: 'Accomodati',
    instructions: 'Che sia la prima volta o no, basta la tua email. Ti mandiamo un codice.',
    email: 'Email',
    emailPlaceholder: 'nome@example.com',
    invalidEmail: 'Inserisci un indirizzo email, come nome@example.com.',
    sendCode: 'Mandami un codice',
    offer: 'Aggiungi amici e gioca su ogni dispositivo',
    keepsSeat: 'Il posto al tavolo resta tuo',
    success: 'Accesso eseguito come {{name}}',
    seatConflict:
      'Questo account ha già un posto in una partita. Accedi quando sarà finita, oppure lascia prima questo tavolo.',
    unavailable: {
      title: 'Accesso non disponibile',
      message: 'Puoi continuare a giocare come ospite e riprovare più tardi.',
      continue: 'Continua come ospite',
    },
  },
  benefits: {
    title: 'Con un account',
    friends: {
      label: 'Gioca con gli amici',
      description: 'Ottieni un codice amico e manda inviti',
    },
    devices: { label: 'Cambia dispositivo', description: 'Nome e impostazioni ti seguono' },
    password: {
      label: 'Niente password',
      description: 'Gli altri giocatori non vedono mai la tua email',
    },
  },
  code: {
    heading: 'Controlla l’email',
    instructions: 'Inserisci il codice di sei cifre inviato a',
    label: 'Codice di accesso',
    paste: 'Incolla il codice',
    noCodeInClipboard: 'Prima copia il codice dall’email.',
    incorrect_zero: 'Codice errato, e i tentativi sono finiti. Chiedine uno nuovo.',
    incorrect_one: 'Codice errato. Resta 1 tentativo.',
    incorrect_other: 'Codice errato. Restano {{count}} tentativi.',
    help: 'L’email non arriva?',
    resend: 'Invia un nuovo codice',
    resendHint: 'Guarda anche nello spam',
    resendCountdown: '{{seconds, number}} s',
    resent: 'Un nuovo codice è in arrivo.',
    changeEmail: 'Usa un’altra email',
  },
  sync: {
    saved: 'Nome e impostazioni ti seguono su ogni dispositivo',
    pending: 'Modifiche da sincronizzare',
  },
  signOut: {
    label: 'Esci',
    title: 'Uscire dall’account?',
    message:
      'Su questo dispositivo giocherai con un nuovo profilo ospite. Accedi quando vuoi per ritrovare tutto.',
    unsyncedMessage:
      'Le ultime modifiche non sono ancora arrivate al tuo account e andranno perse.',
    unsavedGamesMessage: 'In «I miei giochi» ci sono modifiche non salvate, che andranno perse.',
    success: 'Account disconnesso',
  },
  deletion: {
    account: {
      label: 'Elimina account',
      title: 'Eliminare il tuo account?',
      message:
        'Profilo, amici, progressi, collezione, bozze dei giochi e storico delle partite online saranno cancellati da ogni dispositivo, e lascerai il tavolo. L’azione è definitiva. Se hai il Pass, disdicilo anche nello store.',
      success: 'Il tuo account è stato eliminato.',
    },
    guest: {
      label: 'Elimina profilo ospite',
      title: 'Eliminare il profilo ospite?',
      message:
        'Nome, progressi, collezione, bozze dei giochi e storico delle partite online saranno cancellati, e lascerai il tavolo. L’azione è definitiva. Se hai il Pass, disdicilo anche nello store.',
      success: 'Il tuo profilo ospite è stato eliminato.',
    },
    confirm: 'Elimina per sempre',
  },
};
