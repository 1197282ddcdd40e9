export const community = {
  segments: { label: 'Type de jeu', classic: 'Classiques', community: 'Communauté' },
  search: 'Chercher dans la communauté',
  create: {
    title: 'Créez votre jeu',
    message: 'Revisitez un jeu à votre façon, puis partagez-le ici.',
  },
  anonymous: 'Ancien joueur',
  badges: { new: 'Nouveau', own: 'À vous' },
  change: '{{label}} : {{value}}',
  cardLabel: '{{name}}, par {{author}}, jeu de base : {{base}}, {{range}} joueurs',
  loadMoreFailed: 'Impossible de charger la suite.',
  empty: {
    title: 'Ouvrez le bal',
    message: 'Personne n’a encore publié de jeu. Créez le vôtre et partagez-le ici.',
    action: 'Créer un jeu',
  },
  noResults: {
    title: 'Aucun jeu trouvé',
    message: 'Aucun jeu de la communauté ne porte ce nom.',
    action: 'Voir tous les jeux',
  },
  report: {
    title: 'Signaler « {{name}} »',
    subtitle: 'L’auteur ne saura pas qui l’a signalé.',
    reported: 'Vous avez signalé « {{name}} »',
    reasons: {
      offensive: 'Contenu choquant',
      broken: 'Ne fonctionne pas',
      copyright: 'Plagiat',
      other: 'Autre motif',
    },
    sent: 'Merci pour votre signalement. Un modérateur va examiner « {{name}} ».',
  },
  deletion: {
    label_one: 'Retirer mon jeu publié',
    label_other: 'Retirer mes {{count}} jeux publiés',
    description: 'Sinon, vos publications restent en ligne, sans votre nom.',
  },
  notices: {
    unreadLabel_one: 'Messages, 1 nouveau message',
    unreadLabel_other: 'Messages, {{count}} nouveaux messages',
    dismissLabel: 'Effacer le message concernant {{name}}',
    reason: 'Mot du modérateur',
    view: 'Voir',
    gameApproved: {
      title: '« {{name}} » est publié',
      message: 'Tout le monde peut le trouver dans l’onglet Communauté.',
      action: 'Ouvrir le jeu',
    },
    gameRejected: {
      title: '« {{name}} » n’a pas été accepté',
      message: 'Vous pouvez le modifier et le soumettre à nouveau.',
      action: 'Modifier le jeu',
    },
    gameHidden: {
      title: '« {{name}} » a été masqué',
      message:
        'Il a quitté l’onglet Communauté après des signalements. Vous pouvez le modifier et le soumettre à nouveau.',
      action: 'Ouvrir Mes jeux',
    },
    gameRestored: {
      title: '« {{name}} » est de retour',
      message: 'Un modérateur l’a vérifié et remis dans l’onglet Communauté.',
      action: 'Ouvrir le jeu',
    },
    nameReset: {
      title: 'Votre nom a été réinitialisé',
      message:
        'Un modérateur a confirmé des signalements vous concernant et retiré le nom « {{name}} ». Merci de préserver la bonne ambiance à table.',
      action: 'Choisir un nom',
    },
  },
};
