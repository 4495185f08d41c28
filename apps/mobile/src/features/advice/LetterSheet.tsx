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
  const letters = lettersToLenders(context, useLanguage()).filter(({ loanIds }) =>
    loanIds.some((id) => card.loanIds.includes(id)),
  );
  const [copy, setCopy] = useState<{ at: number; worked: boolean }>();

  async function copyLetter(at: number, text: string) {
    setCopy({ at, worked: await setStringAsync(text).catch(() => false) });
  }

  return (
    <Sheet visible title={t('action.writeToBank')} onClose={onClose}>
      <Text tone="secondary">{t(letters.length > 1 ? 'letter.several' : 'letter.intro')}</Text>
      {letters.map(({ lender, text }, at) => {
        const worked = copy?.at === at ? copy.worked : undefined;
        const label = t(worked ? 'letter.copied' : 'letter.copy');
        const to = lender === null ? t('letter.toYourBank') : t('letter.to', { lender });
        return (
          <Card key={at} title={to} testID="letter">
            <Text selectable>{text}</Text>
            {worked === false && <Notice mood="error" text={t('letter.notCopied')} />}
            <Button
              icon={worked ? Check : Copy}
              label={label}
              spokenLabel={`${label}: ${to}`}
              onPress={() => copyLetter(at, text)}
            />
          </Card>
        );
      })}
    </Sheet>
  );
}
