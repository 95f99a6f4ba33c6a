import type { Translations } from '../en';

export const contexts: Translations['contexts'] = {
  title: 'Contextos',
  introTitle: 'Cada tarea en su lugar',
  introMessage: 'Elige un contexto en Ahora y las tareas de otros lugares esperarán.',
  addContext: 'Añadir un contexto',
  newContext: 'Nuevo contexto',
  editContext: 'Editar contexto',
  name: 'Nombre',
  colour: 'Color',
  colours: {
    green: 'Verde',
    blue: 'Azul',
    orange: 'Naranja',
    purple: 'Morado',
    pink: 'Rosa',
    teal: 'Turquesa',
  },
  taskCount_one: '{{count}} tarea',
  taskCount_other: '{{count}} tareas',
  delete: {
    action: 'Eliminar contexto',
    title: '¿Eliminar «{{name}}»?',
    unused: 'Ninguna tarea pendiente lo usa.',
    affected_one: 'Lo usa {{count}} tarea pendiente. La conservas, sin contexto.',
    affected_other: 'Lo usan {{count}} tareas pendientes. Las conservas, sin contexto.',
  },
};
