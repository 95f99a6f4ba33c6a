import type { Translations } from '../en';

export const bag: Translations['bag'] = {
  title: 'Bolsa de tareas',
  search: 'Buscar por título',
  clearSearch: 'Borrar la búsqueda',
  segments: { available: 'Disponibles', queued: 'En espera', completed: 'Hechas', all: 'Todas' },
  groups: {
    inQueueOrder: 'En el orden de la cola',
    available: 'Disponibles ahora',
    queued: 'En espera',
    otherContext: 'En otro contexto',
    inRepair: 'En el Taller',
    removed: 'Retiradas',
    completed: 'Hechas',
  },
  laterToday: 'Hoy, más tarde',
  ready: 'Lista ahora',
  doneThisWeek_one: '{{count}} hecha esta semana',
  doneThisWeek_other: '{{count}} hechas esta semana',
  withFrogs_one: '{{summary}}, con una Rana',
  withFrogs_other: '{{summary}}, {{count}} de ellas Ranas',
  empty: {
    available: {
      title: 'Nada disponible ahora',
      message: 'Las tareas aparecen aquí cuando llega su momento.',
    },
    queued: {
      title: 'Nada en espera',
      message: 'Aquí descansa lo que aplazas o planeas para después.',
    },
    completed: {
      title: 'Aún no hay nada hecho',
      message: 'Cada tarea que termines se guarda aquí.',
    },
    all: {
      title: 'Tu bolsa está vacía',
      message: 'Mete una tarea y deja de llevarla en la cabeza.',
    },
  },
  noResults: {
    title: 'Sin resultados',
    message: 'Ningún título de aquí contiene «{{query}}».',
    searchAll: 'Buscar en todas',
  },
};
