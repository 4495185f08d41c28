export const en = {
  title: 'Alerts',
  bellUnread: 'Alerts, some unread',
  unread: 'New',
  older: 'Show older',
  empty: {
    title: 'No alerts yet',
    message: 'You hear from us here when a rate changes or a binding is about to end.',
  },
  type: {
    rate_change: 'Your rate has changed',
    consider_fixed: 'A binding ends soon',
    sync_failed: 'A problem with your bank',
  },
  pushBody: 'Open the app to read more.',
  settings: {
    title: 'Notifications',
    rateChange: 'Rate changes',
    rateChangeHint: 'When your bank changes a rate',
    fixedAdvice: 'Binding ends',
    fixedAdviceHint: '90 days before, so that you can choose fixed or floating',
    allow: 'Allow notifications',
    enable: 'Enable in settings',
    denied: 'Notifications are turned off for the app on this device. Alerts still appear in the list.',
    unavailable: 'This browser shows no notifications. Alerts still appear in the list.',
    deniedInBrowser:
      'Notifications are turned off in the browser’s settings for this site. Alerts still appear in the list.',
  },
};
