import { formatDay, RATE_TYPES } from '@mortgage-review/core';

import { useLanguage } from '../../lib/i18n';
import { Segments } from '../components/Segments';
import { DayField, FieldRow, FormField, RateField, Select } from '../forms';
import { isFromBank } from './draft';
import { FigureFields } from './FigureFields';
import { LenderField } from './LenderField';
import { NotedRow } from './NotedRow';
import { PaymentFields } from './PaymentFields';
import type { Section } from './sections';
import { usePartTexts } from './texts';
import { type PartProps, useChoice, useTextFields } from './use-part-field';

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
      {isTyped && shows('figures') && <FigureFields {...props} />}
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
