import type { PartText } from '@mortgage-review/core';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button, ButtonRow, Notice } from '@/shared/ui';
import { isFromBank, PartFields, type PartsControl, type Section, SECTION_OF } from '@/shared/ui/part-form';

import { hasEstimate, type Purpose } from './Intro';
import { OpenableCard } from './OpenableCard';
import type { Row } from './opening';
import { SplitForm } from './SplitForm';
import { useCheckInTexts } from './texts';
import { usePartLines } from './use-part-lines';
import type { RowActions } from './use-rows';

/** The sections that need a look, and so are shown without "More". */
function sectionsToCheck(row: Row, purpose: Purpose): Section[] {
  const { stored, planned, text } = row;
  if (planned?.kind === 'split') return ['figures', 'terms'];
  if (!stored) return ['figures', 'payment', 'terms', 'lender'];
  if (purpose === 'add') return [];

  const sections: Section[] =
    planned?.kind === 'changed' ? planned.fields.map((field) => SECTION_OF[field]) : [];
  const hasNewOverride = planned && text.monthlyAmortization !== '';
  if (isFromBank(row)) return hasNewOverride || stored.part.paymentUnknown ? ['payment'] : [];
  if (hasEstimate(row)) sections.push('figures');
  if (stored.part.estimate === 'binding-ended') sections.push('terms');
  if (stored.part.paymentUnknown || stored.part.payment !== stored.loan.monthlyAmortization)
    sections.push('payment');
  return sections;
}

interface Props {
  control: PartsControl;
  row: Row;
  title: string;
  purpose: Purpose;
  actions: RowActions;
  /** The title of the part that a plan took this one from. */
  splitFrom: string | undefined;
  /** A first mortgage's one part, which cannot be removed. */
  isOnly: boolean;
  canSplit: boolean;
  isSplitting: boolean;
}

export const PartCard = memo(function PartCard(props: Props) {
  const { control, row, title, purpose, actions, splitFrom, isOnly, canSplit, isSplitting } = props;
  const { id, stored, planned } = row;
  const t = useCheckInTexts();
  const lines = usePartLines();
  const [isOpen, setIsOpen] = useState(false);

  // What has been typed or is wrong is never out of sight.
  const { errors, touchedFields } = useFormState({ control, name: `parts.${id}` });
  const marked = Object.keys({ ...touchedFields.parts?.[id], ...errors.parts?.[id] }) as (keyof PartText)[];
  const sections = [...sectionsToCheck(row, purpose), ...marked.map((field) => SECTION_OF[field])];
  const shows = (section: Section) => isOpen || sections.includes(section);

  const isTyped = !isFromBank(row);
  function summary() {
    if (!stored) return undefined;
    if (!isTyped) return `${lines.summary(stored.part)} ${t('part.fromBank')}`;
    return shows('figures') ? undefined : lines.summary(stored.part);
  }

  const isBlank = !stored && row.text.balance === '';
  // The caret brings a part that the user has just added into view.
  const focus = !stored && !planned && !isOnly ? (isBlank ? 'balance' : 'rate') : undefined;
  const offersSplit = isOpen && isTyped && canSplit;
  const offersRemoval = isTyped && !isOnly && (isOpen || isBlank);
  return (
    <OpenableCard title={title} summary={summary()} isOpen={isOpen} onToggle={() => setIsOpen(!isOpen)}>
      {planned && <Notice text={lines.change(planned, splitFrom)} />}
      <PartFields control={control} draft={row} shows={shows} focus={focus} />
      {isSplitting && (
        <SplitForm
          control={control}
          id={id}
          onSplit={(amount) => actions.split(id, amount)}
          onCancel={() => actions.askToSplit(undefined)}
        />
      )}
      {!isSplitting && (offersSplit || offersRemoval) && (
        <ButtonRow>
          {offersSplit && (
            <Button
              variant="outline"
              icon={Split}
              label={t('split.action')}
              onPress={() => actions.askToSplit(id)}
            />
          )}
          {offersRemoval && (
            <Button
              variant="outline"
              icon={Trash}
              label={t('removed.action')}
              onPress={() => actions.remove(id)}
            />
          )}
        </ButtonRow>
      )}
    </OpenableCard>
  );
});
