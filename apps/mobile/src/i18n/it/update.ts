export const update = {
  title: 'Aggiorna l’app',
  summary: 'Serve per l’online. In singolo giochi comunque.',
  message:
    'Per giocare online serve l’ultima versione di Card Table. Giochi e progressi sono al sicuro, e puoi sempre giocare in singolo.',
  action: 'Aggiorna',
  openAppStore: 'Apri l’App Store',
  openPlayStore: 'Apri Google Play',
  storeFailed: 'Lo store non si è aperto. Aprilo tu e cerca Card Table.',
};
