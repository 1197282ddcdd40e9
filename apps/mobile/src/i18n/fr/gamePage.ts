export const gamePage = {
  sections: { label: 'À propos de ce jeu', overview: 'Aperçu', rules: 'Règles', tips: 'Conseils' },
  appHandles: 'L’app s’en charge',
  leftToYou: 'À vous de jouer',
  createTable: 'Créer une table',
  playSolo: 'Jouer en solo',
  customize: 'Personnaliser',
  custom: {
    byAuthor: 'Par {{author}}',
    byYou: 'Par vous',
    byAnonymous: 'Par un ancien joueur',
    notes: 'Le mot de l’auteur',
    appHandles: 'La donne, les tours et le score, avec tous les changements ci-dessus',
    noTips:
      'L’auteur n’a laissé aucun conseil. Rien de tel qu’une partie contre des bots pour trouver vos propres astuces.',
    loadFailed: 'Impossible de charger ce jeu',
    goneTitle: 'Ce jeu n’est plus disponible',
    goneMessage: 'Son auteur ou un modérateur l’a retiré.',
    unsupportedTitle: 'Ce jeu demande une mise à jour',
    unsupportedMessage: 'Mettez Card Table à jour pour y jouer.',
    browse: 'Parcourir les jeux',
  },
};
