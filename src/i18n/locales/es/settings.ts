import type { Translations } from '../en';

export const settings: Translations['settings'] = {
  title: 'Ajustes',
  notificationsOff: {
    title: 'Notificaciones desactivadas',
    message: 'No te llegarán los recordatorios. Lo demás funciona.',
    action: 'Abrir los ajustes del sistema',
  },
  exactAlarms: {
    title: 'Los recordatorios pueden retrasarse',
    message: 'Android necesita tu permiso para enviarlos a la hora exacta.',
    action: 'Permitir la hora exacta',
  },
  summary: { title: 'Resumen diario', toggle: 'Enviar un resumen diario' },
  app: 'Tu app',
  language: 'Idioma',
  systemLanguage: 'Igual que el teléfono',
  subscription: {
    title: 'Suscripción',
    monthly: 'Plan mensual',
    yearly: 'Plan anual',
    active: 'Activo',
    activeUntil: 'Activo hasta el {{date}}',
    manage: 'Gestionar',
    inactive: 'Sin suscripción',
    unconfirmed: 'Suscripción sin confirmar',
  },
  noAccount: 'Sin cuenta. Tus tareas se quedan en tu teléfono.',
  version: 'Onehop {{version}}',
};
