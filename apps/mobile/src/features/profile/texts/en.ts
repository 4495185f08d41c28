export const en = {
  app: 'The app',
  language: { label: 'Language', device: 'Same as the device' },
  account: 'Account',
  download: {
    label: 'Download my data',
    hint: 'All that is stored about you, as a JSON file',
    failed: 'The file could not be saved on this device.',
  },
  signOut: 'Sign out',
  everywhere: {
    label: 'Sign out everywhere',
    hint: 'If a phone or computer is lost or shared',
    title: 'Sign out on all devices?',
    message: 'This device is signed out too. Another device is cleared the next time it reaches the server.',
    confirm: 'Sign out on all',
    unanswered: 'The server could not be reached, so your other devices may still be signed in. Try again.',
  },
  remove: {
    label: 'Delete account',
    hint: 'Removes everything we hold about you',
    title: 'Delete your account?',
    message:
      'Your loans, scores, alerts and all other details are deleted, and your banks are disconnected. This cannot be undone.',
    confirm: 'Delete for good',
    unanswered:
      'The server could not be reached, so we cannot tell whether the account is deleted. Try again.',
  },
  feedback: {
    title: 'Send feedback',
    description: 'Tell us what works and what is missing',
    toTeam: 'Your message is mailed, with your email address, to the team that runs this service.',
    onlyStored: 'Your message is only stored on this server. It is mailed to no one, so expect no reply.',
    label: 'Your message',
    length: '{{used}} of {{most}} characters',
    submit: 'Send',
    sent: 'Thank you for your feedback',
  },
  privacy: {
    title: 'Privacy',
    description: 'What is stored and how it is used',
    stored: {
      title: 'What is stored',
      text: "Your email address, your loans and their rate history, your home's value, income, risk tolerance and other household figures that you enter, and your scores, alerts, offer requests and feedback. This device keeps a copy, so that the app works offline, until you sign out.",
    },
    bank: {
      title: 'Your bank',
      text: 'You sign with BankID or at the bank, so we never see your bank credentials. We keep the consent that lets us read your loans. It cannot move money, and you can withdraw it in Profile.',
    },
    peers: {
      title: 'Comparisons',
      text: 'Your rate, debt and amortization count towards the figures for similar households. Others see only figures for groups of at least 30 households, never your own.',
    },
    rights: {
      title: 'Your rights',
      text: 'You can correct your figures at any time. In Profile you can download all that is stored about you, or delete it. You can complain to the Swedish Authority for Privacy Protection (IMY).',
    },
    shared: {
      title: 'Who gets it',
      toTeam:
        'Feedback and offer requests are mailed, with your email address, to the team that runs this service. The app sends nothing to a lender.',
      onlyStored:
        'Feedback and offer requests are only stored on this server. The app sends nothing to a lender.',
      mail: 'We mail you sign-in codes, and word of an alert that you have left unread. You can turn the alert mail off in Profile.',
      noMail: 'This server sends no email.',
      crashes: 'Crash reports go to Sentry. They hold no amounts, addresses or sign-in details.',
    },
    operator: {
      title: 'Who runs this service',
      unnamed: 'Whoever runs this server has given no contact details.',
    },
    deletion: {
      title: 'Deleting your account',
      text: 'All your records are deleted at once, and your bank consents are withdrawn. A count of sign-in attempts, which does not show your address, is kept for one day.',
    },
  },
};
