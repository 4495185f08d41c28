import { isUnnamedLender, lenderLabel, LENDERS, UNNAMED_LENDER } from '@mortgage-review/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useLanguage } from '@/shared/lib/i18n';
import { TextField } from '@/shared/ui';
import { Select, useErrorText } from '@/shared/ui/forms';

import { useLoanTexts } from '../texts';
import { listedLender, type LoanControl } from './form-values';

/** A lender from the list, or any other by its name. */
export function LenderField<Parsed>({ control }: { control: LoanControl<Parsed> }) {
  const t = useLoanTexts();
  const language = useLanguage();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'lender' });
  const error = useErrorText(fieldState.error);
  // The name field must stay while "Nordea Hypotek" is typed, though "Nordea" is on the list.
  const [typedName, setTypedName] = useState<string>();
  const listed = typedName === undefined ? listedLender(field.value) : undefined;
  const options = [UNNAMED_LENDER, ...LENDERS.map(({ name }) => name)].map((value) => ({
    value,
    label: lenderLabel(value, language),
  }));

  return (
    <>
      <Select
        label={t('field.lender')}
        options={options}
        value={listed ?? UNNAMED_LENDER}
        error={listed && error}
        onChange={(lender) => {
          setTypedName(undefined);
          field.onChange(lender);
        }}
      />
      {!listed && (
        <TextField
          label={t('field.lenderName')}
          value={typedName ?? (isUnnamedLender(field.value) ? '' : field.value)}
          error={error}
          ref={ref}
          autoCapitalize="words"
          autoComplete="off"
          onChangeText={(name) => {
            setTypedName(name);
            field.onChange(name.trim() || UNNAMED_LENDER);
          }}
        />
      )}
    </>
  );
}
