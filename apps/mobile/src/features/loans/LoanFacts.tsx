import {
  discountUntil,
  formatDay,
  formatDecimal,
  formatKronor,
  formatRate,
  type Loan,
  type Part,
} from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import { Card, Rows, ValueRow } from '@/shared/ui';
import { usePartTexts } from '@/shared/ui/part-form';

import { useLoanTexts } from './texts';
import type { LoanToday } from './use-loans-today';

/** A part's terms today. */
export function TermsToday({ loan, part, today }: LoanToday & { part: Part }) {
  const t = useLoanTexts();
  const parts = usePartTexts();
  const language = useLanguage();
  const discountEnd = discountUntil(part, today);

  function payment() {
    const amount = formatKronor(part.payment);
    if (part.paymentUnknown) return part.payment > 0 ? t('detail.atLeast', { amount }) : t('detail.unknown');
    return loan.amortizationOverridden ? t('detail.overridden', { amount }) : amount;
  }

  return (
    <Card title={t('detail.facts')}>
      <Rows>
        <ValueRow label={parts('field.monthlyAmortization')} value={payment()} />
        <ValueRow
          label={parts('field.rateType')}
          value={parts(part.fixedUntil ? 'rateType.fixed' : 'rateType.floating')}
        />
        {part.fixedUntil && (
          <ValueRow label={parts('field.bindingEnd')} value={formatDay(part.fixedUntil, language)} />
        )}
        {discountEnd && (
          <ValueRow
            label={t('detail.discount')}
            value={t('detail.discountValue', {
              points: formatDecimal(loan.discount ?? 0, language, 2, 3),
              day: formatDay(discountEnd, language),
            })}
          />
        )}
        {loan.startDate && (
          <ValueRow label={t('detail.startDate')} value={formatDay(loan.startDate, language)} />
        )}
      </Rows>
    </Card>
  );
}

/** The figures that today's are worked out from, each with its day. */
export function StatedFacts({ loan }: { loan: Loan }) {
  const t = useLoanTexts();
  const language = useLanguage();
  return (
    <Card title={t(`detail.${loan.source}`)}>
      <Rows>
        <ValueRow
          label={t('detail.balanceOn', { day: formatDay(loan.balanceDate, language) })}
          value={formatKronor(loan.balance)}
        />
        <ValueRow
          label={t('detail.rateOn', { day: formatDay(loan.rateDate, language) })}
          value={formatRate(loan.rate, language)}
        />
      </Rows>
    </Card>
  );
}
