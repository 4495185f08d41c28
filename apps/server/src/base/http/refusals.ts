import { describeProblem, type Language, type Refusal } from '@mortgage-review/core';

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

/** Gives the maker of these refusals. It puts the same message beside each of `fields`. */
export const defineRefusals =
  <Code extends string>(table: Record<Code, [status: number, en: string, sv: string]>) =>
  (code: Code, ...fields: string[]): Refused => {
    const [status, en, sv] = table[code];
    const wording: Wording = (language) => ({ en, sv })[language];
    return new Refused(status, code, wording, Object.fromEntries(fields.map((field) => [field, wording])));
  };

/** Those that any route can give. Each feature defines its own. */
export const refusal = defineRefusals({
  unreadable_request: [400, 'The request could not be read.', 'Det gick inte att läsa anropet.'],
  signed_out: [401, 'You are signed out. Sign in again.', 'Du är utloggad. Logga in igen.'],
  not_found: [
    404,
    'That was not found. It may have been removed.',
    'Det gick inte att hitta. Det kan ha tagits bort.',
  ],
  too_large: [
    413,
    'That is too much to send at once. The limit is 64 kB.',
    'Det är för mycket att skicka på en gång. Gränsen är 64 kB.',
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
});

/** Such as `loans.0.rate`. A list's wrong item is the list's problem. */
const fieldAt = (path: readonly PropertyKey[]) =>
  path
    .map(String)
    .join('.')
    .replace(/(\.\d+)+$/, '');

/** A 400 from a schema's issues, with the first problem of each field. */
export function invalidInput(issues: readonly { path: readonly PropertyKey[]; message?: string }[]): Refused {
  const wordingOf =
    (problem = ''): Wording =>
    (language) =>
      describeProblem(problem, language);
  const fields: Record<string, Wording> = {};
  for (const { path, message } of issues) if (path[0]) fields[fieldAt(path)] ??= wordingOf(message);
  return new Refused(400, 'invalid_input', wordingOf(issues[0]?.message), fields);
}

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw refusal('not_found');
  return value;
}
