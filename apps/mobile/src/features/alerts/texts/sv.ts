import type { en } from './en';

export const sv: typeof en = {
  title: 'Notiser',
  bellUnread: 'Notiser, det finns olästa',
  unread: 'Ny',
  older: 'Visa äldre',
  empty: {
    title: 'Inga notiser än',
    message:
      'Här hör vi av oss när en ränta ändras, eller när en bindningstid eller ränterabatt snart går ut.',
  },
  type: {
    rate_change: 'Din ränta har ändrats',
    likely_rate_change: 'Din ränta har troligen ändrats',
    discount_ends: 'En ränterabatt går snart ut',
    loan_closed: 'Ett lån har avslutats',
    consider_fixed: 'En bindningstid går snart ut',
    sync_failed: 'Problem med din bank',
  },
  pushBody: 'Öppna appen för att läsa mer.',
  settings: {
    title: 'Notiser',
    rateChange: 'Ändrad ränta',
    rateChangeHint:
      'När en ränta har ändrats eller troligen har det, och 90 dagar innan en ränterabatt går ut',
    fixedAdvice: 'Bunden ränta går ut',
    fixedAdviceHint: '90 dagar innan, så att du hinner välja bunden eller rörlig ränta',
    mail: 'Påminnelser via mejl',
    mailHint: 'När en notis fortfarande är oläst efter ett dygn',
    noMail: 'Går inte att välja, eftersom servern inte skickar mejl',
    allow: 'Tillåt notiser',
    enable: 'Aktivera i inställningar',
    denied: 'Notiser är avstängda för appen på den här enheten. De visas ändå i listan.',
    unavailable: 'Den här webbläsaren visar inga notiser. De visas ändå i listan.',
    deniedInBrowser:
      'Notiser är avstängda i webbläsarens inställningar för den här sidan. De visas ändå i listan.',
  },
};
