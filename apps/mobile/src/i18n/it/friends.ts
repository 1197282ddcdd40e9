export const friends = {
  title: 'Amici',
  online: 'Online',
  offline: 'Offline',
  loadFailed: 'Impossibile caricare la lista',
  stale: 'La lista potrebbe non essere aggiornata.',
  tabWithRequests_one: 'Amici, 1 richiesta',
  tabWithRequests_other: 'Amici, {{count}} richieste',
  signIn: {
    title: 'Tieniti stretti gli amici',
    message:
      'Accedi per avere un codice amico, vedere chi è online e tenere il conto delle vostre sfide.',
  },
  empty: {
    title: 'Ancora nessun amico qui',
    message:
      'Condividi il tuo codice, inserisci quello di un amico o aggiungi chi incontri al tavolo.',
  },
  ownCode: {
    title: 'Il tuo codice amico',
    label: 'Il tuo codice amico: {{code}}',
    share: 'Condividi',
    copy: 'Copia',
    shareMessage: 'Aggiungimi su Card Table! Il mio codice amico è {{code}}',
  },
  add: {
    label: 'Aggiungi un amico',
    placeholder: 'Il suo codice',
    paste: 'Incolla un codice amico',
    submit: 'Aggiungi',
    pending: 'Richiesta inviata a {{name}}',
    accepted: 'Ora {{name}} è tra i tuoi amici',
    invalidCode:
      'Un codice amico ha {{length, number}} caratteri tra lettere e cifre, senza 0, O, 1 né I.',
    unknownCode: 'Nessun giocatore ha questo codice. Verificalo con chi te l’ha dato.',
    noCodeInClipboard: 'Non c’è un codice amico da incollare.',
  },
  list: { title: 'I tuoi amici', onlineCount: '{{onlineCount, number}} su {{count}} online' },
  requests: {
    incoming: 'Richieste di amicizia',
    outgoing: 'Richieste inviate',
    accept: 'Accetta {{name}}',
    decline: 'Rifiuta {{name}}',
    cancel: 'Annulla la richiesta a {{name}}',
  },
  record: {
    title: 'Scontri diretti',
    score: '{{winCount, number}} – {{lossCount, number}}',
    label: 'vinte {{winCount, number}}, perse {{lossCount, number}}',
    against: 'Tu contro {{name}}',
    rule: 'Partite da avversari',
    winStreak: '{{count}} vittorie di fila',
    lossStreak: '{{count}} sconfitte di fila',
  },
  relationship: {
    friend: 'Tra i tuoi amici',
    incoming: 'Ti chiede l’amicizia',
    outgoing: 'Richiesta inviata',
    blocked: 'Profilo bloccato',
    none: 'Non ancora tra gli amici',
    signedOut: 'Al tuo tavolo',
  },
  actions: {
    signIn: 'Accedi per aggiungere amici',
    add: 'Aggiungi agli amici',
    cancel: 'Annulla la richiesta',
    awaitingAnswer: 'In attesa di risposta',
    accept: 'Accetta la richiesta',
    decline: 'Rifiuta la richiesta',
    remove: 'Rimuovi dagli amici',
    report: 'Segnala',
    block: 'Blocca',
    unblock: 'Sblocca',
    unavailable: 'Ora non puoi aggiungere {{name}}. Forse gioca come ospite.',
  },
  confirm: {
    remove: {
      title: 'Rimuovere {{name}}?',
      message:
        'Uscirete dalle rispettive liste di amici e i vostri scontri diretti saranno cancellati.',
      action: 'Rimuovi',
    },
    block: {
      title: 'Bloccare {{name}}?',
      message:
        'L’eventuale amicizia finisce e non vedrai più le sue emoji. Non potrà aggiungerti, invitarti né incontrarti in una partita rapida, e non riceverà avvisi.',
      action: 'Blocca giocatore',
    },
  },
  report: {
    title: 'Segnala {{name}}',
    subtitle: 'Non saprà chi ha fatto la segnalazione.',
    reason: 'Motivo',
    reasons: {
      offensiveName: 'Nome offensivo',
      harassment: 'Molestie',
      cheating: 'Gioco scorretto',
      other: 'Altro',
    },
    note: 'Cos’è successo? (facoltativo)',
    submit: 'Invia segnalazione',
    sent: {
      title: 'Segnalazione inviata',
      message:
        'Grazie di avercelo detto. Se vuoi evitare {{name}}, puoi anche bloccare il suo profilo.',
    },
    discard: {
      title: 'Scartare la segnalazione?',
      message: 'Non è stata inviata, e la tua nota andrà persa.',
      action: 'Scarta',
    },
  },
  blocked: {
    title: 'Giocatori bloccati',
    unblock: 'Sblocca {{name}}',
    effect:
      'Non possono aggiungerti, invitarti né incontrarti in una partita rapida, e non vedi le loro emoji.',
    empty: {
      title: 'Non hai bloccato nessuno',
      message: 'Se qualcuno ti dà fastidio, tocca il suo nome al tavolo o in Amici per bloccarlo.',
    },
  },
};
