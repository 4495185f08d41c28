import { describeProblem } from '@mortgage-review/core';
import { useState } from 'react';
import { type Control, type FieldError, type FieldValues, type Path, useController } from 'react-hook-form';

import { useLanguage } from '@/shared/lib/i18n';

import { TextField, type TextFieldProps } from '../components/TextField';
import { type Arrange, groupThousands, hyphenateDay } from './masks';
import { SERVER_ERROR } from './use-submit';

/** A schema names its problem, and the server words its own. */
export function useErrorText(error: FieldError | undefined): string | undefined {
  const language = useLanguage();
  if (!error) return undefined;
  return error.type === SERVER_ERROR ? error.message : describeProblem(error.message ?? '', language);
}

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
  arrange?: Arrange;
}

/** A text field bound to a form, which holds the text as typed until its schema reads it. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  arrange,
  ...rest
}: Props<Values, Parsed>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  // Rearranging moves the caret to the end, so an edit in the middle is shown as typed until the field is left.
  const [midEdit, setMidEdit] = useState<{ typed: string; arranged: string }>();
  const shown: string = midEdit && midEdit.arranged === field.value ? midEdit.typed : field.value;

  function onChangeText(typed: string) {
    const arranged = arrange?.(typed, shown) ?? typed;
    const isAtEnd = typed.startsWith(shown) || shown.startsWith(typed);
    setMidEdit(isAtEnd ? undefined : { typed, arranged });
    field.onChange(arranged);
  }

  return (
    <TextField
      ref={ref}
      value={shown}
      error={useErrorText(fieldState.error)}
      onChangeText={onChangeText}
      onBlur={() => {
        setMidEdit(undefined);
        field.onBlur();
      }}
      {...rest}
    />
  );
}

export function AmountField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  return <FormField unit="kr" inputMode="numeric" autoComplete="off" arrange={groupThousands} {...props} />;
}

export function DayField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  return <FormField inputMode="numeric" autoComplete="off" arrange={hyphenateDay} {...props} />;
}
