import { openDatabase } from '../base/database/open';
import { createMailer } from '../base/mail/mailer';
import type { Services } from '../base/services';
import type { Settings } from '../base/settings/settings';
import { Background } from '../base/support/background';
import { ClockWatch } from '../base/support/clock-watch';
import type { Log } from '../base/support/log';
import type { Clock } from '../base/support/time';
import { openBanks } from '../features/bank/connections/banks';
import { BenchmarkCache } from '../features/peers/benchmark-cache';
import { RateTable } from '../features/rates/rate-table';
import { unlock } from './key';

export async function openServices(settings: Settings, clock: Clock, log: Log): Promise<Services> {
  const clockWatch = new ClockWatch(clock);
  const { now } = clockWatch;
  const rates = new RateTable(settings.ratesFiles, now, log);
  const database = await openDatabase(settings.database);
  const secrets = await unlock(database.db, settings).catch(async (error) => {
    await database.db.destroy();
    throw error;
  });
  return {
    ...database,
    settings,
    now,
    clockWatch,
    log,
    secrets,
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
