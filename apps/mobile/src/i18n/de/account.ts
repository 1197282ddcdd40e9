export const account = {
  title: 'Konto',
  writeRefused: 'Deine letzte Änderung ließ sich nicht online speichern.',
  sessionEnded: 'Du wurdest abgemeldet und spielst jetzt als Gast.',
  signIn: {
    title: 'Anmelden',
    heading: 'Setz dich dazu',
    instructions:
      'Ob neu oder wieder da: Deine E-Mail-Adresse genügt. Wir schicken dir einen Code.',
    email: 'E-Mail',
    emailPlaceholder: 'name@example.com',
    invalidEmail: 'Gib eine E-Mail-Adresse ein, etwa name@example.com.',
    sendCode: 'Code anfordern',
    offer: 'Mit Freunden und auf all deinen Geräten spielen',
    keepsSeat: 'Du behältst deinen Platz am Tisch',
    success: 'Angemeldet als {{name}}',
    seatConflict:
      'Dieses Konto spielt schon in einer Partie mit. Melde dich an, wenn sie vorbei ist, oder verlasse erst diesen Tisch.',
    unavailable: {
      title: 'Anmeldung nicht möglich',
      message: 'Spiel als Gast weiter und versuch es später noch einmal.',
      continue: 'Weiter als Gast',
    },
  },
  benefits: {
    title: 'Mit einem Konto',
    friends: { label: 'Mit Freunden spielen', description: 'Freundescode holen und einladen' },
    devices: { label: 'Gerät wechseln', description: 'Name und Einstellungen kommen mit' },
    password: { label: 'Kein Passwort', description: 'Andere sehen deine E-Mail-Adresse nie' },
  },
  code: {
    heading: 'Du hast Post',
    instructions: 'Gib den sechsstelligen Code ein. Er ging an',
    label: 'Anmeldecode',
    paste: 'Code einfügen',
    noCodeInClipboard: 'Kopiere zuerst den Code aus der E-Mail.',
    incorrect_zero:
      'Der Code stimmt nicht, und das war der letzte Versuch. Fordere einen neuen an.',
    incorrect_one: 'Der Code stimmt nicht. Noch 1 Versuch.',
    incorrect_other: 'Der Code stimmt nicht. Noch {{count}} Versuche.',
    help: 'Noch keine E-Mail?',
    resend: 'Neuen Code senden',
    resendHint: 'Schau auch im Spam-Ordner nach',
    resendCountdown: '{{seconds, number}} s',
    resent: 'Ein neuer Code ist unterwegs.',
    changeEmail: 'Andere Adresse verwenden',
  },
  sync: {
    saved: 'Name und Einstellungen gelten auf all deinen Geräten',
    pending: 'Noch nicht synchronisiert',
  },
  signOut: {
    label: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Auf diesem Gerät spielst du dann als neuer Gast. Sobald du dich wieder anmeldest, ist alles wieder da.',
    unsyncedMessage: 'Deine letzten Änderungen sind noch nicht in deinem Konto und gehen verloren.',
    unsavedGamesMessage: 'Deine ungespeicherten Änderungen in „Meine Spiele“ gehen verloren.',
    success: 'Abgemeldet',
  },
  deletion: {
    account: {
      label: 'Konto löschen',
      title: 'Dein Konto löschen?',
      message:
        'Profil, Freunde, Fortschritt, Sammlung, Spielentwürfe und dein Online-Verlauf werden auf allen Geräten gelöscht, und du verlässt deinen Tisch. Das lässt sich nicht rückgängig machen. Falls du den Pass hast, kündige ihn auch im Store.',
      success: 'Dein Konto wurde gelöscht.',
    },
    guest: {
      label: 'Gastprofil löschen',
      title: 'Dein Gastprofil löschen?',
      message:
        'Name, Fortschritt, Sammlung, Spielentwürfe und dein Online-Verlauf werden gelöscht, und du verlässt deinen Tisch. Das lässt sich nicht rückgängig machen. Falls du den Pass hast, kündige ihn auch im Store.',
      success: 'Dein Gastprofil wurde gelöscht.',
    },
    confirm: 'Endgültig löschen',
  },
};
