export const en = {
  email: 'Email address',
  welcome: {
    title: 'Welcome',
    headline: 'How healthy is your mortgage?',
    lead: 'Get a score from 0 to 100, see why, and what each next step is worth in kronor.',
    emailHint: 'We send you a one-time code. There is no password.',
    printedHint: 'You sign in with a one-time code, which this server prints in its terminal.',
    submit: 'Send code',
    privacy: 'How your data is used',
  },
  farewell: {
    expired: {
      title: 'You were signed out',
      text: 'Your session has ended, and anything unsaved was not saved. Sign in to carry on.',
    },
    interrupted: {
      title: 'You were signed out',
      text: 'Your session had ended, so nothing was saved or deleted. Sign in and do it again.',
    },
    signedOutEverywhere: { title: 'Signed out everywhere', text: 'Your sessions have ended on all devices.' },
    deleted: { title: 'Your account is deleted', text: 'Signing in again starts a new, empty account.' },
    probablyDeleted: {
      title: 'Your account appears to be deleted',
      text: 'The confirmation was lost, but your session has ended as it does after a deletion. To be sure, sign in: a deleted account opens empty.',
    },
  },
  steps: {
    register: { title: 'Register', text: 'All it takes is your email address.' },
    connect: {
      title: 'Connect your bank and sign',
      text: 'With Mobile BankID, or enter your loans yourself.',
    },
    score: { title: 'Get your score', text: 'For interest rate, duration, debt and amortization.' },
  },
  code: {
    title: 'Enter the code',
    sentTo: 'We sent a code to {{email}}.',
    printed: 'This server sends no email. The code is printed in the terminal where the server runs.',
    label: 'One-time code',
    hint: 'It is valid for ten minutes.',
    submit: 'Sign in',
    resend: 'Send the code again',
    resent: 'The code is on its way',
    reprinted: 'The code is printed in the terminal again',
  },
};
