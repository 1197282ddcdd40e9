export const invites = {
  inviteFriends: 'Freunde einladen',
  invite: 'Einladen',
  inviteLabel: '{{name}} einladen',
  invited: 'Eingeladen',
  seated: 'Am Tisch',
  sent: 'Einladung an {{name}} gesendet',
  openTable: 'Zum Tisch',
  pickGame: 'Wähle ein Spiel',
  pickGameFor: '{{name}} wird an deinen neuen Tisch eingeladen',
  tableFull: 'Alle Plätze sind besetzt. Mach einen frei, um jemanden einzuladen.',
  received: '{{name}} möchte mit dir {{game}} spielen',
  unknownGame: 'ein neues Spiel',
  signIn: {
    title: 'Einladen per Fingertipp',
    message: 'Melde dich an, um Einladungen zu senden und zu erhalten. Du behältst deinen Platz.',
  },
  noFriends: {
    title: 'Noch niemand zum Einladen',
    message:
      'Teile erst einmal den Link. Tippe dann am Tisch auf Mitspieler, um sie als Freunde hinzuzufügen.',
  },
  inbox: {
    title: 'Postfach',
    unreadLabel_one: 'Postfach, 1 neue Einladung',
    unreadLabel_other: 'Postfach, {{count}} neue Einladungen',
    earlier: 'Früher',
    pastCaption: '{{game}} · {{status}} · {{age}}',
    new: 'Neu',
    invitesYou: 'lädt dich ein',
    join: 'Beitreten',
    joinLabel: 'Beitreten: {{game}} mit {{name}}',
    dismiss: 'Entfernen',
    dismissLabel: 'Einladung von {{name}} entfernen',
    statuses: {
      full: 'Tisch voll',
      started: 'Läuft schon',
      closed: 'Geschlossen',
    },
    empty: {
      title: 'Noch keine Einladungen',
      message: 'Lädt dich jemand an einen Tisch ein, siehst du es hier.',
      action: 'Zu deinen Freunden',
    },
    signIn: {
      title: 'Hier landen Einladungen',
      message:
        'Melde dich an und füge Freunde hinzu, damit sie dich an ihren Tisch einladen können.',
    },
  },
  age: {
    now: 'Gerade eben',
    minutes: 'vor {{count}} Min.',
    hours: 'vor {{count}} Std.',
    days_one: 'vor 1 Tag',
    days_other: 'vor {{count}} Tagen',
  },
  notifications: {
    channelName: 'Einladungen an den Tisch',
    undetermined: {
      title: 'Keine Partie verpassen',
      message: 'Erhalte eine Mitteilung, wenn dich jemand einlädt.',
      action: 'Aktivieren',
    },
    denied: {
      title: 'Mitteilungen sind aus',
      message: 'Einladungen landen trotzdem hier.',
      action: 'Einstellungen',
    },
  },
};
