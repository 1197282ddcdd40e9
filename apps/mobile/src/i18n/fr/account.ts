export const account = {
  title: 'Compte',
  writeRefused: 'Votre dernière modification n’a pas pu être enregistrée en ligne.',
  sessionEnded: 'Votre session a pris fin. Vous jouez maintenant en mode invité.',
  signIn: {
    title: 'Se connecter',
    heading: 'Prenez place',
    instructions: 'Avec ou sans compte, votre e-mail suffit. Nous vous envoyons un code.',
    email: 'E-mail',
    emailPlaceholder: 'vous@example.com',
    invalidEmail: 'Saisissez une adresse e-mail, comme vous@example.com.',
    sendCode: 'Recevoir un code',
    offer: 'Ajoutez des amis et jouez sur tous vos appareils',
    keepsSeat: 'Vous gardez votre place à cette table',
    success: 'Bienvenue, {{name}}',
    seatConflict:
      'Ce compte a déjà une place dans une partie. Connectez-vous quand elle sera finie, ou quittez d’abord cette table.',
    unavailable: {
      title: 'Connexion indisponible',
      message: 'Vous pouvez continuer en mode invité et réessayer plus tard.',
      continue: 'Rester en mode invité',
    },
  },
  benefits: {
    title: 'Avec un compte',
    friends: {
      label: 'Jouez entre amis',
      description: 'Obtenez un code ami et lancez des invitations',
    },
    devices: { label: 'Changez d’appareil', description: 'Votre nom et vos réglages vous suivent' },
    password: {
      label: 'Aucun mot de passe',
      description: 'Les autres joueurs ne voient jamais votre e-mail',
    },
  },
  code: {
    heading: 'Consultez vos e-mails',
    instructions: 'Saisissez le code à six chiffres envoyé à',
    label: 'Code de connexion',
    paste: 'Coller le code',
    noCodeInClipboard: 'Copiez d’abord le code reçu par e-mail.',
    incorrect_zero: 'Code incorrect, et c’était le dernier essai. Demandez un nouveau code.',
    incorrect_one: 'Code incorrect. Il vous reste 1 essai.',
    incorrect_other: 'Code incorrect. Il vous reste {{count}} essais.',
    help: 'Toujours rien ?',
    resend: 'Renvoyer un code',
    resendHint: 'Pensez à regarder dans vos spams',
    resendCountdown: '{{seconds, number}} s',
    resent: 'Un nouveau code est en route.',
    changeEmail: 'Changer d’adresse',
  },
  sync: {
    saved: 'Votre nom et vos réglages vous suivent partout',
    pending: 'Modifications à synchroniser',
  },
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Cet appareil passera sur un nouveau profil invité. Reconnectez-vous quand vous voulez pour tout retrouver.',
    unsyncedMessage:
      'Vos dernières modifications ne sont pas encore sur votre compte et seront perdues.',
    unsavedGamesMessage: 'Les modifications non enregistrées dans Mes jeux seront perdues.',
    success: 'Déconnexion effectuée',
  },
  deletion: {
    account: {
      label: 'Supprimer le compte',
      title: 'Supprimer votre compte ?',
      message:
        'Votre profil, vos amis, votre progression, votre collection, vos brouillons et l’historique de vos parties en ligne seront effacés sur tous vos appareils, et vous quitterez votre table. Cette action est définitive. Si vous avez le Pass, résiliez-le aussi dans votre store.',
      success: 'Votre compte a été supprimé.',
    },
    guest: {
      label: 'Supprimer le profil invité',
      title: 'Supprimer votre profil invité ?',
      message:
        'Votre nom, votre progression, votre collection, vos brouillons et l’historique de vos parties en ligne seront effacés, et vous quitterez votre table. Cette action est définitive. Si vous avez le Pass, résiliez-le aussi dans votre store.',
      success: 'Votre profil invité a été supprimé.',
    },
    confirm: 'Tout supprimer',
  },
};
