export const account = {
  title: 'Cuenta',
  writeRefused: 'Tu último cambio no se pudo guardar en línea.',
  sessionEnded: 'Tu sesión se ha cerrado y ahora juegas como invitado.',
  signIn: {
    title: 'Iniciar sesión',
    heading: 'Toma asiento',
    instructions: 'Tengas cuenta o no, solo necesitas tu correo. Te enviaremos un código.',
    email: 'Correo electrónico',
    emailPlaceholder: 'tu@example.com',
    invalidEmail: 'Escribe una dirección de correo, como tu@example.com.',
    sendCode: 'Enviarme un código',
    offer: 'Añade amigos y juega en todos tus dispositivos',
    keepsSeat: 'Conservas tu asiento en esta mesa',
    success: 'Has iniciado sesión como {{name}}',
    seatConflict:
      'Esta cuenta ya está jugando una partida. Inicia sesión cuando termine, o sal antes de esta mesa.',
    unavailable: {
      title: 'No se puede iniciar sesión',
      message: 'Puedes seguir jugando como invitado e intentarlo más tarde.',
      continue: 'Seguir como invitado',
    },
  },
  benefits: {
    title: 'Con una cuenta',
    friends: { label: 'Juega con amigos', description: 'Consigue tu código y envía invitaciones' },
    devices: { label: 'Cambia de dispositivo', description: 'Tu nombre y tus ajustes van contigo' },
    password: { label: 'Sin contraseña', description: 'Los demás nunca ven tu correo' },
  },
  code: {
    heading: 'Revisa tu correo',
    instructions: 'Introduce el código de seis cifras que hemos enviado a',
    label: 'Código de acceso',
    paste: 'Pegar código',
    noCodeInClipboard: 'Primero copia el código del correo.',
    incorrect_zero: 'El código no es correcto y no quedan intentos. Pide uno nuevo.',
    incorrect_one: 'El código no es correcto. Queda 1 intento.',
    incorrect_other: 'El código no es correcto. Quedan {{count}} intentos.',
    help: '¿No te llega el correo?',
    resend: 'Enviar otro código',
    resendHint: 'Mira también en la carpeta de spam',
    resendCountdown: '{{seconds, number}} s',
    resent: 'Hay un código nuevo en camino.',
    changeEmail: 'Usar otro correo',
  },
  sync: {
    saved: 'Tu nombre y tus ajustes, en todos tus dispositivos',
    pending: 'Cambios pendientes de sincronizar',
  },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'En este dispositivo jugarás con un perfil de invitado nuevo. Vuelve a iniciar sesión cuando quieras para recuperarlo todo.',
    unsyncedMessage: 'Tus últimos cambios aún no han llegado a tu cuenta y se perderán.',
    unsavedGamesMessage: 'Tienes cambios sin guardar en Mis juegos y se perderán.',
    success: 'Sesión cerrada',
  },
  deletion: {
    account: {
      label: 'Eliminar cuenta',
      title: '¿Eliminar tu cuenta?',
      message:
        'Se borrarán de todos tus dispositivos tu perfil, tus amigos, tu progreso, tu colección, tus borradores de juegos y tu historial de partidas en línea, y saldrás de tu mesa. No se puede deshacer. Si tienes el Pase, cancélalo también en tu tienda de aplicaciones.',
      success: 'Tu cuenta se ha eliminado.',
    },
    guest: {
      label: 'Eliminar perfil de invitado',
      title: '¿Eliminar tu perfil de invitado?',
      message:
        'Se borrarán tu nombre, tu progreso, tu colección, tus borradores de juegos y tu historial de partidas en línea, y saldrás de tu mesa. No se puede deshacer. Si tienes el Pase, cancélalo también en tu tienda de aplicaciones.',
      success: 'Tu perfil de invitado se ha eliminado.',
    },
    confirm: 'Eliminar para siempre',
  },
};
