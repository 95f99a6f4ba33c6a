import type { Translations } from '../en';

export const repair: Translations['repair'] = {
  title: 'Werkstatt',
  intro: {
    title_one: '{{count}} Aufgabe braucht einen besseren Plan',
    title_other: '{{count}} Aufgaben brauchen einen besseren Plan',
    message: 'Es liegt am Plan, nicht an dir. Ein Handgriff genügt.',
  },
  folded: {
    title: 'Fang mit diesen drei an',
    message: 'Es war viel los. Die anderen warten, bis du so weit bist.',
  },
  showMore: 'Die anderen {{count}} zeigen',
  showFewer: 'Nur drei zeigen',
  empty: {
    title: 'Nichts zu reparieren',
    message: 'Was abläuft, liegen bleibt oder oft verschoben wird, wartet hier auf dich.',
  },
  noLongerOpen: 'Diese Aufgabe wurde inzwischen abgeschlossen. Du findest sie in der Tasche.',
  otherFixes: 'Anders lösen',
  suggested: 'Tipp',
  fixes: {
    deadline: 'Neue Frist',
    bites: 'In Happen teilen',
    type: 'Typ ändern',
    estimate: 'Dauer kürzen',
  },
  advice: {
    deadline: 'Es fehlt nur ein passender Termin.',
    bites: 'Das ist viel auf einmal.',
    type: 'Klein genug für einen Frosch.',
    estimate: 'Kürzer fällt der Anfang leichter.',
  },
  prompts: {
    deadline: 'Wähle einen Termin, der zu dir passt.',
    bites: 'Was ist der kleinste erste Schritt?',
    type: 'Gib ihr einen anderen Anstoß.',
    estimate: 'Wie lange dauert „gut genug“?',
  },
  currentValue: 'Bisher: {{value}}',
  noDeadlineYet: 'Noch keine Frist',
  noEstimateYet: 'Noch keine Dauer',
  bitesDetail: 'Schritt für Schritt',
  estimateBelow: 'Statt {{duration}}',
  deadlinePassed: 'Die alte Frist ist vorbei',
  alreadyDone: 'Schon erledigt',
  alreadyDoneDetail: 'Kommt zu den erledigten',
  remove: 'Entfernen',
  removeDetail: 'Loslassen zählt auch',
  preview: {
    position: 'Reiht sich an {{position}} Stelle ein',
    otherContext: 'Reiht sich für {{name}} wieder ein',
    withBite: '{{outcome}}, zuerst mit „{{bite}}“',
  },
  confirm: 'Wieder einreihen',
  applied: 'Wieder eingereiht',
};
