import type { Translations } from '../en';

export const bag: Translations['bag'] = {
  title: 'Tasche',
  search: 'Nach Titel suchen',
  clearSearch: 'Suche leeren',
  segments: { available: 'Verfügbar', queued: 'Wartend', completed: 'Erledigt', all: 'Alle' },
  groups: {
    inQueueOrder: 'Der Reihe nach',
    available: 'Jetzt verfügbar',
    queued: 'Wartend',
    otherContext: 'In einem anderen Kontext',
    inRepair: 'In der Werkstatt',
    removed: 'Entfernt',
    completed: 'Erledigt',
  },
  laterToday: 'Später heute',
  ready: 'Jetzt bereit',
  doneThisWeek_one: '{{count}} diese Woche erledigt',
  doneThisWeek_other: '{{count}} diese Woche erledigt',
  withFrogs_one: '{{summary}}, darunter ein Frosch',
  withFrogs_other: '{{summary}}, darunter {{count}} Frösche',
  empty: {
    available: {
      title: 'Gerade ist nichts dran',
      message: 'Aufgaben reihen sich hier ein, wenn ihre Zeit kommt.',
    },
    queued: {
      title: 'Nichts wartet',
      message: 'Was du verschiebst oder für später planst, liegt hier.',
    },
    completed: {
      title: 'Noch nichts erledigt',
      message: 'Jede erledigte Aufgabe wird hier aufbewahrt.',
    },
    all: {
      title: 'Deine Tasche ist leer',
      message: 'Leg eine Aufgabe hinein, statt sie im Kopf zu tragen.',
    },
  },
  noResults: {
    title: 'Keine Treffer',
    message: 'Kein Titel hier enthält „{{query}}“.',
    searchAll: 'In allen Aufgaben suchen',
  },
};
