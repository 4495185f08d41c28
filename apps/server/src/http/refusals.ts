import { describeProblem, type Language, LIMITS, type Refusal } from '@mortgage-review/core';

type Wording = (language: Language) => string;

/** Thrown to answer a request with a refusal, which is worded once its language is known. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    private readonly wording: Wording,
    private readonly fields: Record<string, Wording> = {},
  ) {
    super(code);
  }

  inWords(language: Language): Refusal {
    const fields = Object.entries(this.fields).map(([field, wording]) => [field, wording(language)]);
    const refusal = { code: this.code, message: this.wording(language) };
    return fields.length > 0 ? { ...refusal, fields: Object.fromEntries(fields) } : refusal;
  }
}

const REFUSALS = {
  unreadable_request: [400, 'The request could not be read.', 'Det gick inte att läsa anropet.'],
  wrong_code: [
    400,
    'The code is wrong or no longer valid. Check it, or ask for a new one.',
    'Koden är fel eller gäller inte längre. Kontrollera den eller be om en ny.',
  ],
  set_by_bank: [
    400,
    'This comes from your bank and cannot be changed here.',
    'Uppgiften kommer från din bank och kan inte ändras här.',
  ],
  unknown_bank: [400, 'That bank is not in the list.', 'Den banken finns inte i listan.'],
  no_offer: [
    400,
    'That lender has no published rate that would lower your cost.',
    'Den långivaren har ingen publicerad ränta som skulle sänka din kostnad.',
  ],
  signed_out: [401, 'You are signed out. Sign in again.', 'Du är utloggad. Logga in igen.'],
  not_found: [
    404,
    'That was not found. It may have been removed.',
    'Det gick inte att hitta. Det kan ha tagits bort.',
  ],
  loan_limit: [
    409,
    `You can have at most ${LIMITS.openLoans} loans.`,
    `Du kan ha högst ${LIMITS.openLoans} lån.`,
  ],
  repeated_loan_number: [
    409,
    'You already have a loan with this number at this lender.',
    'Du har redan ett lån med det här numret hos den här långivaren.',
  ],
  not_mergeable: [
    409,
    'Only a typed loan and a loan from your own bank can be the same one.',
    'Bara ett eget inlagt lån och ett lån från din bank kan vara samma lån.',
  ],
  bank_not_available: [
    409,
    'This bank cannot be connected yet. You can enter your loans by hand.',
    'Det går inte att ansluta den här banken än. Du kan lägga in dina lån själv.',
  ],
  request_open: [
    409,
    'You already have an open request to this lender.',
    'Du har redan en pågående förfrågan till den här långivaren.',
  ],
  request_closed: [
    409,
    'This request is closed and cannot be changed.',
    'Förfrågan är avslutad och kan inte ändras.',
  ],
  offer_not_received: [
    409,
    'Mark the offer as received before you accept it.',
    'Markera erbjudandet som mottaget innan du tackar ja.',
  ],
  too_large: [
    413,
    'That is too much to send at once. The limit is 64 kB.',
    'Det är för mycket att skicka på en gång. Gränsen är 64 kB.',
  ],
  too_many_codes: [
    429,
    'Too many codes have been asked for. Try again in an hour.',
    'För många koder har begärts. Försök igen om en timme.',
  ],
  too_many_wrong_codes: [
    429,
    'Too many wrong codes have been tried. Try again in 24 hours.',
    'För många felaktiga koder har angetts. Försök igen om ett dygn.',
  ],
  too_many_requests: [
    429,
    'Too many tries in a short time. Wait a while and try again.',
    'För många försök på kort tid. Vänta en stund och försök igen.',
  ],
  server_error: [500, 'Something went wrong on our side. Try again.', 'Något gick fel hos oss. Försök igen.'],
  database_unavailable: [
    503,
    'The service is unavailable right now. Try again in a moment.',
    'Tjänsten är inte tillgänglig just nu. Försök igen om en stund.',
  ],
  mail_unavailable: [
    503,
    'We cannot send the email right now. Check the address, or try again in a moment.',
    'Vi kan inte skicka mejlet just nu. Kontrollera adressen eller försök igen om en stund.',
  ],
  no_market_rates: [
    503,
    'The server has no market rates for today.',
    'Servern saknar marknadsräntor för i dag.',
  ],
} as const;

/** The same message is put beside each of `fields`. */
export function refusal(code: keyof typeof REFUSALS, ...fields: string[]): Refused {
  const [status, en, sv] = REFUSALS[code];
  const wording: Wording = (language) => ({ en, sv })[language];
  return new Refused(status, code, wording, Object.fromEntries(fields.map((field) => [field, wording])));
}

/** A 400 from a schema's issues, with the first problem of each field. */
export function invalidInput(issues: readonly { path: readonly PropertyKey[]; message?: string }[]): Refused {
  const wordingOf =
    (problem = ''): Wording =>
    (language) =>
      describeProblem(problem, language);
  const fields: Record<string, Wording> = {};
  for (const { path, message } of issues) if (path[0]) fields[String(path[0])] ??= wordingOf(message);
  return new Refused(400, 'invalid_input', wordingOf(issues[0]?.message), fields);
}

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw refusal('not_found');
  return value;
}
