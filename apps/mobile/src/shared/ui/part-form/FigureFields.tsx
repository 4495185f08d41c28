import { type Day, formatDay, formatKronor, formatRate, type Part } from '@mortgage-review/core';

import { useLanguage } from '../../lib/i18n';
import { AmountField, RateField } from '../forms';
import { NotedRow } from './NotedRow';
import { usePartTexts } from './texts';
import { type PartProps, useTextFields } from './use-part-field';

/** The balance and the rate, over what was last stated and when. */
export function FigureFields(props: PartProps) {
  const t = usePartTexts();
  const language = useLanguage();
  const field = useTextFields(props);
  const written = (day: Day | null) => (day ? formatDay(day, language) : '');

  function whatWasStated({ loan, estimate }: Part) {
    const stated = t(loan.balanceDate === loan.rateDate ? 'figures.was' : 'figures.wasApart', {
      balance: formatKronor(loan.balance),
      balanceDay: written(loan.balanceDate),
      rate: formatRate(loan.rate, language),
      rateDay: written(loan.rateDate),
    });
    return estimate ? `${stated} ${t(`figures.${estimate}`, { day: written(loan.discountEnd) })}` : stated;
  }

  const part = props.draft.stored?.part;
  return (
    <NotedRow note={part ? whatWasStated(part) : t('figures.hint')}>
      <AmountField {...field('balance')} />
      <RateField {...field('rate')} />
    </NotedRow>
  );
}
