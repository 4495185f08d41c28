import { zodResolver } from '@hookform/resolvers/zod';
import type { Day, PartsText, PartsValues } from '@mortgage-review/core';
import { partFormSchema, partsFormSchema } from '@mortgage-review/core/schemas';
import { useMemo } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import { KEEP_TYPING } from '../forms';
import { isFromBank, type PartDraft } from './draft';

export type PartsForm = UseFormReturn<PartsText, unknown, PartsValues>;
export type PartsControl = Control<PartsText, unknown, PartsValues>;

interface Options {
  today: Day;
  drafts: readonly PartDraft[];
  /** The drafts that are checked and saved. The others keep their text, in case they come back. */
  kept?: readonly PartDraft[];
  home?: PartsText['home'];
}

/** A part's fields are named `parts.ID.field`. Fresh drafts fill only the fields that have not been typed in. */
export function usePartsForm({ today, drafts, kept = drafts, home }: Options): PartsForm {
  const resolver = useMemo(() => {
    const schemaOf = (draft: PartDraft) =>
      partFormSchema({ today, opened: draft.stored?.values, isFromBank: isFromBank(draft) });
    return zodResolver(partsFormSchema(Object.fromEntries(kept.map((draft) => [draft.id, schemaOf(draft)]))));
  }, [kept, today]);
  const parts = Object.fromEntries(drafts.map(({ id, text }) => [id, text]));
  return useForm({ resolver, values: { parts, home }, resetOptions: KEEP_TYPING });
}
