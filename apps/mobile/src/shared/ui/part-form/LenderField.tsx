import { isUnnamedLender, lenderLabel, LENDERS, UNNAMED_LENDER } from '@mortgage-review/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useLanguage } from '../../lib/i18n';
import { TextField } from '../components/TextField';
import { Select, useErrorText } from '../forms';
import { usePartTexts } from './texts';
import type { PartProps } from './use-part-field';

const LISTED = LENDERS.map(({ name }) => name);

/** A lender from the list, or any other by its name. */
export function LenderField({ control, draft }: PartProps) {
  const t = usePartTexts();
  const language = useLanguage();
  const {
    field: { ref, value, ...field },
    fieldState,
  } = useController({ control, name: `parts.${draft.id}.lender` });
  const error = useErrorText(fieldState.error);
  // The name field must stay while "Nordea Finans" is typed, though "Nordea" is on the list.
  const [typedName, setTypedName] = useState<string>();
  const isListed = typedName === undefined && LISTED.includes(value);

  function onChange(lender: string) {
    field.onChange(lender);
    field.onBlur();
  }

  return (
    <>
      <Select
        label={t('field.lender')}
        options={[UNNAMED_LENDER, ...LISTED].map((name) => ({
          value: name,
          label: lenderLabel(name, language),
        }))}
        value={isListed ? value : UNNAMED_LENDER}
        error={isListed ? error : undefined}
        onChange={(lender) => {
          setTypedName(undefined);
          onChange(lender);
        }}
      />
      {!isListed && (
        <TextField
          label={t('field.lenderName')}
          value={typedName ?? (isUnnamedLender(value) ? '' : value)}
          error={error}
          ref={ref}
          autoCapitalize="words"
          autoComplete="off"
          onChangeText={(name) => {
            setTypedName(name);
            onChange(name.trim() || UNNAMED_LENDER);
          }}
        />
      )}
    </>
  );
}
