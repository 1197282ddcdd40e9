export const moderation = {
  title: 'Modération',
  entry: 'Examiner les jeux et les signalements',
  restricted: {
    title: 'Réservé aux modérateurs',
    message: 'Ce compte ne peut examiner ni les jeux ni les signalements.',
  },
  tabsLabel: 'File d’attente',
  refresh: 'Actualiser',
  queues: {
    reviews: {
      tab: 'À valider',
      subtitle: 'Jeux soumis, les plus anciens d’abord',
      emptyTitle: 'Tout est à jour',
      emptyMessage: 'Aucun jeu n’attend de validation.',
    },
    'game-reports': {
      tab: 'Jeux',
      subtitle: 'Jeux signalés, les plus anciens d’abord',
      emptyTitle: 'Aucun jeu signalé',
      emptyMessage: 'Les jeux signalés par les joueurs apparaissent ici.',
    },
    'player-reports': {
      tab: 'Joueurs',
      subtitle: 'Joueurs signalés, les plus anciens d’abord',
      emptyTitle: 'Aucun joueur signalé',
      emptyMessage: 'Les joueurs signalés par d’autres apparaissent ici.',
    },
    'hidden-games': {
      tab: 'Masqués',
      subtitle: 'Jeux masqués, les plus récents d’abord',
      emptyTitle: 'Aucun jeu masqué',
      emptyMessage: 'Les jeux masqués apparaissent ici, prêts à être rétablis.',
    },
  },
  statuses: { update: 'Mise à jour', published: 'Publié', hidden: 'Masqué' },
  reportCount_one: '{{count}} signalement',
  reportCount_other: '{{count}} signalements',
  earlierReports_one: 'Et 1 signalement plus ancien',
  earlierReports_other: 'Et {{count}} signalements plus anciens',
  reportedAs: 'Signalé sous le nom « {{name}} »',
  ownGame: 'C’est votre jeu : un autre modérateur décidera.',
  ownReports: 'Ces signalements vous concernent : un autre modérateur décidera.',
  game: {
    title: 'Validation',
    subtitle: 'Version {{version, number}}',
    notes: 'Notes de l’auteur',
    tips: 'Conseils de l’auteur',
    testPlay: 'Tester',
    goneTitle: 'Ce jeu n’est plus dans la file',
    goneMessage: 'L’auteur l’a modifié, ou un autre modérateur s’en est déjà occupé.',
    back: 'Retour à la file',
  },
  decisions: {
    approve: {
      label: 'Accepter',
      accessibilityLabel: 'Accepter {{name}}',
      success: '« {{name}} » est publié',
    },
    reject: {
      label: 'Refuser',
      accessibilityLabel: 'Refuser {{name}}',
      success: '« {{name}} » a été refusé',
    },
    hide: {
      label: 'Masquer',
      accessibilityLabel: 'Masquer {{name}}',
      success: '« {{name}} » est masqué',
    },
    dismiss: {
      label: 'Classer',
      accessibilityLabel: 'Classer les signalements concernant {{name}}',
      success: 'Signalements classés pour {{name}}',
    },
    restore: {
      label: 'Rétablir',
      accessibilityLabel: 'Rétablir {{name}}',
      success: '« {{name}} » est de retour dans l’onglet Communauté',
    },
  },
  hideGame: {
    title: 'Masquer « {{name}} » ?',
    message:
      'Il quitte l’onglet Communauté jusqu’à ce qu’un modérateur le rétablisse. L’auteur est prévenu.',
    confirm: 'Masquer le jeu',
  },
  hidePlayer: {
    title: 'Masquer le nom « {{name}} » ?',
    message:
      'Le joueur reçoit un nom neutre et un avertissement, et ne pourra plus utiliser ce nom.',
    confirm: 'Masquer le nom',
    success: 'Le nom « {{name}} » a été remplacé',
  },
  reject: {
    subtitle: 'L’auteur lira votre motif et pourra soumettre son jeu à nouveau.',
    field: 'Motif',
    submit: 'Envoyer le refus',
    suggestions: {
      offensive: {
        label: 'Texte choquant',
        text: 'Le nom, les notes ou les conseils ne conviennent pas à tous les publics.',
      },
      unchanged: {
        label: 'Trop proche de l’original',
        text: 'Il se joue presque comme le jeu de base. Donnez-lui une touche bien à lui.',
      },
      broken: {
        label: 'Se joue mal',
        text: 'La partie test a montré que ces règles ne donnent pas un jeu équitable.',
      },
      copyright: {
        label: 'Plagiat',
        text: 'Il reprend un nom ou un texte qui appartient à quelqu’un d’autre.',
      },
    },
    discard: {
      title: 'Abandonner ce motif ?',
      message: 'Le jeu reste dans la file, et votre texte sera perdu.',
    },
  },
};
