import { type AdviceCard, lettersToLenders } from '@mortgage-review/core';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { useLanguage } from '@/shared/lib/i18n';
import type { ReviewContext } from '@/shared/lib/review';
import { Button, Card, Notice, Sheet, Text } from '@/shared/ui';

import { useAdviceTexts } from './texts';

interface Props {
  card: AdviceCard;
  context: ReviewContext;
  onClose: () => void;
}

/** One letter for each lender that the card is about. */
export function LetterSheet({ card, context, onClose }: Props) {
  const t = useAdviceTexts();
  const lenders = context.facts.loans
    .filter(({ id }) => card.loanIds.includes(id))
    .map(({ lender }) => lender);
  const letters = lettersToLenders(context, useLanguage()).filter(({ lender }) => lenders.includes(lender));
  const [copy, setCopy] = useState<{ lender: string; worked: boolean }>();

  async function copyLetter(lender: string, text: string) {
    setCopy({ lender, worked: await setStringAsync(text).catch(() => false) });
  }

  return (
    <Sheet visible title={t('action.writeToBank')} onClose={onClose}>
      <Text tone="secondary">{t('letter.intro')}</Text>
      {letters.map(({ lender, text }) => {
        const worked = copy?.lender === lender ? copy.worked : undefined;
        const label = t(worked ? 'letter.copied' : 'letter.copy');
        return (
          <Card key={lender} title={letters.length > 1 ? lender : undefined} testID="letter">
            <Text selectable>{text}</Text>
            {worked === false && <Notice mood="error" text={t('letter.notCopied')} />}
            <Button
              icon={worked ? Check : Copy}
              label={label}
              spokenLabel={`${label}: ${lender}`}
              onPress={() => copyLetter(lender, text)}
            />
          </Card>
        );
      })}
    </Sheet>
  );
}
