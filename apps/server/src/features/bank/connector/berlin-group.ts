import { daysAfter } from '@mortgage-review/core';
import * as z from 'zod';

import { type BankConnector, BankError, type SigningProgress, type StartedSigning } from './connector';
import { type Call, sameOrigin, send } from './http';
import { errorIn } from './read-error';
import { readLoans } from './read-loans';

const CONSENTS = 'v2/consents/account-access';
const LOANS = 'v2/loans?withBalance=true';
const CONSENT_DAYS = 180;
const DEFAULT_TIMEOUT_MS = 10_000;

const link = z.object({ href: z.string().min(1).max(4096) });

const authorisationSchema = z.object({
  _links: z.object({
    startAuthorisation: link.nullish(),
    scaStatus: link.nullish(),
    scaRedirect: link.nullish(),
  }),
  challengeData: z.object({ data: z.array(z.string().max(512)).nullish() }).nullish(),
});

/** A bank may start the authorisation with the consent, and then answers for both at once. */
const consentSchema = authorisationSchema.extend({
  // It travels in a header and in a path.
  consentId: z.string().regex(/^(?!\.+$)[ -~]{1,512}$/),
});

const scaStatusSchema = z.object({ scaStatus: z.string(), bankIdHintCode: z.string().catch('') });
const consentStatusSchema = z.object({ consentStatus: z.string() });
const accountsSchema = z.object({ accounts: z.array(z.unknown()) });

const FAILURE_HINTS = new Map<string, SigningProgress>([
  ['expiredTransaction', 'expired'],
  ['startFailed', 'not-started'],
  ['userCancel', 'cancelled'],
]);

const ENDED_CONSENTS = ['rejected', 'revokedByPsu', 'expired', 'terminatedByTpp', 'replacedByTpp'];

/** Only the user opens it, so it may be on any https host. */
function loginPageAt(href: string, from: URL): string {
  const page = URL.parse(href, from.href);
  return (page?.protocol === 'https:' ? page : sameOrigin(href, from)).href;
}

/** A client for Berlin Group openFinance v2. `bankUrl` is what comes before `/v2`. */
export function connectorFor(bankUrl: string, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}): BankConnector {
  const base = new URL(bankUrl);
  base.pathname = base.pathname.replace(/\/*$/, '/');

  const at = (path: string) => new URL(path, base);
  const consentAt = (consentId: string, tail = '') =>
    at(`${CONSENTS}/${encodeURIComponent(consentId)}${tail}`);

  /** Banks behind a base path often leave it out of their links, and mean it all the same. */
  const linked = (href: string, from: URL) =>
    /^\/?v2\/consents\//.test(href) ? at(href.replace(/^\//, '')) : sameOrigin(href, from);

  async function ask<Body>(call: Call, schema: z.ZodType<Body>): Promise<{ body: Body; from: URL }> {
    const answer = await send(call, timeoutMs);
    const error = errorIn(answer);
    if (error) throw error;
    const { success, data } = schema.safeParse(answer.body);
    if (!success) throw new BankError('nonsense');
    return { body: data, from: answer.url };
  }

  return {
    async startSigning({ method, today, userIp, returnUrl, renews }): Promise<StartedSigning> {
      const headers = {
        'PSU-IP-Address': plainAddress(userIp),
        'Client-SCA-Approach-Preference': method === 'login' ? 'redirect' : 'decoupled',
        ...(method === 'login' && { 'Client-Redirect-URI': returnUrl }),
      };
      const terms = {
        access: { loans: [{ rights: ['accountDetails', 'balances'] }] },
        consentType: 'aspspManaged',
        recurringIndicator: true,
        validTo: daysAfter(today, CONSENT_DAYS),
        frequencyPerDay: 4,
      };
      const consent = await ask(
        {
          method: 'POST',
          url: at(CONSENTS),
          headers: { ...headers, ...(renews && { 'Consent-ID': renews }) },
          body: terms,
        },
        consentSchema,
      );
      const start = consent.body._links.startAuthorisation;
      const { body, from } = start
        ? await ask({ method: 'POST', url: linked(start.href, consent.from), headers }, authorisationSchema)
        : consent;

      const status = body._links.scaStatus && linked(body._links.scaStatus.href, from);
      // Kept without its origin, so that it still works if the bank's address changes.
      const statusLink = status ? status.pathname + status.search : null;
      const started = { consentId: consent.body.consentId, statusLink };
      const autostartToken = body.challengeData?.data?.[0];
      const page = body._links.scaRedirect?.href;
      // The method is only our preference: the bank decides.
      if (page && (method === 'login' || !autostartToken))
        return { ...started, entry: { loginPage: loginPageAt(page, from) } };
      if (autostartToken) return { ...started, entry: { autostartToken } };
      throw new BankError('nonsense');
    },

    async signingStatus(statusLink) {
      const url = sameOrigin(base.origin + statusLink, base);
      const { scaStatus, bankIdHintCode } = (await ask({ method: 'GET', url }, scaStatusSchema)).body;
      if (scaStatus === 'finalised' || scaStatus === 'exempted') return 'signed';
      return scaStatus === 'failed' ? (FAILURE_HINTS.get(bankIdHintCode) ?? 'failed') : 'pending';
    },

    async consentStatus(consentId) {
      const url = consentAt(consentId, '/status');
      const { consentStatus } = (await ask({ method: 'GET', url }, consentStatusSchema)).body;
      if (consentStatus === 'valid') return 'valid';
      return ENDED_CONSENTS.includes(consentStatus) ? 'ended' : 'pending';
    },

    async listLoans(consentId, { today, userIp }) {
      const headers = { 'Consent-ID': consentId, ...(userIp && { 'PSU-IP-Address': plainAddress(userIp) }) };
      const { body } = await ask({ method: 'GET', url: at(LOANS), headers }, accountsSchema);
      return readLoans(body.accounts, today);
    },

    async revoke(consentId) {
      const answer = await send({ method: 'DELETE', url: consentAt(consentId) }, timeoutMs);
      const error = errorIn(answer);
      const isGone = answer.status === 404 || answer.status === 410 || error?.failure.kind === 'reconnect';
      if (error && !isGone) throw error;
    },
  };
}

/** A socket that takes both IP versions reports an IPv4 client in IPv6 form. */
const plainAddress = (ip: string) => ip.replace(/^::ffff:(?=\d+\.)/i, '');
