import type { Translations } from '../en';

export const time: Translations['time'] = {
  day: { yesterday: 'Ayer', today: 'Hoy', tomorrow: 'Mañana' },
  dayPhrase: { yesterday: 'ayer', today: 'hoy', tomorrow: 'mañana' },
  onDay: 'el {{day}}',
  atTime_one: 'a la {{time}}',
  atTime_other: 'a las {{time}}',
  everyDay: 'Todos los días',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
  presets: {
    inOneHour: 'En 1 hora',
    thisEvening: 'Esta tarde',
    tomorrow: 'Mañana',
    nextWeek: 'La próxima semana',
    inThreeDays: 'En 3 días',
    inOneWeek: 'En una semana',
  },
  pickTime: 'Elegir fecha y hora',
  timeLabel: 'Hora',
  confirm: 'Fijar: {{dateTime}}',
  previous: { month: 'Mes anterior', week: 'Semana anterior' },
  next: { month: 'Mes siguiente', week: 'Semana siguiente' },
};
