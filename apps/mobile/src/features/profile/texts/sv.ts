import type { en } from './en';

export const sv: typeof en = {
  app: 'Appen',
  language: { label: 'Språk', device: 'Samma som enheten' },
  account: {
    title: 'Konto',
    signOut: 'Logga ut',
    remove: 'Radera kontot',
    removeHint: 'Tar bort allt vi har sparat om dig',
    removeTitle: 'Vill du radera kontot?',
    removeMessage:
      'Dina lån, poäng, notiser och alla andra uppgifter raderas, och dina banker kopplas från. Det går inte att ångra.',
    removeConfirm: 'Radera för gott',
    removed: 'Kontot är raderat',
  },
  feedback: {
    title: 'Lämna synpunkter',
    description: 'Berätta vad som fungerar och vad som saknas',
    label: 'Ditt meddelande',
    length: '{{used}} av {{most}} tecken',
    submit: 'Skicka',
    sent: 'Tack för dina synpunkter',
  },
  privacy: {
    title: 'Integritet',
    description: 'Vad som sparas och hur det används',
    stored: {
      title: 'Det här sparas',
      text: 'Din e-postadress, dina lån med räntehistorik, bostadens värde, inkomst och risknivå samt dina poäng, notiser, förfrågningar och synpunkter. En kopia ligger på den här enheten tills du loggar ut, så att appen fungerar offline.',
    },
    bank: {
      title: 'Din bank',
      text: 'Du signerar med BankID eller hos banken, så vi ser aldrig dina inloggningsuppgifter. Vi sparar samtycket som låter oss läsa dina lån. Det kan inte användas för att flytta pengar, och du kan återkalla det under Profil.',
    },
    peers: {
      title: 'Jämförelser',
      text: 'Din ränta, skuld och amortering räknas in i siffrorna för liknande hushåll. Andra ser bara siffror för grupper om minst 30 hushåll, aldrig dina egna.',
    },
    shared: {
      title: 'Vem som får uppgifterna',
      text: 'Synpunkter och förfrågningar om erbjudanden går till teamet som driver tjänsten. Inget skickas till någon långivare. Kraschrapporter innehåller inga belopp, adresser eller inloggningsuppgifter.',
    },
    deletion: {
      title: 'Om du raderar kontot',
      text: 'Alla dina uppgifter raderas direkt och samtyckena hos bankerna återkallas. Antalet inloggningsförsök sparas i ett dygn, utan att din adress framgår.',
    },
  },
};
