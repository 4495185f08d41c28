import type { AdviceCard } from '@mortgage-review/core';
import type { Href } from 'expo-router';

import { linkWithPlan } from '@/shared/lib/review';

import type { ActionName } from './texts';

export interface Action {
  name: ActionName;
  /** Null for the letters, which open in a sheet. */
  href: Href | null;
}

const BUTTONS_ON_A_CARD = 2;

const writeToBank: Action = { name: 'writeToBank', href: null };
const switchLender: Action = { name: 'switchLender', href: '/switch' };
const rateDecision: Action = { name: 'rateDecision', href: '/rate-decision' };
const overTime: Action = { name: 'overTime', href: '/over-time' };

/** What can be done about a card, the most useful first. */
function actionsFor({ rule, plan, loanIds }: AdviceCard): Action[] {
  const tryIt: Action[] = plan ? [{ name: 'tryIt', href: linkWithPlan('/what-if', plan) }] : [];
  switch (rule) {
    case 'rate.update':
      return [{ name: 'checkFigures', href: '/check-in' }];
    case 'amortization.unknown':
      return [{ name: 'addAmortization', href: `/loans/${loanIds[0]}/edit?focus=monthlyAmortization` }];
    case 'debt.check-value':
      return [{ name: 'checkValue', href: '/household?focus=propertyValue' }];
    case 'debt.value-missing':
      return [{ name: 'addValue', href: '/household?focus=propertyValue' }];
    case 'amortization.income-missing':
      return [{ name: 'addIncome', href: '/household?focus=monthlyIncome' }];
    case 'rate.negotiate':
      return [writeToBank, ...tryIt, switchLender];
    case 'rate.discount-ends':
      return [writeToBank, switchLender, overTime];
    case 'duration.binding-ends':
      return [rateDecision, writeToBank, switchLender, overTime];
    case 'duration.fix-more':
      return [...tryIt, rateDecision];
    case 'amortization.revalue':
      return [{ name: 'seeRequirement', href: '/score/amortization' }];
    case 'debt.next-step':
      return plan ? tryIt : [overTime];
    case 'duration.float-more':
      return [overTime];
    case 'amortization.below-minimum':
    case 'amortization.below-target':
    case 'amortization.none':
    case 'amortization.faster':
      return tryIt;
    case 'rate.locked':
    case 'rate.fine':
    case 'duration.fine':
    case 'debt.fine':
      return [];
  }
}

/** The card's own buttons, and those that lie with its details. */
export function actionsOf(card: AdviceCard): { onCard: Action[]; inDetails: Action[] } {
  const actions = actionsFor(card);
  const fillIn: Action[] = card.plan ? [{ name: 'fillIn', href: linkWithPlan('/check-in', card.plan) }] : [];
  return {
    onCard: actions.slice(0, BUTTONS_ON_A_CARD),
    inDetails: [...fillIn, ...actions.slice(BUTTONS_ON_A_CARD)],
  };
}
