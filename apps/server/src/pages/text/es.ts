// Model-translated, without a native speaker's review.
import { MAX_SEAT_COUNT } from '@card-table/engine';
import type { PageText } from './pageText';

export const es: PageText = {
  languageName: 'Español',
  languageMenu: 'Idioma',
  contact: 'Contacto',
  gameNames: {
    belote: 'Belote',
    briscola: 'Brisca',
    cheat: 'Mentiroso',
    coinche: 'Coinche',
    crazyEights: 'Ocho loco',
    cribbage: 'Cribbage',
    cuckoo: 'Cuco',
    durak: 'Durak',
    euchre: 'Euchre',
    ginRummy: 'Gin Rummy',
    golf: 'Golf',
    hearts: 'Corazones',
    kems: 'Kems',
    ohHell: 'Pocha',
    president: 'Presidente',
    rummy: 'Rummy',
    scopa: 'Scopa',
    spades: 'Picas',
    tarot: 'Tarot',
    thirtyOne: 'Treinta y uno',
    tressette: 'Tressette',
    war: 'Guerra',
  },
  invitation: {
    formatTitle: (hostName, gameName) => `${hostName} te invita a jugar: ${gameName}`,
    formatTitleWithoutHost: (gameName) => `Te invitan a jugar: ${gameName}`,
    formatSeats: (occupiedCount, seatCount) =>
      `Asientos ocupados: ${occupiedCount} de ${seatCount}`,
    formatCodeLabel: (code) => `Código de la mesa ${code}`,
    started: 'Esta partida ya ha empezado',
    startedAndOpen: 'La partida está en marcha, y aún puedes unirte',
    openTable: 'Abrir en Card Table',
    openApp: 'Abrir Card Table',
    installHint: '¿Es tu primera vez? Instala Card Table, toca Unirse e introduce este código.',
    storeMenu: 'Descargar la app',
    notFound: {
      title: 'Mesa no encontrada',
      description: 'Puede que se haya cerrado. Pide un enlace nuevo.',
    },
    rateLimited: {
      title: 'Demasiados intentos',
      description: 'Espera un minuto y vuelve a abrir el enlace.',
    },
  },
  deletion: {
    title: 'Elimina tu cuenta',
    description:
      'Tu correo, tu perfil, tus amigos, tus borradores de juegos y tu historial en línea se borran al instante y para siempre.',
    emailLabel: 'Correo de tu cuenta',
    sendCode: 'Enviarme un código',
    inAppHint: 'También puedes hacerlo en los Ajustes de la app, incluso como invitado.',
    codeTitle: 'Revisa tu correo',
    formatCodeSent: (email, minuteCount) =>
      `Hemos enviado un código a ${email}. Caduca en ${minuteCount} minutos.`,
    codeLabel: 'Código de seis cifras',
    removeGames:
      'Retirar también los juegos que publiqué. Si no, siguen disponibles sin mi nombre.',
    confirm: 'Eliminar para siempre',
    requestNewCode: 'Pedir un código nuevo',
    closeHint: 'Ya puedes cerrar esta página.',
    deleted: {
      title: 'Cuenta eliminada',
      description: 'Tus datos se han borrado. Gracias por jugar.',
    },
    noAccount: {
      title: 'Nada que eliminar',
      description: 'No hay ninguna cuenta con este correo.',
    },
    errors: {
      formatCodeIncorrect: (remainingCount) =>
        `El código no es correcto. Intentos restantes: ${remainingCount}.`,
      formatRateLimited: (minuteCount) =>
        `Demasiados intentos. Prueba de nuevo en ${minuteCount} min.`,
      codeExpired: 'Este código ya no sirve. Pide uno nuevo.',
      invalidCode: 'Introduce las seis cifras del correo.',
      invalidEmail: 'Introduce una dirección de correo, como tu@example.com.',
      sendFailed: 'No hemos podido enviar el correo. Inténtalo más tarde.',
    },
  },
  support: {
    title: 'Ayuda y contacto',
    description: '¿Tienes una duda, un problema o una idea? Escríbenos.',
    sections: [
      {
        heading: 'Falta una compra',
        text: 'Abre la Tienda y restaura tus compras, con la cuenta de Apple o Google que las pagó.',
      },
      {
        heading: 'El código de acceso no llega',
        text: 'Mira en el correo no deseado, comprueba la dirección y pide un código nuevo.',
      },
      {
        heading: 'Un jugador o un juego es ofensivo',
        text: 'Denúncialo en la app y un moderador lo revisará. También puedes bloquear a un jugador.',
      },
    ],
  },
  terms: {
    title: 'Términos de uso',
    description: 'Qué compras, cómo cancelar y qué esperamos de quienes juegan.',
    sections: [
      {
        heading: 'Juegos premium',
        text: 'Con un solo pago puedes abrir mesas de un juego premium, jugarlo a solas o en partida rápida y personalizarlo. Quienes se unen a tu mesa no necesitan comprar nada.',
      },
      {
        heading: 'El pase',
        text: `El Pase Card Table es una suscripción mensual. Desbloquea todos los juegos premium y de la comunidad, todos los dorsos, caras y tapetes, las mesas de hasta ${MAX_SEAT_COUNT} jugadores y las estadísticas. Se renueva al precio que muestra tu tienda de aplicaciones hasta que lo canceles en sus ajustes de suscripciones; en el App Store, cancela al menos un día antes de la renovación. Después sigue activo hasta el final del mes pagado.`,
      },
      {
        heading: 'Pagos y reembolsos',
        text: 'Apple o Google cobra el pago y decide sobre los reembolsos, según sus propias condiciones. Una compra reembolsada vuelve a bloquearse, pero nunca durante una partida. Eliminar tu cuenta o la app no cancela el pase.',
      },
      {
        heading: 'Restaurar compras',
        text: 'Una compra pertenece a un solo jugador a la vez. Restaurar, en la Tienda, pasa las compras de tu cuenta de Apple o Google al jugador de ese dispositivo.',
      },
      {
        heading: 'Juego limpio',
        text: 'No hagas trampas, no acoses a nadie y no publiques nombres ni juegos ofensivos o que no tengas derecho a compartir. Conservas los derechos de un juego que publiques y nos permites mostrarlo a otros jugadores. Revisamos los juegos y las denuncias, y podemos ocultar lo que incumpla estos términos. Nada en la app se puede apostar ni cambiar por dinero.',
      },
    ],
  },
  privacy: {
    title: 'Política de privacidad',
    description: 'Guardamos lo que el juego necesita. No hay publicidad ni rastreo.',
    sections: [
      {
        heading: 'Qué guardamos',
        text: 'De cada jugador: un nombre, un avatar, el hash de un identificador aleatorio del dispositivo, tus partidas en línea, tus diseños de cartas, los juegos y las reglas de la casa que guardas, y tus bloqueos y denuncias. Si tienes cuenta, también tu correo, ajustes, amigos, invitaciones, progreso, zona horaria y, si permites las notificaciones, un token de notificación.',
      },
      {
        heading: 'Compras',
        text: 'Guardamos el producto, el identificador de la transacción y su estado, y preguntamos a Apple o Google si es válida. Nunca vemos tu tarjeta ni tu dirección de facturación.',
      },
      {
        heading: 'Tu dirección de red',
        text: 'La usamos para limitar abusos, como los intentos de acceso o las denuncias repetidos.',
      },
      {
        heading: 'Quién lo ve',
        text: 'Los demás jugadores ven tu nombre, tu avatar, tus diseños de cartas, tus resultados en las clasificaciones y tus juegos publicados. Tus amigos ven además cuándo estás en línea. Nuestro proveedor de correo entrega los códigos de acceso, y Expo, Apple y Google entregan las notificaciones. En iOS, los logros y las puntuaciones de temporada se envían a Game Center si has iniciado sesión en él. No vendemos ningún dato tuyo.',
      },
      {
        heading: 'La cámara',
        text: 'Solo lee el código QR de una mesa, en tu dispositivo. No se guarda ni se envía ninguna imagen. En Android, la biblioteca de escaneo de Google puede enviar a Google diagnósticos técnicos.',
      },
      {
        heading: 'Borrar tus datos',
        text: 'Elimina tu cuenta o tu perfil de invitado en Ajustes. Tus datos se borran al instante. Tu asiento en el historial de otros jugadores, y los juegos publicados que decidas dejar, pasan a ser anónimos.',
      },
    ],
  },
};
