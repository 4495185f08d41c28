import { zodResolver } from '@hookform/resolvers/zod';
import { parseAmount } from '@mortgage-review/core';
import { splitFormSchema } from '@mortgage-review/core/schemas';
import { useForm, useWatch } from 'react-hook-form';

import { useCommonTexts } from '@/shared/lib/i18n';
import { Button, ButtonRow } from '@/shared/ui';
import { AmountField } from '@/shared/ui/forms';
import type { PartsControl } from '@/shared/ui/part-form';

import { useCheckInTexts } from './texts';

interface Props {
  control: PartsControl;
  id: string;
  onSplit: (amount: number) => void;
  onCancel: () => void;
}

export function SplitForm({ control, id, onSplit, onCancel }: Props) {
  const t = useCheckInTexts();
  const common = useCommonTexts();
  const balance = parseAmount(useWatch({ control, name: `parts.${id}.balance` })) ?? 0;
  const form = useForm({ resolver: zodResolver(splitFormSchema(balance)), defaultValues: { amount: '' } });
  const split = () => void form.handleSubmit(({ amount }) => onSplit(amount))();
  return (
    <>
      <AmountField
        autoFocus
        control={form.control}
        name="amount"
        label={t('split.amount')}
        hint={t('split.hint')}
        onSubmitEditing={split}
      />
      <ButtonRow>
        <Button variant="outline" label={common('cancel')} onPress={onCancel} />
        <Button label={t('split.confirm')} onPress={split} />
      </ButtonRow>
    </>
  );
}
