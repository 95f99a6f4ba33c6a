import type { Translations } from '../en';

export const calendar: Translations['calendar'] = {
  periods: { month: 'Monat', week: 'Woche' },
  legend: { deadline: 'Frist', available: 'Verfügbar', reminder: 'Erinnerung' },
  events: {
    deadline: 'Fällig {{when}}',
    available: 'Verfügbar {{when}}',
    reminder: 'Erinnerung {{when}}',
  },
  totalEstimate: 'etwa {{duration}}',
  nothingOpen: 'Von diesem Tag ist nichts offen',
  addTask: 'Aufgabe für diesen Tag',
  addTaskOn: 'Aufgabe für {{day}} anlegen',
};
