import { LIMITS, PLAUSIBLE } from '../limits';
import { formatKronor, formatWhole } from '../text/format';
import type { Language } from '../types';

const kronorRange = ({ min, max }: { min: number; max: number }, and: string) =>
  `${formatWhole(min)} ${and} ${formatKronor(max)}`;

const en = {
  'amount.required': 'Enter an amount.',
  'amount.unreadable': 'Write the amount in whole kronor, such as 2 500 000.',
  'amount.negative': 'Remove the minus sign. A debt or a payment is entered as a positive amount.',
  'balance.range': `The balance must be between ${kronorRange(LIMITS.balance, 'and')}.`,
  'rate.required': 'Enter the interest rate.',
  'rate.unreadable': 'Write the rate with at most three decimals, such as 3.85.',
  'rate.range': `The rate must be between ${LIMITS.rate.min} and ${LIMITS.rate.max} %.`,
  'discount.required': 'Enter the discount, or remove its last day.',
  'discount.range': `The discount must be above 0 and at most ${LIMITS.discount.max} percentage points, with at most three decimals.`,
  'discountEnd.required': 'A discount needs its last day.',
  'discountEnd.passed': 'That day has passed. Remove the discount, and enter the rate that you pay now.',
  'split.range': 'The amount must be at least 1 kr and less than the balance.',
  'amortization.required': 'Enter what you amortize, or 0.',
  'amortization.range': 'Amortization must be between 0 kr and the balance.',
  'date.unreadable': 'Write a real date with the year first, such as 2028-03-07.',
  'date.range': `The year must be between ${LIMITS.year.min} and ${LIMITS.year.max}.`,
  'date.future': 'The date cannot be later than today.',
  'date.far': `That is more than ${PLAUSIBLE.mostYearsAhead} years away. Check the year.`,
  'bindingEnd.required': 'A fixed loan needs the date when its binding ends.',
  'bindingEnd.passed': 'That day has passed. Enter the day the present binding ends, or choose floating.',
  'lender.length': `The lender's name must have 1 to ${LIMITS.lenderLength} characters.`,
  'loanNumber.length': `The loan number must have 1 to ${LIMITS.loanNumberLength} characters.`,
  'name.length': `The name must have 1 to ${LIMITS.nameLength} characters.`,
  'loans.repeated': 'The same part is listed twice.',
  'propertyValue.range': `The value must be between ${kronorRange(LIMITS.propertyValue, 'and')}.`,
  'propertyValue.low': `That is under ${formatKronor(PLAUSIBLE.lowestPropertyValue)}. Write the whole value, such as 3 500 000.`,
  'monthlyIncome.range': `The income must be between ${kronorRange(LIMITS.monthlyIncome, 'and')} a month.`,
  'monthlyIncome.low': `That is under ${formatKronor(PLAUSIBLE.lowestMonthlyIncome)} a month. Write the whole income, such as 45 000, or leave it empty.`,
  'borrowers.range': 'The number of borrowers must be 1 or 2.',
  'basis.together': 'Enter both the value and the debt from the amorteringsunderlag, or neither.',
  'email.invalid': 'Enter an email address, such as name@example.com.',
  'code.invalid': `The code has ${LIMITS.codeLength.min} to ${LIMITS.codeLength.max} digits.`,
  'feedback.length': `Write 1 to ${formatWhole(LIMITS.feedbackLength)} characters.`,
  'text.unprintable': 'The text has a character that cannot be saved.',
  invalid: 'This value is not valid.',
};

/** The schemas give one of these as each issue's message, and each side words it in the user's language. */
export type Problem = keyof typeof en;

const sv: Record<Problem, string> = {
  'amount.required': 'Ange ett belopp.',
  'amount.unreadable': 'Skriv beloppet i hela kronor, till exempel 2 500 000.',
  'amount.negative': 'Ta bort minustecknet. En skuld eller betalning anges som ett positivt belopp.',
  'balance.range': `Skulden måste vara mellan ${kronorRange(LIMITS.balance, 'och')}.`,
  'rate.required': 'Ange räntan.',
  'rate.unreadable': 'Skriv räntan med högst tre decimaler, till exempel 3,85.',
  'rate.range': `Räntan måste vara mellan ${LIMITS.rate.min} och ${LIMITS.rate.max} %.`,
  'discount.required': 'Ange rabatten, eller ta bort dess sista dag.',
  'discount.range': `Rabatten måste vara över 0 och högst ${LIMITS.discount.max} procentenheter, med högst tre decimaler.`,
  'discountEnd.required': 'Ange rabattens sista dag.',
  'discountEnd.passed': 'Den dagen har passerat. Ta bort rabatten och ange räntan som du betalar nu.',
  'split.range': 'Beloppet måste vara minst 1 kr och mindre än skulden.',
  'amortization.required': 'Ange vad du amorterar, eller 0.',
  'amortization.range': 'Amorteringen måste vara mellan 0 kr och skulden.',
  'date.unreadable': 'Skriv ett giltigt datum med året först, till exempel 2028-03-07.',
  'date.range': `Årtalet måste vara mellan ${LIMITS.year.min} och ${LIMITS.year.max}.`,
  'date.future': 'Datumet kan inte vara senare än i dag.',
  'date.far': `Det är mer än ${PLAUSIBLE.mostYearsAhead} år dit. Kontrollera årtalet.`,
  'bindingEnd.required': 'Ett bundet lån behöver en villkorsändringsdag.',
  'bindingEnd.passed': 'Den dagen har passerat. Ange nästa villkorsändringsdag, eller välj rörlig ränta.',
  'lender.length': `Långivarens namn måste ha 1 till ${LIMITS.lenderLength} tecken.`,
  'loanNumber.length': `Lånenumret måste ha 1 till ${LIMITS.loanNumberLength} tecken.`,
  'name.length': `Namnet måste ha 1 till ${LIMITS.nameLength} tecken.`,
  'loans.repeated': 'Samma lånedel finns med två gånger.',
  'propertyValue.range': `Värdet måste vara mellan ${kronorRange(LIMITS.propertyValue, 'och')}.`,
  'propertyValue.low': `Det är under ${formatKronor(PLAUSIBLE.lowestPropertyValue)}. Skriv hela värdet, till exempel 3 500 000.`,
  'monthlyIncome.range': `Inkomsten måste vara mellan ${kronorRange(LIMITS.monthlyIncome, 'och')} i månaden.`,
  'monthlyIncome.low': `Det är under ${formatKronor(PLAUSIBLE.lowestMonthlyIncome)} i månaden. Skriv hela inkomsten, till exempel 45 000, eller lämna fältet tomt.`,
  'borrowers.range': 'Antalet låntagare måste vara 1 eller 2.',
  'basis.together': 'Ange både värdet och skulden från amorteringsunderlaget, eller inget av dem.',
  'email.invalid': 'Ange en e-postadress, till exempel namn@example.com.',
  'code.invalid': `Koden har ${LIMITS.codeLength.min} till ${LIMITS.codeLength.max} siffror.`,
  'feedback.length': `Skriv 1 till ${formatWhole(LIMITS.feedbackLength)} tecken.`,
  'text.unprintable': 'Texten innehåller ett tecken som inte går att spara.',
  invalid: 'Värdet är inte giltigt.',
};

const isProblem = (message: string): message is Problem => Object.hasOwn(en, message);

/** Words a schema issue's message. One that is not a `Problem`, such as a wrong JSON type, gets the general text. */
export const describeProblem = (message: string, language: Language): string =>
  ({ en, sv })[language][isProblem(message) ? message : 'invalid'];
