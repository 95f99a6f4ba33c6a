import type { Translations } from '../en';

export const widget: Translations['widget'] = {
  next: 'Als Nächstes · {{type}}',
  due: 'Fällig {{dateTime}}',
  allClear: 'Nichts zu tun',
  locked: 'Öffne die App zum Freischalten',
};
