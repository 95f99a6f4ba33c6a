import type { Translations } from '../en';

export const notifications: Translations['notifications'] = {
  channels: {
    reminder: 'Recordatorios',
    orange: 'Decisiones Naranja',
    frogTimer: 'Temporizador de la Rana',
    summary: 'Resumen diario',
  },
  reminder: {
    plain: 'Aquí tienes el recordatorio que pediste.',
    nextBite: 'Siguiente bocado: {{bite}}',
    due: 'Vence {{dateTime}}',
    wasDue: 'Venció {{dateTime}}',
  },
  orange: 'Se acabó el tiempo, así que se aplicó tu opción por defecto: {{option}}',
  frogTimer: 'Ya pasaron tus 2 minutos. ¿Terminaste o sigues un poco más?',
  summary: {
    title: 'Tu día de un vistazo',
    body_one: '{{count}} disponible, {{dueTodayCount}} para hoy, {{repairCount}} en el Taller',
    body_other: '{{count}} disponibles, {{dueTodayCount}} para hoy, {{repairCount}} en el Taller',
  },
};
