import type { Translations } from '../en';

export const onboarding: Translations['onboarding'] = {
  next: 'Siguiente',
  skip: 'Omitir',
  queue: {
    title: 'Una tarea, no toda la lista',
    message:
      'Apunta todo lo que tengas en mente. Onehop elige el orden y te muestra solo lo siguiente.',
    example: 'Llamar al dentista',
  },
  types: {
    title: 'Hay tareas que piden otro empujón',
    message:
      'Dale un tipo a la tarea si cuesta empezarla, es demasiado grande o es una decisión a la que das vueltas.',
  },
  repair: {
    title: 'Un plan mejor para lo que se atasca',
    message:
      'Aquí nada se pone en rojo. Lo que se queda atrás espera en el Taller hasta que un pequeño arreglo lo devuelve.',
    example: 'Vaciar el garaje',
  },
  permission: {
    title: 'Un aviso, sin agobios',
    message: 'Permite las notificaciones y olvídate de una tarea hasta que importe.',
    uses: {
      reminders: 'Los recordatorios que tú pongas',
      summary: 'Un resumen breve al día',
      decisions: 'Un aviso si vence una decisión',
    },
    allow: 'Permitir notificaciones',
  },
  contexts: {
    title: '¿Dónde haces tus tareas?',
    message:
      'Los contextos ocultan lo que no puedes hacer donde estás. Son opcionales y puedes cambiarlos después.',
    suggestions: { home: 'Casa', office: 'Oficina', errands: 'Recados', computer: 'Ordenador' },
  },
};
