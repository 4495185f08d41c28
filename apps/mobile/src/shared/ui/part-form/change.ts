import { generatedLoanNumber, LOAN_FIELDS, type LoanChange, type PartValues } from '@mortgage-review/core';

import { changedFields } from '../forms';
import { isFromBank, type PartDraft } from './draft';

type WasTyped = (field: string) => boolean;

/** The fields that together give a part's rate. */
const TERMS = ['rate', 'rateType', 'bindingEnd', 'discount', 'discountEnd'] as const;

function toSend(draft: PartDraft, { loanNumber, ...fields }: Partial<PartValues>): LoanChange {
  const change =
    loanNumber === undefined
      ? fields
      : { ...fields, loanNumber: loanNumber ?? generatedLoanNumber(draft.id) };
  if (!isFromBank(draft)) return change;
  return Object.fromEntries(
    Object.entries(change).filter(([field]) => LOAN_FIELDS[field as keyof PartValues].owner !== 'bank'),
  );
}

/** Only what the user changed, so that a new name turns no estimate into a stated figure. */
export function changeOf(draft: PartDraft, values: PartValues, wasTyped: WasTyped): LoanChange {
  if (!draft.stored) return toSend(draft, values);
  const { loan, part, values: opened } = draft.stored;
  const change = changedFields(opened, values, wasTyped);
  if (!TERMS.some((field) => field in change)) return toSend(draft, change);

  // New terms were given beside the rate that was shown, so that is stated, and what has ended is cleared.
  const outdated = TERMS.filter(
    (field) => values[field] !== loan[field] || (field === 'rate' && part.estimate),
  );
  return toSend(draft, { ...change, ...Object.fromEntries(outdated.map((field) => [field, values[field]])) });
}

/** States every figure of a typed part as it is shown. An amortization that is partly unknown must stay so. */
export function statementFor(draft: PartDraft, values: PartValues, wasTyped: WasTyped): LoanChange {
  const change = changeOf(draft, values, wasTyped);
  if (isFromBank(draft)) return change;
  const { monthlyAmortization: _sentOnlyIfChanged, ...stated } = values;
  return { ...toSend(draft, stated), ...change };
}
