export const fairness = {
  title: 'Verificar reparto',
  checking: 'Repitiendo el reparto en tu teléfono',
  loadFailed: 'No se pudo cargar la semilla',
  verdict: {
    passed: {
      title: 'El reparto fue limpio',
      message:
        'Tu teléfono ha repetido el reparto con la semilla revelada y han salido las mismas cartas.',
    },
    failed: {
      title: 'El reparto no coincide',
      message: 'Lo revelado difiere de lo que tu teléfono registró durante la partida.',
    },
    unavailable: {
      title: 'Verificado en parte',
      message:
        'Ninguna comprobación ha fallado, pero a tu teléfono le faltan datos para hacer las tres.',
    },
  },
  limit:
    'Estas comprobaciones demuestran que el reparto salió de la semilla. En línea, el servidor ve de todos modos todas las cartas.',
  status: { passed: 'Correcto', failed: 'No coincide', unavailable: 'Sin verificar' },
  checks: {
    title: 'Comprobaciones',
    hash: {
      title: 'Semilla fijada antes de repartir',
      passed: 'La semilla coincide con el hash publicado.',
      failed: 'La semilla no coincide con el hash publicado.',
      unavailable: 'Este teléfono no tiene registrado el hash publicado.',
    },
    nonce: {
      title: 'Tu teléfono cortó la baraja',
      passed: 'Su número aleatorio se usó al barajar.',
      failed: 'Al barajar se usó un número distinto del que envió tu teléfono.',
      unavailable:
        'Te uniste después del reparto, o el número aleatorio de tu teléfono llegó tarde.',
    },
    deal: {
      title: 'Mismas cartas al repetir el reparto',
      passed: 'Todas las cartas que viste están donde marca la semilla.',
      failed: 'Algunas cartas que viste no están donde marca la semilla.',
      unavailable: 'Este teléfono no tiene registradas las cartas que viste.',
    },
  },
  deals: {
    title: 'Tus cartas',
    round: 'Ronda {{number, number}}',
    redeal: 'Ronda {{number, number}}, nuevo reparto',
    recorded: 'Registradas durante la partida',
    redealt: 'Repartidas con la semilla',
    matching_one: 'Coincide {{count}} carta',
    matching_other: 'Coinciden las {{count}} cartas',
    different: 'Las cartas no coinciden',
  },
  values: {
    title: 'Compruébalo por tu cuenta',
    seed: 'Semilla revelada',
    publishedHash: 'Hash publicado antes de repartir',
    computedHash: 'SHA-256 de la semilla, calculado aquí',
    nonce: 'Número aleatorio de tu teléfono',
    share: 'Compartir estos datos',
    nonces: 'Número aleatorio de cada asiento',
  },
};
