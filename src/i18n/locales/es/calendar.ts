import type { Translations } from '../en';

export const calendar: Translations['calendar'] = {
  periods: { month: 'Mes', week: 'Semana' },
  legend: { deadline: 'Plazo', available: 'Disponible', reminder: 'Recordatorio' },
  events: {
    deadline: 'Vence {{when}}',
    available: 'Disponible {{when}}',
    reminder: 'Recordatorio {{when}}',
  },
  totalEstimate: 'aprox. {{duration}}',
  nothingOpen: 'Nada pendiente de este día',
  addTask: 'Añadir tarea para este día',
  addTaskOn: 'Añadir una tarea para el {{day}}',
};
