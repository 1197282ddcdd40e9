export const myGames = {
  title: 'Mis juegos',
  newGame: 'Nuevo juego',
  pickBase: {
    title: 'Elige un juego base',
    subtitle: 'Luego cambia sus cartas, puntos y objetivo.',
  },
  empty: {
    title: 'Inventa tu propio juego',
    message:
      'Parte de un clásico y cambia sus reglas. La app reparte, cuenta los puntos y juega contigo.',
  },
  loadFailed: 'No se pudieron cargar tus juegos',
  stale: 'Se muestran los juegos de este dispositivo.',
  basedOn: 'Basado en {{base}}',
  basedOnWithVersion: 'Basado en {{base}} · versión {{version, number}}',
  open: '{{name}}, {{status}}',
  statuses: {
    unsaved: 'Sin guardar',
    draft: 'Borrador',
    pending: 'En revisión',
    published: 'Publicado',
    rejected: 'No aprobado',
    hidden: 'Oculto',
  },
  notes: {
    unsavedChanges: 'Los cambios sin guardar se conservan en este dispositivo.',
    unsent: 'Guardado en este dispositivo. Se sincronizará cuando tengas conexión.',
    pending: 'Un moderador lo revisará. Recibirás la respuesta en tu buzón.',
    rejected: 'Nota de moderación: «{{reason}}»',
    hidden: 'Oculto en la pestaña Comunidad por denuncias de jugadores.',
    liveVersion: 'Mientras tanto, la versión {{version, number}} sigue en la pestaña Comunidad.',
  },
  refusal: {
    conflict: 'Este juego también se ha modificado en otro dispositivo.',
    keepBoth: 'Conservar ambos',
    other: 'Guardado solo en este dispositivo. {{reason}}',
    toast: '«{{name}}» no se pudo sincronizar. Está a salvo en este dispositivo.',
    copyName: '{{name}} (copia)',
  },
  edit: 'Editar',
  editLabel: 'Editar {{name}}',
  publish: 'Probar y enviar',
  publishLabel: 'Probar y enviar {{name}}',
  withdraw: {
    action: 'Retirar',
    confirm: 'Retirar juego',
    label: 'Retirar {{name}}',
    title: '¿Retirar «{{name}}»?',
    pendingMessage: 'Saldrá de la cola de revisión y volverá a ser un borrador.',
    publishedMessage:
      'Saldrá de la pestaña Comunidad. Para publicarlo de nuevo hará falta otra revisión.',
    done: 'Has retirado «{{name}}».',
  },
  delete: {
    confirm: 'Eliminar juego',
    label: 'Eliminar {{name}}',
    title: '¿Eliminar «{{name}}»?',
    message: 'Se borrará de todos tus dispositivos. No se puede deshacer.',
    publishedMessage:
      'También saldrá de la pestaña Comunidad. Las mesas que lo estén jugando podrán terminar. No se puede deshacer.',
  },
};
