export const friends = {
  title: 'Freunde',
  online: 'Online',
  offline: 'Offline',
  loadFailed: 'Die Liste ließ sich nicht laden',
  stale: 'Die Liste ist vielleicht nicht aktuell.',
  tabWithRequests_one: 'Freunde, 1 Anfrage',
  tabWithRequests_other: 'Freunde, {{count}} Anfragen',
  signIn: {
    title: 'Freunde immer dabei',
    message:
      'Melde dich an: Du bekommst einen Freundescode, siehst, wer online ist, und behältst eure Bilanz im Blick.',
  },
  empty: {
    title: 'Noch niemand hier',
    message: 'Teile deinen Code, gib einen Freundescode ein oder füge jemanden vom Tisch hinzu.',
  },
  ownCode: {
    title: 'Dein Freundescode',
    label: 'Dein Freundescode: {{code}}',
    share: 'Teilen',
    copy: 'Kopieren',
    shareMessage: 'Füg mich bei Card Table hinzu! Mein Freundescode ist {{code}}',
  },
  add: {
    label: 'Freunde hinzufügen',
    placeholder: 'Code eingeben',
    paste: 'Freundescode einfügen',
    submit: 'Senden',
    pending: 'Anfrage an {{name}} gesendet',
    accepted: 'Du bist jetzt mit {{name}} befreundet',
    invalidCode:
      'Ein Freundescode hat {{length, number}} Buchstaben und Ziffern, aber nie 0, O, 1 oder I.',
    unknownCode: 'Zu diesem Code gibt es niemanden. Frag noch einmal nach.',
    noCodeInClipboard: 'In der Zwischenablage ist kein Freundescode.',
  },
  list: {
    title: 'Deine Freunde',
    onlineCount: '{{onlineCount, number}} von {{count}} online',
  },
  requests: {
    incoming: 'Anfragen an dich',
    outgoing: 'Gesendete Anfragen',
    accept: 'Anfrage von {{name}} annehmen',
    decline: 'Anfrage von {{name}} ablehnen',
    cancel: 'Anfrage an {{name}} zurückziehen',
  },
  record: {
    title: 'Eure Bilanz',
    score: '{{winCount, number}} : {{lossCount, number}}',
    label: '{{winCount, number}} gewonnen, {{lossCount, number}} verloren',
    against: 'Du gegen {{name}}',
    rule: 'Partien gegeneinander',
    winStreak: '{{count}} Siege in Folge',
    lossStreak: '{{count}} Niederlagen in Folge',
  },
  relationship: {
    friend: 'Befreundet',
    incoming: 'Möchte dich hinzufügen',
    outgoing: 'Anfrage gesendet',
    blocked: 'Blockiert',
    none: 'Noch nicht befreundet',
    signedOut: 'An deinem Tisch',
  },
  actions: {
    signIn: 'Zum Hinzufügen anmelden',
    add: 'Zu Freunden hinzufügen',
    cancel: 'Anfrage zurückziehen',
    awaitingAnswer: 'Die Antwort steht noch aus',
    accept: 'Anfrage annehmen',
    decline: 'Anfrage ablehnen',
    remove: 'Freundschaft beenden',
    report: 'Melden',
    block: 'Blockieren',
    unblock: 'Freigeben',
    unavailable: '{{name}} lässt sich gerade nicht hinzufügen und spielt vielleicht als Gast.',
  },
  confirm: {
    remove: {
      title: '{{name}} entfernen?',
      message: 'Ihr seid dann nicht mehr befreundet, und eure Bilanz wird gelöscht.',
      action: 'Entfernen',
    },
    block: {
      title: '{{name}} blockieren?',
      message:
        'Das beendet eine bestehende Freundschaft und blendet die Emojis dieser Person aus. Sie kann dich weder hinzufügen noch einladen, wird dir nicht zugelost und erfährt nichts davon.',
      action: 'Blockieren',
    },
  },
  report: {
    title: '{{name}} melden',
    subtitle: 'Die Person erfährt nicht, wer sie gemeldet hat.',
    reason: 'Grund',
    reasons: {
      offensiveName: 'Anstößiger Name',
      harassment: 'Belästigung',
      cheating: 'Betrug',
      other: 'Etwas anderes',
    },
    note: 'Was ist passiert? (optional)',
    submit: 'Meldung senden',
    sent: {
      title: 'Meldung gesendet',
      message:
        'Danke für den Hinweis. Wenn du deine Ruhe willst, kannst du {{name}} auch blockieren.',
    },
    discard: {
      title: 'Meldung verwerfen?',
      message: 'Sie wurde nicht gesendet, und dein Text geht verloren.',
      action: 'Verwerfen',
    },
  },
  blocked: {
    title: 'Blockierte Spieler',
    unblock: '{{name}} freigeben',
    effect:
      'Sie können dich weder hinzufügen noch einladen und werden dir nicht zugelost. Ihre Emojis sind ausgeblendet.',
    empty: {
      title: 'Niemand ist blockiert',
      message:
        'Stört dich jemand, tippe am Tisch oder unter „Freunde“ auf den Namen, um die Person zu blockieren.',
    },
  },
};
