import type { Translations } from '../en';

export const paywall: Translations['paywall'] = {
  title: 'Eins nach dem anderen',
  benefits: {
    queue: 'Onehop wählt, was dran ist',
    repair: 'Sanfte Hilfe, wenn etwas hakt',
    reminders: 'Erinnerungen und ein Widget',
  },
  plans: {
    yearly: { name: 'Jährlich', price: '{{price}} / Jahr', billing: '{{price}} pro Jahr' },
    monthly: { name: 'Monatlich', price: '{{price}} / Monat', billing: '{{price}} pro Monat' },
  },
  billedMonthly: 'Monatlich kündbar',
  trialBadge: '{{days}} Tage gratis',
  startTrial: '{{days}} Tage gratis testen',
  subscribe: 'Abonnieren',
  trialTerms:
    'Danach {{billing}}. Verlängert sich automatisch, bis du in deinem Store-Konto kündigst.',
  renewalTerms: '{{billing}}. Verlängert sich automatisch, bis du in deinem Store-Konto kündigst.',
  contactingStore: 'Verbinde mit dem Store …',
  unreachable: {
    title: 'Der Store ist nicht erreichbar',
    message: 'Prüfe deine Verbindung und versuch es erneut. Deine Aufgaben bleiben lesbar.',
  },
  unconfirmed: {
    title: 'Geh kurz online, um dein Abo zu bestätigen',
    message: 'Der Store war länger nicht erreichbar. Deine Aufgaben sind sicher.',
  },
  outcomes: {
    cancelled: 'Kauf abgebrochen. Dir wurde nichts berechnet.',
    pending: 'Dein Kauf wartet auf Freigabe. Danach wird Onehop sofort freigeschaltet.',
    failed: 'Der Kauf hat nicht geklappt. Versuch es erneut.',
  },
  restore: 'Käufe wiederherstellen',
  restoreResults: {
    active: 'Dein Abo ist wiederhergestellt',
    inactive: 'Dieses Store-Konto hat kein Abo',
    unknown: 'Der Store ist nicht erreichbar. Versuch es erneut.',
  },
  success: {
    title: 'Alles bereit',
    message: 'Alles ist freigeschaltet. Ein Hüpfer nach dem anderen.',
  },
};
