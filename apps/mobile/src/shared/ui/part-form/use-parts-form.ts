import { zodResolver } from '@hookform/resolvers/zod';
import type { Day, PartsText, PartsValues } from '@mortgage-review/core';
import { partFormSchema, partsFormSchema } from '@mortgage-review/core/schemas';
import { useMemo } from 'react';
import { type Control, type Resolver, useForm, type UseFormReturn } from 'react-hook-form';

import { KEEP_TYPING } from '../forms';
import { isFromBank, type PartDraft } from './draft';

export type PartsForm = UseFormReturn<PartsText, unknown, PartsValues>;
export type PartsControl = Control<PartsText, unknown, PartsValues>;
type PartsResolver = Resolver<PartsText, unknown, PartsValues>;

interface Options {
  today: Day;
  drafts: readonly PartDraft[];
  /** The drafts that are checked and saved. The others keep their text, in case they come back. */
  kept?: readonly PartDraft[];
  home?: PartsText['home'];
}

/** A part's fields are named `parts.ID.field`. Fresh drafts fill only the fields that have not been typed in. */
export function usePartsForm({ today, drafts, kept = drafts, home }: Options): PartsForm {
  const resolver = useMemo((): PartsResolver => {
    const schemaOf = (draft: PartDraft) =>
      partFormSchema({ today, opened: draft.stored?.values, isFromBank: isFromBank(draft) });
    const build = () =>
      zodResolver(partsFormSchema(Object.fromEntries(kept.map((draft) => [draft.id, schemaOf(draft)]))));
    // Built at the first check, so that the form opens without a schema for every part.
    let built: PartsResolver | undefined;
    return (...input) => (built ??= build())(...input);
  }, [kept, today]);
  const parts = Object.fromEntries(drafts.map(({ id, text }) => [id, text]));
  return useForm({ resolver, values: { parts, home }, resetOptions: KEEP_TYPING });
}
