import type { Translations } from '../en';

export const widget: Translations['widget'] = {
  next: 'Siguiente · {{type}}',
  due: 'Vence {{dateTime}}',
  allClear: 'Todo al día',
  locked: 'Abre la app para desbloquear',
};
