import { IN_MEMORY } from '../../src/base/database/sqlite';
import { buildApp } from '../../src/wiring/app';
import { closeServices, openServices } from '../../src/wiring/open-services';
import { readSettings } from '../../src/base/settings/settings';
import { scrubbed } from '../../src/base/support/log';

export const SECRET_KEY = 'a key for tests and nothing else';

/** The real services and API, with what they print and mail kept for the test to read. */
export async function openWorld({
  now,
  database = { file: IN_MEMORY },
  environment = {},
  settings = {},
  catchMail = false,
}) {
  const printed = [];
  const failures = [];
  const mail = [];
  const log = {
    say: (line) => printed.push(line),
    warn: (line) => failures.push(line),
    failure: (during, error) =>
      failures.push(`${during}: ${process.env.SHOW_ERRORS ? error.stack : scrubbed(error)}`),
  };
  const mailSettings = catchMail ? { SMTP_URL: 'smtp://127.0.0.1', TEAM_EMAIL: 'team@example.com' } : {};
  const services = await openServices(
    { ...readSettings({ SECRET_KEY, ...mailSettings, ...environment }), database, ...settings },
    now,
    log,
  );
  if (catchMail) services.mailer = async (message) => mail.push(message);
  const app = await buildApp(services, null);

  function codeFor(email) {
    const address = email.trim().toLowerCase();
    const text = catchMail
      ? mail.findLast(({ to }) => to === address)?.text
      : printed.findLast((line) => line.includes(` ${address}: `))?.split(': ')[1];
    return text?.match(/\d{6,}/)[0] ?? null;
  }

  async function signIn(email) {
    await app.inject({ method: 'POST', url: '/api/auth/code', body: { email } });
    const answer = await app.inject({
      method: 'POST',
      url: '/api/auth/verify',
      body: { email, code: codeFor(email) },
    });
    return answer.json().token;
  }

  async function close() {
    await app.close();
    await closeServices(services);
  }

  return { services, app, printed, failures, mail, codeFor, signIn, close };
}
