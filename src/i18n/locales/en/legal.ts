export const legal = {
  terms: {
    licence: {
      heading: 'Using Onehop',
      body: 'You may use Onehop on the devices that share your store account. The standard licence terms of the App Store or Google Play apply as well.',
    },
    subscription: {
      heading: 'Subscription',
      body: 'Adding and changing tasks needs a monthly or yearly subscription. Your store account is charged the price shown when you confirm, and again at each renewal.',
    },
    trial: {
      heading: 'Free trial',
      body: 'If you’re eligible, the yearly plan starts with 14 free days. It then becomes a paid subscription, unless you cancel at least 24 hours before the trial ends.',
    },
    cancelling: {
      heading: 'Cancelling and refunds',
      body: 'Cancel in your store account at least 24 hours before the next renewal. You keep access until the paid period ends, and your tasks stay readable after that. The store handles refunds.',
    },
    limits: {
      heading: 'What to keep in mind',
      body: 'Your phone can delay or block notifications, so don’t rely on Onehop alone for anything critical. We hold no copy of your tasks and can’t recover them. Your legal rights as a consumer aren’t affected.',
    },
  },
  privacy: {
    tasks: {
      heading: 'Your tasks stay on your phone',
      body: 'There’s no account, and we have no server. Tasks, notes, contexts and settings are stored only on this device. Deleting the app deletes them.',
    },
    backups: {
      heading: 'Backups',
      body: 'On iPhone, your own device backup includes your tasks. On Android, they’re left out of cloud backups, and move with a direct transfer to a new phone.',
    },
    display: {
      heading: 'Notifications and the widget',
      body: 'Both are created on your phone. They show task titles to anyone who can see your screen.',
    },
    crashes: {
      heading: 'Crash reports',
      body: 'If the app hits an error, it sends Sentry where in the code it happened, the app version and the phone model. A report holds no titles, notes or identifiers.',
    },
    purchases: {
      heading: 'Purchases',
      body: 'Apple or Google handles payment, and we never see your payment details. Purchase statistics are anonymous and aren’t linked to you.',
    },
  },
};
