import { acceptsKey, bindKey } from '../base/database/server-key';
import type { Db } from '../base/database/tables';
import { createKey, keyFileIn } from '../base/settings/files';
import type { Settings } from '../base/settings/settings';
import { counted, OperatorError } from '../base/support/operator-error';
import { createSecrets, type Secrets } from '../base/support/secrets';

export const givenSecrets = ({ secretKey }: Settings): Secrets | null =>
  secretKey === null ? null : createSecrets(secretKey);

export const givenOrNewSecrets = (settings: Settings): Secrets =>
  givenSecrets(settings) ?? createSecrets(createKey(settings.dataDir));

/** Such as "3 consents (sbab 2, seb 1)". */
async function countByBank(db: Db, table: 'connections' | 'revocations', noun: string): Promise<string> {
  const banks = await db
    .selectFrom(table)
    .select(['bankCode', db.fn.countAll<number>().as('count')])
    .groupBy('bankCode')
    .orderBy('bankCode')
    .execute();
  const total = banks.reduce((sum, { count }) => sum + count, 0);
  const each = banks.map(({ bankCode, count }) => `${bankCode} ${count}`).join(', ');
  return total > 0 ? `${counted(total, noun)} (${each})` : counted(0, noun);
}

/** What only the database's own key can open. */
export async function describeSealed(db: Db): Promise<string> {
  const mails = await db.selectFrom('outbox').select('id').execute();
  return [
    `  ${counted(mails.length, 'waiting mail')}`,
    `  ${await countByBank(db, 'revocations', 'waiting revocation')}, whose consents only the bank can then end`,
    `  ${await countByBank(db, 'connections', 'bank connection')}, which users are asked to connect again`,
    '  the sign-in codes and links in mail that has been sent',
  ].join('\n');
}

export async function describeWrongKey(db: Db, { secretKey, dataDir, database }: Settings): Promise<string> {
  const file = keyFileIn(dataDir);
  return [
    secretKey === null
      ? `The data was stored under a secret key, and ${file} is missing.`
      : 'The data was stored under another secret key than this one.',
    'file' in database
      ? `Set SECRET_KEY to that key, or leave SECRET_KEY unset and put the key in ${file}.`
      : 'Set SECRET_KEY to that key.',
    'If it is lost for good, run `mortgage-review replace-key`. That keeps accounts and loans, and gives up:',
    await describeSealed(db),
  ].join('\n');
}

/** The server starts only with the database's own key. A new database takes the given key, or a new one. */
export async function unlock(db: Db, settings: Settings): Promise<Secrets> {
  const secrets = (await acceptsKey(db, givenSecrets(settings))) && givenOrNewSecrets(settings);
  if (secrets && (await bindKey(db, secrets))) return secrets;
  throw new OperatorError(await describeWrongKey(db, settings));
}
