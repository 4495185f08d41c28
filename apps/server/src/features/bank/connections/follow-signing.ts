import { setTimeout as sleep } from 'node:timers/promises';

import type { SigningRow } from '../../../base/database/tables';
import { workThroughDue } from '../../../base/jobs/claim';
import type { Services } from '../../../base/services';
import { SECOND } from '../../../base/support/time';
import { unlessAccountGone } from '../../users/queries';
import type { BankFailure } from '../connector';
import { openConsent } from './consent';
import { completeSigning, type Ending, endSigning } from './end-signing';
import { connectionTo } from './queries';
import { failureOf, type Trouble } from './trouble';

const BETWEEN_ASKS = 2 * SECOND;
/** The app polls every two seconds too, so a poll that is this little early waits rather than lose its turn. */
const WORTH_WAITING = SECOND / 2;

/** These may well be over by the next poll, and the user may be signing meanwhile. */
const PASSING: BankFailure['kind'][] = ['timeout', 'unreachable', 'rate-limited'];

type Progress = Ending | { status: 'pending'; trouble: Trouble | null } | { status: 'signed' };

const ENDINGS = {
  cancelled: { status: 'failed', trouble: { kind: 'cancelled' } },
  failed: { status: 'failed', trouble: { kind: 'not-signed' } },
  expired: { status: 'expired', trouble: { kind: 'too-late' } },
  'not-started': { status: 'expired', trouble: { kind: 'not-started' } },
} as const;

/** Whether this caller may ask the bank now. Of those that try together, on any server, one may. */
async function takeTurn(
  { db, now }: Services,
  { id, askedAt }: SigningRow,
  patience: number,
): Promise<boolean> {
  const wait = askedAt + BETWEEN_ASKS - now();
  if (wait > patience) return false;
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
    const progress = statusLink === null ? 'signed' : await connector.signingStatus(statusLink);
    if (progress !== 'pending' && progress !== 'signed') return ENDINGS[progress];
    const consent = progress === 'signed' ? await connector.consentStatus(consentId) : 'pending';
    if (consent === 'ended') return ENDINGS.failed;
    return consent === 'valid' ? { status: 'signed' } : { status: 'pending', trouble: null };
  } catch (error) {
    const trouble = failureOf(error);
    return PASSING.includes(trouble.kind) ? { status: 'pending', trouble } : { status: 'failed', trouble };
  }
}

/** Asks the bank how a pending signing is going, and stores how it ends. */
export async function followSigning(services: Services, signing: SigningRow, userIp?: string): Promise<void> {
  const isLastAsk = services.now() >= signing.expiresAt;
  if (!(await takeTurn(services, signing, isLastAsk ? BETWEEN_ASKS : WORTH_WAITING))) return;
  const progress = await askBank(services, signing);
  if (progress.status === 'signed') return completeSigning(services, signing, userIp);
  if (progress.status !== 'pending') return endSigning(services, signing, progress);
  if (isLastAsk)
    return endSigning(services, signing, {
      status: 'expired',
      trouble: progress.trouble ?? ENDINGS.expired.trouble,
    });

  const trouble = progress.trouble && JSON.stringify(progress.trouble);
  if (trouble !== signing.trouble)
    await services.db
      .updateTable('signings')
      .set({ trouble })
      .where('id', '=', signing.id)
      .where('status', '=', 'pending')
      .execute();
}

/** A bank may end the old consent once a new one is signed, so a reconnection that is signed goes through. */
export async function cancelSigning(services: Services, signing: SigningRow, userIp: string): Promise<void> {
  if (await connectionTo(services.db, signing.userId, signing.bankCode)) {
    await takeTurn(services, signing, BETWEEN_ASKS);
    if ((await askBank(services, signing)).status === 'signed')
      return completeSigning(services, signing, userIp);
  }
  return endSigning(services, signing, ENDINGS.cancelled);
}

/** For the signings that no one is polling when their time is up. */
export const endOverdueSignings = (services: Services): Promise<void> =>
  workThroughDue(services, 'signings', (signing) =>
    followSigning(services, signing).catch(unlessAccountGone),
  );
