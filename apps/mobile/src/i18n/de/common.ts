export const common = {
  appName: 'Card Table',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  done: 'Fertig',
  save: 'Speichern',
  retry: 'Noch mal',
  loading: 'Wird geladen',
  on: 'An',
  off: 'Aus',
  goHome: 'Zur Startseite',
  saveFailed: 'Deine Änderungen ließen sich auf diesem Gerät nicht speichern.',
  retryAfter: {
    seconds_one: 'Zu viele Versuche. Probier es in 1 Sekunde wieder.',
    seconds_other: 'Zu viele Versuche. Probier es in {{count}} Sekunden wieder.',
    minutes_one: 'Zu viele Versuche. Probier es in 1 Minute wieder.',
    minutes_other: 'Zu viele Versuche. Probier es in {{count}} Minuten wieder.',
  },
  notFound: {
    title: 'Hier ist nichts',
    message: 'Dieser Link führt in Card Table ins Leere.',
  },
  matchCrash: {
    message: 'Am Tisch ist ein Fehler aufgetreten, aber deine Partie ist gespeichert.',
    retry: 'Zurück zur Partie',
  },
  crash: {
    title: 'Da ging etwas schief',
    message: 'Auf dieser Seite ist ein Fehler aufgetreten. Öffne sie noch einmal.',
  },
};
