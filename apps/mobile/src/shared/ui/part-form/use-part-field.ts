import type { PartText } from '@mortgage-review/core';
import { useController } from 'react-hook-form';

import type { PartDraft } from './draft';
import { usePartTexts } from './texts';
import type { PartsControl } from './use-parts-form';

export interface PartProps {
  control: PartsControl;
  draft: PartDraft;
  /** The field that starts with the caret. */
  focus?: string;
  /** What the keyboard's Enter does. */
  onSubmit?: () => void;
}

/** Gives a function that makes the props of one of the part's text fields. */
export function useTextFields({ control, draft, focus, onSubmit }: PartProps) {
  const t = usePartTexts();
  return (field: Exclude<keyof PartText, 'rateType' | 'period' | 'lender'>) => ({
    control,
    name: `parts.${draft.id}.${field}` as const,
    label: t(`field.${field}`),
    autoFocus: focus === field,
    onSubmitEditing: onSubmit,
  });
}

/** Binds a choice to one of the part's fields. A pick counts as typing, so that it is always saved. */
export function useChoice<Field extends 'rateType' | 'period'>({ control, draft }: PartProps, name: Field) {
  const { field } = useController({ control, name: `parts.${draft.id}.${name as 'rateType' | 'period'}` });
  return {
    value: field.value as PartText[Field],
    onChange(value: PartText[Field]) {
      field.onChange(value);
      field.onBlur();
    },
  };
}
