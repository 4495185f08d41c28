import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

let loanNumber = 0;

export const aLoan = (fields = {}) => ({
  id: randomUUID(),
  lender: 'SBAB',
  loanNumber: `T-${(loanNumber += 1)}`,
  balance: 2_000_000,
  rate: 4,
  rateType: 'floating',
  monthlyAmortization: 3000,
  ...fields,
});

/** `call` gives any answer. The verbs insist on success and give the body. */
export function clientOf(send, token?, headers = {}) {
  const call = (method, path, body?) =>
    send(method, `/api${path}`, body, { ...(token && { authorization: `Bearer ${token}` }), ...headers });
  const succeed = (method) => async (path, body?) => {
    const answer = await call(method, path, body);
    assert.ok(answer.status < 300, `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  return {
    token,
    call,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    delete: succeed('DELETE'),
    addLoan: (fields?) => succeed('POST')('/loans', aLoan(fields)),
    with: (more) => clientOf(send, token, { ...headers, ...more }),
  };
}

export function assertRefused(answer, status, code?) {
  assert.equal(answer.status, status, JSON.stringify(answer.body));
  assert.match(answer.body.message, /\S+ \S+/);
  if (code) assert.equal(answer.body.code, code);
}

export const SWEDISH = { 'accept-language': 'sv-SE,sv;q=0.9,en;q=0.8' };
