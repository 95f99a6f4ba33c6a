import type { Translations } from '../en';

export const onboarding: Translations['onboarding'] = {
  next: 'Weiter',
  skip: 'Überspringen',
  queue: {
    title: 'Eine Aufgabe statt der ganzen Liste',
    message: 'Trag alles ein, was dich beschäftigt. Onehop sortiert und zeigt dir nur das Nächste.',
    example: 'Zahnarzt anrufen',
  },
  types: {
    title: 'Manches braucht einen Anstoß',
    message:
      'Gib einer Aufgabe einen Typ, wenn der Anfang schwerfällt, sie zu groß ist oder du dich nicht entscheiden kannst.',
  },
  repair: {
    title: 'Was hakt, bekommt einen neuen Plan',
    message:
      'Hier wird nichts rot. Was liegen bleibt, wartet in der Werkstatt, bis ein Handgriff es zurückbringt.',
    example: 'Garage ausräumen',
  },
  permission: {
    title: 'Ein Anstoß, kein Nörgeln',
    message: 'Erlaube Mitteilungen, und du kannst eine Aufgabe vergessen, bis sie dran ist.',
    uses: {
      reminders: 'Deine eigenen Erinnerungen',
      summary: 'Ein kurzer Überblick am Tag',
      decisions: 'Ein Hinweis, wenn eine Vorgabe gilt',
    },
    allow: 'Mitteilungen erlauben',
  },
  contexts: {
    title: 'Wo erledigst du deine Aufgaben?',
    message:
      'Kontexte blenden aus, was vor Ort nicht geht. Sie sind optional und lassen sich später ändern.',
    suggestions: { home: 'Zuhause', office: 'Büro', errands: 'Unterwegs', computer: 'Computer' },
  },
};
