import { setTimeout as sleep } from 'node:timers/promises';

import { errorBody } from '../src/api';
import { serveBank } from '../src/bank';
import { CANCELLED, Consents, SIGNED, type Signing } from '../src/consents';
import { sampleAccounts } from '../src/loans';

export interface Fault {
  method?: string;
  /** A part of the path, such as `/v2/loans`. */
  path?: string;
  /** For ever unless given. */
  times?: number;
  delayMs?: number;
  status?: number;
  /** With `text`, the standard's error body. */
  code?: string;
  text?: string;
  body?: unknown;
  hang?: boolean;
  drop?: boolean;
}

export interface ScriptedLoan {
  number: string;
  balance?: number;
  rate?: number;
  /** Makes it a fixed loan. */
  bindingEnd?: string;
  /** Null leaves the field out. */
  monthlyAmortization?: number | null;
}

/** A loan as a bank lists it. */
export function accountFor(loan: ScriptedLoan): object {
  const { number, balance = 2_000_000, rate = 4, bindingEnd, monthlyAmortization = 3000 } = loan;
  const kronor = (amount: number) => ({ currency: 'SEK', amount: String(amount) });
  const period = bindingEnd ? { type: 'FIXD', toDateTime: `${bindingEnd}T23:59:59+01:00` } : { type: 'INDE' };
  return {
    resourceId: crypto.randomUUID(),
    other: { identification: number },
    currency: 'SEK',
    balances: [{ balanceType: 'closingBooked', balanceAmount: kronor(-balance) }],
    interest: [{ ...period, rate: [{ percentage: String(rate) }] }],
    ...(monthlyAmortization !== null && { monthlyAmortization: kronor(monthlyAmortization) }),
  };
}

/** The demo bank with a script, for tests. The script is function calls, so no request can reach it. */
export async function startScriptedBank({ now }: { now: () => number }) {
  const consents = new Consents(now);
  const requests: { method: string; path: string; headers: Record<string, unknown> }[] = [];
  let faults: Fault[] = [];
  let accounts: unknown;

  function takeFault(method: string, path: string): Fault | undefined {
    const fault = faults.find(
      (next) => next.times !== 0 && (next.method ?? method) === method && path.includes(next.path ?? ''),
    );
    if (fault?.times) fault.times -= 1;
    return fault;
  }

  const bank = await serveBank(
    consents,
    (consent) => accounts ?? sampleAccounts(consent, consents.today()),
    (app) =>
      app.addHook('onRequest', async ({ method, url, headers, socket }, reply) => {
        requests.push({ method, path: url.replace(/\?.*/, ''), headers });
        const { delayMs, status, code, text, body, hang, drop } = takeFault(method, url) ?? {};
        if (delayMs) await sleep(delayMs, undefined, { ref: false });
        if (drop) socket.destroy();
        if (hang || drop) return reply.hijack();
        if (status) return reply.code(status).send(code ? errorBody(code, text) : body);
      }),
  );

  /** Sets the status of the newest signing. */
  function setSigning(signing: Signing): void {
    const newest = consents.all().at(-1);
    if (!newest) throw new Error('No signing has been started.');
    consents.update(newest, { signing });
  }

  return {
    ...bank,
    requests,
    setSigning,
    sign: () => setSigning(SIGNED),
    cancel: () => setSigning(CANCELLED),
    setLoans: (loans: ScriptedLoan[]) => void (accounts = loans.map(accountFor)),
    /** Any value at all, sent as `accounts`. */
    setAccounts: (value: unknown) => void (accounts = value),
    fault: (fault: Fault) => void faults.push({ ...fault }),
    clearFaults: () => void (faults = []),
    /** The status of each consent that has not been revoked, oldest first. */
    consentStatuses: () => consents.all().map((consent) => consents.statusOf(consent)),
  };
}
