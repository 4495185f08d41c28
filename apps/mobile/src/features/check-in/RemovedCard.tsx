import { formatKronor } from '@mortgage-review/core';

import { Button, ButtonRow, Notice } from '@/shared/ui';

import { OpenableCard } from './OpenableCard';
import { useCheckInTexts } from './texts';
import type { Removal, RowActions } from './use-rows';

interface Props {
  id: string;
  title: string;
  removal: Removal;
  /** Its amortization a month. */
  payment: number;
  /** The part that can take the amortization over, or has. */
  heir: { id: string; title: string } | undefined;
  actions: RowActions;
}

/** Stands in a removed part's place until the save, so that neither it nor its amortization goes unseen. */
export function RemovedCard({ id, title, removal, payment, heir, actions }: Props) {
  const t = useCheckInTexts();
  const words = { amount: formatKronor(payment), heir: heir?.title ?? '' };
  const isLost = payment > 0 && !removal.movedTo;
  return (
    <OpenableCard isOpen title={title} summary={t('removed.summary')}>
      {isLost && <Notice mood="warning" text={t('removed.stops', words)} />}
      {removal.movedTo && <Notice text={t('removed.moved', words)} />}
      <ButtonRow>
        {isLost && heir && (
          <Button
            variant="outline"
            label={t('removed.move', words)}
            onPress={() => actions.movePayment(id, heir.id)}
          />
        )}
        <Button variant="outline" label={t('removed.undo')} onPress={() => actions.restore(id, removal)} />
      </ButtonRow>
    </OpenableCard>
  );
}
