import { parseAmount, type Plan, UNNAMED_LENDER } from '@mortgage-review/core';
import { monthlyPaymentIn } from '@mortgage-review/core/schemas';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { useLanguage } from '@/shared/lib/i18n';
import { amountText, homeText } from '@/shared/ui/forms/field-text';
import type { Facts } from '@/shared/ui/forms/WithFacts';
import { isFromBank, newDraft, usePartsForm } from '@/shared/ui/part-form';

import { openingOf, type Row } from './opening';

/** Where a removed part's amortization went, once the user has moved it. */
export interface Removal {
  movedTo?: { id: string; amount: number };
}

export type RowActions = ReturnType<typeof useRows>['actions'];

const AS_TYPED = { shouldDirty: true, shouldTouch: true };

const blankPart = (lender: string | undefined) =>
  newDraft(randomUUID(), { lender: lender || UNNAMED_LENDER });

/** Gives the same random id each time for the same number, so that a repeated save adds no part twice. */
function lastingIds() {
  const ids: string[] = [];
  return (at: number) => (ids[at] ??= randomUUID());
}

interface Start {
  plan: Plan;
  /** Opens with an empty part after the stored ones. */
  adds: boolean;
  lender: string | undefined;
}

/** The parts on the screen and their form, with the ways to add, split and remove one. */
export function useRows(facts: Facts, { plan, adds, lender }: Start) {
  const language = useLanguage();
  const [newId] = useState(lastingIds);
  const opening = useMemo(() => openingOf(facts, plan, language, newId), [facts, plan, language, newId]);
  const [added, setAdded] = useState<Row[]>(() => {
    if (!adds && opening.rows.length > 0) return [];
    return [blankPart(lender?.trim() || facts.loans.findLast(({ sample }) => !sample)?.lender)];
  });
  const [removals, setRemovals] = useState<Record<string, Removal | undefined>>({});
  const [splittingId, setSplittingId] = useState<string>();

  const rows = useMemo(() => [...opening.rows, ...added], [opening, added]);
  const kept = useMemo(
    () => rows.filter(({ id, planned }) => !removals[id] && planned?.kind !== 'paid'),
    [rows, removals],
  );
  const form = usePartsForm({ today: facts.today, drafts: rows, kept, home: homeText(facts.household) });
  const { getValues, setValue } = form;

  const actions = useMemo(() => {
    const paymentOf = (id: string) => monthlyPaymentIn(getValues(`parts.${id}`)) ?? 0;
    const setRemoval = (id: string, removal?: Removal) => setRemovals((all) => ({ ...all, [id]: removal }));

    function changePayment(id: string, by: number) {
      setValue(`parts.${id}.monthlyAmortization`, amountText(Math.max(0, paymentOf(id) + by)), AS_TYPED);
      setValue(`parts.${id}.period`, 'month', AS_TYPED);
    }

    return {
      add() {
        const last = kept.findLast((row) => !row.stored?.loan.sample);
        const part = blankPart(last && getValues(`parts.${last.id}.lender`));
        setAdded((before) => [...before, part]);
      },
      askToSplit: setSplittingId,
      /** The new part has the same terms. The name, the number and the amortization stay behind. */
      split(id: string, amount: number) {
        setSplittingId(undefined);
        const text = getValues(`parts.${id}`);
        const own = { name: '', loanNumber: '', monthlyAmortization: '0', balance: amountText(amount) };
        const part = newDraft(randomUUID(), { ...text, ...own });
        setValue(`parts.${id}.balance`, amountText((parseAmount(text.balance) ?? 0) - amount), AS_TYPED);
        setAdded((before) => [...before, part]);
      },
      remove: (id: string) => setRemoval(id, {}),
      movePayment(id: string, heirId: string) {
        const amount = paymentOf(id);
        changePayment(heirId, amount);
        setRemoval(id, { movedTo: { id: heirId, amount } });
      },
      restore(id: string, { movedTo }: Removal) {
        if (movedTo) changePayment(movedTo.id, -movedTo.amount);
        setRemoval(id, undefined);
      },
    };
  }, [getValues, setValue, kept]);

  const heir = kept.find((row) => !isFromBank(row));
  const splitting = kept.find(({ id }) => id === splittingId);
  return { ...opening, rows, kept, splitting, removals, heir, form, actions };
}
