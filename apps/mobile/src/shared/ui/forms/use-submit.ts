import { useRef, useState } from 'react';
import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import { refusalOf, useFailureText } from '@/shared/lib/api';

export const SERVER_ERROR = 'server';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** Why the last attempt failed, unless a field shows that. */
  failure: string | undefined;
}

interface Options {
  /** The form's name for a dotted path in the request, where the two differ. */
  fieldFor?: (path: string) => string;
}

/** Checks the form and sends it, one attempt at a time. A failure leaves what was typed as it is. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<void>,
  { fieldFor = (path) => path }: Options = {},
): Submission {
  const failureText = useFailureText();
  const [failure, setFailure] = useState<string>();
  const underWay = useRef(false);

  const isOnScreen = (name: string) => get(form.control._fields, `${name}._f.mount`) === true;

  function show(error: unknown) {
    const refused = Object.entries(refusalOf(error)?.fields ?? {}).map(([path, message]) => ({
      name: fieldFor(path) as Path<Values>,
      message,
    }));
    const inForm = refused.filter(({ name }) => form.getValues(name) !== undefined);
    for (const { name, message } of inForm.reverse())
      form.setError(name, { type: SERVER_ERROR, message }, { shouldFocus: true });

    const unseen = refused.find(({ name }) => !isOnScreen(name));
    setFailure(refused.length === 0 ? failureText(error) : unseen?.message);
  }

  async function submit() {
    if (underWay.current) return;
    underWay.current = true;
    setFailure(undefined);
    await form.handleSubmit((values) => send(values).catch(show))();
    underWay.current = false;
  }

  return { submit, busy: form.formState.isSubmitting, failure };
}
