import type { CheckIn, Household, PartsValues } from '@mortgage-review/core';

import { changedFields, typedIn } from '@/shared/ui/forms';
import { changeOf, type PartsForm, statementFor } from '@/shared/ui/part-form';

import type { Row } from './opening';

interface Screen {
  form: PartsForm;
  rows: readonly Row[];
  household: Household;
  /** Every typed part is stated as shown. Otherwise those that were left alone stay as they are. */
  confirms: boolean;
}

/** A row with no values has been removed. A new one too is named then, since a lost save may have stored it. */
export function requestOf(
  { parts, home }: PartsValues,
  { form, rows, household, confirms }: Screen,
): CheckIn {
  const fieldsOf = confirms ? statementFor : changeOf;
  const loans = rows.flatMap((row) => {
    const values = parts[row.id];
    const fields = values ? fieldsOf(row, values, typedIn(form, `parts.${row.id}`)) : {};
    return Object.keys(fields).length > 0 ? [{ id: row.id, ...fields }] : [];
  });
  return {
    loans,
    remove: rows.map(({ id }) => id).filter((id) => !parts[id]),
    household: home && changedFields(household, home, typedIn(form, 'home')),
  };
}

/** The form's name for a field that the server has refused. */
export const formFieldOf = (path: string, request: CheckIn | undefined): string =>
  path
    .replace(/^household\./, 'home.')
    .replace(/^loans\.(\d+)\./, (_, at: string) => `parts.${request?.loans[Number(at)]?.id}.`);
