import { describeProblem } from '@mortgage-review/core';
import { useRef, useState } from 'react';
import { type Control, type FieldError, type FieldValues, type Path, useController } from 'react-hook-form';
import type { TextInputChangeEvent } from 'react-native';

import { useCommonTexts, useLanguage } from '@/shared/lib/i18n';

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

/** Phones put the caret in the event, and a browser in its target. */
function caretAfter({ nativeEvent }: TextInputChangeEvent): number | undefined {
  const { selection, target } = nativeEvent as { selection?: { end: number }; target?: unknown };
  return selection?.end ?? (target as { selectionEnd?: number } | undefined)?.selectionEnd;
}

/** A text field bound to a form, which holds the text as typed until its schema reads it. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  arrange,
  onBlur,
  onChangeText,
  ...rest
}: Props<Values, Parsed>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const caret = useRef<number>(undefined);
  // Rearranging moves the caret to the end, so an edit before the end is shown as typed until the field is left.
  const [midEdit, setMidEdit] = useState<{ typed: string; arranged: string }>();
  const shown: string = midEdit && midEdit.arranged === field.value ? midEdit.typed : field.value;

  function take(typed: string) {
    const arranged = arrange?.(typed, shown) ?? typed;
    setMidEdit((caret.current ?? typed.length) < typed.length ? { typed, arranged } : undefined);
    field.onChange(arranged);
    // Marks the field as touched, which in these forms means typed in, not merely visited.
    field.onBlur();
    onChangeText?.(arranged);
  }

  return (
    <TextField
      ref={ref}
      value={shown}
      error={useErrorText(fieldState.error)}
      onChange={(event) => (caret.current = caretAfter(event))}
      onChangeText={take}
      onBlur={(event) => {
        setMidEdit(undefined);
        onBlur?.(event);
      }}
      {...rest}
    />
  );
}

export function AmountField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  return <FormField unit="kr" inputMode="numeric" autoComplete="off" arrange={groupThousands} {...props} />;
}

/** It has no mask, since any would change what is meant: `20` into `2,0`. */
export function RateField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  return <FormField unit="%" inputMode="decimal" autoComplete="off" {...props} />;
}

export function DayField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const placeholder = useCommonTexts()('dayPattern');
  return (
    <FormField
      inputMode="numeric"
      autoComplete="off"
      placeholder={placeholder}
      arrange={hyphenateDay}
      {...props}
    />
  );
}
