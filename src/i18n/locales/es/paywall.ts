import type { Translations } from '../en';

export const paywall: Translations['paywall'] = {
  title: 'Una tarea cada vez',
  benefits: {
    queue: 'Una cola que elige lo siguiente',
    repair: 'Arreglos amables si algo se atasca',
    reminders: 'Recordatorios y un widget',
  },
  plans: {
    yearly: { name: 'Anual', price: '{{price}} / año', billing: '{{price}} al año' },
    monthly: { name: 'Mensual', price: '{{price}} / mes', billing: '{{price}} al mes' },
  },
  billedMonthly: 'Cobro mensual',
  trialBadge: '{{days}} días gratis',
  startTrial: 'Probar {{days}} días gratis',
  subscribe: 'Suscribirme',
  trialTerms:
    'Después, {{billing}}. Se renueva automáticamente hasta que canceles en tu cuenta de la tienda.',
  renewalTerms:
    '{{billing}}. Se renueva automáticamente hasta que canceles en tu cuenta de la tienda.',
  contactingStore: 'Conectando con la tienda…',
  unreachable: {
    title: 'No hay conexión con la tienda',
    message: 'Revisa tu conexión e inténtalo de nuevo. Puedes seguir leyendo tus tareas.',
  },
  unconfirmed: {
    title: 'Conéctate una vez para confirmar tu suscripción',
    message: 'Hace tiempo que no hay conexión con la tienda. Tus tareas están a salvo.',
  },
  outcomes: {
    cancelled: 'Compra cancelada. No se te ha cobrado.',
    pending: 'Tu compra espera aprobación. Onehop se desbloqueará en cuanto se complete.',
    failed: 'La compra no se ha completado. Inténtalo de nuevo.',
  },
  restore: 'Restaurar compras',
  restoreResults: {
    active: 'Tu suscripción está restaurada',
    inactive: 'Esta cuenta no tiene ninguna suscripción que restaurar',
    unknown: 'No hay conexión con la tienda. Inténtalo de nuevo.',
  },
  success: { title: 'Todo listo', message: 'Todo está desbloqueado. Salto a salto.' },
};
