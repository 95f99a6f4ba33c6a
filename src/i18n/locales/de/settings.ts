import type { Translations } from '../en';

export const settings: Translations['settings'] = {
  title: 'Einstellungen',
  notificationsOff: {
    title: 'Mitteilungen sind aus',
    message: 'Erinnerungen erreichen dich nicht. Der Rest funktioniert.',
    action: 'Systemeinstellungen öffnen',
  },
  exactAlarms: {
    title: 'Erinnerungen können sich verspäten',
    message: 'Android braucht deine Erlaubnis, um sie pünktlich zu senden.',
    action: 'Pünktlich erinnern lassen',
  },
  summary: { title: 'Tagesüberblick', toggle: 'Täglich senden' },
  app: 'Deine App',
  language: 'Sprache',
  systemLanguage: 'Wie das Telefon',
  subscription: {
    title: 'Abo',
    monthly: 'Monatsabo',
    yearly: 'Jahresabo',
    active: 'Aktiv',
    activeUntil: 'Aktiv bis {{date}}',
    manage: 'Verwalten',
    inactive: 'Kein Abo',
    unconfirmed: 'Abo nicht bestätigt',
  },
  noAccount: 'Kein Konto. Deine Aufgaben bleiben auf deinem Telefon.',
  version: 'Onehop {{version}}',
};
