import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { refusalOf, useFailureText } from '@/shared/lib/api';

export const SERVER_ERROR = 'server';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** Why the last attempt failed, unless a field shows that. */
  failure: string | undefined;
}

/** Checks the form and sends it, one attempt at a time. A failure leaves what was typed as it is. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<void>,
): Submission {
  const failureText = useFailureText();
  const [error, setError] = useState<unknown>();
  const underWay = useRef(false);

  function show(failed: unknown) {
    const refused = Object.entries(refusalOf(failed)?.fields ?? {}).filter(
      ([name]) => name in form.getValues(),
    );
    for (const [name, message] of refused) {
      form.setError(name as Path<Values>, { type: SERVER_ERROR, message }, { shouldFocus: true });
    }
    if (refused.length === 0) setError(failed);
  }

  async function submit() {
    if (underWay.current) return;
    underWay.current = true;
    setError(undefined);
    await form.handleSubmit((values) => send(values).catch(show))();
    underWay.current = false;
  }

  return { submit, busy: form.formState.isSubmitting, failure: error ? failureText(error) : undefined };
}
