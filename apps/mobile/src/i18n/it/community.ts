export const community = {
  segments: { label: 'Tipo di gioco', classic: 'Classici', community: 'Community' },
  search: 'Cerca nella community',
  create: { title: 'Crea il tuo gioco', message: 'Cambia un gioco a modo tuo e condividilo qui.' },
  anonymous: 'Ex giocatore',
  badges: { new: 'Nuovo', own: 'Tuo' },
  change: '{{label}}: {{value}}',
  cardLabel: '{{name}}, di {{author}}, basato su {{base}}, {{range}} giocatori',
  loadMoreFailed: 'Impossibile caricarne altri.',
  empty: {
    title: 'Comincia tu',
    message: 'Nessuno ha ancora pubblicato un gioco. Creane uno e condividilo qui.',
    action: 'Crea un gioco',
  },
  noResults: {
    title: 'Nessun gioco trovato',
    message: 'Nessun gioco della community si chiama così.',
    action: 'Mostra tutti i giochi',
  },
  report: {
    title: 'Segnala {{name}}',
    subtitle: 'L’autore non saprà chi l’ha segnalato.',
    reported: 'Hai segnalato {{name}}',
    reasons: {
      offensive: 'È offensivo',
      broken: 'Non funziona',
      copyright: 'Copia il lavoro di altri',
      other: 'Altro',
    },
    sent: 'Grazie della segnalazione. Un moderatore controllerà {{name}}.',
  },
  deletion: {
    label_one: 'Rimuovi il mio gioco pubblicato',
    label_other: 'Rimuovi i miei {{count}} giochi pubblicati',
    description: 'Altrimenti ciò che hai pubblicato resta visibile, senza il tuo nome.',
  },
  notices: {
    unreadLabel_one: 'Posta, 1 nuovo messaggio',
    unreadLabel_other: 'Posta, {{count}} nuovi messaggi',
    dismissLabel: 'Chiudi il messaggio su {{name}}',
    reason: 'Nota del moderatore',
    view: 'Vedi',
    gameApproved: {
      title: '{{name}} è stato pubblicato',
      message: 'Ora tutti possono trovarlo nella scheda Community.',
      action: 'Apri il gioco',
    },
    gameRejected: {
      title: '{{name}} non è stato approvato',
      message: 'Puoi modificarlo e inviarlo di nuovo.',
      action: 'Modifica il gioco',
    },
    gameHidden: {
      title: '{{name}} è stato nascosto',
      message:
        'Dopo alcune segnalazioni non è più nella scheda Community. Puoi modificarlo e inviarlo di nuovo.',
      action: 'Apri i miei giochi',
    },
    gameRestored: {
      title: '{{name}} è di nuovo visibile',
      message: 'Un moderatore l’ha controllato e rimesso nella scheda Community.',
      action: 'Apri il gioco',
    },
    nameReset: {
      title: 'Il tuo nome è stato reimpostato',
      message:
        'Un moderatore ha accolto le segnalazioni su di te e ha rimosso il nome «{{name}}». Al tavolo ti chiediamo di rispettare gli altri.',
      action: 'Scegli un nome',
    },
  },
};
