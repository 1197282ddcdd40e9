export const moderation = {
  title: 'Moderazione',
  entry: 'Esamina giochi e segnalazioni',
  restricted: {
    title: 'Solo per i moderatori',
    message: 'Questo account non può esaminare giochi o segnalazioni.',
  },
  tabsLabel: 'Coda',
  refresh: 'Ricontrolla',
  queues: {
    reviews: {
      tab: 'Inviati',
      subtitle: 'Giochi inviati, dal meno recente',
      emptyTitle: 'Tutto in pari',
      emptyMessage: 'Nessun gioco aspetta la revisione.',
    },
    'game-reports': {
      tab: 'Giochi',
      subtitle: 'Giochi segnalati, dal meno recente',
      emptyTitle: 'Nessun gioco segnalato',
      emptyMessage: 'Qui compaiono i giochi segnalati dai giocatori.',
    },
    'player-reports': {
      tab: 'Utenti',
      subtitle: 'Giocatori segnalati, dal meno recente',
      emptyTitle: 'Nessun giocatore segnalato',
      emptyMessage: 'Qui compaiono i giocatori segnalati dagli altri.',
    },
    'hidden-games': {
      tab: 'Nascosti',
      subtitle: 'Giochi nascosti, dal più recente',
      emptyTitle: 'Niente di nascosto',
      emptyMessage: 'Qui compaiono i giochi nascosti, che puoi ripristinare.',
    },
  },
  statuses: { update: 'Modificato', published: 'Pubblicato', hidden: 'Nascosto' },
  reportCount_one: '1 segnalazione',
  reportCount_other: '{{count}} segnalazioni',
  earlierReports_one: 'E 1 segnalazione precedente',
  earlierReports_other: 'E {{count}} segnalazioni precedenti',
  reportedAs: 'Nome segnalato: «{{name}}»',
  ownGame: 'Il gioco è tuo, quindi decide un altro moderatore.',
  ownReports: 'Le segnalazioni riguardano te, quindi decide un altro moderatore.',
  game: {
    title: 'Revisione',
    subtitle: 'Versione {{version, number}}',
    notes: 'Note dell’autore',
    tips: 'Consigli dell’autore',
    testPlay: 'Provalo',
    goneTitle: 'Non è più in coda',
    goneMessage: 'L’autore ha modificato il gioco, o un altro moderatore ha fatto prima.',
    back: 'Torna alla coda',
  },
  decisions: {
    approve: {
      label: 'Approva',
      accessibilityLabel: 'Approva {{name}}',
      success: 'Hai pubblicato {{name}}',
    },
    reject: {
      label: 'Rifiuta',
      accessibilityLabel: 'Rifiuta {{name}}',
      success: 'Hai rifiutato {{name}}',
    },
    hide: {
      label: 'Nascondi',
      accessibilityLabel: 'Nascondi {{name}}',
      success: 'Hai nascosto {{name}}',
    },
    dismiss: {
      label: 'Archivia',
      accessibilityLabel: 'Archivia le segnalazioni su {{name}}',
      success: 'Segnalazioni su {{name}} archiviate',
    },
    restore: {
      label: 'Ripristina',
      accessibilityLabel: 'Ripristina {{name}}',
      success: '{{name}} è di nuovo nella scheda Community',
    },
  },
  hideGame: {
    title: 'Nascondere {{name}}?',
    message:
      'Resterà fuori dalla scheda Community finché un moderatore non lo ripristina. L’autore verrà avvisato.',
    confirm: 'Nascondi il gioco',
  },
  hidePlayer: {
    title: 'Nascondere il nome {{name}}?',
    message:
      'Il giocatore riceve un nome neutro e un avvertimento, e non potrà più usare questo nome.',
    confirm: 'Nascondi il nome',
    success: 'Il nome {{name}} è stato sostituito',
  },
  reject: {
    subtitle: 'L’autore leggerà il motivo e potrà riproporre il gioco.',
    field: 'Motivo',
    submit: 'Invia il rifiuto',
    suggestions: {
      offensive: {
        label: 'Testo offensivo',
        text: 'Il nome, le note o i consigli non sono adatti a tutti.',
      },
      unchanged: {
        label: 'Troppo simile all’originale',
        text: 'È quasi uguale al gioco su cui si basa. Dagli un tocco tutto suo.',
      },
      broken: {
        label: 'Non funziona bene',
        text: 'Dalla prova è emerso che con queste regole il gioco non è equilibrato.',
      },
      copyright: {
        label: 'Opera di altri',
        text: 'Usa un nome o un testo che appartiene a qualcun altro.',
      },
    },
    discard: {
      title: 'Scartare il motivo?',
      message: 'Il gioco resta in coda, e il tuo testo andrà perso.',
    },
  },
};
