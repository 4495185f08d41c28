import { BankError, type StartedSigning } from '../connector';
import type { Services } from '../../../base/services';

/** Stored sealed. */
export type Consent = Pick<StartedSigning, 'consentId' | 'statusLink'>;

/** One that was sealed under a lost key is as good as expired. */
export function openConsent({ secrets }: Services, link: { consent: string }): Consent {
  const consent = secrets.unseal<Consent>(link.consent);
  if (!consent) throw new BankError('reconnect');
  return consent;
}

export const consentIdOf = ({ secrets }: Services, link: { consent: string }): string | undefined =>
  secrets.unseal<Consent>(link.consent)?.consentId;
