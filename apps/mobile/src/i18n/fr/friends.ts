export const friends = {
  title: 'Amis',
  online: 'En ligne',
  offline: 'Hors ligne',
  loadFailed: 'Impossible de charger cette liste',
  stale: 'Cette liste n’est peut-être pas à jour.',
  tabWithRequests_one: 'Amis, 1 demande',
  tabWithRequests_other: 'Amis, {{count}} demandes',
  signIn: {
    title: 'Retrouvez vos amis',
    message:
      'Connectez-vous pour obtenir un code ami, voir qui est en ligne et suivre vos face-à-face.',
  },
  empty: {
    title: 'Pas encore d’amis ici',
    message:
      'Partagez votre code, saisissez celui d’un ami ou ajoutez quelqu’un rencontré à une table.',
  },
  ownCode: {
    title: 'Votre code ami',
    label: 'Votre code ami : {{code}}',
    share: 'Partager',
    copy: 'Copier',
    shareMessage: 'Ajoute-moi sur Card Table ! Mon code ami : {{code}}',
  },
  add: {
    label: 'Ajouter un ami',
    placeholder: 'Son code ami',
    paste: 'Coller un code ami',
    submit: 'Ajouter',
    pending: 'Demande envoyée à {{name}}',
    accepted: '{{name}} fait maintenant partie de vos amis',
    invalidCode: 'Un code ami compte {{length, number}} lettres et chiffres, sans 0, O, 1 ni I.',
    unknownCode: 'Aucun joueur n’a ce code. Vérifiez-le auprès de votre ami.',
    noCodeInClipboard: 'Aucun code ami à coller.',
  },
  list: { title: 'Vos amis', onlineCount: '{{onlineCount, number}} en ligne sur {{count}}' },
  requests: {
    incoming: 'Demandes d’ami',
    outgoing: 'Demandes envoyées',
    accept: 'Accepter {{name}}',
    decline: 'Refuser {{name}}',
    cancel: 'Annuler votre demande à {{name}}',
  },
  record: {
    title: 'Face-à-face',
    score: '{{winCount, number}} – {{lossCount, number}}',
    label: 'victoires : {{winCount, number}}, défaites : {{lossCount, number}}',
    against: 'Vous contre {{name}}',
    rule: 'Parties en adversaires',
    winStreak: '{{count}} victoires de suite',
    lossStreak: '{{count}} défaites de suite',
  },
  relationship: {
    friend: 'Dans vos amis',
    incoming: 'Demande reçue',
    outgoing: 'Demande envoyée',
    blocked: 'Joueur bloqué',
    none: 'Pas encore dans vos amis',
    signedOut: 'À votre table',
  },
  actions: {
    signIn: 'Se connecter pour ajouter des amis',
    add: 'Ajouter aux amis',
    cancel: 'Annuler la demande',
    awaitingAnswer: 'En attente de sa réponse',
    accept: 'Accepter la demande',
    decline: 'Refuser la demande',
    remove: 'Retirer des amis',
    report: 'Signaler',
    block: 'Bloquer',
    unblock: 'Débloquer',
    unavailable: 'Impossible pour l’instant d’ajouter {{name}}, qui joue peut-être en mode invité.',
  },
  confirm: {
    remove: {
      title: 'Retirer {{name}} ?',
      message: 'Vous disparaîtrez aussi de sa liste d’amis, et votre face-à-face sera effacé.',
      action: 'Retirer',
    },
    block: {
      title: 'Bloquer {{name}} ?',
      message:
        'Cette personne sera retirée de vos amis et ses émojis seront masqués. Elle ne pourra plus vous ajouter, vous inviter ni vous croiser en partie rapide, et n’en sera pas informée.',
      action: 'Bloquer',
    },
  },
  report: {
    title: 'Signaler {{name}}',
    subtitle: 'Cette personne ne saura pas qui l’a signalée.',
    reason: 'Motif',
    reasons: {
      offensiveName: 'Nom choquant',
      harassment: 'Harcèlement',
      cheating: 'Triche',
      other: 'Autre motif',
    },
    note: 'Que s’est-il passé ? (facultatif)',
    submit: 'Envoyer le signalement',
    sent: {
      title: 'Signalement envoyé',
      message:
        'Merci de nous avoir prévenus. Vous pouvez aussi bloquer {{name}} pour éviter tout contact.',
    },
    discard: {
      title: 'Abandonner ce signalement ?',
      message: 'Il n’a pas été envoyé, et votre texte sera perdu.',
      action: 'Abandonner',
    },
  },
  blocked: {
    title: 'Joueurs bloqués',
    unblock: 'Débloquer {{name}}',
    effect:
      'Ils ne peuvent ni vous ajouter, ni vous inviter, ni vous croiser en partie rapide, et leurs émojis sont masqués.',
    empty: {
      title: 'Aucun joueur bloqué',
      message:
        'Si quelqu’un vous importune, touchez son nom à la table ou dans Amis pour le bloquer.',
    },
  },
};
