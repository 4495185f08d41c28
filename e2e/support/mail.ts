import PostalMime from 'postal-mime';

import { startSmtp } from '../../apps/server/test/support/loopback';
import { eventually } from '../../apps/server/test/support/process';

/** A real SMTP server on loopback. `scope` says when it stops, as a test's context does. */
export async function startMailbox(scope) {
  const smtp = await startSmtp(scope);

  /** What has come to this address so far, oldest first, with `subject`, `text` and `headers` decoded. */
  const mailTo = (address: string) =>
    Promise.all(smtp.mailTo(address).map(({ raw }) => PostalMime.parse(raw)));

  /** Waits for a mail whose subject or text matches, past the first `skip` that do. */
  const waitForMail = (address: string, pattern: RegExp, skip = 0) =>
    eventually(
      async () =>
        (await mailTo(address)).filter(({ subject, text }) => pattern.test(`${subject}\n${text}`))[skip],
      `A mail to ${address} with ${pattern}`,
    );

  const env = { SMTP_URL: `smtp://127.0.0.1:${smtp.port}`, TEAM_EMAIL: 'team@example.com' };
  return { env, mailTo, waitForMail };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
