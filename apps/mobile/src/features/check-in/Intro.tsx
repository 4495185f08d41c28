import { formatDay } from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import { lastChecked } from '@/shared/lib/review';
import { Notice, Text } from '@/shared/ui';
import { isFromBank } from '@/shared/ui/part-form';

import type { Opening, Row } from './opening';
import { useCheckInTexts } from './texts';

/** Why the screen was opened. With `bank`, no part is typed. */
export type Purpose = 'first' | 'add' | 'plan' | 'check' | 'bank';

export const hasEstimate = ({ stored }: Row): boolean =>
  stored !== undefined && (stored.part.estimate !== null || stored.part.balance !== stored.loan.balance);

interface Props extends Pick<Opening, 'rows' | 'points'> {
  purpose: Purpose;
}

export function Intro({ purpose, rows, points }: Props) {
  const t = useCheckInTexts();
  const language = useLanguage();
  const typed = rows.filter((row) => !isFromBank(row));

  if (purpose === 'plan') {
    const isLeftToBank = rows.some(({ planned }) => planned?.kind === 'left-to-bank');
    const outcome = points && t(points.after === points.before ? 'plan.samePoints' : 'plan.points', points);
    const text = [
      t('plan.intro'),
      typed.some(hasEstimate) && t('plan.confirms'),
      outcome,
      isLeftToBank && t('plan.bankIntro'),
    ]
      .filter(Boolean)
      .join(' ');
    return <Notice mood="warning" title={t('plan.title')} text={text} />;
  }
  if (purpose !== 'check') return <Text tone="secondary">{t(`intro.${purpose}`)}</Text>;

  const day = lastChecked(typed.flatMap(({ stored }) => stored?.loan ?? []));
  return (
    <Text tone="secondary">
      {t(typed.some(hasEstimate) ? 'intro.estimates' : 'intro.check', {
        day: day ? formatDay(day, language) : '',
      })}
    </Text>
  );
}
