export const moderation = {
  title: 'Moderación',
  entry: 'Revisar juegos y denuncias',
  restricted: {
    title: 'Solo para moderadores',
    message: 'Esta cuenta no puede revisar juegos ni denuncias.',
  },
  tabsLabel: 'Cola',
  refresh: 'Volver a comprobar',
  queues: {
    reviews: {
      tab: 'Revisión',
      subtitle: 'Juegos enviados, por antigüedad',
      emptyTitle: 'Todo al día',
      emptyMessage: 'No hay juegos pendientes de revisión.',
    },
    'game-reports': {
      tab: 'Juegos',
      subtitle: 'Juegos denunciados, por antigüedad',
      emptyTitle: 'No hay juegos denunciados',
      emptyMessage: 'Aquí aparecen los juegos que reciben denuncias.',
    },
    'player-reports': {
      tab: 'Jugadores',
      subtitle: 'Jugadores denunciados, por antigüedad',
      emptyTitle: 'No hay jugadores denunciados',
      emptyMessage: 'Aquí aparecen los jugadores que reciben denuncias.',
    },
    'hidden-games': {
      tab: 'Ocultos',
      subtitle: 'Juegos ocultos, los últimos primero',
      emptyTitle: 'No hay nada oculto',
      emptyMessage: 'Aquí aparecen los juegos ocultos, por si hay que restaurarlos.',
    },
  },
  statuses: { update: 'Nueva versión', published: 'Publicado', hidden: 'Oculto' },
  reportCount_one: '1 denuncia',
  reportCount_other: '{{count}} denuncias',
  earlierReports_one: 'Y 1 denuncia anterior',
  earlierReports_other: 'Y {{count}} denuncias anteriores',
  reportedAs: 'Nombre en la denuncia: «{{name}}»',
  ownGame: 'Este juego es tuyo, así que decide otro moderador.',
  ownReports: 'Estas denuncias son sobre ti, así que decide otro moderador.',
  game: {
    title: 'Revisión',
    subtitle: 'Versión {{version, number}}',
    notes: 'Notas del autor',
    tips: 'Consejos del autor',
    testPlay: 'Probar',
    goneTitle: 'Ya no está en la cola',
    goneMessage: 'Su autor lo ha cambiado, o se te ha adelantado otro moderador.',
    back: 'Volver a la cola',
  },
  decisions: {
    approve: {
      label: 'Aprobar',
      accessibilityLabel: 'Aprobar {{name}}',
      success: '{{name}} se ha publicado',
    },
    reject: {
      label: 'Rechazar',
      accessibilityLabel: 'Rechazar {{name}}',
      success: '{{name}} se ha rechazado',
    },
    hide: {
      label: 'Ocultar',
      accessibilityLabel: 'Ocultar {{name}}',
      success: '{{name}} se ha ocultado',
    },
    dismiss: {
      label: 'Archivar',
      accessibilityLabel: 'Archivar las denuncias sobre {{name}}',
      success: 'Denuncias sobre {{name}} archivadas',
    },
    restore: {
      label: 'Restaurar',
      accessibilityLabel: 'Restaurar {{name}}',
      success: '{{name}} vuelve a estar en la pestaña Comunidad',
    },
  },
  hideGame: {
    title: '¿Ocultar {{name}}?',
    message:
      'No aparecerá en la pestaña Comunidad hasta que un moderador lo restaure. Se avisará a su autor.',
    confirm: 'Ocultar juego',
  },
  hidePlayer: {
    title: '¿Ocultar el nombre {{name}}?',
    message: 'El jugador recibirá un nombre neutro y un aviso, y no podrá volver a usar este.',
    confirm: 'Ocultar nombre',
    success: 'Se ha sustituido el nombre {{name}}',
  },
  reject: {
    subtitle: 'El autor leerá el motivo y podrá enviarlo de nuevo.',
    field: 'Motivo',
    submit: 'Enviar rechazo',
    suggestions: {
      offensive: {
        label: 'Texto ofensivo',
        text: 'El nombre, las notas o los consejos no son aptos para todos los públicos.',
      },
      unchanged: {
        label: 'Casi igual al original',
        text: 'Se juega casi igual que el juego en el que se basa. Dale un toque propio.',
      },
      broken: {
        label: 'No funciona bien',
        text: 'En la prueba se ha visto que con estas reglas el juego no es equilibrado.',
      },
      copyright: {
        label: 'Obra ajena',
        text: 'Usa un nombre o un texto que pertenece a otra persona.',
      },
    },
    discard: {
      title: '¿Descartar este motivo?',
      message: 'El juego seguirá en la cola y tu texto se perderá.',
    },
  },
};
