import {
  type BankConnection,
  type Comparison,
  type Loan,
  type LoanDetail,
  type Overview,
  pickBenchmark,
  type Rates,
  reviewMortgage,
  type ServerInfo,
  stockholmDay,
} from '@mortgage-review/core';

import type { Answers } from '../../api';

const NEW_HOUSEHOLD_FIELDS = { borrowers: null, basisValue: null, basisDebt: null, basisDate: null };

const dayOf = (instant: string) => stockholmDay(Date.parse(instant));

/** Dates a loan as the server's upgrade does, as far as the other answers allow. */
function datedLoan(loan: Loan, { market, marketDates }: Overview, answers: Answers): Loan {
  const connections = answers.getConnections?.data as BankConnection[] | undefined;
  const syncedAt = connections?.find(({ id }) => id === loan.connectionId)?.lastSyncAt;
  const [newest] = (answers[`getLoan:"${loan.id}"`]?.data as LoanDetail | undefined)?.rateHistory ?? [];
  const rateDate = dayOf(syncedAt ?? (newest?.rate === loan.rate ? newest.observedAt : loan.updatedAt));
  return {
    ...loan,
    name: null,
    discount: null,
    discountEnd: null,
    balanceDate: dayOf(syncedAt ?? loan.updatedAt),
    rateDate,
    marketThen: rateDate >= marketDates.floating ? market.floating : null,
    balanceToday: loan.balance,
    rateToday: loan.rate,
  };
}

function upgradedOverview(old: Overview, answers: Answers): Overview {
  const household = { ...old.household, ...NEW_HOUSEHOLD_FIELDS };
  const loans = old.loans.map((loan) => datedLoan(loan, old, answers));
  const benchmark = pickBenchmark(old.peerRates, household.propertyValue, old.market);
  const review = reviewMortgage({ ...old, household, loans, benchmark });

  // A hidden card stays hidden, though its situation is spelled anew. With no basis, the minimum became the target.
  const advice = old.advice.map((card) => {
    const rule = card.rule === 'amortization.below-minimum' ? 'amortization.below-target' : card.rule;
    const { situation } = review?.advice.find((now) => now.rule === rule) ?? card;
    return { ...card, id: rule, rule, situation };
  });
  const { monthlyCostAfterTax = 0, together = null } = review ?? {};
  return { ...old, household, loans, advice, monthlyCostAfterTax, together };
}

/** Release 0.1.0's answers in the shapes of 0.2.0. One that cannot be made true is left for the next fetch. */
export function answersOfVersion2(old: Answers): Answers {
  const answers = { ...old };

  function upgrade<Data>(key: string, change: (data: Data, receivedAt: number) => unknown, derived = false) {
    const answer = old[key];
    const data = answer && change(answer.data as Data, answer.receivedAt);
    if (answer && data) answers[key] = { ...answer, data, derived };
    else delete answers[key];
  }

  upgrade<Overview>('getOverview', (overview) => upgradedOverview(overview, old));
  const { loans = [], weightedRate = null } = (answers.getOverview?.data as Overview | undefined) ?? {};

  for (const key of Object.keys(old).filter((name) => name.startsWith('getLoan:'))) {
    upgrade<LoanDetail>(
      key,
      ({ id, rateHistory }) => {
        const loan = loans.find((open) => open.id === id);
        return loan && { ...loan, rateHistory };
      },
      true,
    );
  }
  upgrade<Comparison>(
    'getComparison',
    (comparison, receivedAt) => {
      const holds = loans.every(({ updatedAt }) => Date.parse(updatedAt) <= receivedAt);
      return (
        holds && (comparison.enough ? weightedRate !== null && { ...comparison, weightedRate } : comparison)
      );
    },
    true,
  );
  upgrade<object[]>('getScores', (scores) => scores.map((score) => ({ ...score, rules: 1 })), true);
  upgrade<object[]>('getAlerts', (alerts) => alerts.map((alert) => ({ ...alert, estimated: false })));
  upgrade<object>('getProfile', (user) => ({ ...user, ...NEW_HOUSEHOLD_FIELDS, notifyByMail: true }));
  upgrade<BankConnection[]>('getConnections', (connections) =>
    connections.filter(({ lastSyncAt }) => lastSyncAt),
  );
  // Only a server that prints its codes is known to mail no one.
  upgrade<ServerInfo>(
    'getInfo',
    (info) => info.codeIsPrinted && { ...info, sendsMail: false, hasTeam: false, operatorContact: null },
  );
  upgrade<Rates>(
    'getRates',
    ({ offers }) =>
      offers.length > 0 && offers.map(({ lender, rate, date }) => ({ lender, rate, date, term: 'floating' })),
  );

  const { getRates: getAverages, ...others } = answers;
  return { ...others, ...(getAverages && { getAverages }) };
}
