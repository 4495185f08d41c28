import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { HOUR } from '../src/base/support/time';
import { startWithBank } from './support/bank';
import { aLoan } from './support/client';
import { dump } from './support/database';

const awkward = fc.oneof(
  fc.constantFrom(
    null,
    '',
    ' ',
    '\0',
    '\ud800',
    "'; --",
    'constructor',
    -0,
    -1,
    0.5,
    2 ** 31,
    1e308,
    true,
    [],
    {},
    '0000-00-00',
    '9999-12-31',
    'x'.repeat(5000),
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** A body that each route accepts. One of its fields is then spoilt, or the whole is replaced. */
const SOUND_BODIES = {
  'post /auth/code': { email: 'b@example.com' },
  'post /auth/verify': { email: 'b@example.com', code: '000000' },
  'post /auth/sign-out': { everywhere: false },
  'put /profile': {
    propertyValue: 3e6,
    monthlyIncome: 5e4,
    riskTolerance: 'low',
    pushToken: 'p',
    notifyRateChange: true,
  },
  'post /loans': aLoan({ rateType: 'fixed', bindingEnd: '2027-02-01', startDate: '2020-01-01' }),
  'put /loans/{id}': {
    lender: 'SEB',
    loanNumber: '9',
    balance: 1e6,
    rate: 3,
    rateType: 'fixed',
    bindingEnd: '2027-02-01',
    monthlyAmortization: 0,
  },
  'post /check-in': { loans: [aLoan()], remove: [randomUUID()], household: { borrowers: 2 } },
  'post /loans/{id}/duplicate': { sameAsLoanId: null },
  'put /advice/{id}': { dismissed: true },
  'post /switch-requests': { targetLender: 'Swedbank' },
  'put /switch-requests/{id}': { status: 'declined' },
  'post /connections': { bankCode: 'sbab', platform: 'web' },
  'post /notifications/read': { ids: [randomUUID()] },
  'post /feedback': { id: randomUUID(), text: 'Hej' },
};

function bodiesFor(sound) {
  const anything = fc.oneof(
    awkward.map((value) => JSON.stringify(value)),
    fc.string(),
  );
  if (!sound) return anything;
  const spoilt = fc
    .tuple(fc.constantFrom(...Object.keys(sound)), awkward)
    .map(([field, value]) => JSON.stringify({ ...sound, [field]: value }));
  return fc.oneof({ arbitrary: spoilt, weight: 4 }, { arbitrary: anything, weight: 1 });
}

test('no route answers bad input with a 5xx, and a refusal writes nothing', async (t) => {
  const { api, connect } = await startWithBank(t);
  // Wrong codes are meant to be counted.
  const stored = async () => ({
    ...(await dump(api.db)),
    sign_in_codes: null,
    sign_in_counters: null,
    sessions: null,
  });

  for (const [template, methods] of Object.entries((await api.guest.get('/openapi.json')).paths)) {
    for (const [method, { requestBody, parameters }] of Object.entries(methods)) {
      const path = template.slice('/api'.length);
      const sound = SOUND_BODIES[`${method} ${path}`];
      assert.equal(Boolean(sound), Boolean(requestBody), `${method} ${path} needs a sound body here`);

      api.advance(HOUR);
      const user = await api.signIn(`${randomUUID()}@example.com`);
      const ids = {
        loans: (await user.addLoan()).id,
        advice: 'rate.negotiate',
        'switch-requests': (await user.post('/switch-requests', { targetLender: 'Nordea' })).id,
        connections: await connect([{ number: '1' }], user),
      };
      const anId = fc.oneof(
        { arbitrary: fc.constant(ids[path.split('/')[1]] ?? randomUUID()), weight: 3 },
        { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
      );
      const client = user.with({ 'content-type': 'application/json' });

      let before = await stored();
      await fc.assert(
        fc.asyncProperty(anId.map(encodeURIComponent), bodiesFor(sound), async (id, body) => {
          const answer = await client.call(method, `${path.replace('{id}', id)}?before=${id}`, body);
          assert.ok(answer.status < 500, `${method} ${path}: ${api.failures}`);
          const after = await stored();
          if (answer.status >= 400) assert.deepEqual([after, typeof answer.body.message], [before, 'string']);
          before = after;
        }),
        { seed: 1, numRuns: sound ? 50 : parameters ? 15 : 3, endOnFailure: true },
      );
    }
  }
  assert.deepEqual(api.failures, []);
});
