export const en = {
  email: 'Email address',
  welcome: {
    title: 'Welcome',
    headline: 'How healthy is your mortgage?',
    lead: 'Get a score from 0 to 100, see why, and what each next step is worth in kronor.',
    emailHint: 'We send you a one-time code. There is no password.',
    submit: 'Send code',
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
    sentTo: 'We sent a six-digit code to {{email}}.',
    printed: 'This server sends no email. The code is printed in the terminal where the server runs.',
    label: 'One-time code',
    hint: 'It is valid for ten minutes.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
};
