import { formatDay, formatKronor, formatMonth, formatRate, lookAhead } from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import type { ReviewContext } from '@/shared/lib/review';
import { Notice } from '@/shared/ui';

import { useOverviewTexts } from './texts';

/** What the next binding to end would do, and where the last one of the coming year would leave things. */
export function LookAhead({ context: { mortgage, review, input, marketDates } }: { context: ReviewContext }) {
  const t = useOverviewTexts();
  const language = useLanguage();
  const [next, ...later] = lookAhead(mortgage);
  if (!next) return null;

  const figuresOf = ({ day, balance, after }: typeof next) => ({
    day: formatDay(day, language),
    balance: formatKronor(balance),
    total: after.score.total,
    cost: formatKronor(after.monthlyCost),
    difference: formatKronor(Math.abs(after.monthlyCost - review.monthlyCost)),
  });
  const rise = next.after.monthlyCost - review.monthlyCost;
  const direction = rise > 0 ? 'more' : 'less';
  const last = later.at(-1);
  const sentences = [
    ...(['ends', 'score', rise === 0 ? 'same' : direction] as const).map((key) =>
      t(`ahead.${key}`, figuresOf(next)),
    ),
    last && t('ahead.later', figuresOf(last)),
    t('ahead.basis', {
      month: formatMonth(marketDates.floating, language),
      rate: formatRate(input.market.floating, language),
    }),
  ];

  return (
    <Notice
      title={t('ahead.title')}
      mood={rise > 0 ? 'warning' : 'neutral'}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}
