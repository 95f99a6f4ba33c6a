export const settings = {
  title: 'Settings',
  notificationsOff: {
    title: 'Notifications are off',
    message: 'Reminders can’t reach you. The rest works.',
    action: 'Open system settings',
  },
  exactAlarms: {
    title: 'Reminders may come late',
    message: 'Android needs your permission to deliver them on the minute.',
    action: 'Allow exact reminders',
  },
  summary: { title: 'Daily summary', toggle: 'Send a daily summary' },
  app: 'Your app',
  language: 'Language',
  systemLanguage: 'Same as the phone',
  subscription: {
    title: 'Subscription',
    monthly: 'Monthly plan',
    yearly: 'Yearly plan',
    active: 'Active',
    activeUntil: 'Active until {{date}}',
    manage: 'Manage',
    inactive: 'No subscription',
    unconfirmed: 'Subscription not confirmed',
  },
  noAccount: 'No account. Your tasks stay on your phone.',
  version: 'Onehop {{version}}',
};
