import type { Translations } from '../en';

export const task: Translations['task'] = {
  notYet: 'Disponible {{when}}',
  outsideWindow: 'Su horario empieza {{when}}',
  delayed: 'Aplazada hasta: {{dateTime}}',
  otherContext: 'Te espera en {{name}}',
  returns: 'Vuelve {{when}}',
  afterDeadline: 'Fuera de plazo',
  expired: 'Venció {{when}}',
  delayedTimes: 'Aplazada {{count}} veces',
  stalled: 'Lleva {{count}} días parada',
  done: 'Hecha {{when}}',
  decided: 'Elegiste «{{option}}»',
  defaulted: 'Se aplicó el plan B: «{{option}}»',
  removed: 'Retirada',
  completed: 'Ya está hecha',
  dueIn: 'Vence en {{duration}}',
  decideWithin: 'Tienes {{duration}} para decidir',
  biteProgress_one: '{{done}} de {{count}} bocado',
  biteProgress_other: '{{done}} de {{count}} bocados',
  defaultOption: 'Plan B',
  makeFrog: 'Convertir en Rana',
};
