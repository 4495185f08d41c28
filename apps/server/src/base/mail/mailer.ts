import { createTransport } from 'nodemailer';

import { SECOND } from '../support/time';

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  /** Such as List-Unsubscribe. */
  headers?: Record<string, string>;
}

export type Mailer = (mail: Mail) => Promise<unknown>;

export function createMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: 4 * SECOND, greetingTimeout: 10 * SECOND, socketTimeout: 20 * SECOND },
    { from },
  );
  return (mail) => transport.sendMail(mail);
}
