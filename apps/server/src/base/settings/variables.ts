import { isIP } from 'node:net';

import addressparser from 'nodemailer/lib/addressparser';
import * as z from 'zod';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function isAddressRange(text: string): boolean {
  const [, address = '', prefix] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const bits = isIP(address) === 4 ? 32 : 128;
  const prefixFits = prefix === undefined || (Number(prefix) > 0 && Number(prefix) <= bits);
  return NAMED_RANGES.includes(text) || (isIP(address) !== 0 && prefixFits);
}

function isOneMailbox(text: string): boolean {
  const mailboxes = addressparser(text, { flatten: true });
  return mailboxes.length === 1 && /^[^@\s]+@[^@\s]+$/.test(mailboxes[0]?.address ?? '');
}

const text = (holds: (value: string) => boolean, expected: string) =>
  z.string().refine(holds, `must be ${expected}`);

const urlWith = (scheme: RegExp) => (value: string) => scheme.test(value) && URL.canParse(value);

const isHttpsOrigin = (value: string) =>
  urlWith(/^https:/i)(value) && new URL(value).href === `${new URL(value).origin}/`;

/** Each variable on its own. How they must fit together is in safety.ts. */
export const variablesSchema = z
  .object({
    PORT: text((port) => /^\d{1,5}$/.test(port) && Number(port) < 65536, 'a number from 0 to 65535'),
    HOST: z.string(),
    DATA_DIR: z.string(),
    DATABASE_URL: text((url) => /^postgres(ql)?:\/\//.test(url), 'a postgres:// address'),
    SECRET_KEY: text((key) => key.length >= 16, 'long and random: try `openssl rand -hex 32`'),
    PUBLIC_URL: text(isHttpsOrigin, 'an https address with no path, such as https://example.com'),
    TLS_CERT: z.string(),
    TLS_KEY: z.string(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((range) => range.trim()))
      .refine(
        (ranges) => ranges.every(isAddressRange),
        "must be the proxy's IP address or range, such as 10.0.0.0/8",
      ),
    SMTP_URL: text(urlWith(/^smtps?:\/\/./), 'an smtp:// or smtps:// address'),
    MAIL_FROM: text(isOneMailbox, 'one mail address'),
    TEAM_EMAIL: text(isOneMailbox, 'one mail address'),
    OPERATOR_CONTACT: text((line) => /^\P{Cc}{1,300}$/u.test(line), 'one line of at most 300 characters'),
    BANKS_FILE: z.string(),
    RATES_FILE: z.string(),
    EXPO_PUBLIC_API_URL: text(urlWith(/^https?:/), 'an https address'),
    EXPO_PUBLIC_SENTRY_DSN: text(urlWith(/^https?:/), 'an https address'),
  })
  .partial();

export type Variables = z.infer<typeof variablesSchema>;
