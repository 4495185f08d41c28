import { setTimeout as sleep } from 'node:timers/promises';

import { unlessAccountGone, withUserLocked } from '../../users/queries';
import type { BankFailure, LoanReading } from '../connector';
import type { SigningRow } from '../../../base/database/tables';
import { workThroughDue } from '../../../base/jobs/claim';
import { changeMortgage } from '../../score/change-mortgage';
import type { Services } from '../../../base/services';
import { SECOND } from '../../../base/support/time';
import { storeLoans } from '../sync/store-loans';
import { fetchLoans, syncedState } from '../sync/sync';
import { openConsent } from './consent';
import { takePendingSigning } from './queries';
import { queueRevocations, revokeAtOnce } from './revocations';
import { failureOf, type Trouble } from './trouble';

const BETWEEN_ASKS = 2 * SECOND;
/** The app polls every two seconds too, so a poll that is this little early waits rather than lose its turn. */
const WORTH_WAITING = SECOND / 2;

/** These may well be over by the next poll, and the user may be signing meanwhile. */
const PASSING: BankFailure['kind'][] = ['timeout', 'unreachable', 'rate-limited'];

type Progress = { status: SigningRow['status']; trouble: Trouble | null } | { status: 'signed' };

const ENDINGS = {
  cancelled: { status: 'failed', trouble: { kind: 'cancelled' } },
  failed: { status: 'failed', trouble: { kind: 'not-signed' } },
  expired: { status: 'expired', trouble: { kind: 'too-late' } },
} as const;

/** Whether this caller may ask the bank now. Of those that try together, on any server, one may. */
async function takeTurn({ db, now }: Services, { id, askedAt, expiresAt }: SigningRow): Promise<boolean> {
  const wait = askedAt + BETWEEN_ASKS - now();
  if (wait > (now() < expiresAt ? WORTH_WAITING : BETWEEN_ASKS)) return false;
  if (wait > 0) await sleep(wait);
  const { numUpdatedRows } = await db
    .updateTable('signings')
    .set({ askedAt: Math.max(now(), askedAt + BETWEEN_ASKS) })
    .where('id', '=', id)
    .where('askedAt', '=', askedAt)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function askBank(services: Services, signing: SigningRow): Promise<Progress> {
  try {
    const connector = services.banks.connectorOf(signing);
    const { consentId, statusLink } = openConsent(services, signing);
    const progress = await connector.signingStatus(statusLink);
    if (progress !== 'pending' && progress !== 'signed') return ENDINGS[progress];
    const consent = progress === 'signed' ? await connector.consentStatus(consentId) : 'pending';
    if (consent === 'ended') return ENDINGS.failed;
    return consent === 'valid' ? { status: 'signed' } : { status: 'pending', trouble: null };
  } catch (error) {
    const trouble = failureOf(error);
    return { status: PASSING.includes(trouble.kind) ? 'pending' : 'failed', trouble };
  }
}

/** The attempt becomes the connection, in one transaction with its first sync. */
const complete = (
  services: Services,
  { id, userId, bankCode, method, sample, consent }: SigningRow,
  reading: LoanReading,
) =>
  changeMortgage(services, userId, 'bank', async (trx, mortgage) => {
    if (!(await takePendingSigning(trx, id))) return [];
    const replaced = await trx
      .deleteFrom('connections')
      .where('userId', '=', userId)
      .where('bankCode', '=', bankCode)
      .returningAll()
      .execute();
    await trx
      .updateTable('loans')
      .set({ connectionId: id })
      .where('userId', '=', userId)
      .where('bankCode', '=', bankCode)
      .execute();

    const link = { id, userId, bankCode, method, sample, consent };
    const stored = await storeLoans(trx, mortgage, link, reading, services.now());
    await trx
      .insertInto('connections')
      .values({ ...link, ...syncedState(stored, 0, services.now()) })
      .execute();
    // A bank may hand out the same consent again, and that one must live.
    const idOf = (sealed: string) => services.secrets.unseal<{ consentId: string }>(sealed)?.consentId;
    return queueRevocations(
      services,
      trx,
      replaced.filter((old) => idOf(old.consent) !== idOf(consent)),
    );
  });

const end = (
  services: Services,
  { id, userId }: SigningRow,
  status: SigningRow['status'],
  trouble: Trouble | null,
) =>
  withUserLocked(services.db, userId, async (trx) => {
    const ended = await trx
      .updateTable('signings')
      .set({ status, trouble: JSON.stringify(trouble), dueAt: null })
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .returningAll()
      .execute();
    return queueRevocations(services, trx, ended);
  });

/** Asks the bank how a pending signing is going, and stores how it ends. */
export async function followSigning(services: Services, signing: SigningRow, userIp?: string): Promise<void> {
  if (!(await takeTurn(services, signing))) return;
  const isLastAsk = services.now() >= signing.expiresAt;
  const progress = await askBank(services, signing);

  if (progress.status === 'signed') {
    const reading = await fetchLoans(services, signing, userIp);
    return revokeAtOnce(
      services,
      await ('kind' in reading
        ? end(services, signing, 'failed', reading)
        : complete(services, signing, reading)),
    );
  }
  if (progress.status !== 'pending')
    return revokeAtOnce(services, await end(services, signing, progress.status, progress.trouble));
  if (isLastAsk)
    return revokeAtOnce(
      services,
      await end(services, signing, 'expired', progress.trouble ?? ENDINGS.expired.trouble),
    );

  const trouble = progress.trouble && JSON.stringify(progress.trouble);
  if (trouble !== signing.trouble)
    await services.db
      .updateTable('signings')
      .set({ trouble })
      .where('id', '=', signing.id)
      .where('status', '=', 'pending')
      .execute();
}

/** For the signings that no one is polling when their time is up. */
export const endOverdueSignings = (services: Services): Promise<void> =>
  workThroughDue(services, 'signings', (signing) =>
    followSigning(services, signing).catch(unlessAccountGone),
  );
