import type { AdviceCard } from '@mortgage-review/core';

import type { ActionName } from './texts';

export interface Action {
  name: ActionName;
  /** Null for the message to the bank, which opens in a sheet. */
  href: string | null;
}

const otherLenders: Action = { name: 'otherLenders', href: '/switch' };
const rateDecision: Action = { name: 'rateDecision', href: '/rate-decision' };
const editHousehold = (name: ActionName, field: string): Action => ({
  name,
  href: `/household?focus=${field}`,
});

/** What can be done about a card, the main action first. */
export function actionsOf({ rule, category, loanIds }: AdviceCard): [Action, ...Action[]] {
  const tryIt: Action = { name: 'tryIt', href: `/what-if?card=${rule}` };
  const editLoan = (name: ActionName, field: string): Action => ({
    name,
    href: `/loans/${loanIds[0]}/edit?focus=${field}`,
  });

  switch (rule) {
    case 'rate.update':
      return [editLoan('updateRate', 'rate')];
    case 'amortization.unknown':
      return [editLoan('addAmortization', 'monthlyAmortization')];
    case 'debt.check-value':
      return [editHousehold('checkValue', 'propertyValue')];
    case 'debt.value-missing':
      return [editHousehold('addValue', 'propertyValue')];
    case 'amortization.income-missing':
      return [editHousehold('addIncome', 'monthlyIncome')];
    case 'rate.negotiate':
      return [{ name: 'whatToSay', href: null }, otherLenders, tryIt];
    case 'duration.binding-ends':
      return [rateDecision, tryIt];
    case 'duration.fix-more':
      return [tryIt, rateDecision];
    case 'duration.float-more':
      return [rateDecision];
    case 'amortization.below-minimum':
    case 'amortization.below-target':
    case 'amortization.none':
    case 'amortization.faster':
    case 'debt.next-step':
      return [tryIt];
    case 'rate.locked':
    case 'rate.fine':
    case 'duration.fine':
    case 'debt.fine':
      return [{ name: 'seeWhy', href: `/score/${category}` }];
  }
}
