export const moderation = {
  title: 'Moderation',
  entry: 'Spiele und Meldungen prüfen',
  restricted: {
    title: 'Nur für die Moderation',
    message: 'Dieses Konto darf keine Spiele oder Meldungen prüfen.',
  },
  tabsLabel: 'Warteschlange',
  refresh: 'Aktualisieren',
  queues: {
    reviews: {
      tab: 'Prüfen',
      subtitle: 'Eingereichte Spiele, älteste zuerst',
      emptyTitle: 'Alles erledigt',
      emptyMessage: 'Kein Spiel wartet auf Prüfung.',
    },
    'game-reports': {
      tab: 'Spiele',
      subtitle: 'Gemeldete Spiele, älteste zuerst',
      emptyTitle: 'Keine gemeldeten Spiele',
      emptyMessage: 'Wird ein Spiel gemeldet, erscheint es hier.',
    },
    'player-reports': {
      tab: 'Spieler',
      subtitle: 'Gemeldete Spieler, älteste Meldung zuerst',
      emptyTitle: 'Keine gemeldeten Spieler',
      emptyMessage: 'Wer gemeldet wird, erscheint hier.',
    },
    'hidden-games': {
      tab: 'Inaktiv',
      subtitle: 'Ausgeblendete Spiele, neueste zuerst',
      emptyTitle: 'Nichts ist ausgeblendet',
      emptyMessage: 'Ausgeblendete Spiele erscheinen hier und lassen sich wieder einblenden.',
    },
  },
  statuses: { update: 'Update', published: 'Veröffentlicht', hidden: 'Ausgeblendet' },
  reportCount_one: '1 Meldung',
  reportCount_other: '{{count}} Meldungen',
  earlierReports_one: 'Und 1 frühere Meldung',
  earlierReports_other: 'Und {{count}} frühere Meldungen',
  reportedAs: 'Gemeldet als „{{name}}“',
  ownGame: 'Das ist dein Spiel, also entscheidet jemand anderes.',
  ownReports: 'Diese Meldungen betreffen dich, also entscheidet jemand anderes.',
  game: {
    title: 'Prüfung',
    subtitle: 'Version {{version, number}}',
    notes: 'Hinweise des Autors',
    tips: 'Tipps des Autors',
    testPlay: 'Testpartie',
    goneTitle: 'Nicht mehr in der Warteschlange',
    goneMessage: 'Der Autor hat das Spiel geändert, oder jemand aus der Moderation war schneller.',
    back: 'Zur Warteschlange',
  },
  decisions: {
    approve: {
      label: 'Freigeben',
      accessibilityLabel: '{{name}} freigeben',
      success: '{{name}} ist veröffentlicht',
    },
    reject: {
      label: 'Ablehnen',
      accessibilityLabel: '{{name}} ablehnen',
      success: '{{name}} wurde abgelehnt',
    },
    hide: {
      label: 'Ausblenden',
      accessibilityLabel: '{{name}} ausblenden',
      success: '{{name}} ist ausgeblendet',
    },
    dismiss: {
      label: 'Abweisen',
      accessibilityLabel: 'Meldungen zu {{name}} abweisen',
      success: 'Meldungen zu {{name}} abgewiesen',
    },
    restore: {
      label: 'Einblenden',
      accessibilityLabel: '{{name}} wieder einblenden',
      success: '{{name}} ist zurück in der Community',
    },
  },
  hideGame: {
    title: '{{name}} ausblenden?',
    message:
      'Es fehlt in der Community, bis die Moderation es wieder einblendet. Der Autor wird informiert.',
    confirm: 'Spiel ausblenden',
  },
  hidePlayer: {
    title: 'Den Namen {{name}} ausblenden?',
    message:
      'Die Person erhält einen neutralen Namen und eine Verwarnung und kann diesen Namen nicht mehr verwenden.',
    confirm: 'Namen ausblenden',
    success: 'Der Name {{name}} wurde ersetzt',
  },
  reject: {
    subtitle: 'Der Autor liest deine Begründung und kann das Spiel neu einreichen.',
    field: 'Begründung',
    submit: 'Ablehnung senden',
    suggestions: {
      offensive: {
        label: 'Anstößiger Text',
        text: 'Name, Hinweise oder Tipps sind nicht für alle geeignet.',
      },
      unchanged: {
        label: 'Zu nah am Grundspiel',
        text: 'Es spielt sich fast wie das Grundspiel. Gib ihm einen eigenen Dreh.',
      },
      broken: {
        label: 'Spielt sich nicht gut',
        text: 'Die Testpartie hat gezeigt, dass diese Regeln kein faires Spiel ergeben.',
      },
      copyright: {
        label: 'Fremdes Werk',
        text: 'Es verwendet einen Namen oder Text, der jemand anderem gehört.',
      },
    },
    discard: {
      title: 'Begründung verwerfen?',
      message: 'Das Spiel bleibt in der Warteschlange, und dein Text geht verloren.',
    },
  },
};
