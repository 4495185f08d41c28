import { formatKronor, type Household } from '@mortgage-review/core';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useHouseholdTexts } from '@/features/household';
import { AmountField } from '@/shared/ui/forms';
import type { PartsControl } from '@/shared/ui/part-form';

import { OpenableCard } from './OpenableCard';
import { useCheckInTexts } from './texts';

const FIELDS = ['propertyValue', 'monthlyIncome'] as const;

interface Props {
  control: PartsControl;
  household: Household;
  startsOpen: boolean;
}

export function HomeCard({ control, household, startsOpen }: Props) {
  const t = useCheckInTexts();
  const labels = useHouseholdTexts();
  const [isAskedOpen, setIsAskedOpen] = useState(false);
  const { errors, touchedFields } = useFormState({ control, name: 'home' });
  const staysOpen = startsOpen || Boolean(errors.home ?? touchedFields.home);
  const isOpen = staysOpen || isAskedOpen;

  const stored = FIELDS.map((field) => {
    const amount = household[field];
    return amount === null
      ? t(`home.missing.${field}`)
      : t(`home.${field}`, { amount: formatKronor(amount) });
  });
  const intro = startsOpen ? t('home.intro') : undefined;

  return (
    <OpenableCard
      title={t('home.title')}
      summary={isOpen ? intro : stored.join(' · ')}
      isOpen={isOpen}
      onToggle={staysOpen ? undefined : () => setIsAskedOpen(!isOpen)}
    >
      {isOpen &&
        FIELDS.map((field) => (
          <AmountField
            key={field}
            control={control}
            name={`home.${field}`}
            label={labels(`${field}.label`)}
            hint={labels(`${field}.hint`)}
          />
        ))}
    </OpenableCard>
  );
}
