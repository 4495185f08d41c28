import { LIMITS } from '../limits';
import { formatKronor, formatWhole } from '../text/format';
import type { Language } from '../types';

const kronorRange = ({ min, max }: { min: number; max: number }, and: string) =>
  `${formatWhole(min)} ${and} ${formatKronor(max)}`;

const en = {
  'amount.required': 'Enter an amount.',
  'amount.unreadable': 'Write the amount in whole kronor, such as 2 500 000.',
  'balance.range': `The balance must be between ${kronorRange(LIMITS.balance, 'and')}.`,
  'rate.required': 'Enter the interest rate.',
  'rate.unreadable': 'Write the rate with at most three decimals, such as 3.85.',
  'rate.range': `The rate must be between ${LIMITS.rate.min} and ${LIMITS.rate.max} %.`,
  'amortization.required': 'Enter what you amortize a month, or 0.',
  'amortization.range': 'Amortization must be between 0 kr and the balance.',
  'date.unreadable': 'Write a real date with the year first, such as 2028-03-07.',
  'date.range': `The year must be between ${LIMITS.year.min} and ${LIMITS.year.max}.`,
  'bindingEnd.required': 'A fixed loan needs the date when its binding ends.',
  'lender.length': `The lender's name must have 1 to ${LIMITS.lenderLength} characters.`,
  'loanNumber.length': `The loan number must have 1 to ${LIMITS.loanNumberLength} characters.`,
  'propertyValue.range': `The value must be between ${kronorRange(LIMITS.propertyValue, 'and')}.`,
  'monthlyIncome.range': `The income must be between ${kronorRange(LIMITS.monthlyIncome, 'and')} a month.`,
  'email.invalid': 'Enter an email address, such as name@example.com.',
  'code.invalid': 'The code has six digits.',
  'feedback.length': `Write 1 to ${formatWhole(LIMITS.feedbackLength)} characters.`,
  'text.unprintable': 'The text has a character that cannot be saved.',
  invalid: 'This value is not valid.',
};

/** The schemas give one of these as each issue's message, and each side words it in the user's language. */
export type Problem = keyof typeof en;

const sv: Record<Problem, string> = {
  'amount.required': 'Ange ett belopp.',
  'amount.unreadable': 'Skriv beloppet i hela kronor, till exempel 2 500 000.',
  'balance.range': `Skulden måste vara mellan ${kronorRange(LIMITS.balance, 'och')}.`,
  'rate.required': 'Ange räntan.',
  'rate.unreadable': 'Skriv räntan med högst tre decimaler, till exempel 3,85.',
  'rate.range': `Räntan måste vara mellan ${LIMITS.rate.min} och ${LIMITS.rate.max} %.`,
  'amortization.required': 'Ange vad du amorterar per månad, eller 0.',
  'amortization.range': 'Amorteringen måste vara mellan 0 kr och skulden.',
  'date.unreadable': 'Skriv ett giltigt datum med året först, till exempel 2028-03-07.',
  'date.range': `Årtalet måste vara mellan ${LIMITS.year.min} och ${LIMITS.year.max}.`,
  'bindingEnd.required': 'Ett bundet lån behöver en villkorsändringsdag.',
  'lender.length': `Långivarens namn måste ha 1 till ${LIMITS.lenderLength} tecken.`,
  'loanNumber.length': `Lånenumret måste ha 1 till ${LIMITS.loanNumberLength} tecken.`,
  'propertyValue.range': `Värdet måste vara mellan ${kronorRange(LIMITS.propertyValue, 'och')}.`,
  'monthlyIncome.range': `Inkomsten måste vara mellan ${kronorRange(LIMITS.monthlyIncome, 'och')} i månaden.`,
  'email.invalid': 'Ange en e-postadress, till exempel namn@example.com.',
  'code.invalid': 'Koden har sex siffror.',
  'feedback.length': `Skriv 1 till ${formatWhole(LIMITS.feedbackLength)} tecken.`,
  'text.unprintable': 'Texten innehåller ett tecken som inte går att spara.',
  invalid: 'Värdet är inte giltigt.',
};

const isProblem = (message: string): message is Problem => Object.hasOwn(en, message);

/** Words a schema issue's message. One that is not a `Problem`, such as a wrong JSON type, gets the general text. */
export const describeProblem = (message: string, language: Language): string =>
  ({ en, sv })[language][isProblem(message) ? message : 'invalid'];
