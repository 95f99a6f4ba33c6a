export const paywall = {
  title: 'One task at a time',
  benefits: {
    queue: 'A queue that picks what’s next',
    repair: 'Gentle fixes for stuck tasks',
    reminders: 'Reminders and a home screen widget',
  },
  plans: {
    yearly: { name: 'Yearly', price: '{{price}} / year', billing: '{{price}} a year' },
    monthly: { name: 'Monthly', price: '{{price}} / month', billing: '{{price}} a month' },
  },
  billedMonthly: 'Billed monthly',
  trialBadge: '{{days}} days free',
  startTrial: 'Start {{days}}-day free trial',
  subscribe: 'Subscribe',
  trialTerms: 'Then {{billing}}. Renews automatically until you cancel in your store account.',
  renewalTerms: '{{billing}}. Renews automatically until you cancel in your store account.',
  contactingStore: 'Contacting the store…',
  unreachable: {
    title: 'The store can’t be reached',
    message: 'Check your connection and try again. Your tasks stay readable.',
  },
  unconfirmed: {
    title: 'Connect once to confirm your subscription',
    message: 'The store hasn’t been reachable for a while. Your tasks are safe.',
  },
  outcomes: {
    cancelled: 'Purchase cancelled. You weren’t charged.',
    pending: 'Your purchase is waiting for approval. Onehop unlocks as soon as it goes through.',
    failed: 'The purchase didn’t go through. Please try again.',
  },
  restore: 'Restore purchases',
  restoreResults: {
    active: 'Your subscription is restored',
    inactive: 'This store account has no subscription to restore',
    unknown: 'The store can’t be reached. Please try again.',
  },
  success: { title: 'You’re all set', message: 'Everything is unlocked. One hop at a time.' },
};
