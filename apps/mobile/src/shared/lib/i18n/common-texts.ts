import { defineTexts } from './texts';

export const APP_NAME = 'Mortgage Review';

const en = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  showMore: 'Show more',
  loading: 'Loading',
  dayPattern: 'YYYY-MM-DD',
  sampleData: 'Sample data',
  tabs: { index: 'Overview', advice: 'Advice', compare: 'Compare', profile: 'Profile' },
  risk: { label: 'Risk tolerance', low: 'Low', medium: 'Medium', high: 'High' },
  offline: {
    title: 'You are offline',
    lastUpdated: 'Last updated {{moment}}.',
    waiting: 'We keep trying to reach the server.',
    nothingSaved:
      'This has not been saved on this device, or is out of date. It appears once the server can be reached.',
  },
  stale: { title: 'This could not be updated', retry: 'Try again to update' },
  failure: {
    title: 'That could not be loaded',
    unreachable: 'The server could not be reached. Check your connection and try again.',
    unknown: 'Something went wrong. Try again in a moment.',
  },
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    discard: 'Discard',
    keep: 'Keep editing',
  },
  notFound: { title: 'This page does not exist', action: 'Go to the start' },
};

const sv: typeof en = {
  back: 'Tillbaka',
  close: 'Stäng',
  cancel: 'Avbryt',
  save: 'Spara',
  tryAgain: 'Försök igen',
  undo: 'Ångra',
  showMore: 'Visa fler',
  loading: 'Laddar',
  dayPattern: 'ÅÅÅÅ-MM-DD',
  sampleData: 'Exempeldata',
  tabs: { index: 'Översikt', advice: 'Tips', compare: 'Jämför', profile: 'Profil' },
  risk: { label: 'Risknivå', low: 'Låg', medium: 'Medel', high: 'Hög' },
  offline: {
    title: 'Du är offline',
    lastUpdated: 'Senast uppdaterad {{moment}}.',
    waiting: 'Vi fortsätter att försöka nå servern.',
    nothingSaved:
      'Det här finns inte sparat på enheten, eller är inaktuellt. Det visas när servern går att nå igen.',
  },
  stale: { title: 'Det gick inte att uppdatera', retry: 'Försök igen att uppdatera' },
  failure: {
    title: 'Det gick inte att hämta',
    unreachable: 'Det gick inte att nå servern. Kontrollera anslutningen och försök igen.',
    unknown: 'Något gick fel. Försök igen om en stund.',
  },
  unsaved: {
    title: 'Vill du slänga ändringarna?',
    message: 'Det du har skrivit är inte sparat.',
    discard: 'Släng',
    keep: 'Fortsätt skriva',
  },
  notFound: { title: 'Sidan finns inte', action: 'Gå till start' },
};

export const useCommonTexts = defineTexts('common', { en, sv });
