import { formatKronor, LIMITS, parseAmount, type PartText, partTitle, sumOf } from '@mortgage-review/core';
import { monthlyPaymentIn } from '@mortgage-review/core/schemas';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { Button, space, Text } from '@/shared/ui';
import type { Facts } from '@/shared/ui/forms/WithFacts';
import { FirstFew } from '@/shared/ui/review';

import { hasEstimate, type Purpose } from './Intro';
import { OpenableCard } from './OpenableCard';
import type { Row } from './opening';
import { PartCard } from './PartCard';
import { RemovedCard } from './RemovedCard';
import { useCheckInTexts } from './texts';
import type { useRows } from './use-rows';

/** The rest are drawn right after the first paint. */
const FIRST_SCREENFUL = 6;

interface Props {
  list: ReturnType<typeof useRows>;
  facts: Facts;
  purpose: Purpose;
}

/** Gives a function for a part's title as the other screens will show it, from what has been typed so far. */
function useTitles({ loans }: Facts, kept: readonly Row[], texts: Record<string, PartText | undefined>) {
  const language = useLanguage();
  function named(id: string) {
    const text = texts[id];
    if (!text) return loans.find((loan) => loan.id === id);
    return { id, lender: text.lender, name: text.name.trim() || null, loanNumber: text.loanNumber.trim() };
  }
  const all = [...loans, ...kept.filter(({ stored }) => !stored)].flatMap(({ id }) => named(id) ?? []);
  return (id: string) => {
    const part = named(id);
    return part ? partTitle(part, all, language) : '';
  };
}

export function PartList({ list, facts, purpose }: Props) {
  const t = useCheckInTexts();
  const { form, rows, kept, removals, heir, paidOff, actions } = list;
  const texts = useWatch({ control: form.control, name: 'parts' });
  const titleOf = useTitles(facts, kept, texts);
  const plannedFirst = [...rows.filter((row) => row.planned), ...rows.filter((row) => !row.planned)];
  const drawn = useDeferredValue(Infinity, FIRST_SCREENFUL);
  // Only a part with nothing to check can wait behind the button, and none once a save has been refused.
  const { submitCount } = useFormState({ control: form.control });
  const canWait = (row: Row) =>
    submitCount === 0 && row.stored && !row.planned && (purpose === 'add' || !hasEstimate(row));
  const hasRoom = kept.length < LIMITS.openLoans;
  const debt = sumOf(kept, ({ id }) => Math.max(0, parseAmount(texts[id]?.balance ?? '') ?? 0));

  function cardOf(row: Row) {
    const { id, planned, stored } = row;
    const text = texts[id];
    // A new row reaches the form a moment after it reaches the list.
    if (!text) return null;
    const title = titleOf(id);
    if (planned?.kind === 'paid')
      return <OpenableCard key={id} isOpen title={title} summary={t('plan.paid')} />;

    const removal = removals[id];
    if (removal) {
      if (!stored && text.balance === '') return null;
      const heirId = removal.movedTo?.id ?? heir?.id;
      const to = heirId === undefined ? undefined : { id: heirId, title: titleOf(heirId) };
      const payment = monthlyPaymentIn(text) ?? 0;
      return <RemovedCard key={id} {...{ id, title, removal, payment, actions }} heir={to} />;
    }
    return (
      <PartCard
        key={id}
        {...{ row, title, actions, purpose }}
        control={form.control}
        splitFrom={planned?.kind === 'split' ? titleOf(planned.fromId) : undefined}
        isOnly={!stored && kept.length === 1}
        canSplit={hasRoom}
        isSplitting={row === list.splitting}
      />
    );
  }

  return (
    <>
      {paidOff.map(({ id }) => (
        <OpenableCard key={id} isOpen title={titleOf(id)} summary={t('part.paidOff')} />
      ))}
      <FirstFew items={rows.filter(canWait)} total={rows.length}>
        {(shown) =>
          plannedFirst
            .filter((row) => !canWait(row) || shown.includes(row))
            .slice(0, drawn)
            .map(cardOf)
        }
      </FirstFew>
      <View style={styles.foot}>
        {hasRoom ? (
          <Button variant="text" icon={Plus} label={t('add')} onPress={actions.add} style={styles.add} />
        ) : (
          <Text variant="caption">{t('full', { most: LIMITS.openLoans })}</Text>
        )}
        {kept.length > 1 && <Text variant="caption">{t('total', { amount: formatKronor(debt) })}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginVertical: -space.xs,
    paddingHorizontal: space.xs,
  },
  add: { paddingHorizontal: 0 },
});
