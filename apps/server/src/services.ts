import { type Banks, openBanks } from './connections/banks';
import { type Database, openDatabase } from './database/open';
import { createMailer, type Mailer } from './mail/mailer';
import { BenchmarkCache } from './peers/benchmark-cache';
import { RateTable } from './rates/rate-table';
import type { Settings } from './settings/settings';
import { Background } from './support/background';
import type { Log } from './support/log';
import { createSecrets, type Secrets } from './support/secrets';
import type { Clock } from './support/time';

/** All that the features share. */
export interface Services extends Database {
  settings: Settings;
  now: Clock;
  log: Log;
  secrets: Secrets;
  /** Null when sign-in codes are printed. */
  mailer: Mailer | null;
  banks: Banks;
  rates: RateTable;
  benchmarks: BenchmarkCache;
  background: Background;
}

export async function openServices(settings: Settings, now: Clock, log: Log): Promise<Services> {
  const rates = new RateTable(settings.ratesFile, log);
  return {
    ...(await openDatabase(settings.database)),
    settings,
    now,
    log,
    secrets: createSecrets(settings.secretKey),
    mailer: settings.mail && createMailer(settings.mail),
    banks: await openBanks(settings, now),
    rates,
    benchmarks: new BenchmarkCache(),
    background: new Background(log),
  };
}

export async function closeServices({ background, banks, db }: Services): Promise<void> {
  await background.stop();
  await banks.demoBank?.stop();
  await db.destroy();
}
