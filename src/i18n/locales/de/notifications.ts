import type { Translations } from '../en';

export const notifications: Translations['notifications'] = {
  channels: {
    reminder: 'Erinnerungen',
    orange: 'Orangen-Entscheidungen',
    frogTimer: 'Frosch-Timer',
    summary: 'Tagesübersicht',
  },
  reminder: {
    plain: 'Daran wolltest du erinnert werden.',
    nextBite: 'Nächster Happen: {{bite}}',
    due: 'Fällig {{dateTime}}',
    wasDue: 'War {{dateTime}} fällig',
  },
  orange: 'Die Zeit ist um, deshalb gilt deine Standardoption: {{option}}',
  frogTimer: 'Deine 2 Minuten sind um. Fertig, oder machst du weiter?',
  summary: {
    title: 'Dein Tag auf einen Blick',
    body_one:
      '{{count}} verfügbar, {{dueTodayCount}} heute fällig, {{repairCount}} in der Werkstatt',
    body_other:
      '{{count}} verfügbar, {{dueTodayCount}} heute fällig, {{repairCount}} in der Werkstatt',
  },
};
