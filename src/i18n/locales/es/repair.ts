import type { Translations } from '../en';

export const repair: Translations['repair'] = {
  title: 'Taller',
  intro: {
    title_one: '{{count}} tarea necesita un plan mejor',
    title_other: '{{count}} tareas necesitan un plan mejor',
    message: 'Es el plan, no tú. Con un arreglo, la tarea vuelve a la cola.',
  },
  folded: {
    title: 'Empieza por estas tres',
    message: 'Han sido días movidos. Las demás pueden esperar.',
  },
  showMore: 'Ver las otras {{count}}',
  showFewer: 'Ver solo tres',
  empty: {
    title: 'Nada que arreglar',
    message: 'Las tareas que vencen, se atascan o se aplazan mucho te esperan aquí.',
  },
  noLongerOpen: 'Esta tarea se cerró mientras tanto. La encontrarás en la Bolsa.',
  otherFixes: 'Otros arreglos',
  suggested: 'Sugerido',
  fixes: {
    deadline: 'Nuevo plazo',
    bites: 'Partir en bocados',
    type: 'Cambiar el tipo',
    estimate: 'Acortar duración',
  },
  advice: {
    deadline: 'Solo le falta una buena fecha.',
    bites: 'Es mucho para hacerlo de una vez.',
    type: 'Es tan pequeña como una Rana.',
    estimate: 'Si es más corta, cuesta menos empezar.',
  },
  prompts: {
    deadline: 'Elige una fecha que te venga bien.',
    bites: '¿Cuál es el primer paso más pequeño?',
    type: 'Dale otro tipo de empujón.',
    estimate: '¿Cuánto tardarías en hacer lo justo?',
  },
  currentValue: 'Hasta ahora: {{value}}',
  noDeadlineYet: 'Aún sin plazo',
  noEstimateYet: 'Aún sin duración',
  bitesDetail: 'Paso a paso',
  estimateBelow: 'En vez de {{duration}}',
  deadlinePassed: 'Su plazo anterior ya pasó',
  alreadyDone: 'Ya está hecha',
  alreadyDoneDetail: 'Pasa a Hechas',
  remove: 'Retirar',
  removeDetail: 'Soltarla también cuenta',
  preview: {
    position: 'Vuelve a tu cola en el {{position}} puesto',
    otherContext: 'Vuelve a tu cola de {{name}}',
    withBite: '{{outcome}}, empezando por «{{bite}}»',
  },
  confirm: 'Devolver a la cola',
  applied: 'De vuelta en tu cola',
};
