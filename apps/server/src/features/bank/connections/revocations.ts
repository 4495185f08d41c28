import { randomUUID } from 'node:crypto';

import type { Db, RevocationRow } from '../../../base/database/tables';
import { claim, postpone, workThroughDue } from '../../../base/jobs/claim';
import type { Services } from '../../../base/services';
import { SECOND, waitAtMost } from '../../../base/support/time';
import { consentIdOf, openConsent } from './consent';
import { connectionTo } from './queries';
import { failureOf } from './trouble';

type Revocable = Pick<RevocationRow, 'bankCode' | 'sample' | 'consent'>;

/** The rows say nothing of whose consents they were, since they outlive a deleted account. */
export async function queueRevocations(
  { now }: Services,
  trx: Db,
  links: Revocable[],
): Promise<RevocationRow[]> {
  const rows = links.map(({ bankCode, sample, consent }) => ({
    id: randomUUID(),
    bankCode,
    sample,
    consent,
    failures: 0,
    dueAt: now(),
  }));
  if (rows.length > 0) await trx.insertInto('revocations').values(rows).execute();
  return rows;
}

/** A bank may hand out the same consent again, and the one that the connection uses must live. */
export async function queueUnlessInUse(
  services: Services,
  trx: Db,
  link: Revocable & { userId: string },
): Promise<RevocationRow[]> {
  const connection = await connectionTo(trx, link.userId, link.bankCode);
  const isInUse = connection && consentIdOf(services, connection) === consentIdOf(services, link);
  return isInUse ? [] : queueRevocations(services, trx, [link]);
}

async function revoke(services: Services, row: RevocationRow): Promise<void> {
  const { db, banks } = services;
  try {
    // A public server has no demo bank left to tell.
    if (banks.demoBank || !row.sample)
      await banks.connectorOf(row).revoke(openConsent(services, row).consentId);
  } catch (error) {
    if (failureOf(error).kind !== 'reconnect') return postpone(services, 'revocations', row);
  }
  await db.deleteFrom('revocations').where('id', '=', row.id).execute();
}

/** A first try, after the transaction that queued them. A slow bank does not hold up the user for long. */
export async function revokeAtOnce(services: Services, rows: RevocationRow[]): Promise<void> {
  const tries = rows.map(async (row) => (await claim(services, 'revocations', row)) && revoke(services, row));
  await waitAtMost(2 * SECOND, services.background.run('Revoking a consent', Promise.all(tries)));
}

export const revokeDue = (services: Services): Promise<void> =>
  workThroughDue(services, 'revocations', (row) => revoke(services, row));
