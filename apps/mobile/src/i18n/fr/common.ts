export const common = {
  appName: 'Card Table',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  done: 'Terminé',
  save: 'Enregistrer',
  retry: 'Réessayer',
  loading: 'Chargement',
  on: 'Oui',
  off: 'Non',
  goHome: 'Retour à l’accueil',
  saveFailed: 'Vos modifications n’ont pas pu être enregistrées sur cet appareil.',
  retryAfter: {
    seconds_one: 'Trop de tentatives. Réessayez dans 1 seconde.',
    seconds_other: 'Trop de tentatives. Réessayez dans {{count}} secondes.',
    minutes_one: 'Trop de tentatives. Réessayez dans 1 minute.',
    minutes_other: 'Trop de tentatives. Réessayez dans {{count}} minutes.',
  },
  notFound: { title: 'Page introuvable', message: 'Ce lien ne mène nulle part dans Card Table.' },
  matchCrash: {
    message: 'La table n’a pas pu s’afficher, mais votre partie est conservée.',
    retry: 'Reprendre la partie',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Cet écran n’a pas pu s’afficher. Essayez de le rouvrir.',
  },
};
