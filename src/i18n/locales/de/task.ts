import type { Translations } from '../en';

export const task: Translations['task'] = {
  notYet: 'Verfügbar {{when}}',
  outsideWindow: 'Zeitfenster beginnt {{when}}',
  delayed: 'Verschoben bis {{dateTime}}',
  otherContext: 'Wartet auf {{name}}',
  returns: 'Wieder da {{when}}',
  afterDeadline: 'Nach der Frist',
  expired: 'Frist endete {{when}}',
  delayedTimes: '{{count}}-mal verschoben',
  stalled: 'Liegt seit {{count}} Tagen',
  done: 'Erledigt {{when}}',
  decided: '„{{option}}“ gewählt',
  defaulted: 'Vorgabe „{{option}}“ übernommen',
  removed: 'Entfernt',
  completed: 'Das ist erledigt',
  dueIn: 'Fällig in {{duration}}',
  decideWithin: 'Binnen {{duration}} entscheiden',
  biteProgress_one: '{{done}} von {{count}} Happen',
  biteProgress_other: '{{done}} von {{count}} Happen',
  defaultOption: 'Vorgabe',
  makeFrog: 'Zum Frosch machen',
};
