export const friends = {
  title: 'Amigos',
  online: 'En línea',
  offline: 'Sin conexión',
  loadFailed: 'No se pudo cargar la lista',
  stale: 'Puede que esta lista no esté al día.',
  tabWithRequests_one: 'Amigos, 1 solicitud',
  tabWithRequests_other: 'Amigos, {{count}} solicitudes',
  signIn: {
    title: 'Tus amigos, siempre a mano',
    message:
      'Inicia sesión para tener tu código de amigo, ver quién está en línea y llevar la cuenta de quién gana más.',
  },
  empty: {
    title: 'Aún no has añadido a nadie',
    message: 'Comparte tu código, escribe el de un amigo o añade a quien conozcas en una mesa.',
  },
  ownCode: {
    title: 'Tu código de amigo',
    label: 'Tu código de amigo: {{code}}',
    share: 'Compartir',
    copy: 'Copiar',
    shareMessage: '¡Añádeme en Card Table! Mi código de amigo es {{code}}',
  },
  add: {
    label: 'Añadir un amigo',
    placeholder: 'Su código',
    paste: 'Pegar un código de amigo',
    submit: 'Añadir',
    pending: 'Solicitud enviada a {{name}}',
    accepted: '{{name}} ya está entre tus amigos',
    invalidCode:
      'Un código de amigo tiene {{length, number}} letras y números, y nunca lleva 0, O, 1 ni I.',
    unknownCode: 'Nadie tiene este código. Compruébalo con quien te lo dio.',
    noCodeInClipboard: 'No hay ningún código de amigo que pegar.',
  },
  list: {
    title: 'Tus amigos',
    onlineCount: '{{onlineCount, number}} de {{count}} en línea',
  },
  requests: {
    incoming: 'Solicitudes de amistad',
    outgoing: 'Solicitudes enviadas',
    accept: 'Aceptar a {{name}}',
    decline: 'Rechazar a {{name}}',
    cancel: 'Cancelar tu solicitud a {{name}}',
  },
  record: {
    title: 'Cara a cara',
    score: '{{winCount, number}} – {{lossCount, number}}',
    label: 'victorias: {{winCount, number}}, derrotas: {{lossCount, number}}',
    against: 'Tú contra {{name}}',
    rule: 'Partidas como rivales',
    winStreak: '{{count}} victorias seguidas',
    lossStreak: '{{count}} derrotas seguidas',
  },
  relationship: {
    friend: 'Entre tus amigos',
    incoming: 'Quiere añadirte',
    outgoing: 'Solicitud enviada',
    blocked: 'Perfil bloqueado',
    none: 'Aún no está entre tus amigos',
    signedOut: 'En tu mesa',
  },
  actions: {
    signIn: 'Inicia sesión para añadir amigos',
    add: 'Añadir a mis amigos',
    cancel: 'Cancelar solicitud',
    awaitingAnswer: 'Esperando su respuesta',
    accept: 'Aceptar solicitud',
    decline: 'Rechazar solicitud',
    remove: 'Quitar de mis amigos',
    report: 'Denunciar',
    block: 'Bloquear',
    unblock: 'Desbloquear',
    unavailable: 'Ahora no se puede añadir a {{name}}. Puede que juegue sin cuenta.',
  },
  confirm: {
    remove: {
      title: '¿Quitar a {{name}}?',
      message: 'Saldrá de tu lista de amigos y tú de la suya, y se borrará el cara a cara.',
      action: 'Quitar',
    },
    block: {
      title: '¿Bloquear a {{name}}?',
      message:
        'Dejará de estar entre tus amigos y no verás sus emojis. No podrá añadirte, invitarte ni coincidir contigo en partidas rápidas, y no se le avisará.',
      action: 'Bloquear jugador',
    },
  },
  report: {
    title: 'Denunciar a {{name}}',
    subtitle: 'No sabrá quién ha enviado la denuncia.',
    reason: 'Motivo',
    reasons: {
      offensiveName: 'Nombre ofensivo',
      harassment: 'Acoso',
      cheating: 'Trampas',
      other: 'Otro motivo',
    },
    note: '¿Qué ha pasado? (opcional)',
    submit: 'Enviar denuncia',
    sent: {
      title: 'Denuncia enviada',
      message: 'Gracias por avisarnos. También puedes bloquear a {{name}} para que no te moleste.',
    },
    discard: {
      title: '¿Descartar la denuncia?',
      message: 'No se ha enviado, y tu nota se perderá.',
      action: 'Descartar',
    },
  },
  blocked: {
    title: 'Jugadores bloqueados',
    unblock: 'Desbloquear a {{name}}',
    effect:
      'No pueden añadirte, invitarte ni coincidir contigo en partidas rápidas, y no ves sus emojis.',
    empty: {
      title: 'No has bloqueado a nadie',
      message: 'Para bloquear a quien te moleste, toca su nombre en la mesa o en Amigos.',
    },
  },
};
