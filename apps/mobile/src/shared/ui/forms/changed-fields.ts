import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/** Tells whether the user has typed in a field, even the same text again. `within` is a path such as `loans.0`. */
export const typedIn =
  <Values extends FieldValues, Parsed>(form: UseFormReturn<Values, unknown, Parsed>, within?: string) =>
  (field: string): boolean =>
    form.getFieldState((within ? `${within}.${field}` : field) as Path<Values>).isTouched;

/**
 * What a save sends. A field that was left alone stays out, so that the save undoes no change made elsewhere.
 * One that was typed in goes even if it equals `before`, which may be out of date.
 */
export const changedFields = <Fields extends object>(
  before: NoInfer<Fields>,
  after: Fields,
  wasTyped?: (field: string) => boolean,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => value !== before[field as keyof Fields] || wasTyped?.(field),
    ),
  ) as Partial<Fields>;
