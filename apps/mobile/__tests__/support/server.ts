import { randomUUID } from 'node:crypto';

export const SERVER_URL = process.env.STAND_IN_URLS.split(' ')[Number(process.env.JEST_WORKER_ID) - 1];

/** When every test begins, on the phone and on the server. */
export const START = '2027-01-06T09:00:00Z';

async function send(method: string, path: string, body?: unknown, token?: string) {
  const response = await globalThis.nodeNetworking.fetch(SERVER_URL + path, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Steers the stand-in API. The names are in apps/server/test/stand-in. */
export const control = (name: string, body: object = {}) => send('POST', `/control/${name}`, body);

/** A user on the server, and the API as that user. */
export async function createUser(email = 'a@example.com') {
  const { token } = await control('sign-in', { email });
  const call = (method: string, path: string, body?: unknown) => send(method, `/api${path}`, body, token);
  let loans = 0;
  return {
    email,
    token,
    call,
    setProfile: (change: object) => call('PUT', '/profile', change),
    addLoan: (fields: object = {}) =>
      call('POST', '/loans', {
        id: randomUUID(),
        lender: 'SBAB',
        loanNumber: `4471 000${++loans}`,
        balance: 2_000_000,
        rate: 4,
        rateType: 'floating',
        bindingEnd: null,
        monthlyAmortization: 3000,
        ...fields,
      }),
  };
}

/** Moves the phone's clock and the server's. Timers keep running in real time. */
export async function setClock(instant: string | number) {
  jest.setSystemTime(new Date(instant));
  await control('clock', { now: new Date(instant).toISOString() });
}
