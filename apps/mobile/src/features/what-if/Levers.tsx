import {
  fixedShareAfter,
  floatingRateAfter,
  formatKronor,
  formatMonth,
  formatPoints,
  formatRate,
} from '@mortgage-review/core';
import { memo } from 'react';

import { useLanguage } from '@/shared/lib/i18n';
import { Card, Notice } from '@/shared/ui';

import { Lever } from './Lever';
import { useLeverSpecs } from './lever-specs';
import { useWhatIfTexts } from './texts';
import { type EditTrial, outcomeOf, type TrialProps } from './trial';

export const Levers = memo(function Levers({ context, trial, edit }: TrialProps & { edit: EditTrial }) {
  const t = useWhatIfTexts();
  const language = useLanguage();
  const { changed, after } = outcomeOf(context, trial);
  const specs = useLeverSpecs(context, edit);
  const { mortgage, input, marketDates } = context;
  const { market } = input;
  const minimum = after.amortizationMinimum ?? 0;

  function mixNote() {
    if (trial.floatMore) return t('note.floatMore', { amount: formatKronor(trial.floatMore) });
    if (!trial.fixMore) return undefined;
    return t('note.fixMore', {
      amount: formatKronor(trial.fixMore),
      gap: formatPoints(market['1y'] - market.floating, language),
      month: formatMonth(marketDates['1y'], language),
    });
  }

  const nothingFloats = changed.totals.unfixed.balance === 0 && !trial.fixMore;
  const isBelowMinimum = !after.amortizationUnknown && after.monthlyAmortization < minimum;

  return (
    <Card>
      {trial.bindingsEndWithinDays !== undefined && (
        <Notice text={t('note.bindingsEnded', { rate: formatRate(market.floating, language) })} />
      )}
      <Lever
        spec={specs.floatingRate}
        value={floatingRateAfter(mortgage, trial)}
        note={nothingFloats ? t('note.nothingFloats') : undefined}
      />
      <Lever
        spec={specs.amortization}
        value={trial.amortization ?? mortgage.totals.amortization}
        note={isBelowMinimum ? t('note.belowMinimum', { minimum: formatKronor(minimum) }) : undefined}
      />
      <Lever
        spec={specs.oneOffPayment}
        value={trial.oneOffPayment ?? 0}
        note={t(changed.totals.fixed.balance > 0 ? 'note.oneOffFixed' : 'note.oneOff')}
      />
      <Lever spec={specs.fixedShare} value={fixedShareAfter(mortgage, trial)} note={mixNote()} />
      <Lever spec={specs.propertyValue} value={changed.input.household.propertyValue} />
    </Card>
  );
});
