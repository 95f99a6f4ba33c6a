import type { Translations } from '../en';

export const contexts: Translations['contexts'] = {
  title: 'Kontexte',
  introTitle: 'Passend zum Ort',
  introMessage: 'Wähle unter Jetzt einen Kontext, und Aufgaben für andere Orte warten.',
  addContext: 'Kontext hinzufügen',
  newContext: 'Neuer Kontext',
  editContext: 'Kontext',
  name: 'Name',
  colour: 'Farbe',
  colours: {
    green: 'Grün',
    blue: 'Blau',
    orange: 'Orange',
    purple: 'Lila',
    pink: 'Pink',
    teal: 'Türkis',
  },
  taskCount_one: '{{count}} Aufgabe',
  taskCount_other: '{{count}} Aufgaben',
  delete: {
    action: 'Kontext löschen',
    title: '„{{name}}“ löschen?',
    unused: 'Keine offene Aufgabe nutzt ihn.',
    affected_one: '{{count}} offene Aufgabe nutzt ihn. Sie bleibt ohne Kontext erhalten.',
    affected_other: '{{count}} offene Aufgaben nutzen ihn. Sie bleiben ohne Kontext erhalten.',
  },
};
