import { randomUUID } from 'node:crypto';

import { IN_MEMORY } from '../../base/database/sqlite';
import { addNamedHouseholds, NAMED_HOUSEHOLDS } from '../../features/samples/named-households';
import { addSampleHouseholds } from '../../features/samples/sample-households';
import { startServer } from '../server';
import { openServices } from '../open-services';
import type { Services } from '../../base/services';
import { type Environment, readSettings } from '../../base/settings/settings';
import { keepHeapSmall } from '../../base/support/heap';
import { consoleLog } from '../../base/support/log';
import { SECOND, waitAtMost } from '../../base/support/time';

const SAMPLE_HOUSEHOLDS = 1200;

/** Work that is cut off after this has changed nothing, and falls due again. */
const STOP_WITHIN = 5 * SECOND;

function notesOn({ sampleData, publicUrl, mail, database }: Services['settings']): (string | false)[] {
  return [
    sampleData && 'This is a demo with sample data. Nothing is saved.',
    !sampleData && 'file' in database && `Data is kept in ${database.file}`,
    !publicUrl && !mail && 'Sign-in codes are printed here, since SMTP_URL is not set.',
  ];
}

async function serveUntilSignalled(services: Services, webRoot: string | null): Promise<void> {
  const { log, settings } = services;
  keepHeapSmall();
  const server = await startServer(services, webRoot);
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => void waitAtMost(STOP_WITHIN, server.stop()).then(() => process.exit(0)));

  log.say(`Mortgage Review is running at ${server.url}`);
  if (settings.publicUrl) log.say(`Users open ${settings.publicUrl}`);
  for (const note of notesOn(settings)) if (note) log.say(note);
}

export async function serve(environment: Environment, webRoot: string | null): Promise<void> {
  await serveUntilSignalled(await openServices(readSettings(environment), Date.now, consoleLog), webRoot);
}

/** Takes only the settings that say where to listen, so that it cannot reach a real database, bank or mailbox. */
export async function serveDemo(environment: Environment, webRoot: string | null): Promise<void> {
  const { PORT, HOST, TLS_CERT, TLS_KEY, TRUST_PROXY, RATES_FILE } = environment;
  const settings = readSettings({
    PORT,
    HOST,
    TLS_CERT,
    TLS_KEY,
    TRUST_PROXY,
    RATES_FILE,
    SECRET_KEY: randomUUID(),
  });
  const services = await openServices(
    { ...settings, database: { file: IN_MEMORY }, sampleData: true },
    Date.now,
    consoleLog,
  );
  await addSampleHouseholds(services, SAMPLE_HOUSEHOLDS);
  await addNamedHouseholds(services);
  await serveUntilSignalled(services, webRoot);
  services.log.say('Sign in with any address, or as one of these sample households:');
  for (const { email, about } of NAMED_HOUSEHOLDS) services.log.say(`  ${email.padEnd(26)}${about}`);
}
