import type { RateDecision } from '@mortgage-review/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Card, colors, Tag, Text } from '@/shared/ui';
import { Spread } from '@/shared/ui/review';

import { useDecisionTexts } from './texts';

export function Outcome({ decision: { outcome, bestTerm, confidence } }: { decision: RateDecision }) {
  const t = useDecisionTexts();
  const term = t(`term.${bestTerm}`);
  return (
    <>
      <Text variant="cardTitle">{t(`outcome.${outcome}`, { term })}</Text>
      <Text tone="secondary">{t(`verdict.${outcome}`, { term })}</Text>
      <Tag label={t(`confidence.${confidence}`)} mood={confidence === 'low' ? 'warning' : 'neutral'} />
    </>
  );
}

export function DecisionCard({ decision }: { decision: RateDecision }) {
  const t = useDecisionTexts();
  return (
    <Card onPress={() => router.push('/rate-decision')}>
      <Spread>
        <Text variant="capitals">{t('kicker')}</Text>
        <ChevronRight size={18} color={colors.secondary} />
      </Spread>
      <Outcome decision={decision} />
    </Card>
  );
}
