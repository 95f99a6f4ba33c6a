import type { Translations } from '../en';

export const time: Translations['time'] = {
  day: { yesterday: 'Gestern', today: 'Heute', tomorrow: 'Morgen' },
  dayPhrase: { yesterday: 'gestern', today: 'heute', tomorrow: 'morgen' },
  onDay: 'am {{day}}',
  atTime_one: 'um {{time}}',
  atTime_other: 'um {{time}}',
  everyDay: 'Täglich',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  // Dative: every phrase that takes a duration uses "in", "seit" or "binnen".
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tagen',
  presets: {
    inOneHour: 'In 1 Stunde',
    thisEvening: 'Heute Abend',
    tomorrow: 'Morgen',
    nextWeek: 'Nächste Woche',
    inThreeDays: 'In 3 Tagen',
    inOneWeek: 'In einer Woche',
  },
  pickTime: 'Zeit wählen',
  timeLabel: 'Uhrzeit',
  confirm: '{{dateTime}} festlegen',
  previous: { month: 'Voriger Monat', week: 'Vorige Woche' },
  next: { month: 'Nächster Monat', week: 'Nächste Woche' },
};
