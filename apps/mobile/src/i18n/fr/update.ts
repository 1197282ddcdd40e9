export const update = {
  title: 'Mettez l’app à jour',
  summary: 'Indispensable pour jouer en ligne. Le solo reste disponible.',
  message:
    'Pour jouer en ligne, il faut la dernière version de Card Table. Vos jeux et votre progression sont conservés, et vous pouvez toujours jouer en solo.',
  action: 'Mettre à jour',
  openAppStore: 'Ouvrir l’App Store',
  openPlayStore: 'Ouvrir Google Play',
  storeFailed: 'Le store ne s’est pas ouvert. Cherchez-y Card Table.',
};
