import { fromThousandths, sumOf } from '../arithmetic';
import type { LoanFields } from '../facts';
import type { Day } from '../types';
import { discountUntil, type Part } from './part';
import { applyPlan, type Plan } from './steps';

/** A part's figures as one would state them. Storing them that day changes none of its figures. */
export type Statement = Omit<LoanFields, 'loanNumber' | 'startDate'>;

export function statementOf(part: Part, today: Day): Statement {
  const { loan, fixedUntil, payment } = part;
  const discountEnd = discountUntil(part, today);
  return {
    lender: loan.lender,
    name: loan.name,
    balance: part.balance,
    rate: fromThousandths(part.rate),
    rateType: fixedUntil ? 'fixed' : 'floating',
    bindingEnd: fixedUntil,
    monthlyAmortization: part.paymentUnknown && payment === 0 ? null : payment,
    discount: discountEnd ? loan.discount : null,
    discountEnd,
  };
}

/** A form takes no payment above its part's balance, so the surplus moves to parts that have room for it. */
function withPaymentsThatFit(parts: readonly Part[]): Part[] {
  let surplus = sumOf(parts, ({ payment, balance }) => Math.max(0, payment - balance));
  return parts.map((part) => {
    const payment = Math.min(part.balance, part.payment + surplus);
    surplus -= Math.max(0, payment - part.payment);
    return { ...part, payment };
  });
}

export interface PlannedStatements {
  /** In list order. A part that a step split off is new, and `loanId` is the loan that it came from. */
  parts: { loanId: string; isNew: boolean; statement: Statement }[];
  /** The loans that the plan pays off. */
  remove: string[];
}

/** What to store once the bank has agreed to a plan. */
export function statementsAfter(
  parts: readonly Part[],
  plan: Plan,
  prices: Parameters<typeof applyPlan>[2],
): PlannedStatements {
  const planned = applyPlan(parts, plan, prices);
  const after = planned === parts ? parts : withPaymentsThatFit(planned);
  const firstOf = (id: string) => after.find(({ loan }) => loan.id === id);
  return {
    parts: after.map((part) => {
      const isNew = firstOf(part.loan.id) !== part;
      const statement = statementOf(part, prices.today);
      return { loanId: part.loan.id, isNew, statement: isNew ? { ...statement, name: null } : statement };
    }),
    remove: parts.map(({ loan }) => loan.id).filter((id) => !firstOf(id)),
  };
}
