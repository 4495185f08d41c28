import type { en } from './en';

export const sv: typeof en = {
  app: 'Appen',
  language: { label: 'Språk', device: 'Samma som enheten' },
  account: 'Konto',
  download: {
    label: 'Ladda ner mina uppgifter',
    hint: 'Allt som är sparat om dig, som en JSON-fil',
    failed: 'Det gick inte att spara filen på enheten.',
  },
  signOut: 'Logga ut',
  everywhere: {
    label: 'Logga ut överallt',
    hint: 'Om en mobil eller dator är borta eller delas',
    title: 'Vill du logga ut på alla enheter?',
    message: 'Du loggas ut även här. En annan enhet rensas nästa gång den når servern.',
    confirm: 'Logga ut på alla',
    unanswered:
      'Det gick inte att nå servern, så dina andra enheter kan fortfarande vara inloggade. Försök igen.',
  },
  remove: {
    label: 'Radera kontot',
    hint: 'Tar bort allt vi har sparat om dig',
    title: 'Vill du radera kontot?',
    message:
      'Dina lån, poäng, notiser och alla andra uppgifter raderas, och dina banker kopplas från. Det går inte att ångra.',
    confirm: 'Radera för gott',
    unanswered: 'Det gick inte att nå servern, så vi vet inte om kontot är raderat. Försök igen.',
  },
  feedback: {
    title: 'Lämna synpunkter',
    description: 'Berätta vad som fungerar och vad som saknas',
    toTeam: 'Meddelandet mejlas med din e-postadress till teamet som driver tjänsten.',
    onlyStored:
      'Meddelandet sparas bara på den här servern. Det mejlas inte till någon, så räkna inte med svar.',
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
      text: 'Din e-postadress, dina lån med räntehistorik, bostadens värde, inkomst, risknivå och andra uppgifter du anger om hushållet samt dina poäng, notiser, förfrågningar och synpunkter. En kopia ligger på den här enheten tills du loggar ut, så att appen fungerar offline.',
    },
    bank: {
      title: 'Din bank',
      text: 'Du signerar med BankID eller hos banken, så vi ser aldrig dina inloggningsuppgifter. Vi sparar samtycket som låter oss läsa dina lån. Det kan inte användas för att flytta pengar, och du kan återkalla det under Profil.',
    },
    peers: {
      title: 'Jämförelser',
      text: 'Din ränta, skuld och amortering räknas in i siffrorna för liknande hushåll. Andra ser bara siffror för grupper om minst 30 hushåll, aldrig dina egna.',
    },
    rights: {
      title: 'Dina rättigheter',
      text: 'Du kan när som helst rätta dina siffror. Under Profil kan du ladda ner allt som är sparat om dig, eller radera det. Du kan lämna klagomål till Integritetsskyddsmyndigheten (IMY).',
    },
    shared: {
      title: 'Vem som får uppgifterna',
      toTeam:
        'Synpunkter och förfrågningar om erbjudanden mejlas med din e-postadress till teamet som driver tjänsten. Appen skickar inget till någon långivare.',
      onlyStored:
        'Synpunkter och förfrågningar om erbjudanden sparas bara på den här servern. Appen skickar inget till någon långivare.',
      mail: 'Vi mejlar dig engångskoder, och en påminnelse när en notis är oläst. Påminnelserna kan du stänga av under Profil.',
      noMail: 'Den här servern skickar ingen e-post.',
      crashes:
        'Kraschrapporter går till Sentry. De innehåller inga belopp, adresser eller inloggningsuppgifter.',
    },
    operator: {
      title: 'Vem som driver tjänsten',
      unnamed: 'Den som driver servern har inte angett några kontaktuppgifter.',
    },
    deletion: {
      title: 'Om du raderar kontot',
      text: 'Alla dina uppgifter raderas direkt och samtyckena hos bankerna återkallas. Antalet inloggningsförsök sparas i ett dygn, utan att din adress framgår.',
    },
  },
};
