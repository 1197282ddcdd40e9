export const community = {
  segments: { label: 'Tipo de juego', classic: 'Clásicos', community: 'Comunidad' },
  search: 'Buscar en la comunidad',
  create: {
    title: 'Crea tu propio juego',
    message: 'Dale tu toque a cualquier juego y compártelo aquí.',
  },
  anonymous: 'Antiguo jugador',
  badges: { new: 'Nuevo', own: 'Tuyo' },
  change: '{{label}}: {{value}}',
  cardLabel: '{{name}}, de {{author}}, basado en {{base}}, {{range}} jugadores',
  loadMoreFailed: 'No se pudieron cargar más.',
  empty: {
    title: 'Estrena la comunidad',
    message: 'Nadie ha publicado un juego todavía. Crea uno y compártelo aquí.',
    action: 'Crear un juego',
  },
  noResults: {
    title: 'Ningún juego coincide',
    message: 'En la comunidad no hay juegos con ese nombre.',
    action: 'Ver todos los juegos',
  },
  report: {
    title: 'Denunciar {{name}}',
    subtitle: 'Su autor no sabrá quién lo ha denunciado.',
    reported: 'Has denunciado {{name}}',
    reasons: {
      offensive: 'Es ofensivo',
      broken: 'No funciona',
      copyright: 'Copia una obra ajena',
      other: 'Otro motivo',
    },
    sent: 'Gracias por avisarnos. Un moderador revisará {{name}}.',
  },
  deletion: {
    label_one: 'Retirar mi juego publicado',
    label_other: 'Retirar mis {{count}} juegos publicados',
    description: 'Si no, lo que has publicado seguirá disponible, sin tu nombre.',
  },
  notices: {
    unreadLabel_one: 'Buzón, 1 mensaje nuevo',
    unreadLabel_other: 'Buzón, {{count}} mensajes nuevos',
    dismissLabel: 'Descartar el mensaje sobre {{name}}',
    reason: 'Nota de moderación',
    view: 'Ver',
    gameApproved: {
      title: '{{name}} se ha publicado',
      message: 'Ya está a la vista de todos en la pestaña Comunidad.',
      action: 'Abrir juego',
    },
    gameRejected: {
      title: '{{name}} no se ha aprobado',
      message: 'Puedes cambiarlo y enviarlo de nuevo.',
      action: 'Editar juego',
    },
    gameHidden: {
      title: '{{name}} se ha ocultado',
      message:
        'Ha salido de la pestaña Comunidad tras recibir denuncias. Puedes cambiarlo y enviarlo de nuevo.',
      action: 'Abrir Mis juegos',
    },
    gameRestored: {
      title: '{{name}} vuelve a estar visible',
      message: 'Un moderador lo ha revisado y lo ha devuelto a la pestaña Comunidad.',
      action: 'Abrir juego',
    },
    nameReset: {
      title: 'Tu nombre se ha restablecido',
      message:
        'Un moderador ha dado la razón a quienes te denunciaron y ha retirado el nombre «{{name}}». Por favor, cuida el buen ambiente en la mesa.',
      action: 'Elegir un nombre',
    },
  },
};
