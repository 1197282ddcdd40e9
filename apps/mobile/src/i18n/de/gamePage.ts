export const gamePage = {
  sections: { label: 'Über dieses Spiel', overview: 'Überblick', rules: 'Regeln', tips: 'Tipps' },
  appHandles: 'Das macht die App',
  leftToYou: 'Das liegt an dir',
  createTable: 'Neuer Tisch',
  playSolo: 'Solo spielen',
  customize: 'Anpassen',
  custom: {
    byAuthor: 'Von {{author}}',
    byYou: 'Von dir',
    byAnonymous: 'Von einem früheren Spieler',
    notes: 'Hinweise zum Spiel',
    appHandles: 'Geben, Reihenfolge und Wertung, mit allen Änderungen oben',
    noTips:
      'Zu diesem Spiel gibt es keine Tipps. In einer Partie gegen Bots findest du deine eigenen.',
    loadFailed: 'Das Spiel ließ sich nicht laden',
    goneTitle: 'Dieses Spiel gibt es nicht mehr',
    goneMessage: 'Der Autor oder die Moderation hat es entfernt.',
    unsupportedTitle: 'Dieses Spiel braucht ein Update',
    unsupportedMessage: 'Aktualisiere Card Table, um es zu spielen.',
    browse: 'Spiele entdecken',
  },
};
