import type { Database } from './database/open';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings/settings';
import type { Background } from './support/background';
import type { ClockWatch } from './support/clock-watch';
import type { Log } from './support/log';
import type { Secrets } from './support/secrets';
import type { Clock } from './support/time';

/** All that the features share. A feature that keeps state of its own declares its field beside that state. */
export interface Services extends Database {
  settings: Settings;
  now: Clock;
  clockWatch: ClockWatch;
  log: Log;
  secrets: Secrets;
  /** Null when sign-in codes are printed. */
  mailer: Mailer | null;
  background: Background;
}
