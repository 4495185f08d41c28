import { openDatabase } from '../base/database/open';
import { createMailer } from '../base/mail/mailer';
import type { Services } from '../base/services';
import type { Settings } from '../base/settings/settings';
import { Background } from '../base/support/background';
import type { Log } from '../base/support/log';
import { createSecrets } from '../base/support/secrets';
import type { Clock } from '../base/support/time';
import { openBanks } from '../features/bank/connections/banks';
import { BenchmarkCache } from '../features/peers/benchmark-cache';
import { RateTable } from '../features/rates/rate-table';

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
