import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { pickBenchmark } from '@mortgage-review/core';

import { readCases } from '../../../packages/core/test/support/cases';
import { fieldsOf, startOverTime } from './support/calendar';

const CARD = ['rule', 'severity', 'amount', 'savingPerYear', 'points'];

/** The server would pass over a benchmark that no real group could have. */
const canOccur = ({ input: { benchmark, market } }) =>
  !benchmark || pickBenchmark({ date: '', bands: [], everyone: benchmark }, null, market);

async function storeBenchmark({ db }, quartiles) {
  const groups = JSON.stringify(quartiles ? { everyone: { households: 100, quartiles } } : {});
  await db.deleteFrom('benchmarks').execute();
  await db
    .insertInto('benchmarks')
    .values({ id: 'latest', build: randomUUID(), builtAt: 0, groups })
    .execute();
}

test("core's cases, typed on their dates and read on their day", async (t) => {
  const { api, setMarket, goTo } = await startOverTime(t);
  const cases = readCases('score').filter(canOccur);
  assert.ok(cases.length > 50);

  for (const { name, input, expected } of cases) {
    await t.test(name, async () => {
      const loans = input.loans.map((loan) => ({ ...loan, id: randomUUID() }));
      const user = await api.signIn(`${randomUUID()}@example.com`);
      await storeBenchmark(api, input.benchmark);

      const days = new Set(loans.flatMap(({ balanceDate, rateDate }) => [balanceDate, rateDate]));
      for (const day of [...days].sort()) {
        await goTo(day);
        const stated = loans
          .filter(({ balanceDate, rateDate }) => balanceDate >= day || rateDate >= day)
          .map(({ balance, rate, ...loan }) => ({
            ...loan,
            monthlyAmortization: loan.monthlyAmortization ?? 0,
            ...(loan.balanceDate >= day && { balance }),
            ...(loan.rateDate >= day && { rate }),
          }));
        await user.post('/check-in', { loans: stated, household: input.household });
      }
      // Only a bank can leave it unknown.
      for (const { id, monthlyAmortization } of loans)
        await api.db.updateTable('loans').set({ monthlyAmortization }).where('id', '=', id).execute();

      await goTo(input.today);
      const then = loans.map(({ rateDate, marketThen }) => [rateDate, { floating: marketThen }]);
      setMarket({ ...Object.fromEntries(then), [input.today]: input.market });
      const overview = await user.get('/overview');
      if (!expected) return assert.deepEqual([overview.score, overview.advice], [null, []]);

      const { advice, ...figures } = expected;
      overview.weightedRate = Number(overview.weightedRate.toFixed(6));
      assert.deepEqual(fieldsOf(overview, ...Object.keys(figures)), Object.values(figures));
      const cardsOf = (cards) => cards.map((card) => fieldsOf(card, ...CARD));
      assert.deepEqual(cardsOf(overview.advice), cardsOf(advice));
      assert.equal((await user.get('/scores'))[0].total, expected.score.total);
    });
  }
  assert.deepEqual(api.failures, []);
});
