export const myGames = {
  title: 'Mes jeux',
  newGame: 'Nouveau jeu',
  pickBase: {
    title: 'Partez d’un jeu',
    subtitle: 'Puis changez ses cartes, ses points et son but.',
  },
  empty: {
    title: 'Inventez votre jeu',
    message:
      'Partez d’un classique et bousculez ses règles. L’app distribue, compte les points et sait y jouer.',
  },
  loadFailed: 'Impossible de charger vos jeux',
  stale: 'Voici les jeux présents sur cet appareil.',
  basedOn: 'Base : {{base}}',
  basedOnWithVersion: 'Base : {{base}} · version {{version, number}}',
  open: '{{name}}, {{status}}',
  statuses: {
    unsaved: 'Non enregistré',
    draft: 'Brouillon',
    pending: 'En validation',
    published: 'Publié',
    rejected: 'Non accepté',
    hidden: 'Masqué',
  },
  notes: {
    unsavedChanges: 'Les modifications non enregistrées restent sur cet appareil.',
    unsent: 'Enregistré sur cet appareil. Il sera synchronisé quand vous serez en ligne.',
    pending: 'Un modérateur va l’examiner. La réponse arrivera dans vos messages.',
    rejected: 'Mot du modérateur : « {{reason}} »',
    hidden: 'Retiré de l’onglet Communauté après des signalements.',
    liveVersion: 'En attendant, la version {{version, number}} reste dans l’onglet Communauté.',
  },
  refusal: {
    conflict: 'Ce jeu a aussi été modifié sur un autre appareil.',
    keepBoth: 'Garder les deux',
    other: 'Enregistré sur cet appareil seulement. {{reason}}',
    toast: '« {{name}} » n’a pas pu être synchronisé. Il est conservé sur cet appareil.',
    copyName: '{{name}} (copie)',
  },
  edit: 'Modifier',
  editLabel: 'Modifier {{name}}',
  publish: 'Tester et soumettre',
  publishLabel: 'Tester et soumettre {{name}}',
  withdraw: {
    action: 'Retirer',
    confirm: 'Retirer le jeu',
    label: 'Retirer {{name}}',
    title: 'Retirer « {{name}} » ?',
    pendingMessage: 'Il quitte la file de validation et redevient un brouillon.',
    publishedMessage:
      'Il quitte l’onglet Communauté. Il faudra une nouvelle validation pour le republier.',
    done: '« {{name}} » a été retiré.',
  },
  delete: {
    confirm: 'Supprimer le jeu',
    label: 'Supprimer {{name}}',
    title: 'Supprimer « {{name}} » ?',
    message: 'Il sera supprimé de tous vos appareils. Cette action est définitive.',
    publishedMessage:
      'Il quittera aussi l’onglet Communauté. Les parties en cours pourront se terminer. Cette action est définitive.',
  },
};
