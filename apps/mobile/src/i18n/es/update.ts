export const update = {
  title: 'Actualiza la app',
  summary: 'Hace falta para jugar en línea, pero no a solas.',
  message:
    'Para jugar en línea necesitas la última versión de Card Table. Tus juegos y tu progreso están a salvo, y puedes seguir jugando a solas.',
  action: 'Actualizar',
  openAppStore: 'Abrir el App Store',
  openPlayStore: 'Abrir Google Play',
  storeFailed: 'La tienda no se ha abierto. Busca Card Table en ella.',
};
