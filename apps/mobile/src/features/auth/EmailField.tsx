import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField } from '@/shared/ui/forms';

import { useAuthTexts } from './texts';

export function EmailField<Values extends FieldValues, Parsed>(
  props: Omit<ComponentProps<typeof FormField<Values, Parsed>>, 'label'>,
) {
  const t = useAuthTexts();
  return (
    <FormField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
