import {
  applyPlan,
  type Language,
  type Loan,
  partsToday,
  type PartValues,
  type Plan,
  scoreOf,
  type Statement,
  statementOf,
  statementsAfter,
} from '@mortgage-review/core';

import type { Facts } from '@/shared/ui/forms/WithFacts';
import { isFromBank, type PartDraft, storedDraft, textOf } from '@/shared/ui/part-form';

const PLANNED_FIELDS = ['balance', 'rate', 'bindingEnd', 'monthlyAmortization'] as const;
export type PlannedField = (typeof PLANNED_FIELDS)[number];

/** What a plan does to a part. */
export type Planned =
  | { kind: 'changed'; fields: PlannedField[]; before: Statement; after: Statement }
  | { kind: 'split'; fromId: string }
  | { kind: 'paid' }
  | { kind: 'left-to-bank' };

export interface Row extends PartDraft {
  planned?: Planned;
}

/** What the screen opens on. */
export interface Opening {
  rows: Row[];
  /** The loans that their own payments have brought to 0. */
  paidOff: Loan[];
  /** The total now and once the plan is saved, when saving can make all of the plan true. */
  points?: { before: number; after: number };
}

function withPlan(
  draft: Required<PartDraft>,
  before: Statement,
  after: Statement | undefined,
  language: Language,
): Row {
  const fields = PLANNED_FIELDS.filter((field) => after?.[field] !== before[field]);
  if (fields.length === 0) return draft;
  const isBanks = isFromBank(draft);
  if (isBanks && fields.some((field) => field !== 'monthlyAmortization')) {
    const payment = after?.monthlyAmortization ?? null;
    const override = after && fields.includes('monthlyAmortization') ? { monthlyAmortization: payment } : {};
    const text = textOf({ ...draft.stored.values, ...override }, language);
    return { ...draft, text, planned: { kind: 'left-to-bank' } };
  }
  if (!after) return { ...draft, planned: { kind: 'paid' } };
  const values: PartValues = { ...draft.stored.values, ...after };
  return { ...draft, text: textOf(values, language), planned: { kind: 'changed', fields, before, after } };
}

/** Today's figures, with the plan made on them. `newId` must give the same id each time for a place in the list. */
export function openingOf(
  facts: Facts,
  plan: Plan,
  language: Language,
  newId: (at: number) => string,
): Opening {
  const { today, loans } = facts;
  const parts = partsToday(facts);
  const statements = statementsAfter(parts, plan, facts).parts;
  const rows: Row[] = [];
  const paidOff: Loan[] = [];

  for (const loan of loans) {
    const part = parts.find((candidate) => candidate.loan.id === loan.id);
    const after = statements.find(({ loanId, isNew }) => loanId === loan.id && !isNew)?.statement;
    if (!part) paidOff.push(loan);
    else
      rows.push(
        withPlan(storedDraft(loan, part, today, language), statementOf(part, today), after, language),
      );
  }

  const isTyped = (id: string) => loans.some((loan) => loan.id === id && loan.source === 'manual');
  const splitOff = statements.filter(({ loanId, isNew }) => isNew && isTyped(loanId));
  for (const [at, { loanId, statement }] of splitOff.entries()) {
    const text = textOf({ ...statement, loanNumber: null }, language);
    rows.push({ id: newId(at), text, planned: { kind: 'split', fromId: loanId } });
  }

  const kinds = rows.flatMap(({ planned }) => planned?.kind ?? []);
  if (kinds.length === 0 || kinds.includes('left-to-bank') || statements.length === 0)
    return { rows, paidOff };
  const [before, after] = [scoreOf(parts, facts), scoreOf(applyPlan(parts, plan, facts), facts)];
  return { rows, paidOff, points: { before: before.total, after: after.total } };
}
