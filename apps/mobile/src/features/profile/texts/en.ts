export const en = {
  app: 'The app',
  language: { label: 'Language', device: 'Same as the device' },
  account: {
    title: 'Account',
    signOut: 'Sign out',
    remove: 'Delete account',
    removeHint: 'Removes everything we hold about you',
    removeTitle: 'Delete your account?',
    removeMessage:
      'Your loans, scores, alerts and all other details are deleted, and your banks are disconnected. This cannot be undone.',
    removeConfirm: 'Delete for good',
    removed: 'Your account is deleted',
  },
  feedback: {
    title: 'Send feedback',
    description: 'Tell us what works and what is missing',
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
      text: "Your email address, your loans and their rate history, your home's value, income and risk tolerance, and your scores, alerts, offer requests and feedback. This device keeps a copy, so that the app works offline, until you sign out.",
    },
    bank: {
      title: 'Your bank',
      text: 'You sign with BankID or at the bank, so we never see your bank credentials. We keep the consent that lets us read your loans. It cannot move money, and you can withdraw it in Profile.',
    },
    peers: {
      title: 'Comparisons',
      text: 'Your rate, debt and amortization count towards the figures for similar households. Others see only figures for groups of at least 30 households, never your own.',
    },
    shared: {
      title: 'Who gets it',
      text: 'Feedback and offer requests go to the team that runs this service. Nothing is sent to a lender. Crash reports hold no amounts, addresses or sign-in details.',
    },
    deletion: {
      title: 'Deleting your account',
      text: 'All your records are deleted at once, and your bank consents are withdrawn. A count of sign-in attempts, which does not show your address, is kept for one day.',
    },
  },
};
