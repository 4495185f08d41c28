import { formatDay, formatKronor, type Part, RATE_TYPES } from '@mortgage-review/core';

import { useLanguage } from '../../lib/i18n';
import { useEstimateText } from '../../lib/review';
import { Segments } from '../components/Segments';
import { AmountField, DayField, FieldRow, FormField, RateField, Select } from '../forms';
import { isFromBank } from './draft';
import { LenderField } from './LenderField';
import { NotedRow } from './NotedRow';
import { PaymentFields } from './PaymentFields';
import type { Section } from './sections';
import { usePartTexts } from './texts';
import { type PartProps, useChoice, useTextFields } from './use-part-field';

function Figures(props: PartProps) {
  const t = usePartTexts();
  const language = useLanguage();
  const estimateText = useEstimateText();
  const field = useTextFields(props);

  function whatWasStated(part: Part) {
    const { balance, balanceDate } = part.loan;
    const stated = { amount: formatKronor(balance), day: formatDay(balanceDate, language) };
    // The question above the fields has told of an ended binding.
    const rate = estimateText(part.estimate === 'binding-ended' ? { ...part, estimate: null } : part);
    const lines = [part.balance !== balance && t('figures.paidSince', stated), rate];
    return [...lines, part.estimate && t('figures.estimate')].filter(Boolean).join(' ');
  }

  const part = props.draft.stored?.part;
  return (
    <NotedRow note={part ? whatWasStated(part) : t('figures.hint')}>
      <AmountField {...field('balance')} />
      <RateField {...field('rate')} />
    </NotedRow>
  );
}

/** With `endedOn` it asks what that binding became. */
function Terms({ endedOn, ...props }: PartProps & { endedOn?: string }) {
  const t = usePartTexts();
  const field = useTextFields(props);
  const rateType = useChoice(props, 'rateType');
  const isFixed = rateType.value === 'fixed';
  return (
    <>
      {endedOn ? (
        <Segments
          label={t('terms.ended', { day: endedOn })}
          options={RATE_TYPES.map((value) => ({ value, label: t(`terms.became.${value}`) }))}
          {...rateType}
        />
      ) : (
        <Select
          label={t('field.rateType')}
          hint={isFixed ? undefined : t('terms.hint')}
          options={RATE_TYPES.map((value) => ({ value, label: t(`rateType.${value}`) }))}
          {...rateType}
        />
      )}
      {isFixed && <DayField {...field('bindingEnd')} />}
    </>
  );
}

function Discount(props: PartProps) {
  const t = usePartTexts();
  const field = useTextFields(props);
  if (useChoice(props, 'rateType').value === 'fixed') return null;
  return (
    <NotedRow note={t('discount.hint')}>
      <RateField {...field('discount')} />
      <DayField {...field('discountEnd')} />
    </NotedRow>
  );
}

/** The sections that `shows` asks for, or all. Of a bank's loan only the user's own fields are there. */
export function PartFields({
  shows = () => true,
  ...props
}: PartProps & { shows?: (section: Section) => boolean }) {
  const language = useLanguage();
  const field = useTextFields(props);
  const isTyped = !isFromBank(props.draft);
  const part = props.draft.stored?.part;
  const ended = part?.estimate === 'binding-ended' ? part.loan.bindingEnd : null;
  const showsTerms = isTyped && shows('terms');

  return (
    <>
      {showsTerms && ended && <Terms {...props} endedOn={formatDay(ended, language)} />}
      {isTyped && shows('figures') && <Figures {...props} />}
      {shows('payment') && <PaymentFields {...props} />}
      {showsTerms && !ended && <Terms {...props} />}
      {isTyped && shows('lender') && <LenderField {...props} />}
      {shows('discount') && <Discount {...props} />}
      {shows('naming') && (
        <FieldRow>
          <FormField {...field('name')} autoComplete="off" />
          {isTyped && <FormField {...field('loanNumber')} autoComplete="off" autoCorrect={false} />}
        </FieldRow>
      )}
    </>
  );
}
