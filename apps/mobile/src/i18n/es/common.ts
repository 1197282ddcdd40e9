export const common = {
  appName: 'Card Table',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Listo',
  save: 'Guardar',
  retry: 'Reintentar',
  loading: 'Cargando',
  on: 'Sí',
  off: 'No',
  goHome: 'Ir a Inicio',
  saveFailed: 'No se pudieron guardar tus cambios en este dispositivo.',
  retryAfter: {
    seconds_one: 'Demasiados intentos. Prueba de nuevo en 1 segundo.',
    seconds_other: 'Demasiados intentos. Prueba de nuevo en {{count}} segundos.',
    minutes_one: 'Demasiados intentos. Prueba de nuevo en 1 minuto.',
    minutes_other: 'Demasiados intentos. Prueba de nuevo en {{count}} minutos.',
  },
  notFound: {
    title: 'Aquí no hay nada',
    message: 'Este enlace no lleva a ningún lugar de Card Table.',
  },
  matchCrash: {
    message: 'La mesa ha tenido un problema, pero tu partida está a salvo.',
    retry: 'Volver a la partida',
  },
  crash: {
    title: 'Algo ha salido mal',
    message: 'Esta pantalla ha tenido un problema. Intenta abrirla de nuevo.',
  },
};
