export const community = {
  segments: { label: 'Art des Spiels', classic: 'Klassiker', community: 'Community' },
  search: 'Community-Spiele suchen',
  create: {
    title: 'Erfinde dein Spiel',
    message: 'Gib einem Spiel deinen eigenen Dreh und teile es hier.',
  },
  anonymous: 'Unbekannt',
  badges: { new: 'Neu', own: 'Von dir' },
  change: '{{label}}: {{value}}',
  cardLabel: '{{name}}, von {{author}}, Variante von {{base}}, {{range}} Spieler',
  loadMoreFailed: 'Nachladen fehlgeschlagen.',
  empty: {
    title: 'Mach den Anfang',
    message: 'Noch hat niemand ein Spiel veröffentlicht. Erfinde eins und teile es hier.',
    action: 'Spiel erstellen',
  },
  noResults: {
    title: 'Kein Spiel gefunden',
    message: 'Kein Community-Spiel heißt so.',
    action: 'Alle Spiele zeigen',
  },
  report: {
    title: '{{name}} melden',
    subtitle: 'Der Autor erfährt nicht, von wem die Meldung kommt.',
    reported: 'Du hast {{name}} gemeldet',
    reasons: {
      offensive: 'Anstößig',
      broken: 'Funktioniert nicht',
      copyright: 'Kopiert ein fremdes Werk',
      other: 'Etwas anderes',
    },
    sent: 'Danke für den Hinweis. Die Moderation sieht sich {{name}} an.',
  },
  deletion: {
    label_one: 'Mein veröffentlichtes Spiel entfernen',
    label_other: 'Meine {{count}} veröffentlichten Spiele entfernen',
    description: 'Sonst bleibt Veröffentlichtes ohne deinen Namen online.',
  },
  notices: {
    unreadLabel_one: 'Postfach, 1 neue Nachricht',
    unreadLabel_other: 'Postfach, {{count}} neue Nachrichten',
    dismissLabel: 'Nachricht zu {{name}} entfernen',
    reason: 'Hinweis der Moderation',
    view: 'Ansehen',
    gameApproved: {
      title: '{{name}} ist veröffentlicht',
      message: 'Alle finden es jetzt in der Community.',
      action: 'Spiel öffnen',
    },
    gameRejected: {
      title: '{{name}} wurde nicht freigegeben',
      message: 'Du kannst es ändern und neu einreichen.',
      action: 'Bearbeiten',
    },
    gameHidden: {
      title: '{{name}} wurde ausgeblendet',
      message:
        'Es wurde gemeldet und ist nicht mehr in der Community. Du kannst es ändern und neu einreichen.',
      action: 'Meine Spiele',
    },
    gameRestored: {
      title: '{{name}} ist wieder sichtbar',
      message: 'Die Moderation hat es geprüft und in die Community zurückgeholt.',
      action: 'Spiel öffnen',
    },
    nameReset: {
      title: 'Dein Name wurde zurückgesetzt',
      message:
        'Die Moderation hat Meldungen über dich bestätigt und den Namen „{{name}}“ entfernt. Bitte bleib freundlich am Tisch.',
      action: 'Namen wählen',
    },
  },
};
